import { randomUUID } from 'node:crypto';
import { parse } from 'csv-parse/sync';
import { eq } from 'drizzle-orm';
import { chunk, range } from 'es-toolkit';
import { expect, test } from 'vitest';
import { audits, captures } from '../../db/schema';
import { makeAudit, makeOrg } from '../../testing';
import { adminDesk } from '../../testing/admin';

const desk = adminDesk();
const exported = async (path: string) =>
  parse<Record<string, string>>((await desk.send(`GET /admin/exports/${path}`)).rawPayload, {
    columns: true,
    bom: true,
  });

test("audits and their lines export as scored, and users' text starts no formula", async () => {
  const { org, server } = desk;
  await makeAudit(server, await makeOrg(server.ctx.db));
  await desk.ok(`PUT /admin/stores/${org.store.id}`, {
    ...org.store,
    code: '0042',
    name: '=HYPERLINK("x")',
    chain: 'Café; "Nord",\n@2',
  });
  const failed = await makeAudit(server, org, { visitId: org.visit.id, shelf: 'AAAA' });
  await makeAudit(server, org);
  await desk.ok(`PUT /admin/skus/${org.skuB.id}`, { ...org.skuB, name: 'Renamed since' });

  expect(await exported('audits.csv')).toMatchObject([
    {
      audit_id: failed.id,
      store_code: '0042',
      store: `'=HYPERLINK("x")`,
      chain: 'Café; "Nord",\n@2',
      verdict: 'fail',
      compliance_pct: '66.7',
      off_site: 'false',
    },
    { verdict: 'pass', compliance_pct: '100.0' },
  ]);
  expect(await exported('audit-lines.csv?verdict=fail')).toMatchObject([
    {
      audit_id: failed.id,
      sku_name: 'Product B',
      expected: '2',
      found: '0',
      line_status: 'missing',
    },
    { sku_code: 'A', own_brand: 'true', found: '4', line_status: 'ok' },
  ]);
  expect(await desk.ok('GET /admin/audits?q=hyperlink')).toMatchObject({
    total: 1,
    items: [{ id: failed.id }],
  });
  expect(await exported('audits.csv?to=2020-01-01')).toEqual([]);
});

test('an export of several batches holds each audit once', async () => {
  const { db } = desk.server.ctx;
  const { id } = await makeAudit(desk.server, desk.org);
  const [capture] = await db.select().from(captures).where(eq(captures.id, id));
  const [audit] = await db.select().from(audits).where(eq(audits.id, id));
  const copies = range(2100).map(() => randomUUID());
  for (const ids of chunk(copies, 500)) {
    await db.insert(captures).values(ids.map((copy) => ({ ...capture, id: copy })));
    await db.insert(audits).values(ids.map((copy) => ({ ...audit, id: copy })));
  }
  expect((await exported('audits.csv')).map((row) => row.audit_id)).toEqual([id, ...copies].sort());
});
