import { StyleSheet, View } from 'react-native';
import { inkOf, radius, space, tintOf, useLook, type Tone } from '@/theme';
import { AppText } from './AppText';
import { Glyph, type GlyphName } from './Glyph';

export function Pill({
  label,
  tone = 'neutral',
  icon,
}: {
  label: string;
  tone?: Tone;
  icon?: GlyphName;
}) {
  const { colors } = useLook();
  return (
    <View style={[styles.pill, { backgroundColor: tintOf(tone, colors) }]}>
      {icon && <Glyph name={icon} size={13} ink={inkOf(tone)} />}
      <AppText variant="pill" ink={inkOf(tone)}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: 10,
    paddingVertical: space.xs,
    borderRadius: radius.round,
  },
});
