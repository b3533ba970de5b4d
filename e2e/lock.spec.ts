import { expect, test, type Page } from '@playwright/test';
import { addMinutes } from 'date-fns';
import { arrangeVisit, signIn } from './support';
import { unlock } from './support/launch';

const setVisibility = (page: Page, value: DocumentVisibilityState) =>
  page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, value);

async function awayFor(page: Page, minutes: number) {
  await setVisibility(page, 'hidden');
  await page.clock.setSystemTime(addMinutes(await page.evaluate(() => Date.now()), minutes));
  await setVisibility(page, 'visible');
}

test('the lock hides an open sheet and gives it back as it was', async ({ page, context }) => {
  const { email, visit } = await arrangeVisit();
  await signIn(page, email);
  await page.getByRole('tab', { name: 'History' }).click();
  await page.getByRole('button', { name: 'Store: all' }).click();
  await page.getByLabel('Search stores').fill('green');
  const store = page.getByText(visit.store.name).filter({ visible: true });
  await expect(store.first()).toBeVisible();

  await context.setOffline(true);
  await awayFor(page, 6);
  await expect(page.getByRole('heading', { name: 'Locked' })).toBeVisible();
  await expect(store).toHaveCount(0);
  await expect(page.getByRole('tab')).toHaveCount(0);
  await page.keyboard.press('Escape');

  await unlock(page, 'not the password');
  await expect(page.getByText('Wrong password.')).toBeVisible();
  await unlock(page);
  await expect(page.getByLabel('Search stores')).toBeVisible();
  await expect(page.getByLabel('Search stores')).toHaveValue('green');
});

test('the auto-lock setting is kept, and a reload does not get past the lock', async ({ page }) => {
  await signIn(page, (await arrangeVisit()).email);
  await page.getByRole('tab', { name: 'Settings' }).click();
  await expect(page.getByRole('radio', { name: '5 min', exact: true })).toBeChecked();
  await page.getByRole('radio', { name: '15 min' }).click();
  await page.reload();
  await expect(page.getByRole('radio', { name: '15 min' })).toBeChecked();

  await awayFor(page, 6);
  await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();
  await awayFor(page, 16);
  await expect(page.getByRole('heading', { name: 'Locked' })).toBeVisible();

  await page.reload();
  await expect(page.getByRole('heading', { name: 'Locked' })).toBeVisible();
  await expect(page.getByRole('tab')).toHaveCount(0);
});
