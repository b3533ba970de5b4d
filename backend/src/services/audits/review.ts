import type { Review, User } from '@shelf-audit/core';
import { eq } from 'drizzle-orm';
import type { Db } from '../../db/connection';
import { audits, referencePictures } from '../../db/schema';
import { conflict, forbidden } from '../../errors';
import { storedFile } from '../captures/records';
import type { Context } from '../context';
import { storeReferenceFile } from '../references';
import { changeAudit, findAudit, isReviewerOf, type AuditRecord } from './access';
import { reviewerName } from './detail';
import { loadFindings, type Findings } from './findings';
import { relinkTask, type AuditRow } from './task';

/** A smaller crop shows too little of a pack to recognise it by. */
const MIN_CROP_EDGE_PX = 16;

/** Stores a crop of each box that a person named, ready to become a reference. */
async function cropCorrections(ctx: Context, { capture }: AuditRecord, { shelf }: Findings) {
  const named = shelf.boxes.filter(
    (box) =>
      box.corrected &&
      box.skuId !== null &&
      Math.min(box.w * shelf.width, box.h * shelf.height) >= MIN_CROP_EDGE_PX,
  );
  if (named.length === 0) return [];
  const crops = await ctx.pictures.crops(storedFile(ctx, capture).file, named);
  return Promise.all(
    named.map(async (box, index) => ({
      orgId: capture.orgId,
      skuId: box.skuId!,
      sha256: await storeReferenceFile(ctx, capture.orgId, crops[index]),
      source: 'correction' as const,
      captureId: capture.id,
      boxId: box.id,
    })),
  );
}

async function notWaiting(db: Db, audit: AuditRow) {
  const reviewer = await reviewerName(db, audit.reviewerId);
  return reviewer
    ? conflict('already_reviewed', `${reviewer} has already ${audit.status} this audit.`)
    : conflict('not_submitted', 'This audit has not been submitted.');
}

/** The first decision stands. Its author may repeat it; anyone else is told of it. */
export async function reviewAudit(
  ctx: Context,
  user: User,
  id: string,
  review: Review,
): Promise<void> {
  const record = await findAudit(ctx.db, user, id);
  if (!isReviewerOf(user, record.audit)) throw forbidden('You cannot review your own audit.');
  const status = review.decision === 'approve' ? 'approved' : 'rejected';
  if (record.audit.reviewerId === user.id && record.audit.status === status) return;
  if (record.audit.status !== 'submitted') throw await notWaiting(ctx.db, record.audit);

  // Cropping is slow, so it happens before the lock is taken.
  const seen = await loadFindings(ctx.db, id);
  const learned = status === 'approved' ? await cropCorrections(ctx, record, seen) : [];

  await changeAudit(ctx.db, user, id, async (tx, audit) => {
    if (audit.status !== 'submitted') throw await notWaiting(tx, audit);
    if ((await loadFindings(tx, id)).corrections.length !== seen.corrections.length)
      throw conflict('stale', 'Another reviewer has just corrected this audit. Look again.');
    await tx
      .update(audits)
      .set({
        status,
        reviewerId: user.id,
        reviewedAt: new Date(),
        rejectReason: review.decision === 'reject' ? review.reason : null,
      })
      .where(eq(audits.id, id));
    if (learned.length > 0) await tx.insert(referencePictures).values(learned);
    await relinkTask(tx, audit);
  });
}
