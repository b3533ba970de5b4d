import type { AuditPage, AuditSummary } from '@shelf-audit/core';
import { useInfiniteQuery, type InfiniteData } from '@tanstack/react-query';
import { queryClient } from '@/services/cache';
import { useOutbox, type CaptureItem } from '../outbox';
import { matches, type HistoryFilters } from './filters';
import { historyQuery } from './queries';

export type HistoryEntry = { id: string } & ({ audit: AuditSummary } | { waiting: CaptureItem });

const auditsOf = (data: InfiniteData<AuditPage> | undefined) =>
  data?.pages.flatMap((page) => page.items);

/** Captures still on the phone, then the server's audits, each newest first. */
export function useHistory(filters: HistoryFilters) {
  const query = useInfiniteQuery(historyQuery(filters));

  // Offline, a filter that was never used before still narrows the audits that are saved.
  const saved = query.isPaused
    ? auditsOf(queryClient.getQueryData(historyQuery({}).queryKey))?.filter((audit) =>
        matches(filters, audit),
      )
    : undefined;
  const audits = auditsOf(query.data) ?? saved;

  const waiting = useOutbox()
    .filter((item) => item.type === 'capture')
    .filter(({ capture }) => capture.worklistId === null)
    .filter(({ capture, subtitle }) =>
      matches(filters, {
        capturedAt: capture.capturedAt,
        verdict: null,
        store: { name: subtitle },
      }),
    )
    .reverse();

  const entries: HistoryEntry[] = [
    ...waiting.map((item) => ({ id: item.id, waiting: item })),
    ...(audits ?? [])
      .filter(({ id }) => !waiting.some((item) => item.id === id))
      .map((audit) => ({ id: audit.id, audit })),
  ];
  return { query, audits, entries };
}
