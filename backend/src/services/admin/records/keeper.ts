import { recordQuerySchema, type RecordQuery, type User } from '@shelf-audit/core';
import { eq } from 'drizzle-orm';
import type { Db } from '../../../db/connection';
import { found } from '../../../errors';
import { editing, loadRow, type OrgTable } from '../editing';
import type { Page } from '../listing';

/** The rules of one kind of record. All but `list` run within `editing`, on a record that exists. */
export interface Keeper<Item, Input, Table extends OrgTable = OrgTable> {
  table: Table;
  list(db: Db, orgId: string, query: RecordQuery): Promise<Page<Item>>;
  /** Gives the id of the record that now holds the input. */
  save(tx: Db, admin: User, input: Input, stored?: Table['$inferSelect']): Promise<string>;
  beforeArchive?(tx: Db, admin: User, stored: Table['$inferSelect']): Promise<void>;
  beforeRestore?(tx: Db, admin: User, stored: Table['$inferSelect']): Promise<void>;
}

export async function getRecord<Item>(
  db: Db,
  keeper: Keeper<Item, never>,
  orgId: string,
  id: string,
): Promise<Item> {
  const { items } = await keeper.list(db, orgId, recordQuerySchema.parse({ ids: id }));
  return found(items, 'record');
}

export function saveRecord<Item, Input>(
  db: Db,
  keeper: Keeper<Item, Input>,
  admin: User,
  input: Input,
  id?: string,
): Promise<Item> {
  return editing(db, admin, async (tx) => {
    const stored = id ? await loadRow(tx, keeper.table, admin.orgId, id) : undefined;
    return getRecord(tx, keeper, admin.orgId, await keeper.save(tx, admin, input, stored));
  });
}

export function setArchived<Item>(
  db: Db,
  keeper: Keeper<Item, never>,
  admin: User,
  id: string,
  archived: boolean,
): Promise<Item> {
  return editing(db, admin, async (tx) => {
    const stored = await loadRow(tx, keeper.table, admin.orgId, id);
    if (archived !== (stored.archivedAt !== null)) {
      await (archived ? keeper.beforeArchive : keeper.beforeRestore)?.(tx, admin, stored);
      await tx
        .update(keeper.table)
        .set({ archivedAt: archived ? new Date() : null })
        .where(eq(keeper.table.id, id));
    }
    return getRecord(tx, keeper, admin.orgId, id);
  });
}
