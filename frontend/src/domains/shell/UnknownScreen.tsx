import { router } from 'expo-router';
import { ActionButton, Doorway } from '@/components/ui';

export function UnknownScreen() {
  return (
    <Doorway title="Nothing here" subtitle="That link doesn't lead to a screen.">
      <ActionButton large label="Open the app" onPress={() => router.replace('/')} />
    </Doorway>
  );
}
