import fc from 'fast-check';
import { expect, test } from 'vitest';
import { distanceM, isOffSite } from './location';

const store = { lat: 59.9139, lng: 10.7522, radiusM: 150 };
const north = (metres: number) => ({ lat: store.lat + metres / 111_195, lng: store.lng });

test('a capture is off-site beyond the radius only', () => {
  expect([149, 151, 500].map((metres) => isOffSite(north(metres), store))).toEqual([
    false,
    true,
    true,
  ]);
});

test('the date line is no distance', () => {
  expect(distanceM({ lat: 0, lng: 179.9995 }, { lat: 0, lng: -179.9995 })).toBeCloseTo(111.2, 1);
});

test('no detour is shorter than the way straight there', () => {
  const degrees = (max: number) => fc.double({ min: -max, max, noNaN: true });
  const position = fc.record({ lat: degrees(90), lng: degrees(180) });
  fc.assert(
    fc.property(
      position,
      position,
      position,
      (a, b, c) => distanceM(a, c) <= distanceM(a, b) + distanceM(b, c) + 1,
    ),
    { seed: 4 },
  );
});
