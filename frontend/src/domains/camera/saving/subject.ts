import type { NewCapture } from '@shelf-audit/core';
import { randomUUID } from 'expo-crypto';
import type { CaptureDraft } from '@/domains/outbox';

/** What a capture is of, and the names that it is listed under. */
export interface Subject {
  title: string;
  subtitle: string;
  purpose: Partial<
    Pick<NewCapture, 'visitId' | 'planogramId' | 'retakeOf' | 'worklistId' | 'skuId'>
  >;
}

/** A temporary file that a sensor or the user has just given. */
export type Take = { uri: string } & Pick<NewCapture, 'kind'> &
  Partial<
    Pick<NewCapture, 'zoom' | 'pitchDeg' | 'rollDeg' | 'qualityFlags' | 'live' | 'capturedAt'>
  >;

export function draftOf({ purpose, ...labels }: Subject, { uri, ...fields }: Take): CaptureDraft {
  const capturedAt = new Date().toISOString();
  return { ...labels, uri, capture: { id: randomUUID(), capturedAt, ...purpose, ...fields } };
}
