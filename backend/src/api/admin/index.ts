import type { Routes } from '../router';
import { pictureRoutes } from './pictures';
import { recordRoutes } from './records';
import { tableRoutes } from './tables';

export const adminRoutes: Routes = (router, ctx) => {
  for (const addRoutes of [recordRoutes, pictureRoutes, tableRoutes]) addRoutes(router, ctx);
};
