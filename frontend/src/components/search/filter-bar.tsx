import type { Criteria } from '@flatshare/contract';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { t } from '../../locales';
import { useSearchStore } from '../../stores/search';
import { space } from '../../styles';
import { Chip } from '../ui';
import { listChips, withoutClashes } from './filters/filter-table';
import { PinSearchedSpotChip } from './my-place';

/** Offered in one tap while their criterion is unset. */
const SHORTCUTS: Criteria[] = [
  { type: 'room' },
  { type: 'whole_property' },
  { billsIncluded: true },
  { nearStation: true },
  { canContactNow: true },
];

export function FilterBar({
  onOpenFilters,
}: {
  onOpenFilters: () => void;
}): ReactNode {
  const { criteria, rentPeriod, patchCriteria } = useSearchStore();
  const chips = listChips({ criteria, rentPeriod });
  const shortcuts = SHORTCUTS.filter((patch) =>
    Object.keys(patch).every((key) => !(key in criteria)),
  ).flatMap((patch) =>
    listChips({ criteria: patch, rentPeriod }).map(({ label }) => ({
      label,
      patch,
    })),
  );

  return (
    <View style={styles.bar}>
      <Chip
        icon="tune-variant"
        label={
          chips.length === 0
            ? t('search.filters')
            : t('search.filtersWithCount', { count: chips.length })
        }
        isSelected={chips.length > 0}
        onPress={onOpenFilters}
      />
      <ScrollView
        // Starting over brings a newly set filter into view.
        key={chips.length}
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.chips}
      >
        {chips.map(({ label, removal }) => (
          <Chip
            key={label}
            label={label}
            isSelected
            onRemove={() => patchCriteria(removal)}
          />
        ))}
        <PinSearchedSpotChip />
        {shortcuts.map(({ label, patch }) => (
          <Chip
            key={label}
            label={label}
            onPress={() => patchCriteria(withoutClashes(patch))}
          />
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: space.sm, paddingLeft: space.lg },
  chips: { gap: space.sm, paddingRight: space.lg },
});
