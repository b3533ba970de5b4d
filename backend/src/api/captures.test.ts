import { randomUUID } from 'node:crypto';
import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { Readable } from 'node:stream';
import { LIMITS } from '@shelf-audit/core';
import { eq } from 'drizzle-orm';
import sharp from 'sharp';
import { afterAll, beforeAll, beforeEach, describe, expect, it, vi } from 'vitest';
import { planograms, visits } from '../db/schema';
import {
  analyseWaiting,
  cannedRecogniser,
  captureAt,
  makeAudit,
  makeOrg,
  readingOf,
  sha256Of,
  startTestServer,
  type TestOrg,
  type TestServer,
} from '../testing';

let server: TestServer;
let org: TestOrg;
let photo: Buffer;

beforeAll(async () => {
  server = await startTestServer();
  const create = { width: 400, height: 300, channels: 3, background: 'teal' } as const;
  photo = await sharp({ create }).jpeg().toBuffer();
});
beforeEach(async () => {
  await analyse();
  org = await makeOrg(server.ctx.db);
});
afterAll(() => server.close());

const announce = (capture, user = org.rep) => server.call(user, 'POST /captures', capture);
const upload = (id, bytes = photo, headers = {}) =>
  server.call(org.rep, `PUT /captures/${id}/file`, bytes, headers);
const audit = async (id) => (await server.call(org.rep, `GET /audits/${id}`)).json();
const announced = async (fields = {}) => (await announce(captureAt(org.visit.id, fields))).json();
const leftovers = () => readdirSync(path.join(server.ctx.media.root, 'incoming'));

async function analyse() {
  const read = vi.fn(async () => readingOf([org.skuA.id]));
  await analyseWaiting(server, cannedRecogniser(read));
  return read.mock.calls.length;
}

describe('announcing', () => {
  it("makes a queued audit with the capture's id, for the visit's only planogram", async () => {
    const { id, auditId, remoteUrl } = await announced();
    expect([auditId, remoteUrl]).toEqual([id, null]);
    expect(await audit(id)).toMatchObject({ status: 'queued', planogramId: org.planogram.id });
    expect(await analyse()).toBe(0);
  });

  it('asks which planogram when the visit has two', async () => {
    const other = await org.addPlanogram();
    const tasks = [...org.visit.tasks, { ...org.visit.tasks[0], planogramId: other.id }];
    const visit = await org.addVisit({ tasks });
    expect((await announce(captureAt(visit.id))).json().message).toMatch(/which planogram/);
  });

  it("refuses a colleague's visit, and another organisation's planogram", async () => {
    const stranger = await makeOrg(server.ctx.db);
    expect((await announce(captureAt(org.visit.id), org.supervisor)).statusCode).toBe(403);
    expect((await announce(captureAt(stranger.visit.id))).statusCode).toBe(404);
    const foreign = captureAt(org.visit.id, { planogramId: stranger.planogram.id });
    expect((await announce(foreign)).statusCode).toBe(404);
  });

  it("does not hand over someone else's capture that has the same id", async () => {
    const { id } = await announced();
    const stranger = await makeOrg(server.ctx.db);
    const reply = await announce(captureAt(stranger.visit.id, { id }), stranger.rep);
    expect(reply.json().code).toBe('id_taken');
  });

  it('check 7: flags a photo taken 500 m from a store with a radius of 150 m', async () => {
    const far = await audit((await announced({ lat: 59.91 + 500 / 111_195 })).id);
    expect(far.offSite).toBe(true);
    expect(far.distanceM).toBeCloseTo(500, 0);
    expect((await audit((await announced({ lat: 59.911 })).id)).offSite).toBe(false);
  });
});

