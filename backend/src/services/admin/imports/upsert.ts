import { sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import { chunk } from 'es-toolkit';
import { setImmediate as breathe } from 'node:timers/promises';
import type { Db } from '../../../db/connection';
import type { OrgTable } from '../editing';

const ROWS_AT_ONCE = 5000;

/** Writes the given fields, and no others, of rows that are new or known by their id. */
export async function upsertRows<Table extends OrgTable>(
  tx: Db,
  table: Table,
  rows: (Table['$inferInsert'] & { id: string })[],
): Promise<void> {
  if (rows.length === 0) return;
  const fields = Object.keys(rows[0]).map((field) => [field, toSnakeCase(field)] as const);
  const names = fields.map(([, name]) => sql.identifier(name));
  const columns = sql.join(names, sql`, `);
  const updates = sql.join(
    names.map((name) => sql`${name} = excluded.${name}`),
    sql`, `,
  );
  for (const some of chunk<Record<string, unknown>>(rows, ROWS_AT_ONCE)) {
    const json = JSON.stringify(
      some.map((row) => Object.fromEntries(fields.map(([field, name]) => [name, row[field]]))),
    );
    await tx.execute(sql`insert into ${table} (${columns})
      select ${columns} from json_populate_recordset(null::${table}, ${json}::text::json)
      on conflict (id) do update set ${updates}`);
    await breathe();
  }
  // Without fresh statistics the next queries are planned for the table as it was.
  if (rows.length >= ROWS_AT_ONCE) await tx.execute(sql`analyze ${table}`);
}
