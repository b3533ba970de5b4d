import { expect, test, type Page } from '@playwright/test';
import { arrangeVisit, PASSWORD, signIn } from './support';

async function trySignIn(page: Page, email: string, password = PASSWORD) {
  await page.getByLabel('Email', { exact: true }).fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await page.getByRole('button', { name: 'Sign in' }).click();
}

test('a link into the app leads to sign-in, which has a privacy page and no sign-up', async ({
  page,
}) => {
  await page.goto('/app/history');
  await expect(page).toHaveURL(/\/sign-in/);
  await expect(page.getByText(/sign up|register/i)).toHaveCount(0);

  await page.getByRole('link', { name: 'Privacy' }).click();
  for (const topic of ['Location', 'Your content', 'Identifiers'])
    await expect(page.getByText(topic, { exact: true })).toBeVisible();
});

test('sign-in stays put and says why it failed', async ({ page, context }) => {
  const { email } = await arrangeVisit();
  await page.goto('/app/');

  await trySignIn(page, email, 'not the password');
  await expect(page.getByRole('alert')).toContainText('The email or password is wrong.');

  await trySignIn(page, 'admin@demo.example');
  await expect(page.getByRole('alert')).toContainText('Administrators work in the console');

  await context.setOffline(true);
  await trySignIn(page, email);
  await expect(page.getByRole('alert')).toContainText("Can't reach the server");
  await expect(page).toHaveURL(/\/sign-in/);

  await context.setOffline(false);
  await trySignIn(page, email);
  await expect(page.getByTestId('visit')).toHaveCount(1);
});

test('only a supervisor has the review tab', async ({ page }) => {
  await signIn(page, 'rep@demo.example');
  await page.goto('/app/review');
  await expect(page.getByRole('tab', { name: 'Today' })).toHaveAttribute('aria-selected', 'true');
  await expect(page.getByRole('tab', { name: 'Review' })).toHaveCount(0);

  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('alertdialog').getByRole('button', { name: 'Sign out' }).click();
  await trySignIn(page, 'supervisor@demo.example');
  await expect(page.getByRole('tab', { name: 'Review' })).toBeVisible();
});

test('an expired token is renewed once, unnoticed', async ({ page }) => {
  const { email } = await arrangeVisit();
  await signIn(page, email);
  await expect(page.getByTestId('visit')).toBeVisible();
  // Away from the app, so that its prefetch is not taken for the next launch's.
  await page.goto('/health');
  await page.evaluate(() => {
    const account = JSON.parse(localStorage['account.v1']);
    localStorage['account.v1'] = JSON.stringify({ ...account, accessToken: 'expired' });
  });
  let refreshes = 0;
  page.on('request', (request) => (refreshes += Number(request.url().endsWith('/auth/refresh'))));

  const listed = page.waitForResponse(
    (reply) => reply.url().includes('/filter-choices') && reply.ok(),
  );
  await page.goto('/app/');
  await listed;

  await expect(page.getByTestId('visit')).toBeVisible();
  expect(refreshes).toBe(1);
});

test('a deactivated rep returns to sign-in, and their records leave the device', async ({
  page,
}) => {
  const { email, admin, api, visit } = await arrangeVisit();
  const stored = () => page.evaluate(() => JSON.stringify(localStorage));
  await signIn(page, email);
  await expect.poll(stored).toContain(visit.id);

  // Away from the app, so that a prefetch does not meet the refusal first.
  await page.goto('/health');
  await admin.call(`PUT /admin/users/${api.user.id}/archived`, { archived: true });
  await page.goto('/app/');

  await expect(page.getByText('Your sign-in has ended.')).toBeVisible();
  await expect.poll(stored).not.toMatch(new RegExp(`${visit.id}|refreshToken|salt`));
});

test('signing out in one tab signs out the others', async ({ page, context }) => {
  await signIn(page, (await arrangeVisit()).email);
  const other = await context.newPage();
  await other.goto('/app/');
  await other.getByRole('button', { name: 'Use another account' }).click();
  await other.getByRole('button', { name: 'Sign out' }).click();

  await expect(other).toHaveURL(/\/sign-in/);
  await expect(page).toHaveURL(/\/sign-in/);
});
