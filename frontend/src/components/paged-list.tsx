import type {
  InfiniteData,
  UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { type ReactElement, type ReactNode, useState } from 'react';
import { FlatList, type StyleProp, type ViewStyle } from 'react-native';
import { t } from '../locales';
import { useIsOffline } from '../stores/connection';
import { QueryStates, TextButton } from './ui';

/** A plain list over a paged query, with its four states and pull to refresh. */
export function PagedList<Page, Item extends { id: string }>({
  query,
  getItems,
  renderItem,
  empty,
  contentStyle,
}: {
  query: UseInfiniteQueryResult<InfiniteData<Page>>;
  getItems: (page: Page) => Item[];
  renderItem: (item: Item) => ReactElement;
  empty: ReactNode;
  contentStyle?: StyleProp<ViewStyle>;
}): ReactNode {
  const isOffline = useIsOffline();
  const [isPulling, setIsPulling] = useState(false);

  async function refresh(): Promise<void> {
    setIsPulling(true);
    await query.refetch();
    setIsPulling(false);
  }

  function loadMore(): void {
    if (query.hasNextPage && !query.isFetching) void query.fetchNextPage();
  }

  return (
    <QueryStates query={query}>
      {({ pages }) => (
        <FlatList
          data={pages.flatMap(getItems)}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => renderItem(item)}
          refreshing={isPulling && !isOffline}
          onRefresh={refresh}
          onEndReached={loadMore}
          contentContainerStyle={[{ flexGrow: 1 }, contentStyle]}
          ListEmptyComponent={<>{empty}</>}
          ListFooterComponent={
            query.hasNextPage ? (
              <TextButton
                label={t('common.showMore')}
                isBusy={query.isFetchingNextPage}
                onPress={loadMore}
              />
            ) : undefined
          }
        />
      )}
    </QueryStates>
  );
}
