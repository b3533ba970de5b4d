import { endpoints, type User } from '@shelf-audit/core';
import { correctAudit } from '../services/audits/corrections';
import { getAudit } from '../services/audits/detail';
import { drawOverlay, overlayUrl, previewFile, previewUrl } from '../services/audits/photos';
import { reviewAudit } from '../services/audits/review';
import { listFilterChoices, listHistory, listReviewQueue } from '../services/audits/summaries';
import { deleteAudit, retryAudit, submitAudit } from '../services/audits/workflow';
import type { Context } from '../services/context';
import { ALL_ROLES, FIELD_ROLES } from '../services/permissions';
import { byId, OK, type Routes } from './router';

export const auditRoutes: Routes = (router, ctx) => {
  /** A handler that makes a change, and answers with the audit as it then is. */
  const changing =
    <Body>(change: (ctx: Context, user: User, id: string, body: Body) => Promise<void>) =>
    async ({ user, params, body }: { user: User; params: { id: string }; body: Body }) => {
      await change(ctx, user, params.id, body);
      return getAudit(ctx.db, user, params.id);
    };

  router.json(endpoints.listAudits, FIELD_ROLES, ({ user, query }) =>
    listHistory(ctx.db, user, query),
  );
  router.json(endpoints.filterChoices, FIELD_ROLES, ({ user }) => listFilterChoices(ctx.db, user));
  router.json(endpoints.getAudit, FIELD_ROLES, ({ user, params }) =>
    getAudit(ctx.db, user, params.id),
  );
  router.json(endpoints.retryAudit, FIELD_ROLES, changing(retryAudit));
  router.json(endpoints.submitAudit, FIELD_ROLES, changing(submitAudit));
  router.json(endpoints.correctAudit, FIELD_ROLES, changing(correctAudit));
  router.json(endpoints.deleteAudit, FIELD_ROLES, async ({ user, params }) => {
    await deleteAudit(ctx, user, params.id);
    return OK;
  });

  router.json(endpoints.reviewQueue, ['supervisor'], ({ user, query }) =>
    listReviewQueue(ctx.db, user, query),
  );
  router.json(endpoints.reviewAudit, ['supervisor'], changing(reviewAudit));

  router.download(
    { url: previewUrl(':id'), summary: 'The photo as an upright JPEG for screens', params: byId },
    ALL_ROLES,
    async ({ user, params }) => ({
      file: await previewFile(ctx, user, params.id),
      contentType: 'image/jpeg',
    }),
  );
  router.download(
    { url: overlayUrl(':id'), summary: 'The photo at full size, with its boxes', params: byId },
    ALL_ROLES,
    async ({ user, params }) => ({
      content: await drawOverlay(ctx, user, params.id),
      contentType: 'image/jpeg',
    }),
  );
};
