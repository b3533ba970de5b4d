import { useEffect, useState } from 'react';
import { watchPosition } from '@/services/device/location';
import { useInView } from '../useInView';
import { FixTracker, isGoodFix } from './fixTracker';

export type GpsSignal = 'searching' | 'weak' | 'good';

/** Watches the position while the screen is in view. Needs the location permission. */
export function usePosition(): { tracker: FixTracker; signal: GpsSignal } {
  const [tracker] = useState(() => new FixTracker());
  const [signal, setSignal] = useState<GpsSignal>('searching');
  const inView = useInView();

  useEffect(() => {
    if (!inView) return;
    // Not on stopping: a recording that the lock cuts short still needs the last fix.
    tracker.clear();
    const stop = watchPosition((fix) => {
      tracker.add(fix);
      setSignal(isGoodFix(tracker.best()) ? 'good' : 'weak');
    });
    return () => {
      stop();
      setSignal('searching');
    };
  }, [tracker, inView]);

  return { tracker, signal };
}
