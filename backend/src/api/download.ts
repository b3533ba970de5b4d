import path from 'node:path';
import type { Readable } from 'node:stream';
import type { FastifyReply } from 'fastify';

export type Download = ({ file: string } | { content: Buffer | string | Readable }) & {
  contentType: string;
  /** Offers it for saving under this name. */
  fileName?: string;
};

/** RFC 8187, which leaves a user's text no way to break out of the header. */
const encodeName = (name: string) =>
  encodeURIComponent(name).replace(/['()*]/g, (char) => `%${char.charCodeAt(0).toString(16)}`);

export function sendDownload(reply: FastifyReply, download: Download): FastifyReply {
  // A browser may keep a copy, but has to ask again, and so be checked again, before each use.
  reply.type(download.contentType).header('cache-control', 'private, no-cache');
  if (download.fileName)
    reply.header(
      'content-disposition',
      `attachment; filename*=UTF-8''${encodeName(download.fileName)}`,
    );
  if ('content' in download) return reply.send(download.content);
  return reply.sendFile(path.basename(download.file), path.dirname(download.file), {
    contentType: false,
    cacheControl: false,
  });
}
