import {
  isCounted,
  overlapArea,
  UNREADABLE_WORDS,
  type Audit,
  type Box,
  type Rect,
  type Sku,
  type SkuIndex,
} from '@shelf-audit/core';
import { range } from 'es-toolkit';
import type { Size } from './viewport';

export const MARK_LABELS = {
  own: 'Own brand',
  rival: 'Other brand',
  unknown: 'Unknown',
  uncounted: 'Not counted',
  gap: 'Empty',
  unreadable: 'Unreadable',
};
export type MarkKind = keyof typeof MARK_LABELS;
export const MARK_KINDS = Object.keys(MARK_LABELS) as MarkKind[];

export const DOUBT_SIGN = '?';

/** Something drawn on the photo. */
export interface Mark extends Rect {
  kind: MarkKind;
  label: string;
  /** Shown even where there is no room for the label. */
  sign?: string;
}

type Findings = Pick<Audit, 'boxes' | 'gaps' | 'unreadable'>;

/** The pack shows its brand, and a tag has room only for what tells it from its neighbours. */
function shortName(sku: Sku | undefined): string {
  if (!sku) return MARK_LABELS.unknown;
  const branded = sku.name.toLowerCase().startsWith(`${sku.brand.toLowerCase()} `);
  return branded ? sku.name.slice(sku.brand.length + 1) : sku.name;
}

export function listMarks({ boxes, gaps, unreadable }: Findings, skus: SkuIndex): Mark[] {
  const kindOf = (box: Box): MarkKind => {
    if (!isCounted(box)) return 'uncounted';
    if (box.skuId === null) return 'unknown';
    return skus.get(box.skuId)?.isOwnBrand ? 'own' : 'rival';
  };
  return [
    ...unreadable.map((region): Mark => ({
      ...region,
      kind: 'unreadable',
      label: `Too ${UNREADABLE_WORDS[region.cause]}`,
    })),
    ...gaps.map((gap): Mark => ({ ...gap, kind: 'gap', label: `Empty ×${gap.facings}` })),
    ...boxes.map((box) => ({
      ...box,
      kind: kindOf(box),
      label: shortName(skus.get(box.skuId ?? '')),
      sign: box.doubtful ? DOUBT_SIGN : undefined,
    })),
  ];
}

/** A part of the photo, enlarged to this size in points. */
export interface Canvas extends Size {
  region: Rect;
}

/** Those of the rectangles that touch the canvas, in its points. */
export function placeOn<Placed extends Rect>(canvas: Canvas, rects: Placed[]): Placed[] {
  const { region } = canvas;
  const [scaleX, scaleY] = [canvas.width / region.w, canvas.height / region.h];
  return rects
    .filter((rect) => overlapArea(rect, region) > 0)
    .map((rect) => ({
      ...rect,
      x: (rect.x - region.x) * scaleX,
      y: (rect.y - region.y) * scaleY,
      w: rect.w * scaleX,
      h: rect.h * scaleY,
    }));
}

const short = (value: number) => value.toFixed(1);

/** One SVG path for any number of rectangles: 500 boxes cost a handful of native views. */
export const outlinePath = (rects: Rect[]): string =>
  rects
    .map(({ x, y, w, h }) => `M${short(x)} ${short(y)}h${short(w)}v${short(h)}h${short(-w)}z`)
    .join('');

const FLAG_SIZE = 11;

/** A filled corner at the bottom left of each rectangle. */
export const flagPath = (rects: Rect[]): string =>
  rects
    .map(({ x, y, w, h }) => {
      const side = short(Math.min(FLAG_SIZE, w / 2, h / 2));
      return `M${short(x)} ${short(y + h)}v-${side}l${side} ${side}z`;
    })
    .join('');

const HATCH_SPACING = 9;

/** Diagonal lines that fill the rectangles, rising or falling to the right. */
export const hatchPath = (rects: Rect[], slope: 'rising' | 'falling'): string =>
  rects
    .flatMap(({ x, y, w, h }) =>
      range(HATCH_SPACING, Math.ceil(w + h), HATCH_SPACING).map((reach) => {
        const point = (across: number) => {
          const down = reach - across;
          return `${short(x + across)} ${short(y + (slope === 'rising' ? down : h - down))}`;
        };
        return `M${point(Math.max(0, reach - h))}L${point(Math.min(reach, w))}`;
      }),
    )
    .join('');

export const TAG = { height: 16, fontSize: 11, letterWidth: 6.6, padding: 3 };
const FEWEST_LETTERS = 11;

/** As much of the mark's name as fits its width in points, or only its sign, or nothing. */
export function tagText({ w, h, label, sign }: Mark): string {
  if (w < TAG.height || h < 1.5 * TAG.height) return '';
  const letters = Math.floor((w - 2 * TAG.padding) / TAG.letterWidth);
  const text = Array.from(sign ? `${sign} ${label}` : label);
  if (letters < Math.min(text.length, FEWEST_LETTERS) || h < 2 * TAG.height) return sign ?? '';
  return (text.length > letters ? [...text.slice(0, letters - 1), '…'] : text).join('');
}
