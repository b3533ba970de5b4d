import { indexSkus, scoreShelf, toShelf, type Score } from '@shelf-audit/core';
import { eq } from 'drizzle-orm';
import { compact, pick, uniq } from 'es-toolkit';
import type { Db } from '../../db/connection';
import { auditFindings, audits, planograms } from '../../db/schema';
import { conflict } from '../../errors';
import type { Recognition } from '../pictures/recognition';
import { loadSkus } from '../skus';
import { relinkTask, type AuditRow } from './task';

export type Findings = typeof auditFindings.$inferSelect;

/** The part of a score that lists and trends read from the audit's own row. */
export const figuresOf = (score: Score) =>
  pick(score, ['verdict', 'compliancePct', 'sosPct', 'osaPct']);

export async function loadFindings(db: Db, auditId: string): Promise<Findings> {
  const [findings] = await db
    .select()
    .from(auditFindings)
    .where(eq(auditFindings.auditId, auditId));
  if (!findings) throw conflict('not_scored', 'This audit has no result yet.');
  return findings;
}

/** Scores a locked audit, and keeps the planogram and SKUs as they are now. */
export async function saveFindings(
  tx: Db,
  audit: AuditRow,
  { reading, modelVersion }: Recognition,
): Promise<void> {
  const [plan] = await tx.select().from(planograms).where(eq(planograms.id, audit.planogramId));
  const shelf = toShelf(reading);
  const mentions = [...plan.items, ...shelf.boxes, ...shelf.boxes.flatMap((box) => box.guesses)];
  const skus = await loadSkus(tx, audit.orgId, uniq(compact(mentions.map(({ skuId }) => skuId))));
  const score = scoreShelf(shelf.boxes, plan, indexSkus(skus));

  await tx
    .insert(auditFindings)
    .values({ auditId: audit.id, modelVersion, items: plan.items, skus, shelf, score });
  await tx
    .update(audits)
    .set({
      ...figuresOf(score),
      status: audit.submitWhenDone ? 'submitted' : 'done',
      submitWhenDone: false,
      planogramName: plan.name,
      passThreshold: plan.passThreshold,
    })
    .where(eq(audits.id, audit.id));
  await relinkTask(tx, audit);
}
