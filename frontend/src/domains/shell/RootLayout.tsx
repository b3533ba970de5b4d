import { QueryClientProvider } from '@tanstack/react-query';
import { DarkTheme, DefaultTheme, SplashScreen, Stack, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Confirmable, NoticeOutlet } from '@/components/ui';
import { useInField } from '@/services/account';
import { queryClient } from '@/services/cache';
import { prepareOfflineStart } from '@/services/device/offline-start';
import { useLook } from '@/theme';
import { LockGate } from '../lock';
import { startUp } from './start-up';

void SplashScreen.preventAutoHideAsync();

function useStarted(): boolean {
  const [outcome, setOutcome] = useState<{ error?: unknown }>();
  useEffect(() => {
    void startUp()
      .then(
        () => setOutcome({}),
        (error: unknown) => setOutcome({ error }),
      )
      .then(SplashScreen.hideAsync);
  }, []);
  if (outcome?.error) throw outcome.error;
  return outcome !== undefined;
}

export function RootLayout() {
  const started = useStarted();
  const { colors, dark } = useLook();
  const inField = useInField();

  useEffect(() => {
    if (started) prepareOfflineStart().catch(console.warn);
  }, [started, inField]);

  if (!started) return null;
  const base = dark ? DarkTheme : DefaultTheme;
  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: colors.page }}>
      <StatusBar style="auto" />
      <QueryClientProvider client={queryClient}>
        <ThemeProvider value={{ ...base, colors: { ...base.colors, background: colors.page } }}>
          <LockGate>
            <Confirmable>
              <Stack screenOptions={{ headerShown: false }}>
                <Stack.Protected guard={inField}>
                  <Stack.Screen name="(field)" />
                </Stack.Protected>
                <Stack.Protected guard={!inField}>
                  <Stack.Screen name="sign-in" />
                </Stack.Protected>
                <Stack.Screen name="privacy" />
              </Stack>
            </Confirmable>
            <NoticeOutlet />
          </LockGate>
        </ThemeProvider>
      </QueryClientProvider>
    </GestureHandlerRootView>
  );
}
