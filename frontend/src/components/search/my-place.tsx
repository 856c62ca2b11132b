import type { Place, SearchArea } from '@flatshare/contract';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '../../locales';
import { type MyPlace, useSearchStore } from '../../stores/search';
import { showToast } from '../../utils/toast';
import { shortenPlaceLabel } from '../cards/card-text';
import { Callout, Chip, IconAction, ListRow, Screen } from '../ui';
import { isSpot, toAreaAround } from './areas';
import { PlaceSearch } from './place-search';

function pinMyPlace({ label, lat, lng }: MyPlace): void {
  useSearchStore.getState().setMyPlace({ label, lat, lng });
  const place = shortenPlaceLabel(label);
  showToast({ message: t('search.myPlace.pinned', { place }) });
}

/** Someone who searches around one station, hospital or campus most likely goes there. */
export function PinSearchedSpotChip(): ReactNode {
  const { criteria, myPlace, setSort } = useSearchStore();
  const [area, ...others] = criteria.areas ?? [];
  if (myPlace || !area || !isSpot(area) || others.length > 0) return null;
  if (['', t('search.picker.nearMe')].includes(area.label)) return null;
  const [lng, lat] = area.bbox;
  return (
    <Chip
      icon="map-marker-star-outline"
      label={t('search.myPlace.pinArea')}
      onPress={() => {
        pinMyPlace({ label: area.label, lat, lng });
        setSort('distance');
      }}
    />
  );
}

export function MyPlaceRow({
  onSearchNear,
  onEdit,
}: {
  onSearchNear: (area: SearchArea) => void;
  onEdit: () => void;
}): ReactNode {
  const myPlace = useSearchStore((state) => state.myPlace);
  if (!myPlace) {
    return (
      <ListRow
        icon="map-marker-star-outline"
        title={t('search.myPlace.unset')}
        subtitle={t('search.myPlace.hint')}
        onPress={onEdit}
      />
    );
  }
  return (
    <View style={styles.row}>
      <View style={styles.fill}>
        <ListRow
          icon="map-marker-star"
          title={t('search.myPlace.near')}
          subtitle={myPlace.label}
          onPress={() => onSearchNear(toAreaAround(myPlace))}
        />
      </View>
      <IconAction
        icon="pencil-outline"
        label={t('search.myPlace.change')}
        onPress={onEdit}
      />
    </View>
  );
}

export function MyPlaceEditor({
  onPinned,
  onClose,
}: {
  onPinned?: () => void;
  onClose: () => void;
}): ReactNode {
  const { myPlace, setMyPlace } = useSearchStore();

  function pin(place: Place): void {
    pinMyPlace(place);
    onPinned?.();
    onClose();
  }

  return (
    <Screen title={t('search.myPlace.title')} onBack={onClose} isScrolling>
      <PlaceSearch label={t('search.myPlace.field')} autoFocus onPick={pin}>
        <Callout
          icon="map-marker-star-outline"
          message={t('search.myPlace.explanation')}
        />
        {myPlace && (
          <ListRow
            icon="map-marker-remove-outline"
            title={t('search.myPlace.unpin')}
            subtitle={myPlace.label}
            isDestructive
            onPress={() => {
              setMyPlace(null);
              onClose();
            }}
          />
        )}
      </PlaceSearch>
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1 },
});
