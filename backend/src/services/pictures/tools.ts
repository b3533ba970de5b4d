import { readFile } from 'node:fs/promises';
import { indexSkus, type Rect, type Shelf, type Sku } from '@shelf-audit/core';
import { openUpright, renderOverlay } from '@shelf-audit/vision';

const open = async (file: string) => openUpright(await readFile(file));

/** Runs in the picture process. Each takes a file's path and throws `PhotoError` on a bad one. */
export const pictureTools = {
  /** An upright JPEG whose long edge is at most `edge` pixels. */
  async shrink(file: string, edge: number): Promise<Buffer> {
    return (await open(file))
      .resize(edge, edge, { fit: 'inside', withoutEnlargement: true })
      .flatten({ background: 'white' })
      .jpeg({ quality: 85 })
      .toBuffer();
  },

  /** `size` is that of the upright photo. */
  async crop(file: string, rect: Rect, size: Pick<Shelf, 'width' | 'height'>): Promise<Buffer> {
    const span = (start: number, length: number, whole: number) => {
      const from = Math.min(whole - 1, Math.round(start * whole));
      return [from, Math.max(1, Math.min(whole - from, Math.round(length * whole)))];
    };
    const [left, width] = span(rect.x, rect.w, size.width);
    const [top, height] = span(rect.y, rect.h, size.height);
    return (await open(file))
      .extract({ left, top, width, height })
      .jpeg({ quality: 95 })
      .toBuffer();
  },

  async overlay(file: string, shelf: Shelf, skus: Sku[]): Promise<Buffer> {
    return renderOverlay(await readFile(file), shelf, indexSkus(skus));
  },
};

export type PictureTools = typeof pictureTools;
