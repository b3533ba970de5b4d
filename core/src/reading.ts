import { z } from 'zod';

const fraction = z.number().min(0).max(1);

/** A part of the upright photo, as fractions of its size, from the top left. */
export const rectSchema = z.object({ x: fraction, y: fraction, w: fraction, h: fraction });
export type Rect = z.infer<typeof rectSchema>;

/** Tier 1 is the top shelf in the photo. */
const placedSchema = rectSchema.extend({ tier: z.int().min(1) });

export const guessSchema = z.object({ skuId: z.string(), score: z.number() });
export type Guess = z.infer<typeof guessSchema>;

export const facingSchema = placedSchema.extend({
  skuId: z.string().nullable(),
  /** How sure it is that this is a facing, whatever its SKU. */
  confidence: fraction,
  guesses: z.array(guessSchema),
  /** The name, or the lack of one, is worth putting to a person. */
  doubtful: z.boolean(),
});
export type Facing = z.infer<typeof facingSchema>;

/** An empty stretch of shelf, with about how many facings would fill it. */
export const gapSchema = placedSchema.extend({ facings: z.int().min(1) });
export type Gap = z.infer<typeof gapSchema>;

export const unreadableRegionSchema = rectSchema.extend({
  cause: z.enum(['dark', 'blur', 'glare']),
});
export type UnreadableRegion = z.infer<typeof unreadableRegionSchema>;

/** All that recognition sees in one photo. It knows nothing of the planogram. */
export const shelfReadingSchema = z.object({
  /** Pixels of the upright original. */
  width: z.int(),
  height: z.int(),
  tierCount: z.int(),
  boxes: z.array(facingSchema),
  gaps: z.array(gapSchema),
  unreadable: z.array(unreadableRegionSchema),
});
export type ShelfReading = z.infer<typeof shelfReadingSchema>;
