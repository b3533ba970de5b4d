import {
  currentAccount,
  forgetAccount,
  readStoredAccount,
  saveAccount,
  type Account,
} from '../account';
import { anonymous, callEndpoint } from './call';
import { signedOut, toFailure } from './failure';

/** Refreshes under way, by the refresh token that each spends. */
const renewals = new Map<string, Promise<Account>>();

/** Sending one of these again would look like theft to the server, and end the sign-in. */
const spent = new Set<string>();

export const isSameUser = (one: Account | null, other: Account): one is Account =>
  one?.user.id === other.user.id && one.server === other.server;

async function renew(stale: Account): Promise<Account> {
  const stillCurrent = () => currentAccount()?.refreshToken === stale.refreshToken;
  // Another browser tab may have spent our refresh token and stored its successor.
  const stored = await readStoredAccount().catch(() => null);
  const { refreshToken, server } =
    isSameUser(stored, stale) && !spent.has(stored.refreshToken) ? stored : stale;

  const renewed = await callEndpoint(
    anonymous,
    'refresh',
    { body: { refreshToken } },
    { baseURL: server },
  ).catch(async (error: unknown) => {
    if (toFailure(error).transient) throw error;
    if (stillCurrent()) await forgetAccount({ expired: true });
    throw signedOut();
  });
  spent.add(refreshToken);
  if (!stillCurrent()) throw signedOut();
  const account = { ...renewed, server };
  await saveAccount(account);
  return account;
}

/**
 * Call after a 401, with the account whose token was refused. Everyone who does so at once shares
 * one refresh. A refusal signs the user out; a time-out or no network does not.
 */
export async function refreshAccess(refused: Account): Promise<Account> {
  const account = currentAccount();
  if (!isSameUser(account, refused)) throw signedOut();
  if (account.accessToken !== refused.accessToken) return account;

  const key = account.refreshToken;
  const renewal = renewals.get(key) ?? renew(account).finally(() => renewals.delete(key));
  renewals.set(key, renewal);
  return renewal;
}
