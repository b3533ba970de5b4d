import type { Rect } from '@shelf-audit/core';
import { clamp } from 'es-toolkit';
import { fromRaster, toRaster, type Raster } from '../raster';
import { Tensor, type Session } from '../runtime';
import type { Heatmap } from './heatmap';

export interface Detection extends Rect {
  confidence: number;
}

/** What the network sees in one look at a photo. */
export interface Look {
  /** One box from each promising grid cell, so many for each facing. */
  proposals: Detection[];
  /** Where shelf space is empty. */
  gap: Heatmap;
  /** Where packs stand, or would stand, on a shelf's front edge. */
  line: Heatmap;
}

const SIDE_MULTIPLE = 32;
const MIN_PROPOSAL_SCORE = 0.15;
// The order of the output planes, as in training/detector/network.py.
const PLANES = ['facing', 'gap', 'line', 'left', 'top', 'right', 'bottom'] as const;

const networkSide = (pixels: number) =>
  Math.max(2, Math.round(pixels / SIDE_MULTIPLE)) * SIDE_MULTIPLE;

export async function look(
  session: Session,
  raster: Raster,
  scale: number,
  mirrored = false,
): Promise<Look> {
  const [width, height] = [networkSide(raster.width * scale), networkSide(raster.height * scale)];
  const input = await toRaster(
    fromRaster(raster).resize(width, height, { fit: 'fill', kernel: 'mitchell' }).flop(mirrored),
  );
  const pixels = new Tensor('uint8', input.data, [1, height, width, 3]);
  const { maps } = await session.run({ pixels });
  const [, , rows, columns] = maps.dims;
  const output = maps.data as Float32Array;
  if (mirrored)
    for (let at = 0; at < output.length; at += columns) output.subarray(at, at + columns).reverse();

  const plane = (name: (typeof PLANES)[number]) => {
    const start = PLANES.indexOf(name) * rows * columns;
    return output.subarray(start, start + rows * columns);
  };
  const [toLeft, toRight] = [
    plane(mirrored ? 'right' : 'left'),
    plane(mirrored ? 'left' : 'right'),
  ];
  const [toTop, toBottom] = [plane('top'), plane('bottom')];
  const proposals: Detection[] = [];
  plane('facing').forEach((confidence, cell) => {
    if (confidence < MIN_PROPOSAL_SCORE) return;
    const centreX = ((cell % columns) + 0.5) / columns;
    const centreY = (Math.floor(cell / columns) + 0.5) / rows;
    const x = clamp(centreX - toLeft[cell] / width, 0, 1);
    const y = clamp(centreY - toTop[cell] / height, 0, 1);
    const w = clamp(centreX + toRight[cell] / width, 0, 1) - x;
    const h = clamp(centreY + toBottom[cell] / height, 0, 1) - y;
    proposals.push({ x, y, w, h, confidence });
  });
  return {
    proposals,
    gap: { columns, rows, values: plane('gap') },
    line: { columns, rows, values: plane('line') },
  };
}
