import type { User } from '@shelf-audit/core';
import {
  and,
  between,
  count,
  desc,
  eq,
  inArray,
  isNull,
  notInArray,
  sql,
  type SQL,
} from 'drizzle-orm';
import { audits, stores, visits } from '../../db/schema';
import type { Db } from '../../db/connection';
import { supervisedDistributorIds, visibleVisits } from '../permissions';
import { visitStatus } from '../visit-status';
import { dayIn, type Days } from './days';

/**
 * The audits that trends count and the user may see, as a subquery. It is `visibleAudits` in two
 * halves, because an `or` would keep a supervisor's many rows from being read off the index alone.
 */
export function trendAudits(db: Db, user: User, { from, to }: Days, narrowing?: SQL) {
  const supervised = supervisedDistributorIds(user);
  const { day, storeId, planogramId, verdict, compliancePct } = audits;
  const half = (grounds?: SQL) =>
    db
      .select({ day, storeId, planogramId, verdict, compliancePct })
      .from(audits)
      .where(and(sql`${audits.inTrend}`, between(day, from, to), grounds, narrowing));
  return half(inArray(audits.distributorId, supervised))
    .unionAll(half(and(eq(audits.userId, user.id), notInArray(audits.distributorId, supervised))))
    .as('counted');
}

export const visitsIn = (user: User, { from, to }: Days): SQL =>
  and(visibleVisits(user), isNull(visits.archivedAt), between(visits.date, from, to))!;

export const countWhere = (condition: SQL): SQL<number> =>
  sql`count(*) filter (where ${condition})`.mapWith(Number);

export interface VisitCounts {
  total: number;
  completed: number;
  missed: number;
}

export async function countVisits(
  db: Db,
  user: User,
  days: Days,
  narrowing?: SQL,
): Promise<VisitCounts> {
  const [counts] = await db
    .select({
      total: count(),
      completed: countWhere(eq(visits.status, 'completed')),
      missed: countWhere(eq(visitStatus(), 'missed')),
    })
    .from(visits)
    .innerJoin(stores, eq(stores.id, visits.storeId))
    .where(and(visitsIn(user, days), narrowing));
  return counts;
}

/** For a caller who does not say what day it is: the date at the store of their latest visit. */
export async function likelyToday(db: Db, user: User): Promise<string> {
  const [latest] = await db
    .select({ timeZone: stores.timeZone })
    .from(visits)
    .innerJoin(stores, eq(stores.id, visits.storeId))
    .where(eq(visits.userId, user.id))
    .orderBy(desc(visits.date))
    .limit(1);
  return dayIn(latest?.timeZone ?? Intl.DateTimeFormat().resolvedOptions().timeZone, new Date());
}
