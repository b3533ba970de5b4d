import { accountRoutes } from './account';
import { auditRoutes } from './audits';
import { captureRoutes } from './captures';
import { catalogueRoutes } from './catalogue';
import { dashboardRoutes } from './dashboard';
import { datasetRoutes } from './dataset';
import { healthRoutes } from './health';
import type { Routes } from './router';
import { visitRoutes } from './visits';
import { sampleRoutes } from './samples';

export const ROUTES: Routes[] = [
  healthRoutes,
  accountRoutes,
  visitRoutes,
  captureRoutes,
  auditRoutes,
  catalogueRoutes,
  dashboardRoutes,
  datasetRoutes,
  sampleRoutes,
];
