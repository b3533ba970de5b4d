import type { AuditRecord, RecordFilter, RecordQuery } from '@shelf-audit/core';
import { and, count, eq, getTableColumns, type SQL } from 'drizzle-orm';
import type { Db } from '../../db/connection';
import { audits, stores, users } from '../../db/schema';
import { equalIfGiven, matching, onePage, withinDays, type Page } from './listing';

export const AT_STORE = eq(stores.id, audits.storeId);
export const BY_USER = eq(users.id, audits.userId);

/** On `audits` joined with `stores` and `users`. */
export const filteredAudits = (orgId: string, filter: RecordFilter): SQL | undefined =>
  and(
    eq(audits.orgId, orgId),
    matching(filter.q, [stores.name, stores.chain, stores.code, users.name, audits.planogramName]),
    ...(['distributorId', 'territoryId', 'storeId', 'userId', 'status', 'verdict'] as const).map(
      (field) => equalIfGiven(audits[field], filter[field]),
    ),
    withinDays(audits.day, filter),
  );

export async function listAudits(
  db: Db,
  orgId: string,
  query: RecordQuery,
): Promise<Page<AuditRecord>> {
  const where = filteredAudits(orgId, query);
  const select = db
    .select(getTableColumns(audits))
    .from(audits)
    .leftJoin(stores, AT_STORE)
    .leftJoin(users, BY_USER)
    .where(where);
  // The day goes first because it is indexed.
  const rows = await onePage(
    select.$dynamic(),
    query,
    { capturedAt: [audits.day, audits.capturedAt] },
    [audits.id],
  );
  const [{ total }] = await db
    .select({ total: count() })
    .from(audits)
    .leftJoin(stores, AT_STORE)
    .leftJoin(users, BY_USER)
    .where(where);
  return {
    items: rows.map((row) => ({ ...row, capturedAt: row.capturedAt.toISOString() })),
    total,
  };
}
