import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { User } from '@shelf-audit/core';
import { addDays } from 'date-fns';
import type { FastifyInstance, InjectOptions, LightMyRequestResponse, RouteOptions } from 'fastify';
import { buildApp } from '../api/app';
import { readConfig } from '../config';
import { signIns } from '../db/schema';
import { createLog, openContext } from '../open-context';
import type { Context } from '../services/context';
import { cloneEmbedded, createDatabase } from './database';

export interface TestServer {
  ctx: Context;
  app: FastifyInstance;
  routes: RouteOptions[];
  /** Every line logged so far. */
  logged: string[];
  tokenOf(user: User): Promise<string>;
  /** `request` is such as "GET /me". An object is sent as JSON, a Buffer as it is. */
  call(
    user: User | null,
    request: string,
    payload?: InjectOptions['payload'],
    headers?: InjectOptions['headers'],
  ): Promise<LightMyRequestResponse>;
  close(): Promise<void>;
}

/** The real server on a fresh database: PostgreSQL with TEST_DATABASE_URL, otherwise embedded. */
export async function startTestServer(
  environment: NodeJS.ProcessEnv = {},
  { embedded = false } = {},
): Promise<TestServer> {
  const dir = await mkdtemp(path.join(tmpdir(), 'shelf-audit-'));
  const serverUrl = !embedded && process.env.TEST_DATABASE_URL;
  const database = serverUrl ? await createDatabase(serverUrl) : undefined;
  const config = readConfig({ DATA_DIR: dir, DATABASE_URL: database?.url, ...environment });
  const logged: string[] = [];
  const log = createLog(config, {
    write(line) {
      logged.push(line);
      if (line.startsWith('{"level":50')) console.error(line);
    },
  });
  const connection = database ? undefined : await cloneEmbedded();
  const ctx = await openContext(config, { log, connection });
  const routes: RouteOptions[] = [];
  const app = await buildApp(ctx, { onRoute: (route) => routes.push(route) });

  const tokens = new Map<string, string>();
  async function tokenOf(user: User) {
    if (!tokens.has(user.id)) {
      const [{ id }] = await ctx.db
        .insert(signIns)
        .values({ userId: user.id, expiresAt: addDays(new Date(), 3650) })
        .returning();
      tokens.set(user.id, app.jwt.sign({ signInId: id, generation: 0 }, { expiresIn: '3650d' }));
    }
    return tokens.get(user.id)!;
  }

  return {
    ctx,
    app,
    routes,
    logged,
    tokenOf,
    async call(user, request, payload, headers) {
      const [method, url] = request.split(/ (.*)/);
      const authorization = user && { authorization: `Bearer ${await tokenOf(user)}` };
      return app.inject({
        method: method as InjectOptions['method'],
        url,
        payload,
        headers: { ...authorization, ...headers },
      });
    },
    async close() {
      await app.close();
      await ctx.close();
      await database?.drop();
      await rm(dir, { recursive: true, force: true });
    },
  };
}
