import type { ImportKind, ImportOptions, ImportReport, User } from '@shelf-audit/core';
import { stringify } from 'csv-stringify/sync';
import type { Db } from '../../../db/connection';
import { invalid } from '../../../errors';
import { readTable, TableError, type Columns } from '../../../tables';
import { SPREADSHEET_CSV } from '../csv';
import { editing } from '../editing';
import { planogramImporter } from './planograms';
import { Review, type Importer } from './review';
import { skuImporter } from './skus';
import { storeImporter } from './stores';
import { visitImporter } from './visits';

const IMPORTERS = {
  skus: skuImporter,
  stores: storeImporter,
  planograms: planogramImporter,
  visits: visitImporter,
} as unknown as Record<ImportKind, Importer<Columns>>;

/** Saves all of the file or none of it. A preview makes the same checks and saves nothing. */
export async function importTable(
  db: Db,
  admin: User,
  kind: ImportKind,
  file: Buffer,
  options: ImportOptions,
): Promise<ImportReport> {
  const { columns, compare } = IMPORTERS[kind];
  const table = await readTable(file, columns).catch((error) => {
    throw error instanceof TableError ? invalid(error.message) : error;
  });
  if (table.rows.length + table.problems.length === 0)
    throw invalid('The file has no rows below its header.');

  return editing(db, admin, async (tx) => {
    const review = new Review(table, columns);
    const save = await compare(tx, admin.orgId, review, options);
    const applied = options.mode === 'apply' && review.passes;
    if (applied) await save();
    return review.report(applied);
  });
}

export async function importTemplate(kind: ImportKind, format: 'csv' | 'xlsx'): Promise<Buffer> {
  const { columns, examples } = IMPORTERS[kind];
  const headers = Object.values(columns).map((column) => column.headers[0]);
  const rows = examples.map((example) =>
    Object.keys(columns).map((field) => example[field] ?? null),
  );
  if (format === 'csv') return Buffer.from(stringify([headers, ...rows], SPREADSHEET_CSV));

  const { default: excel } = await import('exceljs');
  const workbook = new excel.Workbook();
  const sheet = workbook.addWorksheet(kind, { views: [{ state: 'frozen', ySplit: 1 }] });
  // Columns formatted as text keep a barcode's zeros and all of its digits.
  sheet.columns = headers.map((header) => ({ header, width: 20, style: { numFmt: '@' } }));
  sheet.getRow(1).font = { bold: true };
  sheet.addRows(rows);
  return Buffer.from(await workbook.xlsx.writeBuffer());
}
