import type { ChatContext, GroupBy } from '@shelf-audit/core';

/** Query keys. A group's `all` invalidates the group. `persistence.ts` says which outlive a restart. */
export const keys = {
  visits: {
    all: ['visits'],
    days: ['visits', 'day'],
    day: (date: string) => ['visits', 'day', date] as const,
    one: (id: string) => ['visits', 'one', id] as const,
  },
  audits: {
    all: ['audits'],
    one: (id: string) => ['audits', 'one', id] as const,
    /** The history, the unsettled audits and the review queue. */
    lists: ['audits', 'list'],
    history: (filters: object) => ['audits', 'list', 'history', filters] as const,
    recent: ['audits', 'list', 'recent'],
    unsettled: ['audits', 'list', 'unsettled'],
    reviewQueue: (filters: object) => ['audits', 'list', 'review', filters] as const,
  },
  filterChoices: ['filter-choices'],
  worklists: ['worklists'],
  dashboard: {
    all: ['dashboard'],
    by: (groupBy: GroupBy, today: string) => ['dashboard', groupBy, today] as const,
  },
  chat: ({ contextType, contextId }: ChatContext) => ['chat', contextType, contextId] as const,
  skus: (search: string) => ['skus', search] as const,
  sampleShelves: (planogramId: string) => ['sample-shelves', planogramId] as const,
  picture: (path: string | null) => ['picture', path] as const,
} as const;
