import { expect, test, type Page } from '@playwright/test';
import type { Audit, AuditPage, Named } from '@shelf-audit/core';
import {
  apiAs,
  arrangeAudit,
  arrangeVisit,
  button,
  openVisit,
  PASSWORD,
  photographShelf,
  sampleShelf,
  signIn,
  standAt,
  type Fieldwork,
} from './support';

const SUPERVISOR = 'supervisor@demo.example';
const METRES_PER_DEGREE = 111_195;

const entries = (page: Page) => page.getByTestId('review-entry');

async function openQueue(page: Page) {
  await signIn(page, SUPERVISOR);
  await page.getByRole('tab', { name: 'Review' }).click();
}

async function arrangeSubmission(prepare?: (audit: Audit, work: Fieldwork) => Promise<unknown>) {
  const work = await arrangeVisit();
  const audit = await arrangeAudit(work, await sampleShelf(work, /out of stock/i));
  await prepare?.(audit, work);
  await work.api.call(`POST /audits/${audit.id}/submit`);
  const reread = () => work.api.call<Audit>(`GET /audits/${audit.id}`);
  return { work, audit, reread };
}

test('check 7: a capture from 500 m away is flagged off-site in review', async ({
  page,
  context,
}) => {
  const work = await arrangeVisit();
  const { store } = work.visit;
  expect(store.radiusM).toBe(150);
  await standAt(page, { lat: store.lat + 500 / METRES_PER_DEGREE, lng: store.lng });
  await signIn(page, work.email);
  await openVisit(page, store.name);
  await photographShelf(page, await sampleShelf(work, /fully stocked/i));
  await expect(page.getByTestId('audit-state')).toHaveText('Done');
  await button(page, 'Submit').click();
  await expect(page.getByTestId('audit-state')).toHaveText('Submitted');
  await context.close();

  const desk = await context.browser()!.newPage();
  await openQueue(desk);
  const entry = entries(desk).filter({ hasText: work.api.user.name });
  await expect(entry).toContainText('Off-site');
  await entry.click();
  await expect(
    desk.getByText('Taken 500 m from the store, with GPS accurate to 5 m.'),
  ).toBeVisible();
  await desk.close();
});

test('check 9: the queue filters by distributor, and a reject needs a reason', async ({ page }) => {
  const { work, audit, reread } = await arrangeSubmission();
  const supervisor = await apiAs(SUPERVISOR);
  const { items } = await supervisor.call<AuditPage>('GET /review-queue?limit=100');
  const other = items.find(
    ({ distributor }) => distributor.id !== audit.distributor.id,
  )!.distributor;
  const entry = entries(page).filter({ hasText: work.api.user.name });
  const toggle = async (...distributors: Named[]) => {
    await page.getByRole('button', { name: /^Distributor:/ }).click();
    for (const { name } of distributors) await page.getByRole('checkbox', { name }).click();
    await button(page, 'Show audits').click();
  };
  await openQueue(page);
  await expect(entry).toBeVisible();

  await toggle(other);
  await expect(entries(page).first()).toContainText(other.name);
  await expect(entries(page).filter({ hasNotText: other.name })).toHaveCount(0);
  await toggle(other, audit.distributor);
  await expect(entry).toBeVisible();
  await expect(entries(page).filter({ hasNotText: audit.distributor.name })).toHaveCount(0);

  await entry.click();
  await button(page, 'Reject').click();
  await button(page, 'Reject audit').click();
  await expect(page.getByText('Give a reason for rejecting.')).toBeVisible();
  expect((await reread()).status).toBe('submitted');

  await page.getByLabel('Reason').fill('The top tier is cut off');
  await button(page, 'Reject audit').click();
  await expect(page).toHaveURL(/\/review/);
  await expect(entry).toHaveCount(0);
  expect(await reread()).toMatchObject({
    status: 'rejected',
    rejectReason: 'The top tier is cut off',
  });
});

test('the reviewer who comes second is told who decided', async ({ page }) => {
  const { work, audit } = await arrangeSubmission();
  const email = `second-${work.email}`;
  await work.admin.call('POST /admin/users', {
    name: 'Second Supervisor',
    email,
    password: PASSWORD,
    role: 'supervisor',
    datasetEnabled: false,
    territoryId: audit.territory.id,
    distributorIds: [audit.distributor.id],
  });
  await openQueue(page);
  await entries(page).filter({ hasText: work.api.user.name }).click();
  await expect(button(page, 'Approve')).toBeVisible();
  await (
    await apiAs(email)
  ).call(`POST /audits/${audit.id}/review`, { decision: 'reject', reason: 'Too dark' });

  await button(page, 'Approve').click();
  await expect(page.getByText('Second Supervisor has already rejected this audit.')).toBeVisible();
  await expect(page.getByTestId('audit-state')).toHaveText('Rejected');
  await expect(button(page, 'Approve')).toHaveCount(0);
});

test('approving learns from a corrected box, and the picture can be withdrawn', async ({
  page,
}) => {
  const { work, reread } = await arrangeSubmission(({ id, boxes }, { api }) => {
    const { id: boxId, skuId } = boxes.find((box) => box.skuId)!;
    return api.call(`POST /audits/${id}/corrections`, {
      edit: { action: 'rename', boxId, skuId },
      seenCorrections: 0,
    });
  });
  await openQueue(page);
  const entry = entries(page).filter({ hasText: work.api.user.name });
  await expect(entry).toContainText('Corrected');
  await entry.click();
  await button(page, 'Approve').click();

  await expect(page.getByTestId('audit-state')).toHaveText('Approved');
  await page.getByRole('button', { name: 'Withdraw the picture of' }).click();
  await button(page, 'Withdraw').click();
  await expect(page.getByText('Learned from this audit')).toHaveCount(0);
  expect((await reread()).learnedReferences).toEqual([]);
});
