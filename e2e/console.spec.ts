import { randomUUID } from 'node:crypto';
import { expect, test, type Page } from '@playwright/test';
import type { Named, SkuRecord } from '@shelf-audit/core';
import { unzipSync } from 'fflate';
import sharp from 'sharp';
import { apiAs, arrangeVisit, BASE_URL, pointCameraAt } from './support';
import {
  button,
  chooseTable,
  DESKTOP,
  download,
  fillIn,
  link,
  openSection,
  pick,
  save,
  signInToConsole,
} from './support/console';

const ADMIN = 'admin@demo.example';
const unique = (word: string) => `${word} ${randomUUID().slice(0, 8)}`;
const picture = (background = `#${randomUUID().slice(0, 6)}`) =>
  sharp({ create: { width: 300, height: 400, channels: 3, background } })
    .jpeg()
    .toBuffer();

async function openRecord(page: Page, section: string, name: string) {
  await openSection(page, section);
  await page.getByRole('textbox', { name: 'Search' }).fill(name);
  await expect(page.getByRole('row')).toHaveCount(2);
  await page.getByRole('cell', { name }).first().click();
}

/** Two seconds from the browser's fake camera or microphone. */
async function record(page: Page, track: 'video' | 'audio') {
  const bytes = await page.evaluate(async (wanted) => {
    const recorder = new MediaRecorder(
      await navigator.mediaDevices.getUserMedia({ [wanted]: true }),
    );
    const recorded = new Promise<Blob>(
      (resolve) => (recorder.ondataavailable = ({ data }) => resolve(data)),
    );
    recorder.onstart = () => setTimeout(() => recorder.stop(), 2000);
    recorder.start();
    return [...new Uint8Array(await (await recorded).arrayBuffer())];
  }, track);
  return Buffer.from(bytes);
}

test.use({ viewport: DESKTOP });

test('only an administrator gets in', async ({ page }) => {
  await signInToConsole(page, ADMIN, 'not the password');
  await expect(page.getByRole('alert')).toContainText('wrong');
  await signInToConsole(page, 'rep@demo.example');
  await expect(page.getByRole('alert')).toContainText('for administrators');
});

test('every section opens, with no error and no outside request', async ({ page }) => {
  const faults: string[] = [];
  page.on('pageerror', (error) => faults.push(error.message));
  page.on('response', (reply) => reply.status() >= 400 && faults.push(reply.url()));
  page.on(
    'request',
    (request) => new URL(request.url()).origin !== BASE_URL && faults.push(request.url()),
  );
  await signInToConsole(page, ADMIN);
  for (const section of [
    'Visits',
    'Audits',
    'SKUs',
    'Planograms',
    'Worklists',
    'Stores',
    'Territories',
    'Distributors',
    'Users',
  ]) {
    await openSection(page, section);
    await expect(page.getByRole('heading', { level: 1 })).toHaveText(section);
    await expect(page.getByRole('row').nth(1)).toContainText(/\w/);
  }
  await button(page, 'Collapse the sidebar').click();
  await expect(page.getByRole('navigation')).toHaveCSS('width', '64px');
  expect(faults).toEqual([]);
});

test('an expired token is renewed, and an ended sign-in returns to its page', async ({ page }) => {
  const spoil = (...tokens: string[]) =>
    page.evaluate((names) => {
      const key = Object.keys(localStorage).find((each) => each.includes('console.sign-in'))!;
      const session = JSON.parse(localStorage[key]);
      for (const name of names) session[name] = 'expired';
      localStorage[key] = JSON.stringify(session);
    }, tokens);
  await signInToConsole(page, ADMIN);
  await expect(page.getByRole('heading', { name: 'You are set up' })).toBeVisible();
  await spoil('accessToken');
  await openSection(page, 'Stores');
  await expect(page.getByRole('row').nth(1)).toContainText(/\w/);
  await spoil('accessToken', 'refreshToken');
  await page.reload();
  await expect(button(page, 'Sign in')).toBeVisible();
});

