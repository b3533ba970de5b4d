import { noop } from 'es-toolkit';
import { deliver } from './deliver';
import { isCapture, type OutboxItem } from './item';
import type { Ledger } from './ledger';
import { Refusal, type Ports } from './ports';
import { afterFailedTry, nextUp } from './schedule';

const PROGRESS_STEPS = 20;

/** The one worker: it sends a ledger's items one at a time and keeps the backoff timer. */
export class Courier {
  private round: Promise<void> | undefined;
  private current: { id: string; abort: AbortController; excused: boolean } | undefined;
  private cancelTimer: () => void = noop;
  private stopped = false;

  constructor(
    private readonly ledger: Ledger,
    private readonly ports: Ports,
  ) {}

  /** Resolves when nothing more can be sent now. A call during a round joins that round. */
  drain(): Promise<void> {
    this.round ??= Promise.resolve().then(() => this.sendAllDue());
    return this.round;
  }

  /** If the try under way fails, it is not counted and is made again at once. */
  excuseCurrentTry(): void {
    if (this.current) this.current.excused = true;
  }

  cancel(id: string): void {
    if (this.current?.id === id) this.current.abort.abort();
  }

  stop(): void {
    this.stopped = true;
    this.cancelTimer();
    this.current?.abort.abort();
  }

  private async sendAllDue(): Promise<void> {
    const { clock, isOnline } = this.ports;
    this.cancelTimer();
    try {
      while (!this.stopped && isOnline()) {
        const next = nextUp(this.ledger.items, clock.now());
        if (!next) return;
        if (next.waitMs > 0) {
          this.cancelTimer = clock.after(next.waitMs, () => void this.drain());
          return;
        }
        await this.send(next.item);
      }
    } finally {
      this.round = undefined;
    }
  }

  private async send(item: OutboxItem): Promise<void> {
    const { ledger, ports } = this;
    const attempt = { id: item.id, abort: new AbortController(), excused: false };
    const { signal } = attempt.abort;
    this.current = attempt;
    try {
      const announcing = isCapture(item) && { announced: true };
      await ledger.update(item.id, { syncState: 'uploading', progress: 0, ...announcing });
      if (signal.aborted) return;
      await deliver(this.withoutUnsentOriginal(item), {
        files: ports.files,
        transport: ports.transport,
        signal,
        onProgress(share) {
          // In steps, as every change redraws the screens that list the queue.
          const progress = Math.floor(share * PROGRESS_STEPS) / PROGRESS_STEPS;
          if (progress > (ledger.find(item.id)?.progress ?? 1)) ledger.show(item.id, { progress });
        },
      });
      if (signal.aborted) return;
      ports.onSynced(item);
      // A record that outlives this is sent once more at the next launch, which is harmless.
      await ledger.remove(item.id).catch(noop);
    } catch (error) {
      if (!signal.aborted) await ledger.update(item.id, this.outcome(item, error, attempt.excused));
    } finally {
      this.current = undefined;
    }
  }

  private outcome(item: OutboxItem, error: unknown, excused: boolean): Partial<OutboxItem> {
    const message = error instanceof Error ? error.message : String(error);
    if (error instanceof Refusal)
      return { syncState: 'error', nextTryAt: null, problem: { message, refused: true } };
    if (excused || !this.ports.isOnline()) return { syncState: 'pending', nextTryAt: null };
    return afterFailedTry(item, message, this.ports.clock.now());
  }

  /** A retake of a photo that the server refused replaces what that photo was to replace. */
  private withoutUnsentOriginal(item: OutboxItem): OutboxItem {
    if (!isCapture(item) || !item.capture.retakeOf) return item;
    const original = this.ledger.find(item.capture.retakeOf);
    if (!original || !isCapture(original)) return item;
    const { retakeOf } = original.capture;
    return this.withoutUnsentOriginal({ ...item, capture: { ...item.capture, retakeOf } });
  }
}
