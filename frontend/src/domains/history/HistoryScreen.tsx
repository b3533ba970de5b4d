import { isAwaitingAnalysis, type AuditSummary } from '@shelf-audit/core';
import { router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  ActionButton,
  AuditRow,
  EmptyNote,
  ListRow,
  Page,
  PagedList,
  Panel,
  Pill,
  usePagePadding,
} from '@/components/ui';
import { useOnline } from '@/services/connectivity';
import { formatMoment } from '@/services/dates';
import { space } from '@/theme';
import { SyncBadge, type CaptureItem } from '../outbox';
import { useAudit } from '../verdict/useAudit';
import { FilterBar } from './FilterBar';
import { isFiltered, type HistoryFilters } from './filters';
import { useHistory, type HistoryEntry } from './useHistory';

function WaitingRow({ item, onPress }: { item: CaptureItem; onPress: () => void }) {
  const stuck = item.syncState === 'error';
  return (
    <Panel onPress={onPress}>
      <ListRow
        title={item.subtitle}
        detail={`${item.title}\n${formatMoment(item.capture.capturedAt)}`}
      />
      <View style={styles.pills}>
        <Pill
          label={stuck ? 'Not sent' : 'Queued'}
          tone={stuck ? 'bad' : 'warn'}
          icon="cloud-upload-outline"
        />
      </View>
    </Panel>
  );
}

/** Follows an audit that is still being analysed through to its verdict. */
function ServerRow({ summary, onPress }: { summary: AuditSummary; onPress: () => void }) {
  const analysing = isAwaitingAnalysis(summary.status);
  const { data } = useAudit(summary.id, analysing);
  return <AuditRow audit={analysing && data ? data : summary} onPress={onPress} />;
}

function renderEntry(entry: HistoryEntry) {
  const open = () => router.push(`/audit/${entry.id}?readOnly=1`);
  return (
    <View testID="history-entry">
      {'audit' in entry ? (
        <ServerRow summary={entry.audit} onPress={open} />
      ) : (
        <WaitingRow item={entry.waiting} onPress={open} />
      )}
    </View>
  );
}

export function HistoryScreen() {
  const [filters, setFilters] = useState<HistoryFilters>({});
  const { query, audits, entries } = useHistory(filters);
  const { paddingHorizontal } = usePagePadding();
  const online = useOnline();

  const empty = isFiltered(filters) ? (
    <EmptyNote
      icon="funnel-outline"
      title="No audits match"
      hint={
        online
          ? 'Try other dates, or fewer filters.'
          : 'Only the audits saved on this phone were searched.'
      }
    >
      <ActionButton label="Clear filters" variant="outline" onPress={() => setFilters({})} />
    </EmptyNote>
  ) : (
    <EmptyNote
      icon="time-outline"
      title="No audits yet"
      hint="Open a visit under Today and photograph a shelf."
    />
  );

  return (
    <Page title="History" action={<SyncBadge />} scroll={false}>
      <View style={[styles.filters, { paddingHorizontal }]}>
        <FilterBar filters={filters} onChange={setFilters} />
      </View>
      <PagedList
        key={JSON.stringify(filters)}
        query={query}
        items={entries}
        loaded={audits !== undefined}
        renderItem={renderEntry}
        empty={empty}
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  filters: { paddingVertical: space.sm },
  pills: { flexDirection: 'row' },
});
