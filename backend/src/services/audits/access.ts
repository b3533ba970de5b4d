import { isAwaitingAnalysis, wasSubmitted, type Audit, type User } from '@shelf-audit/core';
import { and, eq, sql } from 'drizzle-orm';
import type { Db } from '../../db/connection';
import { audits, captures } from '../../db/schema';
import { forbidden, found } from '../../errors';
import { supervisedDistributorIds, visibleAudits } from '../permissions';
import { lockAudit, type AuditRow } from './task';

export interface AuditRecord {
  audit: AuditRow;
  capture: typeof captures.$inferSelect;
}

/** 404 outside the user's organisation; 403 for an audit inside it that they may not see. */
export async function findAudit(db: Db, user: User, id: string): Promise<AuditRecord> {
  const rows = await db
    .select({ audit: audits, capture: captures, visible: sql<boolean>`${visibleAudits(user)}` })
    .from(audits)
    .innerJoin(captures, eq(captures.id, audits.id))
    .where(and(eq(audits.id, id), eq(audits.orgId, user.orgId)));
  const { visible, ...record } = found(rows, 'audit');
  if (!visible) throw forbidden('You do not have access to this audit.');
  return record;
}

/** Runs `change` in a transaction, on an audit that the user may see and no one else can change. */
export function changeAudit<Result>(
  db: Db,
  user: User,
  id: string,
  change: (tx: Db, audit: AuditRow) => Promise<Result>,
): Promise<Result> {
  return db.transaction(async (tx) => {
    const { audit } = await findAudit(tx, user, id);
    return change(tx, found(await lockAudit(tx, audit), 'audit'));
  });
}

export function requireAuthor(user: User, audit: AuditRow): void {
  if (audit.userId !== user.id) throw forbidden('Only the person who took the photo can do this.');
}

const supervises = (user: User, audit: AuditRow) =>
  supervisedDistributorIds(user).includes(audit.distributorId);

/** Nobody reviews their own audit. */
export const isReviewerOf = (user: User, audit: AuditRow): boolean =>
  supervises(user, audit) && audit.userId !== user.id;

export const mayCorrect = (user: User, audit: AuditRow): boolean =>
  audit.status === (audit.userId === user.id ? 'done' : 'submitted');

export function allowedActions(user: User, { audit, capture }: AuditRecord): Audit['can'] {
  const own = audit.userId === user.id;
  const { status } = audit;
  return {
    correct: mayCorrect(user, audit),
    submit: own && (status === 'done' || (isAwaitingAnalysis(status) && !audit.submitWhenDone)),
    delete: own && !wasSubmitted(status),
    retry: own && status === 'failed' && capture.uploadedAt !== null,
    retake: own && !audit.replacedBy && status !== 'submitted' && status !== 'approved',
    review: isReviewerOf(user, audit) && status === 'submitted',
    withdrawReference: supervises(user, audit) && status === 'approved',
  };
}
