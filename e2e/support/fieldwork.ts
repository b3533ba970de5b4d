import { randomUUID } from 'node:crypto';
import { expect } from '@playwright/test';
import {
  isAwaitingAnalysis,
  type Audit,
  type Named,
  type NewCapture,
  type Visit,
} from '@shelf-audit/core';
import { format } from 'date-fns';
import { apiAs, type Api } from './api';
import { PASSWORD } from './settings';

export interface Fieldwork {
  email: string;
  api: Api;
  admin: Api;
  visit: Visit;
}

const today = () => format(new Date(), 'yyyy-MM-dd');

/**
 * A new rep of the demo organisation with one visit today, so that no test sees another's work.
 * Its store and its one audit task are those of the demo rep's first visit.
 */
export async function arrangeVisit(
  options: { planogramId?: string; worklistId?: string } = {},
): Promise<Fieldwork> {
  const admin = await apiAs('admin@demo.example');
  const [model] = await (
    await apiAs('rep@demo.example')
  ).call<Visit[]>(`GET /visits?date=${today()}`);
  const email = `rep-${randomUUID()}@demo.example`;
  const rep = await admin.call<Named>('POST /admin/users', {
    name: `Test Rep ${email.slice(4, 8)}`,
    email,
    password: PASSWORD,
    role: 'rep',
    datasetEnabled: true,
    territoryId: model.store.territoryId,
    distributorIds: [model.store.distributorId],
  });
  const { id } = await admin.call<Visit>('POST /admin/visits', {
    userId: rep.id,
    storeId: model.storeId,
    date: today(),
    tasks: [
      { type: 'audit', targetId: options.planogramId ?? model.planograms[0].id },
      ...(options.worklistId ? [{ type: 'dataset', targetId: options.worklistId }] : []),
    ],
  });
  const api = await apiAs(email);
  return { email, api, admin, visit: await api.call<Visit>(`GET /visits/${id}`) };
}

/** The drawn demo shelf of the visit's planogram whose name matches. */
export async function sampleShelf({ api, visit }: Fieldwork, name: RegExp): Promise<Buffer> {
  const samples = await api.call<{ name: string; url: string }[]>(
    `GET /sample-shelves?planogramId=${visit.planograms[0].id}`,
  );
  const sample = samples.find((each) => name.test(each.name));
  if (!sample)
    throw new Error(`No sample shelf is named ${name}: ${samples.map((each) => each.name)}`);
  return api.download(sample.url);
}

/** Uploads a photo for the visit's audit task, as if taken in the store, and waits for its analysis. */
export async function arrangeAudit(
  { api, visit }: Fieldwork,
  photo: Buffer,
  capture: Partial<NewCapture> = {},
): Promise<Audit> {
  const id = randomUUID();
  const { lat, lng } = visit.store;
  const capturedAt = new Date().toISOString();
  await api.call('POST /captures', {
    id,
    kind: 'photo',
    visitId: visit.id,
    lat,
    lng,
    accuracyM: 5,
    capturedAt,
    ...capture,
  });
  await api.call(`PUT /captures/${id}/file`, photo);
  const read = () => api.call<Audit>(`GET /audits/${id}`);
  await expect.poll(async () => isAwaitingAnalysis((await read()).status)).toBe(false);
  return read();
}
