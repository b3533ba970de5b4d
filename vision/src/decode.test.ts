import { readFile } from 'node:fs/promises';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { openUpright } from './decode';
import { toRaster } from './raster';
import { drawShelf } from './testing/draw-shelf';

const { photo } = await drawShelf(['AAB', 'C.D']);
const decode = async (file: Buffer) => toRaster(await openUpright(file));
const upright = await decode(photo);

async function expectSamePicture(file: Buffer, tolerance = 5) {
  const { data, width, height } = await decode(file);
  expect([width, height, data.length]).toEqual([upright.width, upright.height, width * height * 3]);
  const error = data.reduce((sum, value, at) => sum + Math.abs(value - upright.data[at]), 0);
  expect(error / data.length).toBeLessThan(tolerance);
}

describe('photos as they really come', () => {
  // How a camera stores the pixels that each EXIF orientation turns upright.
  it.each([
    [1, 0, false],
    [2, 0, true],
    [3, 180, false],
    [4, 180, true],
    [5, 270, true],
    [6, 270, false],
    [7, 90, true],
    [8, 90, false],
  ])('turns EXIF orientation %i upright', async (orientation, angle, mirrored) => {
    const stored = sharp(await sharp(photo).flop(mirrored).png().toBuffer()).rotate(angle);
    await expectSamePicture(await stored.withMetadata({ orientation }).jpeg().toBuffer());
  });

  it.each([
    ['PNG', sharp(photo).png()],
    ['16-bit PNG', sharp(photo).toColourspace('rgb16').png()],
    ['PNG with alpha', sharp(photo).ensureAlpha().png()],
    ['WebP', sharp(photo).webp()],
    ['progressive JPEG', sharp(photo).jpeg({ progressive: true })],
    ['Display P3 JPEG', sharp(photo).withIccProfile('p3').jpeg()],
  ])('reads %s', async (_, image) => expectSamePicture(await image.toBuffer()));

  it('reads CMYK, which has fewer colours', async () => {
    await expectSamePicture(await sharp(photo).toColourspace('cmyk').jpeg().toBuffer(), 15);
  });

  it('reads a JPEG with data after its end, as motion photos have', async () => {
    await expectSamePicture(Buffer.concat([photo, Buffer.alloc(5000, 7)]));
  });

  it('reads a HEIC stored as phones do, in tiles and on its side', async () => {
    await expectSamePicture(await readFile(new URL('testing/sideways.heic', import.meta.url)));
  });

  it('gives a greyscale photo three channels', async () => {
    const { data, width, height } = await decode(
      await sharp(photo).toColourspace('b-w').toBuffer(),
    );
    expect(data.length).toBe(width * height * 3);
  });
});

describe('files that cannot be used', () => {
  it.each([
    ['an empty file', Buffer.alloc(0)],
    ['text', Buffer.from('code,tier,facings')],
    ['a drawing', Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>')],
  ])('refuses %s', async (_, file) => {
    await expect(openUpright(file)).rejects.toMatchObject({ code: 'unreadable' });
  });

  it.each(['jpeg', 'png', 'webp', 'heic'] as const)('refuses a truncated %s', async (format) => {
    const whole = await (format === 'heic'
      ? readFile(new URL('testing/sideways.heic', import.meta.url))
      : sharp(photo).toFormat(format).toBuffer());
    await expect(decode(whole.subarray(0, whole.length * 0.7))).rejects.toMatchObject({
      name: 'PhotoError',
      code: 'unreadable',
    });
  });

  it('refuses an oversized photo from its header alone', async () => {
    const huge = Buffer.from(photo);
    const frameHeader = huge.indexOf(Buffer.from([0xff, 0xc0]));
    huge.writeUInt16BE(20_000, frameHeader + 5);
    huge.writeUInt16BE(20_000, frameHeader + 7);
    await expect(openUpright(huge)).rejects.toMatchObject({
      code: 'too_large',
      message: 'The photo has 400 megapixels. The limit is 110.',
    });
  });
});
