import { range, sumBy } from 'es-toolkit';
import type { Heatmap } from '../detection/heatmap';

/** A straight shelf edge, in fractions of the photo. */
export interface Line {
  /** Its height at the middle of the photo. */
  y: number;
  slope: number;
}

export interface TracedLine extends Line {
  /** The share of the photo's width along which it was seen, weighted by how clearly. */
  support: number;
}

export interface Point {
  x: number;
  y: number;
  weight: number;
}

const MIN_RIDGE = 0.25;
const MAX_LINES = 40;
/** About 27 degrees either way. */
const MAX_TILT = 0.5;
/** How far a point may lie from its line, in grid rows. */
const TOLERANCE = 1.5;

export const heightAt = (line: Line, x: number): number => line.y + line.slope * (x - 0.5);

/** The crest of each ridge in each column of the heatmap. */
export function ridgePoints({ columns, rows, values }: Heatmap): Point[] {
  const points: Point[] = [];
  values.forEach((value, cell) => {
    if (value < MIN_RIDGE) return;
    const [above, below] = [values[cell - columns] ?? 0, values[cell + columns] ?? 0];
    if (value <= above || value < below) return;
    const row = Math.floor(cell / columns) + 0.5 + (below - above) / (above + value + below);
    points.push({ x: ((cell % columns) + 0.5) / columns, y: row / rows, weight: value / columns });
  });
  return points;
}

/** A Hough transform. Lines that run like the shelves found so far win close contests. */
function strongestLine(points: Point[], grid: Heatmap, expectedSlope: number): Line {
  const { columns, rows } = grid;
  const steps = Math.ceil(MAX_TILT * columns);
  const votes = new Float32Array(rows + 2 * steps + 2);
  let best = { score: 0, y: 0, slope: 0 };
  for (const rise of range(-steps, steps + 1)) {
    const slope = rise / rows;
    votes.fill(0);
    for (const { x, y, weight } of points) {
      const bin = (y - slope * (x - 0.5)) * rows + steps;
      const low = Math.floor(bin);
      votes[low] += weight * (1 - bin + low);
      votes[low + 1] += weight * (bin - low);
    }
    const likelihood = 1 - (0.8 * Math.abs(slope - expectedSlope) * rows) / columns;
    for (let bin = 1; bin < votes.length - 1; bin++) {
      const score = (votes[bin] + 0.7 * (votes[bin - 1] + votes[bin + 1])) * likelihood;
      if (score > best.score) best = { score, y: (bin - steps) / rows, slope };
    }
  }
  return { y: best.y, slope: best.slope };
}

/** Fits straight lines to the points, strongest first. */
export function traceLines(points: Point[], grid: Heatmap): TracedLine[] {
  const lines: TracedLine[] = [];
  let remaining = points;
  while (remaining.length > 0 && lines.length < MAX_LINES) {
    const seen = sumBy(lines, ({ support }) => support);
    const expectedSlope = seen && sumBy(lines, ({ slope, support }) => slope * support) / seen;
    const line = strongestLine(remaining, grid, expectedSlope);
    const rowsAway = ({ x, y }: Point) => Math.abs(y - heightAt(line, x)) * grid.rows;
    const near = remaining.filter((point) => rowsAway(point) <= TOLERANCE);
    const support = sumBy(near, ({ weight }) => weight);
    if (support * grid.columns < 1) break;
    // The transform knows only whole rows.
    const offset = sumBy(near, ({ x, y, weight }) => (y - heightAt(line, x)) * weight) / support;
    lines.push({ y: line.y + offset, slope: line.slope, support });
    remaining = remaining.filter((point) => rowsAway(point) > 1.5 * TOLERANCE);
  }
  return lines;
}
