import Constants from 'expo-constants';

const DEFAULT_PORT = 8080;

/** The address built in, or else the computer that serves the app to Expo Go. */
export function defaultServer(): string {
  const devHost = Constants.expoConfig?.hostUri?.replace(/:\d+$/, '');
  return process.env.EXPO_PUBLIC_SERVER_URL ?? (devHost ? `http://${devHost}:${DEFAULT_PORT}` : '');
}
