import { endpoints, LIMITS } from '@shelf-audit/core';
import { createTextReader } from '../services/dataset/text-reader';
import { listWorklists, requireCollector } from '../services/dataset/worklists';
import { FIELD_ROLES } from '../services/permissions';
import type { Routes } from './router';

export const datasetRoutes: Routes = (router, ctx) => {
  const readText = createTextReader(ctx);
  router.json(endpoints.listWorklists, FIELD_ROLES, async ({ user }) => {
    requireCollector(user);
    return listWorklists(ctx.db, user);
  });
  router.json(endpoints.readText, FIELD_ROLES, async ({ user, rawBody }) => {
    requireCollector(user);
    return { text: await readText(rawBody(LIMITS.fileBytes.photo)) };
  });
};
