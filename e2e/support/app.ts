import { expect, type Locator, type Page } from '@playwright/test';
import type { Position } from '@shelf-audit/core';
import { pointCameraAt } from './browser';
import { PASSWORD } from './settings';

export const button = (within: Page | Locator, name: string | RegExp): Locator =>
  within.getByRole('button', { name, exact: true });

export async function signIn(page: Page, email: string, password = PASSWORD): Promise<void> {
  await page.goto('/app/');
  await page.getByLabel('Email', { exact: true }).fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await page.getByRole('button', { name: 'Sign in' }).click();
  await expect(page).toHaveURL(/\/today/);
}

export const standAt = (page: Page, { lat, lng }: Position): Promise<void> =>
  page.context().setGeolocation({ latitude: lat, longitude: lng, accuracy: 5 });

/** From Today. */
export async function openVisit(page: Page, storeName: string): Promise<void> {
  await page.getByRole('button', { name: storeName }).first().click();
  await expect(page).toHaveURL(/\/visit\//);
}

/** From a visit, through the fake camera, to the result screen. */
export async function photographShelf(page: Page, jpeg: Buffer): Promise<void> {
  await pointCameraAt(jpeg);
  await page.getByRole('button', { name: 'Start capture' }).first().click();
  await page.getByRole('button', { name: 'Take photo' }).click();
  await expect(page).toHaveURL(/\/audit\//);
}
