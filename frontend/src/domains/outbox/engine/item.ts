import { captureFieldsSchema } from '@shelf-audit/core';
import { z } from 'zod';

const commonSchema = z.object({
  /** Items outlive app updates. A new shape takes a new version and a step in `readItem`. */
  version: z.literal(1),
  id: z.string(),
  /** The place in the queue. It is a counter, as the phone's clock can be set back. */
  order: z.int(),
  title: z.string(),
  subtitle: z.string(),
  visitId: z.string().nullable(),
  syncState: z.enum(['pending', 'uploading', 'error']),
  /** The share of the file that the current try has sent. */
  progress: z.number().catch(0),
  retryCount: z.int(),
  nextTryAt: z.number().nullable(),
  /** Why the last try failed. A refusal is tried again only when the user asks. */
  problem: z.object({ message: z.string(), refused: z.boolean() }).nullable(),
});

const captureItemSchema = commonSchema.extend({
  type: z.literal('capture'),
  capture: captureFieldsSchema,
  /** The kept file is named by the item's id, since iOS moves the documents folder on updates. */
  file: z.object({ sourceUri: z.string(), bytes: z.int() }),
  /** The server may have heard of this capture. */
  announced: z.boolean(),
});

const itemSchema = z.discriminatedUnion('type', [
  captureItemSchema,
  commonSchema.extend({ type: z.literal('submission'), auditId: z.string() }),
  commonSchema.extend({ type: z.literal('deletion'), auditId: z.string() }),
  commonSchema.extend({ type: z.literal('completion'), visitId: z.string() }),
]);

export type OutboxItem = z.infer<typeof itemSchema>;
export type CaptureItem = z.infer<typeof captureItemSchema>;
export type Labels = Pick<OutboxItem, 'title' | 'subtitle'>;

export const submissionId = (auditId: string): string => `submission-${auditId}`;
export const deletionId = (auditId: string): string => `deletion-${auditId}`;
export const completionId = (visitId: string): string => `completion-${visitId}`;

export const isCapture = (item: OutboxItem): item is CaptureItem => item.type === 'capture';
export const isRefused = (item: OutboxItem): boolean => item.problem?.refused === true;

export const UNTRIED = {
  syncState: 'pending',
  progress: 0,
  retryCount: 0,
  nextTryAt: null,
  problem: null,
} as const;

/** Null for a record that this version cannot read. The caller leaves such a record alone. */
export function readItem(stored: string): OutboxItem | null {
  try {
    const item = itemSchema.parse(JSON.parse(stored));
    return item.syncState === 'uploading' ? { ...item, syncState: 'pending', progress: 0 } : item;
  } catch {
    return null;
  }
}
