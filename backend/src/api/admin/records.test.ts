import { describe, expect, test } from 'vitest';
import { makeAudit, makeOrg, PASSWORD, today } from '../../testing';
import { adminDesk } from '../../testing/admin';

const desk = adminDesk();
const { ok, refused, list } = desk;
const [ARCHIVE, RESTORE] = [{ archived: true }, { archived: false }];
const FUTURE = '2099-01-05';

const aStore = (fields = {}) => ({
  name: 'Quay',
  chain: 'Mart',
  territoryId: desk.org.territory.id,
  distributorId: desk.org.distributor.id,
  lat: 1,
  lng: 2,
  timeZone: 'Europe/Oslo',
  ...fields,
});
const auditTask = (targetId = desk.org.planogram.id) => ({ type: 'audit', targetId });
const aVisit = (fields = {}) => ({
  userId: desk.org.rep.id,
  storeId: desk.org.store.id,
  date: FUTURE,
  tasks: [auditTask()],
  ...fields,
});
const logIn = (email: string, password: string) =>
  desk.server.call(null, 'POST /auth/login', { email, password });
const repsDay = async (date: string) =>
  (await desk.server.call(desk.org.rep, `GET /visits?date=${date}`)).json();

describe('lists', () => {
  test('search every word, sort, page, and take wildcards as text', async () => {
    for (const name of ['oat 100% pure', 'Oat bar', 'Rye bar'])
      await ok('POST /admin/skus', { code: name, name, isOwnBrand: true });
    const names = async (query: string) => (await list(`skus?${query}`)).map((sku) => sku.name);
    expect(await names('q=bar+OAT')).toEqual(['Oat bar']);
    expect(await names('q=%25')).toEqual(['oat 100% pure']);
    expect(await names('q=oat&sort=name&order=DESC&perPage=1&page=2')).toEqual(['oat 100% pure']);
    expect(await ok('GET /admin/skus?perPage=1&sort=constructor')).toMatchObject({ total: 5 });
  });

  test('never show a password hash', async () => {
    expect(JSON.stringify(await list('users'))).not.toMatch(/argon2|passwordHash/);
  });
});

describe('another organisation', () => {
  test('cannot be read, edited or archived', async () => {
    const other = await makeOrg(desk.server.ctx.db);
    const theirs = {
      territories: other.territory,
      distributors: other.distributor,
      users: other.rep,
      stores: other.store,
      skus: other.skuA,
      planograms: other.planogram,
      worklists: other.worklist,
      visits: other.visit,
    };
    for (const [kind, { id }] of Object.entries(theirs)) {
      const [own] = await list(kind);
      expect(await list(`${kind}?ids=${id}`)).toEqual([]);
      await refused(404, `GET /admin/${kind}/${id}`);
      await refused(404, `PUT /admin/${kind}/${id}`, own);
      await refused(404, `PUT /admin/${kind}/${id}/archived`, ARCHIVE);
    }
    await refused(404, `PUT /admin/users/${other.rep.id}/password`, { password: 'a new password' });
  });

  test('cannot be referred to', async () => {
    const other = await makeOrg(desk.server.ctx.db);
    const user = { name: 'New', email: 'new@test.example', role: 'supervisor', password: PASSWORD };
    const item = { skuId: desk.org.skuA.id, tier: 1, expectedFacings: 1 };
    const attempts = [
      ['users', 'territoryId', { ...user, territoryId: other.territory.id }],
      ['users', 'distributorIds', { ...user, distributorIds: [other.distributor.id] }],
      ['stores', 'territoryId', aStore({ territoryId: other.territory.id })],
      ['stores', 'distributorId', aStore({ distributorId: other.distributor.id })],
      [
        'planograms',
        'items.1.skuId',
        { name: 'P', items: [item, { ...item, skuId: other.skuA.id }] },
      ],
      ['planograms', 'storeIds', { name: 'P', items: [item], storeIds: [other.store.id] }],
      [
        'worklists',
        'items.0.skuId',
        { name: 'W', items: [{ skuId: other.skuA.id, targetCount: 1 }] },
      ],
      ['visits', 'userId', aVisit({ userId: other.rep.id })],
      ['visits', 'storeId', aVisit({ storeId: other.store.id })],
      ['visits', 'tasks.0.targetId', aVisit({ tasks: [auditTask(other.planogram.id)] })],
      [
        'visits',
        'tasks.0.targetId',
        aVisit({ tasks: [{ type: 'dataset', targetId: other.worklist.id }] }),
      ],
    ] as const;
    for (const [kind, path, body] of attempts)
      expect(await refused(400, `POST /admin/${kind}`, body)).toMatchObject({
        details: [{ path }],
      });
  });
});

