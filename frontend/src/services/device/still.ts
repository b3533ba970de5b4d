import type { Zoom } from '@shelf-audit/core';
import type { PictureRef } from 'expo-camera';
import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat, type ImageManipulatorContext } from 'expo-image-manipulator';
import { decode } from 'jpeg-js';
import { framedPart, sizeWithLongEdge } from './lenses';
import type { Still } from './viewfinder.types';

export const JPEG_QUALITY = 0.95;

/** Native pictures take tens of megabytes each, so none waits for the garbage collector. */
async function writeJpeg(picture: PictureRef, edit: (context: ImageManipulatorContext) => void) {
  const context = ImageManipulator.manipulate(picture);
  try {
    edit(context);
    const image = await context.renderAsync();
    const saving = image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    return (await saving.finally(() => image.release())).uri;
  } finally {
    context.release();
  }
}

export function stillOf(picture: PictureRef, zoom: Zoom): Still {
  const size = { width: picture.width, height: picture.height };
  const part = framedPart(size, zoom);
  const cropped = part.width < size.width;

  return {
    zoom,
    longEdgePx: Math.max(size.width, size.height),

    async shrink(longEdgePx) {
      const uri = await writeJpeg(picture, (context) => {
        if (cropped) context.crop(part);
        // In steps: Android's one-step scaling skips pixels, which makes a blurred shelf look sharp.
        for (const times of [4, 2, 1]) context.resize(sizeWithLongEdge(part, times * longEdgePx));
      });
      const file = new File(uri);
      const jpeg = await file.bytes();
      file.delete();
      return decode(jpeg, { useTArray: true });
    },

    // As a camera's own digital zoom does, 2x keeps the sensor's picture size.
    save: () => writeJpeg(picture, (context) => cropped && context.crop(part).resize(size)),

    release: () => picture.release(),
  };
}
