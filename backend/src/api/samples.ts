import { endpoints } from '@shelf-audit/core';
import { z } from 'zod';
import { listSamples, samplePhoto, sampleUrl } from '../demo/samples';
import { FIELD_ROLES } from '../services/permissions';
import type { Routes } from './router';

export const sampleRoutes: Routes = (router, { db }) => {
  router.json(endpoints.sampleShelves, FIELD_ROLES, ({ user, query }) =>
    listSamples(db, user, query.planogramId),
  );
  router.download(
    {
      url: sampleUrl(':slug'),
      summary: 'A drawn shelf photo',
      params: z.object({ slug: z.string() }),
    },
    FIELD_ROLES,
    async ({ user, params }) => ({
      content: await samplePhoto(user, params.slug),
      contentType: 'image/jpeg',
    }),
  );
};
