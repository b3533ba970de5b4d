import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import sharp, { type Sharp } from 'sharp';
import { afterAll, expect, it } from 'vitest';
import { fromRaster, toRaster, type Raster } from '../raster';
import { drawShelf } from '../testing/draw-shelf';
import { createNamer, type ReferenceFile } from '.';
import { pixelRegion } from './facings';

const folder = await mkdtemp(path.join(tmpdir(), 'naming-'));
afterAll(() => rm(folder, { recursive: true }));
const namer = await createNamer({ threads: 1 });

const TIERS = ['AAABBC', 'DDCEEE'];
const LETTERS = [...TIERS.join('')];
const { photo, facings } = await drawShelf(TIERS);
const shelf = await toRaster(sharp(photo));

let saved = 0;
async function reference(skuId: string, picture: Sharp): Promise<ReferenceFile> {
  const file = path.join(folder, `${saved++}.png`);
  await picture.toFile(file);
  return { skuId, file };
}

async function packShots(letters: string, stage = (pack: Sharp) => pack) {
  const drawn = await drawShelf([letters]);
  const raster = await toRaster(sharp(drawn.photo));
  const cut = (index: number) =>
    fromRaster(raster).extract(pixelRegion(raster, drawn.facings[index]));
  return Promise.all([...letters].map((letter, index) => reference(letter, stage(cut(index)))));
}

async function read(references: ReferenceFile[], raster: Raster = shelf) {
  const namings = await namer.name(raster, facings, await namer.loadCatalogue(references));
  return namings.map(({ skuId }) => skuId);
}

it('names every facing from one picture of each SKU', async () => {
  expect(await read(await packShots('ABCDE'))).toEqual(LETTERS);
});

it('leaves a look-alike that is not in the catalogue unknown', async () => {
  const expected = LETTERS.map((letter) => (letter === 'B' ? null : letter));
  expect(await read(await packShots('ACDE'))).toEqual(expected);
});

it('leaves everything unknown with an empty catalogue', async () => {
  const namings = await namer.name(shelf, facings, await namer.loadCatalogue([]));
  expect(namings).toEqual(LETTERS.map(() => ({ skuId: null, guesses: [], doubtful: false })));
});

it.each([
  ['white', '#fff'],
  ['transparent', '#0000'],
])('sees through wide %s margins', async (_, background) => {
  const margins = { top: 60, bottom: 200, left: 240, right: 120, background };
  expect(await read(await packShots('ABCDE', (pack) => pack.extend(margins)))).toEqual(LETTERS);
});

it.each([
  ['dim', [0.25, 0.25, 0.25], 0],
  ['warm', [1.1, 0.85, 0.6], 0],
  ['cold', [0.65, 0.95, 1.15], 0],
  ['hazy', [0.7, 0.7, 0.7], 75],
])('reads the same in %s light', async (_, gains, veil) => {
  const relit = await toRaster(fromRaster(shelf).linear(gains, [veil, veil, veil]));
  expect(await read(await packShots('ABCDE'), relit)).toEqual(LETTERS);
});

it('learns a redesigned pack from one corrected crop', async () => {
  const [oldDesign] = await packShots('K');
  const references = [...(await packShots('ACDE')), { ...oldDesign, skuId: 'B' }];
  expect(await read(references)).not.toContain('B');

  const crop = fromRaster(shelf).extract(pixelRegion(shelf, facings[3]));
  const nextPhoto = await toRaster(fromRaster(shelf).linear(0.8).resize({ width: 500 }));
  expect(await read([...references, await reference('B', crop)], nextPhoto)).toEqual(LETTERS);
});

it('copes with no facings, and with boxes on or past the edge', async () => {
  const catalogue = await namer.loadCatalogue(await packShots('AB'));
  expect(await namer.name(shelf, [], catalogue)).toEqual([]);
  const slivers = [
    { x: 1, y: 1, w: 0.001, h: 0.001, tier: 1 },
    { x: 0.98, y: 0, w: 0.5, h: 0.02, tier: 1 },
  ];
  expect(await namer.name(shelf, slivers, catalogue)).toMatchObject([
    { skuId: null },
    { skuId: null },
  ]);
});
