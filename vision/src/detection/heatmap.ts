import { clamp } from 'es-toolkit';

/** Scores from 0 to 1 on a grid that covers the whole photo. */
export interface Heatmap {
  columns: number;
  rows: number;
  values: Float32Array;
}

/** The score at a point given as fractions of the photo, interpolated between cells. */
export function heatAt({ columns, rows, values }: Heatmap, x: number, y: number): number {
  const column = clamp(x * columns - 0.5, 0, columns - 1);
  const row = clamp(y * rows - 0.5, 0, rows - 1);
  const [left, top] = [Math.floor(column), Math.floor(row)];
  const across = (at: number) =>
    values[at * columns + left] * (1 - column + left) +
    values[at * columns + Math.ceil(column)] * (column - left);
  return across(top) * (1 - row + top) + across(Math.ceil(row)) * (row - top);
}

/** The mean of several heatmaps, on the grid of the first. */
export function meanHeatmap(maps: Heatmap[]): Heatmap {
  const { columns, rows } = maps[0];
  const values = new Float32Array(columns * rows);
  for (const map of maps)
    for (let cell = 0; cell < values.length; cell++) {
      const x = ((cell % columns) + 0.5) / columns;
      const y = (Math.floor(cell / columns) + 0.5) / rows;
      values[cell] += heatAt(map, x, y) / maps.length;
    }
  return { columns, rows, values };
}
