import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { ActionButton, ListRow, Panel } from '@/components/ui';
import { space } from '@/theme';
import { isLevel, tiltAdvice } from '../guidance/tilt';
import type { TiltStore } from '../guidance/useTilt';

interface Props {
  store: TiltStore;
  onConfirm(): void;
  onCancel(): void;
}

/** Sits below the preview rather than over it, so that the shelf can be kept in the frame. */
export function TiltQuestion({ store, onConfirm, onCancel }: Props) {
  const advice = useStore(store, (tilt) => (tilt && !isLevel(tilt) ? tiltAdvice(tilt) : null));
  const title = advice ? 'The phone is tilted' : 'The phone is level now';
  return (
    <Panel role="alertdialog" aria-label={title} aria-live="assertive">
      <ListRow
        icon="phone-portrait-outline"
        tone={advice ? 'warn' : 'good'}
        title={title}
        detail={
          advice
            ? 'Products may be missed, and the photo is marked as tilted.'
            : 'Keep it there, with the whole bay inside the frame.'
        }
      />
      <View style={styles.actions}>
        <ActionButton label="Cancel" variant="outline" onPress={onCancel} style={styles.grow} />
        <ActionButton
          label={advice ? 'Take anyway' : 'Take it'}
          onPress={onConfirm}
          style={styles.grow}
        />
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: space.sm },
  grow: { flexGrow: 1 },
});
