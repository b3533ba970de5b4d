import { endpoints } from '@shelf-audit/core';
import { ask, loadThread } from '../services/assistant/chat';
import { likelyToday } from '../services/dashboard/figures';
import { FIELD_ROLES } from '../services/permissions';
import type { Routes } from './router';

export const chatRoutes: Routes = (router, { db }) => {
  router.json(endpoints.chatThread, FIELD_ROLES, ({ user, query }) => loadThread(db, user, query));
  router.json(endpoints.chat, FIELD_ROLES, async ({ user, body }) =>
    ask(db, user, { ...body, today: body.today ?? (await likelyToday(db, user)) }),
  );
};
