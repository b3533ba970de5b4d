import { LIMITS, type QualityFlag } from '@shelf-audit/core';
import { round } from 'es-toolkit';
import type { FrameFault } from '../guidance/frameQuality';
import { isLevel, type Tilt } from '../guidance/tilt';
import { faultsInStill } from '../guidance/useFrameWarnings';
import type { Take } from '../saving/subject';
import type { SharedCamera } from './sharedCamera';

interface Moment {
  tilt: Tilt | null;
  /** False for a product in the hand, which may be photographed from any angle. */
  mustBeLevel: boolean;
  warnings: FrameFault[];
}

export const resolutionFlags = (longEdgePx: number | null): QualityFlag[] =>
  longEdgePx !== null && longEdgePx < LIMITS.photoLongEdgePx ? ['low_resolution'] : [];

/** The flags describe the photo itself. The warnings on screen stand in if it cannot be measured. */
export async function takePhoto(
  camera: SharedCamera,
  { tilt, mustBeLevel, warnings }: Moment,
): Promise<Take> {
  const capturedAt = new Date().toISOString();
  const still = await camera.shoot();
  try {
    const uri = await still.save();
    const faults = await faultsInStill(still).catch(() => warnings);
    const tilted: QualityFlag[] = mustBeLevel && tilt && !isLevel(tilt) ? ['tilt'] : [];
    return {
      uri,
      kind: 'photo',
      capturedAt,
      zoom: still.zoom,
      pitchDeg: tilt && round(tilt.pitchDeg, 1),
      rollDeg: tilt && round(tilt.rollDeg, 1),
      qualityFlags: [...faults, ...tilted, ...resolutionFlags(still.longEdgePx)],
    };
  } finally {
    still.release();
  }
}
