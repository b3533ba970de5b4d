import type { CaptureKind, QualityFlag, Task, VisitStatus, Zoom } from '@shelf-audit/core';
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
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { planograms, skus, worklists } from './catalogue';
import { createdAt, id, instant } from './columns';
import { orgId, stores, users } from './organisation';

/** Whether a task is done follows from its captures. */
export type PlannedTask = Omit<Task, 'done' | 'auditId'>;

/** A cancelled visit is archived, never deleted: a phone may still hold captures for it. */
export const visits = pgTable(
  'visits',
  {
    id: id(),
    orgId: orgId(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    storeId: uuid()
      .notNull()
      .references(() => stores.id),
    date: date().notNull(),
    order: integer().notNull().default(1),
    /** `missed` depends on the clock, so it is worked out on reading. */
    status: text().$type<Exclude<VisitStatus, 'missed'>>().notNull().default('planned'),
    tasks: jsonb().$type<PlannedTask[]>().notNull(),
    completedAt: instant(),
    archivedAt: instant(),
    createdAt: createdAt(),
  },
  (visit) => [
    uniqueIndex('visits_by_user').on(visit.userId, visit.date, visit.storeId),
    index('visits_by_store').on(visit.storeId, visit.date),
    index('visits_by_org').on(visit.orgId, visit.date),
  ],
);

export const captures = pgTable(
  'captures',
  {
    id: uuid().primaryKey(),
    orgId: orgId(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    kind: text().$type<CaptureKind>().notNull(),
    visitId: uuid().references(() => visits.id),
    planogramId: uuid().references(() => planograms.id),
    retakeOf: uuid(),
    worklistId: uuid().references(() => worklists.id),
    skuId: uuid().references(() => skus.id),
    zoom: doublePrecision().$type<Zoom>().notNull().default(1),
    pitchDeg: doublePrecision(),
    rollDeg: doublePrecision(),
    qualityFlags: text().array().$type<QualityFlag[]>().notNull().default([]),
    lat: doublePrecision(),
    lng: doublePrecision(),
    accuracyM: doublePrecision(),
    mockedLocation: boolean().notNull().default(false),
    live: boolean().notNull().default(true),
    capturedAt: instant().notNull(),
    /** As announced until `uploadedAt` is set; from then on, of the stored file. */
    sha256: text(),
    bytes: integer(),
    contentType: text(),
    uploadedAt: instant(),
    /** The row outlives its audit, so that a repeated upload cannot bring the audit back. */
    deletedAt: instant(),
    createdAt: createdAt(),
  },
  (capture) => [
    index('captures_by_visit').on(capture.visitId),
    index('captures_by_file').on(capture.sha256),
    index('captures_by_worklist')
      .on(capture.worklistId, capture.skuId)
      .where(sql`${capture.worklistId} is not null`),
  ],
);
