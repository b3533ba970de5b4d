import type { Gravity } from '@/services/device/motion.types';

export const LEVEL_WITHIN_DEG = 3;

export interface Tilt {
  /** Positive when the camera looks up. */
  pitchDeg: number;
  /** Positive when the phone is turned clockwise from the nearest of portrait and landscape. */
  rollDeg: number;
  /** Clockwise from portrait: 0 to 3. */
  quarterTurns: number;
}

const degrees = (radians: number) => (radians * 180) / Math.PI;

export function tiltOf({ x, y, z }: Gravity): Tilt {
  const turn = degrees(Math.atan2(x, -y));
  const quarters = Math.round(turn / 90);
  return {
    pitchDeg: degrees(Math.atan2(z, Math.hypot(x, y))),
    rollDeg: turn - 90 * quarters,
    quarterTurns: (quarters + 4) % 4,
  };
}

export const offLevelDeg = (tilt: Tilt): number =>
  Math.max(Math.abs(tilt.pitchDeg), Math.abs(tilt.rollDeg));

export const isLevel = (tilt: Tilt): boolean => offLevelDeg(tilt) <= LEVEL_WITHIN_DEG;

/** What to do about the worse of the two angles. */
export function tiltAdvice({ pitchDeg, rollDeg }: Tilt): string {
  if (Math.abs(pitchDeg) >= Math.abs(rollDeg)) return pitchDeg > 0 ? 'Aim lower' : 'Aim higher';
  return rollDeg > 0 ? 'Raise the right side' : 'Raise the left side';
}

const FOLLOW = 0.35;

/** Takes the tremor of a hand out of the readings. */
export const smooth = (before: Gravity, reading: Gravity): Gravity => ({
  x: before.x + FOLLOW * (reading.x - before.x),
  y: before.y + FOLLOW * (reading.y - before.y),
  z: before.z + FOLLOW * (reading.z - before.z),
});
