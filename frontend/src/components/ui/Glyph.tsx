import Ionicons from '@expo/vector-icons/Ionicons';
import { StyleSheet, View } from 'react-native';
import { inkOf, radius, tintOf, useLook, type Ink, type Tone } from '@/theme';

export type GlyphName = keyof typeof Ionicons.glyphMap;

interface Props {
  name: GlyphName;
  size?: number;
  ink?: Ink;
  /** For grounds outside the palette, such as the camera's. */
  color?: string;
}

/** Decorative: the control or text beside it carries the label. */
export function Glyph({ name, size = 20, ink = 'secondary', color }: Props) {
  const { colors } = useLook();
  return <Ionicons aria-hidden name={name} size={size} color={color ?? colors[ink]} />;
}

export function GlyphDisc({
  name,
  tone = 'accent',
  size = 40,
}: {
  name: GlyphName;
  tone?: Tone;
  size?: number;
}) {
  const { colors } = useLook();
  return (
    <View
      style={[styles.disc, { width: size, height: size, backgroundColor: tintOf(tone, colors) }]}
    >
      <Glyph name={name} size={size / 2} ink={inkOf(tone)} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.round },
});