describe('users', () => {
  test('a new user signs in, and a reset ends their sign-ins', async () => {
    const { id } = await ok('POST /admin/users', {
      name: 'New',
      email: ' Fresh@Test.example',
      role: 'rep',
      password: PASSWORD,
    });
    const { refreshToken } = (await logIn('fresh@test.example', PASSWORD)).json();
    await ok(`PUT /admin/users/${id}/password`, { password: 'another password' });
    expect((await desk.server.call(null, 'POST /auth/refresh', { refreshToken })).statusCode).toBe(
      401,
    );
    expect((await logIn('fresh@test.example', PASSWORD)).statusCode).toBe(401);
    expect((await logIn('fresh@test.example', 'another password')).statusCode).toBe(200);
  });

  test('deactivation ends access at once, and reactivation needs a new sign-in', async () => {
    const { rep } = desk.org;
    const status = async () => (await desk.server.call(rep, 'GET /me')).statusCode;
    expect(await status()).toBe(200);
    await ok(`PUT /admin/users/${rep.id}/archived`, ARCHIVE);
    expect([await status(), (await logIn(rep.email, PASSWORD)).statusCode]).toEqual([401, 401]);
    expect((await ok('GET /admin/overview')).warnings[0].text).toContain('1 upcoming visit');
    await ok(`PUT /admin/users/${rep.id}/archived`, RESTORE);
    expect([await status(), (await logIn(rep.email, PASSWORD)).statusCode]).toEqual([401, 200]);
  });

  test('an organisation always keeps an administrator', async () => {
    const { admin, addUser } = desk.org;
    await refused(409, `PUT /admin/users/${admin.id}/archived`, ARCHIVE);
    await refused(400, `PUT /admin/users/${admin.id}`, { ...admin, role: 'rep' });
    const second = await addUser({ role: 'admin' });
    await desk.server.tokenOf(second);
    const replies = await Promise.all([
      desk.send(`PUT /admin/users/${second.id}/archived`, ARCHIVE),
      desk.server.call(second, `PUT /admin/users/${admin.id}/archived`, ARCHIVE),
    ]);
    expect(replies.filter((reply) => reply.statusCode === 200)).toHaveLength(1);
  });
});

test('what imports match on is unique, whatever its letter case', async () => {
  await ok('POST /admin/stores', aStore({ code: 's1' }));
  const repeats = [
    ['skus', 'code', { code: 'a', name: 'Again', isOwnBrand: false }],
    ['territories', 'name', { name: 'NORTH' }],
    ['stores', 'code', aStore({ code: 'S1', name: 'Other' })],
    ['stores', 'name', aStore()],
    ['users', 'email', { ...desk.org.rep, password: PASSWORD }],
    ['visits', 'storeId', aVisit({ date: today() })],
  ] as const;
  for (const [kind, path, body] of repeats)
    expect(await refused(400, `POST /admin/${kind}`, body)).toMatchObject({ details: [{ path }] });
});

test('a store needs a time zone that the database knows', async () => {
  await refused(400, 'POST /admin/stores', aStore({ timeZone: 'PST' }));
  await ok('POST /admin/stores', aStore({ timeZone: 'Asia/Kolkata' }));
});

test('a planogram keeps each tier from left to right, and is never empty', async () => {
  const [a, b] = [desk.org.skuA.id, desk.org.skuB.id];
  const items = [
    [a, 2],
    [b, 1],
    [a, 1],
    [b, 2],
  ].map(([skuId, tier]) => ({ skuId, tier, expectedFacings: 1 }));
  expect((await ok('POST /admin/planograms', { name: 'Bay', items })).items).toEqual([
    items[1],
    items[2],
    items[0],
    items[3],
  ]);
  expect(
    (await refused(400, 'POST /admin/planograms', { name: 'Bare', items: [] })).message,
  ).toContain('at least one SKU');
});

