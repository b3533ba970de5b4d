import { endpoints } from '@shelf-audit/core';
import { announceCapture } from '../services/captures/announce';
import { captureFileUrl, originalFile } from '../services/captures/records';
import { receiveCaptureFile } from '../services/captures/upload';
import { ALL_ROLES, FIELD_ROLES } from '../services/permissions';
import { byId, type Routes } from './router';

export const captureRoutes: Routes = (router, ctx) => {
  router.json(endpoints.createCapture, FIELD_ROLES, ({ user, body }) =>
    announceCapture(ctx.db, user, body),
  );
  router.json(endpoints.uploadCaptureFile, FIELD_ROLES, ({ user, params, rawBody }) =>
    receiveCaptureFile(ctx, user, params.id, rawBody),
  );
  router.download(
    { url: captureFileUrl(':id'), summary: "A capture's file, byte for byte", params: byId },
    ALL_ROLES,
    ({ user, params }) => originalFile(ctx, user, params.id),
  );
};
