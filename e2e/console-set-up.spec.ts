import { execFile, spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { expect, test } from '@playwright/test';
import {
  MEASURE_DIR,
  openVisit,
  PASSWORD,
  photographShelf,
  PORT,
  signIn,
  standAt,
} from './support';
import {
  button,
  chooseTable,
  DESKTOP,
  fillIn,
  link,
  openSection,
  pick,
  save,
  signInToConsole,
} from './support/console';

const CRACKERS = path.join(MEASURE_DIR, 'crackers');
const CLI = ['--import', 'tsx', 'backend/src/cli/main.ts'];
const OWN_PORT = String(Number(PORT) + 1);
const BASE_URL = `http://127.0.0.1:${OWN_PORT}`;
const [ADMIN, REP] = ['admin@brand.example', 'rep@brand.example'];
const STORE = { name: 'Harbour Street', lat: 59.9111, lng: 10.7528 };

test.skip(!existsSync(CRACKERS), `The real shelf photos are not in ${MEASURE_DIR}.`);
test.use({ baseURL: BASE_URL, viewport: DESKTOP });

let dataDir: string;
let server: ChildProcess | undefined;
let adminPassword: string;

test.beforeAll('a production install with one empty organisation', async () => {
  dataDir = await mkdtemp(path.join(tmpdir(), 'shelf-audit-set-up-'));
  const env = {
    ...process.env,
    DATA_DIR: dataDir,
    PORT: OWN_PORT,
    DATABASE_URL: '',
    MEDIA_DIR: '',
    ADMIN_PASSWORD: '',
  };
  const { stdout } = await promisify(execFile)(
    'node',
    [...CLI, 'create-org', 'Cracker Brand', '--admin-email', ADMIN],
    { env },
  );
  adminPassword = /Password.*: (\S+)/.exec(stdout)![1];
  server = spawn('node', [...CLI, 'serve'], { env, stdio: ['ignore', 'ignore', 'inherit'] });
  const isUp = () =>
    fetch(`${BASE_URL}/health`).then(
      (reply) => reply.ok,
      () => false,
    );
  await expect.poll(isUp, { timeout: 120_000 }).toBe(true);
});

test.afterAll(async () => {
  if (server?.kill()) await once(server, 'exit');
  await rm(dataDir, { recursive: true, force: true });
});

test('an empty organisation is set up in the console alone, and its rep gets a verdict on a real photo', async ({
  page,
}) => {
  test.slow();
  const startStep = async (name: string) => {
    await openSection(page, 'Overview');
    await link(page, name).click();
  };
  await signInToConsole(page, ADMIN, adminPassword);
  await expect(page.getByRole('heading', { name: 'Get to your first verdict' })).toBeVisible();

  await test.step('the catalogue', async () => {
    await startStep('Import SKUs');
    await chooseTable(page, path.join(CRACKERS, 'catalog/skus.csv'));
    await expect(page.getByRole('group', { name: '11 new' })).toBeVisible();
    await button(page, 'Import SKUs').click();
    await expect(link(page, 'View SKUs')).toBeVisible();

    await startStep('Add pictures');
    await page.getByLabel('Choose a folder').setInputFiles(path.join(CRACKERS, 'catalog'));
    await expect(page.getByText('12 pictures added.')).toBeVisible();
  });

  await test.step('the planogram', async () => {
    await startStep('Import planograms');
    await chooseTable(page, path.join(CRACKERS, 'planogram-out-of-stock.csv'));
    await page.getByLabel('The top shelf').check();
    await fillIn(page, { 'Planogram name': 'Crackers' });
    await button(page, 'Show preview').click();
    await button(page, 'Import planograms').click();
    await link(page, 'View planograms').click();
    await expect(page.getByRole('row', { name: /Crackers 6 11 53/ })).toContainText('Ready');
  });

  await test.step('a store, a rep and a visit', async () => {
    await openSection(page, 'Stores');
    await link(page, 'New store').click();
    await fillIn(page, {
      Name: STORE.name,
      Chain: 'Example Mart',
      Latitude: `${STORE.lat}`,
      Longitude: `${STORE.lng}`,
    });
    for (const [label, name] of [
      ['Territory', 'North'],
      ['Distributor', 'Wholesale'],
    ]) {
      const created = page.waitForResponse((reply) => reply.request().method() === 'POST');
      await pick(page, label, name);
      await created;
      await expect(page.getByRole('combobox', { name: label })).toHaveValue(name);
    }
    await save(page);

    await startStep('New user');
    await fillIn(page, { Name: 'First Rep', Email: REP, Password: PASSWORD });
    await save(page);

    await startStep('New visit');
    await pick(page, 'User', 'First Rep');
    await pick(page, 'Store', STORE.name);
    await pick(page, 'Planogram', 'Crackers');
    await save(page);
    await openSection(page, 'Overview');
    await expect(page.getByRole('heading', { name: 'You are set up' })).toBeVisible();
  });

  await test.step("the rep's verdict", async () => {
    const phone = await page.context().newPage();
    await phone.setViewportSize({ width: 390, height: 844 });
    await standAt(phone, STORE);
    await signIn(phone, REP);
    await openVisit(phone, STORE.name);
    await photographShelf(phone, await readFile(path.join(CRACKERS, 'photos/bay.jpg')));
    await expect(phone.getByTestId('verdict')).toHaveText('FAIL', { timeout: 120_000 });
    await expect(phone.getByTestId('sku-line-oat-yoghurt')).toContainText(/missing/i);
    await expect(phone.getByTestId('sku-line-ritz-original')).not.toContainText(/missing/i);
    expect(
      parseFloat((await phone.getByTestId('figure-compliance').innerText()).match(/[\d.]+%/)![0]),
    ).toBeGreaterThan(80);
  });

  await openSection(page, 'Audits');
  await expect(page.getByRole('row', { name: STORE.name })).toContainText('fail');
});
