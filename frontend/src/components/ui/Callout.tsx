import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { inkOf, radius, space, tintOf, useLook, type Tone } from '@/theme';
import { AppText } from './AppText';
import { Glyph, type GlyphName } from './Glyph';

const ICONS: Record<Tone, GlyphName> = {
  neutral: 'information-circle-outline',
  accent: 'information-circle',
  good: 'checkmark-circle',
  warn: 'warning',
  bad: 'alert-circle',
};

interface Props {
  text: string;
  title?: string;
  tone?: Tone;
  icon?: GlyphName;
  /** Actions, under the text. */
  children?: ReactNode;
}

/** A tinted message that stays in the page. */
export function Callout({ text, title, tone = 'accent', icon = ICONS[tone], children }: Props) {
  const { colors } = useLook();
  return (
    <View
      role={tone === 'bad' ? 'alert' : undefined}
      aria-live="polite"
      style={[styles.callout, { backgroundColor: tintOf(tone, colors) }]}
    >
      <Glyph name={icon} ink={inkOf(tone)} />
      <View style={styles.words}>
        {title ? (
          <AppText variant="label" ink={inkOf(tone)}>
            {title}
          </AppText>
        ) : null}
        <AppText variant="small">{text}</AppText>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  callout: { flexDirection: 'row', gap: space.sm, padding: space.ms, borderRadius: radius.strip },
  words: { flex: 1, gap: space.xs },
});
