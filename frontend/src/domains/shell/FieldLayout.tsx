import { Stack } from 'expo-router';
import { useUser } from '@/services/account';
import { useWorkspace } from './workspace';

/** The screens of a signed-in rep or supervisor. They wait for the stored cache, never the network. */
export function FieldLayout() {
  const user = useUser();
  const ready = useWorkspace((state) => state.readyFor === user.id);
  return ready ? <Stack screenOptions={{ headerShown: false }} /> : null;
}
