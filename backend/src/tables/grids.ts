import { isUtf8 } from 'node:buffer';
import { pipeline } from 'node:stream/promises';
import { parse, type Options } from 'csv-parse';
import { parse as parseAtOnce } from 'csv-parse/sync';
import { attempt, maxBy, range } from 'es-toolkit';
import { unzipSync } from 'fflate';
import workerpool from 'workerpool';
import { childProcess } from '../child-process';
import { inTurns } from '../in-turns';
import { WORKBOOK_PROCESS_FILE } from '../paths';
import { TableError } from './problems';

/** Rows of cells as text, with blank rows kept so that row numbers stay true. */
export type Grid = string[][];

const DELIMITERS = [',', ';', '\t', '|'];
const MAX_UNPACKED_MB = 50;
const WORKBOOK_TIME_LIMIT_MS = 60_000;
const CSV_SLICE_BYTES = 16_384;
const ZIP_SIGNATURE = 'PK\x03\x04';
const LEGACY_EXCEL_SIGNATURE = '\xD0\xCF\x11\xE0';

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

/** In a process of its own, as a large workbook takes seconds of work and much memory. */
async function sheetGrids(bytes: Buffer): Promise<Grid[]> {
  const reader = childProcess(WORKBOOK_PROCESS_FILE);
  try {
    checkUnpackedSize(bytes);
    return await reader.exec('readSheets', [bytes]).timeout(WORKBOOK_TIME_LIMIT_MS);
  } catch (error) {
    if (error instanceof TableError) throw error;
    throw new TableError(
      error instanceof workerpool.Promise.TimeoutError
        ? 'Reading the workbook took too long. Save its sheet as CSV.'
        : 'The workbook is damaged. Save it again as XLSX or CSV.',
    );
  } finally {
    await reader.terminate(true);
  }
}

const csvOptions = (delimiter: string): Options => ({
  delimiter,
  bom: true,
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_column_count: true,
  relax_quotes: true,
  ltrim: delimiter !== '\t',
});

async function csvGrid(bytes: Buffer, delimiter: string): Promise<Grid> {
  const slices = range(0, bytes.length, CSV_SLICE_BYTES).map((start) =>
    bytes.subarray(start, start + CSV_SLICE_BYTES),
  );
  const grid: Grid = [];
  const parser = parse(csvOptions(delimiter)).on('data', (cells) => grid.push(cells));
  await pipeline(inTurns(slices), parser).catch((error) => {
    throw new TableError(`The file is not valid CSV. ${error.message}.`);
  });
  return grid;
}

const signatureOf = (bytes: Buffer) => bytes.toString('latin1', 0, 4);

export const isWorkbook = (bytes: Buffer): boolean => signatureOf(bytes) === ZIP_SIGNATURE;

/** The first sheet, or the delimiter, whose opening rows `fit` rates best. */
export async function readGrid(
  bytes: Buffer,
  openingRows: number,
  fit: (opening: Grid) => number,
): Promise<Grid> {
  if (signatureOf(bytes) === LEGACY_EXCEL_SIGNATURE)
    throw new TableError(
      'The workbook is in the old XLS format, or has a password. Save it as plain XLSX.',
    );
  if (isWorkbook(bytes))
    return maxBy(await sheetGrids(bytes), (grid) => fit(grid.slice(0, openingRows))) ?? [];

  if (!isUtf8(bytes))
    throw new TableError('The file is not UTF-8 text. Save it as "CSV UTF-8" or XLSX.');
  const opening = (delimiter: string) =>
    attempt(() => parseAtOnce(bytes, { ...csvOptions(delimiter), to: openingRows }))[1] ?? [];
  return csvGrid(
    bytes,
    maxBy(DELIMITERS, (each) => fit(opening(each)))!,
  );
}
