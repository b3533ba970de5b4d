import { authenticateAsync, hasHardwareAsync, isEnrolledAsync } from 'expo-local-authentication';

/** `unusable`: the system has locked biometrics out, or the user asked for the password. */
export type BiometricOutcome = 'recognised' | 'unrecognised' | 'cancelled' | 'unusable';

const OUTCOME_BY_ERROR: Record<string, BiometricOutcome> = {
  authentication_failed: 'unrecognised',
  unable_to_process: 'unrecognised',
  timeout: 'cancelled',
  user_cancel: 'cancelled',
  system_cancel: 'cancelled',
  app_cancel: 'cancelled',
};

export async function hasBiometrics(): Promise<boolean> {
  return (await hasHardwareAsync()) && isEnrolledAsync();
}

export async function promptBiometrics(): Promise<BiometricOutcome> {
  const result = await authenticateAsync({
    promptMessage: 'Unlock Shelf Audit',
    fallbackLabel: 'Use password',
    cancelLabel: 'Cancel',
    // The fallback is the account's password, not the phone's passcode.
    disableDeviceFallback: true,
  });
  return result.success ? 'recognised' : (OUTCOME_BY_ERROR[result.error] ?? 'unusable');
}
