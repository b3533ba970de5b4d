import type { SignIn } from '@shelf-audit/core';

const KEY = 'shelf-audit.console.sign-in.v1';

/** Read afresh each time, as another tab may have renewed it. */
export const readSession = (): SignIn | null => JSON.parse(localStorage.getItem(KEY) ?? 'null');

export const keepSession = (session: SignIn): void =>
  localStorage.setItem(KEY, JSON.stringify(session));

export const forgetSession = (): void => localStorage.removeItem(KEY);
