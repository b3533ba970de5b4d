export interface Fix {
  lat: number;
  lng: number;
  accuracyM: number | null;
  mockedLocation: boolean;
}

/** Returns the function that stops it. Failures show as fixes that do not come. */
export type WatchPosition = (onFix: (fix: Fix) => void) => () => void;
