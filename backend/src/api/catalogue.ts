import { endpoints } from '@shelf-audit/core';
import { ALL_ROLES, FIELD_ROLES } from '../services/permissions';
import { thumbnailFile, withdrawReference } from '../services/references';
import { referenceUrl, searchSkus } from '../services/skus';
import { byId, OK, type Routes } from './router';

export const catalogueRoutes: Routes = (router, ctx) => {
  router.json(endpoints.searchSkus, FIELD_ROLES, ({ user, query }) =>
    searchSkus(ctx.db, user.orgId, query.q),
  );
  router.download(
    { url: referenceUrl(':id'), summary: 'A reference picture, as a small JPEG', params: byId },
    ALL_ROLES,
    async ({ user, params }) => ({
      file: await thumbnailFile(ctx, user, params.id),
      contentType: 'image/jpeg',
    }),
  );
  router.json(endpoints.withdrawReference, ['supervisor', 'admin'], async ({ user, params }) => {
    await withdrawReference(ctx.db, user, params.id);
    return OK;
  });
};
