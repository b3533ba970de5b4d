import type { SkuInput, SkuRecord } from '@shelf-audit/core';
import { and, eq, isNull, notExists, sql } from 'drizzle-orm';
import { groupBy } from 'es-toolkit';
import { planograms, referencePictures, skus, worklists } from '../../../db/schema';
import { conflict } from '../../../errors';
import { referenceUrl } from '../../skus';
import { among, checkUnique, inUse, sameText, saveRow } from '../editing';
import { byText, flagArchived, inScope, matching, onePage } from '../listing';
import { sharedPictureWarnings } from '../picture-warnings';
import type { Keeper } from './keeper';

export const skuKeeper: Keeper<SkuRecord, SkuInput, typeof skus> = {
  table: skus,
  async list(db, orgId, query) {
    const current = isNull(referencePictures.withdrawnAt);
    const ownPictures = db
      .select()
      .from(referencePictures)
      .where(and(eq(referencePictures.skuId, skus.id), current));
    const where = and(
      inScope(skus, orgId, query),
      matching(query.q, [skus.name, skus.code, skus.brand]),
      query.noPicture ? notExists(ownPictures) : undefined,
    );
    const sorts = {
      name: byText(skus.name),
      code: byText(skus.code),
      brand: byText(skus.brand),
      isOwnBrand: skus.isOwnBrand,
    };
    const rows = await onePage(db.select().from(skus).where(where).$dynamic(), query, sorts, [
      skus.id,
    ]);

    const ids = rows.map(({ id }) => id);
    const pictures = await db
      .select()
      .from(referencePictures)
      .where(and(among(referencePictures.skuId, ids), current))
      .orderBy(
        sql`${referencePictures.source} <> 'upload'`,
        referencePictures.createdAt,
        referencePictures.id,
      );
    const picturesOf = groupBy(pictures, (picture) => picture.skuId);
    const warningsOf = groupBy(
      await sharedPictureWarnings(db, orgId, ids),
      (warning) => warning.skuId,
    );
    const items = rows.map((row) => ({
      ...flagArchived(row),
      pictures: (picturesOf[row.id] ?? []).map(({ id, source }) => ({
        id,
        source,
        url: referenceUrl(id),
      })),
      warnings: (warningsOf[row.id] ?? []).map(({ text }) => text),
    }));
    return { items, total: await db.$count(skus, where) };
  },

  async save(tx, { orgId }, input, stored) {
    await checkUnique(tx, orgId, stored?.id, {
      table: skus,
      field: 'code',
      same: sameText(skus.code, input.code),
    });
    return saveRow(tx, skus, { ...input, orgId }, stored?.id);
  },

  /** An archived SKU is no longer recognised, so a planogram that kept it would always fail. */
  async beforeArchive(tx, { orgId }, { id, name }) {
    for (const [table, noun] of [
      [planograms, 'planogram'],
      [worklists, 'worklist'],
    ] as const) {
      const [holder] = await tx
        .select({ name: table.name })
        .from(table)
        .where(
          and(
            inUse(table, orgId),
            sql`${table.items} @> jsonb_build_array(jsonb_build_object('skuId', ${id}::text))`,
          ),
        )
        .limit(1);
      if (holder)
        throw conflict(
          'in_use',
          `${name} is in the ${noun} ${holder.name}. Take it out there first.`,
        );
    }
  },
};
