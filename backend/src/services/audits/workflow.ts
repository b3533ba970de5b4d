import { wasSubmitted, type User } from '@shelf-audit/core';
import { and, eq, isNull, notExists } from 'drizzle-orm';
import type { Db } from '../../db/connection';
import { audits, captures, visits } from '../../db/schema';
import { conflict } from '../../errors';
import { queueAnalysis } from '../analysis/jobs';
import { removeUnusedFile } from '../captures/records';
import type { Context } from '../context';
import { changeAudit, findAudit, requireAuthor } from './access';
import { relinkTask, type AuditRow } from './task';

/** Submits a locked audit now if it has a result, and otherwise when it gets one. */
export async function requestSubmission(tx: Db, audit: AuditRow): Promise<void> {
  if (wasSubmitted(audit.status)) return;
  await tx
    .update(audits)
    .set(audit.status === 'done' ? { status: 'submitted' } : { submitWhenDone: true })
    .where(eq(audits.id, audit.id));
}

export function submitAudit(ctx: Context, user: User, id: string): Promise<void> {
  return changeAudit(ctx.db, user, id, async (tx, audit) => {
    requireAuthor(user, audit);
    if (audit.status === 'failed')
      throw conflict('analysis_failed', 'The analysis failed. Retry it or retake the photo first.');
    await requestSubmission(tx, audit);
  });
}

/** A retry that is repeated while the first is under way changes nothing. */
export function retryAudit(ctx: Context, user: User, id: string): Promise<void> {
  return changeAudit(ctx.db, user, id, async (tx, audit) => {
    requireAuthor(user, audit);
    if (audit.verdict) throw conflict('already_scored', 'This audit already has a result.');
    if (audit.status !== 'failed') return;
    const { capture } = await findAudit(tx, user, id);
    if (!capture.uploadedAt) throw conflict('no_photo', 'The photo never arrived. Retake it.');
    await queueAnalysis(ctx, tx, audit);
  });
}

async function reopenUntouchedVisit(tx: Db, visitId: string) {
  const itsCaptures = tx
    .select({ id: captures.id })
    .from(captures)
    .where(and(eq(captures.visitId, visitId), isNull(captures.deletedAt)));
  await tx
    .update(visits)
    .set({ status: 'planned' })
    .where(and(eq(visits.id, visitId), eq(visits.status, 'in_progress'), notExists(itsCaptures)));
}

export async function deleteAudit(ctx: Context, user: User, id: string): Promise<void> {
  const capture = await changeAudit(ctx.db, user, id, async (tx, audit) => {
    requireAuthor(user, audit);
    if (wasSubmitted(audit.status))
      throw conflict('already_submitted', 'A submitted audit cannot be deleted.');
    await tx.delete(audits).where(eq(audits.id, id));
    const [deleted] = await tx
      .update(captures)
      .set({ deletedAt: new Date(), lat: null, lng: null })
      .where(eq(captures.id, id))
      .returning();
    await tx
      .update(audits)
      .set({ replacedBy: null })
      .where(and(eq(audits.storeId, audit.storeId), eq(audits.replacedBy, id)));
    await relinkTask(tx, audit);
    await reopenUntouchedVisit(tx, audit.visitId);
    return deleted;
  });
  await removeUnusedFile(ctx, capture);
}
