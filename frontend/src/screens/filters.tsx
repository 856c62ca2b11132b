import { type ReactNode, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import type { FilterSection } from '../components/search/filters/filter';
import {
  FILTERS,
  isOffered,
  listChips,
  withoutClashes,
} from '../components/search/filters/filter-table';
import { SuitsMeRow } from '../components/search/filters/suits-me-row';
import { ShowAdsButton } from '../components/search/show-ads-button';
import {
  FieldMessage,
  type IconName,
  Screen,
  SegmentedSwitch,
  TextButton,
  TopBar,
} from '../components/ui';
import { t } from '../locales';
import type { ScreenProps } from '../route-params';
import { getWhere, useSearchStore } from '../stores/search';
import { space } from '../styles';

const SECTIONS: { value: FilterSection; icon: IconName }[] = [
  { value: 'place', icon: 'home-outline' },
  { value: 'people', icon: 'account-multiple-outline' },
];

/** Each change applies at once, so that no way of leaving loses it. */
export function FiltersScreen({
  navigation,
}: ScreenProps<'Filters'>): ReactNode {
  const { criteria, rentPeriod, patchCriteria, setCriteria } = useSearchStore();
  const [section, setSection] = useState<FilterSection>('place');
  // Remounting the controls clears what was typed into them.
  const [resetCount, setResetCount] = useState(0);
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);

  function describeSection(value: FilterSection): string {
    const name = t(`filters.section.${value}`);
    const chips = listChips({ criteria, rentPeriod, filters: FILTERS[value] });
    return chips.length === 0
      ? name
      : t('filters.sectionWithCount', { name, count: chips.length });
  }

  function reset(): void {
    setCriteria(getWhere(criteria));
    setResetCount(resetCount + 1);
  }

  return (
    <Screen
      isScrolling
      scrollRef={scrollRef}
      header={
        <>
          <TopBar
            title={t('filters.title')}
            actions={<TextButton label={t('filters.reset')} onPress={reset} />}
          />
          <SegmentedSwitch
            label={t('filters.sections')}
            options={SECTIONS.map(({ value, icon }) => ({
              value,
              icon,
              label: describeSection(value),
            }))}
            value={section}
            onChange={(value) => {
              setSection(value);
              scrollRef.current?.scrollTo({ y: 0, animated: false });
            }}
            style={styles.sections}
          />
        </>
      }
      footer={
        <ShowAdsButton
          criteria={criteria}
          onPress={() => navigation.popTo('Search', undefined, { merge: true })}
        />
      }
    >
      <View key={resetCount} style={styles.controls}>
        {section === 'people' && criteria.type !== 'whole_property' && (
          <SuitsMeRow criteria={criteria} onChange={patchCriteria} />
        )}
        {FILTERS[section]
          .filter((filter) => isOffered(filter, criteria))
          .map(({ keys, Control }) => (
            <Control
              key={keys.join()}
              criteria={criteria}
              onChange={(patch) => patchCriteria(withoutClashes(patch))}
            />
          ))}
        {section === 'people' && (
          <FieldMessage hint={t('filters.peopleNote')} />
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  sections: { marginHorizontal: space.lg, marginBottom: space.sm },
  controls: { gap: 20 },
});
