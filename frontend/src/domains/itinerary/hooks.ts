import type { AuditSummary } from '@shelf-audit/core';
import { useQuery } from '@tanstack/react-query';
import { useOutbox } from '../outbox';
import { rejectedQuery, visitQuery } from './queries';

/** The server's visit, from the cache when offline. */
export const useVisit = (id: string) => useQuery(visitQuery(id));

/** Rejected audits whose retake is neither on the server nor waiting on the phone. */
export function useRetakesDue(): AuditSummary[] {
  const { data: rejected = [] } = useQuery(rejectedQuery);
  const waiting = useOutbox().filter((item) => item.type === 'capture');
  return rejected.filter(
    ({ visitId, planogramId }) =>
      !waiting.some(
        ({ capture, problem }) =>
          !problem?.refused && capture.visitId === visitId && capture.planogramId === planogramId,
      ),
  );
}
