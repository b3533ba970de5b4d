import { en, type ParsedResult } from 'chrono-node';
import {
  add,
  differenceInCalendarDays,
  endOfISOWeek,
  endOfMonth,
  endOfQuarter,
  endOfYear,
  format,
  parseISO,
  setISOWeek,
  startOfISOWeek,
  startOfMonth,
  startOfQuarter,
  startOfYear,
  subYears,
} from 'date-fns';
import { identity } from 'es-toolkit';
import { shiftDay, toDay, type Days } from '../../dashboard/days';
import { WHEN } from './words';

type Unit = 'day' | 'week' | 'month' | 'quarter' | 'year';

export interface Period extends Days {
  /** Set when it is a whole calendar unit. */
  unit?: Unit;
}

export interface Viewpoint {
  today: string;
  /** Whether a bare "Friday" is the coming one, or the last. */
  ahead?: boolean;
  /** What "the week before" and "the day after" count from. */
  earlier?: Period;
}

const [EARLIEST, LATEST] = ['2000-01-01', '2099-12-31'];

const COUNTS = 'zero one two three four five six seven eight nine ten eleven twelve'.split(' ');

const WEEKDAYS = 'monday tuesday wednesday thursday friday saturday sunday'.split(' ');
const AROUND_NOW = ['last', 'this', 'next'];

/** For the speller. */
export const CALENDAR_WORDS = [
  ...COUNTS,
  ...WEEKDAYS,
  ...`mon tue tues wed thu thur thurs fri sat sun
  january february march april may june july august september october november december
  jan feb mar apr jun jul aug sep sept oct nov dec
  day days week weeks month months quarter year years weekend fortnight ago past prior current coming following
  between till starting ending fourteen thirty couple few evening afternoon wtd mtd ytd`.split(
    /\s+/,
  ),
];

const EDGES: Record<Unit, ((date: Date) => Date)[]> = {
  day: [identity, identity],
  week: [startOfISOWeek, endOfISOWeek],
  month: [startOfMonth, endOfMonth],
  quarter: [startOfQuarter, endOfQuarter],
  year: [startOfYear, endOfYear],
};

const step = (day: string, unit: Unit, count: number) =>
  toDay(add(parseISO(day), unit === 'quarter' ? { months: 3 * count } : { [`${unit}s`]: count }));

/** The calendar unit that lies `offset` units from the one that holds `day`. */
export function whole(unit: Unit, day: string, offset = 0): Period {
  const [from, to] = EDGES[unit].map((edge) => toDay(edge(parseISO(step(day, unit, offset)))));
  return { from, to, unit };
}

export const trailing = (today: string, unit: Unit, count: number): Period => ({
  from: shiftDay(step(today, unit, -count), 1),
  to: today,
});

const LOOSE_COUNTS: Record<string, number> = { a: 1, couple: 2, few: 3, fourteen: 14, thirty: 30 };
const toCount = (word: string) => Number(word) || LOOSE_COUNTS[word] || COUNTS.indexOf(word);

const UNIT = '(day|week|month|quarter|year)';
const COUNT = `([1-9]\\d{0,2}|${[...COUNTS.slice(1), ...Object.keys(LOOSE_COUNTS)].join('|')})(?: of)?`;

type Rule = [pattern: string, resolve: (view: Viewpoint, ...parts: string[]) => Period];

