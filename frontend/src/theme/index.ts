import { PALETTE, type Palette } from '@shelf-audit/core';
import { StyleSheet, useColorScheme, type TextStyle } from 'react-native';

export type { Palette };

export const space = { xs: 4, sm: 8, ms: 12, md: 16, lg: 24, xl: 32, xxl: 48 } as const;
export const radius = { control: 8, strip: 12, card: 18, dialog: 20, round: 999 } as const;
export const size = { touch: 44, field: 50, button: 56, bar: 60, column: 640, form: 400 } as const;

export const font = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

const tabular: TextStyle = { fontVariant: ['tabular-nums'] };
const tracked: TextStyle = { textTransform: 'uppercase', letterSpacing: 0.6 };

export const typeScale = {
  hero: { fontFamily: font.bold, fontSize: 36, lineHeight: 44, ...tabular },
  display: { fontFamily: font.bold, fontSize: 30, lineHeight: 38, letterSpacing: -0.5 },
  headline: { fontFamily: font.bold, fontSize: 24, lineHeight: 32, ...tabular },
  figure: { fontFamily: font.bold, fontSize: 16, lineHeight: 24, ...tabular },
  title: { fontFamily: font.semibold, fontSize: 18, lineHeight: 24 },
  strong: { fontFamily: font.semibold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: font.regular, fontSize: 16, lineHeight: 24 },
  label: { fontFamily: font.medium, fontSize: 14, lineHeight: 20 },
  small: { fontFamily: font.regular, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: font.regular, fontSize: 12, lineHeight: 16 },
  section: { fontFamily: font.semibold, fontSize: 12, lineHeight: 16, ...tracked },
  pill: { fontFamily: font.semibold, fontSize: 11, lineHeight: 16, ...tracked },
} satisfies Record<string, TextStyle>;
export type TypeVariant = keyof typeof typeScale;

export type Tone = 'neutral' | 'accent' | 'good' | 'warn' | 'bad';
/** The palette's colours that are fit for text and icons. */
export type Ink = 'text' | 'secondary' | 'onFill' | Exclude<Tone, 'neutral'>;

export const inkOf = (tone: Tone): Ink => (tone === 'neutral' ? 'secondary' : tone);
export const tintOf = (tone: Tone, colors: Palette): string =>
  tone === 'neutral' ? colors.inset : colors[`${tone}Tint`];

const LOOKS = {
  light: { colors: PALETTE.light, dark: false },
  dark: { colors: PALETTE.dark, dark: true },
};

export function useLook(): { colors: Palette; dark: boolean } {
  return LOOKS[useColorScheme() === 'dark' ? 'dark' : 'light'];
}

/** Builds a style sheet for each scheme, once, and returns the hook that picks the current one. */
export function makeStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (colors: Palette) => Styles,
): () => Styles {
  const light = StyleSheet.create(build(PALETTE.light));
  const dark = StyleSheet.create(build(PALETTE.dark));
  return function useStyles() {
    return useLook().dark ? dark : light;
  };
}
