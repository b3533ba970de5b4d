import type { Rect, ShelfReading } from '@shelf-audit/core';
import { medianBy } from 'es-toolkit';
import type { Sharp } from 'sharp';
import { createNamer, type Catalogue } from './naming';
import { openUpright } from './decode';
import { scaleForPixels, scaleSize, toRaster, type Raster, type Size } from './raster';
import { loadModel, modelVersion } from './runtime';
import { surveyShelf } from './survey';

export interface EngineOptions {
  /** Where the features of reference pictures are kept between runs. */
  cacheDir?: string;
  threads?: number;
}

/** Milliseconds spent on each stage of one analysis. */
export type Timings = Record<'decode' | 'detect' | 'name', number>;

export interface Engine {
  modelVersion: string;
  loadCatalogue(
    references: { skuId: string; file: string }[],
    onProgress?: (done: number, total: number) => void,
  ): Promise<Catalogue>;
  /** Throws a `PhotoError` when the file cannot be read or shows no shelf. */
  analyse(
    photo: Buffer,
    catalogue: Catalogue,
    onTimings?: (timings: Timings) => void,
  ): Promise<ShelfReading>;
}

const WORKING_PIXELS = 3_300_000;
const MAX_WORKING_PIXELS = 26_000_000;
/** Naming wants facings this many pixels tall, and a second decode pays off well below it. */
const NAMING_HEIGHT = 160;
const WORTH_DECODING_AGAIN = 1.3;

function decode(image: Sharp, original: Size, pixels: number): Promise<Raster> {
  const { width, height } = scaleSize(original, Math.min(1, scaleForPixels(original, pixels)));
  return toRaster(image.clone().resize(width, height, { fit: 'fill' }));
}

/** The working copy, or a larger one when facings are small and the original has more detail. */
async function rasterForNaming(image: Sharp, original: Size, working: Raster, facings: Rect[]) {
  const wanted = NAMING_HEIGHT / medianBy(facings, ({ h }) => h * working.height);
  const zoom = Math.min(wanted, original.height / working.height);
  if (facings.length === 0 || zoom < WORTH_DECODING_AGAIN) return working;
  const pixels = working.width * working.height * zoom ** 2;
  return decode(image, original, Math.min(pixels, MAX_WORKING_PIXELS));
}

export async function createEngine(options: EngineOptions = {}): Promise<Engine> {
  const [detector, namer, version] = await Promise.all([
    loadModel('detector.onnx', options.threads),
    createNamer(options),
    modelVersion(),
  ]);
  return {
    modelVersion: version,
    loadCatalogue: (references, onProgress) => namer.loadCatalogue(references, onProgress),
    async analyse(photo, catalogue, onTimings) {
      const timings: Timings = { decode: 0, detect: 0, name: 0 };
      async function timed<T>(stage: keyof Timings, work: () => Promise<T>): Promise<T> {
        const start = performance.now();
        const result = await work();
        timings[stage] += performance.now() - start;
        return result;
      }

      const image = await timed('decode', () => openUpright(photo));
      const { autoOrient: original } = await image.metadata();
      const working = await timed('decode', () => decode(image, original, WORKING_PIXELS));
      const { facings, ...layout } = await timed('detect', () => surveyShelf(detector, working));
      const detailed = await timed('decode', () =>
        rasterForNaming(image, original, working, facings),
      );
      const names = await timed('name', () => namer.name(detailed, facings, catalogue));
      onTimings?.(timings);
      const boxes = facings.map((facing, index) => ({ ...facing, ...names[index] }));
      return { width: original.width, height: original.height, boxes, ...layout };
    },
  };
}
