import type { NewUserInput } from '@shelf-audit/core';
import type { Db } from '../../db/connection';
import { organisations, users } from '../../db/schema';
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
