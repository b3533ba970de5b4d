import { tz } from '@date-fns/tz';
import { addDays, endOfISOWeek, format, parseISO, startOfISOWeek } from 'date-fns';

/** Calendar days as `YYYY-MM-DD`, both included. */
export interface Days {
  from: string;
  to: string;
}

const DAY = 'yyyy-MM-dd';

export const toDay = (date: Date): string => format(date, DAY);

export const dayIn = (timeZone: string, instant: Date): string =>
  format(instant, DAY, { in: tz(timeZone) });

export const shiftDay = (day: string, days: number): string => toDay(addDays(parseISO(day), days));

/** Monday to Sunday. */
export const weekOf = (day: string): Days => ({
  from: toDay(startOfISOWeek(parseISO(day))),
  to: toDay(endOfISOWeek(parseISO(day))),
});
