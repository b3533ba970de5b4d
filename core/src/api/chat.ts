import { z } from 'zod';
import { LIMITS } from '../limits';
import { daySchema, idSchema, instantSchema } from '../model/fields';

/** A program is a planogram across its stores. */
export const chatContextSchema = z.object({
  contextType: z.enum(['store', 'visit', 'audit', 'program']),
  contextId: idSchema,
});
export type ChatContext = z.infer<typeof chatContextSchema>;

export const chatQuestionSchema = chatContextSchema.extend({
  text: z.string().trim().min(1).max(LIMITS.chatCharacters),
  /** The asker's local date. */
  today: daySchema.optional(),
});

export const chatMessageSchema = chatContextSchema.extend({
  id: idSchema,
  userId: idSchema,
  role: z.enum(['user', 'assistant']),
  text: z.string(),
  createdAt: instantSchema,
});
export type ChatMessage = z.infer<typeof chatMessageSchema>;

export const chatAnswerSchema = chatMessageSchema.extend({ topic: z.string() });

export const chatThreadSchema = z.object({
  contextName: z.string(),
  messages: z.array(chatMessageSchema),
});
