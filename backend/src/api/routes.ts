import { accountRoutes } from './account';
import { catalogueRoutes } from './catalogue';
import { healthRoutes } from './health';
import type { Routes } from './router';

export const ROUTES: Routes[] = [healthRoutes, accountRoutes, catalogueRoutes];
