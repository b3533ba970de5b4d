import { randomUUID } from 'node:crypto';
import { and, eq } from 'drizzle-orm';
import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { audits, planograms, skus } from '../db/schema';
import { makeAudit, makeOrg, startTestServer, type TestOrg, type TestServer } from '../testing';

let server: TestServer;
let org: TestOrg;

beforeAll(async () => void (server = await startTestServer()));
beforeEach(async () => void (org = await makeOrg(server.ctx.db)));
afterAll(() => server.close());

const get = async (url, user = org.rep) => (await server.call(user, `GET ${url}`)).json();
const reload = ({ id }, user = org.rep) => get(`/audits/${id}`, user);
const correct = (audit, edit, user = org.rep) =>
  server.call(user, `POST /audits/${audit.id}/corrections`, {
    edit,
    seenCorrections: audit.corrections.length,
  });
const asB = (boxId) => ({ action: 'rename', boxId, skuId: org.skuB.id });

describe('the result', () => {
  it('check 4: A 4 of 4 and B 0 of 2 is 66.7%, FAIL, with B missing', async () => {
    const audit = await makeAudit(server, org, { shelf: 'AAAA?' });
    expect(audit).toMatchObject({ status: 'done', verdict: 'fail', sosPct: 80, osaPct: 50 });
    expect(audit.compliancePct).toBeCloseTo(66.7, 1);
    expect(audit.lines[0]).toEqual({
      skuId: org.skuB.id,
      expected: 2,
      found: 0,
      status: 'missing',
    });
    expect(audit.insights.fixes[0].text).toMatch(/Add 2 facings of Product B/);
  });

  it('keeps the planogram and SKUs that it was scored with, through a correction too', async () => {
    const audit = await makeAudit(server, org, { shelf: 'AAAAB?' });
    const { db } = server.ctx;
    const items = [{ skuId: org.skuA.id, expectedFacings: 40, tier: 1 }];
    await db
      .update(planograms)
      .set({ items, passThreshold: 100, name: 'New' })
      .where(eq(planograms.orgId, org.orgId));
    await db.update(skus).set({ isOwnBrand: true, name: 'New' }).where(eq(skus.orgId, org.orgId));
    expect(await reload(audit)).toEqual(audit);
    const corrected = (await correct(audit, asB(6))).json();
    expect(corrected).toMatchObject({ compliancePct: 100, sosPct: audit.sosPct, skus: audit.skus });
  });

  it('can be deleted until it is submitted', async () => {
    const [draft, sent] = [
      await makeAudit(server, org),
      await makeAudit(server, org, { submit: true }),
    ];
    expect([draft.can.delete, sent.can.delete]).toEqual([true, false]);
    expect((await server.call(org.supervisor, `DELETE /audits/${draft.id}`)).statusCode).toBe(403);
    expect((await server.call(org.rep, `DELETE /audits/${draft.id}`)).statusCode).toBe(200);
    expect((await server.call(org.rep, `DELETE /audits/${sent.id}`)).statusCode).toBe(409);
    expect((await server.call(org.rep, `POST /audits/${sent.id}/submit`)).json()).toEqual(sent);
  });
});

describe('corrections', () => {
  it("score again, keep the machine's result and say who changed what", async () => {
    const audit = await makeAudit(server, org, { shelf: 'AAAA??' });
    const passing = (await correct(audit, asB(5))).json();
    expect(passing).toMatchObject({
      verdict: 'pass',
      corrected: true,
      verdictChangedByHand: true,
      machine: { verdict: 'fail', boxes: audit.boxes, lines: audit.lines },
      corrections: [{ action: 'rename', boxId: 5, toSkuId: org.skuB.id, by: { id: org.rep.id } }],
    });

    const failing = (await correct(passing, { action: 'remove', boxId: 5 })).json();
    expect(failing).toMatchObject({
      verdict: 'fail',
      verdictChangedByHand: false,
      machine: passing.machine,
    });

    const extra = await org.addSku('C');
    const rect = { x: 0.1, y: 0.75, w: 0.1, h: 0.2 };
    const added = (await correct(failing, { action: 'add', rect, skuId: extra.id })).json();
    expect(added.lines.at(-1)).toMatchObject({ skuId: extra.id, status: 'extra' });
    expect(added.skus.map((sku) => sku.code)).toEqual(['A', 'B', 'C']);
  });

  it("refuse a repeated edit, an unknown box and another organisation's SKU", async () => {
    const audit = await makeAudit(server, org);
    const { skuA: foreign } = await makeOrg(server.ctx.db);
    expect((await correct(audit, asB(99))).statusCode).toBe(404);
    expect((await correct(audit, { ...asB(1), skuId: foreign.id })).statusCode).toBe(404);
    const replies = await Promise.all([correct(audit, asB(1)), correct(audit, asB(1))]);
    expect(replies.map((reply) => reply.statusCode).sort()).toEqual([200, 409]);
  });

  it("are the rep's before submitting, and the reviewer's after", async () => {
    const audit = await makeAudit(server, org);
    expect((await correct(audit, asB(1), org.supervisor)).statusCode).toBe(409);
    await server.call(org.rep, `POST /audits/${audit.id}/submit`);
    expect((await correct(audit, asB(1))).statusCode).toBe(409);
    expect((await correct(audit, asB(1), org.supervisor)).json().corrections[0].by.id).toBe(
      org.supervisor.id,
    );
  });
});

