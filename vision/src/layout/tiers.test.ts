import fc from 'fast-check';
import { range } from 'es-toolkit';
import { expect, it } from 'vitest';
import type { Heatmap } from '../detection/heatmap';
import { heightAt, type Line } from './lines';
import { findTiers } from './tiers';

const GRID = { columns: 80, rows: 120 };

function ridges(lines: Line[]): Heatmap {
  const values = Float32Array.from(range(GRID.columns * GRID.rows), (cell) => {
    const [x, row] = [(cell % GRID.columns) / GRID.columns, Math.floor(cell / GRID.columns) + 0.5];
    const heat = lines.map((line) => Math.exp(-((row - heightAt(line, x) * GRID.rows) ** 2)));
    return Math.max(0, ...heat);
  });
  return { ...GRID, values };
}

const packsOn = (line: Line, h: number, layers = 1) =>
  range(10 * layers).map((index) => {
    const x = (index % 10) / 10;
    const y = heightAt(line, x + 0.05) - h * (1 + Math.floor(index / 10));
    return { x, y, w: 0.095, h, confidence: 0.9 };
  });

const counts = (facings: ReturnType<typeof packsOn>, lines: Line[]) =>
  findTiers({ facings, line: ridges(lines), gap: ridges([]) }).map((tier) => tier.facings.length);

it('sorts stacks onto 1 to 10 tiers that tilt and converge', () => {
  const layerCounts = fc.array(fc.integer({ min: 1, max: 2 }), { minLength: 1, maxLength: 10 });
  const percent = (limit: number) => fc.integer({ min: -limit, max: limit }).map((n) => n / 100);
  fc.assert(
    fc.property(layerCounts, percent(15), percent(10), (layers, tilt, fan) => {
      const pitch = 0.75 / layers.length;
      const lines = layers.map((_, index) => {
        const y = 0.1 + pitch * (index + 1);
        return { y, slope: tilt + fan * (y - 0.5) };
      });
      const facings = lines.flatMap((line, at) =>
        packsOn(line, (0.7 * pitch) / layers[at], layers[at]),
      );
      expect(counts(facings, lines)).toEqual(layers.map((count) => count * 10));
    }),
    { seed: 1, numRuns: 40 },
  );
});

const ROWS = [0.3, 0.6, 0.9].map((y) => ({ y, slope: 0 }));
const ON_ROWS = ROWS.flatMap((row) => packsOn(row, 0.15));

it('finds rows of packs that hang on pegs, with no shelf to see', () => {
  expect(counts(ON_ROWS, [])).toEqual([10, 10, 10]);
});

it('gives no tier of its own to a pack of the next bay', () => {
  const neighbour = { x: 0.95, y: 0.33, w: 0.05, h: 0.1, confidence: 0.8 };
  expect(counts([...ON_ROWS, neighbour], ROWS)).toHaveLength(3);
});

it('does not let a faint box on the header sign become tier 1', () => {
  const onSign = [0.3, 0.4].map((x) => ({ x, y: 0.01, w: 0.09, h: 0.06, confidence: 0.55 }));
  expect(counts([...ON_ROWS, ...onSign], [{ y: 0.07, slope: 0 }, ...ROWS])).toEqual([10, 10, 10]);
});

it('keeps a stack together when its shelf is below the picture', () => {
  expect(counts(packsOn({ y: 1, slope: 0 }, 0.45, 2), [])).toEqual([20]);
});
