import type { Worklist } from '@shelf-audit/core';
import { queryOptions, useQuery } from '@tanstack/react-query';
import { useOutbox, withQueuedCaptures } from '@/domains/outbox';
import { api } from '@/services/api';
import { keys } from '@/services/cache';

/** Colleagues work on the same lists, so an open one is kept current. */
const REFRESH_MS = 30_000;

export const worklistsQuery = queryOptions({
  queryKey: keys.worklists,
  queryFn: ({ signal }) => api.listWorklists({}, { signal }),
});

/** Counts include the captures that wait in the outbox. Its data is null if there is no such list. */
export function useWorklist(id: string) {
  const items = useOutbox();
  return useQuery({
    ...worklistsQuery,
    refetchInterval: REFRESH_MS,
    select(worklists): Worklist | null {
      const worklist = worklists.find((each) => each.id === id);
      return worklist ? withQueuedCaptures(worklist, items) : null;
    },
  });
}
