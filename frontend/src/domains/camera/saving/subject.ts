import type { NewCapture } from '@shelf-audit/core';
import type { CaptureDraft } from '@/domains/outbox';
import { newId } from '@/services/device/newId';

/** A stop any sooner is the second half of a double tap on start. */
export const SHORTEST_RECORDING_MS = 1000;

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
  return { ...labels, uri, capture: { id: newId(), capturedAt, ...purpose, ...fields } };
}
