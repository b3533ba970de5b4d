import { indexSkus, skuName, type Box, type Rect } from '@shelf-audit/core';
import { FlashList } from '@shopify/flash-list';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { ActionButton, AppText, Field, Glyph, ListRow, SectionLabel, Sheet } from '@/components/ui';
import { api } from '@/services/api';
import { keys } from '@/services/cache';
import { space } from '@/theme';
import { PackShot } from '../PackShot';
import type { ScoredAudit } from '../spotlight';
import { Crop } from '../viewer/Crop';
import { listChoices } from './choices';
import type { Corrector } from './useCorrection';

interface Props {
  audit: ScoredAudit;
  /** A box to rename, or a drawn rectangle to add. */
  target: Box | Rect;
  corrector: Corrector;
  onClose: () => void;
  onSaved?: (boxId: number) => void;
}

export function SkuPicker({ audit, target, corrector, onClose, onSaved }: Props) {
  const [search, setSearch] = useState('');
  const q = search.trim();
  const catalogue = useQuery({
    queryKey: keys.skus(q),
    queryFn: ({ signal }) => api.searchSkus({ query: { q } }, { signal }),
    placeholderData: keepPreviousData,
    gcTime: 60_000,
  });
  const box = 'id' in target ? target : null;
  const choices = listChoices(audit, box?.guesses ?? [], catalogue.data ?? [], q);
  const unsearched = catalogue.isError || catalogue.isPaused;

  async function choose(skuId: string | null) {
    if (corrector.busy) return;
    const scored = await corrector.apply(
      box ? { action: 'rename', boxId: box.id, skuId } : { action: 'add', rect: target, skuId },
    );
    if (!scored) return;
    onClose();
    onSaved?.(scored.corrections[scored.corrections.length - 1].boxId);
  }

  return (
    <Sheet
      visible
      scroll={false}
      title="Which product is this?"
      onClose={onClose}
      footer={
        <ActionButton
          label="Not in the catalogue"
          variant="outline"
          disabled={corrector.busy}
          onPress={() => choose(null)}
        />
      }
    >
      <View style={styles.head}>
        <Crop photo={audit.photo} rect={target} width={72} height={80} />
        <View style={styles.search}>
          <AppText variant="small" ink="secondary" numberOfLines={1}>
            {box ? `Now: ${skuName(indexSkus(audit.skus), box.skuId)}` : 'A new box'}
          </AppText>
          <Field
            label="Search by name, brand or code"
            hideLabel
            placeholder="Search"
            icon="search"
            autoCapitalize="none"
            autoCorrect={false}
            returnKeyType="search"
            maxLength={100}
            value={search}
            onChangeText={setSearch}
          />
        </View>
      </View>
      {corrector.busy && <ActivityIndicator aria-label="Saving" style={styles.saving} />}
      <FlashList
        data={choices}
        keyExtractor={({ sku }) => sku.id}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        renderItem={({ item: { sku, group }, index }) => (
          <View style={styles.choice}>
            {choices[index - 1]?.group !== group && <SectionLabel>{group}</SectionLabel>}
            <ListRow
              leading={<PackShot sku={sku} width={56} />}
              title={sku.name}
              detail={[sku.brand, sku.code].filter(Boolean).join(' · ')}
              trailing={sku.id === box?.skuId && <Glyph name="checkmark" ink="accent" />}
              onPress={() => choose(sku.id)}
            />
          </View>
        )}
        ListFooterComponent={
          <AppText variant="small" ink="secondary" centered>
            {unsearched && "The catalogue can't be searched right now."}
            {!unsearched && choices.length === 0 && !catalogue.isFetching && 'No product matches.'}
          </AppText>
        }
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  head: { flexDirection: 'row', alignItems: 'center', gap: space.ms },
  search: { flex: 1, gap: 6 },
  saving: { position: 'absolute', top: 0, right: space.lg },
  choice: { gap: space.sm, paddingBottom: space.ms },
});
