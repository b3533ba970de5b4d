import type { Zoom } from '@shelf-audit/core';

/** iOS names its lenses in the user's language. */
const ULTRA_WIDE = /ultra|超広角|超[广廣]角|초광각|울트라|сверхширок/i;

export const findUltraWide = (lenses: string[]): string | undefined =>
  lenses.find((name) => ULTRA_WIDE.test(name));

/**
 * 2x is the middle half of the main lens's picture. expo-camera's own zoom is a share of a
 * maximum that it does not reveal, so it cannot be set to an exact factor.
 */
export const magnification = (zoom: Zoom): number => Math.max(1, zoom);

export function framedPart(picture: { width: number; height: number }, zoom: Zoom) {
  const width = Math.floor(picture.width / magnification(zoom));
  const height = Math.floor(picture.height / magnification(zoom));
  return {
    originX: Math.floor((picture.width - width) / 2),
    originY: Math.floor((picture.height - height) / 2),
    width,
    height,
  };
}

export function sizeWithLongEdge(picture: { width: number; height: number }, longEdgePx: number) {
  const scale = longEdgePx / Math.max(picture.width, picture.height);
  return { width: Math.round(picture.width * scale), height: Math.round(picture.height * scale) };
}
