import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { toDay } from '../../dashboard/days';
import { describePeriod, readPeriods } from './periods';
import { toWords } from './words';

const WEDNESDAY = '2027-01-06';

const spanOf = (text: string, ahead = false) =>
  readPeriods(toWords(text).join(' '), { today: WEDNESDAY, ahead })
    .periods.map(({ from, to }) => `${from} ${to}`)
    .join();

describe('readPeriods', () => {
  it.each([
    ['this week', '2027-01-04 2027-01-10'],
    ['my weekly average', '2027-01-04 2027-01-10'],
    ["last week's average", '2026-12-28 2027-01-03'],
    ['weekly average for last wk', '2026-12-28 2027-01-03'],
    ['the week before last', '2026-12-21 2026-12-27'],
    ['two weeks ago', '2026-12-21 2026-12-27'],
    ['in the last 7 days', '2026-12-31 2027-01-06'],
    ['the past couple of weeks', '2026-12-24 2027-01-06'],
    ['last month', '2026-12-01 2026-12-31'],
    ['in November', '2026-11-01 2026-11-30'],
    ['in may', '2026-05-01 2026-05-31'],
    ['last quarter', '2026-10-01 2026-12-31'],
    ['week 50', '2026-12-07 2026-12-13'],
    ['the week of 15 december', '2026-12-14 2026-12-20'],
    ['since monday', '2027-01-04 2027-01-06'],
    ['on friday', '2027-01-01 2027-01-01'],
    ['friday last week', '2027-01-01 2027-01-01'],
    ['yesterday afternoon', '2027-01-05 2027-01-05'],
    ['the day before yesterday', '2027-01-04 2027-01-04'],
    ['from 1 dec to 15 dec', '2026-12-01 2026-12-15'],
    ['between Dec 1st and Dec 15th', '2026-12-01 2026-12-15'],
    ['2026-12-24', '2026-12-24 2026-12-24'],
    ['may I see it right now, in a second', ''],
    ['why only 66 percent', ''],
  ])('looks back: %s', (text, span) => expect(spanOf(text)).toBe(span));

  it.each([
    ['on monday', '2027-01-11 2027-01-11'],
    ['monday next week', '2027-01-11 2027-01-11'],
    ['until friday', '2027-01-06 2027-01-08'],
    ['this afternoon', '2027-01-06 2027-01-06'],
    ['day after tomorrow', '2027-01-08 2027-01-08'],
    ['the next 3 days', '2027-01-06 2027-01-08'],
    ['this weekend', '2027-01-09 2027-01-10'],
    ['rest of the week', '2027-01-04 2027-01-10'],
  ])('looks ahead: %s', (text, span) => expect(spanOf(text, true)).toBe(span));
});

it('reads any mix of words as real days in order, which it can describe', () => {
  const word = fc.constantFrom(
    ...'my average visits left last next this the week weeks day days month year years ago since until before after that from to between and friday may 0 2 31 999 0000 1/2 9999-99-99'.split(
      ' ',
    ),
  );
  const today = fc
    .date({ min: new Date('2020-01-01'), max: new Date('2040-01-01'), noInvalidDate: true })
    .map(toDay);
  fc.assert(
    fc.property(
      fc.array(fc.oneof(word, word, word, fc.string()), { maxLength: 8 }),
      today,
      (words, today) => {
        for (const period of readPeriods(toWords(words.join(' ')).join(' '), { today }).periods) {
          expect(`${period.from} ${period.to}`).toMatch(
            /^[12]\d{3}-\d\d-\d\d [12]\d{3}-\d\d-\d\d$/,
          );
          expect(period.from <= period.to).toBe(true);
          expect(describePeriod(period, today)).toBeTruthy();
        }
      },
    ),
    { seed: 6, numRuns: 500 },
  );
});
