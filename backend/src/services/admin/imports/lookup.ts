import type { Columns } from '../../../tables';
import type { Review } from './review';

/** Codes and names match whatever their letter case and spacing. */
export const keyOf = (...texts: string[]): string =>
  texts.map((text) => text.normalize().replace(/\s+/g, ' ').toLowerCase()).join('\n');

export const indexBy = <Row>(rows: Row[], textOf: (row: Row) => string): Map<string, Row> =>
  new Map(rows.map((row) => [keyOf(textOf(row)), row]));

export function groupRows<Row>(rows: Row[], key: (row: Row) => string): Map<string, Row[]> {
  const groups = new Map<string, Row[]>();
  for (const row of rows)
    (groups.get(key(row)) ?? groups.set(key(row), []).get(key(row))!).push(row);
  return groups;
}

const bareDigits = (code: string) => code.replace(/^0+(?=\d+$)/, '');

/** Finds records by code. Excel drops leading zeros, which must not make a second record. */
export function indexCodes<Row extends { code: string | null }>(rows: Row[]) {
  const coded = rows.filter((row) => row.code !== null);
  const exact = indexBy(coded, (row) => row.code!);
  const zeroless = indexBy(coded, (row) => bareDigits(row.code!));
  return {
    find: (code: string): Row | undefined => exact.get(keyOf(code)),
    /** For a code that `find` does not know: why it may still be a stored one. */
    lostZeros(code: string): string | undefined {
      const twin = zeroless.get(keyOf(bareDigits(code)));
      return (
        twin &&
        `"${code}" differs from the stored code "${twin.code}" only in leading zeros, which Excel drops. Format the column as text and write it the same way.`
      );
    },
  };
}

/** A record that a row refers to, which has to exist and be in use. */
export function referTo<Of extends Columns, Row extends { archivedAt: Date | null }>(
  review: Review<Of>,
  at: { row: number; column: keyof Of; text: string; noun: string },
  record: Row | undefined,
): Row | undefined {
  if (!record)
    return review.refuse(at.row, at.column, `There is no ${at.noun} "${at.text}". Add it first.`);
  if (record.archivedAt)
    return review.refuse(
      at.row,
      at.column,
      `The ${at.noun} "${at.text}" is archived. Restore it first.`,
    );
  return record;
}

/** Lets each record through once. A repeat that says something else is a problem. */
export function oncePerRecord<Of extends Columns>(review: Review<Of>) {
  const firstRows = new Map<string, { row: number; text: string }>();
  return (
    key: string,
    column: keyof Of,
    { row, values }: Review<Of>['table']['rows'][number],
  ): boolean => {
    const [first, text] = [firstRows.get(key), JSON.stringify(values)];
    if (!first) firstRows.set(key, { row, text });
    else if (first.text === text) review.note('Rows that repeat an earlier one are read once.');
    else
      review.refuse(
        row,
        column,
        `Row ${first.row} has it too, with other values. Keep one of them.`,
      );
    return !first;
  };
}

export const STAY_ARCHIVED =
  'The file holds archived records. They are updated, and stay archived.';
