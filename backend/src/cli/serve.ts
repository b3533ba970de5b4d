import type { AddressInfo } from 'node:net';
import { delay } from 'es-toolkit';
import { buildApp } from '../api/app';
import { readConfig } from '../config';
import { organisations } from '../db/schema';
import { openContext } from '../open-context';
import { startRecognition } from '../services/analysis/recognise';
import { startWorker } from '../services/analysis/worker';
import { languageModel } from '../services/assistant/understanding/intent';
import type { Context } from '../services/context';
import { tidyUp } from '../services/housekeeping';
import { describeDemo, describeStart } from './serve-banner';

export type ProcessRole = 'all' | 'api' | 'worker';

const MINUTE_MS = 60_000;
/** How long requests and the photo in hand get to finish after a stop signal. */
const STOP_GRACE_MS = 8000;

function repeat(ctx: Context, everyMs: number, chore: (ctx: Context) => Promise<unknown>) {
  const run = () => chore(ctx).catch((err) => ctx.log.error({ err }, `${chore.name} failed`));
  setInterval(run, everyMs).unref();
}

async function startDemo(ctx: Context) {
  const { ensureDemo, keepDemoCurrent } = await import('../demo');
  const { password } = await ensureDemo(ctx);
  repeat(ctx, MINUTE_MS, keepDemoCurrent);
  return describeDemo(password);
}

export async function serve({ demo, role }: { demo?: boolean; role: ProcessRole }): Promise<void> {
  const config = readConfig();
  if (role !== 'all' && !config.databaseUrl)
    throw new Error(`--role ${role} needs DATABASE_URL: an embedded database serves one process.`);

  console.log(
    `Starting Shelf Audit${demo ? ' with the demo, which takes longer the first time' : ''}…`,
  );
  const ctx = await openContext(config);
  const app = await buildApp(ctx, { healthOnly: role === 'worker' });
  // Printed at once, as a new password could not be shown again if the start failed later on.
  if (demo) console.log(await startDemo(ctx));
  await tidyUp(ctx);
  repeat(ctx, 60 * MINUTE_MS, tidyUp);

  if (role !== 'worker')
    languageModel().catch((err) => ctx.log.error({ err }, 'The assistant did not start'));
  await app.listen({ port: config.port, host: config.host }).catch((error) => {
    if (error.code !== 'EADDRINUSE') throw error;
    throw new Error(`Port ${config.port} is in use. Choose another with PORT.`);
  });
  const stopAsked = new Promise((stop) => process.on('SIGINT', stop).on('SIGTERM', stop));
  const recognition = role === 'api' ? undefined : startRecognition(ctx);
  const stopWorker = recognition && (await startWorker(ctx, recognition.recogniser));
  if (role !== 'worker')
    ctx.pictures.wake().catch((err) => ctx.log.error({ err }, 'The picture process did not start'));
  console.log(describeStart(role, config.host, (app.server.address() as AddressInfo).port, demo));

  if ((await ctx.db.$count(organisations)) === 0)
    console.log('There is no organisation yet. Create one with the "create-org" command.');

  await stopAsked;
  await Promise.race([Promise.all([app.close(), stopWorker?.()]), delay(STOP_GRACE_MS)]);
  await recognition?.stop();
  await ctx.close();
  process.exit();
}
