import { noop } from 'es-toolkit';
import { Accuracy, watchPositionAsync } from 'expo-location';
import type { WatchPosition } from './location.types';

/** The first fix of a watch can be one that the phone remembered from the last store. */
const STALE_MS = 60_000;

export const watchPosition: WatchPosition = (onFix) => {
  let first = true;
  const watching = watchPositionAsync(
    { accuracy: Accuracy.High, timeInterval: 1000, distanceInterval: 0 },
    ({ coords, mocked, timestamp }) => {
      const remembered = first && Date.now() - timestamp > STALE_MS;
      first = false;
      if (remembered) return;
      onFix({
        lat: coords.latitude,
        lng: coords.longitude,
        accuracyM: coords.accuracy !== null && coords.accuracy >= 0 ? coords.accuracy : null,
        mockedLocation: mocked ?? false,
      });
    },
  ).catch(noop);
  return () => void watching.then((subscription) => subscription?.remove());
};
