import { useFocusEffect } from '@react-navigation/native';
import { type ReactNode, useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useShallow } from 'zustand/react/shallow';
import { CityShortcuts } from '../components/home/city-shortcuts';
import {
  RecentAds,
  RecentSearches,
  SavedSearches,
} from '../components/home/history-sections';
import { RoomWantedLink } from '../components/home/room-wanted-link';
import { SearchBar } from '../components/home/search-bar';
import { isSameCriteria } from '../components/search/search-link';
import {
  Callout,
  FloatingButton,
  Screen,
  SectionHeading,
  TextButton,
} from '../components/ui';
import { useProfile } from '../fetch/profile';
import { useSavedSearches } from '../fetch/saved-searches';
import { useRecentAds } from '../fetch/search';
import { t } from '../locales';
import type { TabProps } from '../route-params';
import { useMarksStore } from '../stores/marks';
import { useRecentsStore } from '../stores/recents';
import { type NewSearch, useSearchStore } from '../stores/search';
import { space, useAppTheme, useIsStacked } from '../styles';

export function HomeScreen({ navigation }: TabProps<'Home'>): ReactNode {
  const { colors } = useAppTheme();
  const isStacked = useIsStacked();
  const insets = useSafeAreaInsets();
  const { displayName = '', role = 'both' } = useProfile().data ?? {};
  const { data: savedSearches = [], isError, refetch } = useSavedSearches();
  const recentSearches = useRecentsStore((state) => state.searches).filter(
    ({ criteria }) =>
      !savedSearches.some((saved) => isSameCriteria(saved.criteria, criteria)),
  );
  const viewedAds = useRecentAds();
  const recentAds = useMarksStore(
    useShallow(({ marks }) =>
      viewedAds.filter(({ id }) => marks[id] !== 'hidden'),
    ),
  );
  const isEmpty =
    savedSearches.length + recentSearches.length + recentAds.length === 0;

  useFocusEffect(
    useCallback(() => void refetch({ cancelRefetch: false }), [refetch]),
  );

  function openSearch(search: NewSearch): void {
    useSearchStore.getState().startSearch(search);
    navigation.navigate('Search');
  }

  return (
    <View style={styles.fill}>
      <Screen header={<View style={{ height: insets.top }} />} isScrolling>
        <View style={styles.greeting}>
          <Text
            variant="bodyLarge"
            numberOfLines={1}
            style={{ color: colors.onSurfaceVariant }}
          >
            {t('home.greeting', { name: displayName })}
          </Text>
          <Text role="heading" variant="headlineMedium">
            {t(`home.headline.${role}`)}
          </Text>
        </View>
        <SearchBar onPress={() => navigation.navigate('PlacePicker')} />

        <View style={styles.sections}>
          {role === 'advertiser' && <RoomWantedLink role={role} />}
          {isError && (
            <Callout
              tone="error"
              message={t('home.savedSearchesFailed')}
              action={{
                label: t('common.retry'),
                onPress: () => void refetch(),
              }}
            />
          )}
          <SavedSearches
            searches={savedSearches}
            onOpened={() => navigation.navigate('Search')}
          />
          <RecentSearches searches={recentSearches} onOpen={openSearch} />
          <RecentAds
            ads={recentAds}
            onOpen={({ id }) => navigation.navigate('Ad', { adId: id })}
          />
          <View style={styles.cities}>
            <SectionHeading
              title={t(isEmpty ? 'home.empty' : 'home.cities')}
              action={{
                label: t('home.browseMap'),
                onPress: () => openSearch({ criteria: {}, view: 'map' }),
              }}
            />
            <CityShortcuts onSearch={openSearch} />
          </View>
          {role !== 'advertiser' && <RoomWantedLink role={role} />}
        </View>

        <TextButton
          icon="message-question-outline"
          label={t('home.feedback')}
          onPress={() => navigation.navigate('Feedback')}
          style={[styles.feedback, isStacked && styles.aboveButton]}
        />
      </Screen>
      <FloatingButton
        icon="plus"
        label={t('home.post')}
        onPress={() => navigation.navigate('AdEditor')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  greeting: { marginTop: space.lg },
  sections: { gap: space.xl, marginTop: space.sm },
  cities: { gap: space.md },
  // At the end of the page it sits level with the floating button, or above it where both would not fit.
  feedback: { alignSelf: 'flex-start', marginTop: 'auto', marginBottom: -2 },
  aboveButton: { marginBottom: 56 },
});
