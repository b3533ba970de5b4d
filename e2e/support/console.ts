import { readFile } from 'node:fs/promises';
import { expect, type Page } from '@playwright/test';
import { PASSWORD } from './settings';

export const DESKTOP = { width: 1360, height: 860 };

export const button = (page: Page, name: string) => page.getByRole('button', { name, exact: true });

export const link = (page: Page, name: string) => page.getByRole('link', { name, exact: true });

export async function signInToConsole(
  page: Page,
  email: string,
  password = PASSWORD,
): Promise<void> {
  await page.goto('/console/');
  await fillIn(page, { Email: email, Password: password });
  await button(page, 'Sign in').click();
}

export const openSection = (page: Page, name: string): Promise<void> =>
  page.getByRole('navigation').getByRole('link', { name, exact: true }).click();

export async function fillIn(page: Page, fields: Record<string, string>): Promise<void> {
  for (const [label, value] of Object.entries(fields))
    await page.getByLabel(label, { exact: true }).last().fill(value);
}

/** Types into the last picker with this label, and takes the option that holds the text. */
export async function pick(page: Page, label: string, text: string): Promise<void> {
  await page.getByRole('combobox', { name: label, exact: true }).last().fill(text);
  await page.getByRole('option', { name: text }).first().click();
}

export async function save(page: Page): Promise<void> {
  const form = page.url();
  await button(page, 'Save').click();
  await expect(page).not.toHaveURL(form);
}

export const chooseTable = (
  page: Page,
  file: string | { name: string; text: string },
): Promise<void> =>
  page
    .getByLabel('Choose a CSV or XLSX file')
    .setInputFiles(
      typeof file === 'string'
        ? file
        : { name: file.name, mimeType: 'text/csv', buffer: Buffer.from(file.text) },
    );

export async function download(page: Page, name: string): Promise<Buffer> {
  const [file] = await Promise.all([page.waitForEvent('download'), button(page, name).click()]);
  return readFile(await file.path());
}
