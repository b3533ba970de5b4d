import AsyncStorage from '@react-native-async-storage/async-storage';
import type { SignIn, User } from '@shelf-audit/core';
import { useState } from 'react';
import { create } from 'zustand';
import { reloadOnChange } from '../device/reload';
import { vault } from '../device/vault';
import { defaultServer } from './default-server';

/** Tokens are kept with the server that issued them, and are sent to no other. */
export interface Account extends SignIn {
  server: string;
}

interface AccountState {
  restored: boolean;
  account: Account | null;
  /** The address last signed in to, or the default. */
  server: string;
  /** Who was signed out by the server rather than by choice. */
  expiredEmail: string | null;
}

const ACCOUNT_KEY = 'account.v1';
const SERVER_KEY = 'server.v1';

export const useAccount = create<AccountState>(() => ({
  restored: false,
  account: null,
  server: defaultServer(),
  expiredEmail: null,
}));

export const currentAccount = (): Account | null => useAccount.getState().account;
export const serverAddress = (): string => currentAccount()?.server ?? useAccount.getState().server;

/** Whether a rep or a supervisor is signed in. Administrators use the console. */
export const useInField = (): boolean =>
  useAccount(({ account }) => account !== null && account.user.role !== 'admin');

/** The signed-in user, for screens behind the guard. Holds on while they unmount after sign-out. */
export function useUser(): User {
  const user = useAccount((state) => state.account?.user);
  const [userAtMount] = useState(user);
  const known = user ?? userAtMount;
  if (!known) throw new Error('This screen needs a signed-in user.');
  return known;
}

const parseAccount = (stored: string | null) => (stored ? (JSON.parse(stored) as Account) : null);

export async function readStoredAccount(): Promise<Account | null> {
  return parseAccount(await vault.read(ACCOUNT_KEY));
}

/** Signing in or out in one browser tab holds for all of them. */
export const followOtherTabs = (): void =>
  reloadOnChange(
    ACCOUNT_KEY,
    (stored) => parseAccount(stored)?.user.id !== currentAccount()?.user.id,
  );

/** Safe to repeat. Throws when the keychain cannot be read, which is not a sign-out. */
export async function restoreAccount(): Promise<Account | null> {
  if (!useAccount.getState().restored) {
    const [account, server] = await Promise.all([
      readStoredAccount(),
      AsyncStorage.getItem(SERVER_KEY),
    ]);
    useAccount.setState((state) =>
      state.restored ? state : { restored: true, account, server: server ?? state.server },
    );
  }
  return currentAccount();
}

export async function saveAccount(account: Account): Promise<void> {
  useAccount.setState({ restored: true, account, server: account.server, expiredEmail: null });
  await vault.write(ACCOUNT_KEY, JSON.stringify(account));
  await AsyncStorage.setItem(SERVER_KEY, account.server);
}

export async function forgetAccount({ expired = false } = {}): Promise<void> {
  const email = currentAccount()?.user.email ?? null;
  useAccount.setState({ account: null, expiredEmail: expired ? email : null });
  await vault.remove(ACCOUNT_KEY);
}
