import { area, bottom, right, type Rect } from '@shelf-audit/core';
import { median, minBy } from 'es-toolkit';

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** The frame on screen, and the photo's size when all of it fits in that frame. In points. */
export interface Stage {
  frame: Size;
  fitted: Size;
}

/** Where the viewer looks: the photo's fraction at the frame's centre. It survives a resize. */
export interface Gaze extends Point {
  zoom: number;
}

export const WHOLE_PHOTO: Gaze = { x: 0.5, y: 0.5, zoom: 1 };
export const MAX_ZOOM = 12;

export function fitPhoto(photo: Size, frame: Size): Stage {
  const scale = Math.min(frame.width / photo.width, frame.height / photo.height);
  return { frame, fitted: { width: photo.width * scale, height: photo.height * scale } };
}

// Gestures call the worklets on the UI thread, which cannot reach library functions.
function within(value: number, least: number, most: number): number {
  'worklet';
  return Math.min(most, Math.max(least, value));
}

/** Keeps the photo's edges at or beyond the frame's, and centres a side that does not fill it. */
export function confine({ frame, fitted }: Stage, gaze: Gaze): Gaze {
  'worklet';
  const zoom = within(gaze.zoom, 1, MAX_ZOOM);
  const marginX = Math.min(0.5, frame.width / (2 * fitted.width * zoom));
  const marginY = Math.min(0.5, frame.height / (2 * fitted.height * zoom));
  return {
    zoom,
    x: within(gaze.x, marginX, 1 - marginX),
    y: within(gaze.y, marginY, 1 - marginY),
  };
}

/** The fraction of the photo under a point of the frame. */
export function toPhoto({ frame, fitted }: Stage, gaze: Gaze, point: Point): Point {
  'worklet';
  return {
    x: gaze.x + (point.x - frame.width / 2) / (fitted.width * gaze.zoom),
    y: gaze.y + (point.y - frame.height / 2) / (fitted.height * gaze.zoom),
  };
}

/** The whole photo's size on screen. */
export function shownSize({ fitted }: Stage, { zoom }: Gaze): Size {
  'worklet';
  return { width: fitted.width * zoom, height: fitted.height * zoom };
}

export function panBy(stage: Stage, gaze: Gaze, shift: Point): Gaze {
  'worklet';
  return confine(stage, {
    zoom: gaze.zoom,
    x: gaze.x - shift.x / (stage.fitted.width * gaze.zoom),
    y: gaze.y - shift.y / (stage.fitted.height * gaze.zoom),
  });
}

/** Zooms so that what lies under `pivot` stays there. */
export function zoomAbout(stage: Stage, gaze: Gaze, factor: number, pivot: Point): Gaze {
  'worklet';
  const zoom = within(gaze.zoom * factor, 1, MAX_ZOOM);
  const anchor = toPhoto(stage, gaze, pivot);
  const kept = gaze.zoom / zoom;
  return confine(stage, {
    zoom,
    x: anchor.x + (gaze.x - anchor.x) * kept,
    y: anchor.y + (gaze.y - anchor.y) * kept,
  });
}

/** The part of the photo between two corners, cut at its edges. */
export function spanBetween(from: Point, to: Point): Rect {
  'worklet';
  const x = within(Math.min(from.x, to.x), 0, 1);
  const y = within(Math.min(from.y, to.y), 0, 1);
  return {
    x,
    y,
    w: within(Math.max(from.x, to.x), 0, 1) - x,
    h: within(Math.max(from.y, to.y), 0, 1) - y,
  };
}

/** The share of the photo shown around a target, so that its neighbours tell where it is. */
const SURROUNDINGS = 0.2;

export function gazeAt(stage: Stage, target: Rect): Gaze {
  const { frame, fitted } = stage;
  return confine(stage, {
    x: target.x + target.w / 2,
    y: target.y + target.h / 2,
    zoom: Math.min(
      frame.width / (Math.min(1, target.w + SURROUNDINGS) * fitted.width),
      frame.height / (Math.min(1, target.h + SURROUNDINGS) * fitted.height),
    ),
  });
}

/**
 * The gaze in coarse steps. Boxes are redrawn only when this changes, which keeps their lines
 * sharp and thin at every zoom while a gesture merely moves the finished drawing.
 */
export function coarsen({ frame, fitted }: Stage, gaze: Gaze): Gaze {
  'worklet';
  const zoom = 2 ** (Math.round(2 * Math.log2(gaze.zoom)) / 2);
  const stepX = frame.width / (3 * fitted.width * zoom);
  const stepY = frame.height / (3 * fitted.height * zoom);
  return {
    zoom,
    x: 0.5 + Math.round((gaze.x - 0.5) / stepX) * stepX,
    y: 0.5 + Math.round((gaze.y - 0.5) / stepY) * stepY,
  };
}

const OVERSCAN = 0.4;

/** The part of the photo to draw boxes on: all that is in view at this coarse gaze, and a margin. */
export function drawnRegion(stage: Stage, coarse: Gaze): Rect {
  const { width, height } = stage.frame;
  const corner = (share: number) => toPhoto(stage, coarse, { x: width * share, y: height * share });
  return spanBetween(corner(-OVERSCAN), corner(1 + OVERSCAN));
}

/** How far beside a box, in points, a thumb may land. */
const THUMB_REACH = 12;

/** The smallest box under the point, else the nearest within a thumb's reach. */
export function boxAt<Target extends Rect>(
  boxes: Target[],
  point: Point,
  shown: Size,
): Target | undefined {
  const distance = (box: Rect) =>
    Math.hypot(
      Math.max(0, box.x - point.x, point.x - right(box)) * shown.width,
      Math.max(0, box.y - point.y, point.y - bottom(box)) * shown.height,
    );
  const near = boxes.filter((box) => distance(box) <= THUMB_REACH);
  const under = near.filter((box) => distance(box) === 0);
  return minBy(under, area) ?? minBy(near, distance);
}

/** A box of the usual size around a point, for adding one with a tap. */
export function usualBoxAt(boxes: Rect[], { x, y }: Point): Rect {
  const half = (side: 'w' | 'h') => (median(boxes.map((box) => box[side])) || 0.1) / 2;
  const [dx, dy] = [half('w'), half('h')];
  return spanBetween({ x: x - dx, y: y - dy }, { x: x + dx, y: y + dy });
}
