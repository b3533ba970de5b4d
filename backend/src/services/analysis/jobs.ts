import { and, eq, inArray, lt, sql, type SQL } from 'drizzle-orm';
import type { Db } from '../../db/connection';
import { audits, captures } from '../../db/schema';
import type { AuditRecord } from '../audits/access';
import { saveFindings } from '../audits/findings';
import { lockAudit, type AuditRow } from '../audits/task';
import type { Context } from '../context';
import type { Recognition } from '../pictures/recognition';

export const MAX_ATTEMPTS = 5;
const SECOND_TRY_PRIORITY = -1_000_000;

/** A rep's first photo goes ahead of another's backlog, as that rep is waiting in the aisle. */
export async function queueAnalysis(ctx: Context, tx: Db, audit: AuditRow): Promise<void> {
  await tx
    .update(audits)
    .set({ status: 'queued', failureReason: null, attempts: 0 })
    .where(eq(audits.id, audit.id));
  const backlog = await tx.$count(
    audits,
    and(eq(audits.userId, audit.userId), inArray(audits.status, ['queued', 'analysing'])),
  );
  await ctx.queue.add(tx, audit.id, { priority: -backlog });
}

/** From here until it is settled, the audit's heartbeat stands in for its job. */
export function claimNext(ctx: Context): Promise<AuditRecord | undefined> {
  return ctx.db.transaction(async (tx) => {
    for (let id; (id = await ctx.queue.take(tx));) {
      const [audit] = await tx
        .update(audits)
        .set({
          status: 'analysing',
          attempts: sql`${audits.attempts} + 1`,
          heartbeatAt: sql`now()`,
        })
        .where(and(eq(audits.id, id), eq(audits.status, 'queued')))
        .returning();
      if (!audit) continue;
      const [capture] = await tx.select().from(captures).where(eq(captures.id, id));
      return { audit, capture };
    }
  });
}

/** False once the audit was deleted, or given to another worker because this one fell silent. */
const stillClaimed = (claim: AuditRow): SQL | undefined =>
  and(eq(audits.id, claim.id), eq(audits.status, 'analysing'), eq(audits.attempts, claim.attempts));

export async function beat(db: Db, claim: AuditRow): Promise<void> {
  await db
    .update(audits)
    .set({ heartbeatAt: sql`now()` })
    .where(stillClaimed(claim));
}

export function finish(db: Db, claim: AuditRow, recognition: Recognition): Promise<void> {
  return db.transaction(async (tx) => {
    const [audit] = await lockAudit(tx, claim);
    if (audit?.status === 'analysing' && audit.attempts === claim.attempts)
      await saveFindings(tx, audit, recognition);
  });
}

export async function fail(db: Db, claim: AuditRow, failureReason: string): Promise<void> {
  await db.update(audits).set({ status: 'failed', failureReason }).where(stillClaimed(claim));
}

/** Gives the photo back to the queue, behind all others. `attempts` are those held against it. */
export function release(ctx: Context, claim: AuditRow, attempts: number): Promise<void> {
  return ctx.db.transaction(async (tx) => {
    const released = await tx
      .update(audits)
      .set({ status: 'queued', attempts })
      .where(stillClaimed(claim))
      .returning({ id: audits.id });
    if (released.length > 0) await ctx.queue.add(tx, claim.id, { priority: SECOND_TRY_PRIORITY });
  });
}

/** After a crash, of which the photo may have been the cause. */
export const tryAgainLater = (ctx: Context, claim: AuditRow): Promise<void> =>
  claim.attempts < MAX_ATTEMPTS
    ? release(ctx, claim, claim.attempts)
    : fail(ctx.db, claim, 'The server could not analyse this photo.');

/** Queues again what a dead worker left unfinished. */
export async function recoverAbandoned(ctx: Context, silentSeconds: number): Promise<void> {
  const abandoned = await ctx.db
    .select()
    .from(audits)
    .where(
      and(
        eq(audits.status, 'analysing'),
        lt(audits.heartbeatAt, sql`now() - make_interval(secs => ${silentSeconds})`),
      ),
    );
  for (const claim of abandoned) await tryAgainLater(ctx, claim);
}
