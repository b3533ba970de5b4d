import { createHash, randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { PGlite } from '@electric-sql/pglite';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import pg from 'pg';
import type { Connection } from '../db/connection';
import { connectToPglite } from '../db/embedded';
import { MIGRATIONS_DIR } from '../paths';
import { openAnalysisQueue } from '../services/analysis/queue';

/** An in-memory copy of a migrated database, which is made once as that takes seconds. */
export async function cloneEmbedded(): Promise<Connection> {
  const migrations = JSON.stringify(readMigrationFiles({ migrationsFolder: MIGRATIONS_DIR }));
  const name = createHash('sha256').update(migrations).digest('hex').slice(0, 16);
  const template = path.resolve(MIGRATIONS_DIR, '../../node_modules/.cache/databases', name);
  if (!existsSync(template)) {
    const pglite = await PGlite.create();
    const connection = connectToPglite(pglite);
    await connection.migrate(MIGRATIONS_DIR);
    await openAnalysisQueue(connection);
    const draft = `${template}.${randomUUID()}`;
    await mkdir(path.dirname(template), { recursive: true });
    await writeFile(draft, Buffer.from(await (await pglite.dumpDataDir('none')).arrayBuffer()));
    await rename(draft, template);
    return connection;
  }
  const loadDataDir = new Blob([await readFile(template)]);
  return connectToPglite(await PGlite.create({ loadDataDir }));
}

/** An empty database on the PostgreSQL server at `serverUrl`. */
export async function createDatabase(serverUrl: string) {
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  const run = async (statement: string) => {
    const client = new pg.Client(serverUrl);
    await client.connect();
    await client.query(statement).finally(() => client.end());
  };
  await run(`create database ${name}`);
  return {
    url: Object.assign(new URL(serverUrl), { pathname: name }).href,
    drop: () => run(`drop database ${name} with (force)`),
  };
}
