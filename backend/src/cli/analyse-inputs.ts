import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { getSystemErrorMap } from 'node:util';
import { DEFAULT_PASS_THRESHOLD, type Plan, type Sku } from '@shelf-audit/core';
import { codesNamedBy } from '../picture-names';
import {
  countTiersFromTop,
  describeProblem,
  distinctValues,
  leftToRight,
  planogramColumns,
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

  const pictures = names
    .map((name) => name.split(path.sep))
    .filter((parts) => PICTURE.test(parts.at(-1)!) && !parts.some((part) => part.startsWith('.')))
    .map((parts) => ({
      file: path.join(dir, ...parts),
      codes: parts.length > 1 ? [parts[0]] : codesNamedBy(parts[0]),
    }));
  // Only the list can tell a second picture, `cola_2.jpg`, from another code, `cola-33.jpg`.
  const listed = new Set(skus.keys());
  const references = pictures.map(({ file, codes }) => {
    const code = codes.find((each) => listed.has(codeKey(each))) ?? codes[0];
    return { skuId: (skus.get(codeKey(code)) ?? addSku(code)).id, file };
  });
  if (references.length === 0)
    throw new Error(`${dir}: no reference pictures. Add them as <code>/*.jpg or <code>.jpg.`);
  return { skus: [...skus.values()], references };
}

export const readPlanogram = (
  file: string,
  order: TierOrder,
  catalogue: CatalogueFolder,
): Promise<Plan> =>
  withFile(file, async () => {
    const rows = await readRows(file, planogramColumns);
    if (rows.length === 0) throw new Error('The planogram has no rows.');
    function shared<Field extends 'planogram' | 'passThreshold'>(field: Field, noun: string) {
      const [first, second] = distinctValues(rows, field, codeKey);
      if (second)
        throw new Error(
          `row ${second.row}: "${second.value}" is a second ${noun}. Give a file with one.`,
        );
      return first?.value;
    }
    shared('planogram', 'planogram');

    const pictured = new Map(catalogue.references.map(({ skuId }) => [codeKey(skuId), skuId]));
    const items = leftToRight(rows).map(({ row, values: { code, tier, expectedFacings } }) => {
      const skuId = pictured.get(codeKey(code));
      if (!skuId)
        throw new Error(
          `row ${row}: the catalogue has no picture of "${code}", so it could never be found.`,
        );
      return { skuId, tier, expectedFacings };
    });
    return {
      items: countTiersFromTop(items, order),
      passThreshold: shared('passThreshold', 'threshold') ?? DEFAULT_PASS_THRESHOLD,
    };
  });
