export * from './actions';
export { QueueList } from './components/QueueList';
export { SyncBadge } from './components/SyncBadge';
export type { CaptureItem, OutboxItem } from './engine/item';
export type { CaptureDraft } from './engine/outbox';
export * from './hooks';
export { withoutSettled, withQueuedCaptures, withQueuedWork } from './queuedWork';
export { startOutbox, stopOutbox } from './runtime';
export { describeProgress, KINDS } from './wording';
