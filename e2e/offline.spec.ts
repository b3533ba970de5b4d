import { expect, test, type Page } from '@playwright/test';
import type { AuditPage, Visit } from '@shelf-audit/core';
import sharp from 'sharp';
import {
  arrangeVisit,
  button,
  openVisit,
  photographShelf,
  sampleShelf,
  signIn,
  standAt,
  type Fieldwork,
} from './support';
import { untilStartsOffline } from './support/launch';

let fieldwork: Fieldwork;
let shelf: Buffer;

test.beforeEach(async ({ page }) => {
  fieldwork = await arrangeVisit();
  shelf = await sharp(await sampleShelf(fieldwork, /fully stocked/i))
    .resize(1000)
    .toBuffer();
  await standAt(page, fieldwork.visit.store);
  await signIn(page, fieldwork.email);
  await openVisit(page, fieldwork.visit.store.name);
});

const audits = async () => (await fieldwork.api.call<AuditPage>('GET /audits')).items;

async function backToToday(page: Page) {
  await button(page, 'Back').click();
  await expect(page).toHaveURL(/\/visit\//);
  await button(page, 'Back').click();
  await expect(page).toHaveURL(/\/today/);
}

async function openQueue(page: Page) {
  await backToToday(page);
  await page.getByRole('tab', { name: 'Settings' }).click();
}

test('check 5: a shelf captured in airplane mode is queued, then reaches Done by itself', async ({
  page,
  context,
}) => {
  await context.setOffline(true);
  await photographShelf(page, shelf);
  await expect(page.getByTestId('audit-state')).toHaveText('Queued (offline)');
  await backToToday(page);
  await expect(button(page, '1 waiting to sync')).toHaveText(/1$/);
  await expect(page.getByTestId('visit')).toContainText('1/1');
  expect(await audits()).toEqual([]);

  await openVisit(page, fieldwork.visit.store.name);
  await button(page, /^Result for/).click();
  await expect(page.getByTestId('audit-state')).toHaveText('Queued (offline)');
  await context.setOffline(false);
  await expect(page.getByTestId('audit-state')).toHaveText('Done');
  await backToToday(page);
  await expect(button(page, 'All synced')).toBeVisible();
});

test('a visit completed offline survives a restart and is submitted on reconnecting', async ({
  page,
  context,
}) => {
  await untilStartsOffline(page);
  await context.setOffline(true);
  await photographShelf(page, shelf);
  await button(page, 'Back').click();
  await button(page, 'Complete visit').click();
  await button(page, 'Complete and submit').click();
  await expect(button(page, '2 waiting to sync')).toBeVisible();

  await page.reload();
  await expect(button(page, '2 waiting to sync')).toBeVisible();
  await context.setOffline(false);
  await expect.poll(audits).toMatchObject([{ status: 'submitted', verdict: 'pass' }]);
  const visit = await fieldwork.api.call<Visit>(`GET /visits/${fieldwork.visit.id}`);
  expect(visit.status).toBe('completed');
});

test('a Wi-Fi login page and a lost reply cost nothing, and a retry in Settings sends the photo once', async ({
  page,
}) => {
  const upload = '**/captures/*/file';
  await page.route(upload, (route) =>
    route.fulfill({ contentType: 'text/html', body: '<h1>Sign in to Wi-Fi</h1>' }),
  );
  await photographShelf(page, shelf);
  await openQueue(page);
  const row = page.getByRole('listitem');
  await expect(row).toContainText("Can't reach the server. Next try at");

  await page.route(upload, async (route) => {
    await fieldwork.api.call(
      `PUT ${new URL(route.request().url()).pathname}`,
      (await keptPhoto(page))!,
    );
    await route.abort('connectionreset');
  });
  await Promise.all([
    page.waitForEvent('requestfailed', (request) => request.method() === 'PUT'),
    button(page, /^Retry photo/).click(),
  ]);
  await expect(row).toContainText('Next try at');
  expect(await keptPhoto(page)).toBeDefined();

  await page.unroute(upload);
  await button(page, /^Retry photo/).click();
  await expect(page.getByText('Everything is synced')).toBeVisible();
  expect(await keptPhoto(page)).toBeUndefined();
  await expect.poll(audits).toMatchObject([{ status: 'done' }]);
});

test('a reload in the middle of an upload finishes it', async ({ page }) => {
  await page.route('**/captures/*/file', () => {}, { times: 1 });
  await Promise.all([page.waitForRequest('**/captures/*/file'), photographShelf(page, shelf)]);
  await page.reload();
  await expect(page.getByTestId('audit-state')).toHaveText('Done');
  expect(await audits()).toHaveLength(1);
});

test('deleting a half-sent photo takes its audit off the server too', async ({ page }) => {
  await page.route('**/captures/*/file', () => {});
  await photographShelf(page, shelf);
  await expect.poll(audits).toHaveLength(1);
  await openQueue(page);
  await button(page, /^Delete photo/).click();
  await button(page, 'Delete').click();
  await expect.poll(audits).toEqual([]);
  expect(await keptPhoto(page)).toBeUndefined();
});

/** The oldest file that the outbox holds in the browser. */
async function keptPhoto(page: Page): Promise<Buffer | undefined> {
  const dataUrl = await page.evaluate(async () => {
    const [database] = await new Promise<[IDBDatabase]>((resolve) => {
      const opening = indexedDB.open('shelf-audit-outbox');
      opening.onsuccess = () => resolve([opening.result]);
    });
    const [file] = await new Promise<Blob[]>((resolve) => {
      const reading = database.transaction('files').objectStore('files').getAll();
      reading.onsuccess = () => resolve(reading.result);
    });
    if (!file) return undefined;
    return new Promise<string>((resolve) => {
      const reader = new FileReader();
      reader.onload = () => resolve(reader.result as string);
      reader.readAsDataURL(file);
    });
  });
  return dataUrl === undefined ? undefined : Buffer.from(dataUrl.split(',')[1], 'base64');
}
