import type { AdCard, Place, SearchArea } from '@flatshare/contract';
import { useMarksStore } from '../stores/marks';
import { useRecentsStore } from '../stores/recents';
import { useSearchStore } from '../stores/search';
import { buildId } from './account-builders';

export function buildAdCard({
  serial = 1,
  ...overrides
}: Partial<AdCard> & { serial?: number } = {}): AdCard {
  return {
    id: buildId(serial),
    status: 'live',
    type: 'room',
    title: `Room number ${serial}`,
    advertiserType: null,
    roomSize: 'double',
    propertyType: null,
    bedrooms: 3,
    partWeek: false,
    currentFlatmates: 2,
    flatmateAgeMin: null,
    flatmateAgeMax: null,
    flatmateOccupations: null,
    genderMix: null,
    pets: null,
    smokingOk: null,
    areaName: 'Headingley',
    postcodeDistrict: 'LS6',
    lat: 53.82,
    lng: -1.58,
    locationPrecision: 'postcode',
    rentPcm: 650_00,
    rentPw: null,
    billsIncluded: true,
    availableFrom: '2020-09-01',
    cover: null,
    photoCount: 1,
    nearestStation: null,
    publishedAt: '2020-08-01T12:00:00.000Z',
    earlyAccessUntil: null,
    boostedUntil: null,
    isSample: false,
    ...overrides,
  };
}

export function buildPlace(overrides: Partial<Place> = {}): Place {
  return {
    label: 'Headingley, Leeds',
    kind: 'neighbourhood',
    lat: 53.82,
    lng: -1.58,
    bbox: [-1.6, 53.81, -1.56, 53.83],
    ...overrides,
  };
}

export function buildArea(overrides: Partial<SearchArea> = {}): SearchArea {
  const { label, bbox } = buildPlace();
  return { label, bbox, radiusMiles: 0, ...overrides };
}

export function resetSearchStores(): void {
  useMarksStore.setState(useMarksStore.getInitialState());
  useRecentsStore.setState(useRecentsStore.getInitialState());
  useSearchStore.setState(useSearchStore.getInitialState());
}
