import { randomBytes } from 'node:crypto';
import { emailSchema, nameSchema, newPasswordSchema, plainMessage } from '@shelf-audit/core';
import type { z } from 'zod';
import { openContext } from '../open-context';
import { createOrganisation } from '../services/admin/organisation';

export interface CreateOrgOptions {
  adminEmail: string;
  adminName: string;
}

function checked(label: string, schema: z.ZodType<string>, value: string): string {
  const { data, error } = schema.safeParse(value, { error: plainMessage });
  if (error) throw new Error(`${label}: ${error.issues[0].message}`);
  return data;
}

/** The password is never an argument, as those show in the process list and the shell's history. */
export async function createOrg(givenName: string, options: CreateOrgOptions): Promise<void> {
  const chosenPassword = process.env.ADMIN_PASSWORD;
  const name = checked('name', nameSchema, givenName);
  const admin = {
    name: checked('--admin-name', nameSchema, options.adminName),
    email: checked('--admin-email', emailSchema, options.adminEmail),
    password: checked(
      'ADMIN_PASSWORD',
      newPasswordSchema,
      chosenPassword || randomBytes(15).toString('base64url'),
    ),
  };
  const ctx = await openContext();
  await createOrganisation(ctx.db, name, admin).finally(() => ctx.close());
  console.log(`Created ${name}. Sign in at /console as ${admin.email}.`);
  if (!chosenPassword) console.log(`Password, shown only now: ${admin.password}`);
}
