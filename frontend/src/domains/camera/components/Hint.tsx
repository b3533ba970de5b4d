import { StyleSheet, View } from 'react-native';
import { Glyph, type GlyphName } from '@/components/ui';
import { radius, space } from '@/theme';
import { CAMERA_COLORS } from '../look';
import { CameraText } from './CameraText';

interface Props {
  icon: GlyphName;
  title: string;
  /** What to do about it. */
  advice?: string;
  color?: string;
  /** Read out as soon as it appears. */
  urgent?: boolean;
}

/** A message over the preview. */
export function Hint({ icon, title, advice, color = CAMERA_COLORS.ink, urgent }: Props) {
  return (
    <View
      accessible
      role={urgent ? 'alert' : undefined}
      aria-live={urgent ? 'polite' : undefined}
      style={styles.pill}
    >
      <Glyph name={icon} size={18} color={color} />
      <CameraText style={styles.words}>
        <CameraText color={color}>{title}</CameraText>
        {advice ? <CameraText variant="small">{`  ${advice}`}</CameraText> : null}
      </CameraText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingLeft: space.ms,
    paddingRight: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.card,
    backgroundColor: CAMERA_COLORS.pill,
  },
  words: { flexShrink: 1 },
});
