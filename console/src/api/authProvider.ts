import { endpoints, type Credentials } from '@shelf-audit/core';
import { noop } from 'es-toolkit';
import type { AuthProvider } from 'react-admin';
import { call } from './http';
import { forgetSession, keepSession, readSession } from './session';

const endSignIn = (refreshToken: string) =>
  call(endpoints.logout, { body: { refreshToken } }).catch(noop);

export const authProvider: AuthProvider = {
  async login(credentials: Credentials) {
    const session = await call(endpoints.login, { body: credentials });
    if (session.user.role !== 'admin') {
      await endSignIn(session.refreshToken);
      throw new Error('The console is for administrators. Use the Shelf Audit app.');
    }
    keepSession(session);
  },
  async logout() {
    const session = readSession();
    forgetSession();
    if (session) await endSignIn(session.refreshToken);
  },
  async checkAuth() {
    if (!readSession()) throw { message: false };
  },
  async checkError(error?: { status?: number }) {
    if (error?.status === 401 || error?.status === 403)
      throw new Error('Your sign-in has ended. Sign in again.');
  },
};
