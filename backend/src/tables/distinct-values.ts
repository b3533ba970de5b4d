import { uniqBy } from 'es-toolkit';

/** Each value of a column, with the first row that gives it. Empty cells are passed over. */
export function distinctValues<Values, Field extends keyof Values>(
  rows: { row: number; values: Values }[],
  field: Field,
  keyOf: (text: string) => string = String,
): { row: number; value: Values[Field] }[] {
  const given = rows
    .map(({ row, values }) => ({ row, value: values[field] }))
    .filter(({ value }) => value !== undefined);
  return uniqBy(given, ({ value }) => keyOf(String(value)));
}
