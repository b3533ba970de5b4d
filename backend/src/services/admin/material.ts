import { readFile } from 'node:fs/promises';
import type { AddedPicture, MaterialRecord, RecordQuery } from '@shelf-audit/core';
import { and, count, eq, exists, getTableColumns, isNotNull, isNull } from 'drizzle-orm';
import type { Db } from '../../db/connection';
import { captures, referencePictures, skus, users } from '../../db/schema';
import { found, invalid } from '../../errors';
import type { Context } from '../context';
import { equalIfGiven, matching, onePage, type Page } from './listing';
import { addSkuPicture } from './pictures';

export const hasArrived = and(isNotNull(captures.uploadedAt), isNull(captures.deletedAt));

const isMaterialOf = (orgId: string) =>
  and(eq(captures.orgId, orgId), isNotNull(captures.worklistId), hasArrived);

export const materialPhotoUrl = (id: string): string => `/admin/dataset-captures/${id}/picture`;

/** Whether the capture's file is now one of its SKU's reference pictures. */
export const isAccepted = (db: Db) =>
  exists(
    db
      .select({ id: referencePictures.id })
      .from(referencePictures)
      .where(
        and(
          eq(referencePictures.skuId, captures.skuId),
          eq(referencePictures.sha256, captures.sha256),
          isNull(referencePictures.withdrawnAt),
        ),
      ),
  ).mapWith(Boolean);

export async function listMaterial(
  db: Db,
  orgId: string,
  query: RecordQuery,
): Promise<Page<MaterialRecord>> {
  const where = and(
    isMaterialOf(orgId),
    matching(query.q, [skus.name, skus.code, users.name]),
    equalIfGiven(captures.worklistId, query.worklistId),
    equalIfGiven(captures.skuId, query.skuId),
    equalIfGiven(captures.kind, query.kind),
  );
  const [ofSku, byUser] = [eq(skus.id, captures.skuId), eq(users.id, captures.userId)];
  const select = db
    .select({ ...getTableColumns(captures), accepted: isAccepted(db) })
    .from(captures)
    .innerJoin(skus, ofSku)
    .innerJoin(users, byUser)
    .where(where);
  const rows = await onePage(select.$dynamic(), query, { capturedAt: captures.capturedAt }, [
    captures.id,
  ]);
  const [{ total }] = await db
    .select({ total: count() })
    .from(captures)
    .innerJoin(skus, ofSku)
    .innerJoin(users, byUser)
    .where(where);
  const items = rows.map((row) => ({
    ...row,
    worklistId: row.worklistId!,
    skuId: row.skuId!,
    capturedAt: row.capturedAt.toISOString(),
    url: row.kind === 'photo' ? materialPhotoUrl(row.id) : `/captures/${row.id}/file`,
  }));
  return { items, total };
}

async function findPhoto(ctx: Context, orgId: string, id: string) {
  const capture = found(
    await ctx.db
      .select()
      .from(captures)
      .where(and(isMaterialOf(orgId), eq(captures.id, id))),
    'capture',
  );
  if (capture.kind !== 'photo') throw invalid('This capture is not a photo.');
  return { skuId: capture.skuId!, file: ctx.media.path('captures', orgId, capture.sha256!) };
}

/** An upright JPEG, as a browser cannot show every format that a phone takes. */
export async function shrinkMaterialPhoto(
  ctx: Context,
  orgId: string,
  id: string,
  edge: number,
): Promise<Buffer> {
  return ctx.pictures.shrink((await findPhoto(ctx, orgId, id)).file, edge);
}

export async function acceptMaterial(
  ctx: Context,
  orgId: string,
  id: string,
): Promise<AddedPicture> {
  const { skuId, file } = await findPhoto(ctx, orgId, id);
  return addSkuPicture(
    ctx,
    { orgId, skuId, source: 'dataset', captureId: id },
    await readFile(file),
  );
}
