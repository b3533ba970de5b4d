import {
  idSchema,
  type AuditPage,
  type AuditSummary,
  type filterChoicesSchema,
  type historyQuerySchema,
  type reviewQueueQuerySchema,
  type User,
} from '@shelf-audit/core';
import { and, desc, eq, gte, inArray, lte, ne, sql, type SQL } from 'drizzle-orm';
import { intersection } from 'es-toolkit';
import { z } from 'zod';
import type { Db } from '../../db/connection';
import {
  audits,
  captures,
  distributors,
  stores,
  territories,
  users,
  visits,
} from '../../db/schema';
import { invalid } from '../../errors';
import { supervisedDistributorIds } from '../permissions';

type HistoryQuery = z.output<typeof historyQuerySchema>;
type QueueQuery = z.output<typeof reviewQueueQuerySchema>;

const NEWEST_FIRST = [desc(audits.capturedAt), desc(audits.id)];

export async function loadSummaries(db: Db, ids: string[]): Promise<AuditSummary[]> {
  const rows = await db
    .select({
      audit: audits,
      store: { id: stores.id, name: stores.name, chain: stores.chain },
      distributor: { id: distributors.id, name: distributors.name },
      territory: { id: territories.id, name: territories.name },
      rep: { id: users.id, name: users.name },
      live: captures.live,
      qualityFlags: captures.qualityFlags,
    })
    .from(audits)
    .innerJoin(captures, eq(captures.id, audits.id))
    .innerJoin(stores, eq(stores.id, audits.storeId))
    .innerJoin(distributors, eq(distributors.id, audits.distributorId))
    .innerJoin(territories, eq(territories.id, audits.territoryId))
    .innerJoin(users, eq(users.id, audits.userId))
    .where(inArray(audits.id, ids))
    .orderBy(...NEWEST_FIRST);
  return rows.map(({ audit, ...related }) => ({
    ...audit,
    ...related,
    captureId: audit.id,
    capturedAt: audit.capturedAt.toISOString(),
  }));
}

const cursorSchema = z.tuple([z.iso.datetime(), idSchema]);

function olderThan(cursor: string): SQL {
  const { data } = cursorSchema.safeParse(cursor.split('_'));
  if (!data) throw invalid('The cursor is not one that this list gave.');
  return sql`(${audits.capturedAt}, ${audits.id}) < (${data[0]}::timestamptz, ${data[1]}::uuid)`;
}

/** Pages by position, not by count, so that audits which come or go meanwhile shift nothing. */
async function loadPage(
  db: Db,
  { verdict, cursor, limit }: Pick<HistoryQuery, 'verdict' | 'cursor' | 'limit'>,
  filters: (SQL | undefined)[],
): Promise<AuditPage> {
  const rows = await db
    .select({ id: audits.id, capturedAt: audits.capturedAt })
    .from(audits)
    .where(
      and(
        ...filters,
        verdict && eq(audits.verdict, verdict),
        cursor ? olderThan(cursor) : undefined,
      ),
    )
    .orderBy(...NEWEST_FIRST)
    .limit(limit + 1);
  const last = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    items: await loadSummaries(
      db,
      rows.slice(0, limit).map((row) => row.id),
    ),
    nextCursor: last ? `${last.capturedAt.toISOString()}_${last.id}` : null,
  };
}

export function listHistory(db: Db, user: User, query: HistoryQuery): Promise<AuditPage> {
  const { from, to, storeId, status } = query;
  return loadPage(db, query, [
    eq(audits.userId, user.id),
    from ? gte(audits.capturedAt, new Date(from)) : undefined,
    to ? lte(audits.capturedAt, new Date(to)) : undefined,
    storeId ? eq(audits.storeId, storeId) : undefined,
    status && eq(audits.status, status),
  ]);
}

export function listReviewQueue(db: Db, user: User, query: QueueQuery): Promise<AuditPage> {
  const permitted = supervisedDistributorIds(user);
  const chosen = query.distributorIds?.length ? query.distributorIds : permitted;
  return loadPage(db, query, [
    eq(audits.orgId, user.orgId),
    eq(audits.status, 'submitted'),
    inArray(audits.distributorId, intersection(permitted, chosen)),
    ne(audits.userId, user.id),
    query.territoryId ? eq(audits.territoryId, query.territoryId) : undefined,
  ]);
}

export async function listFilterChoices(
  db: Db,
  user: User,
): Promise<z.output<typeof filterChoicesSchema>> {
  const supervised = supervisedDistributorIds(user);
  const named = (table: typeof stores | typeof distributors | typeof territories, among: SQL) =>
    db
      .select({ id: table.id, name: table.name })
      .from(table)
      .where(and(eq(table.orgId, user.orgId), among))
      .orderBy(table.name);
  const visited = db
    .select({ id: visits.storeId })
    .from(visits)
    .where(and(eq(visits.userId, user.id), ne(visits.status, 'planned')));
  const covered = db
    .select({ id: stores.territoryId })
    .from(stores)
    .where(inArray(stores.distributorId, supervised));
  return {
    stores: await named(stores, inArray(stores.id, visited)),
    distributors: await named(distributors, inArray(distributors.id, supervised)),
    territories: await named(territories, inArray(territories.id, covered)),
  };
}
