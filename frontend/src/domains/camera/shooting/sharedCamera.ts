import { Mutex } from 'async-mutex';
import { noop, withTimeout } from 'es-toolkit';
import type { Still } from '@/services/device/viewfinder.types';

/** A sample begun this shortly before the press shows what the user saw when pressing. */
const FRESH_MS = 500;
/** A camera that is being closed or reopened may never answer. */
const GIVE_UP_MS = 15_000;

interface Sampling {
  still: Promise<Still>;
  startedAt: number;
  claimed: boolean;
}

/**
 * The camera takes one still at a time, and both the warnings and the shutter need stills.
 * A sample is a full-size still, so a press during one takes it over rather than wait its turn.
 */
export class SharedCamera {
  private readonly lock = new Mutex();
  private sampling: Sampling | undefined;

  constructor(private readonly grab: () => Promise<Still>) {}

  /** Null when the shutter has the camera or took this still. The caller releases the still. */
  async sample(): Promise<Still | null> {
    if (this.lock.isLocked()) return null;
    const sampling = { still: this.grabInTurn(), startedAt: Date.now(), claimed: false };
    this.sampling = sampling;
    try {
      const still = await sampling.still;
      return sampling.claimed ? null : still;
    } finally {
      this.sampling = undefined;
    }
  }

  /** The caller releases the still. */
  async shoot(): Promise<Still> {
    const { sampling } = this;
    if (!sampling || sampling.claimed || Date.now() - sampling.startedAt > FRESH_MS)
      return this.grabInTurn();
    sampling.claimed = true;
    return (await sampling.still.catch(noop)) ?? this.grabInTurn();
  }

  /** The sample under way no longer shows what the viewfinder does, as after a change of lens. */
  viewChanged(): void {
    this.sampling = undefined;
  }

  private grabInTurn(): Promise<Still> {
    return this.lock.runExclusive(() => withTimeout(this.grab, GIVE_UP_MS));
  }
}
