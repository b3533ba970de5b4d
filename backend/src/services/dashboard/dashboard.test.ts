import type { Dashboard, User } from '@shelf-audit/core';
import { afterAll, beforeAll, expect, it, vi } from 'vitest';
import { makeAudit, makeOrg, startTestServer, type TestOrg, type TestServer } from '../../testing';
import { pretendItIs } from '../../testing/clock';

let server: TestServer;
let org: TestOrg;

const load = async (user: User, query = ''): Promise<Dashboard> =>
  (await server.call(user, `GET /dashboard?${query}`)).json();
const pointsOf = async (user: User, groupBy: string) =>
  (await load(user, `groupBy=${groupBy}`)).points.map(
    ({ label, compliancePct, audits }) => `${label} ${compliancePct.toFixed(1)} ${audits}`,
  );

beforeAll(async () => {
  pretendItIs('2026-03-11T12:00Z');
  server = await startTestServer();
  org = await makeOrg(server.ctx.db);
  const colleague = await org.addUser();
  const southern = await org.addStore({
    chain: 'Bigmart',
    territoryId: (await org.addTerritory('South')).id,
  });
  const outside = await org.addStore({
    chain: 'Outside',
    distributorId: (await org.addDistributor('Other')).id,
  });

  async function visit(date: string, by: User, storeId: string, ...shelves: string[]) {
    const { id: visitId } = await org.addVisit({
      date,
      userId: by.id,
      storeId,
      status: 'completed',
    });
    let audit;
    for (const [hour, shelf] of shelves.entries())
      audit = await makeAudit(server, org, {
        by,
        visitId,
        shelf,
        capturedAt: `${date}T0${hour}:00:00Z`,
      });
    return audit!;
  }
  await visit('2026-02-09', org.rep, org.store.id, 'A');
  await visit('2026-03-08', org.rep, org.store.id, 'AAB');
  await visit('2026-03-09', org.rep, org.store.id, 'A', 'AAAABB');
  const { id } = await visit('2026-03-09', colleague, southern.id, 'AAB', 'AAAABB');
  await server.call(colleague, `POST /audits/${id}/submit`);
  await server.call(org.supervisor, `POST /audits/${id}/review`, {
    decision: 'reject',
    reason: 'Wrong bay',
  });
  await visit('2026-03-10', org.rep, outside.id, 'AAAA');
  await org.addVisit({ date: '2026-03-10' });
  await org.addVisit({ date: '2026-03-15' });
  await org.addVisit({ date: '2026-03-15', archivedAt: new Date() });
  await org.addVisit({ date: '2026-03-16' });
  await makeAudit(server, await makeOrg(server.ctx.db));
});
afterAll(async () => {
  await server.close();
  vi.useRealTimers();
});

it('shows a rep their own last 30 days, counting a retake in place of the first try', async () => {
  expect(await load(org.rep)).toMatchObject({
    groupBy: 'date',
    from: '2026-02-10',
    to: '2026-03-11',
  });
  expect(await pointsOf(org.rep, 'date')).toEqual([
    '2026-03-08 50.0 1',
    '2026-03-09 100.0 1',
    '2026-03-10 66.7 1',
  ]);
  expect(await pointsOf(org.rep, 'chain')).toEqual(['Corner 75.0 2', 'Outside 66.7 1']);
});

it('shows a supervisor their distributors, without rejected audits', async () => {
  expect(await pointsOf(org.supervisor, 'date')).toEqual([
    '2026-03-08 50.0 1',
    '2026-03-09 75.0 2',
  ]);
  expect(await pointsOf(org.supervisor, 'chain')).toEqual(['Bigmart 50.0 1', 'Corner 75.0 2']);
  expect(await pointsOf(org.supervisor, 'territory')).toEqual(['North 75.0 2', 'South 50.0 1']);
});

it('gives each chain its own trend, week by week', async () => {
  const { points } = await load(org.supervisor, 'groupBy=chain&today=2026-03-11');
  expect(points.map((point) => point.weeks)).toEqual([
    [{ label: '2026-03-09', compliancePct: 50, audits: 1 }],
    [
      { label: '2026-03-02', compliancePct: 50, audits: 1 },
      { label: '2026-03-09', compliancePct: 100, audits: 1 },
    ],
  ]);
});

it('counts this week’s visits from Monday to Sunday', async () => {
  const week = { from: '2026-03-09', to: '2026-03-15', total: 5, completed: 2, missed: 1 };
  expect((await load(org.rep)).week).toEqual(week);
  expect((await load(org.supervisor)).week).toEqual(week);
  expect((await load(org.rep, 'today=2026-03-08')).week).toMatchObject({
    from: '2026-03-02',
    total: 1,
  });
});

it('is empty for someone with no records, and refuses an unknown grouping', async () => {
  const newcomer = await org.addUser({ role: 'supervisor' });
  expect(await load(newcomer)).toMatchObject({ points: [], week: { total: 0 } });
  expect((await server.call(newcomer, 'GET /dashboard?groupBy=store')).statusCode).toBe(400);
});
