import { createRequire } from 'node:module';
import {
  isCounted,
  right,
  skuName,
  type Box,
  type Rect,
  type Shelf,
  type SkuIndex,
} from '@shelf-audit/core';
import { escape, median, sortBy } from 'es-toolkit';
import sharp, { type OverlayOptions } from 'sharp';
import { openUpright } from './decode';

const FONT_FILE = createRequire(import.meta.url).resolve(
  '@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf',
);

/** Line styles and labels differ too, so that the picture reads without colour. */
const STYLES = {
  own: { colour: '#22C55E', dash: [] },
  rival: { colour: '#60A5FA', dash: [] },
  unknown: { colour: '#FACC15', dash: [4, 2] },
  gap: { colour: '#F87171', dash: [1, 1.5] },
  unreadable: { colour: '#E2E8F0', dash: [6, 2, 1, 2] },
};

interface Mark {
  rect: Rect;
  style: keyof typeof STYLES;
  label?: { text: string; w: number };
}

/** Neighbours of one SKU share a label, which has their whole width to fill. */
function facingMarks(facings: Box[], skus: SkuIndex): Mark[] {
  const runs: Box[][] = [];
  for (const box of sortBy(facings, ['tier', 'x'])) {
    const run = runs.find((boxes) => {
      const last = boxes[boxes.length - 1];
      const level = Math.abs(last.y - box.y) < box.h / 2;
      return last.skuId === box.skuId && level && Math.abs(box.x - right(last)) < box.w / 2;
    });
    if (run) run.push(box);
    else runs.push([box]);
  }
  return runs.flatMap((run) => {
    const { skuId, x } = run[0];
    const style = skuId === null ? 'unknown' : skus.get(skuId)?.isOwnBrand ? 'own' : 'rival';
    const name = skuId === null ? 'Unknown' : skuName(skus, skuId);
    const text = `${style === 'own' ? '★ ' : ''}${name}${run.length > 1 ? ` ×${run.length}` : ''}`;
    const label = { text, w: right(run[run.length - 1]) - x };
    return run.map((rect, index): Mark => ({
      rect,
      style,
      label: index === 0 ? label : undefined,
    }));
  });
}

function outlines(marks: Mark[], { width, height }: Shelf, stroke: number): Buffer {
  const rects = marks.map(({ rect, style }) => {
    const { colour, dash } = STYLES[style];
    const place = `x="${rect.x * width}" y="${rect.y * height}" width="${rect.w * width}" height="${rect.h * height}"`;
    const dashes = dash.map((length) => length * stroke).join(' ') || 'none';
    return `<rect ${place} stroke="#000" stroke-opacity="0.5" stroke-width="${stroke * 1.8}"/>
      <rect ${place} stroke="${colour}" stroke-width="${stroke}" stroke-dasharray="${dashes}"/>`;
  });
  return Buffer.from(
    `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" fill="none">${rects.join('')}</svg>`,
  );
}

async function labelLayer(
  { rect, style, label }: Mark,
  { width, height }: Shelf,
  fontPx: number,
): Promise<OverlayOptions[]> {
  if (!label) return [];
  const room = (fraction: number, size: number) => Math.max(1, Math.floor(fraction * size));
  const text = {
    text: escape(label.text),
    font: `Inter SemiBold ${fontPx}`,
    fontfile: FONT_FILE,
    width: room(label.w, width),
    wrap: 'word-char',
    rgba: true,
  } as const;
  const tag = await sharp({ text }).flatten({ background: STYLES[style].colour }).png().toBuffer();
  const input = await sharp(tag)
    .resize(text.width, room(rect.h, height), { fit: 'inside', withoutEnlargement: true })
    .toBuffer();
  return [{ input, left: Math.round(rect.x * width), top: Math.round(rect.y * height) }];
}

/** The photo at full size, as a JPEG, with its facings, gaps and unreadable parts drawn on it. */
export async function renderOverlay(photo: Buffer, shelf: Shelf, skus: SkuIndex): Promise<Buffer> {
  const marks: Mark[] = [
    ...shelf.unreadable.map((rect): Mark => ({
      rect,
      style: 'unreadable',
      label: { text: `Unreadable: ${rect.cause}`, w: rect.w },
    })),
    ...facingMarks(shelf.boxes.filter(isCounted), skus),
    ...shelf.gaps.map((rect): Mark => ({
      rect,
      style: 'gap',
      label: { text: `Empty: room for ${rect.facings}`, w: rect.w },
    })),
  ];
  const typicalWidthPx = (median(marks.map(({ rect }) => rect.w)) || 0.1) * shelf.width;
  const fontPx = Math.round(Math.max(10, Math.min(typicalWidthPx / 7, shelf.width / 50)));
  const labels = await Promise.all(marks.map((mark) => labelLayer(mark, shelf, fontPx)));
  return (await openUpright(photo))
    .composite([{ input: outlines(marks, shelf, Math.max(2, fontPx / 6)) }, ...labels.flat()])
    .jpeg({ quality: 88 })
    .toBuffer();
}
