import type { AdCard, SavedSearch } from '@flatshare/contract';
import { type ReactNode, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { t } from '../../locales';
import {
  clearRecentSearches,
  getPlaceKey,
  type RecentSearch,
} from '../../stores/recents';
import { useSearchStore } from '../../stores/search';
import { space, useColumnWidth } from '../../styles';
import { AdCardView } from '../cards/ad-card-view';
import { describeFilters, describeWhere } from '../search/search-text';
import { ListRow, SectionHeading } from '../ui';
import { SavedSearchPanel } from './saved-search-panel';

const MAX_CARD_WIDTH = 340;
const SEARCHES_SHOWN_AT_FIRST = 3;

export function SavedSearches({
  searches,
  onOpened,
}: {
  searches: SavedSearch[];
  onOpened: () => void;
}): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  if (searches.length === 0) return null;
  const shown = [...searches]
    .sort((one, other) => Number(other.newCount > 0) - Number(one.newCount > 0))
    .slice(0, isExpanded ? undefined : SEARCHES_SHOWN_AT_FIRST);
  const showAll = {
    label: t('home.showAll', { count: searches.length }),
    onPress: () => setIsExpanded(true),
  };
  return (
    <View style={styles.section}>
      <SectionHeading
        title={t('home.savedSearches')}
        action={shown.length < searches.length ? showAll : undefined}
      />
      {shown.map((search) => (
        <SavedSearchPanel key={search.id} search={search} onOpened={onOpened} />
      ))}
    </View>
  );
}

export function RecentSearches({
  searches,
  onOpen,
}: {
  searches: RecentSearch[];
  onOpen: (search: RecentSearch) => void;
}): ReactNode {
  const rentPeriod = useSearchStore((state) => state.rentPeriod);
  if (searches.length === 0) return null;
  return (
    <View>
      <SectionHeading
        title={t('home.recentSearches')}
        action={{ label: t('common.clear'), onPress: clearRecentSearches }}
      />
      {searches.map(({ criteria, sort }) => (
        <ListRow
          key={getPlaceKey(criteria)}
          icon="history"
          title={describeWhere(criteria)}
          subtitle={describeFilters({ criteria, rentPeriod })}
          onPress={() => onOpen({ criteria, sort })}
        />
      ))}
    </View>
  );
}

export function RecentAds({
  ads,
  onOpen,
}: {
  ads: AdCard[];
  onOpen: (ad: AdCard) => void;
}): ReactNode {
  // The next card peeks in, to show that the row scrolls.
  const width = Math.min(MAX_CARD_WIDTH, useColumnWidth() - 48);
  if (ads.length === 0) return null;
  return (
    <View>
      <SectionHeading title={t('home.recentlyViewed')} />
      <FlatList
        testID="recent-ads"
        horizontal
        data={ads}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <AdCardView
            ad={item}
            variant="compact"
            onPress={onOpen}
            style={{ width }}
          />
        )}
        initialNumToRender={3}
        snapToInterval={width + space.md}
        decelerationRate="fast"
        showsHorizontalScrollIndicator={false}
        style={styles.bleed}
        contentContainerStyle={styles.cards}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: space.sm },
  bleed: { marginHorizontal: -space.lg },
  cards: {
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
});
