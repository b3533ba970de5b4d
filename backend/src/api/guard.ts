import type { User } from '@shelf-audit/core';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { forbidden, Refusal } from '../errors';
import { signedInUser, signedOut, type TokenClaims } from '../services/auth/sign-ins';
import type { Context } from '../services/context';
import type { Access } from './router';

declare module 'fastify' {
  interface FastifyRequest {
    caller: User;
  }
  interface FastifyInstance {
    countRequest: ReturnType<FastifyInstance['createRateLimit']>;
  }
}

/** Runs before the body is read: checks the token, then the rate, then the role. */
export function guard(app: FastifyInstance, ctx: Context, access: Access, unmetered = false) {
  return async (request: FastifyRequest): Promise<void> => {
    if (access !== 'public') {
      const claims = await request.jwtVerify<TokenClaims>().catch(() => {
        throw signedOut();
      });
      request.caller = await signedInUser(ctx.db, claims);
    }
    const rate = unmetered ? undefined : await app.countRequest(request);
    if (rate && !rate.isAllowed && rate.isExceeded)
      throw new Refusal(429, 'too_many_requests', 'Too many requests. Try again in a minute.', {
        retryAfterSeconds: rate.ttlInSeconds,
      });
    if (access !== 'public' && !access.includes(request.caller.role))
      throw forbidden(
        request.caller.role === 'admin' ? 'Administrators work in the web console.' : undefined,
      );
  };
}
