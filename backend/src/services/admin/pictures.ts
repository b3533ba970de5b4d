import type { AddedPicture } from '@shelf-audit/core';
import { and, eq, isNull, or } from 'drizzle-orm';
import { compact } from 'es-toolkit';
import type { Db } from '../../db/connection';
import { referencePictures, skus } from '../../db/schema';
import { invalid } from '../../errors';
import { codesNamedBy } from '../../picture-names';
import type { Context } from '../context';
import type { Bytes } from '../media';
import { addReferencePicture } from '../references';
import { inUse, loadRow, sameText } from './editing';
import { sharedPictureWarnings } from './picture-warnings';

export async function skuNamedBy(db: Db, orgId: string, path: string): Promise<string> {
  const codes = codesNamedBy(path);
  const named =
    codes.length === 0
      ? []
      : await db
          .select()
          .from(skus)
          .where(and(inUse(skus, orgId), or(...codes.map((code) => sameText(skus.code, code)))));
  const [sku] = compact(
    codes.map((code) => named.find((each) => each.code.toLowerCase() === code.toLowerCase())),
  );
  if (!sku)
    throw invalid(
      `No SKU has the code ${codes.map((code) => `"${code}"`).join(' or ')}. Import it first, or rename the file.`,
    );
  return sku.id;
}

export async function addSkuPicture(
  ctx: Context,
  reference: Parameters<typeof addReferencePicture>[1],
  picture: Bytes,
): Promise<AddedPicture> {
  const sku = await loadRow(ctx.db, skus, reference.orgId, reference.skuId);
  const before = await ctx.db
    .select({ id: referencePictures.id })
    .from(referencePictures)
    .where(and(eq(referencePictures.skuId, sku.id), isNull(referencePictures.withdrawnAt)));
  const { id } = await addReferencePicture(ctx, reference, picture);
  const warnings = await sharedPictureWarnings(ctx.db, sku.orgId, [sku.id]);
  return {
    skuCode: sku.code,
    added: before.every((known) => known.id !== id),
    warnings: warnings.map(({ text }) => text),
  };
}