describe('archiving', () => {
  test('keeps audits whole, and can be undone', async () => {
    const { org, server } = desk;
    const audit = await makeAudit(server, org, { visitId: org.visit.id });
    const archived = [
      `planograms/${org.planogram.id}`,
      `skus/${org.skuB.id}`,
      `stores/${org.store.id}`,
    ];
    for (const path of archived) await ok(`PUT /admin/${path}/archived`, ARCHIVE);
    expect(await list('planograms')).toEqual([]);
    expect(await list('planograms?archived=true')).toHaveLength(1);
    expect((await server.call(org.rep, `GET /audits/${audit.id}`)).json()).toMatchObject({
      lines: audit.lines,
      skus: audit.skus,
      store: audit.store,
    });

    expect((await refused(400, `PUT /admin/${archived[0]}/archived`, RESTORE)).message).toContain(
      'Product B is archived',
    );
    for (const path of archived.reverse()) await ok(`PUT /admin/${path}/archived`, RESTORE);
    expect(await list('planograms')).toHaveLength(1);
  });

  test('is refused while the record is needed', async () => {
    expect(
      (await refused(409, `PUT /admin/skus/${desk.org.skuB.id}/archived`, ARCHIVE)).message,
    ).toContain('Main bay');
    expect(
      (await refused(409, `PUT /admin/territories/${desk.org.territory.id}/archived`, ARCHIVE))
        .message,
    ).toContain('1 store');
  });

  test('takes a planogram off upcoming visits, and leaves past ones', async () => {
    const { planogram, worklist, store } = desk.org;
    await ok('POST /admin/visits', aVisit({ date: '2020-01-01' }));
    await ok(
      'POST /admin/visits',
      aVisit({ tasks: [auditTask(), { type: 'dataset', targetId: worklist.id }] }),
    );
    await ok(`PUT /admin/planograms/${planogram.id}/archived`, ARCHIVE);
    expect(await list('visits?sort=date')).toMatchObject([
      { status: 'missed', tasks: [{ name: 'Main bay' }] },
      { status: 'planned', tasks: [{ name: 'New packs' }] },
    ]);
    await ok(`PUT /admin/stores/${store.id}/archived`, ARCHIVE);
    expect(await list('visits')).toMatchObject([{ date: '2020-01-01' }]);
  });
});

describe('visits', () => {
  test("appear last on the rep's day, and assign their planogram to the store", async () => {
    const store = await ok('POST /admin/stores', aStore());
    await ok('POST /admin/visits', aVisit({ storeId: store.id, date: today() }));
    expect(await repsDay(today())).toMatchObject([{ order: 1 }, { order: 2, storeId: store.id }]);
    expect((await list('planograms'))[0].storeIds).toEqual([desk.org.store.id, store.id]);
  });

  test('can be moved, and moved back', async () => {
    const first = await ok('POST /admin/visits', aVisit());
    const moved = await ok(`PUT /admin/visits/${first.id}`, aVisit({ date: '2099-01-06' }));
    expect([await repsDay(FUTURE), await repsDay('2099-01-06')]).toMatchObject([
      [],
      [{ id: moved.id }],
    ]);
    expect(await ok(`PUT /admin/visits/${moved.id}`, aVisit())).toMatchObject({
      id: first.id,
      archived: false,
    });
  });

  test('keep what is recorded on them', async () => {
    const { visit, worklist } = desk.org;
    await makeAudit(desk.server, desk.org, { visitId: visit.id });
    const [path, dataset] = [
      `/admin/visits/${visit.id}`,
      { type: 'dataset', targetId: worklist.id },
    ];
    await refused(409, `PUT ${path}`, aVisit());
    await refused(409, `PUT ${path}`, aVisit({ date: today(), tasks: [dataset] }));
    await refused(409, `PUT ${path}/archived`, ARCHIVE);
    expect(
      await ok(`PUT ${path}`, aVisit({ date: today(), tasks: [auditTask(), dataset] })),
    ).toMatchObject({ status: 'in_progress', tasks: [{ done: true }, { done: false }] });
  });

  test('go only to users who can do their tasks', async () => {
    const { admin, supervisor, worklist } = desk.org;
    await refused(400, 'POST /admin/visits', aVisit({ userId: admin.id }));
    const collecting = aVisit({
      userId: supervisor.id,
      tasks: [{ type: 'dataset', targetId: worklist.id }],
    });
    expect((await refused(400, 'POST /admin/visits', collecting)).message).toContain(
      'not a dataset collector',
    );
  });
});
