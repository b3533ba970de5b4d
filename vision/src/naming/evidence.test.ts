import { range } from 'es-toolkit';
import { expect, it } from 'vitest';
import { shortlist } from './evidence';

type Entry = [skuId: string, likeness: number];

const pack = { embedding: new Float32Array(), grid: new Int8Array(), aspect: 1 };

const listed = (entries: Entry[]) =>
  shortlist(
    Float32Array.from(entries, ([, likeness]) => likeness),
    entries.map(([skuId]) => ({ ...pack, skuId })),
  ).map(({ skuId }) => skuId);

it('keeps a sibling with one picture beside a SKU with fifty', () => {
  const many = range(50).map((index): Entry => ['many', 0.9 + index / 1000]);
  expect(listed([['one', 0.5], ...many])).toEqual(['many', 'many', 'one']);
});

it('goes past four SKUs only for close runners', () => {
  const spread = (step: number) =>
    range(20).map((index): Entry => [`${index}`, 0.9 - index * step]);
  expect(listed(spread(0.09))).toEqual([...'0123']);
  expect(listed(spread(0.01).reverse())).toEqual([...'01234567']);
});
