import { useInfiniteQuery } from '@tanstack/react-query';
import { router, useIsFocused } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';
import {
  ActionButton,
  AuditRow,
  EmptyNote,
  Page,
  PagedList,
  usePagePadding,
} from '@/components/ui';
import { api } from '@/services/api';
import { keys } from '@/services/cache';
import { space } from '@/theme';
import { SyncBadge } from '../outbox';
import { isFiltered, NO_FILTERS, toQuery } from './filters';
import { QueueFilterBar } from './QueueFilterBar';

export function ReviewScreen() {
  const [filters, setFilters] = useState(NO_FILTERS);
  const { paddingHorizontal } = usePagePadding();
  const wanted = toQuery(filters);
  const query = useInfiniteQuery({
    queryKey: keys.audits.reviewQueue(wanted),
    queryFn: ({ pageParam, signal }) =>
      api.reviewQueue({ query: { ...wanted, cursor: pageParam ?? undefined } }, { signal }),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    // Other people fill and empty this list, so it is read again each time it comes into view.
    enabled: useIsFocused(),
    staleTime: 0,
  });

  const filtered = isFiltered(filters);
  const empty = (
    <EmptyNote
      icon={filtered ? 'funnel-outline' : 'checkmark-done-outline'}
      title="Nothing to review."
      hint={
        filtered
          ? 'No submitted audit matches these filters.'
          : 'Audits appear here when your reps submit them.'
      }
    >
      {filtered && (
        <ActionButton
          label="Clear filters"
          variant="outline"
          onPress={() => setFilters(NO_FILTERS)}
        />
      )}
    </EmptyNote>
  );

  return (
    <Page title="Review" action={<SyncBadge />} scroll={false}>
      <View style={{ paddingHorizontal, paddingVertical: space.sm }}>
        <QueueFilterBar
          filters={filters}
          onChange={(changes) => setFilters({ ...filters, ...changes })}
        />
      </View>
      <PagedList
        key={JSON.stringify(wanted)}
        query={query}
        items={query.data?.pages.flatMap((page) => page.items) ?? []}
        renderItem={(audit) => (
          <View testID="review-entry">
            <AuditRow audit={audit} forReviewer onPress={() => router.push(`/audit/${audit.id}`)} />
          </View>
        )}
        empty={empty}
      />
    </Page>
  );
}
