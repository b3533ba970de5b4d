import sharp, { type Sharp } from 'sharp';
import { damagedPhoto } from './photo-error';

export interface Size {
  width: number;
  height: number;
}

/** Decoded pixels: RGB, a byte per channel, row by row. */
export interface Raster extends Size {
  data: Uint8Array;
}

/** Decodes an opened picture. Transparent parts become white. */
export async function toRaster(image: Sharp): Promise<Raster> {
  try {
    const { data, info } = await image
      .flatten({ background: 'white' })
      .raw({ depth: 'uchar' })
      .toBuffer({ resolveWithObject: true });
    return { data, width: info.width, height: info.height };
  } catch (cause) {
    throw damagedPhoto(cause);
  }
}

export const fromRaster = ({ data, width, height }: Raster): Sharp =>
  sharp(data, { raw: { width, height, channels: 3 } });

export const scaleSize = ({ width, height }: Size, scale: number): Size => ({
  width: Math.max(1, Math.round(width * scale)),
  height: Math.max(1, Math.round(height * scale)),
});

/** The scale at which a picture has this many pixels. */
export const scaleForPixels = ({ width, height }: Size, pixels: number): number =>
  Math.sqrt(pixels / (width * height));
