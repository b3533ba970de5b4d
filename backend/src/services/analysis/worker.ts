import { desc, max, sql } from 'drizzle-orm';
import { delay, noop } from 'es-toolkit';
import { referencePictures } from '../../db/schema';
import { isDiskFull, Refusal } from '../../errors';
import { storedFile } from '../captures/records';
import type { Context } from '../context';
import { CATALOGUES_KEPT, type Recogniser } from '../pictures/recognition';
import { referencesInUse } from '../references';
import { beat, claimNext, fail, finish, recoverAbandoned, release, tryAgainLater } from './jobs';
import { recognisePhoto } from './recognise';

const HEARTBEAT_MS = 3000;
const DEAD_AFTER_SECONDS = 15;
/** New jobs wake the worker at once. This covers a notice that was lost. */
const POLL_MS = 2000;
const WARM_EVERY_MS = 10_000;

/** Analyses the next waiting photo. False when there is none. */
export async function analyseNext(ctx: Context, recogniser: Recogniser): Promise<boolean> {
  const claimed = await claimNext(ctx);
  if (!claimed) return false;
  const { audit, capture } = claimed;
  const heartbeat = setInterval(() => beat(ctx.db, audit).catch(noop), HEARTBEAT_MS);
  try {
    const { file } = storedFile(ctx, capture);
    await finish(ctx.db, audit, await recognisePhoto(ctx, recogniser, audit.orgId, file));
  } catch (error) {
    if (isDiskFull(error)) {
      await release(ctx, audit, audit.attempts - 1);
      throw error;
    }
    if (error instanceof Refusal) await fail(ctx.db, audit, error.message);
    else {
      ctx.log.error({ err: error, auditId: audit.id }, 'An analysis was cut short');
      await tryAgainLater(ctx, audit);
    }
  } finally {
    clearInterval(heartbeat);
  }
  return true;
}

/** Gives a step that loads one changed catalogue ahead of its next photo; false when none is left. */
function catalogueWarmer(ctx: Context, recogniser: Recogniser): () => Promise<boolean> {
  const { orgId, createdAt, withdrawnAt } = referencePictures;
  const changedAt = max(sql`greatest(${createdAt}, ${withdrawnAt})`);
  const warmed = new Map<string, string | null>();
  let nextLook = 0;
  return async () => {
    if (Date.now() < nextLook) return false;
    const latest = await ctx.db
      .select({ orgId, changedAt })
      .from(referencePictures)
      .groupBy(orgId)
      .orderBy(desc(changedAt))
      .limit(CATALOGUES_KEPT);
    const cold = latest.find((org) => warmed.get(org.orgId) !== org.changedAt);
    if (!cold) {
      nextLook = Date.now() + WARM_EVERY_MS;
      return false;
    }
    warmed.set(cold.orgId, cold.changedAt);
    await recogniser.prepare(await referencesInUse(ctx, cold.orgId));
    return true;
  };
}

/** Analyses one photo at a time until it is stopped. Stopping waits for the photo in hand. */
export async function startWorker(
  ctx: Context,
  recogniser: Recogniser,
): Promise<() => Promise<void>> {
  let stopped = false;
  let wake = noop;
  await ctx.queue.onAdded(() => wake());
  // No other process can be at work on an embedded database.
  if (!ctx.config.databaseUrl) await recoverAbandoned(ctx, 0);
  const warmNext = catalogueWarmer(ctx, recogniser);

  async function work() {
    while (!stopped) {
      // Set before looking, so that a job added during the look is not slept through.
      const woken = new Promise<void>((resolve) => (wake = resolve));
      try {
        await recoverAbandoned(ctx, DEAD_AFTER_SECONDS);
        if ((await analyseNext(ctx, recogniser)) || (await warmNext())) continue;
      } catch (error) {
        if (!stopped) ctx.log.error({ err: error }, 'The analysis worker will try again');
        await delay(POLL_MS);
      }
      const timer = setTimeout(wake, POLL_MS);
      await woken;
      clearTimeout(timer);
    }
  }

  const working = work();
  return () => {
    stopped = true;
    wake();
    return working;
  };
}
