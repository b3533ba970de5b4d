import { randomUUID } from 'node:crypto';
import type { User } from '@shelf-audit/core';
import { eq } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';
import { once } from 'es-toolkit';
import type { Db } from '../db/connection';
import * as tables from '../db/schema';
import { userColumns } from '../services/auth/sign-ins';
import { hashPassword } from '../services/passwords';

export const PASSWORD = 'correct horse battery';
const passwordHash = once(() => hashPassword(PASSWORD));

export const today = (): string => new Date().toISOString().slice(0, 10);

type Fields<Table extends PgTable> = Partial<Table['$inferInsert']>;

async function insertOne<Table extends PgTable>(
  db: Db,
  table: Table,
  values: Table['$inferInsert'],
): Promise<Table['$inferSelect']> {
  const [row] = await db
    .insert(table as PgTable)
    .values(values)
    .returning();
  return row as Table['$inferSelect'];
}

/**
 * An organisation with one of everything: a planogram of 4 A (own brand) and 2 B on tier 1, and a
 * visit by the rep today. The `add…` builders make more.
 */
export async function makeOrg(db: Db, name = 'Test Brand') {
  const { id: orgId } = await insertOne(db, tables.organisations, { name });
  const addTerritory = (name: string) => insertOne(db, tables.territories, { orgId, name });
  const addDistributor = (name: string) => insertOne(db, tables.distributors, { orgId, name });
  const territory = await addTerritory('North');
  const distributor = await addDistributor('First Distributor');

  async function addUser(fields: Fields<typeof tables.users> = {}): Promise<User> {
    const { role = 'rep' } = fields;
    const { id } = await insertOne(db, tables.users, {
      orgId,
      role,
      name: `Test ${role}`,
      email: `${role}-${randomUUID()}@test.example`,
      passwordHash: await passwordHash(),
      territoryId: territory.id,
      ...fields,
    });
    const [user] = await db
      .select(userColumns)
      .from(tables.users)
      .innerJoin(tables.organisations, eq(tables.organisations.id, orgId))
      .where(eq(tables.users.id, id));
    return user;
  }

  const addStore = (fields: Fields<typeof tables.stores> = {}) =>
    insertOne(db, tables.stores, {
      orgId,
      name: 'Corner Store',
      chain: 'Corner',
      territoryId: territory.id,
      distributorId: distributor.id,
      lat: 59.91,
      lng: 10.75,
      timeZone: 'UTC',
      ...fields,
    });

  const addSku = (code: string, fields: Fields<typeof tables.skus> = {}) =>
    insertOne(db, tables.skus, {
      orgId,
      code,
      name: `Product ${code}`,
      brand: 'Rival',
      isOwnBrand: false,
      ...fields,
    });

  const rep = await addUser({ datasetEnabled: true });
  const store = await addStore();
  const skuA = await addSku('A', { brand: 'Own', isOwnBrand: true });
  const skuB = await addSku('B');

  const addPlanogram = (fields: Fields<typeof tables.planograms> = {}) =>
    insertOne(db, tables.planograms, {
      orgId,
      name: 'Main bay',
      storeIds: [store.id],
      items: [
        { skuId: skuA.id, expectedFacings: 4, tier: 1 },
        { skuId: skuB.id, expectedFacings: 2, tier: 1 },
      ],
      ...fields,
    });
  const planogram = await addPlanogram();

  /** A rep visits a store once a day, so by default a visit gets a new store. */
  const addVisit = async (fields: Fields<typeof tables.visits> = {}) =>
    insertOne(db, tables.visits, {
      orgId,
      userId: rep.id,
      storeId: fields.storeId ?? (await addStore()).id,
      date: today(),
      tasks: [{ type: 'audit', planogramId: planogram.id, worklistId: null, required: true }],
      ...fields,
    });

  return {
    orgId,
    territory,
    distributor,
    rep,
    supervisor: await addUser({ role: 'supervisor', distributorIds: [distributor.id] }),
    admin: await addUser({ role: 'admin' }),
    store,
    skuA,
    skuB,
    planogram,
    worklist: await insertOne(db, tables.worklists, {
      orgId,
      name: 'New packs',
      items: [{ skuId: skuA.id, targetCount: 3 }],
    }),
    visit: await addVisit({ storeId: store.id }),
    addTerritory,
    addDistributor,
    addUser,
    addStore,
    addSku,
    addPlanogram,
    addVisit,
  };
}

export type TestOrg = Awaited<ReturnType<typeof makeOrg>>;
