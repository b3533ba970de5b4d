import type { Readable } from 'node:stream';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { tooLarge } from '../errors';

const RAW = 'application/octet-stream';

export function acceptRawBodies(app: FastifyInstance): void {
  app.addContentTypeParser(RAW, (_request, payload, done) => done(null, payload));
}

/** Phones label uploads in all sorts of ways, so the label is ignored and the bytes decide. */
export async function leaveBodyUnread(request: FastifyRequest): Promise<void> {
  request.raw.headers['content-type'] = RAW;
}

export async function* cappedBody(
  request: FastifyRequest,
  payload: Readable | undefined,
  maxBytes: number,
): AsyncIterable<Buffer> {
  if (Number(request.headers['content-length']) > maxBytes) throw tooLarge(maxBytes);
  if (!payload) return;
  let bytes = 0;
  try {
    // The connection has to outlive a refusal, or the sender would never hear it.
    for await (const chunk of payload.iterator({ destroyOnReturn: false })) {
      bytes += chunk.length;
      if (bytes > maxBytes) throw tooLarge(maxBytes);
      yield chunk;
    }
  } finally {
    payload.resume();
  }
}
