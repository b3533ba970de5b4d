import { indexSkus } from '@shelf-audit/core';
import * as fc from 'fast-check';
import { aFailingShelf, shelfOf } from '../testing/audits';
import { hatchPath, listMarks, placeOn, tagText, type Mark } from './marks';
import { MARK_LOOKS } from './MarkShapes';

const { skus } = aFailingShelf();

test('own, rival, unknown, uncounted, empty and unreadable are all marked', () => {
  const shelf = shelfOf('AC?A_');
  shelf.boxes[3].confidence = 0.3;
  shelf.unreadable = [{ x: 0, y: 0, w: 0.1, h: 0.1, cause: 'glare' }];
  expect(listMarks(shelf, indexSkus(skus)).map(({ kind, label }) => `${kind} ${label}`)).toEqual([
    'unreadable Too washed out',
    'gap Empty ×1',
    'own A',
    'rival C',
    'unknown Unknown',
    'uncounted A',
  ]);
});

test('no two kinds of mark differ by colour alone', () => {
  const sample = [{ x: 0, y: 0, w: 40, h: 40 }];
  const shapes = Object.values(MARK_LOOKS).map(
    ({ dash, pattern }) => `${dash} ${pattern?.(sample)}`,
  );
  expect(new Set(shapes).size).toBe(shapes.length);
});

test('a tag leaves out the brand that the name starts with', () => {
  const named = (name: string) =>
    listMarks(shelfOf('A'), indexSkus([{ ...skus[0], brand: 'Ours', name }]))[0].label;
  expect(['OURS Oat Rings', 'Ours', 'Ourson Bears'].map(named)).toEqual([
    'Oat Rings',
    'Ours',
    'Ourson Bears',
  ]);
});

test('a tag is cut to its box, down to the sign of doubt', () => {
  const mark: Mark = { x: 0, y: 0, w: 200, h: 100, kind: 'own', label: 'Honey Granola', sign: '?' };
  expect([200, 80, 30].map((w) => tagText({ ...mark, w }))).toEqual([
    '? Honey Granola',
    '? Honey Gr…',
    '?',
  ]);
});

test('only what touches the canvas is drawn, in its points', () => {
  const canvas = { region: { x: 0.5, y: 0.5, w: 0.5, h: 0.5 }, width: 400, height: 200 };
  const rects = [0.25, 0.75].map((at) => ({ x: at, y: at, w: 0.125, h: 0.125 }));
  expect(placeOn(canvas, rects)).toEqual([{ x: 200, y: 100, w: 100, h: 50 }]);
});

test('hatching stays inside its rectangle', () => {
  const side = fc.integer({ min: 1, max: 300 });
  fc.assert(
    fc.property(
      side,
      side,
      fc.constantFrom('rising' as const, 'falling' as const),
      (w, h, slope) => {
        const points = [
          ...hatchPath([{ x: 0, y: 0, w, h }], slope).matchAll(/(-?[\d.]+) (-?[\d.]+)/g),
        ];
        expect(points.length > 0).toBe(w + h > 9);
        return points.every(([, x, y]) => +x >= 0 && +x <= w && +y >= 0 && +y <= h);
      },
    ),
    { seed: 3 },
  );
});
