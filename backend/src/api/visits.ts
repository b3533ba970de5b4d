import { endpoints } from '@shelf-audit/core';
import { FIELD_ROLES } from '../services/permissions';
import { completeVisit, getVisit, listVisits } from '../services/visits';
import type { Routes } from './router';

export const visitRoutes: Routes = (router, ctx) => {
  router.json(endpoints.listVisits, FIELD_ROLES, ({ user, query }) =>
    listVisits(ctx.db, user, query.date),
  );
  router.json(endpoints.getVisit, FIELD_ROLES, ({ user, params }) =>
    getVisit(ctx.db, user, params.id),
  );
  router.json(endpoints.completeVisit, FIELD_ROLES, async ({ user, params }) => {
    await completeVisit(ctx, user, params.id);
    return getVisit(ctx.db, user, params.id);
  });
};
