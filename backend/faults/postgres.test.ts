import { delay, range } from 'es-toolkit';
import { afterEach, beforeEach, expect, it } from 'vitest';
import { install, type Installation } from '../src/testing/installation';
import { startPostgres, type Postgres } from '../src/testing/postgres';
import { runServer } from '../src/testing/processes';
import { deliver, duringAnalysis, expectOneAuditEach, stallUpload } from './support';

let postgres: Postgres;
let site: Installation;

beforeEach(async () => {
  postgres = await startPostgres();
  site = await install({ DATABASE_URL: postgres.url });
});
afterEach(async () => {
  await site.remove();
  await postgres.remove();
});

it('goes on with the other API and worker when one of each is killed at work', async () => {
  const [api, otherApi, worker] = await Promise.all(
    ['api', 'api', 'worker'].map((role) => site.start(role)),
  );
  const phone = await site.phoneOn(api);
  const stalled = await stallUpload(site, phone);
  const early = await Promise.all(range(3).map(() => deliver(site, phone)));
  await duringAnalysis(phone);

  const late = range(5).map(() => deliver(site, phone));
  await Promise.race(late);
  await Promise.all([api.kill('SIGKILL'), worker.kill('SIGKILL')]);
  expect(await stalled.outcome).toBe('cut off');
  phone.url = otherApi.url;
  await Promise.all([site.start('worker'), site.start('worker')]);
  await expectOneAuditEach(phone, [
    ...early,
    ...(await Promise.all(late)),
    await stalled.sendAgain(),
  ]);
});

it('rides out a crash of the database, with no restart of its own', async () => {
  const [api, worker] = await Promise.all([site.start('api'), site.start('worker')]);
  const phone = await site.phoneOn(api);
  const early = await Promise.all(range(3).map(() => deliver(site, phone)));
  await duringAnalysis(phone);

  const late = range(3).map(() => deliver(site, phone));
  await postgres.crash();
  for (const { url } of [api, worker]) expect((await fetch(`${url}/health`)).status).toBe(503);
  expect((await phone.send('GET /me')).status).toBe(503);
  await delay(3000);
  await postgres.start();

  await expectOneAuditEach(phone, [...early, ...(await Promise.all(late))]);
  for (const { url } of [api, worker]) expect((await fetch(`${url}/health`)).status).toBe(200);
});

it('lets several processes start at once on an empty database', async () => {
  const env = { ...site.env, DATABASE_URL: postgres.url.replace(/postgres$/, 'template1') };
  const servers = await Promise.all(range(3).map(() => runServer(env, ['--role', 'api'])));
  expect(await Promise.all(servers.map((server) => server.kill()))).toEqual([0, 0, 0]);
});
