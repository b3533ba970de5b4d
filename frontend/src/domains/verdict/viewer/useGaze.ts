import { useCallback, useEffect, useEffectEvent, useState } from 'react';
import {
  useAnimatedReaction,
  useAnimatedStyle,
  useDerivedValue,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { Rect } from '@shelf-audit/core';
import { coarsen, confine, gazeAt, WHOLE_PHOTO, type Gaze, type Stage } from './viewport';

const GLIDE = { duration: 260 };

/** Holds the gaze on the UI thread, and glides to `target` whenever that becomes another place. */
export function useGaze(stage: Stage, target: Rect | null) {
  const framing = target ? gazeAt(stage, target) : WHOLE_PHOTO;
  const wanted = useSharedValue(framing);
  const gaze = useDerivedValue(() => confine(stage, wanted.get()));
  const [coarse, setCoarse] = useState(coarsen(stage, framing));

  useAnimatedReaction(
    () => coarsen(stage, gaze.get()),
    (now, before) => {
      if (now.zoom !== before?.zoom || now.x !== before.x || now.y !== before.y)
        scheduleOnRN(setCoarse, now);
    },
  );

  const glideTo = useCallback(
    (next: Gaze) => {
      'worklet';
      wanted.set(withTiming({ ...next }, GLIDE));
    },
    [wanted],
  );

  // A resize must not undo the person's own zoom, so only a new target moves the gaze.
  const showTarget = useEffectEvent(() => glideTo(framing));
  useEffect(() => showTarget(), [target?.x, target?.y, target?.w, target?.h]);

  const photoStyle = useAnimatedStyle(() => {
    const now = gaze.get();
    return {
      transform: [
        { scale: now.zoom },
        { translateX: (0.5 - now.x) * stage.fitted.width },
        { translateY: (0.5 - now.y) * stage.fitted.height },
      ],
    };
  });

  return { wanted, gaze, coarse, glideTo, photoStyle };
}
