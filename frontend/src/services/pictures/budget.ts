import { sortBy } from 'es-toolkit';

const BUDGET_BYTES = 100 * 1024 * 1024;

/** The oldest pictures, which have to go for the rest to fit. */
export function overBudget<Picture extends { bytes: number; savedAt: number }>(
  pictures: Picture[],
): Picture[] {
  let used = 0;
  return sortBy(pictures, [({ savedAt }) => -savedAt]).filter(
    ({ bytes }) => (used += bytes) > BUDGET_BYTES,
  );
}
