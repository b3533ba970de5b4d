import { stringify } from 'csv-stringify/sync';
import excel from 'exceljs';
import fc from 'fast-check';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { describe, expect, test } from 'vitest';
import {
  codeCell,
  countTiersFromTop,
  dayCell,
  decimalCell,
  planogramColumns,
  readTable,
  skuColumns,
} from '.';

const readItems = async (file: string | Buffer) => {
  const { rows, problems } = await readTable(Buffer.from(file), planogramColumns);
  expect(problems).toEqual([]);
  return rows.map(({ values }) => values);
};
const ITEMS = [
  { code: '0012345678905', tier: 1, expectedFacings: 4 },
  { code: 'b', tier: 2, expectedFacings: 2 },
];

describe('a planogram as people save it', () => {
  test.each(
    Object.entries({
      clean: 'code,tier,facings\n0012345678905,1,4\nb,2,2\n',
      'semicolons and decimal commas': 'code;tier;facings\r\n0012345678905;1;4,0\r\nb;2;2,0',
      'tabs and a BOM': '\uFEFFcode\ttier\tfacings\n0012345678905\t1\t4.0\nb\t2\t2',
      'a title and blank rows':
        'Crackers, spring\n\ncode,tier,facings\n,,\n0012345678905,1,4\n\nb,2,2\n',
      'synonyms in another order':
        'FACINGS, Note, Shelf, SKU Code\n4, "x, y", Shelf 1, 0012345678905\n2,,2,b',
      'pasted spaces and marks': 'code,tier,facings\n\u00A00012345678905\0,１,4E+00\n"b\n",2,2',
      'a guarded barcode': 'code,tier,facings\n="0012345678905",1,4\nb,2,2',
    }),
  )('%s', async (_, file) => {
    expect(await readItems(file)).toEqual(ITEMS);
  });

  test('a workbook with a cover sheet, a formula and a zero-padded barcode', async () => {
    const workbook = new excel.Workbook();
    workbook.addWorksheet('Cover').addRow(['Spring range']);
    const sheet = workbook.addWorksheet('Bay');
    sheet.addRows([
      ['Bay 1'],
      [],
      ['Code', 'Tier', 'Facings'],
      [12345678905, 1, { formula: '2*2', result: 4 }],
      ['b', 2, 2],
    ]);
    sheet.getCell('A4').numFmt = '0000000000000';
    expect(await readItems(Buffer.from(await workbook.xlsx.writeBuffer()))).toEqual(ITEMS);
  });

  test('a workbook with a table, a comment and a remark beside the rows', async () => {
    const workbook = new excel.Workbook();
    const sheet = workbook.addWorksheet('Bay');
    sheet.addTable({
      name: 'Bay',
      ref: 'A1',
      columns: ['code', 'tier', 'facings'].map((name) => ({ name })),
      rows: ITEMS.map(Object.values),
    });
    sheet.getCell('A1').note = 'The barcode';
    sheet.getCell('E2').value = 'Check with the buyer';
    const parts = unzipSync(new Uint8Array(await workbook.xlsx.writeBuffer()));
    // Other programs link the parts by their full paths.
    const links = 'xl/worksheets/_rels/sheet1.xml.rels';
    parts[links] = strToU8(strFromU8(parts[links]).replaceAll('"../', '"/xl/'));
    expect(await readItems(Buffer.from(zipSync(parts)))).toEqual(ITEMS);
  });

  test('any names survive any delimiter and column order', async () => {
    const name = fc.string({ minLength: 1 }).map((text) => `x${text.replace(/ +/g, ' ')}x`);
    await fc.assert(
      fc.asyncProperty(
        fc.array(name, { minLength: 1 }),
        fc.constantFrom(',', ';', '\t'),
        fc.shuffledSubarray(['code', 'name'], { minLength: 2 }),
        async (names, delimiter, columns) => {
          const skus = names.map((each, index) => ({ code: `00${index}`, name: each }));
          const file = stringify(skus, { header: true, columns, delimiter });
          const { rows } = await readTable(Buffer.from(file), skuColumns);
          expect(rows.map(({ values }) => values)).toEqual(skus);
        },
      ),
      { seed: 7 },
    );
  });
});

describe('a file that cannot be trusted', () => {
  test('names the row and column of each bad cell', async () => {
    const file = 'Title\ncode,tier,facings\n5.4E+12,1,4\n\nb,,2.5\nc,1,1,000';
    const { rows, problems } = await readTable(Buffer.from(file), planogramColumns);
    expect(rows).toEqual([]);
    expect(problems).toEqual([
      { row: 3, column: 'code', message: expect.stringContaining('Excel shortened') },
      { row: 5, column: 'tier', message: 'The cell is empty.' },
      { row: 5, column: 'facings', message: '"2.5" is not a whole number.' },
      { row: 6, column: 'facings', message: expect.stringContaining('more cells') },
    ]);
  });

  test.each([
    ['', 'empty'],
    ['code,tier\na,1', 'No column is headed "facings"'],
    ['code,tier,facings,Facings\na,1,2,3', 'Two columns'],
    ['code,tier,facings\n"a,1,2', 'not valid CSV'],
    ['PK\x03\x04broken', 'damaged'],
    ['code,tier,facings\ncaf\xE9,1,2', 'not UTF-8'],
  ])('%j is refused', async (file, cause) => {
    await expect(readTable(Buffer.from(file, 'latin1'), planogramColumns)).rejects.toThrow(cause);
  });
});

test('a long table is read whole, while other work gets its turns', async () => {
  const names = Array.from({ length: 30_000 }, (_, index) => `Blåbær 🫐 ${index}`);
  const file = stringify([['code', 'name'], ...names.entries()]);
  let turns = 0;
  const other = setInterval(() => (turns += 1));
  const { rows } = await readTable(Buffer.from(file), skuColumns).finally(() =>
    clearInterval(other),
  );
  expect(rows.map(({ values }) => values.name)).toEqual(names);
  expect(turns).toBeGreaterThan(0);
});

test('a workbook that unpacks to too much is refused unread', async () => {
  const workbook = zipSync(
    { 'xl/worksheets/sheet1.xml': new Uint8Array(51 * 2 ** 20) },
    { level: 1 },
  );
  await expect(readTable(Buffer.from(workbook), skuColumns)).rejects.toThrow('over 50 MB');
});

describe('cells', () => {
  test('a total is not a code', () => expect(() => codeCell.parse('Total')).toThrow('not a code'));

  test.each([
    '2027-01-25',
    '25/01/2027',
    '1/25/27',
    '25.1.2027 00:00',
    'Mon 25th Jan 2027',
    'January 25, 2027',
    '20270125',
    '46412',
  ])('%s is a day', (text) => expect(dayCell().parse(text)).toBe('2027-01-25'));

  test('an ambiguous date is refused until its order is given', () => {
    expect(() => dayCell().parse('01/02/2027')).toThrow('2027-02-01 or 2027-01-02');
    expect(dayCell('month-first').parse('01/02/2027')).toBe('2027-01-02');
    expect(() => dayCell().parse('2027-02-30')).toThrow('not a date');
  });

  test('a coordinate may have a decimal comma', () =>
    expect(decimalCell.parse('−59,91')).toBe(-59.91));

  test('a code that only looks like an exponent is kept', () =>
    expect(codeCell.parse('1E5')).toBe('1E5'));
});

test('shelves counted from the bottom are renumbered', () => {
  expect(countTiersFromTop([{ tier: 1 }, { tier: 4 }], 'bottom')).toEqual([
    { tier: 4 },
    { tier: 1 },
  ]);
});
