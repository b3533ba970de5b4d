import type { AuditSummary, Visit, Worklist } from '@shelf-audit/core';
import { keys, queryClient } from '@/services/cache';
import type { OutboxItem } from './engine/item';
import { withoutSettled, withQueuedCaptures, withQueuedWork } from './queuedWork';

/**
 * Writes a synced item into the cached records before they are fetched again. If the network
 * dropped just now, a task would otherwise look undone until it came back.
 */
export function handOverToCache(item: OutboxItem): void {
  const update = (visit: Visit) => withQueuedWork(visit, [item]);
  if (item.visitId) {
    queryClient.setQueriesData<Visit[]>({ queryKey: keys.visits.days }, (day) => day?.map(update));
    queryClient.setQueryData<Visit>(
      keys.visits.one(item.visitId),
      (visit) => visit && update(visit),
    );
  }
  queryClient.setQueryData<Worklist[]>(keys.worklists, (worklists) =>
    worklists?.map((worklist) => withQueuedCaptures(worklist, [item])),
  );
  queryClient.setQueryData<AuditSummary[]>(
    keys.audits.unsettled,
    (audits) => audits && withoutSettled(audits, [item]),
  );

  const forDataset = item.type === 'capture' && item.capture.worklistId !== null;
  const changed = forDataset ? [keys.worklists] : [keys.audits.all, keys.dashboard.all];
  for (const queryKey of [keys.visits.all, ...changed])
    void queryClient.invalidateQueries({ queryKey });
}
