import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { readConfig } from '../config';
import { openContext } from '../open-context';
import { stockBreakfastBay } from './drawn';
import { makeOrg } from './fixtures';
import { Phone } from './phone';
import { runServer, type RunningServer } from './processes';
import { captureAt } from './shelves';

/** Decoders ignore what follows a JPEG, so this is the same picture in a file of its own. */
export const distinctCopy = (photo: Buffer): Buffer =>
  Buffer.concat([photo, Buffer.from(randomUUID())]);

/** A data folder that holds an organisation with the drawn breakfast bay, for real processes to serve. */
export async function install(settings: NodeJS.ProcessEnv = {}) {
  const dir = await mkdtemp(path.join(tmpdir(), 'shelf-audit-install-'));
  const env: NodeJS.ProcessEnv = { DATA_DIR: dir, ANALYSIS_THREADS: '2', ...settings };
  const ctx = await openContext(readConfig(env));
  const org = await makeOrg(ctx.db);
  const { planogramId } = await stockBreakfastBay(ctx, org).finally(ctx.close);
  const started: RunningServer[] = [];

  return {
    dir,
    env,
    org,
    newCapture: () => captureAt(org.visit.id, { planogramId }),
    phoneOn: (server: RunningServer, user = org.rep) => new Phone(server.url).signIn(user.email),
    async start(role = 'all', more: NodeJS.ProcessEnv = {}, launcher?: string[]) {
      const server = await runServer({ ...env, ...more }, ['--role', role], launcher);
      started.push(server);
      return server;
    },
    async remove() {
      await Promise.all(started.map((server) => server.kill('SIGKILL')));
      await rm(dir, { recursive: true, force: true });
    },
  };
}

export type Installation = Awaited<ReturnType<typeof install>>;