/** chrono-node gives one date where people mean a span, so spans are read first, in this order. */
const SPANS: Rule[] = [
  [
    `(${WEEKDAYS.join('|')}) (?:of )?(last|this|next) week`,
    ({ today }, weekday, which) =>
      whole(
        'day',
        whole('week', today, AROUND_NOW.indexOf(which) - 1).from,
        WEEKDAYS.indexOf(weekday),
      ),
  ],
  ['(?:the )?day after tomorrow', ({ today }) => whole('day', today, 2)],
  [
    `(?:the )?${UNIT} before (?:last|yesterday)(?: \\1)?`,
    ({ today }, unit) => whole(unit as Unit, today, -2),
  ],
  [`(?:the )?${UNIT} after next`, ({ today }, unit) => whole(unit as Unit, today, 2)],
  [
    `(?:the )?${UNIT} (before|after)(?: that|$)`,
    ({ today, earlier }, unit, side) =>
      whole(unit as Unit, earlier?.from ?? today, side === 'after' ? 1 : -1),
  ],
  [
    '(?:the one |the )?(before|after) that|the (?:one before|previous one)',
    ({ today, earlier = whole('week', today) }, side) =>
      whole(earlier.unit ?? 'week', earlier.from, side === 'after' ? 1 : -1),
  ],
  [
    `${COUNT} ${UNIT}s? (?:ago|back)`,
    ({ today }, count, unit) => whole(unit as Unit, today, -toCount(count)),
  ],
  [
    `(?:the )?(?:next|coming) ${COUNT} ${UNIT}s?`,
    ({ today }, count, unit) => ({
      from: today,
      to: shiftDay(step(today, unit as Unit, toCount(count)), -1),
    }),
  ],
  [
    `(?:the )?(?:last|past|previous) ${COUNT} ${UNIT}s?`,
    ({ today }, count, unit) => trailing(today, unit as Unit, toCount(count)),
  ],
  [`([1-9]\\d?|seven|thirty) days?`, ({ today }, count) => trailing(today, 'day', toCount(count))],
  [`(?:the |this )?past ${UNIT}`, ({ today }, unit) => trailing(today, unit as Unit, 1)],
  ['(?:the )?(?:last |past |this )?fortnight', ({ today }) => trailing(today, 'week', 2)],
  [
    `(?:the )?(?:last|previous|prior) ${UNIT}s?`,
    ({ today }, unit) => whole(unit as Unit, today, -1),
  ],
  [
    `(?:the )?(?:next|coming|following) ${UNIT}s?`,
    ({ today }, unit) => whole(unit as Unit, today, 1),
  ],
  [
    'week ([1-9]|[1-4]\\d|5[0-3])',
    ({ today, ahead }, week) => {
      const inYear = (date: Date) => whole('week', toDay(setISOWeek(date, Number(week))));
      const period = inYear(parseISO(today));
      return !ahead && period.from > today ? inYear(subYears(parseISO(today), 1)) : period;
    },
  ],
  [
    '(this |the |last |next )?weekend',
    ({ today, ahead }, which) => {
      const { to } = whole('week', today);
      const isPast = which === 'last ' || (!ahead && today < shiftDay(to, -1));
      const sunday = shiftDay(to, isPast ? -7 : which === 'next ' ? 7 : 0);
      return { from: shiftDay(sunday, -1), to: sunday };
    },
  ],
  [
    '(?:this|the current|current) (week|month|quarter|year)s?',
    ({ today }, unit) => whole(unit as Unit, today),
  ],
  ['this (?:morning|afternoon|evening)|tonight', ({ today }) => whole('day', today)],
  ['all time', ({ today }) => ({ from: EARLIEST, to: today })],
];

/** "Weekly" or "for the month" names a period only when nothing else does. */
const IMPLIED: [RegExp, Unit][] = [
  [/\b(weekly|weeks?|wtd)\b/, 'week'],
  [/\b(monthly|month|mtd)\b/, 'month'],
  [/\b(yearly|annual|year|ytd)\b/, 'year'],
];

/** Words that chrono-node takes for a time, but that rarely mean one here. */
const NOT_A_DATE =
  /^(now|may|sat|sun|(?!.*(day|tomorrow)).*(morning|noon|evening|night))$|second|minute|hour/;

