import { countOf } from '@shelf-audit/core';
import { and, eq, inArray, type SQL } from 'drizzle-orm';
import { format, parseISO } from 'date-fns';
import { compact } from 'es-toolkit';
import { stores, users, visits } from '../../../db/schema';
import { countVisits, visitsIn, type VisitCounts } from '../../dashboard/figures';
import { visitStatus } from '../../visit-status';
import { describeFocus, visitsOf, type Focus } from '../focus';
import { describePeriod, whole, type Period } from '../understanding/periods';
import { addsSubject, answerEach, bullets, type Asking } from './asking';

const LISTED = 8;

const leftOf = ({ total, completed, missed }: VisitCounts) => total - completed - missed;

async function listOpenVisits(
  { db, user }: Asking,
  period: Period,
  narrowing?: SQL,
): Promise<string[]> {
  const open = await db
    .select({
      date: visits.date,
      store: stores.name,
      status: visits.status,
      userId: users.id,
      rep: users.name,
    })
    .from(visits)
    .innerJoin(stores, eq(stores.id, visits.storeId))
    .innerJoin(users, eq(users.id, visits.userId))
    .where(
      and(visitsIn(user, period), narrowing, inArray(visitStatus(), ['planned', 'in_progress'])),
    )
    .orderBy(visits.date, visits.order, stores.name)
    .limit(LISTED);
  return open.map(({ date, store, status, userId, rep }) => {
    const day = period.from === period.to ? '' : `${format(parseISO(date), 'EEE d MMM')}: `;
    const notes = compact([userId !== user.id && rep, status === 'in_progress' && 'in progress']);
    return `${day}${store}${notes.length > 0 ? ` (${notes.join(', ')})` : ''}`;
  });
}

async function describeVisits(asking: Asking, period: Period, focus?: Focus): Promise<string> {
  const { db, user, reading, subject, today } = asking;
  const own = eq(visits.userId, user.id);
  // A supervisor with no visits of their own means the team's.
  const forTeam =
    user.role === 'supervisor' &&
    reading.whose !== 'own' &&
    (reading.whose === 'team' ||
      focus?.kind === 'rep' ||
      (await countVisits(db, user, period, own)).total === 0);
  const narrowing = and(forTeam ? undefined : own, focus && visitsOf(focus));
  const counts = await countVisits(db, user, period, narrowing);

  const left = leftOf(counts);
  const isOver = period.to < today && left === 0;
  const has = forTeam ? `Your team ${isOver ? 'had' : 'has'}` : `You ${isOver ? 'had' : 'have'}`;
  const scope = compact([focus && describeFocus(focus), describePeriod(period, today)]).join(' ');
  if (counts.total === 0) return `${has} no visits scheduled ${scope}.`;
  if (isOver)
    return `${has} ${countOf(counts.total, 'visit')} ${scope}: ${counts.completed} completed, ${counts.missed} missed.`;

  const missed = counts.missed > 0 ? `, ${counts.missed} missed` : '';
  const progress =
    left < counts.total && `${counts.completed} of ${counts.total} completed${missed}.`;
  if (left === 0) return `${has} no visits left ${scope}. ${progress}`;

  const onScreen =
    addsSubject(asking) &&
    subject.contextType === 'program' &&
    leftOf(await countVisits(db, user, period, and(narrowing, visitsOf(subject.focus))));
  return compact([
    `${has} ${countOf(left, 'visit')} left ${scope}:${bullets(await listOpenVisits(asking, period, narrowing), left)}`,
    onScreen !== false && `${subject.name} is a task in ${onScreen} of them.`,
    progress,
  ]).join('\n');
}

export const remainingVisits = (asking: Asking): Promise<string> =>
  answerEach(
    asking,
    whole(asking.reading.reach === 'here' ? 'week' : 'day', asking.today),
    describeVisits,
  );
