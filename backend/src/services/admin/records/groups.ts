import { countOf, type NamedRecord } from '@shelf-audit/core';
import { and, count, eq, isNull } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { distributors, stores, territories } from '../../../db/schema';
import { conflict } from '../../../errors';
import { checkUniqueName, saveRow } from '../editing';
import { byText, flagArchived, inScope, matching, onePage } from '../listing';
import type { Keeper } from './keeper';

export type GroupTable = typeof territories | typeof distributors;

/** Territories and distributors: both are a name that groups stores. */
function groupKeeper(
  table: GroupTable,
  storeColumn: PgColumn,
): Keeper<NamedRecord, { name: string }, GroupTable> {
  const storesOf = (id: string | PgColumn) => and(eq(storeColumn, id), isNull(stores.archivedAt));
  return {
    table,
    async list(db, orgId, query) {
      const where = and(inScope(table, orgId, query), matching(query.q, [table.name]));
      const select = db
        .select({
          id: table.id,
          name: table.name,
          archivedAt: table.archivedAt,
          storeCount: count(stores.id),
        })
        .from(table)
        .leftJoin(stores, storesOf(table.id))
        .where(where)
        .groupBy(table.id);
      const rows = await onePage(select.$dynamic(), query, { name: byText(table.name) }, [
        table.id,
      ]);
      return { items: rows.map(flagArchived), total: await db.$count(table, where) };
    },
    async save(tx, { orgId }, { name }, stored) {
      await checkUniqueName(tx, orgId, stored?.id, table, name);
      return saveRow(tx, table, { orgId, name }, stored?.id);
    },
    async beforeArchive(tx, _admin, { id, name }) {
      const storeCount = await tx.$count(stores, storesOf(id));
      if (storeCount > 0)
        throw conflict(
          'in_use',
          `${name} has ${countOf(storeCount, 'store')}. Move or archive them first.`,
        );
    },
  };
}

export const territoryKeeper = groupKeeper(territories, stores.territoryId);
export const distributorKeeper = groupKeeper(distributors, stores.distributorId);
