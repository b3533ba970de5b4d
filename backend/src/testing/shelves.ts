import { createHash, randomUUID } from 'node:crypto';
import type { Audit, NewCapture, ShelfReading, User } from '@shelf-audit/core';
import { analyseNext } from '../services/analysis/worker';
import type { Recogniser } from '../services/pictures/recognition';
import type { TestOrg } from './fixtures';
import type { TestServer } from './server';

export const sha256Of = (bytes: Buffer): string => createHash('sha256').update(bytes).digest('hex');

/** One tier that holds these SKUs from left to right. Null is an unknown product. */
export const readingOf = (skuIds: (string | null)[]): ShelfReading => ({
  width: 400,
  height: 300,
  tierCount: 1,
  gaps: [],
  unreadable: [],
  boxes: skuIds.map((skuId, index) => ({
    skuId,
    x: index / skuIds.length,
    y: 0.2,
    w: 0.9 / skuIds.length,
    h: 0.5,
    tier: 1,
    confidence: 0.9,
    guesses: [],
    doubtful: false,
  })),
});

/** Stands in for the engine in tests that are not about recognition. */
export const cannedRecogniser = (read: (file: string) => Promise<ShelfReading>): Recogniser => ({
  prepare: async () => {},
  recognise: async (file) => ({ reading: await read(file), modelVersion: 'canned' }),
});

export async function analyseWaiting(server: TestServer, recogniser: Recogniser): Promise<void> {
  while (await analyseNext(server.ctx, recogniser));
}

/** What a phone announces for a photo taken now, at the test organisation's store. */
export const captureAt = (visitId: string, fields: Partial<NewCapture> = {}) => ({
  id: randomUUID(),
  kind: 'photo',
  visitId,
  lat: 59.91,
  lng: 10.75,
  accuracyM: 8,
  capturedAt: new Date().toISOString(),
  ...fields,
});

export interface PhotoOptions extends Partial<NewCapture> {
  by?: User;
  photo?: Buffer;
}

/** Announces and uploads a photo, on a new visit unless one is named. Gives its audit's id. */
export async function uploadPhoto(
  server: TestServer,
  org: TestOrg,
  { by = org.rep, photo = Buffer.from(randomUUID()), ...fields }: PhotoOptions = {},
): Promise<string> {
  const capture = captureAt(fields.visitId ?? (await org.addVisit({ userId: by.id })).id, fields);
  for (const [request, payload] of [
    ['POST /captures', capture],
    [`PUT /captures/${capture.id}/file`, photo],
  ] as const) {
    const reply = await server.call(by, request, payload);
    if (reply.statusCode !== 200) throw new Error(`${request}: ${reply.body}`);
  }
  return capture.id;
}

/** An audit of a shelf on which the canned engine finds `shelf`: A and B are SKUs, ? is unknown. */
export async function makeAudit(
  server: TestServer,
  org: TestOrg,
  {
    shelf = 'AAAABB',
    submit,
    ...options
  }: PhotoOptions & { shelf?: string; submit?: boolean } = {},
): Promise<Audit> {
  const id = await uploadPhoto(server, org, options);
  const skuIds = [...shelf].map((code) => ({ A: org.skuA.id, B: org.skuB.id })[code] ?? null);
  await analyseWaiting(
    server,
    cannedRecogniser(async () => readingOf(skuIds)),
  );
  const request = submit ? `POST /audits/${id}/submit` : `GET /audits/${id}`;
  return (await server.call(options.by ?? org.rep, request)).json();
}
