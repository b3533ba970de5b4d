import { createHash } from 'node:crypto';
import { addMinutes, differenceInSeconds } from 'date-fns';
import { and, eq, gt, lt, sql } from 'drizzle-orm';
import { countOf } from '@shelf-audit/core';
import type { Db } from '../../db/connection';
import { signInAttempts } from '../../db/schema';
import { Refusal } from '../../errors';

const WINDOW_MINUTES = 15;

/**
 * Wrong passwords allowed in the window. An office shares one address, so the tight limit is on
 * an account from an address: it stops neither colleagues nor the owner somewhere else.
 */
export const GUESS_LIMITS = { accountFromAddress: 10, account: 100, address: 1000 };

/** Short whatever was typed, and no record of it. */
const keyOf = (text: string) => createHash('sha256').update(text).digest('base64url');

/** Counts the attempt first and takes it back unless it was wrong, so a burst cannot slip by. */
async function counting<Result>(
  db: Db,
  email: string,
  address: string,
  attempt: () => Promise<Result>,
): Promise<Result> {
  const now = new Date();
  const pairKey = keyOf(`${email} ${address}`);
  const limits = [
    { key: pairKey, max: GUESS_LIMITS.accountFromAddress },
    { key: keyOf(email), max: GUESS_LIMITS.account },
    { key: keyOf(address), max: GUESS_LIMITS.address },
  ];
  const { key, count, expiresAt } = signInAttempts;
  const counted: string[] = [];
  const takeBack = async () => {
    for (const each of counted)
      await db
        .update(signInAttempts)
        .set({ count: sql`${count} - 1` })
        .where(and(eq(key, each), gt(count, 0)));
  };

  for (const limit of limits) {
    const lapsed = lt(expiresAt, now);
    const [row] = await db
      .insert(signInAttempts)
      .values({ key: limit.key, count: 1, expiresAt: addMinutes(now, WINDOW_MINUTES) })
      .onConflictDoUpdate({
        target: key,
        set: {
          count: sql`case when ${lapsed} then 1 else ${count} + 1 end`,
          expiresAt: sql`case when ${lapsed} then excluded.expires_at else ${expiresAt} end`,
        },
      })
      .returning();
    counted.push(limit.key);
    if (row.count > limit.max) {
      await takeBack();
      const retryAfterSeconds = differenceInSeconds(row.expiresAt, now) + 1;
      const wait = countOf(Math.min(WINDOW_MINUTES, Math.ceil(retryAfterSeconds / 60)), 'minute');
      throw new Refusal(
        429,
        'too_many_attempts',
        `Too many wrong passwords. Try again in ${wait}.`,
        {
          retryAfterSeconds,
        },
      );
    }
  }

  const result = await attempt();
  await takeBack();
  await db.delete(signInAttempts).where(eq(key, pairKey));
  return result;
}

const underWay = new Map<string, Promise<unknown>>();

/** Attempts on one account take turns, or right passwords sent at once would fill the count. */
export function limitingGuesses<Result>(
  db: Db,
  email: string,
  address: string,
  attempt: () => Promise<Result>,
): Promise<Result> {
  const run = () => counting(db, email, address, attempt);
  const turn = (underWay.get(email) ?? Promise.resolve()).then(run, run);
  underWay.set(email, turn);
  return turn.finally(() => underWay.get(email) === turn && underWay.delete(email));
}

export async function removeLapsedAttempts(db: Db): Promise<void> {
  await db.delete(signInAttempts).where(lt(signInAttempts.expiresAt, new Date()));
}
