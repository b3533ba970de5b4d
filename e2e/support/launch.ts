import { expect, type Page } from '@playwright/test';
import { PASSWORD } from './settings';

const PATIENCE = { timeout: 60_000 };

export async function unlock(page: Page, password = PASSWORD): Promise<void> {
  await page.getByLabel('Password', { exact: true }).fill(password);
  await page.getByRole('button', { name: 'Unlock' }).click();
}

/** Waits until the app's cache on the device mentions this text. */
export const untilCached = (page: Page, text: string): Promise<void> =>
  expect
    .poll(
      () =>
        page.evaluate((text) => Object.entries(localStorage).flat().join().includes(text), text),
      PATIENCE,
    )
    .toBe(true);

/** Waits until the picture at this path is kept on the device, not merely downloaded. */
export async function untilPictureKept(page: Page, path: string): Promise<void> {
  const listKept = () =>
    new Promise<string>((resolve) => {
      const opening = indexedDB.open('pictures');
      // The app must be the one to create it, or it would have no store.
      opening.onupgradeneeded = () => opening.transaction!.abort();
      opening.onerror = () => resolve('');
      opening.onsuccess = () => {
        const reading = opening.result.transaction('pictures').objectStore('pictures').getAllKeys();
        reading.onsuccess = () => resolve(reading.result.join());
      };
    });
  await expect.poll(() => page.evaluate(listKept), PATIENCE).toContain(path);
}

export const untilStartsOffline = (page: Page): Promise<void> =>
  expect
    .poll(
      () => page.evaluate(async () => Boolean(await caches.match('/app/', { ignoreVary: true }))),
      PATIENCE,
    )
    .toBe(true);

/** Closes the app, cuts the network, and opens and unlocks it in a new tab. */
export async function relaunchOffline(page: Page): Promise<Page> {
  await untilStartsOffline(page);
  const context = page.context();
  await page.close();
  await context.setOffline(true);
  const next = await context.newPage();
  await next.goto('/app/');
  await unlock(next);
  return next;
}
