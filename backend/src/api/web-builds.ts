import { existsSync } from 'node:fs';
import path from 'node:path';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import type { Config } from '../config';
import { notFound, Refusal } from '../errors';

/** Both bundlers put a content hash in the names of the files in these folders. */
const HASHED_FILE = /^(_expo|assets)[\\/]/;

/** A single-page app: a path that names no file is one of its screens. */
async function serveBuild(app: FastifyInstance, prefix: string, root: string) {
  await app.register(
    async (scope) => {
      scope.setNotFoundHandler((request, reply) => {
        const [pathname] = request.url.split('?');
        // A service worker controls only the paths under its folder.
        if (pathname === prefix) return reply.redirect(request.url.replace(prefix, `${prefix}/`));
        if (request.method !== 'GET' || path.extname(pathname)) throw notFound('file');
        if (!existsSync(path.join(root, 'index.html')))
          throw new Refusal(404, 'not_built', `${prefix} is not built. Run "make build".`);
        return reply.header('cache-control', 'no-cache').sendFile('index.html', root, {
          cacheControl: false,
        });
      });
      await scope.register(fastifyStatic, {
        root,
        decorateReply: false,
        suppressWarning: true,
        preCompressed: true,
        cacheControl: false,
        setHeaders: (reply, file) =>
          reply.header(
            'cache-control',
            HASHED_FILE.test(path.relative(root, file))
              ? 'max-age=31536000, immutable'
              : 'no-cache',
          ),
      });
    },
    { prefix },
  );
}

export async function serveWebBuilds(app: FastifyInstance, config: Config): Promise<void> {
  app.get('/', { schema: { hide: true } }, (_request, reply) => reply.redirect('/app/'));
  await serveBuild(app, '/app', config.appDir);
  await serveBuild(app, '/console', config.consoleDir);
}
