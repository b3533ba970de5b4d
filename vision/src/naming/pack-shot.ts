import sharp, { type Region } from 'sharp';
import { openUpright } from '../decode';
import { squash } from './networks';

const BACKDROP_LEVEL = 243;
const WORKING_SIDE = 800;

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

/** A reference picture as the networks take it, and the width over height of its pack. */
export async function preparePackShot(file: Buffer): Promise<{ pixels: Buffer; aspect: number }> {
  const { data, info } = await (
    await openUpright(file)
  )
    .resize(WORKING_SIDE, WORKING_SIDE, { fit: 'inside', withoutEnlargement: true })
    .ensureAlpha()
    .raw({ depth: 'uchar' })
    .toBuffer({ resolveWithObject: true });
  const { width, height } = info;
  const region = packRegion(data, width, height);
  const pack = sharp(data, { raw: { width, height, channels: 4 } }).extract(region);
  return {
    pixels: await squash(pack.flatten({ background: 'white' })),
    aspect: region.width / region.height,
  };
}
