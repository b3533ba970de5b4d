import { maxBy, range, sortBy, sumBy, uniq } from 'es-toolkit';
import type { Plan } from '../model/catalogue';
import type { Box, Shelf, TierComparison } from '../model/findings';
import type { Gap, UnreadableRegion } from '../reading';
import { isCounted, percent } from './score';

/** A shelf's counted facings and gaps, with tiers numbered as the planogram numbers them. */
export interface Bay {
  tierOffset: number;
  tiersInPhoto: number[];
  facings: Box[];
  gaps: Gap[];
  unreadable: UnreadableRegion[];
}

function shiftTiers(shelf: Shelf, tierOffset: number): Bay {
  const shift = <Placed extends { tier: number }>(placed: Placed) => ({
    ...placed,
    tier: placed.tier + tierOffset,
  });
  return {
    tierOffset,
    tiersInPhoto: range(shelf.tierCount).map((index) => index + 1 + tierOffset),
    facings: shelf.boxes.filter(isCounted).map(shift),
    gaps: shelf.gaps.map(shift),
    unreadable: shelf.unreadable,
  };
}

/**
 * A photo with fewer tiers than the planogram may start lower down, and one with more may show
 * the top of the bay. Only those shifts are tried, so that a misplaced range stays misplaced.
 */
export function alignTiers(shelf: Shelf, plan: Plan): Bay {
  const spare = Math.max(0, ...plan.items.map((item) => item.tier)) - shelf.tierCount;
  const offsets = spare < 0 ? [0, -1] : range(spare + 1);
  const bays = offsets.map((offset) => shiftTiers(shelf, offset));
  return maxBy(bays, (bay) => placementPct(compareTiers(bay, plan)))!;
}

export function compareTiers(bay: Bay, plan: Plan): TierComparison[] {
  const tiers = uniq([...bay.tiersInPhoto, ...plan.items.map((item) => item.tier)]);
  return tiers
    .sort((a, b) => a - b)
    .map((tier) => {
      const onTier = (placed: { tier: number }) => placed.tier === tier;
      const items = plan.items.filter(onTier);
      const facings = sortBy(bay.facings.filter(onTier), ['x']);
      const entries = uniq([...items, ...facings].map(({ skuId }) => skuId)).map((skuId) => {
        const boxIds = facings.filter((box) => box.skuId === skuId).map((box) => box.id);
        const planned = sumBy(items, (item) => (item.skuId === skuId ? item.expectedFacings : 0));
        return { skuId, planned, found: boxIds.length, boxIds };
      });
      return {
        tier,
        inPhoto: bay.tiersInPhoto.includes(tier),
        entries,
        emptyFacings: sumBy(bay.gaps.filter(onTier), (gap) => gap.facings),
      };
    });
}

export function placementPct(tiers: TierComparison[]): number {
  const entries = tiers.flatMap((tier) => tier.entries);
  return percent(
    sumBy(entries, (entry) => Math.min(entry.found, entry.planned)),
    sumBy(entries, (entry) => entry.planned),
  );
}
