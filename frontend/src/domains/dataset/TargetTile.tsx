import { StyleSheet, View } from 'react-native';
import { AppText, Meter, Panel, Pill, ProtectedImage } from '@/components/ui';
import { radius, space } from '@/theme';
import { isComplete, tally, type Target } from './progress';

export function TargetTile({ target, onPress }: { target: Target; onPress(): void }) {
  const { sku, capturedCount, targetCount } = target;
  const complete = isComplete(target);
  return (
    <Panel
      aria-label={`${sku.name}, ${capturedCount} of ${targetCount} captured${complete ? ', complete' : ''}`}
      onPress={onPress}
      style={styles.tile}
    >
      <ProtectedImage path={sku.refImageUrl} style={styles.picture} />
      <View style={styles.names}>
        <AppText variant="label" numberOfLines={2}>
          {sku.name}
        </AppText>
        <AppText variant="caption" ink="secondary" numberOfLines={1}>
          {sku.code}
        </AppText>
      </View>
      <View style={styles.count}>
        <AppText variant="figure">{tally(target)}</AppText>
        {complete && <Pill label="Complete" tone="good" />}
      </View>
      <Meter value={capturedCount} max={targetCount} label={`Progress of ${sku.name}`} />
    </Panel>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, gap: space.sm, padding: space.ms },
  picture: { aspectRatio: 4 / 3, borderRadius: radius.control },
  names: { flexGrow: 1 },
  count: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
