import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { useIsVeiled } from '@/components/ui';

function subscribe(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/** False in the background and under the lock, where a screen stays mounted but may use no sensor. */
export function useInView(): boolean {
  const inForeground = useSyncExternalStore(
    subscribe,
    () => AppState.currentState !== 'background',
  );
  const veiled = useIsVeiled();
  return inForeground && !veiled;
}
