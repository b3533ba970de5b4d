/**
 * One decimal. A figure under the threshold, or under 100, is never rounded up to it:
 * 79.96 fails a threshold of 80 and reads 79.9%.
 */
export function formatPct(value: number, threshold = 100): string {
  const rounded = Math.round(value * 10) / 10;
  const crossesBar = [threshold, 100].some((bar) => value < bar && rounded >= bar);
  return `${(crossesBar ? rounded - 0.1 : rounded).toFixed(1)}%`;
}

/** "1 facing", "2 facings". */
export const countOf = (count: number, noun: string): string =>
  `${count} ${noun}${count === 1 ? '' : 's'}`;
