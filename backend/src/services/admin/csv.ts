import type { Options } from 'csv-stringify';

/** For spreadsheets: the mark tells Excel that it is UTF-8, and no text can start a formula. */
export const SPREADSHEET_CSV: Options = {
  bom: true,
  record_delimiter: 'windows',
  quoted_match: /[\r\n;\t]/,
  escape_formulas: true,
  cast: { boolean: String, date: (date) => date.toISOString() },
};
