import { endpoints, type SignIn } from '@shelf-audit/core';
import type { FastifyReply } from 'fastify';
import { refreshSignIn, signIn, signOut, type Grant } from '../services/auth/sign-ins';
import { ALL_ROLES } from '../services/permissions';
import { OK, type Routes } from './router';

const withAccessToken = async (reply: FastifyReply, grant: Grant): Promise<SignIn> => ({
  accessToken: await reply.jwtSign(grant.claims),
  refreshToken: grant.refreshToken,
  user: grant.user,
});

export const accountRoutes: Routes = (router, ctx) => {
  router.json(endpoints.login, 'public', async ({ body, request, reply }) =>
    withAccessToken(reply, await signIn(ctx, body, request.ip)),
  );
  router.json(endpoints.refresh, 'public', async ({ body, reply }) =>
    withAccessToken(reply, await refreshSignIn(ctx, body.refreshToken)),
  );
  router.json(endpoints.logout, 'public', async ({ body }) => {
    await signOut(ctx, body.refreshToken);
    return OK;
  });
  router.json(endpoints.me, ALL_ROLES, async ({ user }) => user);
};
