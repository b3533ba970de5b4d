import type { Capture, User } from '@shelf-audit/core';
import { and, eq, isNotNull, isNull, sql } from 'drizzle-orm';
import type { Db } from '../../db/connection';
import { captures } from '../../db/schema';
import { forbidden, found, notFound, Refusal } from '../../errors';
import { findAudit } from '../audits/access';
import type { Context } from '../context';

export type CaptureRow = typeof captures.$inferSelect;

export const captureFileUrl = (captureId: string): string => `/captures/${captureId}/file`;

export const isShelfPhoto = (capture: Pick<CaptureRow, 'worklistId'>): boolean =>
  capture.worklistId === null;

export const describeCapture = (capture: CaptureRow): Capture => ({
  ...capture,
  capturedAt: capture.capturedAt.toISOString(),
  remoteUrl: capture.uploadedAt && captureFileUrl(capture.id),
  auditId: isShelfPhoto(capture) ? capture.id : null,
});

export function refuseDeleted(capture: CaptureRow): void {
  if (capture.deletedAt) throw new Refusal(410, 'deleted', 'This audit was deleted.');
}

export async function findCapture(db: Db, user: User, id: string): Promise<CaptureRow> {
  const inOrganisation = and(eq(captures.id, id), eq(captures.orgId, user.orgId));
  return found(await db.select().from(captures).where(inOrganisation), 'capture');
}

export function storedFile(ctx: Context, capture: CaptureRow) {
  const { orgId, sha256, contentType, uploadedAt } = capture;
  if (!uploadedAt || !sha256 || !contentType) throw notFound('file');
  return { file: ctx.media.path('captures', orgId, sha256), sha256, contentType };
}

/** A shelf photo is for those who may see its audit; dataset material, its author and admins. */
export async function originalFile(ctx: Context, user: User, id: string) {
  const capture = await findCapture(ctx.db, user, id);
  if (isShelfPhoto(capture)) await findAudit(ctx.db, user, id);
  else if (capture.userId !== user.id && user.role !== 'admin') throw forbidden();
  return storedFile(ctx, capture);
}

/** Captures with the same bytes share a file, so one must not remove it while another adds it. */
export async function lockFile(tx: Db, sha256: string): Promise<void> {
  await tx.execute(sql`select pg_advisory_xact_lock(hashtextextended(${sha256}, 0))`);
}

export async function removeUnusedFile(ctx: Context, { orgId, sha256 }: CaptureRow): Promise<void> {
  if (!sha256) return;
  await ctx.db.transaction(async (tx) => {
    await lockFile(tx, sha256);
    const users = await tx.$count(
      captures,
      and(
        eq(captures.sha256, sha256),
        eq(captures.orgId, orgId),
        isNotNull(captures.uploadedAt),
        isNull(captures.deletedAt),
      ),
    );
    if (users > 0) return;
    await ctx.media.remove('captures', orgId, sha256);
    await ctx.media.remove('previews', orgId, sha256);
  });
}
