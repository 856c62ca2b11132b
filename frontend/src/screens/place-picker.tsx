import {
  MAX_AREAS,
  placeToSearchArea,
  type SearchArea,
} from '@flatshare/contract';
import {
  type ComponentRef,
  type ReactNode,
  useMemo,
  useRef,
  useState,
} from 'react';
import { type TextInput, View } from 'react-native';
import { AreaEditor } from '../components/search/area-editor';
import { addArea, toAreaAround } from '../components/search/areas';
import { MyLocationRow } from '../components/search/my-location-row';
import { MyPlaceEditor, MyPlaceRow } from '../components/search/my-place';
import { PlaceSearch } from '../components/search/place-search';
import { ShowAdsButton } from '../components/search/show-ads-button';
import {
  FieldMessage,
  ListRow,
  Screen,
  SectionHeading,
  useGoBack,
} from '../components/ui';
import { t } from '../locales';
import type { ScreenProps } from '../route-params';
import { useRecentsStore } from '../stores/recents';
import { useSearchStore } from '../stores/search';
import { showToast } from '../utils/toast';

function RecentAreas({
  chosen,
  onPick,
}: {
  chosen: SearchArea[];
  onPick: (area: SearchArea) => void;
}): ReactNode {
  // "Near me" was wherever the phone was then.
  const skipped = [
    '',
    t('search.picker.nearMe'),
    ...chosen.map(({ label }) => label),
  ];
  const areas = useRecentsStore((state) => state.searches)
    .flatMap(({ criteria }) => criteria.areas ?? [])
    .filter(({ label }) => !skipped.includes(label))
    .reduce(addArea, []);
  if (areas.length === 0) return null;
  return (
    <View>
      <SectionHeading title={t('search.picker.recent')} />
      {areas.map((area) => (
        <ListRow
          key={area.label}
          icon="history"
          title={area.label}
          onPress={() => onPick(area)}
        />
      ))}
    </View>
  );
}

export function PlacePickerScreen({
  route,
  navigation,
}: ScreenProps<'PlacePicker'>): ReactNode {
  const purpose = route.params?.purpose;
  const goBack = useGoBack();
  const { criteria, startSearch, setWhere, setSort } = useSearchStore();
  const [areas, setAreas] = useState(
    purpose === 'edit-search' ? (criteria.areas ?? []) : [],
  );
  const [isAdding, setIsAdding] = useState(false);
  const [isEditingMyPlace, setIsEditingMyPlace] = useState(false);
  const inputRef = useRef<ComponentRef<typeof TextInput>>(null);
  const isFull = areas.length >= MAX_AREAS;
  const preview = useMemo(
    () =>
      purpose === 'edit-search'
        ? { ...criteria, bbox: undefined, polygon: undefined, areas }
        : { areas },
    [purpose, criteria, areas],
  );

  function search(chosen: SearchArea[]): void {
    if (purpose === 'edit-search') setWhere({ areas: chosen });
    else startSearch({ criteria: { areas: chosen } });
    // This replaces the picker when no search lies beneath it.
    navigation.popTo('Search');
  }

  function add(area: SearchArea): void {
    setAreas(addArea(areas, area));
    setIsAdding(true);
    if (isFull)
      showToast({ message: t('search.picker.full', { count: MAX_AREAS }) });
  }

  function pick(area: SearchArea): void {
    if (isAdding) add(area);
    else search([area]);
  }

  if (purpose === 'my-place') {
    return (
      <MyPlaceEditor onPinned={() => setSort('distance')} onClose={goBack} />
    );
  }
  if (isEditingMyPlace) {
    return <MyPlaceEditor onClose={() => setIsEditingMyPlace(false)} />;
  }
  return (
    <Screen
      title={t('search.picker.title')}
      isScrolling
      footer={
        areas.length > 0 && (
          <ShowAdsButton criteria={preview} onPress={() => search(areas)} />
        )
      }
    >
      <PlaceSearch
        label={isAdding ? t('search.picker.addAnother') : undefined}
        autoFocus
        inputRef={inputRef}
        onPick={(place) => pick(placeToSearchArea(place))}
        onAdd={(place) => add(placeToSearchArea(place))}
      >
        {areas.map((area, index) => (
          <AreaEditor
            key={`${index} ${area.label}`}
            area={area}
            onChange={(changed) =>
              setAreas(areas.map((other) => (other === area ? changed : other)))
            }
            onRemove={() => setAreas(areas.filter((other) => other !== area))}
          />
        ))}
        {isFull && (
          <FieldMessage hint={t('search.picker.full', { count: MAX_AREAS })} />
        )}
        <View>
          {areas.length > 0 && !isFull && (
            <ListRow
              icon="plus-circle-outline"
              title={t('search.picker.addAnother')}
              onPress={() => {
                setIsAdding(true);
                inputRef.current?.focus();
              }}
            />
          )}
          <MyLocationRow
            onFound={(point) =>
              pick(toAreaAround({ ...point, label: t('search.picker.nearMe') }))
            }
          />
          <MyPlaceRow
            onSearchNear={pick}
            onEdit={() => setIsEditingMyPlace(true)}
          />
          <ListRow
            icon="earth"
            title={t('search.where.anywhere')}
            onPress={() => search([])}
          />
        </View>
        <RecentAreas chosen={areas} onPick={pick} />
      </PlaceSearch>
    </Screen>
  );
}
