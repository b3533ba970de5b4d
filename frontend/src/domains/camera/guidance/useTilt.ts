import { noop } from 'es-toolkit';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { useEffect, useState } from 'react';
import { createStore, type StoreApi } from 'zustand';
import { watchGravity } from '@/services/device/motion';
import type { Gravity } from '@/services/device/motion.types';
import { isLevel, LEVEL_WITHIN_DEG, offLevelDeg, smooth, tiltOf, type Tilt } from './tilt';

/** A hand that wavers at the limit gets one tap, not a rattle. */
const REARM_HAPTIC_DEG = LEVEL_WITHIN_DEG + 2;

/** Null on a device with no motion sensor. */
export type TiltStore = StoreApi<Tilt | null>;

/** A store, so that twenty readings a second redraw only the parts that show them. */
export function useTilt({ haptic }: { haptic: boolean }): TiltStore {
  const [store] = useState(() => createStore<Tilt | null>(() => null));

  useEffect(() => {
    let gravity: Gravity | undefined;
    let armed = true;
    return watchGravity((reading) => {
      gravity = gravity ? smooth(gravity, reading) : reading;
      const tilt = tiltOf(gravity);
      store.setState(tilt, true);
      if (offLevelDeg(tilt) > REARM_HAPTIC_DEG) armed = true;
      if (haptic && armed && isLevel(tilt)) {
        armed = false;
        impactAsync(ImpactFeedbackStyle.Light).catch(noop);
      }
    });
  }, [store, haptic]);

  return store;
}
