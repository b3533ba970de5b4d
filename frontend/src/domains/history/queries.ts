import { infiniteQueryOptions, queryOptions } from '@tanstack/react-query';
import { api } from '@/services/api';
import { keys } from '@/services/cache';
import { isFiltered, toQuery, type HistoryFilters } from './filters';

export function historyQuery(filters: HistoryFilters) {
  const query = toQuery(filters);
  return infiniteQueryOptions({
    queryKey: isFiltered(filters) ? keys.audits.history(query) : keys.audits.recent,
    queryFn: ({ pageParam, signal }) =>
      api.listAudits({ query: { ...query, cursor: pageParam ?? undefined } }, { signal }),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
  });
}

export const choicesQuery = queryOptions({
  queryKey: keys.filterChoices,
  queryFn: () => api.filterChoices(),
});
