import { afterAll, afterEach, beforeAll, beforeEach, describe, expect, it, vi } from 'vitest';
import {
  analyseWaiting,
  cannedRecogniser,
  captureAt,
  makeAudit,
  makeOrg,
  readingOf,
  startTestServer,
  today,
  uploadPhoto,
  type TestOrg,
  type TestServer,
} from '../testing';

let server: TestServer;
let org: TestOrg;

beforeAll(async () => void (server = await startTestServer()));
beforeEach(async () => void (org = await makeOrg(server.ctx.db)));
afterEach(() => void vi.useRealTimers());
afterAll(() => server.close());

const get = async (url, user = org.rep) => (await server.call(user, `GET ${url}`)).json();
const complete = (id = org.visit.id) => server.call(org.rep, `POST /visits/${id}/complete`);
const statusOf = async (id) => (await get(`/audits/${id}`)).status;
const analyse = () =>
  analyseWaiting(
    server,
    cannedRecogniser(async () => readingOf([org.skuA.id])),
  );

describe('the day', () => {
  it('check 1: lists a planned visit with 0 of 1 tasks, and all that its screen shows', async () => {
    expect(await get(`/visits?date=${today()}`)).toMatchObject([
      {
        id: org.visit.id,
        status: 'planned',
        tasks: [{ type: 'audit', done: false, auditId: null }],
        store: { name: 'Corner Store' },
        planograms: [{ name: 'Main bay' }],
        skus: [{ code: 'A', refImageUrl: null }, { code: 'B' }],
      },
    ]);
  });

  it("is in order, without cancelled visits, other days' or other people's", async () => {
    const first = await org.addVisit({ order: 0 });
    await org.addVisit({ archivedAt: new Date() });
    await org.addVisit({ date: '2020-01-01' });
    await org.addVisit({ userId: org.supervisor.id });
    const ids = (await get(`/visits?date=${today()}`)).map((visit) => visit.id);
    expect(ids).toEqual([first.id, org.visit.id]);
  });

  it("counts a visit as missed once its day is over in the store's time zone", async () => {
    vi.useFakeTimers({ toFake: ['Date'], now: new Date('2026-03-10T14:00:00Z') });
    const statusIn = async (timeZone) => {
      const store = await org.addStore({ timeZone });
      const visit = await org.addVisit({ storeId: store.id, date: '2026-03-10' });
      return (await get(`/visits/${visit.id}`)).status;
    };
    expect(await statusIn('Pacific/Auckland')).toBe('missed');
    expect(await statusIn('America/Los_Angeles')).toBe('planned');
  });

  it('marks a task done by its capture, and open again when that is deleted', async () => {
    const { id } = await makeAudit(server, org, { visitId: org.visit.id });
    const url = `/visits/${org.visit.id}`;
    expect(await get(url)).toMatchObject({
      status: 'in_progress',
      tasks: [{ done: true, auditId: id }],
    });
    await server.call(org.rep, `DELETE /audits/${id}`);
    expect(await get(url)).toMatchObject({ status: 'planned', tasks: [{ done: false }] });
  });
});

describe('completing', () => {
  it('needs every required task, and no optional one', async () => {
    const dataset = { type: 'dataset', planogramId: null, worklistId: org.worklist.id };
    const tasks = [
      { ...org.visit.tasks[0], required: false },
      { ...dataset, required: true },
    ];
    const visit = await org.addVisit({ tasks });
    expect((await complete(visit.id)).json().code).toBe('tasks_open');
    const note = { kind: 'text', worklistId: org.worklist.id, skuId: org.skuA.id };
    await server.call(org.rep, 'POST /captures', captureAt(visit.id, note));
    expect((await complete(visit.id)).json()).toMatchObject({
      status: 'completed',
      tasks: [{ done: false }, { done: true, auditId: null }],
    });
  });

  it("submits only a task's latest audit, also one that finishes later", async () => {
    const first = await makeAudit(server, org, { visitId: org.visit.id });
    const second = await uploadPhoto(server, org, { visitId: org.visit.id });
    await complete();
    expect(await get(`/audits/${second}`)).toMatchObject({
      status: 'queued',
      submitRequested: true,
    });
    await analyse();
    expect([await statusOf(first.id), await statusOf(second)]).toEqual(['done', 'submitted']);
  });

  it('submits a photo that it overtook, but not a retake made afterwards', async () => {
    const visitId = org.visit.id;
    await makeAudit(server, org, {
      visitId,
      capturedAt: new Date(Date.now() - 9000).toISOString(),
    });
    await complete();
    const at = (ms) => ({ visitId, capturedAt: new Date(Date.now() + ms).toISOString() });
    expect((await makeAudit(server, org, at(-5000))).status).toBe('submitted');
    const retake = await makeAudit(server, org, at(1000));
    expect((await complete()).statusCode).toBe(200);
    expect(await statusOf(retake.id)).toBe('done');
  });

  it('lands days late, on a visit that was shown as missed', async () => {
    const visit = await org.addVisit({ date: '2026-01-05' });
    expect((await get(`/visits/${visit.id}`)).status).toBe('missed');
    await makeAudit(server, org, { visitId: visit.id, capturedAt: '2026-01-05T10:00:00+01:00' });
    expect((await complete(visit.id)).json().status).toBe('completed');
  });
});
