import { randomBytes } from 'node:crypto';
import { emailSchema, nameSchema, newPasswordSchema, plainMessage } from '@shelf-audit/core';
import type { z } from 'zod';
import { openContext } from '../open-context';
import { createOrganisation, recoverAccount } from '../services/admin/organisation';

export interface CreateOrgOptions {
  adminEmail: string;
  adminName: string;
}

function checked(label: string, schema: z.ZodType<string>, value: string): string {
  const { data, error } = schema.safeParse(value, { error: plainMessage });
  if (error) throw new Error(`${label}: ${error.issues[0].message}`);
  return data;
}

/** Never an argument, as those show in the process list and the shell's history. */
function newPassword(variable: string): { password: string; reveal(): void } {
  const chosen = process.env[variable];
  const password = checked(
    variable,
    newPasswordSchema,
    chosen || randomBytes(15).toString('base64url'),
  );
  return {
    password,
    reveal() {
      if (!chosen) console.log(`Password, shown only now: ${password}`);
    },
  };
}

export async function createOrg(givenName: string, options: CreateOrgOptions): Promise<void> {
  const { password, reveal } = newPassword('ADMIN_PASSWORD');
  const name = checked('name', nameSchema, givenName);
  const admin = {
    name: checked('--admin-name', nameSchema, options.adminName),
    email: checked('--admin-email', emailSchema, options.adminEmail),
    password,
  };
  const ctx = await openContext();
  await createOrganisation(ctx.db, name, admin).finally(() => ctx.close());
  console.log(`Created ${name}. Sign in at /console as ${admin.email}.`);
  reveal();
}

export async function setPassword(givenEmail: string): Promise<void> {
  const { password, reveal } = newPassword('NEW_PASSWORD');
  const email = checked('email', emailSchema, givenEmail);
  const ctx = await openContext();
  await recoverAccount(ctx.db, email, password).finally(() => ctx.close());
  console.log(`${email} has a new password, and is signed out everywhere.`);
  reveal();
}
