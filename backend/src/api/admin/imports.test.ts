import { importKindSchema } from '@shelf-audit/core';
import fc from 'fast-check';
import { range, uniqBy } from 'es-toolkit';
import { describe, expect, test } from 'vitest';
import { makeAudit, makeOrg, today } from '../../testing';
import { adminDesk } from '../../testing/admin';

const desk = adminDesk();
const { ok, refused, list, importFile } = desk;
const STORES = 'code,name,chain,territory,distributor,latitude,longitude,time_zone';

describe('any import', () => {
  test('previews without saving, applies, and then changes nothing', async () => {
    const file = 'code,name,price\nA,Renamed,1\nB,Product B,2\n007,New,3';
    const counts = { created: 1, updated: 1, unchanged: 1 };
    expect(await ok('POST /admin/imports/skus', Buffer.from(file))).toMatchObject({
      ...counts,
      applied: false,
      notes: expect.arrayContaining(['These columns are not read: price.']),
      changes: [
        { row: 2, action: 'update', detail: 'name: Product A → Renamed' },
        { row: 4, action: 'create' },
      ],
    });
    expect(await list('skus')).toHaveLength(2);
    expect(await importFile('skus', file)).toMatchObject({ ...counts, applied: true });
    expect(await importFile('skus', file)).toMatchObject({ created: 0, updated: 0, unchanged: 3 });
    expect(await list('skus?sort=code')).toMatchObject([
      { code: '007' },
      { code: 'A', name: 'Renamed', brand: 'Own', isOwnBrand: true },
      { code: 'B' },
    ]);
  });

  test('saves nothing when one row is bad, and names each row and column', async () => {
    const report = await importFile(
      'skus',
      'Range\nSKU Code;Own brand\nC;yes\n5.4E+12;no\nD;maybe\nc;no',
    );
    expect(report.applied).toBe(false);
    expect(report.problems).toEqual([
      { row: 4, column: 'SKU Code', message: expect.stringContaining('Excel') },
      { row: 5, column: 'Own brand', message: expect.stringContaining('neither yes nor no') },
      { row: 6, column: 'SKU Code', message: expect.stringContaining('Row 3') },
    ]);
    expect(await list('skus')).toHaveLength(2);
  });

  test('refuses an unreadable, empty or oversized file with the cause', async () => {
    const send = (status: number, file: Buffer) =>
      refused(status, 'POST /admin/imports/skus', file);
    expect((await send(400, Buffer.from('name\nx'))).message).toContain('"code"');
    expect((await send(400, Buffer.from('code,name\n'))).message).toContain('no rows');
    expect((await send(400, Buffer.from(`code\n${'x\n'.repeat(100_001)}`))).message).toContain(
      '100,000 rows',
    );
    expect((await send(413, Buffer.alloc(21 * 2 ** 20))).message).toContain('20 MB');
  });

  test.each(['csv', 'xlsx'])('takes its own %s templates', async (format) => {
    const rep = await desk.org.addUser({ email: 'rep@example.com' });
    for (const kind of importKindSchema.options) {
      const template = await desk.send(`GET /admin/templates/${kind}?format=${format}`);
      expect(await importFile(kind, template.rawPayload, 'tiersFrom=top')).toMatchObject({
        problems: [],
        applied: true,
      });
    }
    expect(await list('skus?q=0012345678905')).toHaveLength(1);
    await ok(`PUT /admin/users/${rep.id}`, { ...rep, email: `${format}@example.com` });
  });

  test("neither sees nor changes another organisation's records", async () => {
    const other = await makeOrg(desk.server.ctx.db);
    await other.addSku('THEIRS');
    expect(
      (
        await importFile(
          'planograms',
          'planogram,code,tier,facings\nBay,THEIRS,1,1',
          'tiersFrom=top',
        )
      ).problems,
    ).toMatchObject([{ column: 'code' }]);
    expect(
      (await importFile('visits', `date,email,store\n2099-01-01,${other.rep.email},Corner Store`))
        .problems,
    ).toMatchObject([{ column: 'email' }]);
    expect(await importFile('skus', 'code\nTHEIRS')).toMatchObject({ created: 1 });
  });
});

