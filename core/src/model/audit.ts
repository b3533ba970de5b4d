import { z } from 'zod';
import { gapSchema, unreadableRegionSchema } from '../reading';
import { qualityFlagSchema, zoomSchema } from './capture';
import { planogramItemSchema, skuSchema } from './catalogue';
import { idSchema, instantSchema, namedSchema } from './fields';
import { boxSchema, insightsSchema, lineSchema, scoreSchema, verdictSchema } from './findings';

export const auditStatusSchema = z.enum([
  'queued',
  'analysing',
  'done',
  'failed',
  'submitted',
  'approved',
  'rejected',
]);
export type AuditStatus = z.infer<typeof auditStatusSchema>;

export const isAwaitingAnalysis = (status: AuditStatus): boolean =>
  status === 'queued' || status === 'analysing';

export const wasSubmitted = (status: AuditStatus): boolean =>
  status === 'submitted' || status === 'approved' || status === 'rejected';

/** A row of the history or the review queue. Figures are null until the analysis is done. */
export const auditSummarySchema = z.object({
  id: idSchema,
  captureId: idSchema,
  visitId: idSchema,
  planogramId: idSchema,
  planogramName: z.string(),
  passThreshold: z.number(),
  store: namedSchema.extend({ chain: z.string() }),
  distributor: namedSchema,
  territory: namedSchema,
  rep: namedSchema,
  capturedAt: instantSchema,
  status: auditStatusSchema,
  verdict: verdictSchema.nullable(),
  compliancePct: z.number().nullable(),
  sosPct: z.number().nullable(),
  osaPct: z.number().nullable(),
  offSite: z.boolean(),
  live: z.boolean(),
  qualityFlags: z.array(qualityFlagSchema),
  corrected: z.boolean(),
  verdictChangedByHand: z.boolean(),
  reviewerId: idSchema.nullable(),
  rejectReason: z.string().nullable(),
  /** The retake that took this audit's place. */
  replacedBy: idSchema.nullable(),
});
export type AuditSummary = z.infer<typeof auditSummarySchema>;

export const correctionSchema = z.object({
  action: z.enum(['rename', 'remove', 'add']),
  boxId: z.int(),
  fromSkuId: z.string().nullable(),
  toSkuId: z.string().nullable(),
  by: namedSchema,
  at: instantSchema,
});
export type Correction = z.infer<typeof correctionSchema>;

export const auditSchema = auditSummarySchema.extend({
  lines: z.array(lineSchema),
  failReasons: z.array(z.string()),
  boxes: z.array(boxSchema),
  gaps: z.array(gapSchema),
  unreadable: z.array(unreadableRegionSchema),
  insights: insightsSchema.nullable(),
  /** Why the status is `failed`. */
  failureReason: z.string().nullable(),
  /** The planogram's items, and every SKU that the audit mentions, as they were when it was scored. */
  items: z.array(planogramItemSchema),
  skus: z.array(skuSchema),
  modelVersion: z.string().nullable(),
  /** Paths on the server, which need the access token. Null until the photo has been read. */
  photo: z
    .object({
      width: z.int(),
      height: z.int(),
      originalUrl: z.string(),
      /** An upright JPEG for screens. */
      previewUrl: z.string(),
      overlayUrl: z.string(),
    })
    .nullable(),
  zoom: zoomSchema,
  distanceM: z.number().nullable(),
  accuracyM: z.number().nullable(),
  mockedLocation: z.boolean(),
  /** The result before any correction. Null while nothing is corrected. */
  machine: scoreSchema.extend({ boxes: z.array(boxSchema) }).nullable(),
  corrections: z.array(correctionSchema),
  /** Corrected crops of this audit that now serve as reference pictures. */
  learnedReferences: z.array(z.object({ id: idSchema, boxId: z.int(), skuId: idSchema })),
  /** The audit that this retake replaced, if it was scored. */
  previous: scoreSchema.extend({ id: idSchema, capturedAt: instantSchema }).nullable(),
  reviewerName: z.string().nullable(),
  /** It will be submitted as soon as its analysis is done. */
  submitRequested: z.boolean(),
  /** What the caller may do with it now. */
  can: z.object({
    correct: z.boolean(),
    submit: z.boolean(),
    delete: z.boolean(),
    retry: z.boolean(),
    retake: z.boolean(),
    review: z.boolean(),
    withdrawReference: z.boolean(),
  }),
});
export type Audit = z.infer<typeof auditSchema>;
