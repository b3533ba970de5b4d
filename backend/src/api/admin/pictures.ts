import { adminEndpoints, LIMITS } from '@shelf-audit/core';
import { z } from 'zod';
import {
  acceptMaterial,
  listMaterial,
  materialPhotoUrl,
  shrinkMaterialPhoto,
} from '../../services/admin/material';
import { zipMaterial } from '../../services/admin/material-zip';
import { addSkuPicture, skuNamedBy } from '../../services/admin/pictures';
import { byId, type Routes } from '../router';

const EDGES_PX = { small: 480, large: 2400 };

export const pictureRoutes: Routes = (router, ctx) => {
  router.json(adminEndpoints.addPicture, ['admin'], async ({ user: { orgId }, query, rawBody }) => {
    const skuId = query.skuId ?? (await skuNamedBy(ctx.db, orgId, query.path));
    return addSkuPicture(ctx, { orgId, skuId, source: 'upload' }, rawBody(LIMITS.fileBytes.photo));
  });
  router.json(adminEndpoints.listMaterial, ['admin'], ({ user, query }) =>
    listMaterial(ctx.db, user.orgId, query),
  );
  router.json(adminEndpoints.acceptMaterial, ['admin'], ({ user, params }) =>
    acceptMaterial(ctx, user.orgId, params.id),
  );

  router.download(
    {
      url: materialPhotoUrl(':id'),
      summary: 'A dataset photo as an upright JPEG',
      params: byId,
      query: z.object({ size: z.enum(['small', 'large']).default('small') }),
    },
    ['admin'],
    async ({ user, params, query }) => ({
      content: await shrinkMaterialPhoto(ctx, user.orgId, params.id, EDGES_PX[query.size]),
      contentType: 'image/jpeg',
    }),
  );
  router.download(
    {
      url: '/admin/worklists/:id/material.zip',
      summary: "A worklist's captures, with a manifest",
      params: byId,
    },
    ['admin'],
    async ({ user, params }) => {
      const { name, zip } = await zipMaterial(ctx, user.orgId, params.id);
      return { content: zip, contentType: 'application/zip', fileName: `${name}.zip` };
    },
  );
};
