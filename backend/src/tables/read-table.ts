import { IMPORT_LIMITS, plainMessage } from '@shelf-audit/core';
import { maxBy } from 'es-toolkit';
import type { z } from 'zod';
import { flatMapInTurns, inTurns } from '../in-turns';
import { isWorkbook, readGrid, type Grid } from './grids';
import { TableError, type TableProblem } from './problems';

const { fileBytes: MAX_TABLE_BYTES, rows: MAX_TABLE_ROWS } = IMPORT_LIMITS;
const HEADER_WITHIN_ROWS = 30;
const WORDING = { error: plainMessage };

export interface Column {
  /** The template's header, then its synonyms, surest first. */
  headers: readonly [string, ...string[]];
  cell: z.ZodType<unknown, string>;
  /** The column may be absent and its cells blank; the value is then undefined. */
  optional?: true;
}
export type Columns = Record<string, Column>;

export type Values<Of extends Columns> = {
  [Key in keyof Of]:
    z.output<Of[Key]['cell']> | (Of[Key] extends { optional: true } ? undefined : never);
};

export interface Table<Of extends Columns> {
  /** The rows that have no problem. */
  rows: { row: number; values: Values<Of> }[];
  problems: TableProblem[];
  /** The columns that the file has, with their headers as written there. */
  headers: Partial<Record<keyof Of, string>>;
  /** The headers of the file's other columns. */
  ignored: string[];
}

const headerKey = (header: string) => header.toLowerCase().replace(/\(.*\)|[^\p{L}\p{N}]/gu, '');

/** Line breaks, no-break spaces and invisible marks come along with pasted text. */
const tidy = (text: string) =>
  text
    .replace(/[\s\p{Cc}\u200B]+/gu, ' ')
    .trim()
    .normalize();

/** Each column's position in the row, were that row the header. */
function matchHeader(cells: string[], columns: Columns): Map<string, number> {
  const keys = cells.map(headerKey);
  return new Map(
    Object.entries(columns).flatMap(([name, { headers }]) => {
      const match = headers.map(headerKey).find((key) => keys.includes(key));
      return match ? [[name, keys.indexOf(match)]] : [];
    }),
  );
}

const findHeader = (grid: Grid, columns: Columns) =>
  maxBy(
    grid
      .slice(0, HEADER_WITHIN_ROWS)
      .map((cells, index) => ({ index, cells, positions: matchHeader(cells, columns) })),
    ({ positions }) => positions.size,
  );

function checkHeader(cells: string[], positions: Map<string, number>, columns: Columns): void {
  const absent = Object.entries(columns).filter(
    ([name, { optional }]) => !optional && !positions.has(name),
  );
  if (absent.length > 0)
    throw new TableError(
      `No column is headed ${absent.map(([, { headers }]) => `"${headers[0]}"`).join(' or ')}.`,
    );
  const keys = cells.map(headerKey);
  const repeated = [...positions.values()].find(
    (position) => keys.lastIndexOf(keys[position]) !== position,
  );
  if (repeated !== undefined)
    throw new TableError(`Two columns are headed "${cells[repeated]}". Keep one of them.`);
}

/** Reads CSV or XLSX, whatever its name, delimiter, column order or rows above the header. */
export async function readTable<const Of extends Columns>(
  bytes: Buffer,
  columns: Of,
): Promise<Table<Of>> {
  if (bytes.length > MAX_TABLE_BYTES)
    throw new TableError(`The file is over ${MAX_TABLE_BYTES / 1024 / 1024} MB. Split it.`);
  const grid = await readGrid(
    bytes,
    HEADER_WITHIN_ROWS,
    (opening) => findHeader(opening, columns)?.positions.size ?? 0,
  );
  const header = findHeader(grid, columns);
  if (!header) throw new TableError('The file is empty.');
  checkHeader(header.cells, header.positions, columns);

  const body = await flatMapInTurns(grid.entries(), ([index, given]) => {
    const cells = given.map(tidy);
    return index > header.index && cells.some(Boolean) ? [{ row: index + 1, cells }] : [];
  });
  if (body.length > MAX_TABLE_ROWS)
    throw new TableError(
      `The file has over ${MAX_TABLE_ROWS.toLocaleString('en')} rows. Split it.`,
    );

  const fields = [...header.positions].map(([name, position]) => ({
    name,
    position,
    column: tidy(header.cells[position]),
  }));
  const headers = Object.fromEntries(fields.map(({ name, column }) => [name, column]));
  const ignored = header.cells.filter(
    (text, index) => text.trim() && !fields.some(({ position }) => position === index),
  );
  const table: Table<Of> = {
    rows: [],
    problems: [],
    headers: headers as Table<Of>['headers'],
    ignored,
  };
  for await (const { row, cells } of inTurns(body)) {
    // A long list often repeats its header on each printed page.
    if (fields.every(({ position, column }) => cells[position] === column)) continue;
    const problems: TableProblem[] = [];
    const values: Record<string, unknown> = {};
    for (const { name, position, column } of fields) {
      const parsed = cells[position]
        ? columns[name].cell.safeParse(cells[position], WORDING)
        : undefined;
      if (parsed?.error) problems.push({ row, column, message: parsed.error.issues[0].message });
      else if (!parsed && !columns[name].optional)
        problems.push({ row, column, message: 'The cell is empty.' });
      values[name] = parsed?.data;
    }
    if (cells.slice(header.cells.length).some(Boolean) && !isWorkbook(bytes))
      problems.push({
        row,
        column: fields[fields.length - 1].column,
        message:
          'The row has more cells than the header. Put quotes around text that holds the delimiter.',
      });
    if (problems.length === 0) table.rows.push({ row, values: values as Values<Of> });
    table.problems.push(...problems);
  }
  return table;
}
