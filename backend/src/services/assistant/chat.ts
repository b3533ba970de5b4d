import type { ChatContext, ChatMessage, ResponseOf, User } from '@shelf-audit/core';
import { and, desc, eq, isNotNull } from 'drizzle-orm';
import type { Db } from '../../db/connection';
import { chatMessages } from '../../db/schema';
import type { Asking } from './answers/asking';
import { complianceAverage } from './answers/compliance';
import { auditReasons } from './answers/reasons';
import { remainingVisits } from './answers/visits';
import { findSubject } from './focus';
import { findAliases } from './names';
import { readQuestion, type Reading } from './understanding/question';

const THREAD_LENGTH = 100;
const OFFER =
  'I can tell you which visits are left, your average compliance, and why an audit failed.';

const ANSWERS = {
  remaining_visits: remainingVisits,
  compliance_average: complianceAverage,
  audit_reasons: auditReasons,
};

async function answer(asking: Asking): Promise<{ topic: string; text: string }> {
  const { intent, strangeName } = asking.reading;
  if (intent === 'courtesy') return { topic: 'unsupported', text: `Happy to help. ${OFFER}` };
  if (intent === 'unsupported') return { topic: intent, text: `I can't help with that. ${OFFER}` };
  const text = strangeName
    ? `I have no data for that: "${strangeName}" is not a name in your records.`
    : await ANSWERS[intent](asking);
  return { topic: intent, text };
}

const inThread = (user: User, { contextType, contextId }: ChatContext) =>
  and(
    eq(chatMessages.userId, user.id),
    eq(chatMessages.contextType, contextType),
    eq(chatMessages.contextId, contextId),
  );

const toMessage = ({
  id,
  userId,
  contextType,
  contextId,
  role,
  text,
  createdAt,
}: typeof chatMessages.$inferSelect): ChatMessage => ({
  id,
  userId,
  contextType,
  contextId,
  role,
  text,
  createdAt: createdAt.toISOString(),
});

export async function loadThread(
  db: Db,
  user: User,
  context: ChatContext,
): Promise<ResponseOf<'chatThread'>> {
  const { name } = await findSubject(db, user, context);
  const newestFirst = await db
    .select()
    .from(chatMessages)
    .where(inThread(user, context))
    .orderBy(desc(chatMessages.seq))
    .limit(THREAD_LENGTH);
  return { contextName: name, messages: newestFirst.reverse().map(toMessage) };
}

async function lastReading(db: Db, user: User, context: ChatContext): Promise<Reading | undefined> {
  const [last] = await db
    .select({ reading: chatMessages.reading })
    .from(chatMessages)
    .where(and(inThread(user, context), isNotNull(chatMessages.reading)))
    .orderBy(desc(chatMessages.seq))
    .limit(1);
  return last?.reading as Reading | undefined;
}

export async function ask(
  db: Db,
  user: User,
  { text, today, ...context }: ChatContext & { text: string; today: string },
): Promise<ResponseOf<'chat'>> {
  const [subject, aliases, earlier] = await Promise.all([
    findSubject(db, user, context),
    findAliases(db, user, text),
    lastReading(db, user, context),
  ]);
  const reading = await readQuestion(text, { today, aliases, earlier });
  const reply = await answer({ db, user, subject, reading, today });

  const shared = { ...context, orgId: user.orgId, userId: user.id };
  const [, saved] = await db
    .insert(chatMessages)
    .values([
      { ...shared, role: 'user', text },
      // An aside keeps no reading, so that a follow-up reaches past it.
      {
        ...shared,
        role: 'assistant',
        ...reply,
        reading: reply.topic === 'unsupported' ? null : reading,
      },
    ])
    .returning();
  return { ...toMessage(saved), topic: reply.topic };
}
