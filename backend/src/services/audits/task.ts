import { and, eq } from 'drizzle-orm';
import type { Db } from '../../db/connection';
import { audits, captures, visits } from '../../db/schema';

export type AuditRow = typeof audits.$inferSelect;
type TaskKey = Pick<AuditRow, 'visitId' | 'planogramId'>;

/** Whatever changes a visit's audits takes this lock first, so that changes come one at a time. */
export async function lockVisit(tx: Db, visitId: string): Promise<typeof visits.$inferSelect> {
  const [visit] = await tx.select().from(visits).where(eq(visits.id, visitId)).for('no key update');
  return visit;
}

/** The audit as it is once no one else can change it; none if it was deleted. */
export async function lockAudit(
  tx: Db,
  audit: Pick<AuditRow, 'id' | 'visitId'>,
): Promise<AuditRow[]> {
  await lockVisit(tx, audit.visitId);
  return tx.select().from(audits).where(eq(audits.id, audit.id)).for('no key update');
}

/** A task's audits, in the order in which their photos were taken. */
export async function auditsOfTask(db: Db, task: TaskKey): Promise<AuditRow[]> {
  const rows = await db
    .select({ audit: audits })
    .from(audits)
    .innerJoin(captures, eq(captures.id, audits.id))
    .where(and(eq(audits.visitId, task.visitId), eq(audits.planogramId, task.planogramId)))
    .orderBy(audits.capturedAt, captures.createdAt, audits.id);
  return rows.map((row) => row.audit);
}

/** Links each of a task's audits to its retake, and marks the one that trends count. */
export async function relinkTask(tx: Db, task: TaskKey): Promise<void> {
  const chain = await auditsOfTask(tx, task);
  const counted = chain.findLast((audit) => audit.verdict && audit.status !== 'rejected');
  for (const [index, audit] of chain.entries()) {
    // The last one may have been retaken on a later visit.
    const retakenLater = chain.some(({ id }) => id === audit.replacedBy) ? null : audit.replacedBy;
    const replacedBy = chain[index + 1]?.id ?? retakenLater;
    const inTrend = audit === counted;
    if (replacedBy !== audit.replacedBy || inTrend !== audit.inTrend)
      await tx.update(audits).set({ replacedBy, inTrend }).where(eq(audits.id, audit.id));
  }
}
