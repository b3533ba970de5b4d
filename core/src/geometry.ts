import type { Rect } from './reading';

export const area = (rect: Rect): number => rect.w * rect.h;

export const right = (rect: Rect): number => rect.x + rect.w;

export const bottom = (rect: Rect): number => rect.y + rect.h;

export const overlapArea = (a: Rect, b: Rect): number =>
  Math.max(0, Math.min(right(a), right(b)) - Math.max(a.x, b.x)) *
  Math.max(0, Math.min(bottom(a), bottom(b)) - Math.max(a.y, b.y));

/** The share of `rect` that lies inside `other`. */
export const coveredShare = (rect: Rect, other: Rect): number =>
  overlapArea(rect, other) / (area(rect) || 1);

export const iou = (a: Rect, b: Rect): number => {
  const shared = overlapArea(a, b);
  return shared / (area(a) + area(b) - shared || 1);
};

export function boundingRect(rects: Rect[]): Rect {
  const x = Math.min(...rects.map((rect) => rect.x));
  const y = Math.min(...rects.map((rect) => rect.y));
  return { x, y, w: Math.max(...rects.map(right)) - x, h: Math.max(...rects.map(bottom)) - y };
}
