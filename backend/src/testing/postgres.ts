import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, readdirSync } from 'node:fs';
import { chown, mkdtemp, rm } from 'node:fs/promises';
import { createServer, type AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

const DEBIAN_VERSIONS = '/usr/lib/postgresql';
/** PostgreSQL refuses to run as root. */
const NOBODY = { uid: 65_534, gid: 65_534 };

function program(name: string): string {
  if (!existsSync(DEBIAN_VERSIONS)) return name;
  const newest = Math.max(...readdirSync(DEBIAN_VERSIONS).map(Number));
  return path.join(DEBIAN_VERSIONS, String(newest), 'bin', name);
}

async function freePort(): Promise<number> {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address() as AddressInfo;
  await once(probe.close(), 'close');
  return port;
}

export interface Postgres {
  url: string;
  start(): Promise<void>;
  /** Stops it as a crash would, with no checkpoint. */
  crash(): Promise<void>;
  remove(): Promise<void>;
}

/** A throw-away PostgreSQL server on loopback, from Debian's folder or the PATH. */
export async function startPostgres(): Promise<Postgres> {
  const dir = await mkdtemp(path.join(tmpdir(), 'shelf-audit-postgres-'));
  const owner = process.getuid?.() === 0 ? NOBODY : undefined;
  if (owner) await chown(dir, owner.uid, owner.gid);
  const run = async (name: string, ...args: string[]) => {
    await promisify(execFile)(program(name), ['-D', dir, ...args], { ...owner, cwd: dir });
  };
  const port = await freePort();
  const options = `-p ${port} -h 127.0.0.1 -k ${dir}`;
  const start = () => run('pg_ctl', 'start', '-l', path.join(dir, 'log'), '-o', options);
  const crash = () => run('pg_ctl', 'stop', '-m', 'immediate');

  await run('initdb', '-U', 'postgres', '-A', 'trust', '-E', 'UTF8', '--locale=C', '--no-sync');
  await start();
  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    start,
    crash,
    remove: () => crash().finally(() => rm(dir, { recursive: true })),
  };
}
