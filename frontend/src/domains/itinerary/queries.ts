import { wasSubmitted, type Visit } from '@shelf-audit/core';
import { queryOptions } from '@tanstack/react-query';
import { api, toFailure } from '@/services/api';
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

function findInDays(id: string) {
  for (const [key, visits] of queryClient.getQueriesData<Visit[]>({ queryKey: keys.visits.days })) {
    const visit = visits?.find((visit) => visit.id === id);
    if (visit) return { visit, updatedAt: queryClient.getQueryState(key)?.dataUpdatedAt };
  }
}

function dropFromDays(id: string): void {
  queryClient.setQueriesData<Visit[]>({ queryKey: keys.visits.days }, (visits) =>
    visits?.filter((visit) => visit.id !== id),
  );
}

/** Starts from the copy in a cached day, so a visit that was never opened still opens offline. */
export const visitQuery = (id: string) =>
  queryOptions({
    queryKey: keys.visits.one(id),
    queryFn: ({ signal }) =>
      api.getVisit({ params: { id } }, { signal }).catch((error: unknown) => {
        if (toFailure(error).withdrawn) dropFromDays(id);
        throw error;
      }),
    initialData: () => findInDays(id)?.visit,
    initialDataUpdatedAt: () => findInDays(id)?.updatedAt,
    refetchOnMount: 'always',
  });

/** Rejected audits, and those of the newest that are not submitted, unless they were retaken. */
export const unsettledQuery = queryOptions({
  queryKey: keys.audits.unsettled,
  async queryFn({ signal }) {
    const [rejected, newest] = await Promise.all([
      api.listAudits({ query: { status: 'rejected', limit: 100 } }, { signal }),
      api.listAudits({ query: {} }, { signal }),
    ]);
    const unsubmitted = newest.items.filter(({ status }) => !wasSubmitted(status));
    return [...rejected.items, ...unsubmitted].filter((audit) => audit.replacedBy === null);
  },
});
