import type { PlanogramItem } from '@shelf-audit/core';
import { and, eq, isNull, ne } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { groupBy, uniq } from 'es-toolkit';
import type { Db } from '../../db/connection';
import { referencePictures, skus } from '../../db/schema';
import { loadSkus } from '../skus';
import { among, inUse } from './editing';

export interface SkuWarning {
  skuId: string;
  /** The same for both SKUs of a pair. */
  text: string;
}

const label = ({ name, code }: { name: string; code: string }) =>
  name === code ? name : `${name} (${code})`;

/** The pairs of SKUs that have the very same picture, for `skuIds` or the whole organisation. */
export async function sharedPictureWarnings(
  db: Db,
  orgId: string,
  skuIds?: string[],
): Promise<SkuWarning[]> {
  const [twin, other] = [alias(referencePictures, 'twin'), alias(skus, 'other')];
  const pairs = await db
    .selectDistinct({
      skuId: skus.id,
      one: { name: skus.name, code: skus.code },
      other: { name: other.name, code: other.code },
    })
    .from(referencePictures)
    .innerJoin(
      twin,
      and(
        eq(twin.orgId, orgId),
        eq(twin.sha256, referencePictures.sha256),
        ne(twin.skuId, referencePictures.skuId),
        isNull(twin.withdrawnAt),
      ),
    )
    .innerJoin(skus, eq(skus.id, referencePictures.skuId))
    .innerJoin(other, eq(other.id, twin.skuId))
    .where(
      and(
        inUse(skus, orgId),
        isNull(other.archivedAt),
        isNull(referencePictures.withdrawnAt),
        skuIds && among(skus.id, skuIds),
      ),
    );
  return pairs.map((pair) => ({
    skuId: pair.skuId,
    text: `${[pair.one, pair.other].map(label).sort().join(' and ')} share a picture, so they cannot be told apart.`,
  }));
}

export async function noPictureWarnings(
  db: Db,
  orgId: string,
  skuIds: string[],
): Promise<SkuWarning[]> {
  return (await loadSkus(db, orgId, uniq(skuIds)))
    .filter((sku) => sku.refImageUrl === null)
    .map((sku) => ({
      skuId: sku.id,
      text: `${label(sku)} has no picture, so every audit will report it missing.`,
    }));
}

/** Each planogram's warnings, in the order given. */
export async function planogramWarnings(
  db: Db,
  orgId: string,
  plans: { items: PlanogramItem[] }[],
): Promise<string[][]> {
  const skuIds = uniq(plans.flatMap(({ items }) => items.map((item) => item.skuId)));
  const warnings = [
    ...(await noPictureWarnings(db, orgId, skuIds)),
    ...(await sharedPictureWarnings(db, orgId, skuIds)),
  ];
  const warningsOf = groupBy(warnings, (warning) => warning.skuId);
  return plans.map(({ items }) =>
    uniq(items.flatMap((item) => warningsOf[item.skuId] ?? []).map(({ text }) => text)),
  );
}