function fromDate({ start, end, text }: ParsedResult, { today, ahead }: Viewpoint): Period {
  const first = toDay(start.date());
  const isWeekday = start.isCertain('weekday') && !start.isCertain('day');
  // chrono-node takes the nearest such day, which may lie on the wrong side of today.
  const wrongSide = ahead ? isWeekday && first < today : first > today;
  const isOpen = isWeekday ? !/last|next|past/.test(text) : !start.isCertain('year');
  const settle = (date: Date) =>
    wrongSide && isOpen
      ? step(toDay(date), isWeekday ? 'week' : 'year', ahead ? 1 : -1)
      : toDay(date);

  const unit = isWeekday || start.isCertain('day') ? 'day' : 'month';
  const period = whole(unit, settle(start.date()));
  return end ? { from: period.from, to: whole(unit, settle(end.date())).to } : period;
}

/** "Since Monday", "until Friday", "the week of 3 March". */
function extend(period: Period, wordsBefore: string, today: string): Period {
  if (/\bsince $/.test(wordsBefore)) return { from: period.from, to: today };
  if (/\b(until|till|by) $/.test(wordsBefore) && period.to > today)
    return { from: today, to: period.to };
  return /\bweek (of|starting|ending) $/.test(wordsBefore) ? whole('week', period.from) : period;
}

const RULES = SPANS.map(
  ([pattern, resolve]) => [new RegExp(`\\b(?:${pattern})\\b`, 'g'), resolve] as const,
);

const bounded = (day: string) =>
  /^[01]/.test(day) ? EARLIEST : /^20\d\d-/.test(day) ? day : LATEST;

/** chrono-node reads "from 1" as a time of day, and the end of "dec 1 to dec 15" as a year. */
const toPlainRanges = (text: string) =>
  text
    .replace(/\bbetween (.+?) and\b/, '$1 to')
    .replace(/\bfrom (?=\d)/, '')
    .replace(
      /\b(\p{L}{3,9}) (\d\d?(?:st|nd|rd|th)?) to (\p{L}{3,9}) (\d\d?(?:st|nd|rd|th)?)\b/u,
      '$2 $1 to $4 $3',
    );

/** The periods that lower-case `text` names, and the text with each replaced by a marker. */
export function readPeriods(text: string, view: Viewpoint): { periods: Period[]; rest: string } {
  const periods: Period[] = [];
  const take = (found: Period, wordsBefore: string) => {
    const period = extend(found, wordsBefore, view.today);
    const [from, to] = [period.from, period.to].map(bounded).sort();
    periods.push({ ...period, from, to });
    return WHEN;
  };

  let rest = toPlainRanges(text);
  for (const [pattern, resolve] of RULES)
    rest = rest.replace(pattern, (_, ...parts) =>
      take(resolve(view, ...parts), rest.slice(0, parts.at(-2))),
    );

  for (const date of en.GB.parse(rest, parseISO(`${view.today}T12:00`)).reverse()) {
    const namesDay = (['day', 'weekday', 'month'] as const).some((part) =>
      date.start.isCertain(part),
    );
    if (!namesDay || (NOT_A_DATE.test(date.text) && !rest.includes('in may'))) continue;
    const before = rest.slice(0, date.index);
    rest = before + take(fromDate(date, view), before) + rest.slice(date.index + date.text.length);
  }

  const implied = IMPLIED.find(([pattern]) => pattern.test(rest));
  if (periods.length === 0 && implied) periods.push(whole(implied[1], view.today));
  return { periods, rest };
}

/** "today", "on Fri 8 Jan", "last week (28 Dec to 3 Jan)". */
export function describePeriod({ from, to, unit }: Period, today: string): string {
  const needsYear = [from, to].some(
    (day) => Math.abs(differenceInCalendarDays(parseISO(day), parseISO(today))) > 180,
  );
  const show = (day: string, pattern: string) =>
    format(parseISO(day), needsYear ? `${pattern} yyyy` : pattern);
  const offset = [-1, 0, 1].findIndex((each) => unit && whole(unit, today, each).from === from);
  if (from === to)
    return ['yesterday', 'today', 'tomorrow'][offset] ?? `on ${show(from, 'EEE d MMM')}`;
  const span = `${show(from, 'd MMM')} to ${show(to, 'd MMM')}`;
  return offset < 0 ? `from ${span}` : `${AROUND_NOW[offset]} ${unit} (${span})`;
}
