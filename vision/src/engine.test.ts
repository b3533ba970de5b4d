import { shelfReadingSchema } from '@shelf-audit/core';
import sharp from 'sharp';
import { expect, it } from 'vitest';
import { createEngine } from './engine';
import { drawShelf } from './testing/draw-shelf';

const engine = await createEngine({ threads: 1 });
const catalogue = await engine.loadCatalogue([]);
const { photo } = await drawShelf(['AAABBC', 'DD.EEE']);

it('reads a large sideways photo in the coordinates of the upright original', async () => {
  const large = await sharp(photo).resize(4000, 2800).toBuffer();
  const sideways = await sharp(large).rotate(270).withMetadata({ orientation: 6 }).toBuffer();
  const reading = shelfReadingSchema.parse(await engine.analyse(sideways, catalogue));
  expect(reading).toMatchObject({ width: 4000, height: 2800, tierCount: 2, gaps: [{ tier: 2 }] });
  expect(reading.boxes.map(({ tier }) => tier)).toEqual([1, 1, 1, 1, 1, 1, 2, 2, 2, 2, 2]);
  expect(reading.gaps[0].x).toBeCloseTo(0.35, 1);
});

it('reads an empty shelf rather than failing', async () => {
  const empty = await drawShelf(['......', '......', '......']);
  const reading = shelfReadingSchema.parse(await engine.analyse(empty.photo, catalogue));
  expect(reading).toMatchObject({ boxes: [], tierCount: 3 });
});

it('goes on to the next photo after a damaged one', async () => {
  await expect(engine.analyse(photo.subarray(0, 3000), catalogue)).rejects.toMatchObject({
    code: 'unreadable',
    message: 'The photo is damaged or incomplete.',
  });
  expect((await engine.analyse(photo, catalogue)).boxes).toHaveLength(11);
});
