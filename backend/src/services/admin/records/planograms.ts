import type { PlanogramInput, PlanogramItem, PlanogramRecord } from '@shelf-audit/core';
import { and } from 'drizzle-orm';
import { sortBy, uniq } from 'es-toolkit';
import { planograms, stores } from '../../../db/schema';
import { checkChoices, checkUniqueName, saveRow } from '../editing';
import { byText, flagArchived, inScope, matching, onePage } from '../listing';
import { planogramWarnings } from '../picture-warnings';
import { dropFromUpcomingVisits } from '../planning';
import { checkItemSkus } from './item-skus';
import type { Keeper } from './keeper';

/** The sort is stable, so each tier keeps its order from left to right. */
export const topTierFirst = (items: PlanogramItem[]): PlanogramItem[] => sortBy(items, ['tier']);

export const planogramKeeper: Keeper<PlanogramRecord, PlanogramInput, typeof planograms> = {
  table: planograms,
  async list(db, orgId, query) {
    const where = and(inScope(planograms, orgId, query), matching(query.q, [planograms.name]));
    const rows = await onePage(
      db.select().from(planograms).where(where).$dynamic(),
      query,
      { name: byText(planograms.name) },
      [planograms.id],
    );
    const warnings = await planogramWarnings(db, orgId, rows);
    const items = rows.map((row, index) => ({ ...flagArchived(row), warnings: warnings[index] }));
    return { items, total: await db.$count(planograms, where) };
  },

  async save(tx, { orgId }, input, stored) {
    const storeIds = uniq(input.storeIds);
    await checkUniqueName(tx, orgId, stored?.id, planograms, input.name);
    await checkItemSkus(tx, orgId, input.items);
    await checkChoices(tx, orgId, {
      table: stores,
      ids: storeIds,
      field: 'storeIds',
      kept: stored?.storeIds,
    });
    return saveRow(
      tx,
      planograms,
      { ...input, orgId, storeIds, items: topTierFirst(input.items) },
      stored?.id,
    );
  },

  beforeArchive: (tx, { orgId }, { id }) => dropFromUpcomingVisits(tx, orgId, { planogramId: id }),
  beforeRestore: (tx, { orgId }, { items }) => checkItemSkus(tx, orgId, items),
};
