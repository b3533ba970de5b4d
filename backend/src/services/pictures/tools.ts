import { readFile } from 'node:fs/promises';
import { indexSkus, type Rect, type Shelf, type Sku } from '@shelf-audit/core';
import { openUpright, PhotoError, renderOverlay } from '@shelf-audit/vision';
import { clamp } from 'es-toolkit';
import sharp from 'sharp';

const open = async (file: string) => openUpright(await readFile(file));

/** Runs in the picture process. Each takes a file's path and throws `PhotoError` on a bad one. */
export const pictureTools = {
  /** Does nothing but start the process, so that the first real call need not wait for that. */
  async wake(): Promise<void> {},

  /** An upright JPEG whose long edge is at most `edge` pixels. */
  async shrink(file: string, edge: number): Promise<Buffer> {
    return (await open(file))
      .resize(edge, edge, { fit: 'inside', withoutEnlargement: true })
      .flatten({ background: 'white' })
      .jpeg({ quality: 85 })
      .toBuffer()
      .catch((cause) => {
        throw new PhotoError('unreadable', 'The picture is damaged or incomplete.', { cause });
      });
  },

  async crops(file: string, rects: Rect[]): Promise<Buffer[]> {
    const { data, info } = await (await open(file)).raw().toBuffer({ resolveWithObject: true });
    const span = (start: number, length: number, whole: number) => {
      const from = Math.min(whole - 1, Math.round(start * whole));
      return [from, clamp(Math.round(length * whole), 1, whole - from)];
    };
    return Promise.all(
      rects.map((rect) => {
        const [left, width] = span(rect.x, rect.w, info.width);
        const [top, height] = span(rect.y, rect.h, info.height);
        return sharp(data, { raw: info })
          .extract({ left, top, width, height })
          .jpeg({ quality: 95 })
          .toBuffer();
      }),
    );
  },

  async overlay(file: string, shelf: Shelf, skus: Sku[]): Promise<Buffer> {
    return renderOverlay(await readFile(file), shelf, indexSkus(skus));
  },
};

export type PictureTools = typeof pictureTools;
