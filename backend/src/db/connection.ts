import type { SQL } from 'drizzle-orm';
import type { PgDatabase, PgQueryResultHKT } from 'drizzle-orm/pg-core';
import type PgBoss from 'pg-boss';
import type { Logger } from 'pino';
import type { Config } from '../config';

/**
 * The database, or a transaction on it. Inside a transaction use only its own handle:
 * the embedded database has one connection, so the outer handle would wait for ever.
 */
export type Db = PgDatabase<PgQueryResultHKT>;

export interface Connection {
  db: Db;
  /** Runs text that may hold several statements, as pg-boss needs. */
  executeSql: PgBoss.Db['executeSql'];
  /** Runs `setUp` while no other process does, so that several can start at once. */
  exclusively<Result>(setUp: () => Promise<Result>): Promise<Result>;
  migrate(migrationsFolder: string): Promise<void>;
  listen(channel: string, onNotice: () => void): Promise<void>;
  close(): Promise<void>;
}

export async function connect(config: Config, log: Logger): Promise<Connection> {
  return config.databaseUrl
    ? (await import('./postgres')).connectToPostgres(config.databaseUrl, log)
    : (await import('./embedded')).openEmbedded(config.embeddedDir);
}

/** The rows of a hand-written query. */
export async function queryRows<Row>(db: Db, query: SQL): Promise<Row[]> {
  return ((await db.execute(query)) as { rows: Row[] }).rows;
}
