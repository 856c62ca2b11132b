import {
  type AdCard,
  type KeptMark,
  keptMarkSchema,
} from '@flatshare/contract';
import { useFocusEffect } from '@react-navigation/native';
import { type ReactNode, useCallback, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { CardList } from '../components/cards/card-list';
import { loadMore, PagingFooter } from '../components/cards/card-list-parts';
import { MarkedAdRow } from '../components/cards/marked-ad-row';
import {
  EmptyState,
  QueryStates,
  Screen,
  SegmentedSwitch,
} from '../components/ui';
import { refreshMarks, useMarkedAds } from '../fetch/marks';
import { t } from '../locales';
import type { TabProps } from '../route-params';
import { useIsOffline } from '../stores/connection';
import { space } from '../styles';

const ICONS = { saved: 'heart-outline', hidden: 'eye-off-outline' } as const;

function MarkedList({
  mark,
  onOpenAd,
  onSearch,
}: {
  mark: KeptMark;
  onOpenAd: (ad: AdCard) => void;
  onSearch: () => void;
}): ReactNode {
  const isOffline = useIsOffline();
  const { items, query } = useMarkedAds(mark);
  const [isRefreshing, setIsRefreshing] = useState(false);

  // An empty list has no end to reach.
  const isEmpty = items?.length === 0;
  useEffect(() => {
    if (isEmpty) loadMore(query);
  }, [isEmpty, query]);

  async function refresh(): Promise<void> {
    if (isOffline) return;
    setIsRefreshing(true);
    await refreshMarks();
    setIsRefreshing(false);
  }

  return (
    <QueryStates
      query={{ ...query, data: items }}
      isEmpty={() => isEmpty && !query.hasNextPage}
      empty={
        <EmptyState
          icon={ICONS[mark]}
          title={t(`saved.empty.${mark}.title`)}
          message={t(`saved.empty.${mark}.hint`)}
          action={
            mark === 'saved'
              ? { label: t('home.search'), onPress: onSearch }
              : undefined
          }
        />
      }
    >
      {(data) => (
        <CardList
          testID={`${mark}-list`}
          data={data}
          keyExtractor={({ adId }) => adId}
          getItemType={({ ad }) => (ad ? 'card' : 'gone')}
          renderItem={({ item }) => (
            <MarkedAdRow {...item} mark={mark} onOpenAd={onOpenAd} />
          )}
          onEndReached={() => loadMore(query)}
          refreshing={isRefreshing}
          onRefresh={() => void refresh()}
          ListFooterComponent={<PagingFooter query={query} />}
        />
      )}
    </QueryStates>
  );
}

export function SavedScreen({
  route,
  navigation,
}: TabProps<'Saved'>): ReactNode {
  const mark = route.params?.tab === 'hidden' ? 'hidden' : 'saved';
  useFocusEffect(useCallback(() => void refreshMarks(), []));
  const openAd = useCallback(
    ({ id }: AdCard) => navigation.navigate('Ad', { adId: id }),
    [navigation],
  );

  return (
    <Screen title={t('saved.title')}>
      <SegmentedSwitch
        label={t('saved.tabs')}
        options={keptMarkSchema.options.map((value) => ({
          value,
          icon: ICONS[value],
          label: t(`saved.tab.${value}`),
        }))}
        value={mark}
        onChange={(tab) => navigation.setParams({ tab })}
        style={styles.tabs}
      />
      <MarkedList
        key={mark}
        mark={mark}
        onOpenAd={openAd}
        onSearch={() => navigation.navigate('PlacePicker')}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  tabs: { marginHorizontal: space.lg, marginBottom: space.sm },
});
