import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { endpoints } from '@shelf-audit/core';
import { sql } from 'drizzle-orm';
import { afterAll, beforeAll, describe, expect, it, vi } from 'vitest';
import { readConfig } from '../config';
import { makeOrg, startTestServer, type TestOrg, type TestServer } from '../testing';

const REQUESTS_PER_MINUTE = 20;
let dir: string;
let server: TestServer;
let org: TestOrg;

beforeAll(async () => {
  dir = await mkdtemp(path.join(tmpdir(), 'shelf-audit-web-'));
  await mkdir(path.join(dir, 'app/assets'), { recursive: true });
  await writeFile(path.join(dir, 'app/index.html'), 'the app');
  await writeFile(path.join(dir, 'app/assets/main-abc.js'), 'its code');
  await writeFile(path.join(dir, 'beside.txt'), 'not for the web');
  server = await startTestServer({
    APP_DIR: path.join(dir, 'app'),
    CONSOLE_DIR: path.join(dir, 'unbuilt'),
    REQUESTS_PER_MINUTE: String(REQUESTS_PER_MINUTE),
  });
  org = await makeOrg(server.ctx.db);
});
afterAll(async () => {
  await server.close();
  await rm(dir, { recursive: true });
});

const get = (url) => server.call(null, `GET ${url}`);

describe('pages', () => {
  it('lead from the root to the app, and give it for any of its screens', async () => {
    expect((await get('/')).headers.location).toBe('/app/');
    expect((await get('/app')).headers.location).toBe('/app/');
    for (const url of ['/app/', '/app/audit/123?at=1.5']) {
      const page = await get(url);
      expect([page.statusCode, page.body, page.headers['cache-control']]).toEqual([
        200,
        'the app',
        'no-cache',
      ]);
    }
    expect((await get('/app/assets/main-abc.js')).headers['cache-control']).toMatch(/immutable/);
  });

  it('answer a missing file with 404, and nothing from outside their folder', async () => {
    expect((await get('/app/assets/gone.js')).statusCode).toBe(404);
    expect((await get('/app/..%2Fbeside.txt')).statusCode).toBeOneOf([400, 403, 404]);
    expect((await get('/console/')).json().message).toMatch(/not built/);
  });

  it("include a reference with every one of the app's calls", async () => {
    const { paths } = (await get('/docs/json')).json();
    for (const { method, url, summary } of Object.values(endpoints))
      expect(paths[url.replace(':id', '{id}')]?.[method.toLowerCase()]?.summary, url).toBe(summary);
    expect((await get('/docs')).headers['content-type']).toMatch(/html/);
  });
});

describe('errors', () => {
  const post = (payload) =>
    server.call(null, 'POST /auth/login', payload, { 'content-type': 'application/json' });

  it('have a code, a message and the id of the request', async () => {
    for (const [reply, status] of [
      [await get('/nowhere'), 404],
      [await get('/audits/%zz'), 400],
      [await post('{broken'), 400],
      [await post(JSON.stringify({ email: 'x'.repeat(2 ** 20) })), 413],
      [await server.call(org.rep, 'GET /skus?q=%00'), 400],
    ]) {
      expect(reply.statusCode).toBe(status);
      expect(reply.json()).toMatchObject({
        code: expect.any(String),
        message: expect.any(String),
        requestId: expect.any(String),
      });
    }
  });

  it("keep a failed query's values out of the reply and the log", async () => {
    const secret = 'a value from a row';
    const failure = await server.ctx.db
      .execute(sql`insert into settings (name) values (${secret})`)
      .catch((error) => error);
    vi.spyOn(server.ctx.db, 'execute').mockRejectedValueOnce(failure);
    vi.spyOn(console, 'error').mockImplementationOnce(() => {});
    const reply = await get('/health');
    expect(reply.statusCode).toBe(500);
    expect(server.logged.join()).toContain(reply.json().requestId);
    expect(reply.body + server.logged.join()).not.toContain(secret);
  });
});

it('limits the rate for each user, not for their address', async () => {
  const busy = await org.addUser();
  for (let count = 0; count < REQUESTS_PER_MINUTE; count++)
    expect((await server.call(busy, 'GET /me')).statusCode).toBe(200);
  const refused = await server.call(busy, 'GET /me');
  expect([refused.statusCode, Number(refused.headers['retry-after']) > 0]).toEqual([429, true]);
  expect((await server.call(org.supervisor, 'GET /me')).statusCode).toBe(200);
  for (let count = 0; count <= REQUESTS_PER_MINUTE; count++)
    expect((await get('/health')).statusCode).toBe(200);
});

it('finds SKUs by words of their name, brand or code, taking wildcards as text', async () => {
  await org.addSku('C-1', { name: 'Juice 100%', brand: 'Orchard' });
  const codes = async (q) =>
    (await server.call(org.rep, `GET /skus?q=${encodeURIComponent(q)}`))
      .json()
      .map((sku) => sku.code);
  expect(await codes('')).toHaveLength(3);
  expect(await codes('orch JUICE')).toEqual(['C-1']);
  expect(await codes('%')).toEqual(['C-1']);
});

it('names the setting that is wrong, without its value, and takes an empty one as unset', () => {
  expect(() => readConfig({ PORT: 'eighty' })).toThrow(/^PORT: /);
  expect(() => readConfig({ DATABASE_URL: 'mysql://me:secret@db' })).toThrow(
    /^DATABASE_URL: (?!.*secret)/,
  );
  expect(readConfig({ PORT: '', DATABASE_URL: '' })).toMatchObject({
    port: 8080,
    host: '127.0.0.1',
  });
});
