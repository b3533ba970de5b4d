const light = {
  page: '#F9FAFB',
  card: '#FFFFFF',
  /** A strip or track set into a card. */
  inset: '#F3F4F6',
  border: '#E5E7EB',
  /** The edge of a control, at 3:1 against a card. */
  outline: '#848B98',
  text: '#111827',
  secondary: '#4B5563',
  accent: '#2563EB',
  accentTint: '#EFF6FF',
  good: '#047857',
  goodTint: '#ECFDF5',
  warn: '#B45309',
  warnTint: '#FFFBEB',
  bad: '#C81E1E',
  badTint: '#FEF2F2',
  /** Fills that carry `onFill` text. */
  accentFill: '#2563EB',
  badFill: '#DC2626',
  onFill: '#FFFFFF',
  scrim: 'rgba(15, 23, 42, 0.5)',
  shadow: 'rgba(17, 24, 39, 0.06)',
};

export type Palette = typeof light;

const dark: Palette = {
  page: '#0F172A',
  card: '#1E293B',
  inset: '#162033',
  border: '#334155',
  outline: '#6B7B93',
  text: '#F8FAFC',
  secondary: '#94A3B8',
  accent: '#60A5FA',
  accentTint: '#1C3257',
  good: '#22C55E',
  goodTint: '#173A36',
  warn: '#EAB308',
  warnTint: '#383628',
  bad: '#F87171',
  badTint: '#3C2837',
  accentFill: '#2563EB',
  badFill: '#DC2626',
  onFill: '#FFFFFF',
  scrim: 'rgba(2, 6, 23, 0.7)',
  shadow: 'rgba(0, 0, 0, 0.25)',
};

/** The app's and the console's colours. Every text colour holds 4.5:1 on the grounds and its tint. */
export const PALETTE = { light, dark };
