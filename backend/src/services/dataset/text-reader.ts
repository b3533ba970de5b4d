import { createRequire } from 'node:module';
import { overlapArea } from '@shelf-audit/core';
import { Semaphore, withTimeout } from 'es-toolkit';
import sharp from 'sharp';
import Tesseract from 'tesseract.js';
import { Refusal } from '../../errors';
import type { Context } from '../context';
import type { Bytes } from '../media';

const LONG_EDGE_PX = 2000;
const MAX_WAITING = 8;
const TIME_LIMIT_MS = 45_000;

/** Paragraphs on a plain ground. A line under `minConfidence` is artwork taken for letters. */
const PRINT = { layout: Tesseract.PSM.AUTO, threshold: '0', minConfidence: 50 };
/** Scattered words on coloured panels, which need a local threshold (Sauvola's). */
const LETTERING = { layout: Tesseract.PSM.SPARSE_TEXT, threshold: '2', minConfidence: 75 };

const english: { langPath: string } = createRequire(import.meta.url)('@tesseract.js-data/eng');

async function readLines(
  worker: Tesseract.Worker,
  picture: Buffer,
  { layout, threshold, minConfidence }: typeof PRINT,
  turn: Partial<Tesseract.RecognizeOptions>,
) {
  await worker.setParameters({
    tessedit_pageseg_mode: layout,
    thresholding_method: threshold,
    debug_file: '/dev/null',
  });
  const { data } = await withTimeout(
    () => worker.recognize(picture, turn, { blocks: true }),
    TIME_LIMIT_MS,
  );
  const lines = (data.blocks ?? [])
    .flatMap((block) => block.paragraphs.flatMap((paragraph) => paragraph.lines))
    .filter(
      ({ confidence, text }) => confidence >= minConfidence && /[\p{L}\d].*[\p{L}\d]/u.test(text),
    )
    .map(({ text, bbox: { x0, y0, x1, y1 } }) => ({
      text: text.trim(),
      x: x0,
      y: y0,
      w: x1 - x0,
      h: y1 - y0,
    }));
  return { lines, rotateRadians: data.rotateRadians ?? 0 };
}

/** A worker lives for one picture: readings are rare, and it holds over 100 MB. */
async function recognise(picture: Buffer): Promise<string> {
  const worker = await Tesseract.createWorker('eng', Tesseract.OEM.LSTM_ONLY, {
    // Without a local `langPath` the library downloads its data.
    langPath: `${english.langPath}_best_int`,
    cacheMethod: 'none',
    // A failed job rejects its own promise; with no handler it would also end the process.
    errorHandler: () => {},
  });
  try {
    const { lines: printed, rotateRadians } = await readLines(worker, picture, PRINT, {
      rotateAuto: true,
    });
    // The negative shows up the light lettering that packs are full of.
    const negative = await sharp(picture).negate().png().toBuffer();
    const { lines: lettered } = await readLines(worker, negative, LETTERING, { rotateRadians });
    const missed = lettered.filter((line) =>
      printed.every((other) => overlapArea(line, other) === 0),
    );
    // Print keeps its reading order, which may run in columns.
    for (const line of missed)
      printed.splice(printed.findLastIndex((other) => other.y < line.y) + 1, 0, line);
    return printed.map((line) => line.text).join('\n');
  } finally {
    await worker.terminate();
  }
}

/** Reads one picture at a time, so that text reading never takes more than a core from analysis. */
export function createTextReader(ctx: Context): (picture: Bytes) => Promise<string> {
  const turn = new Semaphore(1);
  let waiting = 0;
  return (picture) =>
    ctx.media.receive(picture, async (file) => {
      if (waiting >= MAX_WAITING)
        throw new Refusal(
          429,
          'busy',
          'The server is busy reading other pictures. Try again shortly.',
        );
      waiting += 1;
      await turn.acquire();
      try {
        return await recognise(await ctx.pictures.shrink(file.path, LONG_EDGE_PX));
      } finally {
        waiting -= 1;
        turn.release();
      }
    });
}
