import { useFocusEffect } from '@react-navigation/native';
import { type ReactNode, useCallback, useState } from 'react';
import { FlatList, RefreshControl, StyleSheet } from 'react-native';
import { OwnAdCard } from '../components/my-ads/own-ad-card';
import { listOwnAds } from '../components/my-ads/own-ads';
import {
  Callout,
  EmptyState,
  FLOATING_BUTTON_CLEARANCE,
  FloatingButton,
  Icon,
  ListRow,
  QueryStates,
  Screen,
  SectionPanel,
} from '../components/ui';
import { useMyAds } from '../fetch/ads';
import { useProfile } from '../fetch/profile';
import { t } from '../locales';
import type { TabProps } from '../route-params';
import { useIsOffline } from '../stores/connection';
import { useDraftsOf } from '../stores/drafts';
import { space } from '../styles';

export function MyAdsScreen({ navigation }: TabProps<'MyAds'>): ReactNode {
  const query = useMyAds();
  const { refetch } = query;
  const drafts = useDraftsOf(useProfile().data?.id);
  const isOffline = useIsOffline();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const ownAds = listOwnAds({ ads: query.data ?? [], drafts });
  const now = new Date(query.dataUpdatedAt);

  useFocusEffect(
    useCallback(() => void refetch({ cancelRefetch: false }), [refetch]),
  );

  function refresh(): void {
    if (isOffline) return;
    setIsRefreshing(true);
    void refetch().finally(() => setIsRefreshing(false));
  }

  const hasFailedBehindRows = query.isError && !isOffline && ownAds.length > 0;
  return (
    <Screen title={t('myAds.title')}>
      <FlatList
        data={ownAds}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <OwnAdCard own={item} now={now} />}
        contentContainerStyle={styles.list}
        refreshControl={
          <RefreshControl refreshing={isRefreshing} onRefresh={refresh} />
        }
        ListHeaderComponent={
          hasFailedBehindRows ? (
            <Callout
              tone="error"
              message={t('myAds.loadFailed')}
              action={{ label: t('common.retry'), onPress: refresh }}
            />
          ) : undefined
        }
        ListEmptyComponent={
          <QueryStates query={query}>
            {() => (
              <EmptyState
                icon="home-plus-outline"
                title={t('myAds.emptyTitle')}
                message={t('myAds.emptyBody')}
              />
            )}
          </QueryStates>
        }
        ListFooterComponent={
          <SectionPanel style={styles.roomsWanted}>
            <ListRow
              icon="account-search-outline"
              title={t('myAds.roomsWanted')}
              subtitle={t('myAds.roomsWantedHint')}
              trailing={<Icon name="chevron-right" />}
              onPress={() => navigation.navigate('RoomsWanted')}
            />
          </SectionPanel>
        }
      />
      <FloatingButton
        icon="plus"
        label={t('myAds.post')}
        onPress={() => navigation.navigate('AdEditor')}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: {
    flexGrow: 1,
    gap: space.lg,
    paddingHorizontal: space.lg,
    paddingTop: space.sm,
    paddingBottom: FLOATING_BUTTON_CLEARANCE,
  },
  roomsWanted: { paddingVertical: space.xs },
});
