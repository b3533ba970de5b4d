import AsyncStorage from '@react-native-async-storage/async-storage';
import type { vault as phoneVault } from './vault';

/** A browser has no keychain, so the origin's own storage stands in. */
export const vault: typeof phoneVault = {
  read: (key) => AsyncStorage.getItem(key),
  write: (key, value) => AsyncStorage.setItem(key, value),
  remove: (key) => AsyncStorage.removeItem(key),
};
