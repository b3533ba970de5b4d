import { z } from 'zod';
import { nameSchema, timeZoneSchema } from '../model/fields';

const MB = 1024 * 1024;

export const IMPORT_LIMITS = {
  fileBytes: 20 * MB,
  rows: 100_000,
  /** How many problems, and how many changes, a report lists. */
  listed: 100,
} as const;

export const importKindSchema = z.enum(['skus', 'stores', 'planograms', 'visits']);
export type ImportKind = z.infer<typeof importKindSchema>;

export const importOptionsSchema = z.object({
  /** A preview changes nothing. */
  mode: z.enum(['preview', 'apply']).default('preview'),
  /** Which shelf a planogram file calls 1. */
  tiersFrom: z.enum(['top', 'bottom']).optional(),
  /** How to read 01/02/2027. */
  dateOrder: z.enum(['day-first', 'month-first']).optional(),
  /** For a planogram file with no planogram column. */
  planogramName: nameSchema.optional(),
  /** For new stores whose row names none. */
  timeZone: timeZoneSchema.optional(),
});
export type ImportOptions = z.infer<typeof importOptionsSchema>;

export const importProblemSchema = z.object({
  /** As the spreadsheet numbers it. Null for the whole file. */
  row: z.int().nullable(),
  column: z.string().nullable(),
  message: z.string(),
});
export type ImportProblem = z.infer<typeof importProblemSchema>;

export const importChangeSchema = z.object({
  row: z.int(),
  action: z.enum(['create', 'update']),
  label: z.string(),
  detail: z.string(),
});
export type ImportChange = z.infer<typeof importChangeSchema>;

export const importReportSchema = z.object({
  applied: z.boolean(),
  created: z.int(),
  updated: z.int(),
  unchanged: z.int(),
  changes: z.array(importChangeSchema),
  /** Side effects and ignored columns. */
  notes: z.array(z.string()),
  /** Any problem stops the whole file. */
  problemCount: z.int(),
  problems: z.array(importProblemSchema),
  /** Options that the file cannot be read without. */
  questions: z.array(z.enum(['tiersFrom', 'dateOrder', 'planogramName', 'timeZone'])),
});
export type ImportReport = z.infer<typeof importReportSchema>;
