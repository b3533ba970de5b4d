import type { Audit } from '@shelf-audit/core';
import { focusManager } from '@tanstack/react-query';
import { addDays, minutesToMilliseconds } from 'date-fns';
import { compact, range, uniq } from 'es-toolkit';
import { currentAccount } from '@/services/account';
import { api } from '@/services/api';
import { keys, queryClient } from '@/services/cache';
import { isOnline, onConnectivityChange } from '@/services/connectivity';
import { localDay } from '@/services/dates';
import { pictureQuery } from '@/services/pictures';
import { choicesQuery, historyQuery } from '../history';
import { dayQuery, rejectedQuery, visitQuery } from '../itinerary';

const DAYS_AHEAD = 3;
const RECENT_AUDITS = 10;
const staleTime = minutesToMilliseconds(10);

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
    yield queryClient.prefetchQuery({
      queryKey: keys.worklists,
      queryFn: () => api.listWorklists(),
      staleTime,
    });
  yield queryClient.prefetchQuery({ ...choicesQuery, staleTime });
  const history = historyQuery({});
  yield queryClient.prefetchInfiniteQuery({ ...history, staleTime });

  const rejected = queryClient.getQueryData(rejectedQuery.queryKey) ?? [];
  for (const { visitId } of rejected)
    yield queryClient.prefetchQuery({ ...visitQuery(visitId), staleTime });

  const tasks = queryClient.getQueryData(today.queryKey)?.flatMap((visit) => visit.tasks) ?? [];
  const recent =
    queryClient.getQueryData(history.queryKey)?.pages[0].items.slice(0, RECENT_AUDITS) ?? [];
  const auditIds = uniq([
    ...compact(tasks.map((task) => task.auditId)),
    ...[...rejected, ...recent].map(({ id }) => id),
  ]);
  for (const id of auditIds)
    yield queryClient.prefetchQuery({
      queryKey: keys.audits.one(id),
      queryFn: () => api.getAudit({ params: { id } }),
      staleTime,
    });
  for (const id of auditIds) {
    const photo = queryClient.getQueryData<Audit>(keys.audits.one(id))?.photo;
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
