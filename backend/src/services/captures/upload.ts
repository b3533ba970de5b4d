import { LIMITS, type Receipt, type User } from '@shelf-audit/core';
import { and, eq } from 'drizzle-orm';
import { fileTypeFromFile } from 'file-type';
import { audits, captures } from '../../db/schema';
import { conflict, forbidden, invalid, Refusal } from '../../errors';
import { queueAnalysis } from '../analysis/jobs';
import { lockAudit } from '../audits/task';
import type { Context } from '../context';
import { checkDatasetFile } from '../dataset/check-file';
import type { Arrival, Bytes } from '../media';
import {
  captureFileUrl,
  findCapture,
  isShelfPhoto,
  lockFile,
  refuseDeleted,
  type CaptureRow,
} from './records';

/** Also checks dataset material. A shelf photo is kept whatever it holds: its audit gives the fault. */
async function contentTypeOf(ctx: Context, capture: CaptureRow, file: Arrival): Promise<string> {
  if (capture.kind !== 'photo')
    return (await checkDatasetFile(capture.kind, file.path)).contentType;
  if (!isShelfPhoto(capture)) await ctx.pictures.shrink(file.path, 1);
  const type = await fileTypeFromFile(file.path);
  return type?.mime.startsWith('image/') ? type.mime : 'application/octet-stream';
}

function checkChecksum(capture: CaptureRow, file: Arrival) {
  if (!capture.sha256 || capture.sha256 === file.sha256) return;
  throw capture.uploadedAt
    ? conflict('file_differs', 'This capture already has a different file.')
    : new Refusal(422, 'checksum_mismatch', 'The file was damaged on its way. Send it again.');
}

/** The file is in place before the transaction that records it and queues its analysis commits. */
async function store(ctx: Context, announced: CaptureRow, file: Arrival) {
  const contentType = await contentTypeOf(ctx, announced, file);
  const { id, orgId, visitId } = announced;
  await ctx.db.transaction(async (tx) => {
    const [audit] = isShelfPhoto(announced) ? await lockAudit(tx, { id, visitId: visitId! }) : [];
    const [capture] = await tx
      .select()
      .from(captures)
      .where(eq(captures.id, id))
      .for('no key update');
    refuseDeleted(capture);
    checkChecksum(capture, file);
    if (capture.uploadedAt) return;

    await lockFile(tx, file.sha256);
    await ctx.media.keep(file, 'captures', orgId);
    await tx
      .update(captures)
      .set({ sha256: file.sha256, bytes: file.bytes, contentType, uploadedAt: new Date() })
      .where(eq(captures.id, id));
    if (audit) await queueAnalysis(ctx, tx, audit);
  });
}

/** A photo over the limit will never arrive, so its audit must not wait for it. */
async function failOversized(ctx: Context, capture: CaptureRow, error: unknown) {
  if (error instanceof Refusal && error.code === 'too_large' && !capture.uploadedAt)
    await ctx.db
      .update(audits)
      .set({ status: 'failed', failureReason: error.message })
      .where(and(eq(audits.id, capture.id), eq(audits.status, 'queued')));
}

/** `read` gives the file's bytes, and throws a 413 once there are more than `maxBytes`. */
export async function receiveCaptureFile(
  ctx: Context,
  user: User,
  id: string,
  read: (maxBytes: number) => Bytes,
): Promise<Receipt> {
  const capture = await findCapture(ctx.db, user, id);
  if (capture.userId !== user.id) throw forbidden('This capture belongs to someone else.');
  refuseDeleted(capture);
  try {
    return await ctx.media.receive(read(LIMITS.fileBytes[capture.kind]), async (file) => {
      checkChecksum(capture, file);
      if (file.bytes === 0) throw invalid('The file is empty.');
      if (!capture.uploadedAt) await store(ctx, capture, file);
      const auditId = isShelfPhoto(capture) ? id : null;
      return { id, sha256: file.sha256, bytes: file.bytes, remoteUrl: captureFileUrl(id), auditId };
    });
  } catch (error) {
    await failOversized(ctx, capture, error);
    throw error;
  }
}
