import { useEffect, useState } from 'react';
import { watchPosition } from '@/services/device/location';
import { useInForeground } from '../useInForeground';
import { FixTracker, isGoodFix } from './fixTracker';

export type GpsSignal = 'searching' | 'weak' | 'good';

/** Watches the position while the screen is in view. Needs the location permission. */
export function usePosition(): { tracker: FixTracker; signal: GpsSignal } {
  const [tracker] = useState(() => new FixTracker());
  const [signal, setSignal] = useState<GpsSignal>('searching');
  const inForeground = useInForeground();

  useEffect(() => {
    if (!inForeground) return;
    const stop = watchPosition((fix) => {
      tracker.add(fix);
      setSignal(isGoodFix(tracker.best()) ? 'good' : 'weak');
    });
    return () => {
      stop();
      tracker.clear();
      setSignal('searching');
    };
  }, [tracker, inForeground]);

  return { tracker, signal };
}
