import { range } from 'es-toolkit';
import { expect, it } from 'vitest';
import { shortlist } from './evidence';
import { EMBEDDING_LENGTH } from './networks';

/** A reference whose likeness to `reference(_, 1)` is as given. */
function reference(skuId: string, likeness: number) {
  const embedding = new Float32Array(EMBEDDING_LENGTH);
  embedding.set([likeness, Math.sqrt(1 - likeness ** 2)]);
  return { skuId, embedding, grid: new Int8Array(), aspect: 1 };
}

const listed = (references: ReturnType<typeof reference>[]) =>
  shortlist(reference('facing', 1), references).map(({ skuId }) => skuId);

it('keeps a sibling with one picture beside a SKU with fifty', () => {
  const many = range(50).map((index) => reference('many', 0.9 + index / 1000));
  expect(listed([reference('one', 0.5), ...many])).toEqual(['many', 'many', 'one']);
});

it('goes past four SKUs only for close runners', () => {
  const spread = (step: number) =>
    range(20).map((index) => reference(`${index}`, 0.9 - index * step));
  expect(listed(spread(0.09))).toEqual([...'0123']);
  expect(listed(spread(0.01).reverse())).toEqual([...'01234567']);
});
