import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

export const AUTO_LOCK_CHOICES = [1, 5, 15, 30];

/** With biometrics off the app still locks, and asks for the password. */
export const useLockPreferences = create(
  persist(() => ({ biometrics: true, autoLockMinutes: 5 }), {
    name: 'lock-preferences',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);
