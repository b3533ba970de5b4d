import type { Dashboard, GroupBy, User } from '@shelf-audit/core';
import { avg, count, eq, sql } from 'drizzle-orm';
import type { Db } from '../../db/connection';
import { stores, territories } from '../../db/schema';
import { shiftDay, weekOf, type Days } from './days';
import { countVisits, trendAudits } from './figures';

const TREND_DAYS = 30;

function trendByDate(db: Db, user: User, days: Days): Promise<Dashboard['points']> {
  const counted = trendAudits(db, user, days);
  return db
    .select({
      label: counted.day,
      compliancePct: avg(counted.compliancePct).mapWith(Number),
      audits: count(),
    })
    .from(counted)
    .groupBy(counted.day)
    .orderBy(counted.day);
}

/** Sums by store first, so that the join meets one row a store and not one an audit. */
function trendByPlace(
  db: Db,
  user: User,
  days: Days,
  groupBy: GroupBy,
): Promise<Dashboard['points']> {
  const counted = trendAudits(db, user, days);
  const byStore = db
    .select({
      storeId: counted.storeId,
      total: sql`sum(${counted.compliancePct})`.as('total'),
      audits: count().as('audit_count'),
    })
    .from(counted)
    .groupBy(counted.storeId)
    .as('by_store');
  const label = groupBy === 'chain' ? stores.chain : territories.name;
  return db
    .select({
      label,
      compliancePct: sql`sum(${byStore.total}) / sum(${byStore.audits})`.mapWith(Number),
      audits: sql`sum(${byStore.audits})`.mapWith(Number),
    })
    .from(byStore)
    .innerJoin(stores, eq(stores.id, byStore.storeId))
    .innerJoin(territories, eq(territories.id, stores.territoryId))
    .groupBy(label)
    .orderBy(label);
}

export async function loadDashboard(
  db: Db,
  user: User,
  groupBy: GroupBy,
  today: string,
): Promise<Dashboard> {
  const days = { from: shiftDay(today, 1 - TREND_DAYS), to: today };
  const week = weekOf(today);
  const [points, counts] = await Promise.all([
    groupBy === 'date' ? trendByDate(db, user, days) : trendByPlace(db, user, days, groupBy),
    countVisits(db, user, week),
  ]);
  return { groupBy, ...days, points, week: { ...week, ...counts } };
}
