import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import type { Visit } from '@shelf-audit/core';
import { onlineManager } from '@tanstack/react-query';
import { waitFor } from '@testing-library/react-native';
import { defineTask } from 'expo-task-manager';
import { AppState } from 'react-native';
import { forgetAccount, saveAccount, useAccount } from '@/services/account';
import { api } from '@/services/api';
import { keys, queryClient } from '@/services/cache';
import { anAccount, aUser, aVisit, uuid } from '@/testing/fixtures';
import { noNetwork, problem, reply, standInServer } from '@/testing/server';
import { queueCapture, retryItem, startOutbox, stopOutbox } from '.';
import { checksumOf } from './engine/testing/fakeServer';
import { currentOutbox, useOutboxState } from './runtime';
import { disk, folders, nativeUpload } from './testing/fakeFileSystem';

// The outbox as a phone runs it, down to the native modules.
jest.mock('expo-file-system', () => jest.requireActual('./testing/fakeFileSystem'));
jest.mock('expo-crypto', () => jest.requireActual('./testing/fakeCrypto'));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  registerTaskAsync: jest.fn(async () => {}),
  BackgroundTaskResult: { Success: 'success', Failed: 'failed' },
}));

const ID = uuid(50);
const PHOTO = 'a shelf';
const RECEIPT = {
  id: ID,
  sha256: checksumOf(PHOTO),
  bytes: PHOTO.length,
  remoteUrl: '/file',
  auditId: ID,
};
const LOGIN_PAGE = '<html>Sign in to Store Wi-Fi</html>';
const account = anAccount();
const visit = aVisit();
const backgroundTask = jest.mocked(defineTask).mock.calls[0][1] as () => Promise<unknown>;

const answer = (status: number, body: unknown) => ({
  status,
  body: typeof body === 'string' ? body : JSON.stringify(body),
});
const refusal = (status: number, code: string) =>
  answer(status, { code, message: `Failed: ${code}.`, requestId: '1' });
const announced = ({ data }: { data?: string }) => ({
  ...JSON.parse(data!),
  remoteUrl: null,
  auditId: ID,
});
const items = () => useOutboxState.getState().items;

async function capture() {
  disk.set('cache/photo.jpg', PHOTO);
  await queueCapture({
    title: 'Cereal bay',
    subtitle: 'Harbour Street',
    uri: 'cache/photo.jpg',
    capture: {
      id: ID,
      kind: 'photo',
      visitId: visit.id,
      planogramId: visit.planograms[0].id,
      lat: 1,
      lng: 2,
      capturedAt: new Date().toISOString(),
    },
  });
}

async function captureAndSend() {
  await capture();
  await currentOutbox().drain();
}

function expectKept(problem: object) {
  expect(items()).toMatchObject([{ id: ID, problem }]);
  expect([...disk.values()]).toEqual([PHOTO]);
}

const expectSent = () => waitFor(() => expect([items(), disk.size]).toEqual([[], 0]));

beforeEach(async () => {
  disk.clear();
  folders.document = 'documents';
  nativeUpload.mockReset().mockResolvedValue(answer(200, RECEIPT));
  standInServer({ 'POST /captures': announced });
  await saveAccount(account);
  startOutbox(account.user.id);
});
afterEach(stopOutbox);

it('uploads with the token, deletes on the receipt, and leaves the cached task done', async () => {
  queryClient.setQueryData(keys.visits.day(visit.date), [visit]);
  await captureAndSend();
  await expectSent();
  expect(nativeUpload).toHaveBeenCalledWith(
    PHOTO,
    `${account.server}/captures/${ID}/file`,
    expect.objectContaining({
      httpMethod: 'PUT',
      headers: expect.objectContaining({ Authorization: 'Bearer access-0' }),
    }),
  );
  expect(queryClient.getQueryData<Visit[]>(keys.visits.day(visit.date))).toMatchObject([
    { status: 'in_progress', tasks: [{ done: true, auditId: ID }] },
  ]);
});

describe('a Wi-Fi login page', () => {
  it.each([
    [200, LOGIN_PAGE],
    [200, { ok: true }],
    [403, LOGIN_PAGE],
  ])(
    'answering the upload with %d is neither a receipt nor a refusal (%#)',
    async (status, body) => {
      nativeUpload.mockResolvedValue(answer(status, body));
      await captureAndSend();
      expectKept({ message: "Can't reach the server", refused: false });
    },
  );

  it('answering 200 to the announcement gets no file', async () => {
    standInServer({ 'POST /captures': () => reply(200, LOGIN_PAGE) });
    await captureAndSend();
    expectKept({ refused: false });
    expect(nativeUpload).not.toHaveBeenCalled();
  });
});

