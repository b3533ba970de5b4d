import { coveredShare, iou } from '@shelf-audit/core';
import { countBy, range } from 'es-toolkit';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { openUpright } from './decode';
import { toRaster } from './raster';
import { loadModel } from './runtime';
import { surveyShelf, type Survey } from './survey';
import { drawShelf } from './testing/draw-shelf';

const detector = await loadModel('detector.onnx', 1);
const survey = async (photo: Buffer) =>
  surveyShelf(detector, await toRaster(await openUpright(photo)));
const perTier = ({ facings }: Survey) => countBy(facings, ({ tier }) => tier);
const gapsOf = ({ gaps }: Survey) => gaps.map(({ tier, facings }) => ({ tier, facings }));

const bay = await drawShelf(['AAABBCCD', 'EE.FFGGG', 'hhhiiJJJ', 'KKLLMM..']);
const BAY_COUNTS = { 1: 8, 2: 7, 3: 13, 4: 6 };

describe('a drawn bay, read by the shipped detector', () => {
  it('finds every facing on its tier, stacked ones too', async () => {
    const { facings } = await survey(bay.photo);
    expect(facings).toHaveLength(bay.facings.length);
    for (const drawn of bay.facings)
      expect(facings.find((box) => iou(box, drawn) > 0.7)?.tier).toBe(drawn.tier);
  });

  it('finds gaps between packs and at the end of a tier, with what fits', async () => {
    const found = await survey(bay.photo);
    expect(gapsOf(found)).toEqual([
      { tier: 2, facings: 1 },
      { tier: 4, facings: 2 },
    ]);
    expect(found.unreadable).toEqual([]);
  });

  it.each([
    ['dim', sharp(bay.photo).linear(0.3, 0)],
    ['warm', sharp(bay.photo).linear([1.1, 0.9, 0.55], [0, 0, 0])],
    ['hazy', sharp(bay.photo).linear(0.55, 110)],
    ['messenger-sized', sharp(bay.photo).resize(480).jpeg({ quality: 55 })],
  ])('counts the same when the photo is %s', async (_, image) => {
    expect(perTier(await survey(await image.toBuffer()))).toEqual(BAY_COUNTS);
  });

  it.each([-12, 9])('follows shelves that are tilted by %i degrees', async (angle) => {
    const { photo } = await drawShelf(['AAABBCCD', 'EE.FFGGG', 'HHHIIJJJ', 'KKLLMM..']);
    const found = await survey(await sharp(photo).rotate(angle, { background: '#aaa' }).toBuffer());
    expect(perTier(found)).toEqual({ 1: 8, 2: 7, 3: 8, 4: 6 });
    expect(found.gaps.map(({ tier }) => tier)).toEqual([2, 4]);
  });

  it.each([
    ['a close-up', ['AB'], { 1: 2 }],
    ['one long shelf', ['AAABBBCCCDDDEEEFFF'], { 1: 18 }],
  ])('reads %s', async (_, tiers, counts) => {
    expect(perTier(await survey((await drawShelf(tiers)).photo))).toEqual(counts);
  });

  it('reads 500 facings on ten tiers', async () => {
    const letter = (at: number) => String.fromCharCode(65 + (Math.floor(at / 4) % 26));
    const tiers = range(10).map((tier) => range(50).map((at) => letter(tier * 50 + at)));
    const found = await survey((await drawShelf(tiers.map((row) => row.join('')))).photo);
    expect(Object.values(perTier(found))).toEqual(Array(10).fill(50));
  });

  it.each([1, 2, 3])('keeps the number of tier %i when it is wholly empty', async (empty) => {
    const tiers = ['AABBCC', 'DDEEFF', 'GGHHII'].with(empty - 1, '......');
    const found = await survey((await drawShelf(tiers)).photo);
    expect(found.tierCount).toBe(3);
    expect(perTier(found)).toEqual({ 1: 6, 2: 6, 3: 6, [empty]: undefined });
    expect(gapsOf(found)).toEqual([{ tier: empty, facings: 6 }]);
  });

  it('reads an empty bay as gaps without facings', async () => {
    const found = await survey((await drawShelf(['......', '......', '......'])).photo);
    expect(found.facings).toEqual([]);
    expect(found.gaps.map(({ tier }) => tier)).toEqual([1, 2, 3]);
  });
});

describe('what cannot be read', () => {
  const patch = { left: 310, top: 20, width: 300, height: 185 };

  it.each([
    ['dark', sharp(bay.photo).extract(patch).linear(0.02, 0)],
    ['glare', sharp(bay.photo).extract(patch).linear(0.02, 250)],
    ['blur', sharp(bay.photo).extract(patch).blur(7)],
  ])('reports a patch of %s, and not as a gap', async (cause, spoilt) => {
    const input = await spoilt.toBuffer();
    const found = await survey(
      await sharp(bay.photo)
        .composite([{ input, ...patch }])
        .toBuffer(),
    );
    expect(found.unreadable.map((region) => region.cause)).toEqual([cause]);
    const [x, w] = [patch.left / bay.width, patch.width / bay.width];
    const spoiltPart = { x, w, y: patch.top / bay.height, h: patch.height / bay.height };
    expect(coveredShare(found.unreadable[0], spoiltPart)).toBeGreaterThan(0.9);
    expect(found.gaps.filter(({ tier }) => tier === 1)).toEqual([]);
  });

  it('reports darkness even where packs can just be made out', async () => {
    const area = { ...patch, height: 200 };
    const input = await sharp(bay.photo).extract(area).linear(0.06, 0).toBuffer();
    const found = await survey(
      await sharp(bay.photo)
        .composite([{ input, ...area }])
        .toBuffer(),
    );
    expect(perTier(found)).toEqual(BAY_COUNTS);
    expect(found.unreadable.map((region) => region.cause)).toEqual(['dark']);
  });

  it.each([
    ['#050505', 600, 'No shelf found: the photo is too dark.'],
    ['#ffffff', 600, 'No shelf found: the photo is washed out.'],
    ['#7a9cc0', 600, 'No shelf found in the photo.'],
    ['#7a9cc0', 1, 'No shelf found in the photo.'],
  ])(
    'says why a plain %s picture %i px tall shows no shelf',
    async (background, height, message) => {
      const plain = sharp({ create: { width: 800, height, channels: 3, background } });
      await expect(survey(await plain.png().toBuffer())).rejects.toMatchObject({
        code: 'no_shelf',
        message,
      });
    },
  );
});
