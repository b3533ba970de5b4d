import type { User } from '@shelf-audit/core';
import { and, eq, isNull } from 'drizzle-orm';
import type { Db } from '../db/connection';
import { audits, referencePictures, skus } from '../db/schema';
import { forbidden, found } from '../errors';
import type { Context } from './context';
import type { Bytes } from './media';
import { supervisedDistributorIds } from './permissions';
import type { Reference } from './pictures/recognition';

const THUMBNAIL_EDGE_PX = 480;

export type ReferencePicture = typeof referencePictures.$inferSelect;
type NewReference = Pick<
  typeof referencePictures.$inferInsert,
  'orgId' | 'skuId' | 'source' | 'captureId' | 'boxId'
>;

/** Stores a picture for use as a reference, and gives its SHA-256. Refuses one that is unreadable. */
export function storeReferenceFile(ctx: Context, orgId: string, picture: Bytes): Promise<string> {
  return ctx.media.receive(picture, async (file) => {
    const thumbnail = await ctx.pictures.shrink(file.path, THUMBNAIL_EDGE_PX);
    await ctx.media.receive(thumbnail, (small) =>
      ctx.media.keep(small, 'references', orgId, thumbnailName(file.sha256)),
    );
    await ctx.media.keep(file, 'references', orgId);
    return file.sha256;
  });
}

const thumbnailName = (sha256: string) => `${sha256}.jpg`;

/** The next analysis uses it. Adding a picture that the SKU already has changes nothing. */
export async function addReferencePicture(
  ctx: Context,
  reference: NewReference,
  picture: Bytes,
): Promise<ReferencePicture> {
  const sha256 = await storeReferenceFile(ctx, reference.orgId, picture);
  return ctx.db.transaction(async (tx) => {
    const sku = and(eq(skus.id, reference.skuId), eq(skus.orgId, reference.orgId));
    found(await tx.select({ id: skus.id }).from(skus).where(sku).for('no key update'), 'SKU');
    const [existing] = await tx
      .select()
      .from(referencePictures)
      .where(
        and(
          eq(referencePictures.skuId, reference.skuId),
          eq(referencePictures.sha256, sha256),
          isNull(referencePictures.withdrawnAt),
        ),
      );
    if (existing) return existing;
    const [added] = await tx
      .insert(referencePictures)
      .values({ ...reference, sha256 })
      .returning();
    return added;
  });
}

async function findReference(db: Db, user: User, id: string) {
  const rows = await db
    .select({ picture: referencePictures, distributorId: audits.distributorId })
    .from(referencePictures)
    .leftJoin(audits, eq(audits.id, referencePictures.captureId))
    .where(and(eq(referencePictures.id, id), eq(referencePictures.orgId, user.orgId)));
  return found(rows, 'reference picture');
}

export async function thumbnailFile(ctx: Context, user: User, id: string): Promise<string> {
  const { picture } = await findReference(ctx.db, user, id);
  return ctx.media.path('references', user.orgId, thumbnailName(picture.sha256));
}

/** An administrator may withdraw any; a supervisor, those learned from their distributors' audits. */
export async function withdrawReference(db: Db, user: User, id: string): Promise<void> {
  const { distributorId } = await findReference(db, user, id);
  const supervises = distributorId && supervisedDistributorIds(user).includes(distributorId);
  if (user.role !== 'admin' && !supervises) throw forbidden();
  await db
    .update(referencePictures)
    .set({ withdrawnAt: new Date() })
    .where(and(eq(referencePictures.id, id), isNull(referencePictures.withdrawnAt)));
}

/** What recognition names an organisation's facings from. */
export async function referencesInUse(ctx: Context, orgId: string): Promise<Reference[]> {
  const rows = await ctx.db
    .selectDistinct({ skuId: referencePictures.skuId, sha256: referencePictures.sha256 })
    .from(referencePictures)
    .innerJoin(skus, eq(skus.id, referencePictures.skuId))
    .where(
      and(
        eq(referencePictures.orgId, orgId),
        isNull(referencePictures.withdrawnAt),
        isNull(skus.archivedAt),
      ),
    )
    .orderBy(referencePictures.skuId, referencePictures.sha256);
  return rows.map(({ skuId, sha256 }) => ({
    skuId,
    file: ctx.media.path('references', orgId, sha256),
  }));
}
