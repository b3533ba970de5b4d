import type { VisitStatus } from '@shelf-audit/core';
import { sql, type SQL } from 'drizzle-orm';
import { stores, visits } from '../db/schema';

/** On `visits` joined with `stores`. A planned visit is missed once its day is over at the store. */
export const visitStatus = (now = new Date()): SQL<VisitStatus> => sql`case
  when ${visits.status} = 'planned'
    and ${visits.date} < (${now.toISOString()}::timestamptz at time zone ${stores.timeZone})::date
  then 'missed' else ${visits.status} end`;
