import { accountRoutes } from './account';
import { catalogueRoutes } from './catalogue';
import { dashboardRoutes } from './dashboard';
import { datasetRoutes } from './dataset';
import { healthRoutes } from './health';
import type { Routes } from './router';
import { sampleRoutes } from './samples';

export const ROUTES: Routes[] = [
  healthRoutes,
  accountRoutes,
  catalogueRoutes,
  dashboardRoutes,
  datasetRoutes,
  sampleRoutes,
];
