import { countOf, formatPct, indexSkus, isAwaitingAnalysis, skuName } from '@shelf-audit/core';
import { and, between, desc, eq, isNull, or, type SQL } from 'drizzle-orm';
import { compact } from 'es-toolkit';
import { auditFindings, audits, stores } from '../../../db/schema';
import { shiftDay } from '../../dashboard/days';
import { visibleAudits } from '../../permissions';
import { auditsOf, describeFocus, type Focus } from '../focus';
import { describePeriod, trailing, whole, type Period } from '../understanding/periods';
import { answerEach, askedFocuses, bullets, type Asking } from './asking';

const LISTED = 20;
const RECENT_DAYS = 90;
const MAX_OF_A_VISIT = 5;

const FAULTED = or(
  eq(audits.verdict, 'fail'),
  eq(audits.status, 'failed'),
  eq(audits.status, 'rejected'),
);

/** The newest audits that match, among those that the user may see. */
async function findAudits({ db, user }: Asking, condition: SQL | undefined, limit = 1) {
  const newest = db
    .select({ id: audits.id })
    .from(audits)
    .where(and(visibleAudits(user), condition))
    .orderBy(desc(audits.day), desc(audits.capturedAt))
    .limit(limit)
    .as('newest');
  return db
    .select({
      audit: audits,
      store: stores.name,
      score: auditFindings.score,
      skus: auditFindings.skus,
    })
    .from(newest)
    .innerJoin(audits, eq(audits.id, newest.id))
    .innerJoin(stores, eq(stores.id, audits.storeId))
    .leftJoin(auditFindings, eq(auditFindings.auditId, audits.id))
    .orderBy(desc(audits.capturedAt));
}

type Found = Awaited<ReturnType<typeof findAudits>>[number];

function explain({ audit, score, skus }: Found, title: string): string {
  if (isAwaitingAnalysis(audit.status))
    return `${title} has no result yet. Ask again when it is analysed.`;
  if (!score)
    return `${title} has no verdict, because the photo could not be analysed: ${audit.failureReason}`;

  const names = indexSkus(skus ?? []);
  const lacking = score.lines.filter(({ status }) => status === 'missing' || status === 'short');
  const list = bullets(
    lacking
      .slice(0, LISTED)
      .map(
        ({ skuId, status, found, expected }) =>
          `${skuName(names, skuId)} is ${status}: ${found} of ${countOf(expected, 'facing')}`,
      ),
    lacking.length,
  );
  const compliance = formatPct(score.compliancePct, audit.passThreshold);
  const needed = `the ${audit.passThreshold}% needed`;
  const verdict =
    score.verdict === 'pass'
      ? `${title} passed, with ${compliance} compliance. ${list ? 'Still to top up:' : 'Nothing is missing or short.'}`
      : score.compliancePct < audit.passThreshold
        ? `${title} failed: compliance is ${compliance}, below ${needed}.`
        : `${title} failed. Compliance of ${compliance} meets ${needed}, but no product may be missing.`;
  return compact([
    verdict + list,
    audit.status === 'rejected' && `The reviewer rejected it: ${audit.rejectReason}`,
  ]).join('\n');
}

const titleOf = ({ audit, store }: Found, today: string) =>
  `${audit.planogramName} at ${store} ${describePeriod(whole('day', audit.day), today)}`;

async function explainLatest(asking: Asking, period: Period, asked?: Focus): Promise<string> {
  const { db, subject, reading, today } = asking;
  const focus = asked ?? (reading.reach === 'everywhere' ? undefined : subject.focus);
  const within = and(between(audits.day, period.from, period.to), focus && auditsOf(db, focus));
  const [[latest], [faulted]] = await Promise.all([
    findAudits(asking, within),
    findAudits(asking, and(within, FAULTED)),
  ]);

  const when =
    reading.periods.length > 0 ? describePeriod(period, today) : `in the last ${RECENT_DAYS} days`;
  const scope = compact([focus && describeFocus(focus), when]).join(' ');
  if (!latest) return `I have no data for that: there are no audits ${scope} in your records.`;
  const newest = explain(latest, titleOf(latest, today));
  if (!faulted) return `No audit failed ${scope}. The latest: ${newest}`;
  if (faulted.audit.id === latest.audit.id) return newest;
  return `${explain(faulted, titleOf(faulted, today))}\n\nSince then: ${newest}`;
}

/** Explains what is on screen, unless the question points to another time or place. */
export async function auditReasons(asking: Asking): Promise<string> {
  const { subject, reading, today } = asking;
  // Up to tomorrow, as the store's date may be ahead of the asker's.
  const recently = trailing(shiftDay(today, 1), 'day', RECENT_DAYS);
  const pointsElsewhere = reading.periods.length > 0 || reading.reach === 'everywhere';
  const here = askedFocuses(asking).every(({ id }) => id === subject.focus.id);

  if (subject.contextType === 'audit') {
    const [open] = await findAudits(asking, eq(audits.id, subject.contextId));
    const { day, planogramId } = open.audit;
    const isThisOne =
      reading.periods.every(({ from, to }) => from <= day && day <= to) &&
      reading.focuses.every(({ id }) => id === subject.focus.id || id === planogramId);
    if (isThisOne) return explain(open, 'This audit');
  }
  if (subject.contextType === 'visit' && here && !pointsElsewhere) {
    const current = and(eq(audits.visitId, subject.contextId), isNull(audits.replacedBy));
    const found = await findAudits(asking, current, MAX_OF_A_VISIT);
    if (found.length > 0)
      return found.map((each) => explain(each, each.audit.planogramName)).join('\n\n');
    return `This visit has no audit yet.\n${await explainLatest(asking, recently)}`;
  }
  return answerEach(asking, recently, explainLatest);
}
