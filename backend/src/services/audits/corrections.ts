import {
  applyBoxEdit,
  indexSkus,
  scoreShelf,
  type correctionRequestSchema,
  type User,
} from '@shelf-audit/core';
import { eq } from 'drizzle-orm';
import type { z } from 'zod';
import { auditFindings, audits } from '../../db/schema';
import { conflict, found, notFound } from '../../errors';
import type { Context } from '../context';
import { loadSkus } from '../skus';
import { changeAudit, mayCorrect } from './access';
import { figuresOf, loadFindings } from './findings';

/** Scores again with the audit's own planogram and SKUs, whatever has been edited since. */
export function correctAudit(
  ctx: Context,
  user: User,
  id: string,
  { edit, seenCorrections }: z.output<typeof correctionRequestSchema>,
): Promise<void> {
  return changeAudit(ctx.db, user, id, async (tx, audit) => {
    const findings = await loadFindings(tx, id);
    if (!mayCorrect(user, audit))
      throw conflict(
        'not_correctable',
        audit.status === 'done'
          ? 'A reviewer can correct an audit once it is submitted.'
          : `This audit is ${audit.status}, so you can no longer correct it.`,
      );
    if (seenCorrections !== findings.corrections.length)
      throw conflict('stale', 'The boxes have changed since you opened this audit. Look again.');

    const skus = [...findings.skus];
    if (edit.action !== 'remove' && edit.skuId) {
      const named = found(await loadSkus(tx, user.orgId, [edit.skuId]), 'SKU');
      if (!skus.some((sku) => sku.id === named.id)) skus.push(named);
      // The stored spelling, as a uuid may come in upper case.
      edit = { ...edit, skuId: named.id };
    }
    const usedIds = findings.corrections.map(({ boxId }) => boxId);
    const edited = applyBoxEdit(findings.shelf, edit, usedIds);
    if (!edited) throw notFound('box');
    const { shelf, change } = edited;

    const plan = { items: findings.items, passThreshold: audit.passThreshold };
    const score = scoreShelf(shelf.boxes, plan, indexSkus(skus));
    const machine = findings.machine ?? { ...findings.score, boxes: findings.shelf.boxes };
    const entry = { ...change, by: { id: user.id, name: user.name }, at: new Date().toISOString() };

    await tx
      .update(auditFindings)
      .set({ shelf, skus, score, machine, corrections: [...findings.corrections, entry] })
      .where(eq(auditFindings.auditId, id));
    await tx
      .update(audits)
      .set({
        ...figuresOf(score),
        corrected: true,
        verdictChangedByHand: score.verdict !== machine.verdict,
      })
      .where(eq(audits.id, id));
  });
}
