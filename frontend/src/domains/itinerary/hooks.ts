import { isAwaitingAnalysis, type AuditSummary } from '@shelf-audit/core';
import { useQuery } from '@tanstack/react-query';
import { useLocalDay } from '@/services/dates';
import { useOutbox, withoutSettled, withQueuedWork } from '../outbox';
import { dayQuery, unsettledQuery, visitQuery } from './queries';

const ANALYSIS_POLL_MS = 10_000;

/** The server's visit, from the cache when offline. */
export const useVisit = (id: string) => useQuery(visitQuery(id));

/** Today's visits, with the work that waits on the phone counted in. */
export function useItinerary() {
  const waiting = useOutbox();
  return useQuery({
    ...dayQuery(useLocalDay()),
    select: (visits) => visits.map((visit) => withQueuedWork(visit, waiting)),
  });
}

/** Audits that reach no reviewer unless the rep acts: rejected, failed, or left unsubmitted. */
export function useLooseEnds(): AuditSummary[] {
  const waiting = useOutbox();
  const visits = useItinerary().data;
  const beingAnalysed = ({ id, status }: AuditSummary) =>
    isAwaitingAnalysis(status) && !waiting.some((item) => item.id === id);
  const { data = [] } = useQuery({
    ...unsettledQuery,
    refetchInterval: ({ state }) => !!state.data?.some(beingAnalysed) && ANALYSIS_POLL_MS,
  });
  const goesWithItsVisit = ({ status, visitId }: AuditSummary) =>
    status === 'done' &&
    (!visits || visits.some((visit) => visit.id === visitId && visit.status !== 'completed'));
  return withoutSettled(data, waiting).filter(
    (audit) => !isAwaitingAnalysis(audit.status) && !goesWithItsVisit(audit),
  );
}
