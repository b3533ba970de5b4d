import { credentialsSchema } from '@shelf-audit/core';
import type { z } from 'zod';
import { saveAccount } from '@/services/account';
import { anonymous, callEndpoint } from '@/services/api';
import { rememberPassword, unlock } from '../lock';
import { serverAddressSchema } from './server-address';
import { revoke } from './sign-out';

export const signInFormSchema = credentialsSchema.extend({ server: serverAddressSchema });
export type SignInForm = z.infer<typeof signInFormSchema>;

export async function signIn({ server, ...credentials }: SignInForm): Promise<void> {
  const signedIn = await callEndpoint(
    anonymous,
    'login',
    { body: credentials },
    { baseURL: server },
  );
  const account = { ...signedIn, server };
  if (account.user.role === 'admin') {
    revoke(account);
    throw new Error(`Administrators work in the console, at ${server}/console.`);
  }
  await rememberPassword(credentials.password);
  unlock();
  await saveAccount(account);
}
