import * as fc from 'fast-check';
import { faultsOf, measureFrame } from './frameQuality';
import { steadyWarnings } from './warnings';

const SIZE = 100;
type Scene = (x: number, y: number) => number;

function measure(scene: Scene) {
  const data = new Uint8ClampedArray(SIZE * SIZE * 4).map((_, i) =>
    scene((i >> 2) % SIZE, Math.floor((i >> 2) / SIZE)),
  );
  return measureFrame({ width: SIZE, height: SIZE, data });
}
const faultsIn = (scene: Scene) => faultsOf(measure(scene));

const sharp: Scene = (x, y) => ((Math.floor(x / 10) + Math.floor(y / 10)) % 2 ? 200 : 60);
const soft: Scene = (x, y) =>
  130 + 70 * Math.sin((x * Math.PI) / 10) * Math.sin((y * Math.PI) / 10);
const dimmed =
  (scene: Scene, light: number): Scene =>
  (x, y) =>
    scene(x, y) * light;

describe('a frame', () => {
  it('has no fault when sharp and well lit, and is blurred when soft', () => {
    expect(faultsIn(sharp)).toEqual([]);
    expect(faultsIn(soft)).toEqual(['blur']);
  });

  it('is in low light under a mean luminance of 40', () => {
    expect(faultsIn(() => 39)).toContain('low_light');
    expect(faultsIn(() => 40)).not.toContain('low_light');
    expect(faultsIn(() => 0)).toEqual(['low_light']);
  });

  it('has glare when more than 8% of it is clipped', () => {
    const clipped =
      (pixels: number): Scene =>
      (x, y) =>
        y * SIZE + x < pixels ? 255 : sharp(x, y);
    expect(faultsIn(clipped(800))).toEqual([]);
    expect(faultsIn(clipped(801))).toEqual(['glare']);
  });

  it('is judged equally sharp in any light', () => {
    fc.assert(
      fc.property(fc.double({ min: 0.15, max: 1, noNaN: true }), (light) => {
        expect(measure(dimmed(sharp, light)).sharpness).toBeCloseTo(measure(sharp).sharpness, 0);
        expect(faultsIn(dimmed(soft, light))).toContain('blur');
      }),
      { seed: 1, numRuns: 20 },
    );
  });
});

describe('a warning', () => {
  const shownFor = (samples: number[]) => {
    const next = steadyWarnings();
    return samples.map((glare) => next(glare ? ['glare'] : []).length);
  };

  it('comes after two bad samples and goes after two good ones', () => {
    expect(shownFor([1, 1, 1, 0, 0])).toEqual([0, 1, 1, 1, 0]);
  });

  it('does not flicker with a reading that hovers at its threshold', () => {
    expect(shownFor([1, 0, 1, 0, 1, 1, 0, 1, 0, 1])).toEqual([0, 0, 0, 0, 0, 1, 1, 1, 1, 1]);
  });
});
