import { noop } from 'es-toolkit';
import { currentAccount, forgetAccount, type Account } from '@/services/account';
import { anonymous, callEndpoint } from '@/services/api';

/** Not awaited: with no network the token is simply gone from the phone, and expires unused. */
export function revoke({ refreshToken, server }: Account): void {
  callEndpoint(anonymous, 'logout', { body: { refreshToken } }, { baseURL: server }).catch(noop);
}

export async function signOut(): Promise<void> {
  const account = currentAccount();
  if (account) revoke(account);
  await forgetAccount();
}
