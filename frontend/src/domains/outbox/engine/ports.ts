import type { Capture, NewCapture, Receipt } from '@shelf-audit/core';
import type { CaptureItem, OutboxItem } from './item';

export interface Storage {
  /** The values of all keys that begin with `prefix`. */
  list(prefix: string): Promise<string[]>;
  set(key: string, value: string): Promise<void>;
  remove(key: string): Promise<void>;
}

export interface Files {
  inspect(uri: string): Promise<{ sha256: string; bytes: number }>;
  /** Moves a file from where the system may clear it to where it is safe. */
  keep(uri: string, name: string): Promise<void>;
  has(name: string): Promise<boolean>;
  remove(name: string): Promise<void>;
}

/** Each call resolves only on a well-formed reply of our server. */
export interface Transport {
  announce(capture: NewCapture, signal: AbortSignal): Promise<Capture>;
  upload(
    item: CaptureItem,
    signal: AbortSignal,
    onProgress: (share: number) => void,
  ): Promise<Receipt>;
  submitAudit(auditId: string, signal: AbortSignal): Promise<unknown>;
  deleteAudit(auditId: string, signal: AbortSignal): Promise<unknown>;
  completeVisit(visitId: string, signal: AbortSignal): Promise<unknown>;
}

export interface Clock {
  now(): number;
  /** Returns the function that cancels the timer. */
  after(ms: number, run: () => void): () => void;
}

export interface Owner {
  server: string;
  userId: string;
}

export interface Ports {
  storage: Storage;
  files: Files;
  transport: Transport;
  clock: Clock;
  isOnline(): boolean;
  onChange(items: OutboxItem[]): void;
  /** Called while the item is still listed, so that screens can hand over without a gap. */
  onSynced(item: OutboxItem): void;
}

/** A failure that trying again would not mend. Any other error is tried again. */
export class Refusal extends Error {}
