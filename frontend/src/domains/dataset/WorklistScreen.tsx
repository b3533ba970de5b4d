import { countOf, type CaptureKind, type Worklist } from '@shelf-audit/core';
import { FlashList } from '@shopify/flash-list';
import { chunk } from 'es-toolkit';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  AppText,
  EmptyNote,
  Meter,
  Page,
  Panel,
  usePagePadding,
  usePullToRefresh,
} from '@/components/ui';
import { SyncBadge } from '@/domains/outbox';
import { space } from '@/theme';
import { ModeSheet } from './ModeSheet';
import { progressOf } from './progress';
import { useWorklist } from './queries';
import { TargetTile } from './TargetTile';
import { WorklistUnavailable } from './WorklistUnavailable';

const COLUMNS = 2;

function Summary({ worklist }: { worklist: Worklist }) {
  const { captured, wanted, complete } = progressOf(worklist);
  return (
    <Panel>
      <View style={styles.figures}>
        <AppText variant="strong">{`${captured} of ${countOf(wanted, 'capture')}`}</AppText>
        <AppText variant="small" ink="secondary">
          {`${complete} of ${countOf(worklist.items.length, 'SKU')} done`}
        </AppText>
      </View>
      <Meter value={captured} max={wanted} label="Worklist progress" />
    </Panel>
  );
}

export function WorklistScreen() {
  const { id, visitId } = useLocalSearchParams<{ id: string; visitId?: string }>();
  const query = useWorklist(id);
  const padding = usePagePadding();
  const pull = usePullToRefresh(query.refetch);
  const [openSkuId, setOpenSkuId] = useState<string>();
  const worklist = query.data;
  if (!worklist) return <WorklistUnavailable query={query} />;

  const open = worklist.items.find((target) => target.skuId === openSkuId);
  function collect(kind: CaptureKind) {
    setOpenSkuId(undefined);
    const params = { worklistId: id, skuId: openSkuId, kind, ...(visitId && { visitId }) };
    router.push({ pathname: '/collect', params });
  }

  return (
    <Page
      back
      title={worklist.name}
      subtitle="Dataset worklist"
      action={<SyncBadge />}
      scroll={false}
    >
      <FlashList
        {...pull}
        data={chunk(worklist.items, COLUMNS)}
        keyExtractor={([first]) => first.skuId}
        contentContainerStyle={padding}
        ListHeaderComponent={worklist.items.length > 0 ? <Summary worklist={worklist} /> : null}
        ListEmptyComponent={
          <EmptyNote
            icon="albums-outline"
            title="No SKUs yet"
            hint="Your administrator adds them to this worklist."
          />
        }
        renderItem={({ item: row }) => (
          <View style={styles.row}>
            {row.map((target, column) => (
              <View key={column} style={styles.cell}>
                <TargetTile target={target} onPress={() => setOpenSkuId(target.skuId)} />
              </View>
            ))}
            {row.length < COLUMNS && <View style={styles.cell} />}
          </View>
        )}
      />
      {open && (
        <ModeSheet target={open} onChoose={collect} onClose={() => setOpenSkuId(undefined)} />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.sm,
  },
  row: { flexDirection: 'row', gap: space.ms, paddingTop: space.ms },
  cell: { flex: 1 },
});
