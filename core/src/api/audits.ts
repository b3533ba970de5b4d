import { z } from 'zod';
import { auditStatusSchema, auditSummarySchema } from '../model/audit';
import { idSchema, instantSchema, namedSchema } from '../model/fields';
import { boxEditSchema, verdictSchema } from '../model/findings';

const pageQuerySchema = z.object({
  verdict: verdictSchema.optional(),
  cursor: z.string().max(200).optional(),
  limit: z.coerce.number<number>().int().min(1).max(100).default(30),
});

export const historyQuerySchema = pageQuerySchema.extend({
  from: instantSchema.optional(),
  to: instantSchema.optional(),
  storeId: idSchema.optional(),
  status: auditStatusSchema.optional(),
});

export const reviewQueueQuerySchema = pageQuerySchema.extend({
  /** Comma-separated. */
  distributorIds: z
    .string()
    .transform((ids) => ids.split(',').filter(Boolean))
    .pipe(z.array(idSchema))
    .optional(),
  territoryId: idSchema.optional(),
});

export const auditPageSchema = z.object({
  items: z.array(auditSummarySchema),
  nextCursor: z.string().nullable(),
});
export type AuditPage = z.infer<typeof auditPageSchema>;

export const filterChoicesSchema = z.object({
  stores: z.array(namedSchema),
  distributors: z.array(namedSchema),
  territories: z.array(namedSchema),
});

const NEEDS_REASON = 'Give a reason for rejecting.';

export const reviewSchema = z.discriminatedUnion('decision', [
  z.object({ decision: z.literal('approve') }),
  z.object({
    decision: z.literal('reject'),
    reason: z.string(NEEDS_REASON).trim().min(1, NEEDS_REASON).max(1000),
  }),
]);
export type Review = z.infer<typeof reviewSchema>;

export const correctionRequestSchema = z.object({
  edit: boxEditSchema,
  /** How many corrections the sender has seen. A stale or repeated edit is refused with 409. */
  seenCorrections: z.int().min(0),
});
