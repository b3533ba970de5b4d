import type { WorklistInput, WorklistRecord } from '@shelf-audit/core';
import { and, count } from 'drizzle-orm';
import { keyBy } from 'es-toolkit';
import { captures, worklists } from '../../../db/schema';
import { among, checkUniqueName, saveRow } from '../editing';
import { byText, flagArchived, inScope, matching, onePage } from '../listing';
import { hasArrived } from '../material';
import { dropFromUpcomingVisits } from '../planning';
import { checkItemSkus } from './item-skus';
import type { Keeper } from './keeper';

export const worklistKeeper: Keeper<WorklistRecord, WorklistInput, typeof worklists> = {
  table: worklists,
  async list(db, orgId, query) {
    const where = and(inScope(worklists, orgId, query), matching(query.q, [worklists.name]));
    const rows = await onePage(
      db.select().from(worklists).where(where).$dynamic(),
      query,
      { name: byText(worklists.name) },
      [worklists.id],
    );
    const tallies = await db
      .select({ worklistId: captures.worklistId, skuId: captures.skuId, captured: count() })
      .from(captures)
      .where(
        and(
          among(
            captures.worklistId,
            rows.map(({ id }) => id),
          ),
          hasArrived,
        ),
      )
      .groupBy(captures.worklistId, captures.skuId);
    const tallyOf = keyBy(tallies, ({ worklistId, skuId }) => `${worklistId}/${skuId}`);
    const items = rows.map((row) => ({
      ...flagArchived(row),
      items: row.items.map((item) => ({
        ...item,
        capturedCount: tallyOf[`${row.id}/${item.skuId}`]?.captured ?? 0,
      })),
    }));
    return { items, total: await db.$count(worklists, where) };
  },

  async save(tx, { orgId }, input, stored) {
    await checkUniqueName(tx, orgId, stored?.id, worklists, input.name);
    await checkItemSkus(tx, orgId, input.items);
    return saveRow(tx, worklists, { ...input, orgId }, stored?.id);
  },

  beforeArchive: (tx, { orgId }, { id }) => dropFromUpcomingVisits(tx, orgId, { worklistId: id }),
  beforeRestore: (tx, { orgId }, { items }) => checkItemSkus(tx, orgId, items),
};
