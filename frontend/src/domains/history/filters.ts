import type { AuditSummary, Named, Verdict } from '@shelf-audit/core';
import { endOfDay, format, parseISO, subDays } from 'date-fns';
import { localDay } from '@/services/dates';

/** Local days, both included. */
export interface DayRange {
  first: string;
  last: string;
}

export interface HistoryFilters {
  days?: DayRange;
  store?: Named;
  verdict?: Verdict;
}

export const isFiltered = ({ days, store, verdict }: HistoryFilters): boolean =>
  Boolean(days ?? store ?? verdict);

export function rangePresets(today: string): { label: string; days: DayRange }[] {
  const lastDays = (count: number) => ({
    first: localDay(subDays(parseISO(today), count - 1)),
    last: today,
  });
  return [
    { label: 'Today', days: lastDays(1) },
    { label: 'Last 7 days', days: lastDays(7) },
    { label: 'Last 30 days', days: lastDays(30) },
  ];
}

export function describeRange({ first, last }: DayRange): string {
  const short = (day: string) => format(parseISO(day), 'd MMM');
  return first === last ? short(first) : `${short(first)} – ${short(last)}`;
}

/** Days run from the phone's midnight, not UTC's. */
export const toQuery = ({ days, store, verdict }: HistoryFilters) => ({
  from: days && parseISO(days.first).toISOString(),
  to: days && endOfDay(parseISO(days.last)).toISOString(),
  storeId: store?.id,
  verdict,
});

/** The same filters on the phone, for saved audits and waiting captures. */
export function matches(
  { days, store, verdict }: HistoryFilters,
  audit: Pick<AuditSummary, 'capturedAt' | 'verdict'> & { store: { id?: string; name: string } },
): boolean {
  const day = localDay(new Date(audit.capturedAt));
  return (
    (!days || (days.first <= day && day <= days.last)) &&
    (!store || (audit.store.id ? audit.store.id === store.id : audit.store.name === store.name)) &&
    (!verdict || audit.verdict === verdict)
  );
}
