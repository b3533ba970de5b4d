import fc from 'fast-check';
import type { Plan } from '../model/catalogue';
import type { Shelf } from '../model/findings';
import { toShelf } from './edits';
import { indexSkus } from './score';

/** A and B are own brands. */
export const skus = indexSkus(
  [...'ABCDE'].map((id) => ({
    id,
    code: id,
    name: id,
    brand: id < 'C' ? 'Ours' : `Brand ${id}`,
    isOwnBrand: id < 'C',
    refImageUrl: null,
  })),
);

/** One string a tier: a letter is a facing of that SKU, `?` an unknown product, `_` an empty position. */
export function shelfOf(...tiers: string[]): Shelf {
  const w = 1 / Math.max(1, ...tiers.map((tier) => tier.length));
  const h = 1 / tiers.length;
  const find = (pattern: RegExp) =>
    tiers.flatMap((text, row) =>
      [...text.matchAll(pattern)].map(({ 0: match, index }) => ({
        match,
        rect: { tier: row + 1, x: index * w, y: row * h, w: match.length * w, h: h * 0.9 },
      })),
    );
  return toShelf({
    width: 4000,
    height: 3000,
    tierCount: tiers.length,
    boxes: find(/[A-Z?]/g).map(({ match, rect }) => ({
      ...rect,
      skuId: match === '?' ? null : match,
      confidence: 0.9,
      guesses: [],
      doubtful: false,
    })),
    gaps: find(/_+/g).map(({ match, rect }) => ({ ...rect, facings: match.length })),
    unreadable: [],
  });
}

export const planOf = (...tiers: string[]): Plan => ({
  passThreshold: 80,
  items: tiers.flatMap((text, row) =>
    [...text.matchAll(/([A-Z])\1*/g)].map(([run, skuId]) => ({
      skuId,
      expectedFacings: run.length,
      tier: row + 1,
    })),
  ),
});

const tiersOf = (alphabet: string) =>
  fc.array(fc.string({ unit: fc.constantFrom(...alphabet), minLength: 1, maxLength: 10 }), {
    minLength: 1,
    maxLength: 4,
  });

export const anyPlannedTiers = tiersOf('ABCD');
export const anyFoundTiers = tiersOf('ABCDE?_');
