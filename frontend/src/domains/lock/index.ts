export { armLock, unlock } from './lock';
export { LockGate } from './LockGate';
export { forgetPassword, rememberPassword } from './password-check';
export { AUTO_LOCK_CHOICES, useLockPreferences } from './preferences';
