import { parse } from 'csv-parse/sync';
import { attempt, maxBy } from 'es-toolkit';
import type { Cell } from 'exceljs';
import { unzipSync } from 'fflate';
import { TableError } from './problems';

/** Rows of cells as text, with blank rows kept so that row numbers stay true. */
export type Grid = string[][];

const DELIMITERS = [',', ';', '\t', '|'];
const MAX_UNPACKED_MB = 50;
const ZIP_SIGNATURE = 'PK\x03\x04';
const LEGACY_EXCEL_SIGNATURE = '\xD0\xCF\x11\xE0';

/** The text of a spreadsheet cell, with the zeros that its format shows before a barcode. */
function cellText(cell: Cell): string {
  const value = cell.formula ? cell.result : cell.value;
  if (value instanceof Date) return value.toISOString().slice(0, 10);
  if (typeof value === 'boolean') return String(value);
  if (typeof value !== 'number') return value == null ? '' : cell.text;
  if (cell.numFmt?.endsWith('%')) return `${Number((value * 100).toPrecision(15))}%`;
  if (/^0+$/.test(cell.numFmt) && Number.isInteger(value) && value >= 0)
    return String(value).padStart(cell.numFmt.length, '0');
  // Excel keeps 15 digits, so a longer code has lost its last ones.
  return Math.abs(value) >= 1e15 ? value.toExponential() : String(Number(value.toPrecision(15)));
}

/** A small workbook can unpack to more than the memory holds. */
function checkUnpackedSize(bytes: Buffer): void {
  let unpacked = 0;
  unzipSync(bytes, {
    filter({ originalSize }) {
      unpacked += originalSize;
      return false;
    },
  });
  if (unpacked > MAX_UNPACKED_MB * 2 ** 20)
    throw new TableError(
      `The workbook unpacks to over ${MAX_UNPACKED_MB} MB. Split it, or save its sheet as CSV.`,
    );
}

async function sheetGrids(bytes: Buffer): Promise<Grid[]> {
  const { default: excel } = await import('exceljs');
  const workbook = new excel.Workbook();
  try {
    checkUnpackedSize(bytes);
    await workbook.xlsx.load(new Uint8Array(bytes).buffer);
  } catch (error) {
    throw error instanceof TableError
      ? error
      : new TableError('The workbook is damaged. Save it again as XLSX or CSV.');
  }
  return workbook.worksheets
    .filter((sheet) => sheet.state === 'visible')
    .map((sheet) => {
      const grid: Grid = Array.from({ length: sheet.rowCount }, () => []);
      sheet.eachRow((row, number) =>
        row.eachCell({ includeEmpty: true }, (cell) => grid[number - 1].push(cellText(cell))),
      );
      return grid;
    });
}

function decode(bytes: Buffer): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new TableError('The file is not UTF-8 text. Save it as "CSV UTF-8" or XLSX.');
  }
}

function parseCsv(text: string, delimiter: string, rows?: number): Grid {
  return parse(text, {
    delimiter,
    record_delimiter: ['\r\n', '\n', '\r'],
    relax_column_count: true,
    relax_quotes: true,
    ltrim: delimiter !== '\t',
    to: rows,
  });
}

/** The first sheet, or the delimiter, whose opening rows `fit` rates best. */
export async function readGrid(
  bytes: Buffer,
  openingRows: number,
  fit: (opening: Grid) => number,
): Promise<Grid> {
  const signature = bytes.toString('latin1', 0, 4);
  if (signature === LEGACY_EXCEL_SIGNATURE)
    throw new TableError(
      'The workbook is in the old XLS format, or has a password. Save it as plain XLSX.',
    );
  if (signature === ZIP_SIGNATURE)
    return maxBy(await sheetGrids(bytes), (grid) => fit(grid.slice(0, openingRows))) ?? [];

  const text = decode(bytes);
  const delimiter = maxBy(DELIMITERS, (each) =>
    fit(attempt(() => parseCsv(text, each, openingRows))[1] ?? []),
  )!;
  const [error, grid] = attempt<Grid, Error>(() => parseCsv(text, delimiter));
  if (error) throw new TableError(`The file is not valid CSV. ${error.message}.`);
  return grid;
}
