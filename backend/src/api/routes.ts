import { accountRoutes } from './account';
import { adminRoutes } from './admin';
import { auditRoutes } from './audits';
import { captureRoutes } from './captures';
import { catalogueRoutes } from './catalogue';
import { chatRoutes } from './chat';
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
  chatRoutes,
  dashboardRoutes,
  datasetRoutes,
  sampleRoutes,
  adminRoutes,
];
