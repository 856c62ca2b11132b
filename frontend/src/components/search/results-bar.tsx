import { type Sort, sortSchema } from '@flatshare/contract';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { useSearchSummary } from '../../fetch/search';
import { t } from '../../locales';
import { useSearchStore } from '../../stores/search';
import { space, TOUCH_TARGET, useAppTheme, useIsCramped } from '../../styles';
import {
  BottomSheet,
  Icon,
  type IconName,
  ListRow,
  PRESSED_OPACITY,
  SegmentedSwitch,
} from '../ui';
import { toTotalOptions } from './search-text';

const VIEW_ICONS = { list: 'view-agenda-outline', map: 'map-outline' } as const;

const SORT_ICONS: Record<Sort, IconName> = {
  newest: 'clock-outline',
  price_asc: 'sort-numeric-ascending',
  price_desc: 'sort-numeric-descending',
  distance: 'map-marker-star-outline',
};

function SortButton(): ReactNode {
  const { colors } = useAppTheme();
  const navigation = useNavigation();
  const { sort, myPlace, setSort } = useSearchStore();
  const [isOpen, setIsOpen] = useState(false);
  const name = t(`search.sort.${sort}`);
  const distanceHint = myPlace
    ? t('search.sort.distanceTo', { place: myPlace.label })
    : t('search.sort.distanceUnset');

  function choose(chosen: Sort): void {
    setIsOpen(false);
    if (chosen === 'distance' && !myPlace) {
      navigation.navigate('PlacePicker', { purpose: 'my-place' });
      return;
    }
    setSort(chosen);
  }

  return (
    <>
      <Pressable
        role="button"
        aria-label={t('search.sort.current', { sort: name })}
        onPress={() => setIsOpen(true)}
        style={({ pressed }) => [
          styles.sort,
          pressed && { opacity: PRESSED_OPACITY },
        ]}
      >
        <Text
          variant="labelLarge"
          numberOfLines={1}
          style={[styles.shrink, { color: colors.primary }]}
        >
          {name}
        </Text>
        <Icon name="chevron-down" size={18} color={colors.primary} />
      </Pressable>
      <BottomSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('search.sort.title')}
      >
        <View>
          {sortSchema.options.map((option) => (
            <ListRow
              key={option}
              icon={SORT_ICONS[option]}
              title={t(`search.sort.${option}`)}
              subtitle={option === 'distance' ? distanceHint : undefined}
              trailing={
                option === sort && <Icon name="check" color={colors.accent} />
              }
              onPress={() => choose(option)}
            />
          ))}
        </View>
      </BottomSheet>
    </>
  );
}

/** One total serves the list and the map, so the two cannot disagree. */
export function ResultsBar(): ReactNode {
  const { colors } = useAppTheme();
  const { criteria, view, setView } = useSearchStore();
  const isCramped = useIsCramped();
  const { summary, isOutdated } = useSearchSummary(criteria, {
    isEnabled: useIsFocused(),
  });

  return (
    <View style={styles.bar}>
      <View style={styles.results}>
        <Text
          testID="results-total"
          role="heading"
          aria-live="polite"
          variant="titleMedium"
          style={[
            styles.total,
            isOutdated && { color: colors.onSurfaceVariant },
          ]}
        >
          {summary
            ? t('search.total', toTotalOptions(summary.total))
            : t('search.uncounted')}
        </Text>
        {view === 'list' && <SortButton />}
      </View>
      <SegmentedSwitch
        label={t('search.view')}
        options={(['list', 'map'] as const).map((value) => ({
          value,
          label: t(`search.${value}`),
          icon: VIEW_ICONS[value],
        }))}
        value={view}
        onChange={setView}
        style={{ minWidth: isCramped ? 112 : 156 }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingTop: space.xs,
    paddingBottom: space.sm,
  },
  results: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 10,
  },
  total: { fontWeight: '700' },
  sort: {
    flexShrink: 1,
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    // Takes only a line's room when it wraps under the total.
    marginVertical: -10,
    flexDirection: 'row',
    alignItems: 'center',
  },
  shrink: { flexShrink: 1 },
});
