import type { CaptureKind } from '@shelf-audit/core';
import { format } from 'date-fns';
import type { GlyphName } from '@/components/ui';
import type { Tone } from '@/theme';
import type { OutboxItem } from './engine/item';
import { isHeldUp, MAX_TRIES } from './engine/schedule';

export const KINDS: Record<
  CaptureKind | Exclude<OutboxItem['type'], 'capture'>,
  { name: string; icon: GlyphName }
> = {
  photo: { name: 'Photo', icon: 'camera-outline' },
  video: { name: 'Video', icon: 'videocam-outline' },
  voice: { name: 'Voice note', icon: 'mic-outline' },
  text: { name: 'Text note', icon: 'document-text-outline' },
  submission: { name: 'Audit submission', icon: 'paper-plane-outline' },
  deletion: { name: 'Audit deletion', icon: 'trash-outline' },
  completion: { name: 'Visit completion', icon: 'flag-outline' },
};

export const kindOf = (item: OutboxItem) =>
  KINDS[item.type === 'capture' ? item.capture.kind : item.type];

/** Where the item stands, and what will happen to it next. */
export function describeProgress(
  item: OutboxItem,
  queue: OutboxItem[],
  online: boolean,
): { text: string; tone: Tone } {
  const cause = item.problem?.message.replace(/\.?$/, '.');
  if (item.syncState === 'uploading') return { text: 'Sending…', tone: 'accent' };
  if (item.problem?.refused) return { text: `Not accepted. ${cause}`, tone: 'bad' };
  if (item.syncState === 'error')
    return { text: `Not sent after ${MAX_TRIES} tries. ${cause}`, tone: 'bad' };
  if (!online) return { text: 'Waiting for a connection', tone: 'warn' };
  if (isHeldUp(item, queue)) return { text: 'Waiting for an earlier item', tone: 'neutral' };
  if (item.nextTryAt === null) return { text: 'Waiting its turn', tone: 'neutral' };
  return { text: `${cause} Next try at ${format(item.nextTryAt, 'HH:mm')}.`, tone: 'warn' };
}