describe('retakes', () => {
  const inTrend = async () =>
    (
      await server.ctx.db
        .select()
        .from(audits)
        .where(and(eq(audits.orgId, org.orgId), eq(audits.inTrend, true)))
    ).map(({ id }) => id);

  it("link to the task's latest audit, and only the newest counts in trends", async () => {
    const before = await makeAudit(server, org, { visitId: org.visit.id, shelf: 'AAAA' });
    const after = await makeAudit(server, org, { visitId: org.visit.id });
    expect(after.previous).toMatchObject({ id: before.id, verdict: 'fail' });
    expect(await reload(before)).toMatchObject({ replacedBy: after.id, can: { retake: false } });
    expect(await inTrend()).toEqual([after.id]);

    await server.call(org.rep, `DELETE /audits/${after.id}`);
    expect((await reload(before)).replacedBy).toBeNull();
    expect(await inTrend()).toEqual([before.id]);
  });

  it('go by when the photos were taken, not by when they arrived', async () => {
    const newer = await makeAudit(server, org, { visitId: org.visit.id });
    const older = await makeAudit(server, org, {
      visitId: org.visit.id,
      capturedAt: '2026-01-01T10:00:00Z',
    });
    expect(older.replacedBy).toBe(newer.id);
    expect(await inTrend()).toEqual([newer.id]);
  });

  it('may follow a rejection on a later visit', async () => {
    const first = await makeAudit(server, org, { visitId: org.visit.id, submit: true });
    await server.call(org.supervisor, `POST /audits/${first.id}/review`, {
      decision: 'reject',
      reason: 'Blurred',
    });
    expect(await inTrend()).toEqual([]);
    const later = await org.addVisit({ storeId: org.store.id, date: '2099-01-01' });
    const second = await makeAudit(server, org, { visitId: later.id, retakeOf: first.id });
    expect(second.previous.id).toBe(first.id);
    expect((await reload(first)).replacedBy).toBe(second.id);
  });

  it("cannot name a colleague's audit", async () => {
    const theirs = await makeAudit(server, org, { by: org.supervisor });
    expect((await makeAudit(server, org, { retakeOf: theirs.id })).previous).toBeNull();
  });
});

describe('history', () => {
  const ids = async (query) => (await get(`/audits?${query}`)).items.map(({ id }) => id);

  it('pages through audits of the same instant with none missed or doubled', async () => {
    const made = [];
    for (let count = 0; count < 5; count++)
      made.push((await makeAudit(server, org, { capturedAt: '2026-02-01T10:00:00.123Z' })).id);
    const seen = [];
    for (let cursor = ''; cursor !== null;) {
      const page = await get(`/audits?limit=2&cursor=${cursor}`);
      seen.push(...page.items.map(({ id }) => id));
      cursor = page.nextCursor;
      await makeAudit(server, org);
    }
    expect(seen).toEqual(made.sort().reverse());
  });

  it("filters one's own audits by date, store and verdict", async () => {
    const old = await makeAudit(server, org, { capturedAt: '2026-02-01T10:00:00Z', shelf: 'A' });
    const here = await makeAudit(server, org, { visitId: org.visit.id });
    await makeAudit(server, org, { by: org.supervisor });
    expect(await ids('')).toEqual([here.id, old.id]);
    expect(await ids('from=2026-02-01T00:00:00Z&to=2026-02-02T00:00:00Z')).toEqual([old.id]);
    expect(await ids(`storeId=${org.store.id}`)).toEqual([here.id]);
    expect(await ids('verdict=fail')).toEqual([old.id]);
    expect((await get('/filter-choices')).stores).toHaveLength(2);
  });

  it.each([
    'cursor=nonsense',
    `cursor=0000-01-01T00:00:00Z_${randomUUID()}`,
    'limit=1000',
    'from=monday',
  ])('refuses %s', async (query) => expect((await get(`/audits?${query}`)).code).toBe('invalid'));
});
