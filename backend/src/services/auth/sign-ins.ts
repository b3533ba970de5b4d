import { createHmac, timingSafeEqual } from 'node:crypto';
import type { Credentials, User } from '@shelf-audit/core';
import { addDays, subSeconds } from 'date-fns';
import { and, eq, gt, isNull, lt } from 'drizzle-orm';
import { once } from 'es-toolkit';
import type { Db } from '../../db/connection';
import { organisations, signIns, users } from '../../db/schema';
import { Refusal } from '../../errors';
import type { Context } from '../context';
import { hashPassword, passwordMatches } from '../passwords';
import { limitingGuesses } from './guess-limit';

const REFRESH_TOKEN_DAYS = 30;
/** How long a device may still send its previous refresh token after using the new pair. */
const OVERLAP_SECONDS = 30;

/** What both tokens of a pair name. */
export interface TokenClaims {
  signInId: string;
  generation: number;
}

export interface Grant {
  claims: TokenClaims;
  refreshToken: string;
  user: User;
}

/** Selects a `User` from `users` joined with `organisations`. */
export const userColumns = {
  id: users.id,
  email: users.email,
  name: users.name,
  role: users.role,
  datasetEnabled: users.datasetEnabled,
  territoryId: users.territoryId,
  distributorIds: users.distributorIds,
  orgId: users.orgId,
  orgName: organisations.name,
  demo: organisations.demo,
};

export const signedOut = (): Refusal =>
  new Refusal(401, 'signed_out', 'Your sign-in has ended. Sign in again.');

/** Derived and not stored, so that a repeated refresh is answered with the very same token. */
function refreshTokenOf(ctx: Context, { signInId, generation }: TokenClaims): string {
  const claims = `${signInId}.${generation}`;
  const proof = createHmac('sha256', ctx.signingKey).update(`refresh ${claims}`);
  return `${claims}.${proof.digest('base64url')}`;
}

function readRefreshToken(ctx: Context, token: string): TokenClaims | undefined {
  const [signInId, generation] = token.split('.');
  const claims = { signInId, generation: Number(generation) };
  const [given, expected] = [Buffer.from(token), Buffer.from(refreshTokenOf(ctx, claims))];
  return given.length === expected.length && timingSafeEqual(given, expected) ? claims : undefined;
}

const grant = (ctx: Context, user: User, signIn: { id: string; generation: number }): Grant => {
  const claims = { signInId: signIn.id, generation: signIn.generation };
  return { claims, refreshToken: refreshTokenOf(ctx, claims), user };
};

const selectLive = (db: Db, signInId: string) =>
  db
    .select({ signIn: signIns, user: userColumns })
    .from(signIns)
    .innerJoin(users, eq(users.id, signIns.userId))
    .innerJoin(organisations, eq(organisations.id, users.orgId))
    .where(
      and(eq(signIns.id, signInId), gt(signIns.expiresAt, new Date()), isNull(users.archivedAt)),
    );

const nextExpiry = () => addDays(new Date(), REFRESH_TOKEN_DAYS);

/** Checked when the email is unknown, so that the time taken does not tell who has an account. */
const decoyHash = once(() => hashPassword('no such account'));

export function signIn(ctx: Context, credentials: Credentials, address: string): Promise<Grant> {
  const wrong = new Refusal(401, 'wrong_credentials', 'The email or password is wrong.');
  return limitingGuesses(ctx.db, credentials.email, address, async () => {
    const [account] = await ctx.db
      .select({ user: userColumns, passwordHash: users.passwordHash })
      .from(users)
      .innerJoin(organisations, eq(organisations.id, users.orgId))
      .where(and(eq(users.email, credentials.email), isNull(users.archivedAt)));
    const passwordHash = account?.passwordHash ?? (await decoyHash());
    if (!(await passwordMatches(passwordHash, credentials.password)) || !account) throw wrong;

    return ctx.db.transaction(async (tx) => {
      // The password may have been reset while it was being checked.
      const unchanged = and(eq(users.id, account.user.id), eq(users.passwordHash, passwordHash));
      const same = await tx.select({ id: users.id }).from(users).where(unchanged).for('share');
      if (same.length === 0) throw wrong;
      const [row] = await tx
        .insert(signIns)
        .values({ userId: account.user.id, expiresAt: nextExpiry() })
        .returning();
      return grant(ctx, account.user, row);
    });
  });
}

/**
 * The previous token keeps working until the device has used the new pair, as the reply may have
 * been lost. Any later use of an old token means that two parties hold it, and ends the sign-in.
 */
export async function refreshSignIn(ctx: Context, refreshToken: string): Promise<Grant> {
  const claims = readRefreshToken(ctx, refreshToken);
  if (!claims) throw signedOut();
  const granted = await ctx.db.transaction(async (tx) => {
    const thisSignIn = eq(signIns.id, claims.signInId);
    await tx.select({ id: signIns.id }).from(signIns).where(thisSignIn).for('update');
    const [live] = await selectLive(tx, claims.signInId);
    if (!live) return undefined;
    const { signIn, user } = live;

    if (claims.generation === signIn.generation) {
      const next = { generation: signIn.generation + 1, receivedAt: null, expiresAt: nextExpiry() };
      await tx.update(signIns).set(next).where(thisSignIn);
      return grant(ctx, user, { ...signIn, ...next });
    }
    const mayBeUnaware =
      !signIn.receivedAt || signIn.receivedAt > subSeconds(new Date(), OVERLAP_SECONDS);
    if (claims.generation === signIn.generation - 1 && mayBeUnaware)
      return grant(ctx, user, signIn);
    await tx.delete(signIns).where(thisSignIn);
  });
  if (!granted) throw signedOut();
  return granted;
}

/** Read on every request, so that a deactivation or a new role holds at once. */
export async function signedInUser(db: Db, claims: TokenClaims): Promise<User> {
  const [live] = await selectLive(db, claims.signInId);
  if (!live) throw signedOut();
  if (!live.signIn.receivedAt && live.signIn.generation === claims.generation)
    await db
      .update(signIns)
      .set({ receivedAt: new Date() })
      .where(and(eq(signIns.id, claims.signInId), eq(signIns.generation, claims.generation)));
  return live.user;
}

export async function signOut(ctx: Context, refreshToken: string): Promise<void> {
  const claims = readRefreshToken(ctx, refreshToken);
  if (claims) await ctx.db.delete(signIns).where(eq(signIns.id, claims.signInId));
}

/** Signs a user out on every device. Call it after changing their row, in the same transaction. */
export async function endSignIns(db: Db, userId: string): Promise<void> {
  await db.delete(signIns).where(eq(signIns.userId, userId));
}

export async function removeExpiredSignIns(db: Db): Promise<void> {
  await db.delete(signIns).where(lt(signIns.expiresAt, new Date()));
}
