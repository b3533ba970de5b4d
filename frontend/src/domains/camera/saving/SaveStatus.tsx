import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { ActionButton, ListRow, Panel } from '@/components/ui';
import { space, useLook } from '@/theme';
import { FIX_WAIT_MS } from '../position/fixTracker';
import type { CaptureSaver } from './useCaptureSaver';

const TROUBLE = {
  no_position: {
    icon: 'location-outline',
    title: 'No GPS position yet',
    advice: 'A capture needs one. Move nearer a door or a window, then try again.',
  },
  failed: {
    icon: 'alert-circle-outline',
    title: "Couldn't save it",
    advice: 'If the device is full, free some space and try again.',
  },
} as const;

/** With a good fix at hand, saving is too quick to be worth a word. */
export const needsStatus = ({ held, signal }: CaptureSaver): boolean =>
  held !== undefined && (held.phase in TROUBLE || (held.phase === 'locating' && signal !== 'good'));

/** What is keeping a take from being saved, if anything. */
export function SaveStatus({ saver }: { saver: CaptureSaver }) {
  const { colors } = useLook();
  const { held, retry, discard } = saver;
  if (!held || !needsStatus(saver)) return null;

  if (held.phase !== 'no_position' && held.phase !== 'failed')
    return (
      <Panel role="status">
        <ListRow
          leading={<ActivityIndicator color={colors.accent} />}
          title="Finding your position"
          detail={`Captured. This takes up to ${FIX_WAIT_MS / 1000} seconds.`}
        />
      </Panel>
    );

  const { icon, title, advice } = TROUBLE[held.phase];
  return (
    <Panel role="alert">
      <ListRow
        icon={icon}
        tone="bad"
        title={title}
        detail={[held.cause, advice].join(' ').trim()}
      />
      <View style={styles.actions}>
        <ActionButton
          label="Discard"
          variant="dangerOutline"
          onPress={discard}
          style={styles.grow}
        />
        <ActionButton label="Try again" onPress={retry} style={styles.grow} />
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: space.sm },
  grow: { flexGrow: 1 },
});
