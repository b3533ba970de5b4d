import { sql } from 'drizzle-orm';
import { removeLapsedAttempts } from './auth/guess-limit';
import { removeExpiredSignIns } from './auth/sign-ins';
import type { Context } from './context';

export async function tidyUp(ctx: Context): Promise<void> {
  await removeExpiredSignIns(ctx.db);
  await removeLapsedAttempts(ctx.db);
  await ctx.media.removeAbandoned();
  // The embedded database has no background process to do this.
  if (!ctx.config.databaseUrl) await ctx.db.execute(sql`vacuum analyze`);
}
