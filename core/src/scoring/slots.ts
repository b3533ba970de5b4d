import { minBy, sortBy, sumBy } from 'es-toolkit';
import { boundingRect, coveredShare, overlapArea, right } from '../geometry';
import type { Fix, TierComparison } from '../model/findings';
import type { Rect, UnreadableRegion } from '../reading';
import type { Bay } from './tiers';

/** Facings of one SKU that a tier lacks. */
export interface Need {
  skuId: string;
  tier: number;
  facings: number;
}

export interface Slot {
  kind: Fix['slot'];
  area: Rect | null;
  /** What stands in a taken slot; null is an unknown product. */
  takenBy?: string | null;
  cause?: UnreadableRegion['cause'];
}

interface Opening extends Slot {
  area: Rect;
  room: number;
}

// In photo widths: how much nearer than a gap another explanation must be to be preferred.
const HANDICAP: Partial<Record<Slot['kind'], number>> = { unreadable: 0.05, taken: 0.15 };

/** Where on the tier the SKU belongs: by its own facings, else its nearest planned neighbours. */
function expectedEdges(bay: Bay, { entries }: TierComparison, skuId: string): number[] {
  const planned = entries.filter((entry) => entry.planned > 0);
  const index = planned.findIndex((entry) => entry.skuId === skuId);
  const boxesOf = (ids: number[]) => bay.facings.filter((box) => ids.includes(box.id));
  if (planned[index].found > 0)
    return boxesOf(planned[index].boxIds).flatMap((box) => [box.x, right(box)]);

  const [before, after] = [planned.slice(0, index), planned.slice(index + 1)];
  const leftNeighbour = before.filter((entry) => entry.found > 0).pop();
  const rightNeighbour = after.find((entry) => entry.found > 0);
  const edges = [
    ...(leftNeighbour ? [right(boundingRect(boxesOf(leftNeighbour.boxIds)))] : []),
    ...(rightNeighbour ? [boundingRect(boxesOf(rightNeighbour.boxIds)).x] : []),
  ];
  if (edges.length > 0) return edges;
  const total = (some: typeof planned) => sumBy(some, (entry) => entry.planned);
  return [(total(before) + planned[index].planned / 2) / total(planned)];
}

/** The places on a tier where absent facings could belong. */
function findOpenings(bay: Bay, { tier, entries }: TierComparison): Opening[] {
  const gaps = bay.gaps.filter((gap) => gap.tier === tier);
  const facings = bay.facings.filter((box) => box.tier === tier);
  if (gaps.length + facings.length === 0) return [];
  const band = { ...boundingRect([...gaps, ...facings]), x: 0, w: 1 };
  const obscured = bay.unreadable.filter(
    (region) => overlapArea(region, band) > (region.w * band.h) / 2,
  );
  const isVisible = (rect: Rect) => obscured.every((region) => coveredShare(rect, region) < 0.5);

  const intruders = entries
    .filter((entry) => entry.found > entry.planned)
    .flatMap(({ skuId, planned, found }) =>
      facings
        .filter((box) => box.skuId === skuId && isVisible(box))
        .map((area): Opening => ({ kind: 'taken', area, takenBy: skuId, room: found - planned })),
    );
  return [
    ...gaps.filter(isVisible).map((area): Opening => ({ kind: 'empty', area, room: area.facings })),
    ...obscured.map(({ x, w, cause }): Opening => ({
      kind: 'unreadable',
      area: { ...band, x, w },
      cause,
      room: Infinity,
    })),
    ...intruders,
  ];
}

const distanceTo = (rect: Rect, x: number) => Math.max(0, rect.x - x, x - right(rect));

function locateOnTier(bay: Bay, comparison: TierComparison, needs: Need[]): [Need, Slot][] {
  if (!comparison.inPhoto) return needs.map((need) => [need, { kind: 'not_in_photo', area: null }]);
  const openings = findOpenings(bay, comparison);
  const wishes = needs.map((need) => {
    const edges = expectedEdges(bay, comparison, need.skuId);
    const cost = (opening: Opening) =>
      (HANDICAP[opening.kind] ?? 0) + Math.min(...edges.map((x) => distanceTo(opening.area, x)));
    return { need, cost };
  });

  // The surest pairs go first, so that a vague need cannot take a gap that is plainly another's.
  return sortBy(wishes, [({ cost }) => Math.min(...openings.map(cost))]).map(({ need, cost }) => {
    const opening = minBy(
      openings.filter(({ room }) => room > 0),
      cost,
    );
    if (!opening) return [need, { kind: 'no_room', area: null }];
    // Each intruding box is an opening of its own, and the slot spans as many as are needed.
    const alike = ({ kind, takenBy }: Opening) => kind === 'taken' && takenBy === opening.takenBy;
    const parts = opening.kind === 'taken' ? sortBy(openings.filter(alike), [cost]) : [opening];
    const spanned = parts.slice(0, Math.min(need.facings, opening.room));
    for (const part of parts) part.room -= need.facings;
    return [need, { ...opening, area: boundingRect(spanned.map((part) => part.area)) }];
  });
}

/** Ties each need to the gap, intruder or unreadable patch that most likely is its place. */
export const locateSlots = (bay: Bay, tiers: TierComparison[], needs: Need[]): Map<Need, Slot> =>
  new Map(
    tiers.flatMap((comparison) =>
      locateOnTier(
        bay,
        comparison,
        needs.filter((need) => need.tier === comparison.tier),
      ),
    ),
  );
