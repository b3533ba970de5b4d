import { coveredShare, type Rect, type UnreadableRegion } from '@shelf-audit/core';
import { clamp, maxBy, medianBy, range, sumBy } from 'es-toolkit';
import { fromRaster, scaleSize, type Raster, type Size } from '../raster';
import { heightAt } from './lines';
import type { Tier } from './tiers';

type Cause = UnreadableRegion['cause'];

interface Grey extends Size {
  data: Uint8Array;
}

/** Patches are judged with a facing about this many pixels tall, as naming sees it. */
const PATCH_PIXELS = 96;
/** Grey levels that nine tenths of a patch must stay under, or over. */
const DARK_LEVEL = 24;
const GLARE_LEVEL = 232;
/** Change over one pixel against change over four: about 0.5 when sharp and 0.25 when smooth. */
const BLUR_RATIO = 0.29;
/** A patch with less change than this is plain, not blurred. */
const MIN_DETAIL = 4;
/** The top of the rail, in heights of a pack. */
const RAIL_HEIGHT = 0.03;
const GRID = 4;

function faultOf({ data, width, height }: Grey, patch: Rect): Cause | undefined {
  const [left, top] = [Math.round(patch.x * width), Math.round(patch.y * height)];
  const right = Math.min(width - 4, left + Math.round(patch.w * width));
  const bottom = Math.min(height - 4, top + Math.round(patch.h * height));
  let [count, dark, bright, fine, coarse] = [0, 0, 0, 0, 0];
  for (let y = top; y < bottom; y += 2)
    for (let at = y * width + left; at < y * width + right; at += 2) {
      const level = data[at];
      count++;
      if (level < DARK_LEVEL) dark++;
      if (level > GLARE_LEVEL) bright++;
      fine += (level - data[at + 1]) ** 2 + (level - data[at + width]) ** 2;
      coarse += (level - data[at + 4]) ** 2 + (level - data[at + 4 * width]) ** 2;
    }
  if (dark > 0.9 * count) return 'dark';
  if (bright > 0.9 * count) return 'glare';
  const hasDetail = Math.sqrt(coarse / count) > MIN_DETAIL;
  return hasDetail && Math.sqrt(fine / coarse) < BLUR_RATIO ? 'blur' : undefined;
}

async function toGrey(raster: Raster, scale: number): Promise<Grey> {
  const { width, height } = scaleSize(raster, Math.min(1, scale));
  const resized = fromRaster(raster).resize(width, height, { fit: 'fill' });
  return { data: await resized.greyscale().raw().toBuffer(), width, height };
}

/** Stretches of the tiers that are too dark, blurred or washed out to say what stands there. */
export async function findUnreadable(
  raster: Raster,
  tiers: Tier[],
  gaps: Rect[],
): Promise<UnreadableRegion[]> {
  const facings = tiers.flatMap((tier) => tier.facings);
  if (facings.length === 0) return [];
  const [packWidth, packHeight] = [medianBy(facings, (b) => b.w), medianBy(facings, (b) => b.h)];
  const grey = await toGrey(raster, PATCH_PIXELS / (packHeight * raster.height));
  // Beyond the outermost facings are walls and door frames, which are often black or white.
  const left = Math.min(...facings.map(({ x }) => x));
  const span = Math.max(...facings.map(({ x, w }) => x + w)) - left;
  const count = Math.max(1, Math.round(span / packWidth));
  const w = span / count;

  return tiers.flatMap(({ line, facings: own }) => {
    const height = own.length ? medianBy(own, (box) => box.h) : packHeight;
    const runs: (UnreadableRegion & { first: number; last: number })[] = [];
    for (const index of range(count)) {
      const x = left + index * w;
      const base = heightAt(line, x + w / 2);
      const y = clamp(base - height, 0, 1);
      const patch = { x, y, w, h: clamp(base, 0, 1) - y };
      const cause = faultOf(grey, patch);
      const holds = (boxes: Rect[]) => sumBy(boxes, (box) => coveredShare(patch, box)) > 0.5;
      // The soft back of an empty slot is not a fault of the photo.
      if (!cause || (cause === 'blur' && holds(gaps))) continue;
      // Nor is a black or white pack, or empty slot, behind a clear rail.
      const rail = { x, y: patch.y + patch.h, w, h: RAIL_HEIGHT * height };
      if (cause !== 'blur' && holds([...own, ...gaps]) && faultOf(grey, rail) !== cause) continue;
      const run = runs.at(-1);
      if (run?.cause === cause && run.last === index - 1)
        Object.assign(run, { last: index, w: x + w - run.x });
      else runs.push({ ...patch, cause, first: index, last: index });
    }
    return runs
      .filter(({ first, last }) => last > first)
      .map(({ x, y, w: width, h, cause }) => ({ x, y, w: Math.min(width, 1 - x), h, cause }));
  });
}

/** The fault that covers most of a photo, if one does. */
export async function overallFault(raster: Raster): Promise<Cause | undefined> {
  const grey = await toGrey(raster, 800 / Math.max(raster.width, raster.height));
  const side = 1 / GRID;
  const faults = range(GRID * GRID).map((cell) =>
    faultOf(grey, { x: (cell % GRID) * side, y: Math.floor(cell / GRID) * side, w: side, h: side }),
  );
  const share = (cause?: Cause) => faults.filter((fault) => fault === cause).length / faults.length;
  const commonest = maxBy(faults, share);
  return share(commonest) > 0.6 ? commonest : undefined;
}
