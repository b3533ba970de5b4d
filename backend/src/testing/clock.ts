import { vi } from 'vitest';

/** Sets the date until `vi.useRealTimers()`. Call it before the server starts. */
export function pretendItIs(instant: string): void {
  vi.useFakeTimers({ toFake: ['Date'], now: new Date(instant) });
  // The embedded database reads this clock, and hands out a job only once time has moved on.
  let now = Date.now();
  Date.now = () => ++now;
}
