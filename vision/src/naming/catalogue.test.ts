import { copyFile, mkdtemp, readdir, rm, truncate, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import sharp from 'sharp';
import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { drawShelf } from '../testing/draw-shelf';
import { catalogueLoader } from './catalogue';
import { likeness, loadNetworks } from './networks';

const networks = await loadNetworks('first', 1);
const describe = vi.spyOn(networks, 'describe');
const { photo } = await drawShelf(['A']);
let folder: string, cache: string, file: string;

beforeEach(async () => {
  describe.mockClear();
  folder = await mkdtemp(path.join(tmpdir(), 'catalogue-'));
  [cache, file] = [path.join(folder, 'cache'), path.join(folder, 'a.jpg')];
  await writeFile(file, photo);
});
afterEach(() => rm(folder, { recursive: true }));

const loadAfresh = (from = file, version = networks.version) =>
  catalogueLoader({ ...networks, version }, cache)([{ skuId: 'a', file: from }]);

it('describes a picture once, whatever its path or process', async () => {
  const first = await loadAfresh();
  await copyFile(file, `${file}.copy`);
  expect(await loadAfresh(`${file}.copy`)).toEqual(first);
  expect(describe).toHaveBeenCalledOnce();
});

it('describes it again for other weights', async () => {
  await loadAfresh();
  await loadAfresh(file, 'retrained');
  expect(describe).toHaveBeenCalledTimes(2);
});

it('does not touch the disk for a picture that it has seen, and reports progress', async () => {
  const load = catalogueLoader(networks);
  await load([{ skuId: 'a', file }]);
  await rm(file);
  const onProgress = vi.fn();
  expect(await load([{ skuId: 'b', file }], onProgress)).toMatchObject([{ skuId: 'b' }]);
  expect(onProgress).toHaveBeenLastCalledWith(1, 1);
});

it('replaces an entry that was cut short', async () => {
  const first = await loadAfresh();
  const [, entry] = await readdir(cache, { recursive: true });
  await truncate(path.join(cache, entry), 100);
  expect(await loadAfresh()).toEqual(first);
});

it.each([
  ['is no picture', Buffer.from('code,name')],
  ['is cut short', photo.subarray(0, photo.length - 900)],
])('names a reference that %s', async (_, content) => {
  await writeFile(file, content);
  await expect(loadAfresh()).rejects.toThrow(file);
});

it.each([
  ['grey', sharp(photo).toColourspace('b-w').jpeg()],
  ['CMYK', sharp(photo).toColourspace('cmyk').jpeg()],
  ['16-bit', sharp(photo).toColourspace('rgb16').png()],
  ['sideways', sharp(photo).rotate(270).withMetadata({ orientation: 6 }).jpeg()],
])('reads a %s picture', async (name, image) => {
  const [plain] = await loadAfresh();
  await writeFile(file, await image.toBuffer());
  const [variant] = await loadAfresh();
  expect(variant.aspect).toBeCloseTo(plain.aspect);
  expect(likeness(plain, variant)).toBeGreaterThan(name === 'grey' ? 0.2 : 0.9);
});
