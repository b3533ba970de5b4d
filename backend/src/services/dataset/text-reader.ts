import { createRequire } from 'node:module';
import { Semaphore, withTimeout } from 'es-toolkit';
import Tesseract from 'tesseract.js';
import { Refusal } from '../../errors';
import type { Context } from '../context';
import type { Bytes } from '../media';

const LONG_EDGE_PX = 2000;
const MAX_WAITING = 8;
const TIME_LIMIT_MS = 60_000;
/** Below this, a line is nearly always artwork taken for letters. */
const MIN_LINE_CONFIDENCE = 50;

const english: { langPath: string } = createRequire(import.meta.url)('@tesseract.js-data/eng');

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
    await worker.setParameters({
      tessedit_pageseg_mode: Tesseract.PSM.AUTO,
      debug_file: '/dev/null',
    });
    const { data } = await withTimeout(
      () => worker.recognize(picture, { rotateAuto: true }, { blocks: true }),
      TIME_LIMIT_MS,
    );
    return (data.blocks ?? [])
      .flatMap((block) => block.paragraphs.flatMap((paragraph) => paragraph.lines))
      .filter((line) => line.confidence >= MIN_LINE_CONFIDENCE && /[\p{L}\d]/u.test(line.text))
      .map((line) => line.text.trim())
      .join('\n');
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
