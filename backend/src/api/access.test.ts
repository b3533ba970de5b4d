import { randomUUID } from 'node:crypto';
import { once } from 'es-toolkit';
import sharp from 'sharp';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { ACCESS, type Expectation } from '../testing/access-table';
import { addReferencePicture } from '../services/references';
import {
  captureAt,
  makeAudit,
  makeOrg,
  startTestServer,
  uploadPhoto,
  type TestOrg,
  type TestServer,
} from '../testing';

/** Files that are the same for everyone: the two web builds and the API reference. */
const PAGES = /^(\/$|\/app\/|\/console\/|\/docs|\*$)/;

let server: TestServer;
let other: TestOrg;
let photo: Buffer;

beforeAll(async () => {
  server = await startTestServer();
  other = await makeOrg(server.ctx.db, 'Another Brand');
  const create = { width: 400, height: 300, channels: 3, background: 'teal' } as const;
  photo = await sharp({ create }).jpeg().toBuffer();
});
afterAll(() => server.close());

async function makeWorld() {
  const org = await makeOrg(server.ctx.db);
  const { orgId, skuA, worklist, visit } = org;
  return {
    ...org,
    photo,
    newCapture: () => captureAt(visit.id),
    audit: await makeAudit(server, org, { photo, visitId: visit.id }),
    submitted: await makeAudit(server, org, { submit: true }),
    material: () => uploadPhoto(server, org, { photo, worklistId: worklist.id, skuId: skuA.id }),
    reference: async () =>
      (await addReferencePicture(server.ctx, { orgId, skuId: skuA.id, source: 'upload' }, photo))
        .id,
    planned: await org.addVisit(),
    colleague: await org.addUser({ datasetEnabled: true }),
    unique: randomUUID(),
  };
}

const worldToRead = once(makeWorld);

it('has an expectation for every route, and a route for every expectation', () => {
  const registered = server.routes
    .filter(({ url }) => !PAGES.test(url))
    .flatMap(({ method, url }) => [method].flat().map((each) => `${each} ${url}`))
    .filter((route) => !route.startsWith('HEAD '));
  expect(registered.sort()).toEqual(Object.keys(ACCESS).sort());
});

it.each(Object.entries<Expectation>(ACCESS))('%s', async (route, expectation) => {
  const world = await (route.startsWith('GET ') ? worldToRead() : makeWorld());
  const { id, query, body } = (await expectation.request?.(world)) ?? {};
  const request = `${route.replace(/:\w+/, id)}?${new URLSearchParams(query)}`;
  const statusFor = async (user) => (await server.call(user, request, body)).statusCode;
  const { open, rep = 403, supervisor = 403, admin = 403, colleague = rep, outsider } = expectation;

  expect(await statusFor(null), 'no token').toBe(open ?? 401);
  if (open) return;
  if (route.startsWith('GET ')) {
    const head = await server.call(null, request.replace('GET', 'HEAD'));
    expect(head.statusCode, 'HEAD with no token').toBe(401);
  }

  // Outsiders and refusals come first, as a call that is allowed may change the records.
  const ours = [
    world.orgId,
    world.rep.id,
    world.rep.email,
    world.store.id,
    world.skuA.id,
    world.territory.id,
    world.distributor.id,
    world.planogram.id,
    world.worklist.id,
    world.visit.id,
    world.audit.id,
  ];
  for (const [role, status] of Object.entries({ rep, supervisor, admin })) {
    const reply = await server.call(other[role], request, body);
    const expected = status === 403 ? [403, 404] : [outsider];
    expect(reply.statusCode, `another organisation's ${role}`).toBeOneOf(expected);
    expect(ours.filter((secret) => reply.body.includes(secret))).toEqual([]);
  }
  const callers = Object.entries({ colleague, rep, supervisor, admin }).sort((a, b) => b[1] - a[1]);
  for (const [caller, status] of callers)
    expect(await statusFor(world[caller]), caller).toBe(status);
});
