import {
  countOf,
  indexSkus,
  skuName,
  type PlanogramItem,
  type Sku,
  type Visit,
} from '@shelf-audit/core';
import { FlashList } from '@shopify/flash-list';
import { sortBy } from 'es-toolkit';
import { StyleSheet, View } from 'react-native';
import {
  ActionButton,
  AppText,
  ListRow,
  ProtectedImage,
  SectionLabel,
  Sheet,
} from '@/components/ui';
import { radius, space } from '@/theme';
import { openAssistant } from './links';

interface Props {
  planogram: Visit['planograms'][number];
  skus: Sku[];
  onClose: () => void;
}

/** What the bay should hold, from the top tier down and from left to right. */
export function PlanogramSheet({ planogram, skus, onClose }: Props) {
  const index = indexSkus(skus);
  const items = sortBy(planogram.items, ['tier']);

  function renderItem({ item, index: position }: { item: PlanogramItem; index: number }) {
    const sku = index.get(item.skuId);
    return (
      <View style={styles.item}>
        {item.tier !== items[position - 1]?.tier && (
          <View style={styles.tier}>
            <SectionLabel>
              {item.tier === 1 ? 'Tier 1 · top shelf' : `Tier ${item.tier}`}
            </SectionLabel>
          </View>
        )}
        <ListRow
          leading={<ProtectedImage path={sku?.refImageUrl ?? null} style={styles.pack} />}
          title={skuName(index, item.skuId)}
          detail={sku?.code}
          trailing={<AppText variant="label">{countOf(item.expectedFacings, 'facing')}</AppText>}
        />
      </View>
    );
  }

  function ask() {
    onClose();
    openAssistant('program', planogram.id);
  }

  return (
    <Sheet
      visible
      title={planogram.name}
      scroll={false}
      onClose={onClose}
      footer={
        <ActionButton
          label="Ask about this program"
          icon="chatbubble-ellipses-outline"
          variant="outline"
          onPress={ask}
        />
      }
    >
      <FlashList
        data={items}
        renderItem={renderItem}
        keyExtractor={(item, position) => `${item.skuId} ${position}`}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  item: { paddingBottom: space.ms },
  tier: { paddingTop: space.xs, paddingBottom: space.ms },
  pack: { width: 48, height: 56, borderRadius: radius.control },
});
