import type { QualityFlag } from '@shelf-audit/core';
import type { Pixels } from '../../../services/device/pixels';

export interface FrameQuality {
  /** Mean luminance, 0 to 255. */
  brightness: number;
  clippedShare: number;
  /** Variance of the Laplacian, with the frame stretched to a standard contrast. */
  sharpness: number;
}

export type FrameFault = Extract<QualityFlag, 'low_light' | 'glare' | 'blur'>;

/** The blur threshold holds at this size only. `scripts/calibrate-blur.ts` measures it. */
export const FRAME_LONG_EDGE_PX = 256;
export const THRESHOLDS = { brightness: 40, clippedShare: 0.08, sharpness: 600 };

const CLIPPED_LUMINANCE = 250;
/** About a well-lit shelf's standard deviation of luminance. */
const STANDARD_CONTRAST = 55;
/** Stretching a flatter frame any further would only turn its noise into edges. */
const LEAST_CONTRAST = 6;

function laplacianVariance(luminance: Float32Array, width: number, height: number): number {
  let sum = 0;
  let squares = 0;
  for (let y = 1; y < height - 1; y++) {
    for (let i = y * width + 1; i < (y + 1) * width - 1; i++) {
      const around =
        luminance[i - 1]! + luminance[i + 1]! + luminance[i - width]! + luminance[i + width]!;
      const edge = around - 4 * luminance[i]!;
      sum += edge;
      squares += edge * edge;
    }
  }
  const count = Math.max(1, (width - 2) * (height - 2));
  return squares / count - (sum / count) ** 2;
}

export function measureFrame({ width, height, data }: Pixels): FrameQuality {
  const count = width * height;
  const luminance = new Float32Array(count);
  let sum = 0;
  let squares = 0;
  let clipped = 0;
  for (let i = 0; i < count; i++) {
    const value = (299 * data[4 * i]! + 587 * data[4 * i + 1]! + 114 * data[4 * i + 2]!) / 1000;
    luminance[i] = value;
    sum += value;
    squares += value * value;
    if (value >= CLIPPED_LUMINANCE) clipped++;
  }
  const brightness = sum / count;
  // Halving the light quarters the Laplacian's variance, so a sharp dim shelf would read as blurred.
  const variance = Math.max(LEAST_CONTRAST ** 2, squares / count - brightness ** 2);
  return {
    brightness,
    clippedShare: clipped / count,
    sharpness: (laplacianVariance(luminance, width, height) * STANDARD_CONTRAST ** 2) / variance,
  };
}

/** Faults in the order in which to mend them. */
export function faultsOf({ brightness, clippedShare, sharpness }: FrameQuality): FrameFault[] {
  const faults: FrameFault[] = [];
  if (brightness < THRESHOLDS.brightness) faults.push('low_light');
  if (clippedShare > THRESHOLDS.clippedShare) faults.push('glare');
  // Next to nothing shows in a frame this dark, so its sharpness is unknown.
  const visible = brightness >= 2 * LEAST_CONTRAST;
  if (visible && sharpness < THRESHOLDS.sharpness) faults.push('blur');
  return faults;
}