it.each([
  [422, 'checksum_mismatch', false],
  [507, 'disk_full', false],
  [429, 'too_many_requests', false],
  [413, 'too_large', true],
  [403, 'forbidden', true],
])("the server's %d %s keeps the file; permanent: %s", async (status, code, refused) => {
  nativeUpload.mockResolvedValue(refusal(status, code));
  await captureAndSend();
  expectKept({ message: `Failed: ${code}.`, refused });
});

it('several 401s at once share one refresh, and each request is repeated', async () => {
  const requests = standInServer({
    'POST /captures': announced,
    'GET /me': ({ headers }) =>
      headers.Authorization === 'Bearer access-1' ? account.user : problem(401),
    'POST /auth/refresh': () => ({
      user: account.user,
      accessToken: 'access-1',
      refreshToken: 'refresh-1',
    }),
  });
  let screens!: Promise<unknown>;
  nativeUpload.mockImplementationOnce(async () => {
    screens = Promise.all([api.me(), api.me()]);
    return refusal(401, 'signed_out');
  });
  await captureAndSend();

  await expectSent();
  expect(await screens).toEqual([account.user, account.user]);
  expect(requests.filter(({ url }) => url === '/auth/refresh')).toHaveLength(1);
  expect(nativeUpload.mock.lastCall[2].headers.Authorization).toBe('Bearer access-1');
});

it('a refused refresh signs out and keeps the capture for its owner', async () => {
  standInServer({ 'POST /captures': () => problem(401), 'POST /auth/refresh': () => problem(401) });
  await captureAndSend();
  expect(useAccount.getState().account).toBeNull();
  expectKept({ refused: false });
});

it("never sends a capture with the next user's token", async () => {
  standInServer({
    'POST /captures': async (request) => {
      await saveAccount(anAccount({ user: aUser({ id: uuid(99) }), accessToken: 'other' }));
      return announced(request);
    },
  });
  await captureAndSend();
  expect(nativeUpload).not.toHaveBeenCalled();
  expectKept({ refused: false });
});

it('gives up an upload that stands still, but not one that is only slow', async () => {
  jest.useFakeTimers();
  nativeUpload.mockImplementation(
    (_content, _url, { signal }) =>
      new Promise((_, reject) => signal.addEventListener('abort', reject)),
  );
  await capture();
  for (let minute = 1; minute <= 5; minute++) {
    await jest.advanceTimersByTimeAsync(60_000);
    nativeUpload.mock.lastCall[2].onProgress({ bytesSent: minute, totalBytes: 10 });
  }
  expect(items()).toMatchObject([{ syncState: 'uploading', progress: 0.5, retryCount: 0 }]);
  await jest.advanceTimersByTimeAsync(90_000);
  expectKept({ refused: false });
  stopOutbox();
  jest.useRealTimers();
});

describe('what sets it going', () => {
  it('reconnecting', async () => {
    onlineManager.setOnline(false);
    await captureAndSend();
    expect(nativeUpload).not.toHaveBeenCalled();
    onlineManager.setOnline(true);
    await expectSent();
  });

  it('coming to the foreground after the timer slept', async () => {
    standInServer({ 'POST /captures': noNetwork });
    await captureAndSend();
    standInServer({ 'POST /captures': announced });
    const later = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 61_000);
    jest.mocked(AppState.addEventListener).mock.lastCall![1]('active');
    await expectSent();
    later.mockRestore();
  });

  it('a manual retry of a refused item', async () => {
    nativeUpload.mockResolvedValueOnce(refusal(403, 'forbidden'));
    await captureAndSend();
    await retryItem(ID);
    await expectSent();
  });

  it('the background task, in a closed app whose documents folder has moved', async () => {
    onlineManager.setOnline(false);
    await capture();
    stopOutbox();
    useAccount.setState({ restored: false, account: null });
    onlineManager.setOnline(true);
    disk.clear();
    disk.set(`moved/outbox/${ID}`, PHOTO);
    folders.document = 'moved';

    expect(await backgroundTask()).toBe('success');
    expect(disk.size).toBe(0);
    expect((await AsyncStorage.getAllKeys()).filter((key) => key.startsWith('outbox/'))).toEqual(
      [],
    );
  });
});

// Left unconfigured, NetInfo tests the connection against a third party.
it('the background task never starts NetInfo unconfigured, signed in or out', async () => {
  const { configure, fetch, refresh } = jest.mocked(NetInfo);
  for (const call of [configure, fetch, refresh]) call.mockClear();
  await backgroundTask();
  await forgetAccount();
  expect(await backgroundTask()).toBe('success');

  const starts = [fetch, refresh].flatMap((call) => call.mock.invocationCallOrder);
  expect(starts).toHaveLength(1);
  expect(configure.mock.invocationCallOrder[0]).toBeLessThan(starts[0]);
});
