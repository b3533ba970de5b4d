import { minBy } from 'es-toolkit';
import type { Fix } from '@/services/device/location.types';

const GOOD_ACCURACY_M = 100;
export const FIX_WAIT_MS = 10_000;
/** A fix this much older than the newest may be from somewhere else. */
const RECENT_MS = 15_000;

const errorOf = (fix: Fix) => fix.accuracyM ?? Infinity;
export const isGoodFix = (fix: Fix | undefined): boolean =>
  fix !== undefined && errorOf(fix) <= GOOD_ACCURACY_M;

/** Gathers GPS fixes while a capture screen is open, so that a good one is usually at hand. */
export class FixTracker {
  private recent: { fix: Fix; at: number }[] = [];
  private readonly waiters = new Set<(fix: Fix) => void>();

  add(fix: Fix): void {
    const at = Date.now();
    this.recent = [...this.recent.filter((older) => at - older.at <= RECENT_MS), { fix, at }];
    for (const waiter of this.waiters) waiter(fix);
  }

  /** Forgets where the phone was, for when it may have moved unwatched. */
  clear(): void {
    this.recent = [];
  }

  best(): Fix | undefined {
    return minBy(this.recent.map(({ fix }) => fix).reverse(), errorOf);
  }

  /** A good fix at once or as soon as one comes; after ten seconds, the best there was, if any. */
  settle(): Promise<Fix | undefined> {
    let best = this.best();
    if (isGoodFix(best)) return Promise.resolve(best);
    return new Promise((resolve) => {
      const finish = () => {
        clearTimeout(timer);
        this.waiters.delete(consider);
        resolve(best);
      };
      const consider = (fix: Fix) => {
        if (!best || errorOf(fix) <= errorOf(best)) best = fix;
        if (isGoodFix(best)) finish();
      };
      const timer = setTimeout(finish, FIX_WAIT_MS);
      this.waiters.add(consider);
    });
  }
}
