import * as fc from 'fast-check';
import { isLevel, tiltAdvice, tiltOf } from './tilt';

const radians = (degrees: number) => (degrees * Math.PI) / 180;

function held(pitchDeg: number, turnDeg: number) {
  const [pitch, turn] = [radians(pitchDeg), radians(turnDeg)];
  return tiltOf({
    x: 9.81 * Math.cos(pitch) * Math.sin(turn),
    y: -9.81 * Math.cos(pitch) * Math.cos(turn),
    z: 9.81 * Math.sin(pitch),
  });
}

it('recovers pitch and roll in portrait and in both landscapes', () => {
  const angle = fc.double({ min: -44, max: 44, noNaN: true });
  fc.assert(
    fc.property(angle, angle, fc.nat(3), (pitch, roll, quarterTurns) => {
      const tilt = held(pitch, 90 * quarterTurns + roll);
      expect(tilt.pitchDeg).toBeCloseTo(pitch);
      expect(tilt.rollDeg).toBeCloseTo(roll);
      expect(tilt.quarterTurns).toBe(quarterTurns);
    }),
    { seed: 1 },
  );
});

it.each([
  [2.9, -2.9, true],
  [-2.9, 92.9, true],
  [3.1, 0, false],
  [0, -93.1, false],
  [-90, 0, false],
])('pitch %d°, turned %d°: level is %s', (pitch, turn, level) => {
  expect(isLevel(held(pitch, turn))).toBe(level);
});

it('says how to mend the worse angle', () => {
  // Lying on its back, the phone's camera looks at the floor.
  expect(tiltAdvice(tiltOf({ x: 0, y: 0, z: -9.81 }))).toBe('Aim higher');
  expect(tiltAdvice(held(10, 4))).toBe('Aim lower');
  // Down lies towards the right edge, so that edge is the low one.
  expect(tiltAdvice(tiltOf({ x: 2, y: -9.6, z: 0 }))).toBe('Raise the right side');
  expect(tiltAdvice(held(1, 80))).toBe('Raise the left side');
});
