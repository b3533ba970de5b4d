import { addDays } from 'date-fns';
import * as fc from 'fast-check';
import { localDay } from '@/services/dates';
import { anAuditSummary } from '@/testing/fixtures';
import { matches, rangePresets, toQuery } from './filters';

test('the last 7 days include today', () => {
  expect(rangePresets('2027-03-03')[1].days).toEqual({ first: '2027-02-25', last: '2027-03-03' });
});

test('the phone and the server agree on which audits a date range holds', () => {
  const start = new Date(2027, 2, 20);
  const day = fc.nat(14).map((offset) => localDay(addDays(start, offset)));
  const nearMidnight = fc
    .tuple(fc.nat(14), fc.integer({ min: -2, max: 2 }))
    .map(([offset, ms]) => new Date(+addDays(start, offset) + ms).toISOString());
  fc.assert(
    fc.property(day, day, nearMidnight, (first, last, capturedAt) => {
      const filters = { days: { first, last } };
      const { from, to } = toQuery(filters);
      expect(matches(filters, anAuditSummary({ capturedAt }))).toBe(
        from <= capturedAt && capturedAt <= to,
      );
    }),
    { seed: 1, numRuns: 300 },
  );
});
