import type { Readable } from 'node:stream';
import { idSchema, problemSchema, type Endpoint, type Role, type User } from '@shelf-audit/core';
import type { FastifyInstance, FastifyReply, FastifyRequest, RouteOptions } from 'fastify';
import { isNil, omitBy } from 'es-toolkit';
import { z } from 'zod';
import type { Context } from '../services/context';
import { guard } from './guard';
import { cappedBody, leaveBodyUnread } from './raw-body';
import { sendDownload, type Download } from './download';

export type Access = Role[] | 'public';

/** Like core's `Endpoint`. Without `response`, whatever the handler returns is sent as JSON. */
export interface Route extends Omit<Endpoint, 'method' | 'response'> {
  method: Endpoint['method'] | 'PATCH';
  response?: z.ZodType;
  /** For a JSON body; 1 MB by default. */
  bodyLimit?: number;
  /** Leaves it out of the rate limit. */
  unmetered?: boolean;
}

type Parsed<Schema> = Schema extends z.ZodType ? z.output<Schema> : undefined;

export interface Call<Of extends Omit<Route, 'method'>> {
  /** Absent on a public route. */
  user: User;
  params: Parsed<Of['params']>;
  query: Parsed<Of['query']>;
  body: Parsed<Of['body']>;
  /** On a route with no `body` schema: the body's bytes, whatever its type, or 413 past the cap. */
  rawBody(maxBytes: number): AsyncIterable<Buffer>;
  request: FastifyRequest;
  reply: FastifyReply;
}

type Answer<Of extends Route> = Of['response'] extends z.ZodType
  ? z.output<Of['response']>
  : unknown;

/** The only way to add a route, so that each states who may call it. */
export class Router {
  constructor(
    private readonly app: FastifyInstance,
    private readonly ctx: Context,
  ) {}

  json<Of extends Route>(
    route: Of,
    access: Access,
    handler: (call: Call<Of>) => Promise<Answer<Of>>,
  ): void {
    this.add(route, access, handler);
  }

  /** A GET that answers with a file, or with generated content. */
  download<Of extends Omit<Route, 'method' | 'response'>>(
    route: Of,
    access: Access,
    handler: (call: Call<Of>) => Promise<Download>,
  ): void {
    this.add({ ...route, method: 'GET' }, access, async (call: Call<Of>) =>
      sendDownload(call.reply, await handler(call)),
    );
  }

  private add<Of extends Omit<Route, 'method'>>(
    route: Route,
    access: Access,
    handler: (call: Call<Of>) => Promise<unknown>,
  ) {
    const { method, url, summary, params, query, body, response, bodyLimit } = route;
    const schema = omitBy(
      {
        summary,
        description: access === 'public' ? undefined : `Roles: ${access.join(', ')}.`,
        tags: [url.split('/')[1]],
        security: access === 'public' ? [] : undefined,
        params,
        querystring: query,
        body,
        response: { ...(response && { 200: response }), '4xx': problemSchema },
      },
      isNil,
    );
    const options: RouteOptions = {
      method,
      url,
      schema,
      bodyLimit,
      onRequest: [
        guard(this.app, this.ctx, access, route.unmetered),
        ...(body ? [] : [leaveBodyUnread]),
      ],
      handler: (request, reply) =>
        handler({
          user: request.caller,
          params: request.params,
          query: request.query,
          body: request.body,
          rawBody: (maxBytes) => cappedBody(request, request.body as Readable, maxBytes),
          request,
          reply,
        } as Call<Of>),
    };
    this.app.route(options);
  }
}

export type Routes = (router: Router, ctx: Context) => void;

export const OK = { ok: true } as const;

export const byId = z.object({ id: idSchema });
