import { expect, test, type Page } from '@playwright/test';
import { arrangeAudit, arrangeVisit, openVisit, sampleShelf, signIn } from './support';

const questionField = (page: Page) => page.getByLabel('Your question');

async function ask(page: Page, text: string) {
  const answers = page.getByTestId('assistant-message');
  await expect(page.getByRole('log', { name: 'Conversation' })).toBeVisible();
  const before = await answers.count();
  await questionField(page).fill(text);
  await page.getByRole('button', { name: 'Send' }).click();
  return answers.nth(before);
}

async function openFromVisit(page: Page) {
  const { email, visit } = await arrangeVisit();
  await signIn(page, email);
  await openVisit(page, visit.store.name);
  await page.getByRole('button', { name: 'Ask about this visit' }).click();
  await expect(page.getByText(`Visit to ${visit.store.name}`)).toBeVisible();
  return visit;
}

test('check 11: the assistant names the SKUs that failed an audit', async ({ page }) => {
  const work = await arrangeVisit();
  const audit = await arrangeAudit(work, await sampleShelf(work, /out of stock/i));
  await signIn(page, work.email);
  await page.goto(`/app/audit/${audit.id}`);
  await expect(page.getByTestId('verdict')).toHaveText('FAIL');
  await page.getByRole('button', { name: 'Ask assistant' }).click();

  const answer = await ask(page, 'why did this one fial?');
  await expect(answer).toContainText('Meadowby Berry Granola is missing: 0 of 3 facings');
  await expect(answer).not.toContainText('Honey');
});

test('check 12: offline, the input is disabled and the notice is shown', async ({
  page,
  context,
}) => {
  await openFromVisit(page);
  const notice = page.getByText('Assistant needs a connection');
  await questionField(page).fill('visits left');

  await context.setOffline(true);
  await expect(notice).toBeVisible();
  await expect(questionField(page)).toBeDisabled();
  await expect(page.getByRole('button', { name: 'Send' })).toBeDisabled();
  await page.keyboard.type(' and more');
  await expect(questionField(page)).toHaveValue('visits left');

  await context.setOffline(false);
  await expect(notice).toBeHidden();
  await expect(questionField(page)).toBeEditable();
});

test('the assistant follows up, admits its limits and keeps the thread', async ({ page }) => {
  const visit = await openFromVisit(page);
  await expect(await ask(page, 'how many stops to go?')).toContainText(
    `1 visit left today:•${visit.store.name}`,
  );
  await expect(await ask(page, 'what about tomorrow?')).toContainText(
    'no visits scheduled tomorrow',
  );
  await expect(await ask(page, 'my weekly average')).toContainText('I have no data');
  await expect(await ask(page, 'Who won the cup?')).toContainText("I can't help with that");

  await page.reload();
  await expect(page.getByTestId('assistant-message')).toHaveCount(4);
});
