import type { Visit } from '@shelf-audit/core';
import type { Labels } from './engine/item';
import type { CaptureDraft } from './engine/outbox';
import { currentOutbox } from './runtime';

// Each resolves once the change is safe on the device, and fails if it is not.

export const queueCapture = async (draft: CaptureDraft): Promise<void> =>
  currentOutbox().addCapture(draft);

export const queueSubmission = async ({
  auditId,
  visitId,
  ...labels
}: { auditId: string; visitId: string } & Labels): Promise<void> =>
  currentOutbox().addSubmission(auditId, visitId, labels);

export const queueCompletion = async ({ id, store }: Visit): Promise<void> =>
  currentOutbox().addCompletion(id, { title: store.name, subtitle: store.chain });

export const retryItem = async (id: string): Promise<void> => currentOutbox().retry(id);

export const discardItem = async (id: string): Promise<void> => currentOutbox().discard(id);

/** Skips every backoff. Resolves when nothing more can be sent. */
export async function syncNow(): Promise<void> {
  const outbox = currentOutbox();
  await outbox.reconnected();
  await outbox.drain();
}
