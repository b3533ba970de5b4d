import { isRefused, type OutboxItem } from './item';

export const MAX_TRIES = 8;
const MINUTE_MS = 60_000;
const MAX_BACKOFF_MS = 30 * MINUTE_MS;

const backoffMs = (failedTries: number): number =>
  Math.min(MAX_BACKOFF_MS, 2 ** (failedTries - 1) * MINUTE_MS);

/** Whether `item` makes sense to the server only once `earlier` has arrived. */
export function follows(item: OutboxItem, earlier: OutboxItem): boolean {
  if (earlier.order >= item.order) return false;
  switch (item.type) {
    case 'capture':
      return item.capture.retakeOf === earlier.id;
    case 'submission':
      return item.auditId === earlier.id;
    case 'completion':
      return item.visitId === earlier.visitId;
    case 'deletion':
      return false;
  }
}

/** A refused item holds up nothing but its own submission, which has no meaning without it. */
export const isHeldUp = (item: OutboxItem, queue: OutboxItem[]): boolean =>
  queue.some((other) => follows(item, other) && (item.type === 'submission' || !isRefused(other)));

function waitMs(item: OutboxItem, now: number): number {
  const wait = (item.nextTryAt ?? now) - now;
  // No backoff is longer than this, so the clock was set back.
  return wait > MAX_BACKOFF_MS ? 0 : Math.max(0, wait);
}

/** The item to send next and how long until then: the oldest that is due, or else the soonest. */
export function nextUp(
  queue: OutboxItem[],
  now: number,
): { item: OutboxItem; waitMs: number } | undefined {
  let next: { item: OutboxItem; waitMs: number } | undefined;
  for (const item of queue) {
    const wait = waitMs(item, now);
    const sooner = !next || wait < next.waitMs;
    if (!sooner || item.syncState !== 'pending' || isHeldUp(item, queue)) continue;
    next = { item, waitMs: wait };
    if (wait === 0) break;
  }
  return next;
}

export function afterFailedTry(item: OutboxItem, message: string, now: number) {
  const retryCount = item.retryCount + 1;
  const spent = retryCount >= MAX_TRIES;
  return {
    syncState: spent ? 'error' : 'pending',
    retryCount,
    nextTryAt: spent ? null : now + backoffMs(retryCount),
    problem: { message, refused: false },
  } as const;
}
