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
