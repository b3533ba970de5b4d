import { debounce } from 'es-toolkit';
import type { z } from 'zod';
import { unreachable } from './api';
import { sendFile } from './device/sendFile';
import type { FileRequest } from './device/sendFile.types';

/** A slow upload may take as long as it needs. One that stands still for this long is given up. */
const STALL_MS = 90_000;

/** Sends a local file. A reply that does not fit `response` is not our server's. */
export async function uploadFile<Reply>(
  uri: string,
  { method, url, response, signal, onProgress }: FileRequest & { response: z.ZodType<Reply> },
): Promise<Reply> {
  const sending = new AbortController();
  const abort = () => sending.abort();
  const abortIfStalled = debounce(abort, STALL_MS);
  signal?.addEventListener('abort', abort);
  if (signal?.aborted) abort();
  abortIfStalled();
  const reply = await sendFile(uri, {
    method,
    url,
    signal: sending.signal,
    onProgress(share) {
      abortIfStalled();
      onProgress?.(share);
    },
  }).finally(abortIfStalled.cancel);
  const parsed = response.safeParse(reply);
  if (!parsed.success) throw unreachable();
  return parsed.data;
}
