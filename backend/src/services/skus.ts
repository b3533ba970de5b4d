import type { Sku } from '@shelf-audit/core';
import { and, eq, ilike, isNull, or, sql } from 'drizzle-orm';
import type { Db } from '../db/connection';
import { referencePictures, skus } from '../db/schema';

const SEARCH_RESULTS = 50;

export const referenceUrl = (referenceId: string): string => `/references/${referenceId}/picture`;

/** Selects a `Sku` from `skus`. Its picture is the first one in use, a pack shot before a crop. */
export const skuColumns = {
  id: skus.id,
  code: skus.code,
  name: skus.name,
  brand: skus.brand,
  isOwnBrand: skus.isOwnBrand,
  refImageUrl: sql`(
    select picture.id from ${referencePictures} picture
    where picture.sku_id = ${skus}.id and picture.withdrawn_at is null
    order by picture.source <> 'upload', picture.created_at, picture.id limit 1
  )`.mapWith((id: string): string | null => referenceUrl(id)),
};

/** Archived SKUs too, as planograms and audits still name them. */
export function loadSkus(db: Db, orgId: string, ids: string[]): Promise<Sku[]> {
  return db
    .select(skuColumns)
    .from(skus)
    .where(and(eq(skus.orgId, orgId), sql`${skus.id} = any(${sql.param(ids)}::uuid[])`))
    .orderBy(skus.name);
}

/** A LIKE pattern that finds `text` anywhere, taking its wildcards as plain characters. */
export const containing = (text: string): string => `%${text.replace(/[\\%_]/g, '\\$&')}%`;

export function searchSkus(db: Db, orgId: string, query: string): Promise<Sku[]> {
  const matches = query
    .split(/\s+/)
    .map((word) =>
      or(...[skus.name, skus.brand, skus.code].map((column) => ilike(column, containing(word)))),
    );
  return db
    .select(skuColumns)
    .from(skus)
    .where(and(eq(skus.orgId, orgId), isNull(skus.archivedAt), ...matches))
    .orderBy(skus.name)
    .limit(SEARCH_RESULTS);
}
