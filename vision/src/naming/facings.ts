import type { Rect } from '@shelf-audit/core';
import { clamp } from 'es-toolkit';
import pMap from 'p-map';
import type { Region } from 'sharp';
import { fromRaster, type Raster } from '../raster';
import { squash, type Look, type Networks } from './networks';

export type Place = Rect & { tier: number };

export interface Crop {
  place: Place;
  /** Width over height, in pixels. */
  aspect: number;
  /** As the networks take them. */
  pixels: Buffer;
}

export type SeenFacing = Look & Omit<Crop, 'pixels'>;

const SAMPLES = 20_011;
const WHITE_SHARE = 0.02;
const WHITE = 235;
/** Beyond this, a colour is more likely the packs' than the lamp's. */
const STRONGEST_CAST = 2;
const DARKEST_WHITE = 24;

/** Gains for red, green and blue that turn the photo's brightest parts white. */
export function whiteBalance({ data, width, height }: Raster): number[] {
  const whites = [0, 1, 2].map((channel) => {
    const levels = new Uint8Array(SAMPLES).map(
      (_, i) => data[Math.floor((i * width * height) / SAMPLES) * 3 + channel],
    );
    return levels.sort()[Math.floor(SAMPLES * (1 - WHITE_SHARE))];
  });
  const floor = Math.max(Math.max(...whites) / STRONGEST_CAST, DARKEST_WHITE);
  return whites.map((white) => WHITE / Math.max(white, floor));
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

export function cutFacings(raster: Raster, places: Place[]): Promise<Crop[]> {
  const gains = whiteBalance(raster);
  async function cut(place: Place): Promise<Crop> {
    const region = pixelRegion(raster, place);
    const pixels = await squash(fromRaster(raster).extract(region).linear(gains, [0, 0, 0]));
    return { place, aspect: region.width / region.height, pixels };
  }
  return pMap(places, cut, { concurrency: 4 });
}

export async function describeFacings(networks: Networks, crops: Crop[]): Promise<SeenFacing[]> {
  const looks = await networks.describe(crops.map(({ pixels }) => pixels));
  return crops.map(({ place, aspect }, index) => ({ ...looks[index], place, aspect }));
}
