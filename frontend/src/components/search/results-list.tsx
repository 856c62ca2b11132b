import type { AdCard } from '@flatshare/contract';
import { useIsFocused } from '@react-navigation/native';
import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useShallow } from 'zustand/react/shallow';
import {
  refreshResults,
  type ResultsRequest,
  useResults,
} from '../../fetch/search';
import { t } from '../../locales';
import { useIsOffline } from '../../stores/connection';
import { useMarksStore } from '../../stores/marks';
import { space } from '../../styles';
import { AdCardView } from '../cards/ad-card-view';
import { CardList } from '../cards/card-list';
import {
  CardSkeletons,
  loadMore,
  PagingFooter,
} from '../cards/card-list-parts';
import { QueryStates } from '../ui';
import { NoResults } from './no-results';
import { SaveSearchOffer } from './save-search-button';
import { toTotalOptions } from './search-text';

const NO_ADS: AdCard[] = [];

/** Stays mounted behind the map, to keep its pages and its place. Give it a new key for a new search. */
export function ResultsList({
  request,
  isShown,
  newSince,
  onOpenAd,
}: {
  request: ResultsRequest;
  isShown: boolean;
  newSince: string | undefined;
  onOpenAd: (ad: AdCard) => void;
}): ReactNode {
  const isFocused = useIsFocused();
  const isOffline = useIsOffline();
  const insets = useSafeAreaInsets();
  const query = useResults({ ...request, isEnabled: isShown && isFocused });
  const [isRefreshing, setIsRefreshing] = useState(false);
  // Saving leaves this array as it was, so only hiding redraws the list.
  const ads = useMarksStore(
    useShallow(({ marks }) =>
      (query.data ?? NO_ADS).filter(({ id }) => marks[id] !== 'hidden'),
    ),
  );

  // An empty list has no end to reach.
  const isEmpty = ads.length === 0;
  useEffect(() => {
    if (isEmpty) loadMore(query);
  }, [isEmpty, query]);

  async function refresh(): Promise<void> {
    if (isOffline) return;
    setIsRefreshing(true);
    await refreshResults();
    setIsRefreshing(false);
  }

  if (!isShown && !query.data) return null;
  return (
    <QueryStates query={query} loading={<CardSkeletons />}>
      {() => (
        <CardList
          isShown={isShown}
          testID="results-list"
          data={ads}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => (
            <AdCardView
              ad={item}
              variant="full"
              newSince={newSince}
              onPress={onOpenAd}
              style={styles.card}
            />
          )}
          onEndReached={() => loadMore(query)}
          onEndReachedThreshold={2}
          refreshing={isRefreshing}
          onRefresh={() => void refresh()}
          contentContainerStyle={{ paddingBottom: insets.bottom }}
          ListFooterComponent={
            isEmpty && !query.hasNextPage ? (
              <NoResults criteria={request.criteria} />
            ) : (
              <PagingFooter query={query}>
                <Text variant="bodyMedium" style={styles.end}>
                  {t('search.end', toTotalOptions(ads.length))}
                </Text>
                <SaveSearchOffer criteria={request.criteria} />
              </PagingFooter>
            )
          }
        />
      )}
    </QueryStates>
  );
}

const styles = StyleSheet.create({
  card: { marginHorizontal: space.lg, marginVertical: space.sm },
  end: { textAlign: 'center' },
});
