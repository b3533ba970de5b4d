import { randomUUID } from 'node:crypto';
import { expect, test, type Page } from '@playwright/test';
import type { Named, Sku, Visit, Worklist } from '@shelf-audit/core';
import sharp from 'sharp';
import {
  apiAs,
  arrangeVisit,
  button,
  openVisit,
  pointCameraAt,
  sampleShelf,
  signIn,
  standAt,
  type Fieldwork,
} from './support';

let fieldwork: Fieldwork;
let worklist: Named;
let sku: Sku;

test.beforeEach(async ({ page }) => {
  [sku] = await (await apiAs('rep@demo.example')).call<Sku[]>('GET /skus?q=granola');
  worklist = await (
    await apiAs('admin@demo.example')
  ).call<Named>('POST /admin/worklists', {
    name: `New packs for the coming season ${randomUUID().slice(0, 4)}`,
    items: [{ skuId: sku.id, targetCount: 3 }],
  });
  fieldwork = await arrangeVisit({ worklistId: worklist.id });
  const shelf = await sampleShelf(fieldwork, /fully stocked/i);
  await pointCameraAt(await sharp(shelf).resize(640, 480).jpeg().toBuffer());
  await standAt(page, fieldwork.visit.store);
  await signIn(page, fieldwork.email);
  await openVisit(page, fieldwork.visit.store.name);
  await page.getByRole('button', { name: worklist.name }).click();
  await expect(tile(page)).toContainText('0/3');
});

const tile = (page: Page) => page.getByRole('button', { name: sku.name });

async function collect(page: Page, mode: string) {
  await tile(page).click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: new RegExp(`^${mode}`) })
    .click();
}

async function onServer() {
  const worklists = await fieldwork.api.call<Worklist[]>('GET /worklists');
  return worklists.find(({ id }) => id === worklist.id)!.items[0];
}

async function onlyUpload(): Promise<Buffer> {
  await expect.poll(async () => (await onServer()).capturedCount).toBe(1);
  return fieldwork.admin.download(`/captures/${(await onServer()).ownCaptureIds[0]}/file`);
}

/** Its length by the browser's own player, which has to seek to the end to learn it. */
const secondsOf = (page: Page, recording: Buffer) =>
  page.evaluate(async (base64) => {
    const player = document.createElement('video');
    const bytes = Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));
    player.src = URL.createObjectURL(new Blob([bytes]));
    await new Promise((resolve) => (player.onloadedmetadata = resolve));
    player.currentTime = 1000;
    await new Promise((resolve) => (player.onseeked = resolve));
    return player.duration;
  }, recording.toString('base64'));

test('check 8: a video stops by itself at 20 s, and the count goes from 0/3 to 1/3', async ({
  page,
}) => {
  await collect(page, 'Video');
  await button(page, 'Start recording').click();
  await expect(button(page, 'Stop recording')).toBeVisible();
  await expect(tile(page)).toContainText('1/3');
  expect(Math.abs((await secondsOf(page, await onlyUpload())) - 20)).toBeLessThan(1.5);
  await expect(tile(page)).toContainText('1/3');
});

test('a photo, a voice note and a text note made offline complete the SKU, each counted once', async ({
  page,
  context,
}) => {
  await context.setOffline(true);
  await collect(page, 'Photo');
  await button(page, 'Take photo').click();
  await expect(tile(page)).toContainText('1/3');

  await collect(page, 'Voice note');
  await button(page, 'Start recording').click();
  await expect(page.getByRole('timer')).not.toHaveText(/0:0[01]/);
  await button(page, 'Stop and save').click();
  await expect(tile(page)).toContainText('2/3');

  await collect(page, 'Text note');
  await expect(button(page, 'Read text from an image')).toBeDisabled();
  await button(page, 'Save note').click();
  await expect(page.getByText('Type a note, or read one from an image.')).toBeVisible();
  await page.getByRole('textbox', { name: 'Note' }).fill('New 500 g pack');
  await button(page, 'Save note').click();
  await expect(tile(page)).toContainText(/3\/3\s*Complete/);
  await expect(button(page, '3 waiting to sync')).toBeVisible();

  await context.setOffline(false);
  await expect(button(page, 'All synced')).toBeVisible();
  await expect(tile(page)).toContainText('3/3');
  expect((await onServer()).capturedCount).toBe(3);
  const { tasks } = await fieldwork.api.call<Visit>(`GET /visits/${fieldwork.visit.id}`);
  expect(tasks.find((task) => task.type === 'dataset')?.done).toBe(true);
});

test('text read from an image is edited, kept when leaving is declined, and saved', async ({
  page,
  context,
}) => {
  const label = await context.newPage();
  await label.setContent('<h1 style="font: 40px sans-serif; padding: 24px">Berry Granola</h1>');
  const buffer = await label.locator('h1').screenshot();
  await label.close();

  await collect(page, 'Text note');
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Read text from an image').click();
  await (await chooser).setFiles({ name: 'label.png', mimeType: 'image/png', buffer });
  const note = page.getByRole('textbox', { name: 'Note' });
  await expect(note).toHaveValue('Berry Granola');
  await note.fill('Berry Granola, 3,49 € – ny pakke på hylla');

  await button(page, 'Back').click();
  await button(page, 'Stay').click();
  await button(page, 'Save note').click();
  expect((await onlyUpload()).toString()).toBe('Berry Granola, 3,49 € – ny pakke på hylla');
});

test('leaving during a recording asks first, and then saves nothing', async ({ page }) => {
  await collect(page, 'Video');
  await button(page, 'Start recording').click();
  await button(page, 'Close camera').click();
  await button(page, 'Leave').click();
  await expect(tile(page)).toContainText('0/3');
  await expect(button(page, 'All synced')).toBeVisible();
  expect((await onServer()).capturedCount).toBe(0);
});

test('on a small phone, a long worklist name stays clear of the sync badge', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await expect(async () => {
    const title = (await page.getByRole('heading', { name: worklist.name }).boundingBox())!;
    const badge = (await button(page, 'All synced').boundingBox())!;
    expect(title.x + title.width).toBeLessThanOrEqual(badge.x);
    expect(badge.x + badge.width).toBeLessThanOrEqual(320);
  }).toPass({ timeout: 45_000 });
});

test('with no visit to lead to it, a worklist opens from Today', async ({ page }) => {
  await fieldwork.admin.call(`PUT /admin/visits/${fieldwork.visit.id}/archived`, {
    archived: true,
  });
  await page.goto('/app/today');
  await page.getByRole('button', { name: worklist.name }).click();
  await collect(page, 'Text note');
  await page.getByRole('textbox', { name: 'Note' }).fill('New 500 g pack');
  await button(page, 'Save note').click();
  expect((await onlyUpload()).toString()).toBe('New 500 g pack');
});
