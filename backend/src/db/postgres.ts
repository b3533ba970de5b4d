import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { noop } from 'es-toolkit';
import pg from 'pg';
import type { Logger } from 'pino';
import type { Connection } from './connection';

const SET_UP_LOCK = 7_201_001;
const RECONNECT_MS = 1000;

export function connectToPostgres(connectionString: string, log: Logger): Connection {
  const options = { connectionString, connectionTimeoutMillis: 10_000, keepAlive: true };
  const pool = new pg.Pool({ ...options, max: 10 });
  pool.on('error', (error) => log.warn(`Lost a database connection: ${error.message}`));
  // A client in use reports a lost connection to its query too; unheard, the event would end the process.
  pool.on('connect', (client) => client.on('error', noop));
  const db = drizzle(pool, { casing: 'snake_case' });
  let listener: pg.Client | undefined;

  async function listen(channel: string, onNotice: () => void) {
    if (pool.ending) return;
    const client = (listener = new pg.Client(options));
    client.on('notification', onNotice).on('error', noop);
    client.once('end', () => setTimeout(() => listen(channel, onNotice), RECONNECT_MS).unref());
    try {
      await client.connect();
      await client.query(`listen ${client.escapeIdentifier(channel)}`);
      onNotice();
    } catch {
      await client.end();
    }
  }

  return {
    db,
    listen,
    executeSql: (text, values) => pool.query(text, values),
    migrate: (migrationsFolder) => migrate(db, { migrationsFolder }),
    async exclusively(setUp) {
      const client = await pool.connect();
      try {
        await client.query('select pg_advisory_lock($1)', [SET_UP_LOCK]);
        return await setUp();
      } finally {
        client.release(true);
      }
    },
    async close() {
      await Promise.all([pool.end(), listener?.end()]);
    },
  };
}
