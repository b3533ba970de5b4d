import { format } from 'date-fns';
import { kebabCase } from 'es-toolkit';
import { http, unreachable } from '@/services/api';
import type { ScoredAudit } from '../spotlight';
import type { Size } from '../viewer/viewport';
import { handOver } from './handOver';

/** A full-resolution picture of an audit. */
export interface Picture extends Size {
  title: string;
  path: string;
  /** Without its extension, which the original's format decides. */
  fileName: string;
}

export interface FullPictureProps {
  picture: Picture;
  onClose: () => void;
}

export function listPictures({ photo, store, capturedAt }: ScoredAudit): Picture[] {
  const place = kebabCase(store.name)
    .replace(/[^\p{L}\p{N}-]/gu, '')
    .slice(0, 40);
  const stem = `${place}-${format(capturedAt, 'yyyy-MM-dd-HHmm')}`;
  return [
    { ...photo, title: 'Original photo', path: photo.originalUrl, fileName: stem },
    { ...photo, title: 'Photo with boxes', path: photo.overlayUrl, fileName: `${stem}-boxes` },
  ];
}

/** Hands over the server's bytes untouched. */
export async function savePicture({ path, fileName }: Picture): Promise<void> {
  const reply = await http.get<ArrayBuffer>(path, {
    responseType: 'arraybuffer',
    timeout: 120_000,
  });
  const [type, kind] = /^image\/(\w+)/.exec(String(reply.headers['content-type'])) ?? [];
  if (!type) throw unreachable(reply.status);
  await handOver(reply.data, type, `${fileName}.${kind === 'jpeg' ? 'jpg' : kind}`);
}
