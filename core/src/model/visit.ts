import { z } from 'zod';
import { planogramSchema, skuSchema } from './catalogue';
import { daySchema, idSchema, namedSchema } from './fields';
import { storeSchema } from './organisation';

export const visitStatusSchema = z.enum(['planned', 'in_progress', 'completed', 'missed']);
export type VisitStatus = z.infer<typeof visitStatusSchema>;

/** A visit holds a planogram or a worklist at most once, so that id identifies the task. */
export const taskSchema = z.object({
  type: z.enum(['audit', 'dataset']),
  planogramId: idSchema.nullable(),
  worklistId: idSchema.nullable(),
  required: z.boolean(),
  done: z.boolean(),
  /** The task's latest audit. */
  auditId: idSchema.nullable(),
});
export type Task = z.infer<typeof taskSchema>;

/** Carries all that its screen shows, so that a cached day works offline. */
export const visitSchema = z.object({
  id: idSchema,
  userId: idSchema,
  storeId: idSchema,
  date: daySchema,
  order: z.int(),
  status: visitStatusSchema,
  tasks: z.array(taskSchema),
  store: storeSchema,
  planograms: z.array(planogramSchema.omit({ storeIds: true })),
  worklists: z.array(namedSchema),
  skus: z.array(skuSchema),
});
export type Visit = z.infer<typeof visitSchema>;

export const requiredTasksDone = (tasks: Pick<Task, 'required' | 'done'>[]): boolean =>
  tasks.every((task) => task.done || !task.required);
