import { eq } from 'drizzle-orm';
import { afterAll, afterEach, beforeAll, describe, expect, it, vi } from 'vitest';
import { users } from '../db/schema';
import { GUESS_LIMITS } from '../services/auth/guess-limit';
import { endSignIns } from '../services/auth/sign-ins';
import { makeOrg, PASSWORD, startTestServer, type TestOrg, type TestServer } from '../testing';

let server: TestServer;
let org: TestOrg;

beforeAll(async () => {
  server = await startTestServer({ TRUST_PROXY: '1', LOG_LEVEL: 'info' });
  org = await makeOrg(server.ctx.db);
});
afterAll(() => server.close());
afterEach(() => void vi.useRealTimers());

const login = (email, password = PASSWORD, from = '198.51.100.1') =>
  server.call(null, 'POST /auth/login', { email, password }, { 'x-forwarded-for': from });
const refresh = ({ refreshToken }) => server.call(null, 'POST /auth/refresh', { refreshToken });
const me = ({ accessToken }) =>
  server.call(null, 'GET /me', undefined, { authorization: `Bearer ${accessToken}` });
const signedIn = async () => (await login((await org.addUser()).email)).json();
const advance = (minutes) =>
  vi.useFakeTimers({ toFake: ['Date'], now: Date.now() + minutes * 60_000 });

describe('signing in', () => {
  it('gives both tokens and the user, however the email is typed', async () => {
    const pair = (await login(` ${org.rep.email.toUpperCase()} `)).json();
    expect(pair.user).toEqual(org.rep);
    expect((await me(pair)).json()).toEqual(org.rep);
  });

  it('answers a wrong password and an unknown email alike', async () => {
    const replies = [await login(org.rep.email, 'wrong'), await login('nobody@test.example')];
    for (const reply of replies) {
      expect(reply.statusCode).toBe(401);
      expect(reply.json().message).toBe('The email or password is wrong.');
    }
  });

  it('names what is wrong with the form', async () => {
    expect((await login('no-at-sign')).json()).toMatchObject({
      code: 'invalid',
      message: 'Enter an email address.',
      details: [{ path: 'email' }],
    });
  });

  it('keeps passwords and tokens out of the log', async () => {
    const pair = await signedIn();
    await me(pair);
    await refresh(pair);
    const log = server.logged.join('');
    expect(log).toContain('/auth/refresh');
    for (const secret of [PASSWORD, pair.accessToken, pair.refreshToken, server.ctx.signingKey])
      expect(log).not.toContain(secret);
  });
});

describe('tokens', () => {
  it('lets the access token lapse after 15 minutes, and renews it', async () => {
    const pair = await signedIn();
    advance(16);
    expect((await me(pair)).statusCode).toBe(401);
    const renewed = (await refresh(pair)).json();
    expect(renewed.refreshToken).not.toBe(pair.refreshToken);
    expect((await me(renewed)).statusCode).toBe(200);
  });

  it('lets the refresh token lapse after 30 days', async () => {
    const pair = await signedIn();
    advance(31 * 24 * 60);
    expect((await refresh(pair)).statusCode).toBe(401);
  });

  it('keeps a rep signed in when a refresh reply is lost, however long ago', async () => {
    const pair = await signedIn();
    await refresh(pair);
    advance(3 * 24 * 60);
    const renewed = (await refresh(pair)).json();
    expect((await me(renewed)).statusCode).toBe(200);
    expect((await refresh(renewed)).statusCode).toBe(200);
  });

  it('gives refreshes made at once the same token', async () => {
    const pair = await signedIn();
    const replies = await Promise.all([refresh(pair), refresh(pair), refresh(pair)]);
    expect(replies.map((reply) => reply.statusCode)).toEqual([200, 200, 200]);
    expect(new Set(replies.map((reply) => reply.json().refreshToken)).size).toBe(1);
  });

  it('ends the sign-in when an old token returns after the new pair was used', async () => {
    const pair = await signedIn();
    const renewed = (await refresh(pair)).json();
    await me(renewed);
    advance(1);
    expect((await refresh(pair)).statusCode).toBe(401);
    expect((await me(renewed)).statusCode).toBe(401);
  });

  it('refuses an altered token and leaves the sign-in alone', async () => {
    const pair = await signedIn();
    for (const refreshToken of [pair.refreshToken.replace('.0.', '.1.'), 'nonsense'])
      expect((await refresh({ refreshToken })).statusCode).toBe(401);
    expect((await me({ accessToken: pair.refreshToken })).statusCode).toBe(401);
    expect((await refresh(pair)).statusCode).toBe(200);
  });

  it.each([
    ['signing out', ({ refreshToken }) => server.call(null, 'POST /auth/logout', { refreshToken })],
    ['a password reset', ({ user }) => endSignIns(server.ctx.db, user.id)],
    [
      'deactivation',
      ({ user }) =>
        server.ctx.db.update(users).set({ archivedAt: new Date() }).where(eq(users.id, user.id)),
    ],
  ])('ends access at once on %s', async (_name, end) => {
    const pair = await signedIn();
    await end(pair);
    expect((await me(pair)).statusCode).toBe(401);
    expect((await refresh(pair)).statusCode).toBe(401);
  });
});

describe('wrong passwords', () => {
  const OFFICE = '203.0.113.7';

  it('stop that account from that address for a while, and nobody else', async () => {
    const { email } = await org.addUser();
    const burst = Array.from({ length: GUESS_LIMITS.accountFromAddress + 5 }, (_, index) =>
      // The proxy appends the real address to whatever the sender claims.
      login(email, 'wrong', `10.0.0.${index}, ${OFFICE}`),
    );
    const statuses = (await Promise.all(burst)).map((reply) => reply.statusCode);
    expect(statuses.filter((status) => status === 401)).toHaveLength(10);

    const stopped = await login(email, PASSWORD, OFFICE);
    expect(stopped.statusCode).toBe(429);
    expect(Number(stopped.headers['retry-after'])).toBeGreaterThan(0);
    expect((await login(org.supervisor.email, PASSWORD, OFFICE)).statusCode).toBe(200);
    expect((await login(email, PASSWORD, '198.51.100.9')).statusCode).toBe(200);
    advance(16);
    expect((await login(email, PASSWORD, OFFICE)).statusCode).toBe(200);
  });

  it('do not include right ones, even many at once', async () => {
    const burst = Array.from({ length: 15 }, () => login(org.admin.email, PASSWORD, OFFICE));
    expect((await Promise.all(burst)).map((reply) => reply.statusCode)).toEqual(
      Array(15).fill(200),
    );
  });
});
