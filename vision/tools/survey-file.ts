import { readFile } from 'node:fs/promises';
import { openUpright } from '../src/decode';
import { PhotoError } from '../src/photo-error';
import { toRaster } from '../src/raster';
import type { Session } from '../src/runtime';
import { surveyShelf, type Survey } from '../src/survey';

/** A photo that shows no shelf gives an empty survey. */
export async function surveyFile(detector: Session, file: string): Promise<Survey> {
  const raster = await toRaster(await openUpright(await readFile(file)));
  return surveyShelf(detector, raster).catch((error: unknown) => {
    if (!(error instanceof PhotoError && error.code === 'no_shelf')) throw error;
    return { tierCount: 0, facings: [], gaps: [], unreadable: [] };
  });
}
