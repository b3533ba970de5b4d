import { availableParallelism } from 'node:os';
import path from 'node:path';
import { z } from 'zod';
import { APP_BUILD_DIR, CONSOLE_BUILD_DIR } from './paths';

const folder = z.string().transform((dir) => path.resolve(dir));
const count = z.coerce.number().int();

const environmentSchema = z.object({
  PORT: count.min(0).max(65_535).default(8080),
  HOST: z.string().default('127.0.0.1'),
  DATA_DIR: folder.prefault('data'),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'Expected postgres://user:password@host/database')
    .optional(),
  MEDIA_DIR: folder.optional(),
  APP_DIR: folder.default(APP_BUILD_DIR),
  CONSOLE_DIR: folder.default(CONSOLE_BUILD_DIR),
  SIGNING_KEY: z.string().min(32, 'Expected at least 32 characters').optional(),
  TRUST_PROXY: count.min(0).default(0),
  REQUESTS_PER_MINUTE: count.min(1).default(3000),
  ANALYSIS_THREADS: count.min(1).default(Math.min(4, availableParallelism())),
  LOG_LEVEL: z.enum(['error', 'warn', 'info', 'silent']).default('warn'),
});

export function readConfig(environment: NodeJS.ProcessEnv = process.env) {
  const given = Object.entries(environment).filter(([, value]) => value);
  const { data: env, error } = environmentSchema.safeParse(Object.fromEntries(given));
  if (error)
    throw new Error(
      error.issues.map((issue) => `${issue.path.join()}: ${issue.message}.`).join(' '),
    );
  return {
    port: env.PORT,
    host: env.HOST,
    databaseUrl: env.DATABASE_URL,
    embeddedDir: path.join(env.DATA_DIR, 'database'),
    mediaDir: env.MEDIA_DIR ?? path.join(env.DATA_DIR, 'media'),
    featureCacheDir: path.join(env.DATA_DIR, 'features'),
    appDir: env.APP_DIR,
    consoleDir: env.CONSOLE_DIR,
    signingKey: env.SIGNING_KEY,
    proxyHops: env.TRUST_PROXY,
    requestsPerMinute: env.REQUESTS_PER_MINUTE,
    analysisThreads: env.ANALYSIS_THREADS,
    logLevel: env.LOG_LEVEL,
  };
}

export type Config = ReturnType<typeof readConfig>;
