import { poolPoints, type Dashboard, type GroupBy, type User } from '@shelf-audit/core';
import { avg, count, eq, sql } from 'drizzle-orm';
import { uniq } from 'es-toolkit';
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

async function trendByPlace(
  db: Db,
  user: User,
  days: Days,
  groupBy: GroupBy,
): Promise<Dashboard['points']> {
  const counted = trendAudits(db, user, days);
  const firstMonday = weekOf(days.from).from;
  // Sums by store first, so that the join meets a few rows a store and not one an audit.
  const byStore = db
    .select({
      storeId: counted.storeId,
      week: sql<number>`(${counted.day} - ${firstMonday}::date) / 7`.as('week'),
      total: sql`sum(${counted.compliancePct})`.as('total'),
      audits: count().as('audit_count'),
    })
    .from(counted)
    .groupBy(counted.storeId, sql`week`)
    .as('by_store');
  const place = groupBy === 'chain' ? stores.chain : territories.name;
  const rows = await db
    .select({
      place,
      week: byStore.week,
      compliancePct: sql`sum(${byStore.total}) / sum(${byStore.audits})`.mapWith(Number),
      audits: sql`sum(${byStore.audits})`.mapWith(Number),
    })
    .from(byStore)
    .innerJoin(stores, eq(stores.id, byStore.storeId))
    .innerJoin(territories, eq(territories.id, stores.territoryId))
    .groupBy(place, byStore.week)
    .orderBy(place, byStore.week);
  return uniq(rows.map((row) => row.place)).map((label) => {
    const weeks = rows
      .filter((row) => row.place === label)
      .map(({ week, compliancePct, audits }) => ({
        label: shiftDay(firstMonday, 7 * week),
        compliancePct,
        audits,
      }));
    return { label, ...poolPoints(weeks), weeks };
  });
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
