import type { Named, RequestOf, Verdict } from '@shelf-audit/core';

export interface QueueFilters {
  distributors: Named[];
  territory?: Named;
  verdict?: Verdict;
}

export const NO_FILTERS: QueueFilters = { distributors: [] };

export const isFiltered = ({ distributors, territory, verdict }: QueueFilters): boolean =>
  distributors.length > 0 || !!territory || !!verdict;

/** Sorted, so that one choice of distributors is one cache entry whatever order it was made in. */
export const toQuery = (filters: QueueFilters): RequestOf<'reviewQueue'>['query'] => ({
  distributorIds:
    filters.distributors
      .map(({ id }) => id)
      .sort()
      .join(',') || undefined,
  territoryId: filters.territory?.id,
  verdict: filters.verdict,
});
