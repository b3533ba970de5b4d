import { countOf, formatPct } from '@shelf-audit/core';
import { and, avg, count, eq } from 'drizzle-orm';
import { compact } from 'es-toolkit';
import { audits } from '../../../db/schema';
import { countWhere, trendAudits } from '../../dashboard/figures';
import { auditsOf, describeFocus, type Focus } from '../focus';
import { describePeriod, whole, type Period } from '../understanding/periods';
import { addsSubject, answerEach, type Asking } from './asking';

const isForTeam = ({ user, reading }: Asking) =>
  user.role === 'supervisor' && reading.whose !== 'own';

async function measure(asking: Asking, period: Period, focus?: Focus) {
  const { db, user } = asking;
  const own = isForTeam(asking) ? undefined : eq(audits.userId, user.id);
  const counted = trendAudits(db, user, period, and(own, focus && auditsOf(db, focus)));
  const [figures] = await db
    .select({
      average: avg(counted.compliancePct).mapWith(Number),
      total: count(),
      passed: countWhere(eq(counted.verdict, 'pass')),
    })
    .from(counted);
  return figures;
}

const describeFigures = ({ average, total, passed }: Awaited<ReturnType<typeof measure>>) =>
  `${formatPct(average)}, from ${countOf(total, 'audit')} (${passed} passed)`;

async function describeAverage(asking: Asking, period: Period, focus?: Focus): Promise<string> {
  const { subject, today } = asking;
  const [figures, onScreen] = await Promise.all([
    measure(asking, period, focus),
    addsSubject(asking) && measure(asking, period, subject.focus),
  ]);
  const scope = compact([focus && describeFocus(focus), describePeriod(period, today)]).join(' ');
  if (figures.total === 0)
    return `I have no data for that: there are no scored audits ${scope} in your records.`;

  const whose = isForTeam(asking) ? "Your team's" : 'Your';
  const answer = `${whose} average compliance ${scope} ${period.to < today ? 'was' : 'is'} ${describeFigures(figures)}.`;
  if (!onScreen || onScreen.total === figures.total) return answer;
  return `${answer}\n${subject.focus.name}: ${onScreen.total > 0 ? describeFigures(onScreen) : 'no scored audits'}.`;
}

export const complianceAverage = (asking: Asking): Promise<string> =>
  answerEach(asking, whole('week', asking.today), describeAverage);
