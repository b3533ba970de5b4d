import { randomUUID } from 'node:crypto';
import cors from '@fastify/cors';
import helmet from '@fastify/helmet';
import jwt from '@fastify/jwt';
import rateLimit from '@fastify/rate-limit';
import fastifyStatic from '@fastify/static';
import Fastify, { type FastifyBaseLogger, type FastifyInstance, type RouteOptions } from 'fastify';
import { serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';
import { notFound } from '../errors';
import type { Context } from '../services/context';
import { healthRoutes } from './health';
import { sendProblem } from './problems';
import { acceptRawBodies } from './raw-body';
import { serveReference } from './reference';
import { Router } from './router';
import { ROUTES } from './routes';
import { serveWebBuilds } from './web-builds';

const ACCESS_TOKEN_LIFE = '15m';
const IDLE_CONNECTION_MS = 300_000;

/** Pages load nothing from elsewhere. The app may be pointed at another server, though. */
const CONTENT_POLICY = {
  'img-src': ["'self'", 'data:', 'blob:'],
  'media-src': ["'self'", 'data:', 'blob:'],
  'font-src': ["'self'", 'data:'],
  'style-src': ["'self'", "'unsafe-inline'"],
  'connect-src': ['*', 'data:', 'blob:'],
  'upgrade-insecure-requests': null,
};

interface AppOptions {
  /** For a worker, which serves nothing else. */
  healthOnly?: boolean;
  onRoute?(route: RouteOptions): void;
}

export async function buildApp(
  ctx: Context,
  { healthOnly, onRoute }: AppOptions = {},
): Promise<FastifyInstance> {
  const app = Fastify({
    loggerInstance: ctx.log as FastifyBaseLogger,
    genReqId: () => randomUUID(),
    trustProxy: (_address, hop) => hop < ctx.config.proxyHops,
    connectionTimeout: IDLE_CONNECTION_MS,
    frameworkErrors: sendProblem,
  });
  if (onRoute) app.addHook('onRoute', onRoute);
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(sendProblem);
  app.setNotFoundHandler((request, reply) => sendProblem(notFound('page'), request, reply));
  app.addHook('onRequest', async (request, reply) => {
    reply.header('x-request-id', request.id).header('cache-control', 'no-store');
  });
  app.decorateRequest('caller');
  acceptRawBodies(app);

  // TLS, and so HSTS, is the proxy's job.
  await app.register(helmet, {
    contentSecurityPolicy: { directives: CONTENT_POLICY },
    hsts: false,
  });
  // No cookies are used, so another origin gains nothing that it has no token for.
  await app.register(cors, { methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'], maxAge: 7200 });
  await app.register(jwt, { secret: ctx.signingKey, sign: { expiresIn: ACCESS_TOKEN_LIFE } });
  await app.register(fastifyStatic, { serve: false });
  await app.register(rateLimit, { global: false });
  app.decorate(
    'countRequest',
    app.createRateLimit({
      max: ctx.config.requestsPerMinute,
      timeWindow: 60_000,
      keyGenerator: (request) => request.caller?.id ?? request.ip,
    }),
  );

  if (!healthOnly) {
    await serveReference(app);
    await serveWebBuilds(app, ctx.config);
  }
  const router = new Router(app, ctx);
  for (const addRoutes of healthOnly ? [healthRoutes] : ROUTES) addRoutes(router, ctx);
  await app.ready();
  return app;
}
