import { placeToSearchArea } from '@flatshare/contract';
import type { ReactNode } from 'react';
import { toApiProblem } from '../../fetch/client';
import { fetchBestPlace } from '../../fetch/places';
import { t } from '../../locales';
import type { NewSearch } from '../../stores/search';
import { showToast } from '../../utils/toast';
import { Chip, ChipGroup } from '../ui';

/** The big flatshare cities, with all four nations among them. */
const CITIES = [
  'London',
  'Manchester',
  'Birmingham',
  'Leeds',
  'Bristol',
  'Glasgow',
  'Edinburgh',
  'Cardiff',
  'Belfast',
  'Liverpool',
];

export function CityShortcuts({
  onSearch,
}: {
  onSearch: (search: NewSearch) => void;
}): ReactNode {
  async function searchCity(city: string): Promise<void> {
    try {
      const place = await fetchBestPlace(city);
      if (place) onSearch({ criteria: { areas: [placeToSearchArea(place)] } });
    } catch (error) {
      showToast({ message: toApiProblem(error).message });
    }
  }

  return (
    <ChipGroup label={t('home.cities')} isLabelHidden>
      {CITIES.map((city) => (
        <Chip key={city} label={city} onPress={() => void searchCity(city)} />
      ))}
      <Chip
        icon="map-outline"
        label={t('home.browseMap')}
        isSelected
        onPress={() => onSearch({ criteria: {}, view: 'map' })}
      />
    </ChipGroup>
  );
}
