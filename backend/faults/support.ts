import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import type { Audit, AuditPage, Receipt } from '@shelf-audit/core';
import { once, retry } from 'es-toolkit';
import { expect } from 'vitest';
import { BREAKFAST_BAY, drawShelf } from '../src/demo/art';
import { sha256Of } from '../src/testing';
import { distinctCopy, type Installation } from '../src/testing/installation';
import type { Phone } from '../src/testing/phone';
import type { Command } from '../src/testing/processes';

const drawn = once(() => drawShelf(BREAKFAST_BAY, { longEdgePx: 1500 }));

export const newPhoto = async (): Promise<Buffer> => distinctCopy((await drawn()).photo);

/** Sends a new photo as the app's outbox does: again and again, until it has a receipt. */
export async function deliver(site: Installation, phone: Phone): Promise<Receipt> {
  const [capture, photo] = [site.newCapture(), await newPhoto()];
  return retry(() => phone.upload(capture, photo), { retries: 600, delay: 200 });
}

/** Sends half of a photo, and returns once the server is writing it. The rest never follows. */
export async function stallUpload(site: Installation, phone: Phone) {
  const [capture, photo] = [site.newCapture(), await newPhoto()];
  const incoming = () => readdirSync(path.join(site.dir, 'media/incoming')).length;
  const before = incoming();
  await phone.json('POST /captures', capture);
  const half = new ReadableStream({
    start: (body) => body.enqueue(photo.subarray(0, photo.length / 2)),
  });
  const outcome = phone.send(`PUT /captures/${capture.id}/file`, half).then(
    (reply) => reply.status,
    () => 'cut off',
  );
  await expect.poll(incoming).toBeGreaterThan(before);
  return { outcome, sendAgain: () => phone.upload(capture, photo) };
}

/** Returns while one of the rep's photos is being analysed. */
export async function duringAnalysis(phone: Phone): Promise<void> {
  const busy = async () => (await phone.json<AuditPage>('GET /audits?status=analysing')).items;
  await expect.poll(busy).not.toEqual([]);
}

export const childrenOf = ({ pid }: Pick<Command, 'pid'>): number[] =>
  readFileSync(`/proc/${pid}/task/${pid}/children`, 'utf8').split(' ').filter(Boolean).map(Number);

/** Each receipt has one audit, with a verdict and the very bytes sent, and there are no others. */
export async function expectOneAuditEach(phone: Phone, receipts: Receipt[]): Promise<void> {
  for (const receipt of receipts) {
    const audit: Audit = await phone.result(receipt.id);
    expect(audit).toMatchObject({ status: 'done', verdict: 'pass' });
    const original = await phone.send(`GET ${receipt.remoteUrl}`);
    expect(sha256Of(Buffer.from(await original.arrayBuffer()))).toBe(receipt.sha256);
  }
  const { items } = await phone.json<AuditPage>('GET /audits?limit=100');
  expect(items.map(({ id }) => id).sort()).toEqual(receipts.map(({ id }) => id).sort());
}
