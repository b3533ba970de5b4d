import type { ChatContext, ChatMessage } from '@shelf-audit/core';
import { bigserial, index, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { createdAt, id } from './columns';
import { orgId, users } from './organisation';

export const chatMessages = pgTable(
  'chat_messages',
  {
    id: id(),
    seq: bigserial({ mode: 'number' }).notNull(),
    orgId: orgId(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    contextType: text().$type<ChatContext['contextType']>().notNull(),
    contextId: uuid().notNull(),
    role: text().$type<ChatMessage['role']>().notNull(),
    text: text().notNull(),
    topic: text(),
    /** How the question was understood, which a follow-up inherits. */
    reading: jsonb(),
    createdAt: createdAt(),
  },
  (message) => [
    index('chat_threads').on(message.userId, message.contextType, message.contextId, message.seq),
  ],
);