test.describe('signed in', () => {
  test.beforeEach(({ page }) => signInToConsole(page, ADMIN));

  test('a form shows each error beside its field, and asks before losing text', async ({
    page,
  }) => {
    await openSection(page, 'Users');
    await link(page, 'New user').click();
    await fillIn(page, { Email: 'rep@demo.example', Password: 'short' });
    await button(page, 'Save').click();
    await expect(page.getByLabel('Name', { exact: true })).toHaveAccessibleDescription(
      'Fill this in.',
    );
    await expect(page.getByLabel('Password', { exact: true })).toHaveAccessibleDescription(
      /Use at least 10/,
    );

    await fillIn(page, { Name: 'Second Rep', Password: 'long enough now' });
    await button(page, 'Save').click();
    await expect(page.getByLabel('Email', { exact: true })).toHaveAccessibleDescription(
      /already has an account/,
    );

    const asked = page.waitForEvent('dialog').then((dialog) => dialog.dismiss());
    await openSection(page, 'Stores');
    await asked;
    await expect(page.getByLabel('Name', { exact: true })).toHaveValue('Second Rep');
  });

  test('a password is reset, and deactivation ends access at once', async ({ page, request }) => {
    const { email } = await arrangeVisit();
    await openRecord(page, 'Users', email);
    await fillIn(page, { Name: 'Renamed Rep' });
    await save(page);
    await page.getByRole('cell', { name: 'Renamed Rep' }).click();
    await button(page, 'Reset password').click();
    await fillIn(page, { 'New password': 'a new password' });
    await button(page, 'Set password').click();
    await expect(page.getByText('The password is changed.')).toBeVisible();
    const { accessToken } = await (
      await request.post('/auth/login', { data: { email, password: 'a new password' } })
    ).json();
    const status = async () =>
      (await request.get('/me', { headers: { authorization: `Bearer ${accessToken}` } })).status();
    expect(await status()).toBe(200);

    await button(page, 'Deactivate').click();
    await page.getByRole('dialog').getByRole('button', { name: 'Deactivate' }).click();
    await expect(page.getByText('This user is deactivated.')).toBeVisible();
    expect(await status()).toBe(401);
  });

  test('a planogram is built by hand, and warns until its SKU has a picture', async ({ page }) => {
    const [sku, planogram] = [unique('Rye Thins'), unique('Crispbread')];
    await openSection(page, 'SKUs');
    await link(page, 'New SKU').click();
    await fillIn(page, { Code: sku, Name: sku });
    await save(page);

    await openSection(page, 'Planograms');
    await link(page, 'New planogram').click();
    await fillIn(page, { Name: planogram, Tier: '2', Facings: '3' });
    await pick(page, 'SKU', sku);
    await button(page, 'Add item').click();
    await expect(page.getByLabel('Tier', { exact: true }).last()).toHaveValue('2');
    await pick(page, 'SKU', 'Berry Granola');
    await pick(page, 'Stores', 'Market Street');
    await page.keyboard.press('Escape');
    await save(page);
    await openRecord(page, 'Planograms', planogram);
    await expect(page.getByRole('figure', { name: 'The bay' })).toHaveText(
      new RegExp(`Tier 2.*3 ${sku}.*1 .*Berry Granola`),
    );
    await expect(page.getByText(`${sku} has no picture`)).toBeVisible();

    await button(page, 'Move down').first().click();
    await save(page);
    await page.reload();
    await openRecord(page, 'Planograms', planogram);
    await expect(page.getByRole('figure', { name: 'The bay' })).toHaveText(
      new RegExp(`Berry Granola.*3 ${sku}`),
    );

    await openRecord(page, 'SKUs', sku);
    await fillIn(page, { Brand: 'Typed first' });
    await page.getByLabel('Choose pictures').setInputFiles([
      { name: 'front.jpg', mimeType: 'image/jpeg', buffer: await picture() },
      { name: 'broken.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('no picture') },
    ]);
    await expect(page.getByText('1 picture added, 1 refused.')).toBeVisible();
    await expect(page.getByText(/^broken\.jpg: /)).toBeVisible();
    await expect(page.getByAltText(`Picture 1 of ${sku}`)).toHaveJSProperty('naturalWidth', 300);
    await save(page);
    await expect(page.getByRole('row', { name: sku })).toContainText('Typed first');
    await openSection(page, 'Planograms');
    await expect(page.getByRole('row', { name: planogram })).toContainText('Ready');

    await page.getByRole('cell', { name: planogram }).click();
    await button(page, 'Archive').click();
    await page.getByRole('dialog').getByRole('button', { name: 'Archive' }).click();
    await expect(button(page, 'Restore')).toBeVisible();

    // The picture must not stay among those that other tests' shelves are named from.
    await openRecord(page, 'SKUs', sku);
    await button(page, 'Remove picture 1').click();
    await button(page, 'Remove').click();
    await expect(page.getByAltText(`Picture 1 of ${sku}`)).toHaveCount(0);
  });

  test("a visit is moved to another day, and leaves the rep's today", async ({ page }) => {
    const { api, visit } = await arrangeVisit();
    await openRecord(page, 'Visits', api.user.name);
    await fillIn(page, { Date: '2099-03-04' });
    await save(page);
    expect(await api.call(`GET /visits?date=${visit.date}`)).toEqual([]);
    await expect(page.getByRole('row', { name: api.user.name })).toContainText('4 Mar 2099');
  });

  test('an import asks about its dates, names bad cells, and never doubles', async ({ page }) => {
    const { email, visit } = await arrangeVisit();
    const file = (store: string) => ({
      name: 'visits.csv',
      text: `Round\n\nVisit date;Rep;Store name\n01/02/2099;${email};${store}`,
    });
    const preview = async (store: string) => {
      await chooseTable(page, file(store));
      await page.getByLabel('day first').check();
      await button(page, 'Show preview').click();
    };
    await openSection(page, 'Visits');
    await link(page, 'Import').click();
    expect(String(await download(page, 'CSV template'))).toContain('date,email,store');

    await preview('Nowhere');
    await expect(
      page.getByRole('row', { name: '4 Store name There is no store "Nowhere"' }),
    ).toBeVisible();
    await preview(visit.store.name);
    await expect(page.getByRole('cell', { name: '2099-02-01' })).toBeVisible();
    await button(page, 'Import visits').click();
    await expect(link(page, 'View visits')).toBeVisible();
    await preview(visit.store.name);
    await expect(page.getByRole('group', { name: '1 unchanged' })).toBeVisible();
  });

  test('dataset captures are viewed, played, accepted and downloaded', async ({ page }) => {
    const admin = await apiAs(ADMIN);
    const [skuName, name] = [unique('Oat Bar'), unique('New packs')];
    const sku = await admin.call<Named>('POST /admin/skus', {
      code: skuName,
      name: skuName,
      isOwnBrand: true,
    });
    await openSection(page, 'Worklists');
    await link(page, 'New worklist').click();
    await fillIn(page, { Name: name });
    await pick(page, 'SKU', skuName);
    await save(page);

    const {
      items: [worklist],
    } = await admin.call<{ items: Named[] }>(`GET /admin/worklists?q=${encodeURIComponent(name)}`);
    const { api } = await arrangeVisit({ worklistId: worklist.id });
    await pointCameraAt(await picture());
    const files = {
      photo: await picture(),
      video: await record(page, 'video'),
      voice: await record(page, 'audio'),
      text: Buffer.from('<b>New lid</b>'),
    };
    for (const [kind, file] of Object.entries(files)) {
      const id = randomUUID();
      await api.call('POST /captures', {
        id,
        kind,
        worklistId: worklist.id,
        skuId: sku.id,
        live: false,
        capturedAt: new Date(),
      });
      await api.call(`PUT /captures/${id}/file`, file);
    }

    await page.getByRole('cell', { name }).click();
    expect(Object.keys(unzipSync(await download(page, 'Download material')))).toHaveLength(5);
    await link(page, 'View captures').click();
    await expect(page.getByRole('article')).toHaveCount(4);
    await expect(page.getByText('<b>New lid</b>')).toBeVisible();
    for (const [player, label] of Object.entries({
      video: 'Play video',
      audio: 'Play voice note',
    })) {
      await button(page, label).click();
      await expect
        .poll(() => page.locator(player).evaluate((media: HTMLMediaElement) => media.currentTime))
        .toBeGreaterThan(0);
    }
    await button(page, 'Accept as reference').click();
    await expect(page.getByText('Reference', { exact: true })).toBeVisible();
    const { pictures } = await admin.call<SkuRecord>(`GET /admin/skus/${sku.id}`);
    expect(pictures).toMatchObject([{ source: 'dataset' }]);
    await admin.call(`DELETE /references/${pictures[0].id}`);
  });

  test('an export holds the audits that the list shows', async ({ page }) => {
    await openSection(page, 'Audits');
    await page.getByRole('combobox', { name: 'Verdict' }).click();
    await page.getByRole('option', { name: 'Fail' }).click();
    await expect(page.getByRole('cell', { name: 'fail', exact: true }).first()).toBeVisible();
    await expect(page.getByRole('cell', { name: 'pass', exact: true })).toHaveCount(0);
    const audits = String(await download(page, 'Export audits'));
    expect([audits.includes(',fail,'), audits.includes(',pass,')]).toEqual([true, false]);
    expect(String(await download(page, 'Export lines'))).toContain(',missing');
  });
});
