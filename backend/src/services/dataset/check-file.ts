import { isUtf8 } from 'node:buffer';
import { readFile } from 'node:fs/promises';
import { LIMITS, type CaptureKind } from '@shelf-audit/core';
import { noop } from 'es-toolkit';
import { FilePathSource, Input, MATROSKA, MP3, MP4, OGG, QTFF, WAVE, WEBM } from 'mediabunny';
import { Refusal } from '../../errors';

/** A recorder needs a moment to stop. */
const OVERRUN_SECONDS = 1.5;

const RECORDINGS = {
  video: {
    track: 'video',
    noun: 'video',
    seconds: LIMITS.videoSeconds,
    formats: 'MP4, MOV or WebM',
  },
  voice: {
    track: 'audio',
    noun: 'voice note',
    seconds: LIMITS.voiceSeconds,
    formats: 'M4A, WebM, Ogg, MP3 or WAV',
  },
} as const;

const wrongType = (message: string) => new Refusal(415, 'wrong_type', message);

/** The length comes from the last packet, as a browser's recording has none in its header. */
async function inspect(path: string) {
  const input = new Input({
    source: new FilePathSource(path, { handleUnhandledError: noop }),
    formats: [MP4, QTFF, WEBM, MATROSKA, OGG, MP3, WAVE],
  });
  try {
    return {
      track: (await input.getPrimaryVideoTrack()) ? 'video' : 'audio',
      container: (await input.getFormat()).mimeType.split('/')[1],
      seconds: (await input.computeDuration()) - Math.max(0, await input.getFirstTimestamp()),
    };
  } catch {
    return null;
  } finally {
    input.dispose();
  }
}

async function checkRecording(kind: keyof typeof RECORDINGS, path: string): Promise<string> {
  const { track, noun, seconds, formats } = RECORDINGS[kind];
  const found = await inspect(path);
  if (found?.track !== track || !(found.seconds > 0))
    throw wrongType(`The file is not a ${noun} that can be read. Use ${formats}.`);
  if (found.seconds > seconds + OVERRUN_SECONDS)
    throw new Refusal(
      422,
      'too_long',
      `The ${noun} lasts ${Math.round(found.seconds)} seconds. The limit is ${seconds}.`,
    );
  return `${track}/${found.container}`;
}

async function checkNote(path: string): Promise<string> {
  const bytes = await readFile(path);
  if (!isUtf8(bytes) || bytes.includes(0)) throw wrongType('A text note must be UTF-8 text.');
  if (!bytes.toString().trim()) throw new Refusal(422, 'empty_note', 'The text note is empty.');
  return 'text/plain; charset=utf-8';
}

/** Refuses a video, voice or text file that is not what its capture says, or is too long. */
export async function checkDatasetFile(
  kind: Exclude<CaptureKind, 'photo'>,
  path: string,
): Promise<{ contentType: string }> {
  return { contentType: await (kind === 'text' ? checkNote(path) : checkRecording(kind, path)) };
}
