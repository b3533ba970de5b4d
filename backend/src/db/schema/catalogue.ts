import { DEFAULT_PASS_THRESHOLD, type PlanogramItem } from '@shelf-audit/core';
import { sql } from 'drizzle-orm';
import {
  boolean,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { createdAt, id, instant } from './columns';
import { orgId } from './organisation';

export const skus = pgTable(
  'skus',
  {
    id: id(),
    orgId: orgId(),
    code: text().notNull(),
    name: text().notNull(),
    brand: text().notNull(),
    isOwnBrand: boolean().notNull(),
    archivedAt: instant(),
    createdAt: createdAt(),
  },
  (sku) => [uniqueIndex('skus_by_code').on(sku.orgId, sql`lower(${sku.code})`)],
);

/** Never deleted, as older audits still show them. Recognition skips the withdrawn. */
export const referencePictures = pgTable(
  'reference_pictures',
  {
    id: id(),
    orgId: orgId(),
    skuId: uuid()
      .notNull()
      .references(() => skus.id),
    sha256: text().notNull(),
    source: text().$type<'upload' | 'dataset' | 'correction'>().notNull(),
    /** The dataset capture, or the audit, that it came from. */
    captureId: uuid(),
    boxId: integer(),
    withdrawnAt: instant(),
    createdAt: createdAt(),
  },
  (picture) => [
    index('reference_pictures_by_org').on(picture.orgId),
    index('reference_pictures_by_sku').on(picture.skuId),
    index('reference_pictures_by_capture').on(picture.captureId),
  ],
);

export const planograms = pgTable(
  'planograms',
  {
    id: id(),
    orgId: orgId(),
    name: text().notNull(),
    storeIds: uuid().array().notNull().default([]),
    items: jsonb().$type<PlanogramItem[]>().notNull(),
    passThreshold: doublePrecision().notNull().default(DEFAULT_PASS_THRESHOLD),
    archivedAt: instant(),
    createdAt: createdAt(),
  },
  (planogram) => [index('planograms_by_org').on(planogram.orgId)],
);

export const worklists = pgTable(
  'worklists',
  {
    id: id(),
    orgId: orgId(),
    name: text().notNull(),
    items: jsonb().$type<{ skuId: string; targetCount: number }[]>().notNull(),
    archivedAt: instant(),
    createdAt: createdAt(),
  },
  (worklist) => [index('worklists_by_org').on(worklist.orgId)],
);
