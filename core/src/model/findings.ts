import { z } from 'zod';
import { facingSchema, guessSchema, rectSchema, shelfReadingSchema } from '../reading';

export const boxSchema = facingSchema.extend({
  /** Unique in its audit, and kept through corrections. */
  id: z.int(),
  corrected: z.boolean(),
});
export type Box = z.infer<typeof boxSchema>;

export const shelfSchema = shelfReadingSchema.extend({ boxes: z.array(boxSchema) });
export type Shelf = z.infer<typeof shelfSchema>;

export const verdictSchema = z.enum(['pass', 'fail']);
export type Verdict = z.infer<typeof verdictSchema>;

export const lineSchema = z.object({
  skuId: z.string(),
  expected: z.int(),
  found: z.int(),
  status: z.enum(['ok', 'short', 'missing', 'extra']),
});
export type Line = z.infer<typeof lineSchema>;

/** Percentages are unrounded: show them with `formatPct`. Lines come worst first. */
export const scoreSchema = z.object({
  verdict: verdictSchema,
  compliancePct: z.number(),
  sosPct: z.number(),
  osaPct: z.number(),
  lines: z.array(lineSchema),
  failReasons: z.array(z.string()),
});
export type Score = z.infer<typeof scoreSchema>;

const boxIdsSchema = z.array(z.int());

const sliceSchema = z.object({
  kind: z.enum(['own', 'rival', 'unknown']),
  label: z.string(),
  facings: z.int(),
  facingsPct: z.number(),
  widthPct: z.number(),
  boxIds: boxIdsSchema,
});
export type Slice = z.infer<typeof sliceSchema>;

export const shareSchema = z.object({
  /** Own brands' share of the occupied shelf width. A stack takes its width once. */
  widthPct: z.number(),
  byKind: z.array(sliceSchema),
  byBrand: z.array(sliceSchema),
  byTier: z.array(z.object({ tier: z.int(), slices: z.array(sliceSchema) })),
});
export type Share = z.infer<typeof shareSchema>;

export const tierComparisonSchema = z.object({
  tier: z.int(),
  inPhoto: z.boolean(),
  /** Planned SKUs from left to right, then whatever else stands there. Null is unknown products. */
  entries: z.array(
    z.object({
      skuId: z.string().nullable(),
      planned: z.int(),
      found: z.int(),
      boxIds: boxIdsSchema,
    }),
  ),
  emptyFacings: z.int(),
});
export type TierComparison = z.infer<typeof tierComparisonSchema>;

export const fixSchema = z.object({
  action: z.enum(['add', 'move']),
  skuId: z.string(),
  facings: z.int(),
  tier: z.int(),
  /** Points of compliance that the fix gains. */
  gainPct: z.number(),
  /** What the photo shows where the facings belong. */
  slot: z.enum(['empty', 'taken', 'unreadable', 'not_in_photo', 'no_room']),
  area: rectSchema.nullable(),
  text: z.string(),
  detail: z.string(),
});
export type Fix = z.infer<typeof fixSchema>;

export const questionSchema = z.object({
  boxId: z.int(),
  guesses: z.array(guessSchema),
  /** The answers to the decisive questions could together change the verdict. */
  decisive: z.boolean(),
});
export type Question = z.infer<typeof questionSchema>;

export const noticeSchema = z.object({
  kind: z.enum(['other_bay', 'partial_bay', 'unreadable']),
  text: z.string(),
});
export type Notice = z.infer<typeof noticeSchema>;

/** What lies behind the score. None of it changes the verdict. */
export const insightsSchema = z.object({
  /** Add to a box's or gap's tier to get the planogram's, which all insights use. */
  tierOffset: z.int(),
  /** Planned facings that stand on their planned tier. */
  placementPct: z.number(),
  share: shareSchema,
  tiers: z.array(tierComparisonSchema),
  fixes: z.array(fixSchema),
  questions: z.array(questionSchema),
  notices: z.array(noticeSchema),
});
export type Insights = z.infer<typeof insightsSchema>;

const drawnRectSchema = rectSchema.refine(
  ({ x, y, w, h }) => w > 0 && h > 0 && x + w <= 1.001 && y + h <= 1.001,
  'A box has a size and lies inside the photo.',
);

/** Renaming a box to the SKU it has confirms it; to null, marks it as another product. */
export const boxEditSchema = z.discriminatedUnion('action', [
  z.object({ action: z.literal('rename'), boxId: z.int(), skuId: z.uuid().nullable() }),
  z.object({ action: z.literal('remove'), boxId: z.int() }),
  z.object({ action: z.literal('add'), rect: drawnRectSchema, skuId: z.uuid().nullable() }),
]);
export type BoxEdit = z.infer<typeof boxEditSchema>;
