import NetInfo from '@react-native-community/netinfo';
import { NativeModules } from 'react-native';
import { noNetwork, standInServer } from '@/testing/server';
import {
  isOnline,
  onConnectivityChange,
  recheckConnectivity,
  watchConnectivity,
} from './connectivity';

// The library itself, over a stand-in for its native module.
jest.unmock('@react-native-community/netinfo');

const SERVER = 'https://audit.test';
const healthy = () => ({ status: 'ok', version: '1.0.0' });
const pass = (ms = 100) => jest.advanceTimersByTimeAsync(ms);
const systemSays = (state: object) =>
  NativeModules.RNCNetInfo.getCurrentState.mockResolvedValue({ type: 'wifi', ...state });

async function watch(health: () => unknown) {
  const requests = standInServer({ 'GET /health': health });
  await watchConnectivity(SERVER);
  await pass();
  return requests;
}

beforeEach(() => {
  jest.useFakeTimers();
  globalThis.fetch = jest.fn(async () => ({ json: async () => healthy() })) as never;
  systemSays({ isConnected: true });
});
afterEach(() => jest.useRealTimers());

it('asks our server and no other', async () => {
  const requests = await watch(healthy);
  expect(new Set(requests.map(({ baseURL }) => baseURL))).toEqual(new Set([SERVER]));
  expect(fetch).not.toHaveBeenCalled();
});

it('stays online on a network that Android finds no internet on, while our server answers', async () => {
  systemSays({ isConnected: true, isInternetReachable: false });
  await watch(healthy);
  const changes = jest.fn();
  const unsubscribe = onConnectivityChange(changes);
  await NetInfo.refresh();
  await pass(120_000);
  expect(isOnline()).toBe(true);
  expect(changes).not.toHaveBeenCalled();
  unsubscribe();
});

it('is offline behind a Wi-Fi login page, and online within 5 s of its going', async () => {
  await watch(() => '<h1>Store Wi-Fi</h1>');
  expect(isOnline()).toBe(false);
  standInServer({ 'GET /health': healthy });
  await pass(5000);
  expect(isOnline()).toBe(true);
});

it('asks once when several requests get no answer', async () => {
  await watch(healthy);
  const requests = standInServer({ 'GET /health': noNetwork });
  recheckConnectivity();
  recheckConnectivity();
  await pass();
  expect([isOnline(), requests.length]).toEqual([false, 1]);
});

it('asks nothing in airplane mode', async () => {
  systemSays({ isConnected: false });
  const requests = await watch(healthy);
  await pass(120_000);
  expect([isOnline(), requests]).toEqual([false, []]);
});
