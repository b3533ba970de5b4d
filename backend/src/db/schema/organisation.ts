import { DEFAULT_STORE_RADIUS_M, type Role } from '@shelf-audit/core';
import { boolean, doublePrecision, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { createdAt, id, instant } from './columns';

export const organisations = pgTable('organisations', {
  id: id(),
  name: text().notNull(),
  demo: boolean().notNull().default(false),
  createdAt: createdAt(),
});

export const orgId = () =>
  uuid()
    .notNull()
    .references(() => organisations.id);

const namedRecord = () => ({
  id: id(),
  orgId: orgId(),
  name: text().notNull(),
  archivedAt: instant(),
  createdAt: createdAt(),
});

export const territories = pgTable('territories', namedRecord());

export const distributors = pgTable('distributors', namedRecord());

export const users = pgTable(
  'users',
  {
    ...namedRecord(),
    /** In lower case. Unique across organisations, as sign-in names none. */
    email: text().notNull().unique(),
    passwordHash: text().notNull(),
    role: text().$type<Role>().notNull(),
    datasetEnabled: boolean().notNull().default(false),
    territoryId: uuid().references(() => territories.id),
    distributorIds: uuid().array().notNull().default([]),
  },
  (user) => [index('users_by_org').on(user.orgId)],
);

/** One row for each signed-in device. Deleting it ends that device's access at once. */
export const signIns = pgTable(
  'sign_ins',
  {
    id: id(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    /** Counts the token pairs issued. */
    generation: integer().notNull().default(0),
    /** When the newest pair was first used, which proves that the device received it. */
    receivedAt: instant(),
    expiresAt: instant().notNull(),
  },
  (signIn) => [index('sign_ins_by_user').on(signIn.userId)],
);

/** Recent wrong passwords, counted here so that every process sees the same count. */
export const signInAttempts = pgTable('sign_in_attempts', {
  key: text().primaryKey(),
  count: integer().notNull(),
  expiresAt: instant().notNull(),
});

/** Values that all processes of one installation share. */
export const settings = pgTable('settings', {
  name: text().primaryKey(),
  value: text().notNull(),
});

export const stores = pgTable(
  'stores',
  {
    ...namedRecord(),
    /** The brand's own store number. */
    code: text(),
    chain: text().notNull(),
    territoryId: uuid()
      .notNull()
      .references(() => territories.id),
    distributorId: uuid()
      .notNull()
      .references(() => distributors.id),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
    radiusM: integer().notNull().default(DEFAULT_STORE_RADIUS_M),
    timeZone: text().notNull(),
  },
  (store) => [
    index('stores_by_org').on(store.orgId),
    index('stores_by_distributor').on(store.distributorId),
  ],
);
