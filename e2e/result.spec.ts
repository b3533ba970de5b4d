import { readFile } from 'node:fs/promises';
import { expect, test, type Page } from '@playwright/test';
import type { Audit, Rect } from '@shelf-audit/core';
import sharp from 'sharp';
import {
  arrangeAudit,
  arrangeVisit,
  button,
  pointCameraAt,
  sampleShelf,
  signIn,
  standAt,
} from './support';

async function openResult(page: Page, shelf: RegExp | Buffer) {
  const work = await arrangeVisit();
  const photo = Buffer.isBuffer(shelf) ? shelf : await sampleShelf(work, shelf);
  const audit = await arrangeAudit(work, photo);
  await signIn(page, work.email);
  await page.goto(`/app/audit/${audit.id}`);
  const reread = () => work.api.call<Audit>(`GET /audits/${audit.id}`);
  return { work, photo, audit, reread };
}

const viewer = (page: Page) => page.getByTestId('zoomable-photo');
const shownPhoto = async (page: Page) =>
  (await viewer(page).getByAltText('Shelf photo').first().boundingBox())!;

/** Where a point of a rectangle in the photo is on screen now. */
async function onScreen(page: Page, rect: Rect, share = 0.5): Promise<[number, number]> {
  const { x, y, width, height } = await shownPhoto(page);
  return [x + (rect.x + rect.w * share) * width, y + (rect.y + rect.h * share) * height];
}

async function openViewer(page: Page) {
  await button(page, 'Open the photo full screen').click();
  await expect(page.getByTestId('viewer-boxes')).toBeVisible();
}

async function drag(page: Page, from: [number, number], to: [number, number]) {
  await page.mouse.move(...from);
  await page.mouse.down();
  await page.mouse.move(...to, { steps: 8 });
  await page.mouse.up();
}

test('check 6: the detection boxes appear and disappear', async ({ page }) => {
  await openResult(page, /out of stock/i);
  const [toggle, boxes] = [
    page.getByRole('switch', { name: 'Detection boxes' }),
    page.getByTestId('detection-boxes'),
  ];
  await expect(boxes).toBeVisible();
  await toggle.click();
  await expect(boxes).toHaveCount(0);
  await expect(toggle).not.toBeChecked();
  const bare = await page.getByTestId('photo-frame').screenshot();
  await toggle.click();
  await expect(boxes).toBeVisible();
  expect((await page.getByTestId('photo-frame').screenshot()).equals(bare)).toBe(false);
});

test('a line far down the page is traced on the photo, which stays in view', async ({ page }) => {
  const { audit } = await openResult(page, /out of stock/i);
  const line = audit.lines.filter(({ status }) => status === 'ok').at(-1)!;
  const sku = audit.skus.find(({ id }) => id === line.skuId)!;
  await page.getByTestId(`sku-line-${sku.code}`).click();
  await expect(page.getByTestId('spotlight')).toHaveText(
    `${line.found} of ${line.expected} · ${sku.name}`,
  );
  await expect(page.getByTestId('photo-frame')).toBeInViewport({ ratio: 0.99 });
});

test('after zooming and panning, a tap still names the box under it', async ({ page }) => {
  const { audit } = await openResult(page, /fully stocked/i);
  const box = audit.boxes.find(({ tier, x, skuId }) => tier === 2 && x > 0.4 && skuId)!;
  await openViewer(page);
  const whole = await shownPhoto(page);
  const zoom = async () => (await shownPhoto(page)).width / whole.width;

  await page.mouse.dblclick(...(await onScreen(page, box)));
  await expect.poll(zoom).toBeCloseTo(3, 3);
  await page.mouse.wheel(0, -300);
  await expect.poll(zoom).toBeCloseTo(6, 3);
  await button(page, 'Zoom out').click();
  await expect.poll(zoom).toBeCloseTo(3, 3);
  const before = await shownPhoto(page);
  await drag(page, [200, 400], [140, 400]);
  await expect.poll(async () => before.x - (await shownPhoto(page)).x).toBeGreaterThan(20);

  await page.mouse.click(...(await onScreen(page, box)));
  await expect(page.getByTestId('box-details')).toContainText(
    audit.skus.find(({ id }) => id === box.skuId)!.name,
  );
});

