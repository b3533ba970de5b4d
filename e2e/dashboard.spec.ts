import { expect, test, type Page } from '@playwright/test';
import { arrangeAudit, arrangeVisit, sampleShelf, signIn } from './support';

const openTab = (page: Page, name: string) => page.getByRole('tab', { name }).click();
const groupBy = (page: Page, name: string) => page.getByRole('radio', { name }).click();

test('a supervisor reads the team’s trend by date, chain and territory', async ({ page }) => {
  await signIn(page, 'supervisor@demo.example');
  await openTab(page, 'Dashboard');
  const rows = page.getByTestId('trend-row');
  await expect(page.getByTestId('week-completion')).toContainText(/\d+ of \d+ visits completed/);
  await expect(
    page
      .getByRole('img', { name: /compliance by date/ })
      .locator('path')
      .first(),
  ).toBeAttached();
  await expect(rows).toHaveCount(7);

  await groupBy(page, 'Chain');
  await expect(rows).toContainText(['Greenbasket', 'Larder Lane', 'Pennywell', 'Quickcart']);
  await groupBy(page, 'Territory');
  await expect(rows).toContainText([/North.*\d%/, /South.*\d%/]);
});

test('a rep sees only their own work, as soon as it is done, and offline too', async ({
  page,
  context,
}) => {
  const work = await arrangeVisit();
  await signIn(page, work.email);
  await openTab(page, 'Dashboard');
  await expect(page.getByText('No audits to chart yet')).toBeVisible();
  await expect(page.getByTestId('week-completion')).toContainText('0 of 1 visit completed');

  await openTab(page, 'Today');
  await arrangeAudit(work, await sampleShelf(work, /out of stock/i));
  await work.api.call(`POST /visits/${work.visit.id}/complete`);
  await openTab(page, 'Dashboard');
  const average = page.getByTestId('average-compliance');
  await expect(average).toContainText(/84\.2%.*of 1 audit,/);
  await expect(page.getByTestId('week-completion')).toContainText('1 of 1 visit completed');

  await context.setOffline(true);
  await groupBy(page, 'Chain');
  await expect(page.getByText("You're offline")).toBeVisible();
  await groupBy(page, 'Date');
  await expect(average).toContainText('84.2%');
});
