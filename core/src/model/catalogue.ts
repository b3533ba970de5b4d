import { z } from 'zod';
import { idSchema, nameSchema } from './fields';

export const skuSchema = z.object({
  /** A uuid on the server; the code on the command line. */
  id: z.string(),
  code: z.string().trim().min(1, 'Enter a code.').max(100),
  name: nameSchema,
  brand: z.string().trim().max(200),
  isOwnBrand: z.boolean(),
  /** A path on the server, which needs the access token. */
  refImageUrl: z.string().nullable(),
});
export type Sku = z.infer<typeof skuSchema>;

export const DEFAULT_PASS_THRESHOLD = 80;

export const planogramItemSchema = z.object({
  skuId: z.string(),
  expectedFacings: z.int().min(1).max(1000),
  tier: z.int().min(1).max(30),
});
export type PlanogramItem = z.infer<typeof planogramItemSchema>;

export const planogramSchema = z.object({
  id: idSchema,
  name: nameSchema,
  storeIds: z.array(idSchema),
  /** Within a tier, from left to right. */
  items: z.array(planogramItemSchema).min(1, 'A planogram needs at least one SKU.').max(2000),
  passThreshold: z.number().min(0).max(100),
});
export type Planogram = z.infer<typeof planogramSchema>;

/** The part of a planogram that scoring reads. */
export type Plan = Pick<Planogram, 'items' | 'passThreshold'>;

export const worklistSchema = z.object({
  id: idSchema,
  name: nameSchema,
  items: z.array(
    z.object({
      skuId: idSchema,
      sku: skuSchema,
      targetCount: z.int().min(1),
      capturedCount: z.int().min(0),
      /** The caller's own captures in the count, so that the app never counts a queued one twice. */
      ownCaptureIds: z.array(idSchema),
    }),
  ),
});
export type Worklist = z.infer<typeof worklistSchema>;
