import { clamp, isEqual } from 'es-toolkit';
import { useEffect, useState } from 'react';
import type { Still } from '@/services/device/viewfinder.types';
import type { SharedCamera } from '../shooting/sharedCamera';
import { faultsOf, FRAME_LONG_EDGE_PX, measureFrame, type FrameFault } from './frameQuality';
import { steadyWarnings } from './warnings';

/** Between samples the camera rests as long as the last one took, within these bounds. */
const REST_MS = { min: 400, max: 2000 };

export const faultsInStill = async (still: Still): Promise<FrameFault[]> =>
  faultsOf(measureFrame(await still.shrink(FRAME_LONG_EDGE_PX)));

async function sampleFaults(camera: SharedCamera): Promise<FrameFault[] | null> {
  const still = await camera.sample();
  return still && faultsInStill(still).finally(() => still.release());
}

/** The faults that the viewfinder has shown for a while. */
export function useFrameWarnings(camera: SharedCamera, sampling: boolean): FrameFault[] {
  const [warnings, setWarnings] = useState<FrameFault[]>([]);
  const [steady] = useState(steadyWarnings);

  useEffect(() => {
    if (!sampling) return;
    let stopped = false;
    let timer = setTimeout(sample, REST_MS.min);
    async function sample() {
      const startedAt = Date.now();
      // A sample fails while the camera refocuses or changes lens. The next one will do.
      const faults = await sampleFaults(camera).catch(() => null);
      if (stopped) return;
      if (faults) {
        const next = steady(faults);
        setWarnings((shown) => (isEqual(shown, next) ? shown : next));
      }
      timer = setTimeout(sample, clamp(Date.now() - startedAt, REST_MS.min, REST_MS.max));
    }
    return () => {
      stopped = true;
      clearTimeout(timer);
    };
  }, [camera, sampling, steady]);

  return warnings;
}
