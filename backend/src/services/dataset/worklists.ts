import { indexSkus, type User, type Worklist } from '@shelf-audit/core';
import { and, count, eq, inArray, isNotNull, isNull, sql } from 'drizzle-orm';
import { keyBy } from 'es-toolkit';
import type { Db } from '../../db/connection';
import { captures, worklists } from '../../db/schema';
import { forbidden } from '../../errors';
import { loadSkus } from '../skus';

export function requireCollector(user: User): void {
  if (!user.datasetEnabled) throw forbidden('Dataset collection is not switched on for you.');
}

/** Every collector's captures count, once their file has arrived. */
export async function listWorklists(db: Db, user: User): Promise<Worklist[]> {
  const lists = await db
    .select()
    .from(worklists)
    .where(and(eq(worklists.orgId, user.orgId), isNull(worklists.archivedAt)))
    .orderBy(worklists.name);
  const skuIds = lists.flatMap(({ items }) => items.map((item) => item.skuId));
  const skus = indexSkus(await loadSkus(db, user.orgId, skuIds));
  const tallies = await db
    .select({
      worklistId: captures.worklistId,
      skuId: captures.skuId,
      captured: count(),
      own: sql<
        string[] | null
      >`json_agg(${captures.id}) filter (where ${eq(captures.userId, user.id)})`,
    })
    .from(captures)
    .where(
      and(
        inArray(
          captures.worklistId,
          lists.map(({ id }) => id),
        ),
        isNotNull(captures.uploadedAt),
        isNull(captures.deletedAt),
      ),
    )
    .groupBy(captures.worklistId, captures.skuId);
  const tallyOf = keyBy(tallies, ({ worklistId, skuId }) => `${worklistId}/${skuId}`);

  return lists.map(({ id, name, items }) => ({
    id,
    name,
    items: items.map((item) => ({
      ...item,
      sku: skus.get(item.skuId)!,
      capturedCount: tallyOf[`${id}/${item.skuId}`]?.captured ?? 0,
      ownCaptureIds: tallyOf[`${id}/${item.skuId}`]?.own ?? [],
    })),
  }));
}
