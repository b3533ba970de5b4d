import { indexSkus, isCounted, skuName, type Box } from '@shelf-audit/core';
import { sortBy } from 'es-toolkit';
import { StyleSheet, View } from 'react-native';
import { AppText, IconAction } from '@/components/ui';
import { space } from '@/theme';
import { PackShot } from '../PackShot';
import type { ScoredAudit } from '../spotlight';

function standing(box: Box): string {
  if (box.corrected) return 'Set by hand';
  if (!isCounted(box)) return 'Too unsure to count';
  return box.doubtful ? 'Name in doubt' : `${Math.round(box.confidence * 100)}% confidence`;
}

export const inReadingOrder = (boxes: Box[]): Box[] => sortBy(boxes, ['tier', 'x']);

interface Props {
  audit: ScoredAudit;
  box: Box;
  /** The boxes to step through, which is also the way to them without aiming at the photo. */
  boxes: Box[];
  onStep: (box: Box) => void;
}

export function BoxDetails({ audit, box, boxes, onStep }: Props) {
  const skus = indexSkus(audit.skus);
  const ordered = inReadingOrder(boxes);
  const step = (by: number) =>
    onStep(ordered[(ordered.indexOf(box) + by + ordered.length) % ordered.length]);
  return (
    <View style={styles.row}>
      <PackShot sku={skus.get(box.skuId ?? '')} width={48} />
      <View accessible aria-live="polite" testID="box-details" style={styles.words}>
        <AppText variant="strong" numberOfLines={2}>
          {skuName(skus, box.skuId)}
        </AppText>
        <AppText variant="caption" ink="secondary">
          Tier {box.tier + audit.insights.tierOffset} · {standing(box)}
        </AppText>
      </View>
      <View style={styles.steps}>
        <IconAction icon="chevron-back" label="Previous box" onPress={() => step(-1)} />
        <IconAction icon="chevron-forward" label="Next box" onPress={() => step(1)} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.ms },
  words: { flex: 1 },
  steps: { flexDirection: 'row', marginHorizontal: -space.ms },
});
