import { expect, test } from 'vitest';
import { applyBoxEdit } from './edits';
import { shelfOf } from './test-shelves';

const shelf = shelfOf('AA??', 'B___');

test('renaming vouches for the box and records both names', () => {
  const edited = applyBoxEdit(shelf, { action: 'rename', boxId: 3, skuId: 'C' }, [])!;
  expect(edited.shelf.boxes[2]).toMatchObject({
    id: 3,
    skuId: 'C',
    confidence: 1,
    corrected: true,
  });
  expect(edited.change).toEqual({ action: 'rename', boxId: 3, fromSkuId: null, toSkuId: 'C' });
});

test('removing keeps the other ids', () => {
  const edited = applyBoxEdit(shelf, { action: 'remove', boxId: 2 }, [])!;
  expect(edited.shelf.boxes.map((box) => box.id)).toEqual([1, 3, 4, 5]);
});

test('an added box joins its tier, splits the gap it stands in and takes an unused id', () => {
  const rect = { x: 0.5, y: 0.55, w: 0.25, h: 0.4 };
  const edited = applyBoxEdit(shelf, { action: 'add', rect, skuId: 'B' }, [9])!;
  expect(edited.shelf.boxes.at(-1)).toMatchObject({ id: 10, tier: 2, skuId: 'B' });
  expect(edited.shelf.gaps).toMatchObject([
    { x: 0.25, facings: 1 },
    { x: 0.75, facings: 1 },
  ]);
});

test('a box that is not there cannot be edited', () => {
  expect(applyBoxEdit(shelf, { action: 'remove', boxId: 99 }, [])).toBeNull();
});
