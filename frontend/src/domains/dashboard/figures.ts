import type { Dashboard, TrendPoint } from '@shelf-audit/core';
import { eachDayOfInterval, format, parseISO } from 'date-fns';
import { sortBy } from 'es-toolkit';

export const shortDay = (day: string): string => format(parseISO(day), 'd MMM');

export const describeDays = ({ from, to }: { from: string; to: string }): string =>
  `${shortDay(from)} to ${shortDay(to)}`;

/** More lines than this cannot be told apart. */
export const MAX_LINES = 5;

export interface TrendLine {
  label: string;
  points: TrendPoint[];
}

/** One line over the days, or one over the weeks for each of the most audited chains or territories. */
export const trendLines = ({ groupBy, points }: Dashboard): TrendLine[] =>
  groupBy === 'date'
    ? [{ label: 'All', points }]
    : sortBy(points, [(point) => -point.audits])
        .slice(0, MAX_LINES)
        .map(({ label, weeks = [] }) => ({ label, points: weeks }));

/** Every step from the first point to the last, so that the time axis is even. */
export function timeAxis(points: TrendPoint[], stepDays: number): string[] {
  const days = points.map((point) => point.label).sort();
  const span = { start: parseISO(days[0]), end: parseISO(days[days.length - 1]) };
  return eachDayOfInterval(span, { step: stepDays }).map((day) => format(day, 'yyyy-MM-dd'));
}

/** Where the line's axis starts: under the lowest point, with four round steps up to 100. */
export const axisFloor = (points: TrendPoint[]): number =>
  Math.max(0, Math.ceil(Math.min(...points.map((point) => point.compliancePct)) / 20 - 1) * 20);
