import { QueryCache, QueryClient } from '@tanstack/react-query';
import { milliseconds } from 'date-fns';
import { toFailure } from '../api/failure';

export const KEEP_FOR_MS = milliseconds({ days: 14 });

export const queryClient = new QueryClient({
  queryCache: new QueryCache({
    onError(error, query) {
      if (toFailure(error).withdrawn) query.setState({ data: undefined, dataUpdatedAt: 0 });
    },
  }),
  defaultOptions: {
    queries: {
      staleTime: 15_000,
      gcTime: KEEP_FOR_MS,
      retry: (failures, error) => failures < 2 && toFailure(error).transient,
    },
    // Work that waits for a connection belongs in the outbox. A mutation fails at once instead.
    mutations: { networkMode: 'always' },
  },
});
