import { FlashList } from '@shopify/flash-list';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useOnline } from '@/services/connectivity';
import { space } from '@/theme';
import { ActionButton } from './ActionButton';
import { AppText } from './AppText';
import { GhostCards } from './Ghost';
import { QueryView } from './notes';
import { usePagePadding, usePullToRefresh } from './Page';

interface Props<Item> {
  query: UseInfiniteQueryResult;
  items: Item[];
  /** True when `items` stand in for the query's own data. */
  loaded?: boolean;
  renderItem: (item: Item) => ReactNode;
  empty: ReactNode;
}

/** Cards that load page by page, with pull to refresh and the loading, empty, error and offline states. */
export function PagedList<Item extends { id: string }>({
  query,
  items,
  loaded = query.data !== undefined,
  renderItem,
  empty,
}: Props<Item>) {
  const { paddingHorizontal } = usePagePadding();
  const pull = usePullToRefresh(query.refetch);
  const online = useOnline();

  function renderEnd() {
    if (items.length === 0) return empty;
    if (!online && (query.hasNextPage || !query.data))
      return (
        <AppText variant="small" ink="secondary" centered>
          The rest of this list needs a connection.
        </AppText>
      );
    if (query.isFetchNextPageError && !query.isFetching)
      return (
        <ActionButton
          label="The rest didn't load. Try again"
          variant="ghost"
          onPress={() => void query.fetchNextPage()}
        />
      );
    return query.hasNextPage && <GhostCards count={1} />;
  }

  return (
    <FlashList
      data={items}
      renderItem={({ item }) => <View style={styles.item}>{renderItem(item)}</View>}
      keyExtractor={({ id }) => id}
      // A new item at the top should be seen, not scrolled away.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingHorizontal, paddingBottom: space.md }}
      onEndReached={() =>
        query.hasNextPage && void query.fetchNextPage({ cancelRefetch: !query.isFetchingNextPage })
      }
      onEndReachedThreshold={1}
      ListFooterComponent={
        <QueryView query={{ ...query, data: loaded || undefined }}>{renderEnd}</QueryView>
      }
      {...pull}
    />
  );
}

const styles = StyleSheet.create({ item: { paddingBottom: space.md } });
