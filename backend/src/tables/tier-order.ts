import { sortBy } from 'es-toolkit';

export type TierOrder = 'top' | 'bottom';

/** Renumbers one planogram's items so that tier 1 is the top shelf. */
export function countTiersFromTop<Item extends { tier: number }>(
  items: Item[],
  order: TierOrder,
): Item[] {
  if (order === 'top') return items;
  const highest = Math.max(...items.map((item) => item.tier));
  return items.map((item) => ({ ...item, tier: highest + 1 - item.tier }));
}

/** A planogram's rows by their position, or else as the file lists them. */
export const leftToRight = <Row extends { values: { position?: number } }>(rows: Row[]): Row[] =>
  sortBy(rows, [({ values }) => values.position ?? Infinity]);
