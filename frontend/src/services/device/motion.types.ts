/** Which way is down: x to the screen's right, y to its top, z out of it. Upright is (0, -g, 0). */
export interface Gravity {
  x: number;
  y: number;
  z: number;
}

/** Returns the function that stops it. A device with no motion sensor reports nothing. */
export type WatchGravity = (onReading: (gravity: Gravity) => void) => () => void;
