import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import * as LocalAuthentication from 'expo-local-authentication';
import { useState } from 'react';
import { AppState, Modal } from 'react-native';
import { AppText, Field, Sheet } from '@/components/ui';
import { currentAccount } from '@/services/account';
import { vault } from '@/services/device/vault';
import { renderSignedIn } from '@/testing/render';
import { noNetwork, standInServer } from '@/testing/server';
import { armLock, LockGate, rememberPassword, useLockPreferences } from '.';
import { tryBiometrics } from './lock';
import { checkPassword, PASSWORD_TRIES } from './password-check';

jest.mock('expo-local-authentication');
jest.mock('expo-crypto', () => ({ getRandomBytes: jest.requireActual('node:crypto').randomBytes }));

const PASSWORD = 'correct horse battery';
const prompt = jest.mocked(LocalAuthentication.authenticateAsync);
const refuse = (error) => prompt.mockResolvedValue({ success: false, error });
let tellAppState;
let now;

function Draft() {
  const [text, setText] = useState('');
  return <Field label="Draft" value={text} onChangeText={setText} />;
}

async function launch(content = <Draft />) {
  await armLock();
  renderSignedIn(
    <LockGate>
      <AppText>Harbour Street</AppText>
      {content}
    </LockGate>,
  );
}

async function awayFor(minutes) {
  await act(async () => tellAppState('background'));
  now += minutes * 60_000;
  await act(async () => tellAppState('active'));
}

async function typePassword(password) {
  fireEvent.changeText(await screen.findByLabelText('Password'), password);
  fireEvent.press(screen.getByRole('button', { name: 'Unlock' }));
}

const opened = () => screen.findByText('Harbour Street');

beforeEach(() => {
  now = Date.now();
  jest.spyOn(Date, 'now').mockImplementation(() => now);
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_, listener) => {
    tellAppState = listener;
    return { remove() {} };
  });
  jest.mocked(LocalAuthentication.hasHardwareAsync).mockResolvedValue(true);
  jest.mocked(LocalAuthentication.isEnrolledAsync).mockResolvedValue(true);
  prompt.mockReset().mockResolvedValue({ success: true });
  useLockPreferences.setState(useLockPreferences.getInitialState());
});

test('check 10: after 6 minutes in the background the biometric prompt appears', async () => {
  await launch();
  await opened();
  prompt.mockClear();
  refuse('user_cancel');

  await awayFor(6);

  expect(prompt).toHaveBeenCalledTimes(1);
  expect(screen.getByText('Locked')).toBeVisible();
  expect(screen.queryByText('Harbour Street')).toBeNull();
});

test('a launch is locked until the prompt succeeds', async () => {
  refuse('user_cancel');
  await launch();
  await waitFor(() =>
    expect(prompt).toHaveBeenCalledWith(expect.objectContaining({ disableDeviceFallback: true })),
  );
  expect(screen.queryByText('Harbour Street')).toBeNull();

  prompt.mockResolvedValue({ success: true });
  fireEvent.press(await screen.findByRole('button', { name: /face or fingerprint/, busy: false }));
  expect(await opened()).toBeVisible();
});

test.each([
  { minutes: 5, away: 4, locks: false },
  { minutes: 5, away: 5, locks: false },
  { minutes: 15, away: 6, locks: false },
  { minutes: 1, away: 2, locks: true },
  { minutes: 5, away: -60, locks: true },
])(
  'with auto-lock at $minutes, $away minutes away locks: $locks',
  async ({ minutes, away, locks }) => {
    useLockPreferences.setState({ autoLockMinutes: minutes });
    await launch();
    await opened();
    refuse('user_cancel');
    await awayFor(away);
    expect(screen.queryByText('Locked') !== null).toBe(locks);
  },
);

test('the app switcher shows no content', async () => {
  await launch();
  await opened();
  await act(async () => tellAppState('inactive'));
  expect(screen.queryByText('Harbour Street')).toBeNull();
  await act(async () => tellAppState('active'));
  expect(screen.getByText('Harbour Street')).toBeVisible();
});

test('three failed attempts fall back to the password, which works with no network', async () => {
  const requests = standInServer({ 'POST /auth/login': noNetwork });
  await rememberPassword(PASSWORD);
  refuse('authentication_failed');
  await launch();
  for (const left of [/2 attempts left/, /1 attempt left/]) {
    await screen.findByText(left);
    expect(screen.queryByLabelText('Password')).toBeNull();
    fireEvent.press(screen.getByRole('button', { name: /face or fingerprint/ }));
  }

  await typePassword('not the password');
  await screen.findByText('Wrong password.');
  expect(screen.queryByRole('button', { name: /face or fingerprint/ })).toBeNull();
  await typePassword(PASSWORD);

  expect(await opened()).toBeVisible();
  expect(prompt).toHaveBeenCalledTimes(3);
  expect(requests).toEqual([]);
});

test("the system's own lock-out goes straight to the password", async () => {
  refuse('lockout');
  await launch();
  expect(await screen.findByLabelText('Password')).toBeVisible();
});

test.each([
  [
    'nothing is enrolled',
    () => jest.mocked(LocalAuthentication.isEnrolledAsync).mockResolvedValue(false),
  ],
  ['biometrics are switched off', () => useLockPreferences.setState({ biometrics: false })],
])('only the password is offered when %s', async (_, arrange) => {
  arrange();
  await launch();
  expect(await screen.findByLabelText('Password')).toBeVisible();
  expect(screen.queryByRole('button', { name: /face or fingerprint/ })).toBeNull();
  expect(prompt).not.toHaveBeenCalled();
});

test('an open sheet is covered too, and what was typed in it survives', async () => {
  await launch(
    <Sheet visible title="Reject" onClose={() => {}}>
      <Draft />
    </Sheet>,
  );
  fireEvent.changeText(await screen.findByLabelText('Draft'), 'Wrong bay');
  refuse('user_cancel');
  await awayFor(6);

  // A modal is a window of its own, though the test's tree has it inside the hidden screen.
  const anywhere = { includeHiddenElements: true };
  const modal = within(screen.UNSAFE_getByType(Modal));
  expect(screen.getAllByText('Locked', anywhere)).toHaveLength(1);
  expect(modal.getByText('Locked', anywhere)).toBeOnTheScreen();

  prompt.mockResolvedValue({ success: true });
  await act(tryBiometrics);
  expect(await screen.findByLabelText('Draft')).toHaveDisplayValue('Wrong bay');
});

test('the password is stored only as a hash, with a new salt each time', async () => {
  const store = () => rememberPassword(PASSWORD).then(() => vault.read('password-check.v1'));
  const [one, other] = [await store(), await store()];
  expect(one).not.toContain(PASSWORD);
  expect(JSON.parse(one).hash).not.toBe(JSON.parse(other).hash);
});

test('guessing ends in a sign-out, and a restart gives no tries back', async () => {
  await rememberPassword(PASSWORD);
  for (let guess = 1; guess < PASSWORD_TRIES; guess++) await checkPassword(`guess ${guess}`);
  refuse('user_fallback');
  await launch();
  await typePassword('last guess');
  await waitFor(() => expect(currentAccount()).toBeNull());
  expect((await checkPassword(PASSWORD)).right).toBe(false);
});
