import { z } from 'zod';
import { daySchema } from '../model/fields';

export const groupBySchema = z.enum(['date', 'chain', 'territory']);
export type GroupBy = z.infer<typeof groupBySchema>;

export const dashboardQuerySchema = z.object({
  groupBy: groupBySchema.default('date'),
  /** The caller's local date. */
  today: daySchema.optional(),
});

export const dashboardSchema = z.object({
  groupBy: groupBySchema,
  from: daySchema,
  to: daySchema,
  /** One point for each day, chain or territory that has audits. */
  points: z.array(z.object({ label: z.string(), compliancePct: z.number(), audits: z.int() })),
  week: z.object({
    from: daySchema,
    to: daySchema,
    total: z.int(),
    completed: z.int(),
    missed: z.int(),
  }),
});
export type Dashboard = z.infer<typeof dashboardSchema>;
