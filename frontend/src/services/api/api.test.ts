import * as SecureStore from 'expo-secure-store';
import { aUser, anAccount, aVisit, uuid } from '@/testing/fixtures';
import { noNetwork, problem, reply, standInServer } from '@/testing/server';
import {
  currentAccount,
  readStoredAccount,
  restoreAccount,
  saveAccount,
  useAccount,
} from '../account';
import { vault } from '../device/vault';
import { api, http } from '.';

const LOGIN_PAGE = '<html>Welcome to Store Wi-Fi</html>';
const listVisits = () => api.listVisits({ query: { date: '2027-01-06' } });

let signIns = 0;
let first = anAccount();
const renewed = (generation = 1) => ({
  accessToken: `access-${generation}`,
  refreshToken: `${first.refreshToken}.${generation}`,
  user: aUser(),
});
const visitsFor = (token) => (request) =>
  request.headers.Authorization === `Bearer ${token}` ? [aVisit()] : problem(401);
const refreshes = (requests) =>
  requests
    .filter(({ url }) => url === '/auth/refresh')
    .map(({ data }) => JSON.parse(data).refreshToken);

beforeEach(async () => {
  first = anAccount({ refreshToken: `refresh-${++signIns}` });
  await saveAccount(first);
});

describe('a 401', () => {
  test('from several calls at once is answered by one refresh', async () => {
    const requests = standInServer({
      'GET /visits': visitsFor('access-1'),
      'POST /auth/refresh': () => renewed(),
    });
    const days = await Promise.all([listVisits(), listVisits(), listVisits(), listVisits()]);
    expect(days.flat()).toHaveLength(4);
    expect(refreshes(requests)).toEqual([first.refreshToken]);
    expect(await readStoredAccount()).toMatchObject(renewed());
  });

  test('that arrives after the refresh has finished uses the new token', async () => {
    let release;
    const held = new Promise((resolve) => (release = resolve));
    const requests = standInServer({
      'GET /visits': visitsFor('access-1'),
      'GET /me': (request) =>
        request.headers.Authorization === 'Bearer access-1' ? aUser() : held,
      'POST /auth/refresh': () => renewed(),
    });
    const slow = api.me();
    await listVisits();
    release(problem(401));
    expect(await slow).toEqual(aUser());
    expect(refreshes(requests)).toHaveLength(1);
  });

  test('is refreshed once, not in a loop', async () => {
    const requests = standInServer({
      'GET /visits': () => problem(401),
      'POST /auth/refresh': () => renewed(),
    });
    await expect(listVisits()).rejects.toMatchObject({ kind: 'signed_out' });
    expect(requests).toHaveLength(3);
  });

  test('whose refresh is refused signs the user out', async () => {
    standInServer({ 'GET /visits': () => problem(401), 'POST /auth/refresh': () => problem(401) });
    await expect(listVisits()).rejects.toMatchObject({ kind: 'signed_out' });
    expect(useAccount.getState()).toMatchObject({ account: null, expiredEmail: first.user.email });
    expect(await readStoredAccount()).toBeNull();
  });

  test.each([
    ['no network', noNetwork],
    ['a Wi-Fi login page', () => LOGIN_PAGE],
    ["a proxy's own 401", () => reply(401, LOGIN_PAGE)],
    ['a server fault', () => problem(500)],
    ['a rate limit', () => problem(429)],
  ])('whose refresh meets %s keeps the sign-in', async (_, answer) => {
    standInServer({ 'GET /visits': () => problem(401), 'POST /auth/refresh': answer });
    await expect(listVisits()).rejects.toMatchObject({ transient: true });
    expect(currentAccount()).toEqual(first);
  });

  test('is never repeated as the user who signed in meanwhile', async () => {
    const other = anAccount({ accessToken: 'other', user: aUser({ id: uuid(99) }) });
    const requests = standInServer({
      'GET /visits': () => saveAccount(other).then(() => problem(401)),
    });
    await expect(listVisits()).rejects.toMatchObject({ kind: 'signed_out' });
    expect(requests).toHaveLength(1);
    expect(currentAccount()).toEqual(other);
  });

  test('uses the refresh token that another tab has stored', async () => {
    await vault.write('account.v1', JSON.stringify({ ...first, ...renewed(5) }));
    const requests = standInServer({
      'GET /visits': visitsFor('access-6'),
      'POST /auth/refresh': () => renewed(6),
    });
    await listVisits();
    expect(refreshes(requests)).toEqual([renewed(5).refreshToken]);
  });

  test('never sends a spent token again, though the keychain failed to store its successor', async () => {
    let generation = 0;
    const requests = standInServer({
      'GET /visits': visitsFor('access-2'),
      'POST /auth/refresh': () => renewed(++generation),
    });
    jest.mocked(SecureStore.setItemAsync).mockRejectedValueOnce(new Error('Disk full'));
    await expect(listVisits()).rejects.toThrow('Disk full');
    await listVisits();
    expect(refreshes(requests)).toEqual([first.refreshToken, renewed(1).refreshToken]);
  });
});

test.each([LOGIN_PAGE, '', { status: 'please sign in' }])(
  'a 200 with the body %j is not data',
  async (body) => {
    standInServer({ 'GET /visits': () => body });
    await expect(listVisits()).rejects.toMatchObject({
      kind: 'unreachable',
      message: "Can't reach the server",
    });
  },
);

test('a reply that arrives after another user signed in is dropped', async () => {
  const other = anAccount({ user: aUser({ id: uuid(99) }) });
  standInServer({ 'GET /visits': () => saveAccount(other).then(() => [aVisit()]) });
  await expect(listVisits()).rejects.toMatchObject({ kind: 'signed_out' });
});

test('a token goes only to the server that issued it', async () => {
  useAccount.setState({ server: 'https://other.test' });
  const requests = standInServer({});
  await http
    .get('https://elsewhere.test/photo.jpg', { baseURL: 'https://elsewhere.test' })
    .catch(() => {});
  expect(new URL(http.getUri(requests[0])).origin).toBe(first.server);
});

test('a keychain that cannot be read is not a sign-out', async () => {
  useAccount.setState({ restored: false, account: null });
  jest.mocked(SecureStore.getItemAsync).mockRejectedValueOnce(new Error('Locked'));
  await expect(restoreAccount()).rejects.toThrow('Locked');
  expect(await restoreAccount()).toEqual(first);
});
