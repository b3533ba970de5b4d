import { randomUUID } from 'node:crypto';
import type { SkuInput } from '@shelf-audit/core';
import { eq } from 'drizzle-orm';
import { skus } from '../../../db/schema';
import { flatMapInTurns } from '../../../in-turns';
import { skuColumns } from '../../../tables';
import { indexCodes, keyOf, oncePerRecord, STAY_ARCHIVED } from './lookup';
import type { Importer } from './review';
import { upsertRows } from './upsert';

const inWords = ({ name, brand, isOwnBrand }: SkuInput) => ({
  name,
  brand,
  'own brand': isOwnBrand,
});

export const skuImporter: Importer<typeof skuColumns> = {
  columns: skuColumns,
  examples: [
    { code: '0012345678905', name: 'Oat Crunch 500 g', brand: 'Our Brand', isOwnBrand: 'yes' },
    { code: '0098765432109', name: 'Corn Flakes 375 g', brand: 'Rival Brand', isOwnBrand: 'no' },
  ],

  async compare(tx, orgId, review) {
    const known = indexCodes(await tx.select().from(skus).where(eq(skus.orgId, orgId)));
    const isFirst = oncePerRecord(review);
    const changed = await flatMapInTurns(review.table.rows, (entry) => {
      const { row, values } = entry;
      if (!isFirst(keyOf(values.code), 'code', entry)) return [];
      const stored = known.find(values.code);
      const lostZeros = !stored && known.lostZeros(values.code);
      if (lostZeros) return review.refuse(row, 'code', lostZeros) ?? [];
      if (stored?.archivedAt) review.note(STAY_ARCHIVED);
      if (!stored && values.isOwnBrand === undefined)
        review.note('New SKUs with no own_brand count as rivals’ in share of shelf.');

      const sku = {
        id: stored?.id ?? randomUUID(),
        orgId,
        code: stored?.code ?? values.code,
        name: values.name ?? stored?.name ?? values.code,
        brand: values.brand ?? stored?.brand ?? '',
        isOwnBrand: values.isOwnBrand ?? stored?.isOwnBrand ?? false,
      };
      return review.record(row, sku.code, inWords(sku), stored && inWords(stored)) ? [sku] : [];
    });
    return () => upsertRows(tx, skus, changed);
  },
};
