import type { Visit } from '@shelf-audit/core';
import { queryOptions } from '@tanstack/react-query';
import { api } from '@/services/api';
import { keys, queryClient } from '@/services/cache';

export const dayQuery = (date: string) =>
  queryOptions({
    queryKey: keys.visits.day(date),
    async queryFn({ signal }) {
      const visits = await api.listVisits({ query: { date } }, { signal });
      // A visit that was opened before must not be older than the list that leads to it.
      for (const visit of visits)
        queryClient.setQueryData<Visit>(keys.visits.one(visit.id), (opened) => opened && visit);
      return visits;
    },
  });

/** Starts from the copy in a cached day, so a visit that was never opened still opens offline. */
export const visitQuery = (id: string) =>
  queryOptions({
    queryKey: keys.visits.one(id),
    queryFn: ({ signal }) => api.getVisit({ params: { id } }, { signal }),
    initialData() {
      if (queryClient.getQueryState(keys.visits.one(id))?.error) return undefined;
      return queryClient
        .getQueriesData<Visit[]>({ queryKey: keys.visits.days })
        .flatMap(([, visits]) => visits ?? [])
        .find((visit) => visit.id === id);
    },
    initialDataUpdatedAt: () => Date.now() - 60_000,
  });

/** Rejected audits that have not been retaken. */
export const rejectedQuery = queryOptions({
  queryKey: keys.audits.rejected,
  async queryFn({ signal }) {
    const { items } = await api.listAudits(
      { query: { status: 'rejected', limit: 100 } },
      { signal },
    );
    return items.filter((audit) => audit.replacedBy === null);
  },
});
