import { placeToSearchArea, type SearchArea } from '@flatshare/contract';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { t } from '../../locales';
import { PlaceSearch } from '../search/place-search';
import { BottomSheet } from '../ui';

/** Room for a few suggestions, so that the sheet does not jump with each letter. */
const SEARCH_HEIGHT = 380;

export function AreaSheet({
  isOpen,
  onClose,
  onPick,
}: {
  isOpen: boolean;
  onClose: () => void;
  onPick: (area: SearchArea) => void;
}): ReactNode {
  return (
    <BottomSheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('roomWanted.browse.chooseArea')}
    >
      <View style={{ minHeight: SEARCH_HEIGHT }}>
        <PlaceSearch
          autoFocus
          onPick={(place) => {
            onClose();
            onPick(placeToSearchArea(place));
          }}
        />
      </View>
    </BottomSheet>
  );
}
