import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { readCatalogueFolder, readPlanogram } from './analyse-inputs';

let dir: string;

beforeAll(async () => {
  dir = await mkdtemp(path.join(tmpdir(), 'analyse-inputs-'));
  for (const name of ['cola.jpg', 'cola_2.jpg', 'cola-33.jpg', 'tea-1.jpg', 'tea-2.jpg'])
    await writeFile(path.join(dir, name), '');
  await writeFile(path.join(dir, 'skus.csv'), 'code\nCola\ncola-33');
});
afterAll(() => rm(dir, { recursive: true }));

async function planOf(text: string) {
  const file = path.join(dir, 'plan.csv');
  await writeFile(file, text);
  return readPlanogram(file, 'top', await readCatalogueFolder(dir));
}

test("a listed SKU's numbered picture is not a SKU of its own", async () => {
  const { references } = await readCatalogueFolder(dir);
  expect(references.map(({ skuId }) => skuId)).toEqual([
    'cola-33',
    'Cola',
    'Cola',
    'tea-1',
    'tea-2',
  ]);
});

test('positions order a tier, as in the console', async () => {
  const { items } = await planOf('code,tier,facings,position\ncola,1,1,2\ntea-1,1,1,1');
  expect(items.map(({ skuId }) => skuId)).toEqual(['tea-1', 'Cola']);
});

test('two planograms in one file are not added up', async () => {
  await expect(planOf('planogram,code,tier,facings\nBig,cola,1,4\nSmall,cola,1,2')).rejects.toThrow(
    'row 3: "Small" is a second planogram',
  );
});
