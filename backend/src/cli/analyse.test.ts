import { execFile } from 'node:child_process';
import { mkdir, mkdtemp, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { stringify } from 'csv-stringify/sync';
import sharp from 'sharp';
import { afterAll, beforeAll, expect, test } from 'vitest';
import {
  BREAKFAST_BAY,
  CATALOGUED_PACKS,
  drawPack,
  drawShelf,
  isOwnPack,
  packName,
  PACKS,
  plannedFacings,
  sellFrom,
} from '../demo/art';

const SOLD_OUT = PACKS.berryGranola;
let dir: string;
const at = (...parts: string[]) => path.join(dir, ...parts);

const analyse = (...words: string[]) =>
  promisify(execFile)(
    process.execPath,
    [
      '--import',
      createRequire(import.meta.url).resolve('tsx'),
      path.join(import.meta.dirname, 'main.ts'),
      'analyse',
      '--catalog',
      'catalog',
      ...words,
    ],
    { cwd: dir, env: { ...process.env, XDG_CACHE_HOME: at('cache') } },
  );

beforeAll(async () => {
  dir = await mkdtemp(path.join(tmpdir(), 'analyse-'));
  for (const [index, pack] of CATALOGUED_PACKS.entries()) {
    const file = at('catalog', index % 2 ? `${pack.code}.jpg` : `${pack.code}/front.jpg`);
    await mkdir(path.dirname(file), { recursive: true });
    await writeFile(file, await drawPack(pack));
  }
  const skus = CATALOGUED_PACKS.map((pack) => ({
    code: pack.code,
    name: packName(pack),
    own_brand: String(isOwnPack(pack)),
  }));
  await writeFile(at('catalog', 'skus.csv'), stringify(skus, { header: true }));
  await writeFile(at('plan.csv'), stringify(plannedFacings(BREAKFAST_BAY), { header: true }));
  await writeFile(at('typo.csv'), 'code,tier,facings\nnope,1,2');
  const heic = await readFile(
    new URL('../../../vision/src/testing/sideways.heic', import.meta.url),
  );
  await writeFile(at('damaged.heic'), heic.fill(0, heic.indexOf('mdat') + 4));
  const bays = { full: BREAKFAST_BAY, sold: sellFrom(BREAKFAST_BAY, [SOLD_OUT, 3]) };
  for (const [name, bay] of Object.entries(bays))
    await writeFile(at(`${name}.jpg`), (await drawShelf(bay, { longEdgePx: 1500 })).photo);
});

afterAll(() => rm(dir, { recursive: true }));

test('--json prints a line for each photo, in order, and --overlay a picture', async () => {
  const { stdout } = await analyse(
    'full.jpg',
    'sold.jpg',
    '--planogram',
    'plan.csv',
    '--json',
    '--overlay',
    'out',
  );
  const [full, sold, ...rest] = stdout
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));
  expect(rest).toEqual([]);
  expect(full).toMatchObject({ photo: 'full.jpg', verdict: 'pass', compliancePct: 100, gaps: [] });
  expect(full.boxes).toContainEqual(expect.objectContaining({ sku: SOLD_OUT.code }));
  expect(sold.verdict).toBe('fail');
  expect(sold.lines[0]).toEqual({ sku: SOLD_OUT.code, expected: 3, found: 0, status: 'missing' });
  expect(sold.fixes).toMatchObject([{ sku: SOLD_OUT.code, facings: 3, slot: 'empty' }]);

  expect(await readdir(at('out'))).toEqual(['full.overlay.jpg', 'sold.overlay.jpg']);
  expect(await sharp(at('out', 'full.overlay.jpg')).metadata()).toMatchObject({
    width: full.width,
    height: full.height,
  });
});

test('the table gives the verdict and the fix in words', async () => {
  const { stdout } = await analyse('sold.jpg', '--planogram', 'plan.csv');
  expect(stdout).toContain('FAIL');
  expect(stdout).toContain(`Add 3 facings of ${packName(SOLD_OUT)} on tier`);
});

test('a bad photo is named, and does not stop the others', async () => {
  const { code, stdout, stderr } = await analyse('plan.csv', 'full.jpg', '--json').catch(
    (failure) => failure,
  );
  expect([code, JSON.parse(stdout).photo]).toEqual([1, 'full.jpg']);
  expect(stderr).toMatch(/plan\.csv: .*not a readable/);
});

test("the file's pass mark decides, unless --threshold is given", async () => {
  await writeFile(at('lenient.csv'), `code,tier,facings,pass mark\n${SOLD_OUT.code},2,4,70`);
  const verdict = async (...words: string[]) =>
    JSON.parse(
      (await analyse('full.jpg', '--planogram', 'lenient.csv', '--json', ...words)).stdout,
    );
  expect(await verdict()).toMatchObject({ verdict: 'pass', compliancePct: 75 });
  expect(await verdict('--threshold', '76')).toMatchObject({ verdict: 'fail' });
});

test.each([
  [['absent.jpg'], /absent\.jpg: no such file/],
  [['damaged.heic', '--json'], /damaged\.heic: .*damaged/],
  [['full.jpg', '--planogram', 'typo.csv'], /typo\.csv: row 2: .*"nope"/],
  [['full.jpg', '--threshold', '120'], /--threshold: "120"/],
  [['full.jpg', '--threshold', '0.8'], /--threshold: "0.8"/],
])('%j is refused with its cause', async (words, cause) => {
  await expect(analyse(...words)).rejects.toMatchObject({
    code: 1,
    stdout: '',
    stderr: expect.stringMatching(cause),
  });
});
