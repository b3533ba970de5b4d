import type { Audit, AuditPage, Dashboard, User, Visit, Worklist } from '@shelf-audit/core';
import { addDays } from 'date-fns';
import { uniq } from 'es-toolkit';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { organisations } from '../db/schema';
import { startRecognition } from '../services/analysis/recognise';
import { dayIn } from '../services/dashboard/days';
import { analyseWaiting, captureAt, makeOrg, startTestServer, type TestServer } from '../testing';
import { ensureDemo } from '.';
import { planRounds } from './rounds';

let server: TestServer;
let rep: User;
let supervisor: User;

const get = async <Reply>(user: User, url: string): Promise<Reply> =>
  (await server.call(user, `GET ${url}`)).json();
const visitsOn = (day: string) => get<Visit[]>(rep, `/visits?date=${day}`);
const ZONES = ['Etc/GMT+12', 'UTC', 'Pacific/Kiritimati'];

beforeAll(async () => {
  server = await startTestServer();
  const { password } = await ensureDemo(server.ctx);
  const signIn = async (role: string) =>
    (
      await server.call(null, 'POST /auth/login', { email: `${role}@demo.example`, password })
    ).json().user;
  [rep, supervisor] = [await signIn('rep'), await signIn('supervisor')];
  expect(await signIn('admin')).toMatchObject({ role: 'admin', demo: true });
}, 600_000);
afterAll(() => server.close());

it('is made once, and gives its password once', async () => {
  expect(await ensureDemo(server.ctx)).toEqual({ password: null });
  expect(await server.ctx.db.$count(organisations)).toBe(1);
});

it('has a first visit at 0/1 today in every time zone, and again months later', async () => {
  for (const now of [new Date(), addDays(new Date(), 100)]) {
    await planRounds(server.ctx.db, now);
    for (const zone of ZONES) {
      const [first] = await visitsOn(dayIn(zone, now));
      expect(first.tasks).toMatchObject([{ type: 'audit', required: true, done: false }]);
    }
  }
});

it('fills each screen', async () => {
  const queue = (await get<AuditPage>(supervisor, '/review-queue?limit=100')).items;
  expect(uniq(queue.map((audit) => audit.distributor.id)).sort()).toEqual(
    [...supervisor.distributorIds].sort(),
  );
  expect(uniq(queue.map((audit) => audit.verdict)).sort()).toEqual(['fail', 'pass']);
  expect(queue.some((audit) => audit.offSite)).toBe(true);

  const history = (await get<AuditPage>(rep, '/audits?limit=100')).items;
  expect(uniq(history.map((audit) => audit.status)).sort()).toEqual([
    'approved',
    'rejected',
    'submitted',
  ]);
  const outside = history.find(
    (audit) => !supervisor.distributorIds.includes(audit.distributor.id),
  )!;
  expect((await server.call(supervisor, `GET /audits/${outside.id}`)).statusCode).toBe(403);
  const { photo } = await get<Audit>(rep, `/audits/${outside.id}`);
  expect((await server.call(rep, `GET ${photo!.previewUrl}`)).statusCode).toBe(200);

  expect((await get<Dashboard>(rep, '/dashboard')).points.length).toBeGreaterThan(25);
  expect((await get<Dashboard>(supervisor, '/dashboard?groupBy=territory')).points).toHaveLength(2);
  expect((await get<Worklist[]>(rep, '/worklists'))[0].items[0]).toMatchObject({
    capturedCount: 0,
    targetCount: 3,
  });
});

it(
  'has sample shelves that the real engine gives the intended verdicts',
  { timeout: 600_000 },
  async () => {
    const [, visit] = await visitsOn(dayIn('Pacific/Kiritimati', addDays(new Date(), 1)));
    const engine = startRecognition(server.ctx);
    const results: string[] = [];
    try {
      for (const { id: planogramId, name: bay } of visit.planograms)
        for (const { name, url } of await get<{ name: string; url: string }[]>(
          rep,
          `/sample-shelves?planogramId=${planogramId}`,
        )) {
          const capture = captureAt(visit.id, { planogramId });
          await server.call(rep, 'POST /captures', capture);
          await server.call(
            rep,
            `PUT /captures/${capture.id}/file`,
            (await server.call(rep, `GET ${url}`)).rawPayload,
          );
          await analyseWaiting(server, engine.recogniser);
          const { verdict, lines, skus } = await get<Audit>(rep, `/audits/${capture.id}`);
          const missing = skus.filter(({ id }) =>
            lines.some((line) => line.skuId === id && line.status === 'missing'),
          );
          results.push([bay, name, verdict, ...missing.map((sku) => sku.name)].join(', '));
        }
    } finally {
      await engine.stop();
    }
    expect(results.sort()).toEqual([
      'Breakfast bay, Dim light, pass',
      'Breakfast bay, Fully stocked, pass',
      'Breakfast bay, Out of stock, fail, Meadowby Berry Granola',
      'Drinks bay, Dim light, pass',
      'Drinks bay, Fully stocked, pass',
      'Drinks bay, Out of stock, fail, Brisko Cherry Soda',
    ]);
  },
);

it('offers no samples to a real organisation', async () => {
  const org = await makeOrg(server.ctx.db);
  expect(await get(org.rep, `/sample-shelves?planogramId=${org.planogram.id}`)).toEqual([]);
  expect((await server.call(org.rep, 'GET /sample-shelves/drinks-full')).statusCode).toBe(404);
});
