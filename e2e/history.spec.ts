import { expect, test } from '@playwright/test';
import type { AuditPage } from '@shelf-audit/core';
import { format, subDays } from 'date-fns';
import { apiAs, arrangeAudit, arrangeVisit, sampleShelf, signIn } from './support';
import { relaunchOffline, untilCached, untilPictureKept } from './support/launch';

test('history filters by verdict and dates, and opens an audit read-only', async ({ page }) => {
  const work = await arrangeVisit();
  const earlier = subDays(new Date(), 3);
  await arrangeAudit(work, await sampleShelf(work, /Out of stock/), {
    capturedAt: earlier.toISOString(),
  });
  await arrangeAudit(work, await sampleShelf(work, /Fully stocked/));
  await signIn(page, work.email);
  await page.getByRole('tab', { name: 'History' }).click();
  const entries = page.getByTestId('history-entry');
  await expect(entries).toContainText(['PASS', 'FAIL']);

  await page.getByRole('checkbox', { name: 'Fail' }).click();
  await expect(entries).toHaveText([/FAIL/]);

  await page.getByRole('button', { name: /^Dates/ }).click();
  await page.getByRole('radio', { name: 'Today' }).click();
  await expect(page.getByText('No audits match')).toBeVisible();
  await page.getByRole('button', { name: 'Clear filters' }).click();

  await page.getByRole('button', { name: /^Dates/ }).click();
  await page.getByLabel('Last day').fill(format(earlier, 'yyyy-MM-dd'));
  await page.getByRole('button', { name: 'Show these dates' }).click();
  await expect(entries).toHaveText([/FAIL/]);

  await page.getByRole('button', { name: /^Dates/ }).click();
  await page.getByRole('radio', { name: 'Any time' }).click();
  await entries.filter({ hasText: 'PASS' }).click();
  await expect(page.getByTestId('verdict')).toHaveText('PASS');
  await expect(page.getByRole('button', { name: /^(Submit|Retake)$/ })).toHaveCount(0);
});

test('history loads older pages on scrolling, and filters by store', async ({ page }) => {
  const rep = await apiAs('rep@demo.example');
  const { items } = await rep.call<AuditPage>('GET /audits?limit=35');
  const onSecondPage = items[34];
  await signIn(page, 'rep@demo.example');
  await page.getByRole('tab', { name: 'History' }).click();
  const entries = page.getByTestId('history-entry');
  await entries.first().hover();

  const old = entries
    .filter({ hasText: format(onSecondPage.capturedAt, 'HH:mm') })
    .filter({ hasText: new RegExp(`(?<!\\d)${format(onSecondPage.capturedAt, 'd MMM')}`) });
  await expect(async () => {
    await page.mouse.wheel(0, 600);
    await expect(old.first()).toBeAttached({ timeout: 300 });
  }).toPass({ intervals: [0] });

  const { name } = onSecondPage.store;
  await page.getByRole('button', { name: 'Store: all' }).click();
  await page.getByRole('radio', { name }).click();
  await expect(entries.first()).toContainText(name);
  await expect(entries.filter({ hasNotText: name })).toHaveCount(0);
});

test('an audit that was never opened shows with its photo after a cold start offline', async ({
  page: first,
}) => {
  const work = await arrangeVisit();
  const audit = await arrangeAudit(work, await sampleShelf(work, /Out of stock/));
  await signIn(first, work.email);
  await untilPictureKept(first, audit.photo!.previewUrl);
  await untilCached(first, 'failReasons');

  const page = await relaunchOffline(first);
  await page.getByRole('tab', { name: 'History' }).click();
  await page.getByRole('checkbox', { name: 'Fail' }).click();
  await page.getByTestId('history-entry').click();

  await expect(page.getByTestId('verdict')).toHaveText('FAIL');
  await expect(page.getByTestId('detection-boxes')).toBeVisible();
  await expect(page.locator('img[src^="blob:"]').first()).toBeVisible();
});
