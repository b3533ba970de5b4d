import { sumBy } from 'es-toolkit';
import { z } from 'zod';
import { daySchema } from '../model/fields';

export const groupBySchema = z.enum(['date', 'chain', 'territory']);
export type GroupBy = z.infer<typeof groupBySchema>;

export const dashboardQuerySchema = z.object({
  groupBy: groupBySchema.default('date'),
  /** The caller's local date. */
  today: daySchema.optional(),
});

const pointSchema = z.object({ label: z.string(), compliancePct: z.number(), audits: z.int() });
export type TrendPoint = z.infer<typeof pointSchema>;

/** Each audit counts once, so a busy day weighs more than a quiet one. */
export function poolPoints(points: TrendPoint[]): Omit<TrendPoint, 'label'> {
  const audits = sumBy(points, (point) => point.audits);
  return {
    audits,
    compliancePct: sumBy(points, (point) => point.compliancePct * point.audits) / audits,
  };
}

export const dashboardSchema = z.object({
  groupBy: groupBySchema,
  from: daySchema,
  to: daySchema,
  /** One point for each day, chain or territory that has audits. */
  points: z.array(
    pointSchema.extend({
      /** A chain's or territory's trend, labelled by each week's Monday. */
      weeks: z.array(pointSchema).optional(),
    }),
  ),
  week: z.object({
    from: daySchema,
    to: daySchema,
    total: z.int(),
    completed: z.int(),
    missed: z.int(),
  }),
});
export type Dashboard = z.infer<typeof dashboardSchema>;
