import { area } from '@shelf-audit/core';
import { clamp, sum } from 'es-toolkit';
import { scaleForPixels, type Raster, type Size } from '../raster';
import type { Session } from '../runtime';
import { meanHeatmap, type Heatmap } from './heatmap';
import { mergeProposals } from './merge';
import { look, type Detection, type Look } from './network';

export interface Sighting {
  facings: Detection[];
  gap: Heatmap;
  line: Heatmap;
}

/** The root of a facing's area, in pixels, that the network was trained around. */
const FACING_SIZE = 52;
/** Sizes at which to search for facings: a bay first, then a close-up and a whole aisle. */
const SCOUTING_PIXELS = [300_000, 50_000, 1_400_000];
const ENOUGH_TO_MEASURE = 6;
const MIN_PIXELS = 20_000;
const MAX_PIXELS = 3_000_000;
const LOOKS = [
  { zoom: 1, mirrored: false },
  { zoom: 0.85, mirrored: true },
  { zoom: 1.2, mirrored: true },
];

/** The median root of area in pixels. Weighting by size keeps small stacks from deciding it. */
export function typicalSize(facings: Detection[], { width, height }: Size): number {
  const sizes = facings.map((box) => Math.sqrt(area(box) * width * height)).sort((a, b) => a - b);
  let remaining = sum(sizes) / 2;
  return sizes.find((size) => (remaining -= size) <= 0) ?? 0;
}

/** Finds the scale at which this photo's facings have the size that the network knows best. */
async function chooseScale(session: Session, raster: Raster): Promise<number> {
  let best = { evidence: 0, scale: scaleForPixels(raster, SCOUTING_PIXELS[0]) };
  for (const pixels of SCOUTING_PIXELS) {
    const { proposals } = await look(session, raster, scaleForPixels(raster, pixels));
    const facings = mergeProposals([proposals]);
    const evidence = sum(facings.map((box) => area(box) * box.confidence ** 2));
    if (evidence > best.evidence)
      best = { evidence, scale: FACING_SIZE / typicalSize(facings, raster) };
    if (facings.length >= ENOUGH_TO_MEASURE) break;
  }
  return clamp(best.scale, scaleForPixels(raster, MIN_PIXELS), scaleForPixels(raster, MAX_PIXELS));
}

export async function detect(session: Session, raster: Raster): Promise<Sighting> {
  const scale = await chooseScale(session, raster);
  const looks: Look[] = [];
  for (const { zoom, mirrored } of LOOKS)
    looks.push(await look(session, raster, scale * zoom, mirrored));
  return {
    facings: mergeProposals(looks.map(({ proposals }) => proposals)),
    gap: meanHeatmap(looks.map(({ gap }) => gap)),
    line: meanHeatmap(looks.map(({ line }) => line)),
  };
}
