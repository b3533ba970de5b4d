import type { Audit, AuditSummary } from '@shelf-audit/core';
import { focusManager } from '@tanstack/react-query';
import { addDays, minutesToMilliseconds } from 'date-fns';
import { isEqual, pick, range } from 'es-toolkit';
import { currentAccount } from '@/services/account';
import { api } from '@/services/api';
import { keys, queryClient } from '@/services/cache';
import { isOnline, onConnectivityChange } from '@/services/connectivity';
import { localDay } from '@/services/dates';
import { pictureQuery } from '@/services/pictures';
import { worklistsQuery } from '../dataset';
import { choicesQuery, historyQuery } from '../history';
import { dayQuery, rejectedQuery, visitQuery } from '../itinerary';

const DAYS_AHEAD = 3;
const RECENT_AUDITS = 10;
const staleTime = minutesToMilliseconds(10);

const cachedAudit = (id: string) => queryClient.getQueryData<Audit>(keys.audits.one(id));

/** Saves mobile data: an audit is fetched again only when its row in a list has changed. */
function isCachedAsListed(summary: AuditSummary): boolean {
  const cached = cachedAudit(summary.id);
  return !!cached && isEqual(pick(cached, Object.keys(summary) as (keyof AuditSummary)[]), summary);
}

const prefetchAudit = (id: string) =>
  queryClient.prefetchQuery({
    queryKey: keys.audits.one(id),
    queryFn: () => api.getAudit({ params: { id } }),
  });

/** One request at a time, most needed first, so that the screen in use keeps the connection. */
async function* prefetchSteps() {
  const today = dayQuery(localDay());
  yield queryClient.prefetchQuery({ ...today, staleTime });
  yield queryClient.prefetchQuery({ ...rejectedQuery, staleTime });
  for (const days of range(1, DAYS_AHEAD + 1))
    yield queryClient.prefetchQuery({
      ...dayQuery(localDay(addDays(new Date(), days))),
      staleTime,
    });
  if (currentAccount()?.user.datasetEnabled)
    yield queryClient.prefetchQuery({ ...worklistsQuery, staleTime });
  yield queryClient.prefetchQuery({ ...choicesQuery, staleTime });
  const history = historyQuery({});
  yield queryClient.prefetchInfiniteQuery({ ...history, staleTime });

  const rejected = queryClient.getQueryData(rejectedQuery.queryKey) ?? [];
  for (const { visitId } of rejected)
    yield queryClient.prefetchQuery({ ...visitQuery(visitId), staleTime });

  const todays = queryClient.getQueryData(today.queryKey)?.map(({ id }) => id) ?? [];
  const recent = (queryClient.getQueryData(history.queryKey)?.pages[0].items ?? []).filter(
    ({ visitId }, index) => index < RECENT_AUDITS || todays.includes(visitId),
  );
  const audits = [...recent, ...rejected];
  for (const summary of audits) if (!isCachedAsListed(summary)) yield prefetchAudit(summary.id);
  for (const { id } of audits) {
    const photo = cachedAudit(id)?.photo;
    if (photo) yield queryClient.prefetchQuery(pictureQuery(photo.previewUrl));
  }
}

/** Loads the coming days and recent audits now, on reconnecting and on each return to the app. */
export function keepReadyForOffline(): () => void {
  let stopped = false;
  let running = false;

  async function prefetch() {
    if (running || !isOnline()) return;
    running = true;
    const steps = prefetchSteps();
    while (!stopped && !(await steps.next()).done);
    running = false;
  }

  void prefetch();
  const subscriptions = [
    onConnectivityChange(() => void prefetch()),
    focusManager.subscribe((focused) => focused && void prefetch()),
  ];
  return () => {
    stopped = true;
    subscriptions.forEach((unsubscribe) => unsubscribe());
  };
}
