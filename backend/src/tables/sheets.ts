import excel, { type Cell } from 'exceljs';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import type { Grid } from './grids';

// exceljs fails on some programs' pictures, comments and tables, and spells out every cell of a
// drop-down's or a filter's range. So it is shown nothing but the cells.
const CELL_PARTS = /^xl\/(workbook|styles|sharedStrings|worksheets\/\w+|_rels\/workbook)\.xml/;
const NAMED_RANGES = /<definedNames>.*<\/definedNames>/s;
const TRIMMINGS = [
  'conditionalFormatting',
  'dataValidations',
  'drawing',
  'extLst',
  'hyperlinks',
  'picture',
  'tableParts',
];

function cellsOnly(bytes: Buffer): ArrayBuffer {
  const parts = unzipSync(bytes, { filter: ({ name }) => CELL_PARTS.test(name) });
  const index = strFromU8(parts['xl/workbook.xml']).replace(NAMED_RANGES, '');
  return zipSync({ ...parts, 'xl/workbook.xml': strToU8(index) }, { level: 0 }).buffer;
}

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

/** The workbook's visible sheets. Runs in the workbook process. */
export async function readSheets(bytes: Buffer): Promise<Grid[]> {
  const workbook = new excel.Workbook();
  await workbook.xlsx.load(cellsOnly(bytes), { ignoreNodes: TRIMMINGS });
  return workbook.worksheets
    .filter((sheet) => sheet.state === 'visible')
    .map((sheet) => {
      const grid: Grid = [];
      sheet.eachRow((row, number) => {
        while (grid.length < number) grid.push([]);
        row.eachCell({ includeEmpty: true }, (cell) => grid[number - 1].push(cellText(cell)));
      });
      return grid;
    });
}
