import { countOf, formatPct } from '@shelf-audit/core';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import { compact } from 'es-toolkit';
import { audits } from '../../../db/schema';
import { countWhere, trendAudits } from '../../dashboard/figures';
import { auditsOf, describeFocus, type Focus } from '../focus';
import { describePeriod, whole, type Period } from '../understanding/periods';
import { addsSubject, answerEach, type Asking } from './asking';

const isForTeam = ({ user, reading }: Asking) =>
  user.role === 'supervisor' && reading.whose !== 'own';

/** The figures of all the audits, and of those of the store or program on screen, in one pass. */
async function measure(asking: Asking, period: Period, focus?: Focus) {
  const { db, user, subject } = asking;
  const own = isForTeam(asking) ? undefined : eq(audits.userId, user.id);
  const counted = trendAudits(db, user, period, and(own, focus && auditsOf(db, focus)));
  const figuresOf = (part: SQL) => ({
    total: countWhere(part),
    passed: countWhere(and(part, eq(counted.verdict, 'pass'))!),
    average: sql`avg(${counted.compliancePct}) filter (where ${part})`.mapWith(Number),
  });
  const shown = subject.focus.kind === 'program' ? counted.planogramId : counted.storeId;
  const [row] = await db
    .select({ figures: figuresOf(sql`true`), onScreen: figuresOf(eq(shown, subject.focus.id)) })
    .from(counted);
  return row;
}

const describeFigures = ({
  average,
  total,
  passed,
}: Record<'average' | 'total' | 'passed', number>) =>
  `${formatPct(average)}, from ${countOf(total, 'audit')} (${passed} passed)`;

async function describeAverage(asking: Asking, period: Period, focus?: Focus): Promise<string> {
  const { subject, today } = asking;
  const { figures, onScreen } = await measure(asking, period, focus);
  const scope = compact([focus && describeFocus(focus), describePeriod(period, today)]).join(' ');
  if (figures.total === 0)
    return `I have no data for that: there are no scored audits ${scope} in your records.`;

  const whose = isForTeam(asking) ? "Your team's" : 'Your';
  const answer = `${whose} average compliance ${scope} ${period.to < today ? 'was' : 'is'} ${describeFigures(figures)}.`;
  if (!addsSubject(asking) || onScreen.total === figures.total) return answer;
  return `${answer}\n${subject.focus.name}: ${onScreen.total > 0 ? describeFigures(onScreen) : 'no scored audits'}.`;
}

export const complianceAverage = (asking: Asking): Promise<string> =>
  answerEach(asking, whole('week', asking.today), describeAverage);
