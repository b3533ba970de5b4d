import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { notify, Pill, Tappable, type GlyphName } from '@/components/ui';
import { useOnline } from '@/services/connectivity';
import { size, type Tone } from '@/theme';
import { syncNow } from '../actions';
import type { OutboxItem } from '../engine/item';
import { useOutbox, useOutboxLoaded } from '../hooks';

function lookOf(items: OutboxItem[], online: boolean): { tone: Tone; icon: GlyphName } {
  const any = (state: OutboxItem['syncState']) => items.some((item) => item.syncState === state);
  if (items.length === 0) return { tone: 'good', icon: 'cloud-done' };
  if (any('uploading')) return { tone: 'accent', icon: 'cloud-upload' };
  if (any('error')) return { tone: 'bad', icon: 'alert-circle' };
  return { tone: 'warn', icon: online ? 'cloud-upload' : 'cloud-offline' };
}

/** The number of unsent items. A tap sends them, or shows the queue if one needs attention. */
export function SyncBadge() {
  const items = useOutbox();
  const online = useOnline();
  if (!useOutboxLoaded()) return null;
  const count = items.length;

  function sync() {
    if (count === 0) return notify.success('Everything is synced');
    if (!online) return notify.info('Saved on this device', "It syncs when you're back online.");
    if (items.some((item) => item.syncState === 'error')) router.navigate('/settings');
    syncNow().catch((error: unknown) => notify.failure("Couldn't sync", error));
  }

  return (
    <Tappable
      aria-label={count === 0 ? 'All synced' : `${count} waiting to sync`}
      onPress={sync}
      style={styles.target}
    >
      <View>
        <Pill label={count === 0 ? 'Synced' : String(count)} {...lookOf(items, online)} />
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  target: {
    minWidth: size.touch,
    minHeight: size.touch,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
