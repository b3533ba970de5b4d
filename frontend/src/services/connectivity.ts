import NetInfo from '@react-native-community/netinfo';
import { endpoints } from '@shelf-audit/core';
import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

/** Online means that our server answers. React Query's flag is the one place that holds it. */
export const isOnline = (): boolean => onlineManager.isOnline();

export const onConnectivityChange = (listener: (online: boolean) => void): (() => void) =>
  onlineManager.subscribe(listener);

export const useOnline = (): boolean => useSyncExternalStore(onConnectivityChange, isOnline);

let confirmedReachable = false;

export function watchConnectivity(server: string): void {
  NetInfo.configure({
    reachabilityUrl: server + endpoints.health.url,
    reachabilityMethod: 'GET',
    // A Wi-Fi login page answers 200 too, so the body has to be ours.
    reachabilityTest: async (reply) =>
      endpoints.health.response.safeParse(await reply.json()).success,
    // The system's own test would call a network without internet offline, though our server is on it.
    useNativeReachability: false,
    shouldFetchWiFiSSID: false,
  });
  onlineManager.setEventListener((setOnline) =>
    NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
      confirmedReachable = isInternetReachable === true;
      setOnline(isConnected !== false && isInternetReachable !== false);
    }),
  );
}

/** A request got no answer: find out now, not at the next poll, whether the server is gone. */
export function recheckConnectivity(): void {
  if (confirmedReachable) void NetInfo.refresh();
}
