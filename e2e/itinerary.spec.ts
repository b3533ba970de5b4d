import { expect, test } from '@playwright/test';
import { addDays, format, parseISO } from 'date-fns';
import type { Visit } from '@shelf-audit/core';
import {
  arrangeAudit,
  arrangeVisit,
  apiAs,
  button,
  openVisit,
  photographShelf,
  pointCameraAt,
  sampleShelf,
  signIn,
  standAt,
} from './support';
import { relaunchOffline, untilCached, untilPictureKept } from './support/launch';

test('check 1: a planned visit is listed on Today with 0/1 tasks', async ({ page }) => {
  const { email, visit } = await arrangeVisit();
  await signIn(page, email);

  const card = page.getByTestId('visit');
  for (const text of [visit.store.name, visit.store.chain, 'Planned', '0/1 tasks'])
    await expect(card).toContainText(text);

  await card.click();
  await expect(page.getByTestId('task')).toContainText(visit.planograms[0].name);
  await expect(page.getByRole('button', { name: 'Start capture' })).toBeEnabled();
  await expect(page.getByRole('button', { name: 'Complete visit' })).toBeDisabled();
});

test('a visit is worked and completed after a cold start with no network', async ({
  page: first,
  context,
}) => {
  const work = await arrangeVisit();
  const { visit } = work;
  const photo = await sampleShelf(work, /Fully stocked/);
  await signIn(first, work.email);
  await untilCached(first, visit.id);
  for (const { refImageUrl } of visit.skus) await untilPictureKept(first, refImageUrl!);

  const page = await relaunchOffline(first);
  await standAt(page, visit.store);
  await openVisit(page, visit.store.name);
  await page.getByRole('button', { name: /^Planogram/ }).click();
  await expect(page.getByRole('dialog')).toContainText(visit.skus[0].name);
  await expect(page.getByRole('dialog').locator('img[src^="blob:"]')).toHaveCount(
    visit.skus.length,
  );
  await page.getByRole('button', { name: 'Close' }).click();

  await photographShelf(page, photo);
  await button(page, 'Back').click();
  await page.getByRole('button', { name: 'Complete visit' }).click();
  await page.getByRole('button', { name: 'Complete and submit' }).click();
  await expect(page.getByTestId('visit')).toContainText('1/1 tasks');
  await expect(page.getByTestId('visit')).toContainText('Completed');
  await page.getByRole('tab', { name: 'History' }).click();
  await expect(page.getByTestId('history-entry')).toContainText('Queued');

  await context.setOffline(false);
  await expect
    .poll(async () => (await work.api.call<Visit>(`GET /visits/${visit.id}`)).status)
    .toBe('completed');
  await expect(page.getByTestId('history-entry')).toContainText('Submitted');
});

test('a Wi-Fi login page is not taken for an empty day or a sign-out', async ({ page }) => {
  const { email, visit } = await arrangeVisit();
  await signIn(page, email);
  await untilCached(page, visit.id);

  await page.route(
    ({ pathname }) => !pathname.startsWith('/app'),
    (route) => route.fulfill({ contentType: 'text/html', body: '<h1>Store Wi-Fi</h1>' }),
  );
  await page.reload();

  await expect(page.getByText('No connection.')).toBeVisible();
  await expect(page.getByTestId('visit')).toContainText(visit.store.name);
});

test('a rejected audit returns to Today with its reason, until its retake is submitted', async ({
  page,
}) => {
  const work = await arrangeVisit();
  const photo = await sampleShelf(work, /Fully stocked/);
  const audit = await arrangeAudit(work, photo);
  await work.api.call(`POST /visits/${work.visit.id}/complete`, {});
  const supervisor = await apiAs('supervisor@demo.example');
  await supervisor.call(`POST /audits/${audit.id}/review`, {
    decision: 'reject',
    reason: 'A trolley hides tier 4.',
  });

  await signIn(page, work.email);
  await expect(page.getByTestId('loose-end')).toContainText('A trolley hides tier 4.');
  await standAt(page, work.visit.store);
  await pointCameraAt(photo);
  await page.getByRole('button', { name: /^Retake/ }).click();
  await page.getByRole('button', { name: 'Take photo' }).click();
  await expect(page.getByTestId('verdict')).toHaveText('PASS');

  await button(page, 'Back').click();
  await expect(page.getByTestId('loose-end')).toContainText('Not submitted');
  await button(page, /^Open /).click();
  await button(page, 'Submit').click();
  await expect(page.getByTestId('audit-state')).toHaveText('Submitted');
  await button(page, 'Back').click();
  await expect(page.getByTestId('visit')).toBeVisible();
  await expect(page.getByTestId('loose-end')).toHaveCount(0);
});

for (const [timezoneId, offset] of [
  ['Pacific/Pago_Pago', '-11:00'],
  ['Pacific/Kiritimati', '+14:00'],
])
  test.describe(`at UTC${offset}`, () => {
    test.use({ timezoneId });

    test('Today turns over at local midnight, with no network', async ({ page, context }) => {
      const { email, admin, visit } = await arrangeVisit();
      const tomorrow = await admin.call<Visit>('POST /admin/visits', {
        userId: visit.userId,
        storeId: visit.storeId,
        date: format(addDays(parseISO(visit.date), 1), 'yyyy-MM-dd'),
        tasks: [{ type: 'audit', targetId: visit.planograms[0].id }],
      });
      await page.clock.install({ time: new Date(`${visit.date}T23:45:00${offset}`) });
      await signIn(page, email);
      await openVisit(page, visit.store.name);
      await expect(page).toHaveURL(new RegExp(visit.id));
      await button(page, 'Back').click();
      await untilCached(page, tomorrow.id);

      await context.setOffline(true);
      await page.clock.fastForward('20:00');

      await expect(page.getByText(format(parseISO(tomorrow.date), 'EEE d MMM'))).toBeVisible();
      await openVisit(page, visit.store.name);
      await expect(page).toHaveURL(new RegExp(tomorrow.id));
    });
  });
