import NetInfo from '@react-native-community/netinfo';
import { onlineManager } from '@tanstack/react-query';
import { noop } from 'es-toolkit';
import { useSyncExternalStore } from 'react';
import { anonymous, callEndpoint } from './api/call';

/** Online means that our server answers. React Query's flag is the one place that holds it. */
export const isOnline = (): boolean => onlineManager.isOnline();

export const onConnectivityChange = (listener: (online: boolean) => void): (() => void) =>
  onlineManager.subscribe(listener);

export const useOnline = (): boolean => useSyncExternalStore(onConnectivityChange, isOnline);

const ASK_AGAIN_MS = { online: 60_000, offline: 5000 };

let stopAsking = noop;
/** Set while the server is thought to be there and is not being asked. */
let askNow: (() => void) | undefined;

function keepAsking(server: string): void {
  stopAsking();
  const asking = new AbortController();
  let timer: ReturnType<typeof setTimeout>;
  stopAsking = () => {
    asking.abort();
    clearTimeout(timer);
    askNow = undefined;
  };

  function hear(online: boolean) {
    if (asking.signal.aborted) return;
    const askAgain = () => keepAsking(server);
    timer = setTimeout(askAgain, online ? ASK_AGAIN_MS.online : ASK_AGAIN_MS.offline);
    askNow = online ? askAgain : undefined;
    onlineManager.setOnline(online);
  }
  callEndpoint(anonymous, 'health', {}, { baseURL: server, signal: asking.signal }).then(
    () => hear(true),
    () => hear(false),
  );
}

/** Safe to repeat. Resolves once the system has said whether there is a network. */
export async function watchConnectivity(server: string): Promise<void> {
  // NetInfo's own test would ask a third party. Pointed at our server, it is still overruled on
  // Android by the system's, which calls a network without internet offline.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  onlineManager.setEventListener((setOnline) =>
    NetInfo.addEventListener(({ isConnected }) => {
      if (isConnected === false) stopAsking();
      else keepAsking(server);
      setOnline(isConnected !== false);
    }),
  );
  await NetInfo.fetch();
}

/** A request got no answer: find out now, not at the next poll, whether the server is gone. */
export const recheckConnectivity = (): void => askNow?.();
