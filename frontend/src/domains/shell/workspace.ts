import { create } from 'zustand';
import { dismissConfirmation } from '@/components/ui';
import { useAccount, type Account } from '@/services/account';
import { eraseStoredCache, persistCache, queryClient } from '@/services/cache';
import { watchConnectivity } from '@/services/connectivity';
import { erasePictures, trimPictures } from '@/services/pictures';
import { forgetPassword } from '../lock';
import { startOutbox, stopOutbox } from '../outbox';
import { keepReadyForOffline } from './prefetch';

/** The user whose stored cache has been read, so that their screens can open on it. */
export const useWorkspace = create<{ readyFor: string | null }>(() => ({ readyFor: null }));

/** Starts all that runs for a signed-in user, and returns what ends it. */
function openWorkspace({ user, server }: Account): () => void {
  let closed = false;
  let stopPrefetching: (() => void) | undefined;

  queryClient.getQueryCache().clear();
  watchConnectivity(server).catch(console.warn);
  startOutbox(user.id);
  const cache = persistCache(queryClient, user.id);
  void cache.restored.then(() => {
    if (closed) return;
    useWorkspace.setState({ readyFor: user.id });
    stopPrefetching = keepReadyForOffline();
    trimPictures().catch(console.warn);
  });

  // Everything of theirs leaves the phone but the outbox, which waits for their next sign-in.
  return () => {
    closed = true;
    useWorkspace.setState({ readyFor: null });
    stopPrefetching?.();
    stopOutbox();
    cache.stop();
    dismissConfirmation();
    queryClient.clear();
    Promise.all([eraseStoredCache(), erasePictures(), forgetPassword()]).catch(console.warn);
  };
}

/** Keeps one workspace open, for whoever is signed in. */
export function followAccount(): () => void {
  const { account } = useAccount.getState();
  let close = account && openWorkspace(account);
  return useAccount.subscribe(({ account }, previous) => {
    if (account?.user.id === previous.account?.user.id) return;
    close?.();
    close = account && openWorkspace(account);
  });
}