describe('SKUs', () => {
  test('a barcode that lost its zeros does not become a second SKU', async () => {
    await importFile('skus', 'code\n0012345678905');
    expect((await importFile('skus', 'code\n12345678905')).problems[0].message).toContain(
      'leading zeros',
    );
  });

  test('any list imported twice is stored once, as written', async () => {
    const sku = fc.record({
      code: fc.stringMatching(/^[c-z][\w/-]{0,8}$/),
      name: fc
        .string({ unit: 'grapheme' })
        .map((text) => `<${text.replace(/\s/g, '')}>`.normalize()),
    });
    await fc.assert(
      fc.asyncProperty(fc.array(sku, { minLength: 1 }), async (some) => {
        desk.org = await makeOrg(desk.server.ctx.db);
        const skus = uniqBy(some, ({ code }) => code.toLowerCase());
        const file = [
          'code,name',
          ...skus.map(({ code, name }) => `${code},"${name.replaceAll('"', '""')}"`),
        ].join('\n');
        expect(await importFile('skus', file)).toMatchObject({ created: skus.length });
        expect(await importFile('skus', file)).toMatchObject({ unchanged: skus.length });
        expect(await list('skus')).toEqual(
          expect.arrayContaining(skus.map((each) => expect.objectContaining(each))),
        );
      }),
      { seed: 7, numRuns: 10 },
    );
  });

  test('50,000 rows arrive whole', async () => {
    const file = ['code,name', ...range(50_000).map((n) => `n${n},Product ${n}`)].join('\n');
    expect(await importFile('skus', file)).toMatchObject({ applied: true, created: 50_000 });
    expect(await ok('GET /admin/skus')).toMatchObject({ total: 50_002 });
  });
});

describe('stores', () => {
  test('create their territories and distributors, and ask for a time zone', async () => {
    const file =
      'Store name;Retailer;Region;Distributor;Lat;Lon\nQuay;Mart;north;Second;59,9;10,75';
    expect(await importFile('stores', file)).toMatchObject({
      applied: false,
      questions: ['timeZone'],
    });
    expect(await importFile('stores', file, 'timeZone=Europe/Oslo')).toMatchObject({
      created: 1,
      notes: ['New distributor: Second.'],
    });
    expect(await list('stores?q=Quay')).toMatchObject([
      {
        lat: 59.9,
        lng: 10.75,
        radiusM: 150,
        timeZone: 'Europe/Oslo',
        territoryId: desk.org.territory.id,
      },
    ]);
    expect(await importFile('stores', file)).toMatchObject({ applied: true, unchanged: 1 });
  });

  test('gain a code by name and chain, and are then updated by it alone', async () => {
    expect(await importFile('stores', 'code,name,chain\n042,corner store,Corner')).toMatchObject({
      updated: 1,
    });
    await importFile('stores', 'Store number,Radius\n042,300');
    expect(await list('stores')).toMatchObject([
      { id: desk.org.store.id, code: '042', radiusM: 300, lat: 59.91 },
    ]);
  });

  test('say what a new store lacks', async () => {
    expect(
      (
        await importFile(
          'stores',
          `${STORES}\n1,Quay,Mart,North,Second,,200,Mars/Base\n2,Pier,Mart,North,Second,,2,UTC`,
        )
      ).problems.map(({ row, column }) => [row, column]),
    ).toEqual([
      [2, 'longitude'],
      [2, 'time_zone'],
      [3, 'latitude'],
    ]);
    expect((await importFile('stores', 'name,chain\nQuay,Mart')).problems[0]).toMatchObject({
      row: null,
      message: expect.stringContaining('"territory"'),
    });
    expect(await list('distributors')).toHaveLength(1);
  });
});

