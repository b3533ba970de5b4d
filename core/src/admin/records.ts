import { z } from 'zod';
import { auditStatusSchema } from '../model/audit';
import { captureKindSchema, qualityFlagSchema } from '../model/capture';
import { planogramItemSchema, skuSchema } from '../model/catalogue';
import { daySchema, idSchema, instantSchema, namedSchema } from '../model/fields';
import { verdictSchema } from '../model/findings';
import { storeSchema, userSchema } from '../model/organisation';
import { visitStatusSchema } from '../model/visit';
import { taskInputSchema } from './inputs';

const archivable = { archived: z.boolean() };

export const namedRecordSchema = namedSchema.extend({ ...archivable, storeCount: z.int() });
export type NamedRecord = z.infer<typeof namedRecordSchema>;

/** An archived user is deactivated. */
export const userRecordSchema = userSchema
  .omit({ orgId: true, orgName: true, demo: true })
  .extend(archivable);
export type UserRecord = z.infer<typeof userRecordSchema>;

export const storeRecordSchema = storeSchema.extend({ ...archivable, code: z.string().nullable() });
export type StoreRecord = z.infer<typeof storeRecordSchema>;

export const pictureSchema = z.object({
  id: idSchema,
  url: z.string(),
  source: z.enum(['upload', 'dataset', 'correction']),
});
export type Picture = z.infer<typeof pictureSchema>;

export const skuRecordSchema = skuSchema.omit({ refImageUrl: true }).extend({
  ...archivable,
  pictures: z.array(pictureSchema),
  warnings: z.array(z.string()),
});
export type SkuRecord = z.infer<typeof skuRecordSchema>;

export const planogramRecordSchema = namedSchema.extend({
  ...archivable,
  storeIds: z.array(idSchema),
  items: z.array(planogramItemSchema),
  passThreshold: z.number(),
  warnings: z.array(z.string()),
});
export type PlanogramRecord = z.infer<typeof planogramRecordSchema>;

export const worklistRecordSchema = namedSchema.extend({
  ...archivable,
  items: z.array(z.object({ skuId: idSchema, targetCount: z.int(), capturedCount: z.int() })),
});
export type WorklistRecord = z.infer<typeof worklistRecordSchema>;

export const visitRecordSchema = z.object({
  ...archivable,
  id: idSchema,
  userId: idSchema,
  storeId: idSchema,
  date: daySchema,
  order: z.int(),
  status: visitStatusSchema,
  tasks: z.array(taskInputSchema.extend({ name: z.string(), done: z.boolean() })),
});
export type VisitRecord = z.infer<typeof visitRecordSchema>;

export const materialRecordSchema = z.object({
  id: idSchema,
  kind: captureKindSchema,
  worklistId: idSchema,
  skuId: idSchema,
  userId: idSchema,
  capturedAt: instantSchema,
  qualityFlags: z.array(qualityFlagSchema),
  /** A photo's takes `?size=small` or `large`. */
  url: z.string(),
  /** It serves as a reference picture. */
  accepted: z.boolean(),
});
export type MaterialRecord = z.infer<typeof materialRecordSchema>;

export const auditRecordSchema = z.object({
  id: idSchema,
  capturedAt: instantSchema,
  userId: idSchema,
  storeId: idSchema,
  planogramId: idSchema,
  passThreshold: z.number(),
  status: auditStatusSchema,
  verdict: verdictSchema.nullable(),
  compliancePct: z.number().nullable(),
  sosPct: z.number().nullable(),
  osaPct: z.number().nullable(),
  offSite: z.boolean(),
});
export type AuditRecord = z.infer<typeof auditRecordSchema>;

export const overviewSchema = z.object({
  counts: z.record(z.enum(['stores', 'skus', 'pictures', 'planograms', 'reps', 'visits']), z.int()),
  warnings: z.array(
    z.object({ resource: z.enum(['skus', 'users']), id: idSchema, text: z.string() }),
  ),
  warningCount: z.int(),
});
export type Overview = z.infer<typeof overviewSchema>;
