import type { BiometricOutcome } from './biometrics';

export const hasBiometrics = async (): Promise<boolean> => false;
export const promptBiometrics = async (): Promise<BiometricOutcome> => 'unusable';
