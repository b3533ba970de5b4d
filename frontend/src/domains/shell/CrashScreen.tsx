import { SplashScreen, type ErrorBoundaryProps } from 'expo-router';
import { useEffect } from 'react';
import { ActionButton, Callout, Doorway } from '@/components/ui';
import { eraseStoredCache, queryClient } from '@/services/cache';

export function CrashScreen({ error, retry }: ErrorBoundaryProps) {
  useEffect(() => void SplashScreen.hideAsync(), []);

  async function startAfresh() {
    queryClient.clear();
    await eraseStoredCache();
    await retry();
  }

  return (
    <Doorway title="Something broke" subtitle="Your captures are safe on this phone.">
      <ActionButton large label="Try again" icon="refresh" onPress={() => void retry()} />
      <ActionButton
        label="Reload from the server"
        variant="outline"
        onPress={() => void startAfresh()}
      />
      <Callout
        tone="neutral"
        title="If it happens again, tell your administrator"
        text={error.message}
      />
    </Doorway>
  );
}
