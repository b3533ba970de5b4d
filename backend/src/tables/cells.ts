import { timeZoneSchema } from '@shelf-audit/core';
import { format, isExists } from 'date-fns';
import { memoize } from 'es-toolkit';
import { z } from 'zod';

/** Each reads a cell's trimmed text. Pipe it into the field's own schema for its limits. */
const cell = <Value>(read: (text: string, refuse: (why: string) => never) => Value) =>
  z.string().transform((text, context) =>
    read(text, (why) => {
      context.issues.push({ code: 'custom', input: text, message: `"${text}" ${why}` });
      return z.NEVER;
    }),
  );

/** A SKU code or barcode. It stays text, so leading zeros are kept. */
export const codeCell = cell((text, refuse) => {
  if (/^\d([.,]\d+e\+?|e\+)\d+$/i.test(text))
    return refuse(
      'is a barcode that Excel shortened. Format the column as text and enter it again.',
    );
  if (/^(grand |sub)?totals?:?$|^[^\p{L}\p{N}]+$/iu.test(text))
    return refuse('is not a code. Remove totals and other rows that are not records.');
  // Spreadsheets and their exporters guard digits as ="012" or '012, and widen them to 12.0.
  return text.replace(/^="(.*)"$|^'(\d+)$|^(\d{6,})\.0+$/, '$1$2$3');
});

const plainDigits = (text: string) =>
  text
    .normalize('NFKC')
    .replace(/^'|[\s%]|(?<=\d ?)m$/g, '')
    .replace('−', '-');

/** Takes a decimal point or comma. For quantities in which a thousands separator cannot occur. */
export const decimalCell = cell((text, refuse) => {
  const digits = plainDigits(text).replace(',', '.');
  return /^[+-]?(\d+\.?\d*|\.\d+)(e[+-]?\d+)?$/i.test(digits)
    ? Number(digits)
    : refuse('is not a number.');
});

export const wholeNumberCell = cell((text, refuse) => {
  const digits = plainDigits(text);
  if (/^[1-9]\d{0,2}[.,]\d{3}$/.test(digits))
    return refuse('could have decimals or a thousands separator. Write the digits alone.');
  const { data } = decimalCell.safeParse(text);
  return Number.isInteger(data) ? data! : refuse('is not a whole number.');
});

/** "80" and "80%" are the same. A spreadsheet may have saved that as 0.8, so fractions are refused. */
export const percentCell = cell((text, refuse) =>
  /^0?[.,]\d*[1-9]\d*$/.test(text)
    ? refuse('looks like a fraction. Write a percentage, such as 80.')
    : text,
).pipe(decimalCell);

// Asking Intl is slow, and a file repeats a few zones on every row.
const isTimeZone = memoize((text: string) => timeZoneSchema.safeParse(text).success);

export const timeZoneCell = cell((text, refuse) =>
  isTimeZone(text) ? text : refuse('is not a time zone. Write one such as Europe/Oslo.'),
);

export const yesNoCell = z.stringbool({
  truthy: ['true', 'yes', 'y', 't', '1', '1.0', 'x'],
  falsy: ['false', 'no', 'n', 'f', '0', '0.0'],
  error: (issue) => `"${issue.input}" is neither yes nor no.`,
});

export type DateOrder = 'day-first' | 'month-first';

const MONTHS = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');

/** Every [year, month, day] that the text could mean. */
function dateReadings(text: string, order?: DateOrder): number[][] {
  if (/^[4-7]\d{4}([.,]\d+)?$/.test(text)) {
    // A spreadsheet's count of days, which shows when a date loses its format.
    const day = new Date(1899, 11, 30 + parseInt(text, 10));
    return [[day.getFullYear(), day.getMonth() + 1, day.getDate()]];
  }
  const parts = text
    .toLowerCase()
    .replace(/[t\s]\d\d?:\d\d.*$|^(mon|tue|wed|thu|fri|sat|sun)[a-z]*|(?<=\d)(st|nd|rd|th)\b/g, '')
    .replace(/^(\d{4})(\d\d)(\d\d)$/, '$1-$2-$3')
    .split(/[\s./,-]+/)
    .filter(Boolean);
  if (parts.length !== 3) return [];
  const monthName = parts.findIndex((part) => MONTHS.includes(part.slice(0, 3)));
  const [first, second, third] = parts.map((part, index) =>
    index === monthName ? MONTHS.indexOf(part.slice(0, 3)) + 1 : Number(part),
  );
  if (first > 999) return [[first, second, third]];
  const year = third < 100 ? 2000 + third : third;
  const readings = { 'day-first': [year, second, first], 'month-first': [year, first, second] };
  const known = monthName === 0 ? 'month-first' : monthName === 1 ? 'day-first' : order;
  return known ? [readings[known]] : Object.values(readings);
}

/** Gives `YYYY-MM-DD`. Without an order, a date that could be read both ways is refused. */
export const dayCell = (order?: DateOrder) =>
  cell((text, refuse) => {
    const days = new Set(
      dateReadings(text, order)
        .filter(([year, month, day]) => isExists(year, month - 1, day))
        .map(([year, month, day]) => format(new Date(year, month - 1, day), 'yyyy-MM-dd')),
    );
    if (days.size > 1)
      return refuse(
        `could be ${[...days].join(' or ')}. Say whether the day or the month comes first, or write it as YYYY-MM-DD.`,
      );
    return [...days][0] ?? refuse('is not a date. Write it as YYYY-MM-DD.');
  });
