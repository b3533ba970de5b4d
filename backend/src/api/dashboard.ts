import { endpoints } from '@shelf-audit/core';
import { loadDashboard } from '../services/dashboard/dashboard';
import { likelyToday } from '../services/dashboard/figures';
import { FIELD_ROLES } from '../services/permissions';
import type { Routes } from './router';

export const dashboardRoutes: Routes = (router, { db }) => {
  router.json(endpoints.dashboard, FIELD_ROLES, async ({ user, query }) =>
    loadDashboard(db, user, query.groupBy, query.today ?? (await likelyToday(db, user))),
  );
};
