import { StyleSheet } from 'react-native';
import { Glyph, Tappable, type GlyphName } from '@/components/ui';
import { radius, size } from '@/theme';
import { ON_PHOTO } from './MarkShapes';

/** A round button that lies on a photo. */
export function PhotoButton(props: { icon: GlyphName; label: string; onPress: () => void }) {
  return (
    <Tappable aria-label={props.label} onPress={props.onPress} style={styles.button}>
      <Glyph name={props.icon} size={22} color={ON_PHOTO.text} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: size.touch,
    height: size.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: ON_PHOTO.scrim,
  },
});
