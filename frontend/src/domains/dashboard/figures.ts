import type { Dashboard } from '@shelf-audit/core';
import { differenceInCalendarDays, format, parseISO } from 'date-fns';
import { range, sumBy } from 'es-toolkit';

export type Point = Dashboard['points'][number];

export const shortDay = (day: string): string => format(parseISO(day), 'd MMM');

export const describeDays = ({ from, to }: { from: string; to: string }): string =>
  `${shortDay(from)} to ${shortDay(to)}`;

/** Each audit counts once, so a busy day weighs more than a quiet one. */
export function overall(points: Point[]): Omit<Point, 'label'> {
  const audits = sumBy(points, (point) => point.audits);
  return {
    audits,
    compliancePct: sumBy(points, (point) => point.compliancePct * point.audits) / audits,
  };
}

/** One value for every day from the first point to the last, so that the time axis is even. */
export function dailyValues(points: Point[]): (number | undefined)[] {
  const offsetOf = ({ label }: Point) =>
    differenceInCalendarDays(parseISO(label), parseISO(points[0].label));
  const byOffset = new Map(points.map((point) => [offsetOf(point), point.compliancePct]));
  return range(offsetOf(points[points.length - 1]) + 1).map((offset) => byOffset.get(offset));
}

/** Where the line's axis starts: under the lowest point, with four round steps up to 100. */
export const axisFloor = (points: Point[]): number =>
  Math.max(0, Math.ceil(Math.min(...points.map((point) => point.compliancePct)) / 20 - 1) * 20);