describe('planograms', () => {
  test('ask for a name and for where shelves count from', async () => {
    const file = 'Shelf,SKU,Facings,Position\n1,b,2.0,2\n1,A,3,1\n3,A,1,1';
    expect(await importFile('planograms', file)).toMatchObject({
      applied: false,
      questions: ['tiersFrom', 'planogramName'],
    });
    const report = await importFile('planograms', file, 'tiersFrom=bottom&planogramName=Tall');
    expect(report.changes[0].detail).toBe('pass at: 80%; tier 1: 1 × A; tier 3: 3 × A, 2 × B');
    expect(report.notes).toContainEqual(expect.stringContaining('Product A (A) has no picture'));
  });

  test('replace the items, and keep the stores and the threshold', async () => {
    const { planogram, skuB, store } = desk.org;
    await ok(`PUT /admin/planograms/${planogram.id}`, { ...planogram, passThreshold: 90 });
    expect(
      await importFile(
        'planograms',
        'planogram,code,tier,facings\nMAIN BAY,B,2,5\nOther,A,1,1',
        'tiersFrom=top',
      ),
    ).toMatchObject({ created: 1, updated: 1 });
    expect(await ok(`GET /admin/planograms/${planogram.id}`)).toMatchObject({
      name: 'Main bay',
      passThreshold: 90,
      storeIds: [store.id],
      items: [{ skuId: skuB.id, tier: 2, expectedFacings: 5 }],
    });
  });

  test('refuse a threshold that is a fraction or contradicts itself', async () => {
    const report = await importFile(
      'planograms',
      'planogram,code,tier,facings,threshold\nP,A,1,1,0.8\nQ,A,1,1,80%\nQ,B,1,1,90',
      'tiersFrom=top',
    );
    expect(report.problems).toMatchObject([
      { row: 2, column: 'threshold' },
      { row: 4, column: 'threshold' },
    ]);
  });
});

describe('visits', () => {
  test("ask how to read an ambiguous date, and take the store's planograms", async () => {
    const file = `date,email,store\n01/02/2099,${desk.org.rep.email.toUpperCase()},corner store`;
    const unsure = await importFile('visits', file);
    expect(unsure).toMatchObject({ applied: false, questions: ['dateOrder'] });
    expect(unsure.problems[1]).toMatchObject({
      row: 2,
      message: expect.stringContaining('2099-02-01 or 2099-01-02'),
    });
    await importFile('visits', file, 'dateOrder=month-first');
    expect(await list('visits?from=2099-01-01')).toMatchObject([
      { date: '2099-01-02', order: 1, tasks: [{ name: 'Main bay', required: true }] },
    ]);
  });

  test('gather rows into one visit, in the order of the file', async () => {
    await desk.org.addStore({ code: '7', name: 'Quay' });
    const rows = ['7,Main bay,,', 'Corner Store,Main bay,,', '7,,New packs,no'].map(
      (row) => `2099-01-01,${desk.org.rep.email},${row}`,
    );
    const file = ['date,email,store,planogram,worklist,required', ...rows].join('\n');
    expect((await importFile('visits', file)).changes.map(({ detail }) => detail)).toEqual([
      'place: 1; tasks: Main bay, New packs (optional)',
      'place: 2; tasks: Main bay',
    ]);
    expect(await importFile('visits', file)).toMatchObject({ unchanged: 2 });
  });

  test('never lose progress, or bring back a cancelled visit', async () => {
    const { rep, visit, store, addVisit } = desk.org;
    await makeAudit(desk.server, desk.org, { visitId: visit.id });
    await addVisit({ storeId: store.id, date: '2099-01-01', archivedAt: new Date() });
    const rows = [today(), '2099-01-01'].map(
      (date) => `${date},${rep.email},Corner Store,New packs`,
    );
    expect(
      await importFile('visits', ['date,email,store,worklist', ...rows].join('\n')),
    ).toMatchObject({ updated: 1, unchanged: 1 });
    expect(await list('visits')).toMatchObject([
      { id: visit.id, status: 'in_progress', tasks: [{ done: true }, { done: false }] },
    ]);
  });

  test('refuse a store name that fits two', async () => {
    await desk.org.addStore({ chain: 'Other' });
    const row = `2099-01-01,${desk.org.rep.email},Corner Store`;
    expect((await importFile('visits', `date,email,store\n${row}`)).problems[0].message).toContain(
      '2 stores',
    );
    expect(await importFile('visits', `date,email,store,chain\n${row},Corner`)).toMatchObject({
      created: 1,
    });
  });
});
