import type { User } from '@shelf-audit/core';
import { and, eq, isNull, sql, type SQL } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import type { Db } from '../../db/connection';
import { organisations, users } from '../../db/schema';
import { forbidden, found, invalid, type Refusal } from '../../errors';

export type OrgTable = PgTable & Record<'id' | 'orgId' | 'archivedAt', PgColumn>;
export type NamedTable = OrgTable & { name: PgColumn };

/**
 * An organisation's edits run one at a time, so that what an edit has checked still holds when it
 * is saved. That includes the caller's own role: two administrators cannot remove each other.
 */
export function editing<Result>(
  db: Db,
  admin: User,
  edit: (tx: Db) => Promise<Result>,
): Promise<Result> {
  return db.transaction(async (tx) => {
    await tx
      .select({ id: organisations.id })
      .from(organisations)
      .where(eq(organisations.id, admin.orgId))
      .for('no key update');
    const stillAdmin = and(
      eq(users.id, admin.id),
      eq(users.role, 'admin'),
      isNull(users.archivedAt),
    );
    if ((await tx.$count(users, stillAdmin)) === 0) throw forbidden();
    return edit(tx);
  });
}

/** A refusal that a form shows beside the field. */
export const invalidField = (path: string, message: string): Refusal =>
  invalid(message, [{ path, message }]);

/** One parameter however many ids there are. */
export const among = (column: PgColumn, ids: string[]): SQL =>
  sql`${column} = any(${sql.param(ids)}::uuid[])`;

export const sameText = (column: PgColumn, text: string): SQL =>
  sql`lower(${column}) = lower(${text})`;

export const inUse = (table: OrgTable, orgId: string): SQL =>
  and(eq(table.orgId, orgId), isNull(table.archivedAt))!;

export async function loadRow<Table extends OrgTable>(
  db: Db,
  table: Table,
  orgId: string,
  id: string,
): Promise<Table['$inferSelect']> {
  const rows = await db
    .select()
    .from(table as PgTable)
    .where(and(eq(table.id, id), eq(table.orgId, orgId)));
  return found(rows, 'record') as Table['$inferSelect'];
}

/** Inserts the row, or updates the one with `id`, and gives its id. */
export async function saveRow<Table extends OrgTable>(
  db: Db,
  table: Table,
  values: Table['$inferInsert'],
  id?: string,
): Promise<string> {
  const target: OrgTable = table;
  if (id) await db.update(target).set(values).where(eq(table.id, id));
  else
    [{ id }] = (await db.insert(target).values(values).returning({ id: table.id })) as {
      id: string;
    }[];
  return id;
}

interface Choices {
  table: NamedTable;
  ids: string[];
  /** The form field of the id at an index. */
  field: string | ((index: number) => string);
  /** Those that the record had already, which may stay although they are archived. */
  kept?: (string | null)[];
}

/** Refuses an id that is not the organisation's, or is archived. */
export async function checkChoices(
  db: Db,
  orgId: string,
  { table, ids, field, kept }: Choices,
): Promise<void> {
  const rows = await db
    .select({ id: table.id, name: table.name, archivedAt: table.archivedAt })
    .from(table)
    .where(and(eq(table.orgId, orgId), among(table.id, ids)));
  const known = new Map(rows.map((row) => [row.id, row]));
  const allowed = new Set(kept);
  for (const [index, id] of ids.entries()) {
    const row = known.get(id);
    if (row && (!row.archivedAt || allowed.has(id))) continue;
    throw invalidField(
      typeof field === 'string' ? field : field(index),
      row
        ? `${row.name} is archived. Restore it, or choose another.`
        : 'There is no such record. Choose another.',
    );
  }
}

/** Refuses a value that another record has, archived or not, as imports find records by it. */
export async function checkUnique(
  db: Db,
  orgId: string,
  id: string | undefined,
  { table, field, same }: { table: NamedTable; field: string; same: SQL },
): Promise<void> {
  const rows = await db
    .select({ id: table.id, name: table.name, archivedAt: table.archivedAt })
    .from(table)
    .where(and(eq(table.orgId, orgId), same));
  const other = rows.find((row) => row.id !== id);
  if (other)
    throw invalidField(
      field,
      `${other.name}${other.archivedAt ? ', which is archived,' : ''} already has this ${field}.`,
    );
}

export const checkUniqueName = (
  db: Db,
  orgId: string,
  id: string | undefined,
  table: NamedTable,
  name: string,
): Promise<void> =>
  checkUnique(db, orgId, id, { table, field: 'name', same: sameText(table.name, name) });
