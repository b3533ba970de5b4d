import { endpoints } from '@shelf-audit/core';
import { sql } from 'drizzle-orm';
import { VERSION } from '../paths';
import type { Routes } from './router';

export const healthRoutes: Routes = (router, ctx) => {
  // Every phone behind a mobile carrier's one address polls this.
  router.json({ ...endpoints.health, unmetered: true }, 'public', async () => {
    await ctx.db.execute(sql`select 1`);
    return { status: 'ok' as const, version: VERSION };
  });
};
