import type { Db } from '../../../db/connection';
import { skus } from '../../../db/schema';
import { checkChoices } from '../editing';

/** Checks the SKUs of a planogram or a worklist. */
export const checkItemSkus = (db: Db, orgId: string, items: { skuId: string }[]): Promise<void> =>
  checkChoices(db, orgId, {
    table: skus,
    ids: items.map((item) => item.skuId),
    field: (index) => `items.${index}.skuId`,
  });
