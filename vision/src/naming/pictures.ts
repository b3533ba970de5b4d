import type { Rect } from '@shelf-audit/core';
import { clamp } from 'es-toolkit';
import sharp, { type Region } from 'sharp';
import { openUpright } from '../decode';
import type { Raster } from '../raster';
import { PICTURE_SIDE } from './networks';

/** An RGB square for the networks, and the width over height that it was squashed from. */
export interface Picture {
  pixels: Uint8Array;
  aspect: number;
}

const WHITE_SHARE = 0.02;
/** Beyond this, a colour is more likely the packs' than the lamp's. */
const STRONGEST_CAST = 2;
const BACKDROP_LEVEL = 243;
const PACK_SHOT_SIDE = 800;

/** Gains for red, green and blue that turn the photo's brightest parts white. */
export function whiteBalance({ data, width, height }: Raster): number[] {
  const samples = Math.min(width * height, 20_011);
  const whites = [0, 1, 2].map((channel) => {
    const levels = Uint8Array.from(
      { length: samples },
      (_, i) => data[Math.floor((i * width * height) / samples) * 3 + channel],
    );
    return levels.sort()[Math.floor(samples * (1 - WHITE_SHARE))];
  });
  const floor = Math.max(Math.max(...whites) / STRONGEST_CAST, 24);
  return whites.map((white) => 235 / Math.max(white, floor));
}

export function pixelRegion({ width, height }: Raster, rect: Rect): Region {
  const left = clamp(Math.round(rect.x * width), 0, width - 1);
  const top = clamp(Math.round(rect.y * height), 0, height - 1);
  return {
    left,
    top,
    width: clamp(Math.round(rect.w * width), 1, width - left),
    height: clamp(Math.round(rect.h * height), 1, height - top),
  };
}

export async function facingPicture(raster: Raster, rect: Rect, gains: number[]): Promise<Picture> {
  const { data, width, height } = raster;
  const region = pixelRegion(raster, rect);
  const pixels = await sharp(data, { raw: { width, height, channels: 3 } })
    .extract(region)
    .resize(PICTURE_SIDE, PICTURE_SIDE, { fit: 'fill', kernel: 'cubic' })
    .linear(gains, [0, 0, 0])
    .raw()
    .toBuffer();
  return { pixels, aspect: region.width / region.height };
}

/** The bounds of the pack in an RGBA picture: all but its transparent or white margins. */
function packRegion(rgba: Uint8Array, width: number, height: number): Region {
  const rows = new Uint32Array(height);
  const columns = new Uint32Array(width);
  for (let y = 0, i = 0; y < height; y++)
    for (let x = 0; x < width; x++, i += 4)
      if (rgba[i + 3] > 127 && Math.min(rgba[i], rgba[i + 1], rgba[i + 2]) < BACKDROP_LEVEL) {
        rows[y]++;
        columns[x]++;
      }
  // A few stray pixels are compression noise, not pack.
  const inked = (count: number) => count > 2;
  const [left, top] = [columns.findIndex(inked), rows.findIndex(inked)];
  if (left < 0 || top < 0) return { left: 0, top: 0, width, height };
  const [right, bottom] = [columns.findLastIndex(inked), rows.findLastIndex(inked)];
  return { left, top, width: right - left + 1, height: bottom - top + 1 };
}

export async function referencePicture(file: Buffer): Promise<Picture> {
  const { data, info } = await (
    await openUpright(file)
  )
    .resize(PACK_SHOT_SIDE, PACK_SHOT_SIDE, { fit: 'inside', withoutEnlargement: true })
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  const region = packRegion(data, info.width, info.height);
  const pixels = await sharp(data, { raw: { width: info.width, height: info.height, channels: 4 } })
    .extract(region)
    .flatten({ background: 'white' })
    .resize(PICTURE_SIDE, PICTURE_SIDE, { fit: 'fill', kernel: 'cubic' })
    .raw()
    .toBuffer();
  return { pixels, aspect: region.width / region.height };
}