test('a rep adds, renames and removes boxes, and each is scored again and recorded', async ({
  page,
}) => {
  const { work, audit, reread } = await openResult(page, /out of stock/i);
  const missing = audit.skus.find(({ id }) => id === audit.lines[0].skuId)!;
  const slot = audit.insights!.fixes[0].area!;
  const picker = page.getByRole('dialog').last();
  await openViewer(page);

  await button(page, 'Add a box').click();
  await drag(page, await onScreen(page, slot, 0.1), await onScreen(page, slot, 0.6));
  await picker.getByLabel('Search by name, brand or code').fill(missing.code);
  await picker.getByRole('button', { name: missing.name }).click();
  await expect(page.getByTestId('box-details')).toContainText(missing.name);
  const added = (await reread()).boxes.find((box) => box.corrected)!;
  expect(added.x).toBeCloseTo(slot.x + 0.1 * slot.w, 2);
  expect(added.h).toBeCloseTo(0.5 * slot.h, 2);

  const rival = audit.boxes.find((box) =>
    audit.lines.some((line) => line.status === 'extra' && line.skuId === box.skuId),
  )!;
  await page.mouse.click(...(await onScreen(page, rival)));
  await expect(page.getByTestId('box-details')).not.toContainText(missing.name);
  await button(page, 'Rename').click();
  await picker.getByRole('button', { name: 'Not in the catalogue' }).click();
  await expect(page.getByTestId('box-details')).toContainText('Unknown product');
  await button(page, 'Remove').click();
  await button(page, 'Remove box').click();
  await expect(page.getByTestId('box-details')).toHaveCount(0);
  await button(page.getByRole('dialog'), 'Back').click();

  await expect(page.getByTestId('verdict')).toHaveText('PASS');
  await expect(page.getByTestId('audit-marks')).toContainText('Verdict changed by hand');
  await expect(page.getByLabel('Verdict: was FAIL, now PASS')).toBeVisible();
  await expect(page.getByTestId('correction')).toContainText([/Added a box/, /Changed/, /Removed/]);
  await expect(page.getByTestId('correction').first()).toContainText(work.api.user.name);
});

test('a retake shows before and after', async ({ page }) => {
  const { work } = await openResult(page, /out of stock/i);
  await standAt(page, work.visit.store);
  await pointCameraAt(await sampleShelf(work, /fully stocked/i));
  await button(page, 'Retake').click();
  await button(page, 'Take photo').click();

  await expect(page.getByTestId('verdict')).toHaveText('PASS');
  await expect(page.getByLabel('Verdict: was FAIL, now PASS')).toBeVisible();
  await button(page, 'Open the earlier audit').click();
  await expect(page.getByText('A retake has replaced this audit.')).toBeVisible();
});

test('an audit submitted offline is sent later, and can no longer be deleted', async ({ page }) => {
  const { reread } = await openResult(page, /fully stocked/i);
  await expect(button(page, 'Delete audit')).toBeVisible();
  await page.context().setOffline(true);
  await button(page, 'Submit').click();
  await expect(page.getByText('will be submitted when the server can be reached')).toBeVisible();
  await expect(button(page, 'Delete audit')).toHaveCount(0);
  expect((await reread()).status).toBe('done');

  await page.context().setOffline(false);
  await expect(page.getByTestId('audit-state')).toHaveText('Submitted');
  await expect(button(page, 'Delete audit')).toHaveCount(0);
});

test('the original is saved byte for byte, and the overlay opens at full size', async ({
  page,
}) => {
  const { photo, audit } = await openResult(page, /fully stocked/i);
  const download = page.waitForEvent('download');
  await button(page, 'Save original photo').click();
  expect((await download).suggestedFilename()).toMatch(/^[\w-]+\.jpg$/);
  expect((await readFile(await (await download).path())).equals(photo)).toBe(true);

  await button(page, 'Open photo with boxes').click();
  await expect(viewer(page).getByAltText('Shelf photo').first()).toHaveJSProperty(
    'naturalWidth',
    audit.photo!.width,
  );
});

test('a picture of no shelf fails with its reason, and is deleted after a confirmation', async ({
  page,
}) => {
  const wall = sharp({ create: { width: 1600, height: 1200, channels: 3, background: '#c8c0b0' } });
  const { reread } = await openResult(page, await wall.jpeg().toBuffer());
  await expect(page.getByTestId('audit-state')).toHaveText('Failed');
  await expect(page.getByText('No shelf found')).toBeVisible();
  await expect(button(page, 'Retry')).toBeVisible();
  await expect(button(page, 'Retake')).toBeVisible();

  await button(page, 'Delete audit').click();
  await button(page, 'Delete').click();
  await expect(page).toHaveURL(/\/today/);
  await expect(reread()).rejects.toThrow(/404/);
});
