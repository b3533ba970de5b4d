import { bottom, right } from '@shelf-audit/core';
import * as fc from 'fast-check';
import {
  boxAt,
  coarsen,
  confine,
  drawnRegion,
  fitPhoto,
  gazeAt,
  MAX_ZOOM,
  panBy,
  spanBetween,
  toPhoto,
  WHOLE_PHOTO,
  zoomAbout,
  type Gaze,
  type Stage,
} from './viewport';

const seeded = { seed: 7, numRuns: 300 };
const between = (min: number, max: number) => fc.double({ min, max, noNaN: true });
const sizes = (min: number, max: number) =>
  fc.record({ width: fc.integer({ min, max }), height: fc.integer({ min, max }) });
const stages = fc
  .tuple(sizes(500, 8000), sizes(150, 1400))
  .map(([photo, frame]) => fitPhoto(photo, frame));
const gazes = fc.record({ x: between(-1, 2), y: between(-1, 2), zoom: between(0.2, 30) });

const inView = (stage: Stage, gaze: Gaze) =>
  spanBetween(
    toPhoto(stage, gaze, { x: 0, y: 0 }),
    toPhoto(stage, gaze, { x: stage.frame.width, y: stage.frame.height }),
  );

const stage = fitPhoto({ width: 4000, height: 3000 }, { width: 400, height: 300 });

test('zooming keeps what is under the fingers there', () => {
  const pivot = { x: 100, y: 75 };
  const zoomed = zoomAbout(stage, WHOLE_PHOTO, 4, pivot);
  expect(zoomed.zoom).toBe(4);
  expect(toPhoto(stage, zoomed, pivot)).toEqual({ x: 0.25, y: 0.25 });
});

test('zooming past the limit does not make the photo drift', () => {
  const closest = { x: 0.4, y: 0.6, zoom: MAX_ZOOM };
  const after = zoomAbout(stage, closest, 2, { x: 10, y: 10 });
  expect(after.x).toBeCloseTo(0.4);
  expect(after.y).toBeCloseTo(0.6);
});

test('the photo follows a drag and stops at its edge', () => {
  const zoomed = { ...WHOLE_PHOTO, zoom: 2 };
  expect(panBy(stage, zoomed, { x: 80, y: 0 }).x).toBeCloseTo(0.4);
  expect(panBy(stage, zoomed, { x: 5000, y: -5000 })).toEqual({ x: 0.25, y: 0.75, zoom: 2 });
  expect(panBy(stage, WHOLE_PHOTO, { x: 80, y: 80 })).toEqual(WHOLE_PHOTO);
});

test('boxes are drawn on everything in view, on a canvas of bounded size', () => {
  fc.assert(
    fc.property(stages, gazes, (anyStage, wanted) => {
      const gaze = confine(anyStage, wanted);
      const coarse = coarsen(anyStage, gaze);
      const [drawn, seen] = [drawnRegion(anyStage, coarse), inView(anyStage, gaze)];
      expect(drawn.x).toBeLessThanOrEqual(seen.x + 1e-9);
      expect(drawn.y).toBeLessThanOrEqual(seen.y + 1e-9);
      expect(right(drawn)).toBeGreaterThanOrEqual(right(seen) - 1e-9);
      expect(bottom(drawn)).toBeGreaterThanOrEqual(bottom(seen) - 1e-9);
      expect(drawn.w * anyStage.fitted.width * coarse.zoom).toBeLessThan(2 * anyStage.frame.width);
    }),
    seeded,
  );
});

test('looking at a part of the photo shows all of that part', () => {
  const corners = fc.record({ x: between(0, 1), y: between(0, 1) });
  fc.assert(
    fc.property(stages, corners, corners, (anyStage, from, to) => {
      const target = spanBetween(from, to);
      const seen = inView(anyStage, gazeAt(anyStage, target));
      expect(seen.x).toBeLessThanOrEqual(target.x + 1e-9);
      expect(seen.y).toBeLessThanOrEqual(target.y + 1e-9);
      expect(right(seen)).toBeGreaterThanOrEqual(right(target) - 1e-9);
      expect(bottom(seen)).toBeGreaterThanOrEqual(bottom(target) - 1e-9);
    }),
    seeded,
  );
});

test('a box drawn backwards and off the photo is upright and inside it', () => {
  expect(spanBetween({ x: 1.3, y: 0.5 }, { x: 0.75, y: -0.2 })).toEqual({
    x: 0.75,
    y: 0,
    w: 0.25,
    h: 0.5,
  });
});

test('a tap takes the innermost box, or one within reach of a thumb', () => {
  const outer = { x: 0.1, y: 0.1, w: 0.4, h: 0.4 };
  const inner = { x: 0.2, y: 0.2, w: 0.1, h: 0.1 };
  const tap = (x: number, y: number) => boxAt([outer, inner], { x, y }, stage.fitted);
  expect(tap(0.25, 0.25)).toBe(inner);
  expect(tap(0.31, 0.25)).toBe(outer);
  expect(tap(0.52, 0.25)).toBe(outer);
  expect(tap(0.6, 0.25)).toBeUndefined();
});
