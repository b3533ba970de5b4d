import type { RecordFilter, StoreInput, StoreRecord } from '@shelf-audit/core';
import { and, eq, sql } from 'drizzle-orm';
import { queryRows, type Db } from '../../../db/connection';
import { distributors, stores, territories, visits } from '../../../db/schema';
import { checkChoices, checkUnique, invalidField, sameText, saveRow } from '../editing';
import { byText, equalIfGiven, flagArchived, inScope, matching, onePage } from '../listing';
import { cancelUpcomingVisits } from '../planning';
import type { Keeper } from './keeper';

const filtered = (orgId: string, filter: RecordFilter) =>
  and(
    inScope(stores, orgId, filter),
    matching(filter.q, [stores.name, stores.chain, stores.code]),
    equalIfGiven(stores.territoryId, filter.territoryId),
    equalIfGiven(stores.distributorId, filter.distributorId),
  );

async function checkGroups(tx: Db, orgId: string, store: StoreInput, stored?: StoreInput) {
  for (const [table, field] of [
    [territories, 'territoryId'],
    [distributors, 'distributorId'],
  ] as const)
    await checkChoices(tx, orgId, {
      table,
      field,
      ids: [store[field]],
      kept: stored && [stored[field]],
    });
}

/** The database works out a store's day, so it has to know the zone as well as Node does. */
export async function loadTimeZoneCheck(db: Db): Promise<(zone: string) => string | undefined> {
  const rows = await queryRows<{ name: string }>(
    db,
    sql`select lower(name) as name from pg_timezone_names`,
  );
  const known = new Set(rows.map(({ name }) => name));
  return (zone) =>
    known.has(zone.toLowerCase())
      ? undefined
      : `The database does not know the time zone "${zone}". Name another city in the zone, as in Europe/Oslo.`;
}

export const storeKeeper: Keeper<StoreRecord, StoreInput, typeof stores> = {
  table: stores,
  async list(db, orgId, query) {
    const where = filtered(orgId, query);
    const sorts = { name: byText(stores.name), code: stores.code, chain: byText(stores.chain) };
    const rows = await onePage(db.select().from(stores).where(where).$dynamic(), query, sorts, [
      stores.id,
    ]);
    return { items: rows.map(flagArchived), total: await db.$count(stores, where) };
  },

  async save(tx, { orgId }, input, stored) {
    await checkGroups(tx, orgId, input, stored);
    const badZone =
      input.timeZone !== stored?.timeZone && (await loadTimeZoneCheck(tx))(input.timeZone);
    if (badZone) throw invalidField('timeZone', badZone);
    const identity = input.code
      ? { field: 'code', same: sameText(stores.code, input.code) }
      : {
          field: 'name',
          same: and(sameText(stores.name, input.name), sameText(stores.chain, input.chain))!,
        };
    await checkUnique(tx, orgId, stored?.id, { table: stores, ...identity });
    return saveRow(tx, stores, { ...input, orgId }, stored?.id);
  },

  beforeArchive: (tx, { orgId }, { id }) => cancelUpcomingVisits(tx, orgId, eq(visits.storeId, id)),
  beforeRestore: (tx, { orgId }, stored) => checkGroups(tx, orgId, stored),
};

export async function matchingStoreIds(
  db: Db,
  orgId: string,
  filter: RecordFilter,
): Promise<string[]> {
  const rows = await db
    .select({ id: stores.id })
    .from(stores)
    .where(filtered(orgId, filter))
    .orderBy(stores.name);
  return rows.map(({ id }) => id);
}
