import { z } from 'zod';
import { idSchema, instantSchema, latSchema, lngSchema } from './fields';

export const captureKindSchema = z.enum(['photo', 'video', 'voice', 'text']);
export type CaptureKind = z.infer<typeof captureKindSchema>;

export const qualityFlagSchema = z.enum(['blur', 'glare', 'low_light', 'tilt', 'low_resolution']);
export type QualityFlag = z.infer<typeof qualityFlagSchema>;

export const QUALITY_FLAG_LABELS: Record<QualityFlag, string> = {
  blur: 'Blur',
  glare: 'Glare',
  low_light: 'Low light',
  tilt: 'Tilted',
  low_resolution: 'Low resolution',
};

export const zoomSchema = z.literal([0.5, 1, 2]);
export type Zoom = z.infer<typeof zoomSchema>;

const sha256Schema = z.string().regex(/^[0-9a-f]{64}$/, 'Expected a SHA-256 in lower-case hex.');
const orNull = <Schema extends z.ZodType>(schema: Schema) => schema.nullable().default(null);

/**
 * A shelf photo names its visit and planogram, and its audit takes the capture's id.
 * A dataset capture names its worklist and SKU.
 */
export const captureFieldsSchema = z.object({
  id: idSchema,
  kind: captureKindSchema,
  visitId: orNull(idSchema),
  /** May be left out when the visit has one audit task. */
  planogramId: orNull(idSchema),
  /** The audit that this photo replaces. */
  retakeOf: orNull(idSchema),
  worklistId: orNull(idSchema),
  skuId: orNull(idSchema),
  zoom: zoomSchema.default(1),
  pitchDeg: orNull(z.number()),
  rollDeg: orNull(z.number()),
  qualityFlags: z.array(qualityFlagSchema).max(10).default([]),
  lat: orNull(latSchema),
  lng: orNull(lngSchema),
  accuracyM: orNull(z.number().min(0)),
  mockedLocation: z.boolean().default(false),
  /** False for a picture chosen from files or a sample shelf. */
  live: z.boolean().default(true),
  capturedAt: instantSchema,
  /** When given, a file with another checksum is refused. */
  sha256: orNull(sha256Schema),
});

export const newCaptureSchema = captureFieldsSchema
  .refine((capture) => (capture.worklistId === null) === (capture.skuId === null), {
    path: ['skuId'],
    error: 'A dataset capture names both its worklist and its SKU.',
  })
  .refine((capture) => capture.worklistId || (capture.visitId && capture.kind === 'photo'), {
    path: ['visitId'],
    error: 'A shelf capture is a photo that names its visit.',
  })
  .refine((capture) => !capture.live || (capture.lat !== null && capture.lng !== null), {
    path: ['lat'],
    error: 'A live capture needs its GPS position.',
  });
export type NewCapture = z.infer<typeof newCaptureSchema>;

export const captureSchema = captureFieldsSchema.extend({
  remoteUrl: z.string().nullable(),
  auditId: idSchema.nullable(),
});
export type Capture = z.infer<typeof captureSchema>;

/** Proof that the file is on the server's disk. The phone deletes its copy only on a match. */
export const receiptSchema = z.object({
  id: idSchema,
  sha256: sha256Schema,
  bytes: z.int(),
  remoteUrl: z.string(),
  auditId: idSchema.nullable(),
});
export type Receipt = z.infer<typeof receiptSchema>;
