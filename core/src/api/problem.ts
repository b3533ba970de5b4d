import { z } from 'zod';

/** The body of every error reply. `message` is fit to show to the user. */
export const problemSchema = z.object({
  code: z.string(),
  message: z.string(),
  details: z.unknown().optional(),
  requestId: z.string(),
});
export type Problem = z.infer<typeof problemSchema>;
