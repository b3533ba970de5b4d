import { z } from 'zod';
import { newPasswordSchema } from '../api/auth';
import {
  DEFAULT_PASS_THRESHOLD,
  planogramItemSchema,
  planogramSchema,
  skuSchema,
} from '../model/catalogue';
import { daySchema, emailSchema, nameSchema } from '../model/fields';
import { DEFAULT_STORE_RADIUS_M, roleSchema, storeSchema } from '../model/organisation';

const choice = (noun: string) => z.uuid(`Choose a ${noun}.`);

/** Marks each entry that repeats an earlier one, at the field where a form can show it. */
const withoutRepeats =
  <Entry>(keyOf: (entry: Entry) => unknown, field: string, message: string) =>
  (entries: Entry[], context: z.RefinementCtx) => {
    const seen = new Set<unknown>();
    entries.forEach((entry, index) => {
      if (seen.has(keyOf(entry)))
        context.addIssue({ code: 'custom', path: [index, field], message });
      seen.add(keyOf(entry));
    });
  };

export const namedInputSchema = z.object({ name: nameSchema });

export const userInputSchema = z.object({
  name: nameSchema,
  email: emailSchema.pipe(z.string().max(254)),
  role: roleSchema,
  datasetEnabled: z.boolean().default(false),
  territoryId: choice('territory').nullable().default(null),
  distributorIds: z.array(choice('distributor')).max(1000).default([]),
});
export type UserInput = z.infer<typeof userInputSchema>;

export const passwordInputSchema = z.object({ password: newPasswordSchema });
export const newUserInputSchema = userInputSchema.extend(passwordInputSchema.shape);
export type NewUserInput = z.infer<typeof newUserInputSchema>;

/** The brand's own number for a store, by which imports know it. */
export const storeCodeSchema = z.string().trim().max(100);

export const storeInputSchema = storeSchema.omit({ id: true }).extend({
  code: storeCodeSchema
    .nullable()
    .default(null)
    .transform((code) => code || null),
  territoryId: choice('territory'),
  distributorId: choice('distributor'),
  radiusM: storeSchema.shape.radiusM.default(DEFAULT_STORE_RADIUS_M),
});
export type StoreInput = z.infer<typeof storeInputSchema>;

export const skuInputSchema = skuSchema.omit({ id: true, refImageUrl: true }).extend({
  brand: skuSchema.shape.brand.default(''),
});
export type SkuInput = z.infer<typeof skuInputSchema>;

export const PLANOGRAM_MAX_ITEMS = 2000;

export const planogramInputSchema = z.object({
  name: nameSchema,
  storeIds: z.array(choice('store')).max(100_000).default([]),
  /** Within a tier, from left to right. A SKU may stand in several places. */
  items: z
    .array(planogramItemSchema.extend({ skuId: choice('SKU') }))
    .min(1, 'A planogram needs at least one SKU.')
    .max(PLANOGRAM_MAX_ITEMS),
  passThreshold: planogramSchema.shape.passThreshold.default(DEFAULT_PASS_THRESHOLD),
});
export type PlanogramInput = z.infer<typeof planogramInputSchema>;

export const worklistInputSchema = z.object({
  name: nameSchema,
  items: z
    .array(z.object({ skuId: choice('SKU'), targetCount: z.int().min(1).max(10_000) }))
    .min(1, 'A worklist needs at least one SKU.')
    .max(1000)
    .superRefine(withoutRepeats((item) => item.skuId, 'skuId', 'This SKU is already listed.')),
});
export type WorklistInput = z.infer<typeof worklistInputSchema>;

export const VISIT_MAX_TASKS = 50;

export const taskInputSchema = z.object({
  type: z.enum(['audit', 'dataset']),
  /** The planogram of an audit task, or the worklist of a dataset task. */
  targetId: choice('planogram or worklist'),
  required: z.boolean().default(true),
});
export type TaskInput = z.infer<typeof taskInputSchema>;

export const visitOrderSchema = z.int().min(1).max(1000);

export const visitInputSchema = z.object({
  userId: choice('user'),
  storeId: choice('store'),
  date: daySchema,
  /** Its place in the user's day. Null puts it last. */
  order: visitOrderSchema.nullable().default(null),
  tasks: z
    .array(taskInputSchema)
    .min(1, 'A visit needs at least one task.')
    .max(VISIT_MAX_TASKS)
    .superRefine(
      withoutRepeats((task) => task.targetId, 'targetId', 'This task is already listed.'),
    ),
});
export type VisitInput = z.infer<typeof visitInputSchema>;

/** Plain words for the rules that carry no message of their own. Pass it as `error` when parsing. */
export const plainMessage: z.core.$ZodErrorMap = (issue) => {
  const unit = 'origin' in issue && issue.origin === 'string' ? ' characters' : '';
  if (issue.code === 'too_big') return `Use at most ${issue.maximum}${unit}.`;
  if (issue.code === 'too_small') return `Use at least ${issue.minimum}${unit}.`;
  if (issue.input === undefined || issue.input === null) return 'Fill this in.';
  if (issue.code === 'invalid_type' && issue.expected === 'int') return 'Use a whole number.';
  if (issue.code === 'invalid_type' && issue.expected === 'number') return 'Enter a number.';
  if (issue.code === 'invalid_format' && issue.format === 'date') return 'Enter a date.';
};
