import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { getSystemErrorMap } from 'node:util';
import type { PlanogramItem, Sku } from '@shelf-audit/core';
import {
  countTiersFromTop,
  describeProblem,
  planogramItemColumns,
  readTable,
  skuColumns,
  type Columns,
  type TierOrder,
} from '../tables';

const PICTURE = /\.(jpe?g|png|webp|heic)$/i;

/** Runs a step on a file, so that its failure reads "file: cause". */
export async function withFile<Result>(file: string, step: () => Promise<Result>): Promise<Result> {
  try {
    return await step();
  } catch (error) {
    const { errno = 0, message } = error as NodeJS.ErrnoException;
    throw new Error(`${file}: ${getSystemErrorMap().get(errno)?.[1] ?? message}`, { cause: error });
  }
}

async function readRows<const Of extends Columns>(file: string, columns: Of) {
  const { rows, problems } = await readTable(await readFile(file), columns);
  const more = problems.length > 1 ? ` (and ${problems.length - 1} more)` : '';
  if (problems.length > 0) throw new Error(describeProblem(problems[0]) + more);
  return rows;
}

/** Codes match whatever their letter case, as file names do on most laptops. */
const codeKey = (code: string) => code.normalize().toLowerCase();

export interface CatalogueFolder {
  skus: Sku[];
  references: { skuId: string; file: string }[];
}

export async function readCatalogueFolder(dir: string): Promise<CatalogueFolder> {
  const names = (await withFile(dir, () => readdir(dir, { recursive: true }))).sort();
  const skus = new Map<string, Sku>();
  const addSku = (
    code: string,
    { name = code, brand = '', isOwnBrand = false }: Partial<Sku> = {},
  ) => {
    const sku = { id: code, code, name, brand, isOwnBrand, refImageUrl: null };
    skus.set(codeKey(code), sku);
    return sku;
  };

  const list = names.find((name) => /^skus\.(csv|xlsx)$/i.test(name));
  if (list)
    await withFile(path.join(dir, list), async () => {
      for (const { row, values } of await readRows(path.join(dir, list), skuColumns)) {
        if (skus.has(codeKey(values.code)))
          throw new Error(`row ${row}: "${values.code}" is listed twice.`);
        addSku(values.code, values);
      }
    });

  const references = names
    .map((name) => name.split(path.sep))
    .filter(
      (parts) =>
        PICTURE.test(parts[parts.length - 1]) && !parts.some((part) => part.startsWith('.')),
    )
    .map((parts) => {
      const code = parts.length > 1 ? parts[0] : parts[0].replace(PICTURE, '');
      return {
        skuId: (skus.get(codeKey(code)) ?? addSku(code)).id,
        file: path.join(dir, ...parts),
      };
    });
  if (references.length === 0)
    throw new Error(`${dir}: no reference pictures. Add them as <code>/*.jpg or <code>.jpg.`);
  return { skus: [...skus.values()], references };
}

export const readPlanogramItems = (
  file: string,
  order: TierOrder,
  catalogue: CatalogueFolder,
): Promise<PlanogramItem[]> =>
  withFile(file, async () => {
    const pictured = new Map(catalogue.references.map(({ skuId }) => [codeKey(skuId), skuId]));
    const items = (await readRows(file, planogramItemColumns)).map(
      ({ row, values: { code, ...item } }) => {
        const skuId = pictured.get(codeKey(code));
        if (!skuId)
          throw new Error(
            `row ${row}: the catalogue has no picture of "${code}", so it could never be found.`,
          );
        return { ...item, skuId };
      },
    );
    if (items.length === 0) throw new Error('The planogram has no rows.');
    return countTiersFromTop(items, order);
  });
