import { createReadStream, createWriteStream } from 'node:fs';
import { pipeline } from 'node:stream/promises';
import { createGunzip, createGzip } from 'node:zlib';
import { sql } from 'drizzle-orm';
import { queryRows, type Db } from '../../db/connection';

const BATCH_ROWS = 500;

export async function countMigrations(db: Db): Promise<number> {
  const journal = sql`drizzle.__drizzle_migrations`;
  const [{ exists }] = await queryRows<{ exists: boolean }>(
    db,
    sql`select to_regclass('${journal}') is not null as exists`,
  );
  return exists ? db.$count(journal) : 0;
}

/** Each table comes after those that it refers to. */
export async function listTables(db: Db): Promise<string[]> {
  const tables = await queryRows<{ name: string; parents: string[] }>(
    db,
    sql`select relname as name, array(
          select confrelid::regclass::text from pg_constraint
          where conrelid = class.oid and contype = 'f' and confrelid <> class.oid
        ) as parents
        from pg_class class
        where relkind = 'r' and relnamespace = 'public'::regnamespace order by relname`,
  );
  const withParents = (name: string): string[] => [
    ...tables.find((table) => table.name === name)!.parents.flatMap(withParents),
    name,
  ];
  return [...new Set(tables.flatMap(({ name }) => withParents(name)))];
}

/** Writes one JSON line for each row, and gives their number. Needs a transaction. */
export async function dumpTable(tx: Db, name: string, file: string): Promise<number> {
  let count = 0;
  async function* lines() {
    for (;;) {
      const rows = await queryRows<{ json: string }>(tx, sql.raw(`fetch ${BATCH_ROWS} from dump`));
      if (rows.length === 0) return;
      count += rows.length;
      yield rows.map(({ json }) => `${json}\n`).join('');
    }
  }
  await tx.execute(
    sql`declare dump no scroll cursor for
        select row_to_json(record)::text as json from ${sql.identifier(name)} record`,
  );
  await pipeline(lines, createGzip(), createWriteStream(file, { flush: true }));
  await tx.execute(sql`close dump`);
  return count;
}

async function continueSequences(tx: Db, name: string) {
  const serials = await queryRows<{ field: string; sequence: string }>(
    tx,
    sql`select column_name as field, pg_get_serial_sequence(table_name, column_name) as sequence
        from information_schema.columns
        where table_schema = 'public' and table_name = ${name} and column_default like 'nextval%'`,
  );
  for (const { field, sequence } of serials)
    await tx.execute(
      sql`select setval(${sequence}, max(${sql.identifier(field)})) from ${sql.identifier(name)}`,
    );
}

/** Inserts what `dumpTable` wrote, and gives the number of rows. */
export async function loadTable(tx: Db, name: string, file: string): Promise<number> {
  const table = sql.identifier(name);
  await pipeline(
    createReadStream(file),
    createGunzip({ chunkSize: 2 ** 20 }).setEncoding('utf8'),
    async (chunks) => {
      let unfinished = '';
      for await (const chunk of chunks) {
        const lines = (unfinished + chunk).split('\n');
        unfinished = lines.pop()!;
        await tx.execute(
          sql`insert into ${table}
            select * from json_populate_recordset(null::${table}, ${`[${lines}]`}::text::json)`,
        );
      }
    },
  );
  await continueSequences(tx, name);
  return tx.$count(sql`${table}`);
}
