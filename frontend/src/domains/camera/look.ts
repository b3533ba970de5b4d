import { PALETTE } from '@shelf-audit/core';

/** The camera is dark in both schemes, so that nothing outshines the shelf. */
export const CAMERA_COLORS = {
  surround: '#000000',
  ink: '#FFFFFF',
  quietInk: '#CBD5E1',
  /** Keeps white and yellow text at 4.5:1 over a white shelf. */
  pill: 'rgba(0, 0, 0, 0.78)',
  shade: 'rgba(0, 0, 0, 0.62)',
  button: 'rgba(255, 255, 255, 0.16)',
  dimmed: 'rgba(255, 255, 255, 0.45)',
  good: PALETTE.dark.good,
  warn: PALETTE.dark.warn,
  recording: PALETTE.dark.badFill,
};
