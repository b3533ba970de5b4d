import { minutesToMilliseconds } from 'date-fns';
import { AppState, Keyboard, type AppStateStatus } from 'react-native';
import { create } from 'zustand';
import { hasBiometrics, promptBiometrics } from '@/services/device/biometrics';
import { openBeforeReload } from '@/services/device/reload';
import { useLockPreferences } from './preferences';

export const BIOMETRIC_TRIES = 3;

interface LockState {
  locked: boolean;
  /** When the app left the foreground; null while it is in front. */
  leftAt: number | null;
  /** Null until the phone has said whether anything is enrolled. */
  method: 'biometrics' | 'password' | null;
  biometricMisses: number;
  prompting: boolean;
}

const LOCKED = { locked: true, method: null, biometricMisses: 0 };

export const useLock = create<LockState>(() => ({ ...LOCKED, leftAt: null, prompting: false }));

/** The time away starts afresh: the system's own prompt takes the app out of the foreground. */
export const unlock = (): void =>
  useLock.setState(({ leftAt }) => ({ locked: false, leftAt: leftAt && Date.now() }));

export const choosePassword = (): void => useLock.setState({ method: 'password' });

/** A clock that was turned back counts as too long. */
function awayTooLong(leftAt: number): boolean {
  const away = Date.now() - leftAt;
  return away < 0 || away > minutesToMilliseconds(useLockPreferences.getState().autoLockMinutes);
}

export async function tryBiometrics(): Promise<void> {
  if (useLock.getState().prompting) return;
  useLock.setState({ prompting: true });
  const outcome = await promptBiometrics().catch(() => 'unusable' as const);
  const biometricMisses = useLock.getState().biometricMisses + (outcome === 'unrecognised' ? 1 : 0);
  useLock.setState({ prompting: false, biometricMisses });

  if (outcome === 'recognised') unlock();
  else if (outcome === 'unusable' || biometricMisses >= BIOMETRIC_TRIES) choosePassword();
}

/** Picks the way to unlock and, if that is biometrics, shows the prompt unasked. */
export async function offerUnlock(): Promise<void> {
  const usable =
    useLockPreferences.getState().biometrics && (await hasBiometrics().catch(() => false));
  if (useLock.getState().method !== null) return;
  useLock.setState({ method: usable ? 'biometrics' : 'password' });
  if (usable) await tryBiometrics();
}

function followAppState(status: AppStateStatus): void {
  const { leftAt, locked } = useLock.getState();
  if (status !== 'active') return useLock.setState({ leftAt: leftAt ?? Date.now() });

  const lockNow = !locked && leftAt !== null && awayTooLong(leftAt);
  if (lockNow) Keyboard.dismiss();
  useLock.setState({ leftAt: null, ...(lockNow && LOCKED) });
}

/** Locks for the launch, and again whenever the app has been away too long. */
export async function armLock(): Promise<() => void> {
  await useLockPreferences.persist.rehydrate();
  const openAt = openBeforeReload.read();
  useLock.setState({
    ...LOCKED,
    locked: openAt === null || awayTooLong(openAt),
    leftAt: AppState.currentState === 'background' ? Date.now() : null,
  });

  const appState = AppState.addEventListener('change', followAppState);
  const stopTracking = openBeforeReload.track(() => {
    const { locked, leftAt } = useLock.getState();
    return locked ? null : (leftAt ?? Date.now());
  });
  return () => {
    appState.remove();
    stopTracking();
  };
}
