import { useEffect, type ReactNode } from 'react';
import { Doorway, onBackKey, VeilContext, Veiled } from '@/components/ui';
import { useAccount } from '@/services/account';
import { offerUnlock, useLock } from './lock';
import { LockScreen } from './LockScreen';

const LOCK_SCREEN = <LockScreen />;
const APP_SWITCHER_COVER = <Doorway title="Shelf Audit" />;

/** Covers the app while it is locked or out of the foreground. The screens under it stay as they are. */
export function LockGate({ children }: { children: ReactNode }) {
  const signedIn = useAccount((state) => state.account !== null);
  const locked = useLock((state) => state.locked) && signedIn;
  const away = useLock((state) => state.leftAt !== null) && signedIn;
  const undecided = useLock((state) => state.method === null);

  useEffect(() => {
    if (locked && !away && undecided) void offerUnlock();
  }, [locked, away, undecided]);

  // The back button must not close a screen under the lock.
  useEffect(() => (locked ? onBackKey(() => true) : undefined), [locked]);

  return (
    <VeilContext value={locked ? LOCK_SCREEN : away ? APP_SWITCHER_COVER : null}>
      <Veiled>{children}</Veiled>
    </VeilContext>
  );
}
