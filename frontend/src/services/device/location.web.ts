import type { WatchPosition } from './location.types';

export const watchPosition: WatchPosition = (onFix) => {
  const watch = navigator.geolocation.watchPosition(
    ({ coords }) =>
      onFix({
        lat: coords.latitude,
        lng: coords.longitude,
        accuracyM: coords.accuracy,
        mockedLocation: false,
      }),
    null,
    { enableHighAccuracy: true },
  );
  return () => navigator.geolocation.clearWatch(watch);
};
