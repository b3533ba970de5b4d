import { Readable } from 'node:stream';
import { setImmediate as breathe } from 'node:timers/promises';
import { formatPct, indexSkus, type Line, type RecordFilter } from '@shelf-audit/core';
import { stringify } from 'csv-stringify/sync';
import { and, eq, gte, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { keyBy } from 'es-toolkit';
import type { Db } from '../../db/connection';
import { auditFindings, audits, distributors, stores, territories, users } from '../../db/schema';
import { AT_STORE, BY_USER, filteredAudits } from './audit-list';
import { SPREADSHEET_CSV } from './csv';
import { among } from './editing';

const BATCH_SIZE = 1000;

type AuditRow = typeof audits.$inferSelect;
const reviewers = alias(users, 'reviewers');

const loadBatch = (db: Db, orgId: string, filter: RecordFilter, after?: AuditRow) =>
  db
    .select({
      audit: audits,
      store: { code: stores.code, name: stores.name, chain: stores.chain },
      user: { name: users.name, email: users.email },
      territory: territories.name,
      distributor: distributors.name,
      reviewer: reviewers.name,
    })
    .from(audits)
    .innerJoin(stores, AT_STORE)
    .innerJoin(users, BY_USER)
    .innerJoin(territories, eq(territories.id, audits.territoryId))
    .innerJoin(distributors, eq(distributors.id, audits.distributorId))
    .leftJoin(reviewers, eq(reviewers.id, audits.reviewerId))
    .where(
      and(
        filteredAudits(orgId, filter),
        after && gte(audits.day, after.day),
        after &&
          sql`(${audits.day}, ${audits.capturedAt}, ${audits.id}) > (${after.day}, ${after.capturedAt.toISOString()}, ${after.id})`,
      ),
    )
    .orderBy(audits.day, audits.capturedAt, audits.id)
    .limit(BATCH_SIZE);

type Exported = Awaited<ReturnType<typeof loadBatch>>[number];
type Columns<Row> = Record<string, (row: Row) => unknown>;

const figure = (value: number | null, threshold?: number) =>
  value === null ? null : formatPct(value, threshold).replace('%', '');

const SHARED_COLUMNS: Columns<Exported> = {
  audit_id: ({ audit }) => audit.id,
  date: ({ audit }) => audit.day,
  store_code: ({ store }) => store.code,
  store: ({ store }) => store.name,
  chain: ({ store }) => store.chain,
  territory: (row) => row.territory,
  distributor: (row) => row.distributor,
  planogram: ({ audit }) => audit.planogramName,
  status: ({ audit }) => audit.status,
  verdict: ({ audit }) => audit.verdict,
  in_trend: ({ audit }) => audit.inTrend,
};

const AUDIT_COLUMNS: Columns<Exported> = {
  ...SHARED_COLUMNS,
  compliance_pct: ({ audit }) => figure(audit.compliancePct, audit.passThreshold),
  pass_threshold: ({ audit }) => audit.passThreshold,
  share_of_shelf_pct: ({ audit }) => figure(audit.sosPct),
  availability_pct: ({ audit }) => figure(audit.osaPct),
  captured_at: ({ audit }) => audit.capturedAt,
  user: ({ user }) => user.name,
  email: ({ user }) => user.email,
  off_site: ({ audit }) => audit.offSite,
  distance_m: ({ audit }) => audit.distanceM && Math.round(audit.distanceM),
  corrected: ({ audit }) => audit.corrected,
  reviewer: (row) => row.reviewer,
  reject_reason: ({ audit }) => audit.rejectReason,
  failure_reason: ({ audit }) => audit.failureReason,
};

const LINE_HEADERS = [
  'sku_code',
  'sku_name',
  'brand',
  'own_brand',
  'expected',
  'found',
  'line_status',
];

const cellsOf = (columns: Columns<Exported>, row: Exported) =>
  Object.values(columns).map((read) => read(row));

/** Each SKU as it was when the audit was scored. */
async function lineRows(db: Db, batch: Exported[]): Promise<unknown[][]> {
  const findings = await db
    .select({
      auditId: auditFindings.auditId,
      skus: auditFindings.skus,
      lines: sql<Line[]>`${auditFindings.score}->'lines'`,
    })
    .from(auditFindings)
    .where(
      among(
        auditFindings.auditId,
        batch.map(({ audit }) => audit.id),
      ),
    );
  const findingsOf = keyBy(findings, (each) => each.auditId);
  return batch.flatMap((row) => {
    const { skus = [], lines = [] } = findingsOf[row.audit.id] ?? {};
    const [shared, index] = [cellsOf(SHARED_COLUMNS, row), indexSkus(skus)];
    return lines.map(({ skuId, expected, found, status }) => {
      const sku = index.get(skuId);
      return [
        ...shared,
        sku?.code,
        sku?.name,
        sku?.brand,
        sku?.isOwnBrand,
        expected,
        found,
        status,
      ];
    });
  });
}

export const AUDIT_EXPORTS = {
  'audits.csv': {
    headers: Object.keys(AUDIT_COLUMNS),
    rows: async (_db: Db, batch: Exported[]) => batch.map((row) => cellsOf(AUDIT_COLUMNS, row)),
  },
  'audit-lines.csv': { headers: [...Object.keys(SHARED_COLUMNS), ...LINE_HEADERS], rows: lineRows },
};
export type AuditExport = keyof typeof AUDIT_EXPORTS;

/** Oldest first. A batch is read only when the one before has been sent. */
export function exportAudits(
  db: Db,
  orgId: string,
  name: AuditExport,
  filter: RecordFilter,
): Readable {
  const { headers, rows } = AUDIT_EXPORTS[name];
  async function* chunks() {
    yield stringify([headers], SPREADSHEET_CSV);
    let batch = await loadBatch(db, orgId, filter);
    while (batch.length > 0) {
      yield stringify(await rows(db, batch), { ...SPREADSHEET_CSV, bom: false });
      // The embedded database answers without ever letting other requests in.
      await breathe();
      batch = await loadBatch(db, orgId, filter, batch.at(-1)!.audit);
    }
  }
  return Readable.from(chunks(), { objectMode: false });
}
