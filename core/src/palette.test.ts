import { describe, expect, test } from 'vitest';
import { PALETTE } from './palette';

function luminance(hex: string) {
  const [r, g, b] = [1, 3, 5]
    .map((at) => parseInt(hex.slice(at, at + 2), 16) / 255)
    .map((part) => (part <= 0.04045 ? part / 12.92 : ((part + 0.055) / 1.055) ** 2.4));
  return 0.2126 * r + 0.7152 * g + 0.0722 * b;
}

function contrast(one: string, other: string) {
  const [dim, bright] = [luminance(one), luminance(other)].sort((a, b) => a - b);
  return (bright + 0.05) / (dim + 0.05);
}

const TONES = ['accent', 'good', 'warn', 'bad'] as const;

describe.each(Object.entries(PALETTE))('the %s palette', (_, colors) => {
  test.each(['text', 'secondary', ...TONES] as const)('%s is readable on every ground', (ink) => {
    for (const ground of [colors.page, colors.card, colors.inset])
      expect(contrast(colors[ink], ground)).toBeGreaterThanOrEqual(4.5);
  });

  test.each(TONES)('the %s tint carries its own colour and plain text', (tone) => {
    for (const ink of [colors[tone], colors.text, colors.secondary])
      expect(contrast(ink, colors[`${tone}Tint`])).toBeGreaterThanOrEqual(4.5);
  });

  test('filled buttons are readable, and a field shows its edge', () => {
    expect(contrast(colors.onFill, colors.accentFill)).toBeGreaterThanOrEqual(4.5);
    expect(contrast(colors.onFill, colors.badFill)).toBeGreaterThanOrEqual(4.5);
    expect(contrast(colors.outline, colors.card)).toBeGreaterThanOrEqual(3);
  });
});
