import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  partialMatchKey,
  type Query,
  type QueryClient,
  type QueryKey,
} from '@tanstack/react-query';
import { Mutex } from 'async-mutex';
import { partition, sortBy, throttle } from 'es-toolkit';
import { localDay } from '../dates';
import { KEEP_FOR_MS } from './client';
import { keys } from './keys';

const PREFIX = 'cache.';
/** When a cached reply changes shape, raise this and convert the older entries in `restore`. */
const FORMAT = 'v1';

/** In characters. Android gives the app 6 MB, and 2 MB an entry; the rest is left to the outbox. */
export const CACHE_BUDGET = { total: 2_400_000, entry: 1_200_000 };

/** What outlives a restart, most needed first. */
const KEPT: QueryKey[] = [
  keys.visits.days,
  keys.worklists,
  keys.audits.unsettled,
  keys.filterChoices,
  keys.audits.recent,
  keys.audits.all,
  keys.visits.all,
  keys.dashboard.all,
  ['chat'],
];

interface Entry {
  key: QueryKey;
  data: unknown;
  updatedAt: number;
}

/** Lower is more needed. Today comes before all else, and days gone by after all else. */
function rank({ queryKey }: Query): number | undefined {
  const position = KEPT.findIndex((kept) => partialMatchKey(queryKey, kept));
  if (position < 0) return undefined;
  if (KEPT[position] !== keys.visits.days) return position;
  const [day, today] = [queryKey.at(-1) as string, localDay()];
  return day === today ? -1 : day < today ? KEPT.length : position;
}

const storageLock = new Mutex();
const serialised = new WeakMap<object, string>();

function serialise({ queryKey, state }: Query): string {
  const entry: Entry = { key: queryKey, data: state.data, updatedAt: state.dataUpdatedAt };
  if (!serialised.has(state)) serialised.set(state, JSON.stringify(entry));
  return serialised.get(state)!;
}

function chooseEntries(client: QueryClient, prefix: string): Map<string, string> {
  const candidates = client
    .getQueryCache()
    .findAll({ predicate: (query) => query.state.data !== undefined && rank(query) !== undefined });
  const byNeed = sortBy(candidates, [rank, (query) => -query.state.dataUpdatedAt]);

  const entries = new Map<string, string>();
  let room = CACHE_BUDGET.total;
  for (const query of byNeed) {
    const key = prefix + query.queryHash;
    const text = serialise(query);
    if (key.length + text.length > Math.min(room, CACHE_BUDGET.entry)) continue;
    entries.set(key, text);
    room -= key.length + text.length;
  }
  return entries;
}

const storedKeys = async () =>
  (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(PREFIX));

export const eraseStoredCache = (): Promise<void> =>
  storageLock.runExclusive(async () => AsyncStorage.multiRemove(await storedKeys()));

async function restore(client: QueryClient, prefix: string): Promise<Map<string, string>> {
  const [own, foreign] = partition(await storedKeys(), (key) => key.startsWith(prefix));
  if (foreign.length > 0) await AsyncStorage.multiRemove(foreign);

  const stored = new Map<string, string>();
  for (const [storageKey, text] of await AsyncStorage.multiGet(own)) {
    if (!text) continue;
    stored.set(storageKey, text);
    const { key, data, updatedAt } = JSON.parse(text) as Entry;
    if (Date.now() - updatedAt < KEEP_FOR_MS) client.setQueryData(key, data, { updatedAt });
  }
  // Shown at once, but checked with the server however recently it was stored.
  void client.invalidateQueries({ refetchType: 'none' });
  return stored;
}

/** Fills the client from this user's stored cache, then keeps that up to date until stopped. */
export function persistCache(
  client: QueryClient,
  userId: string,
): { restored: Promise<void>; stop(): void } {
  const prefix = `${PREFIX}${FORMAT}.${userId}.`;
  let stored = new Map<string, string>();
  let stopped = false;

  async function save() {
    if (stopped) return;
    const entries = chooseEntries(client, prefix);
    const dropped = [...stored.keys()].filter((key) => !entries.has(key));
    const changed = [...entries].filter(([key, text]) => stored.get(key) !== text);
    if (dropped.length > 0) await AsyncStorage.multiRemove(dropped);
    if (changed.length > 0) await AsyncStorage.multiSet(changed);
    stored = entries;
  }

  // The cache is a convenience: a full disk or a damaged entry must not stop the app.
  const restored = storageLock
    .runExclusive(async () => void (stored = await restore(client, prefix)))
    .catch(() => eraseStoredCache().catch(console.warn));
  const saveSoon = throttle(() => void storageLock.runExclusive(save).catch(console.warn), 250);
  const unsubscribe = client.getQueryCache().subscribe(({ type }) => {
    if (type === 'updated' || type === 'removed') saveSoon();
  });

  return {
    restored,
    stop() {
      stopped = true;
      unsubscribe();
      saveSoon.cancel();
    },
  };
}
