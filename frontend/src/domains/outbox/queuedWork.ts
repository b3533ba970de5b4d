import type { AuditSummary, Task, Visit, Worklist } from '@shelf-audit/core';
import {
  completionId,
  deletionId,
  isCapture,
  isRefused,
  submissionId,
  type CaptureItem,
  type OutboxItem,
} from './engine/item';

const acceptable = (items: OutboxItem[]) => items.filter((item) => !isRefused(item));

function withCaptures(task: Task, captures: CaptureItem[]): Task {
  const latest = captures
    .filter(({ capture }) =>
      task.type === 'audit'
        ? capture.planogramId === task.planogramId
        : capture.worklistId === task.worklistId,
    )
    .at(-1);
  if (!latest) return task;
  return { ...task, done: true, auditId: task.type === 'audit' ? latest.id : null };
}

/** The visit as it will be once the queued items have reached the server. */
export function withQueuedWork(visit: Visit, items: OutboxItem[]): Visit {
  const work = acceptable(items).filter((item) => item.visitId === visit.id);
  if (work.length === 0) return visit;

  const captures = work.filter(isCapture);
  const started = visit.status === 'planned' && captures.length > 0;
  const completed = work.some((item) => item.id === completionId(visit.id));
  return {
    ...visit,
    status: completed ? 'completed' : started ? 'in_progress' : visit.status,
    tasks: visit.tasks.map((task) => withCaptures(task, captures)),
  };
}

/** Leaves out the audits that a queued item retakes, submits or deletes. */
export function withoutSettled(audits: AuditSummary[], items: OutboxItem[]): AuditSummary[] {
  const settles = (item: OutboxItem, { id, visitId, planogramId, status }: AuditSummary) =>
    isCapture(item)
      ? item.visitId === visitId && item.capture.planogramId === planogramId
      : item.id === deletionId(id) ||
        (status === 'done' && [submissionId(id), completionId(visitId)].includes(item.id));
  const work = acceptable(items);
  return audits.filter((audit) => !work.some((item) => settles(item, audit)));
}

/** Adds each queued capture to its SKU's count, unless the server has counted it already. */
export function withQueuedCaptures(worklist: Worklist, items: OutboxItem[]): Worklist {
  const captures = acceptable(items)
    .filter(isCapture)
    .filter(({ capture }) => capture.worklistId === worklist.id);
  return {
    ...worklist,
    items: worklist.items.map((target) => {
      const uncounted = captures
        .filter(
          ({ id, capture }) => capture.skuId === target.skuId && !target.ownCaptureIds.includes(id),
        )
        .map(({ id }) => id);
      return {
        ...target,
        capturedCount: target.capturedCount + uncounted.length,
        ownCaptureIds: [...target.ownCaptureIds, ...uncounted],
      };
    }),
  };
}
