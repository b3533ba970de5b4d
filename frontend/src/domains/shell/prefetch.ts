import type { Audit, AuditSummary } from '@shelf-audit/core';
import { focusManager } from '@tanstack/react-query';
import { addDays, minutesToMilliseconds } from 'date-fns';
import { compact, isEqual, pick, range, uniq } from 'es-toolkit';
import { currentAccount } from '@/services/account';
import { api } from '@/services/api';
import { keys, queryClient } from '@/services/cache';
import { isOnline, onConnectivityChange } from '@/services/connectivity';
import { localDay } from '@/services/dates';
import { pictureQuery } from '@/services/pictures';
import { worklistsQuery } from '../dataset';
import { choicesQuery, historyQuery } from '../history';
import { dayQuery, unsettledQuery, visitQuery } from '../itinerary';

const DAYS_AHEAD = 3;
const RECENT_AUDITS = 10;
const PACK_PICTURES = 500;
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
  const days = range(DAYS_AHEAD + 1).map((ahead) => dayQuery(localDay(addDays(new Date(), ahead))));
  const [today, ...later] = days;
  yield queryClient.prefetchQuery({ ...today, staleTime });
  yield queryClient.prefetchQuery({ ...unsettledQuery, staleTime });
  for (const day of later) yield queryClient.prefetchQuery({ ...day, staleTime });
  if (currentAccount()?.user.datasetEnabled)
    yield queryClient.prefetchQuery({ ...worklistsQuery, staleTime });
  yield queryClient.prefetchQuery({ ...choicesQuery, staleTime });
  const history = historyQuery({});
  yield queryClient.prefetchInfiniteQuery({ ...history, staleTime });

  const unsettled = queryClient.getQueryData(unsettledQuery.queryKey) ?? [];
  for (const { visitId } of unsettled)
    yield queryClient.prefetchQuery({ ...visitQuery(visitId), staleTime });

  const todays = queryClient.getQueryData(today.queryKey)?.map(({ id }) => id) ?? [];
  const recent = (queryClient.getQueryData(history.queryKey)?.pages[0].items ?? []).filter(
    ({ visitId }, index) => index < RECENT_AUDITS || todays.includes(visitId),
  );
  const audits = [...recent, ...unsettled];
  for (const summary of audits) if (!isCachedAsListed(summary)) yield prefetchAudit(summary.id);
  for (const { id } of audits) {
    const photo = cachedAudit(id)?.photo;
    if (photo) yield queryClient.prefetchQuery(pictureQuery(photo.previewUrl));
  }

  const visits = days.flatMap(({ queryKey }) => queryClient.getQueryData(queryKey) ?? []);
  const worklists = queryClient.getQueryData(worklistsQuery.queryKey) ?? [];
  const skus = [
    ...visits.flatMap((visit) => visit.skus),
    ...worklists.flatMap(({ items }) => items.map(({ sku }) => sku)),
  ];
  for (const path of uniq(compact(skus.map((sku) => sku.refImageUrl))).slice(0, PACK_PICTURES))
    yield queryClient.prefetchQuery(pictureQuery(path));
}

/** Loads the coming days and recent audits now, on reconnecting and on each return to the app. */
export function keepReadyForOffline(): () => void {
  let stopped = false;
  let running = false;

  async function prefetch() {
    if (running || !isOnline()) return;
    running = true;
    const steps = prefetchSteps();
    while (!stopped && isOnline() && !(await steps.next()).done);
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