describe('uploading', () => {
  it('keeps the original byte for byte and gives a receipt', async () => {
    const { id } = await announced({ sha256: sha256Of(photo) });
    const receipt = (await upload(id)).json();
    expect(receipt).toMatchObject({ id, sha256: sha256Of(photo), bytes: photo.length });
    const original = await server.call(org.rep, `GET ${receipt.remoteUrl}`);
    expect(original.rawPayload.equals(photo)).toBe(true);
    const part = await server.call(org.rep, `GET ${receipt.remoteUrl}`, undefined, {
      range: 'bytes=0-9',
    });
    expect([part.statusCode, part.rawPayload.length]).toEqual([206, 10]);
  });

  it.each(['application/json', 'text/plain', 'multipart/form-data; boundary=x', 'image/png', '?'])(
    'tells the type from the bytes when they are labelled %s',
    async (label) => {
      const { id } = await announced();
      expect((await upload(id, photo, { 'content-type': label })).statusCode).toBe(200);
      const original = await server.call(org.rep, `GET /captures/${id}/file`);
      expect(original.headers['content-type']).toBe('image/jpeg');
    },
  );

  it('never serves an upload as a page', async () => {
    const { id } = await announced();
    await upload(id, Buffer.from('<html><script>1</script></html>'), {
      'content-type': 'text/html',
    });
    const original = await server.call(org.rep, `GET /captures/${id}/file`);
    expect(original.headers['content-type']).toBe('application/octet-stream');
  });

  it('ends in one audit and one analysis, however often and however at once it is repeated', async () => {
    const capture = captureAt(org.visit.id);
    const send = async () => [await announce(capture), await upload(capture.id)];
    const replies = [...(await Promise.all([send(), send(), send()])).flat()];
    expect(await analyse()).toBe(1);
    replies.push(...(await send()));
    expect(await analyse()).toBe(0);
    expect(replies.map((reply) => reply.statusCode)).toEqual(Array(8).fill(200));
    expect(replies.at(-2).json().remoteUrl).toBe(`/captures/${capture.id}/file`);
    expect((await server.call(org.rep, 'GET /audits')).json().items).toHaveLength(1);
  });

  it('refuses a damaged file, and takes the whole one afterwards', async () => {
    const { id } = await announced({ sha256: sha256Of(photo) });
    expect((await upload(id, photo.subarray(0, 100))).json().code).toBe('checksum_mismatch');
    expect(leftovers()).toEqual([]);
    expect(await analyse()).toBe(0);
    expect((await upload(id)).statusCode).toBe(200);
  });

  it('never replaces a stored file', async () => {
    const { id } = await announced();
    await upload(id);
    expect((await upload(id, Buffer.from('other'))).json().code).toBe('file_differs');
  });

  it('refuses an empty file and an unannounced one', async () => {
    expect((await upload((await announced()).id, Buffer.alloc(0))).json().message).toMatch(/empty/);
    expect((await upload(randomUUID())).statusCode).toBe(404);
  });

  it.each([
    ['states its length', () => Buffer.alloc(LIMITS.fileBytes.photo + 1)],
    ['does not', () => Readable.from(Array(41).fill(Buffer.alloc(2 ** 20)))],
  ])('fails the audit of a photo over the limit that %s', async (_name, body) => {
    const { id } = await announced();
    expect((await upload(id, body())).statusCode).toBe(413);
    expect(leftovers()).toEqual([]);
    expect(await audit(id)).toMatchObject({
      status: 'failed',
      failureReason: 'The file is larger than the limit of 40 MB.',
      can: { retry: false, retake: true },
    });
  });

  it('answers 507 when the disk is full, and takes the file later', async () => {
    const { id } = await announced();
    const full = Object.assign(new Error('no space left on device'), { code: 'ENOSPC' });
    vi.spyOn(server.ctx.media, 'keep').mockRejectedValueOnce(full);
    vi.spyOn(console, 'error').mockImplementationOnce(() => {});
    expect((await upload(id)).statusCode).toBe(507);
    expect(await analyse()).toBe(0);
    expect((await upload(id)).statusCode).toBe(200);
    expect(await analyse()).toBe(1);
  });
});

describe('a capture that waited on the phone', () => {
  it('lands although its visit was cancelled and its planogram edited and archived', async () => {
    const { db } = server.ctx;
    const items = [{ skuId: org.skuA.id, expectedFacings: 2, tier: 1 }];
    const archivedAt = new Date();
    await db
      .update(planograms)
      .set({ items, archivedAt })
      .where(eq(planograms.id, org.planogram.id));
    await db.update(visits).set({ tasks: [], archivedAt }).where(eq(visits.id, org.visit.id));
    const scored = await makeAudit(server, org, {
      visitId: org.visit.id,
      planogramId: org.planogram.id,
      retakeOf: randomUUID(),
      shelf: 'AA',
    });
    expect(scored).toMatchObject({ status: 'done', verdict: 'pass', items });
  });

  it('does not bring back an audit that was deleted', async () => {
    const capture = captureAt(org.visit.id);
    await announce(capture);
    await upload(capture.id);
    await server.call(org.rep, `DELETE /audits/${capture.id}`);
    expect((await announce(capture)).statusCode).toBe(410);
    expect((await upload(capture.id)).statusCode).toBe(410);
    expect(await analyse()).toBe(0);
    expect((await server.call(org.rep, `GET /audits/${capture.id}`)).statusCode).toBe(404);
    expect((await server.call(org.rep, `GET /captures/${capture.id}/file`)).statusCode).toBe(404);
  });
});

it('removes a photo from the disk with the last audit that has it', async () => {
  const [first, second] = [
    await makeAudit(server, org, { photo }),
    await makeAudit(server, org, { photo }),
  ];
  const file = server.ctx.media.path('captures', org.orgId, sha256Of(photo));
  await server.call(org.rep, `DELETE /audits/${first.id}`);
  expect(existsSync(file)).toBe(true);
  await server.call(org.rep, `DELETE /audits/${second.id}`);
  expect(existsSync(file)).toBe(false);
});

describe('dataset material', () => {
  const note = (fields = {}) =>
    captureAt(null, { kind: 'text', worklistId: org.worklist.id, skuId: org.skuA.id, ...fields });

  it('needs the dataset flag', async () => {
    expect((await announce(note(), org.supervisor)).statusCode).toBe(403);
  });

  it('makes no audit, and is seen by its author and administrators alone', async () => {
    const { id, auditId } = (await announce(note())).json();
    expect(auditId).toBeNull();
    const { remoteUrl } = (await upload(id, Buffer.from('New red pack'))).json();
    const statusFor = async (user) => (await server.call(user, `GET ${remoteUrl}`)).statusCode;
    expect(await Promise.all([org.rep, org.admin, org.supervisor].map(statusFor))).toEqual([
      200, 200, 403,
    ]);
  });

  it.each(['photo', 'video', 'voice'])(
    'is refused if it is not the %s it claims to be',
    async (kind) => {
      const { id } = (await announce(note({ kind }))).json();
      expect((await upload(id, Buffer.from('plain words'))).statusCode).toBeOneOf([415, 422]);
      expect((await server.call(org.rep, `GET /captures/${id}/file`)).statusCode).toBe(404);
    },
  );
});
