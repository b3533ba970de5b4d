import workerpool from 'workerpool';
import { childProcess } from '../../child-process';
import { Refusal } from '../../errors';
import { PICTURE_PROCESS_FILE } from '../../paths';
import type { EngineOptions, Recogniser } from './recognition';
import type { PictureTools } from './tools';

const PHOTO_TIME_LIMIT_MS = 60_000;
const CATALOGUE_TIME_LIMIT_MS = 60 * 60_000;

export interface PictureProcess {
  tools: PictureTools;
  recogniser: Recogniser;
  stop(): Promise<void>;
}

/** So that no picture can stall or end the server. One that cannot be read is a 422 `Refusal`. */
export function startPictureProcess(engine?: EngineOptions): PictureProcess {
  const pool = childProcess(PICTURE_PROCESS_FILE, JSON.stringify(engine ?? {}));

  const remote =
    (method: keyof (PictureTools & Recogniser), timeLimitMs = PHOTO_TIME_LIMIT_MS) =>
    async (...args: unknown[]) => {
      try {
        return await pool.exec(method, args).timeout(timeLimitMs);
      } catch (error) {
        if (error instanceof workerpool.Promise.TimeoutError)
          throw new Refusal(422, 'too_slow', 'Reading this picture took too long.');
        const { badPhoto, code, message } = error as Error & { badPhoto?: boolean; code: string };
        throw badPhoto ? new Refusal(422, code, message) : error;
      }
    };

  return {
    tools: {
      wake: remote('wake'),
      shrink: remote('shrink'),
      crops: remote('crops'),
      overlay: remote('overlay'),
    },
    recogniser: {
      prepare: remote('prepare', CATALOGUE_TIME_LIMIT_MS),
      recognise: remote('recognise'),
    },
    stop: async () => void (await pool.terminate(true)),
  };
}
