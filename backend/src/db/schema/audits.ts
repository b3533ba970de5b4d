import type {
  AuditStatus,
  Box,
  Correction,
  PlanogramItem,
  Score,
  Shelf,
  Sku,
  Verdict,
} from '@shelf-audit/core';
import { sql } from 'drizzle-orm';
import {
  boolean,
  date,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgTable,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { planograms } from './catalogue';
import { instant } from './columns';
import { captures, visits } from './fieldwork';
import { distributors, orgId, stores, territories, users } from './organisation';

/** What lists and trends read. The bulky part is in `auditFindings`. */
export const audits = pgTable(
  'audits',
  {
    id: uuid()
      .primaryKey()
      .references(() => captures.id),
    orgId: orgId(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    visitId: uuid()
      .notNull()
      .references(() => visits.id),
    storeId: uuid()
      .notNull()
      .references(() => stores.id),
    /** The store's, when the photo arrived. */
    distributorId: uuid()
      .notNull()
      .references(() => distributors.id),
    territoryId: uuid()
      .notNull()
      .references(() => territories.id),
    planogramId: uuid()
      .notNull()
      .references(() => planograms.id),
    planogramName: text().notNull(),
    passThreshold: doublePrecision().notNull(),
    capturedAt: instant().notNull(),
    /** The day of the capture in the store's time zone. */
    day: date().notNull(),
    distanceM: doublePrecision(),
    offSite: boolean().notNull().default(false),

    status: text().$type<AuditStatus>().notNull().default('queued'),
    verdict: text().$type<Verdict>(),
    compliancePct: doublePrecision(),
    sosPct: doublePrecision(),
    osaPct: doublePrecision(),
    failureReason: text(),
    corrected: boolean().notNull().default(false),
    verdictChangedByHand: boolean().notNull().default(false),

    submitWhenDone: boolean().notNull().default(false),
    reviewerId: uuid().references(() => users.id),
    reviewedAt: instant(),
    rejectReason: text(),
    replacedBy: uuid(),
    /** True on a task's latest scored audit that is not rejected. */
    inTrend: boolean().notNull().default(false),

    /** Analyses started, which also tells the current one from one that was given up on. */
    attempts: integer().notNull().default(0),
    /** The worker's last sign of life while the status is `analysing`. */
    heartbeatAt: instant(),
  },
  (audit) => [
    index('audits_history').on(audit.userId, audit.capturedAt, audit.id),
    index('audits_by_task').on(audit.visitId, audit.planogramId),
    index('audits_by_store').on(audit.storeId, audit.capturedAt),
    index('audits_by_org').on(audit.orgId, audit.day),
    index('audits_to_review')
      .on(audit.distributorId, audit.capturedAt, audit.id)
      .where(sql`${audit.status} = 'submitted'`),
    index('audits_waiting')
      .on(audit.userId)
      .where(sql`${audit.status} in ('queued', 'analysing')`),
    index('audits_trend')
      .on(
        audit.distributorId,
        audit.day,
        audit.storeId,
        audit.userId,
        audit.planogramId,
        audit.verdict,
        audit.compliancePct,
      )
      .where(sql`${audit.inTrend}`),
    index('audits_own_trend')
      .on(audit.userId, audit.day)
      .where(sql`${audit.inTrend}`),
  ],
);

/** What a scored audit found, and the plan and SKUs that it was scored with. */
export const auditFindings = pgTable('audit_findings', {
  auditId: uuid()
    .primaryKey()
    .references(() => audits.id, { onDelete: 'cascade' }),
  modelVersion: text().notNull(),
  items: jsonb().$type<PlanogramItem[]>().notNull(),
  skus: jsonb().$type<Sku[]>().notNull(),
  shelf: jsonb().$type<Shelf>().notNull(),
  score: jsonb().$type<Score>().notNull(),
  /** The result before the first correction. */
  machine: jsonb().$type<Score & { boxes: Box[] }>(),
  corrections: jsonb().$type<Correction[]>().notNull().default([]),
});
