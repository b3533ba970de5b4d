import AsyncStorage from '@react-native-async-storage/async-storage';
import { compact } from 'es-toolkit';
import { AppState } from 'react-native';
import { create } from 'zustand';
import { restoreAccount, serverAddress } from '@/services/account';
import { signedOut } from '@/services/api/failure';
import { isOnline, onConnectivityChange, watchConnectivity } from '@/services/connectivity';
import { defineBackgroundWork } from '@/services/device/backgroundWork';
import { keptFiles } from '@/services/device/keptFiles';
import type { OutboxItem } from './engine/item';
import { Outbox } from './engine/outbox';
import type { Clock, Owner, Storage } from './engine/ports';
import { handOverToCache } from './handOver';
import { transportFor } from './transport';

const storage: Storage = {
  async list(prefix) {
    const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
    return compact((await AsyncStorage.multiGet(keys)).map(([, value]) => value));
  },
  set: (key, value) => AsyncStorage.setItem(key, value),
  remove: (key) => AsyncStorage.removeItem(key),
};

const clock: Clock = {
  now: () => Date.now(),
  after(ms, run) {
    const timer = setTimeout(run, ms);
    return () => clearTimeout(timer);
  },
};

export const useOutboxState = create(() => ({ items: [] as OutboxItem[], loaded: false }));

let running: { owner: Owner; outbox: Outbox; unsubscribe(): void } | undefined;

export function currentOutbox(): Outbox {
  if (!running) throw signedOut();
  return running.outbox;
}

export function stopOutbox(): void {
  running?.outbox.stop();
  running?.unsubscribe();
  running = undefined;
  useOutboxState.setState(useOutboxState.getInitialState());
}

function open(userId: string): Outbox {
  const owner = { userId, server: serverAddress() };
  if (running?.owner.userId === userId && running.owner.server === owner.server)
    return running.outbox;

  stopOutbox();
  const outbox: Outbox = new Outbox(owner, {
    storage,
    clock,
    isOnline,
    files: keptFiles,
    transport: transportFor(owner),
    onSynced: handOverToCache,
    onChange(items) {
      if (running?.outbox === outbox) useOutboxState.setState({ items, loaded: true });
    },
  });
  const stopListening = onConnectivityChange((online) => {
    if (online) outbox.reconnected().catch(console.warn);
  });
  const wakeUps = AppState.addEventListener('change', (state) => {
    if (state === 'active') outbox.drain().catch(console.warn);
  });
  const unsubscribe = () => {
    stopListening();
    wakeUps.remove();
  };
  running = { owner, outbox, unsubscribe };
  return outbox;
}

const scheduleBackgroundSync = defineBackgroundWork('outbox-sync', async () => {
  const account = await restoreAccount();
  if (!account) return;
  // What the app last heard of the network may be hours old.
  await watchConnectivity(account.server);
  await open(account.user.id).drain();
});

/** Sends this user's items now, and from then on whenever they can go. Safe to repeat. */
export function startOutbox(userId: string): void {
  // The connection may have come back while the app was closed.
  open(userId)
    .reconnected()
    .catch((error: unknown) => {
      console.warn(error);
      // Screens need not wait for storage that cannot be read. Each later action reads it again.
      useOutboxState.setState({ loaded: true });
    });
  scheduleBackgroundSync();
}
