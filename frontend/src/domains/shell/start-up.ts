import { focusManager } from '@tanstack/react-query';
import { loadAsync } from 'expo-font';
import { AppState } from 'react-native';
import { followOtherTabs, restoreAccount } from '@/services/account';
import { hideFromAppSwitcher } from '@/services/device/app-switcher';
import { FONT_FILES } from '@/theme/fonts';
import { armLock } from '../lock';
import { followAccount } from './workspace';

/** iOS can start the app in the background, before the phone's first unlock opens the keychain. */
const whenInFront = () =>
  new Promise<void>((resolve) => {
    const subscription = AppState.addEventListener('change', (status) => {
      if (status !== 'active') return;
      subscription.remove();
      resolve();
    });
  });

async function start(): Promise<void> {
  // The system's typeface will do if ours cannot be loaded.
  const fonts = loadAsync(FONT_FILES).catch(console.warn);
  await restoreAccount().catch(async (error: unknown) => {
    if (AppState.currentState === 'active') throw error;
    await whenInFront();
    await restoreAccount();
  });
  await armLock();
  followAccount();
  followOtherTabs();
  AppState.addEventListener('change', (status) => focusManager.setFocused(status === 'active'));
  hideFromAppSwitcher().catch(console.warn);
  await fonts;
}

let starting: Promise<void> | undefined;

/** All that has to be known before the first route is chosen. Runs once, or again after failing. */
export function startUp(): Promise<void> {
  starting ??= start().catch((error: unknown) => {
    starting = undefined;
    throw error;
  });
  return starting;
}
