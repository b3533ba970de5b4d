import type { NewUserInput } from '@shelf-audit/core';
import { eq } from 'drizzle-orm';
import type { Db } from '../../db/connection';
import { organisations, users } from '../../db/schema';
import { endSignIns } from '../auth/sign-ins';
import { hashPassword } from '../passwords';
import { checkEmailIsFree } from './records/users';

export async function createOrganisation(
  db: Db,
  name: string,
  admin: Pick<NewUserInput, 'name' | 'email' | 'password'>,
): Promise<void> {
  const passwordHash = await hashPassword(admin.password);
  await db.transaction(async (tx) => {
    await checkEmailIsFree(tx, admin.email);
    const [{ id: orgId }] = await tx.insert(organisations).values({ name }).returning();
    await tx
      .insert(users)
      .values({ orgId, name: admin.name, email: admin.email, role: 'admin', passwordHash });
  });
}

/** For whoever runs the server, when no administrator can sign in. */
export async function recoverAccount(db: Db, email: string, password: string): Promise<void> {
  const passwordHash = await hashPassword(password);
  await db.transaction(async (tx) => {
    const [user] = await tx
      .update(users)
      .set({ passwordHash })
      .where(eq(users.email, email))
      .returning({ id: users.id });
    if (!user) throw new Error(`${email} has no account.`);
    await endSignIns(tx, user.id);
  });
}
