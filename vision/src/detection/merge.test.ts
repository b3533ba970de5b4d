import { iou, rectSchema } from '@shelf-audit/core';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { mergeProposals } from './merge';

const box = (x: number, confidence: number, w = 0.1) => ({ x, y: 0.2, w, h: 0.3, confidence });

it('averages the proposals for one facing and keeps its neighbour apart', () => {
  const merged = mergeProposals([[box(0.1, 0.9), box(0.11, 0.9), box(0.21, 0.8)]]);
  expect(merged.map(({ x }) => x.toFixed(3))).toEqual(['0.105', '0.210']);
});

it('drops what only one of three looks saw', () => {
  const sure = box(0.1, 0.9);
  expect(mergeProposals([[sure, box(0.5, 0.7)], [sure], [sure]])).toHaveLength(1);
});

it('drops a picture printed on a pack, and a box around two packs', () => {
  const picture = { x: 0.12, y: 0.3, w: 0.05, h: 0.1, confidence: 0.7 };
  const merged = mergeProposals([[box(0.1, 0.9), box(0.2, 0.9), picture, box(0.1, 0.7, 0.22)]]);
  expect(merged.map(({ w }) => w.toFixed(2))).toEqual(['0.10', '0.10']);
});

it('gives distinct, confident boxes inside the photo', () => {
  const part = (min: number, max: number) => fc.integer({ min, max }).map((value) => value / 100);
  const [place, side] = [part(0, 60), part(2, 40)];
  const proposal = fc.record({ x: place, y: place, w: side, h: side, confidence: part(15, 100) });
  const looks = fc.array(fc.array(proposal, { maxLength: 40 }), { minLength: 1, maxLength: 3 });
  fc.assert(
    fc.property(looks, (proposals) => {
      const merged = mergeProposals(proposals);
      merged.forEach((one, index) => {
        rectSchema.parse(one);
        expect(one.confidence).toBeGreaterThanOrEqual(0.5);
        for (const other of merged.slice(0, index)) expect(iou(one, other)).toBeLessThan(0.7);
      });
    }),
    { seed: 1 },
  );
});
