import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { expect, test } from '@playwright/test';
import type { Named } from '@shelf-audit/core';
import { readCatalogueFolder, readPlanogram } from '../backend/src/cli/analyse-inputs';
import {
  apiAs,
  arrangeVisit,
  MEASURE_DIR,
  openVisit,
  photographShelf,
  signIn,
  standAt,
} from './support';

const CRACKERS = path.join(MEASURE_DIR, 'crackers');

async function addCrackersPlanogram(): Promise<string> {
  const admin = await apiAs('admin@demo.example');
  const catalogue = await readCatalogueFolder(path.join(CRACKERS, 'catalog'));
  const ids = new Map<string, string>();
  for (const sku of catalogue.skus)
    ids.set(sku.id, (await admin.call<Named>('POST /admin/skus', sku)).id);
  for (const { skuId, file } of catalogue.references)
    await admin.call(
      `POST /admin/pictures?skuId=${ids.get(skuId)}&path=${path.basename(file)}`,
      await readFile(file),
    );
  const { items } = await readPlanogram(
    path.join(CRACKERS, 'planogram-out-of-stock.csv'),
    'top',
    catalogue,
  );
  const planogram = await admin.call<Named>('POST /admin/planograms', {
    name: 'Crackers',
    storeIds: await admin.call('GET /admin/store-ids'),
    items: items.map((item) => ({ ...item, skuId: ids.get(item.skuId) })),
  });
  return planogram.id;
}

test('a rep photographs a real bay and sees the verdict, what is missing and the boxes', async ({
  page,
}) => {
  test.skip(!existsSync(CRACKERS), 'Needs the labelled photos in ../shared/data/measure.');
  const { email, visit } = await arrangeVisit({ planogramId: await addCrackersPlanogram() });

  await standAt(page, visit.store);
  await signIn(page, email);
  await openVisit(page, visit.store.name);
  await photographShelf(page, await readFile(path.join(CRACKERS, 'photos/bay.jpg')));

  await expect(page.getByTestId('verdict')).toHaveText('FAIL');
  const missing = page.getByTestId(/^sku-line-/).filter({ hasText: /missing/i });
  await expect(missing).toHaveCount(1);
  await expect(missing).toContainText('oat-yoghurt');
  await expect(page.getByTestId('detection-boxes')).toBeVisible();
});
