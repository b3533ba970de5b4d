import type { User, UserInput, UserRecord } from '@shelf-audit/core';
import { and, eq, ne } from 'drizzle-orm';
import { compact, omit, uniq } from 'es-toolkit';
import type { Db } from '../../../db/connection';
import { distributors, territories, users } from '../../../db/schema';
import { conflict } from '../../../errors';
import { endSignIns } from '../../auth/sign-ins';
import { hashPassword } from '../../passwords';
import { checkChoices, editing, invalidField, loadRow, saveRow } from '../editing';
import { byText, equalIfGiven, flagArchived, inScope, matching, onePage } from '../listing';
import type { Keeper } from './keeper';

/** Across organisations, as sign-in names none. */
export async function checkEmailIsFree(db: Db, email: string): Promise<void> {
  if ((await db.$count(users, eq(users.email, email))) > 0)
    throw invalidField('email', `${email} already has an account, which may be deactivated.`);
}

export const userKeeper: Keeper<UserRecord, UserInput & { password?: string }, typeof users> = {
  table: users,
  async list(db, orgId, query) {
    const where = and(
      inScope(users, orgId, query),
      matching(query.q, [users.name, users.email]),
      equalIfGiven(users.role, query.role),
      query.inField ? ne(users.role, 'admin') : undefined,
    );
    const sorts = { name: byText(users.name), email: users.email, role: users.role };
    const rows = await onePage(db.select().from(users).where(where).$dynamic(), query, sorts, [
      users.id,
    ]);
    return {
      items: rows.map((row) => flagArchived(omit(row, ['passwordHash']))),
      total: await db.$count(users, where),
    };
  },

  async save(tx, admin, { password, ...input }, stored) {
    const { orgId } = admin;
    if (stored?.id === admin.id && input.role !== 'admin')
      throw invalidField('role', 'You cannot change your own role. Ask another administrator.');
    if (input.email !== stored?.email) await checkEmailIsFree(tx, input.email);
    const distributorIds = uniq(input.distributorIds);
    await checkChoices(tx, orgId, {
      table: territories,
      ids: compact([input.territoryId]),
      field: 'territoryId',
      kept: stored && [stored.territoryId],
    });
    await checkChoices(tx, orgId, {
      table: distributors,
      ids: distributorIds,
      field: 'distributorIds',
      kept: stored?.distributorIds,
    });
    const passwordHash = stored?.passwordHash ?? (await hashPassword(password!));
    return saveRow(tx, users, { ...input, orgId, distributorIds, passwordHash }, stored?.id);
  },

  async beforeArchive(tx, admin, { id }) {
    if (id === admin.id)
      throw conflict('own_account', 'You cannot deactivate yourself. Ask another administrator.');
    await endSignIns(tx, id);
  },
  // A sign-in that raced the deactivation must not come back to life.
  beforeRestore: (tx, _admin, { id }) => endSignIns(tx, id),
};

export async function resetPassword(
  db: Db,
  admin: User,
  userId: string,
  password: string,
): Promise<void> {
  const passwordHash = await hashPassword(password);
  await editing(db, admin, async (tx) => {
    await loadRow(tx, users, admin.orgId, userId);
    await tx.update(users).set({ passwordHash }).where(eq(users.id, userId));
    await endSignIns(tx, userId);
  });
}
