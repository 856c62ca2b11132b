import { MAX_AREAS } from '@flatshare/contract';
import { fireEvent, screen } from '@testing-library/react-native';
import { findMyLocation, useLocationPermission } from '../device/location';
import { useSearchStore } from '../stores/search';
import { http } from '../testing/http';
import { renderWithApp } from '../testing/render-with-app';
import {
  buildArea,
  buildPlace,
  resetSearchStores,
} from '../testing/search-builders';
import { PlacePickerScreen } from './place-picker';

jest.mock('../device/location');

const EDITING = { params: { purpose: 'edit-search' } };

async function type(text: string): Promise<void> {
  await fireEvent.changeText(screen.getByPlaceholderText(/area|campus/), text);
}

async function press(name: string | RegExp): Promise<void> {
  await fireEvent.press(await screen.findByRole('button', { name }));
}

async function pressRow(title: string): Promise<void> {
  await fireEvent.press(await screen.findByText(title));
}

beforeEach(() => {
  resetSearchStores();
  jest.mocked(useLocationPermission).mockReturnValue('undetermined');
  http.onGet('places').reply(200, { places: [buildPlace()] });
});

it('starts a new search without the last one’s filters', async () => {
  useSearchStore.getState().setCriteria({ noPets: true });
  const { getRoute } = await renderWithApp(PlacePickerScreen);
  await type('head');
  await pressRow('Headingley, Leeds');

  expect(useSearchStore.getState().criteria).toEqual({ areas: [buildArea()] });
  expect(getRoute()?.name).toBe('Search');
});

it('replaces a drawn area and keeps the filters when editing', async () => {
  useSearchStore
    .getState()
    .setCriteria({ noPets: true, polygon: [0, 51, 1, 51, 1, 52] });
  await renderWithApp(PlacePickerScreen, EDITING);
  await type('head');
  await pressRow('Headingley, Leeds');

  expect(useSearchStore.getState().criteria).toEqual({
    noPets: true,
    areas: [buildArea()],
  });
});

it.each([
  [MAX_AREAS - 1, true],
  [MAX_AREAS, false],
])('with %d areas chosen, adding one more is %s', async (count, isAdded) => {
  const areas = Array.from({ length: count }, (_, index) =>
    buildArea({ label: `Area ${index}` }),
  );
  useSearchStore.getState().setCriteria({ areas });
  await renderWithApp(PlacePickerScreen, EDITING);
  await type('head');
  await press(/^Add Headingley/);
  await press('Show ads');

  expect(useSearchStore.getState().criteria.areas).toEqual(
    isAdded ? [...areas, buildArea()] : areas,
  );
});

it('searches around a blurred position, asked for only on the tap', async () => {
  const point = { lat: 53.801234, lng: -1.549876 };
  jest.mocked(findMyLocation).mockResolvedValue({ outcome: 'found', point });
  await renderWithApp(PlacePickerScreen);
  expect(findMyLocation).not.toHaveBeenCalled();
  await pressRow('Use my location');

  expect(useSearchStore.getState().criteria.areas).toEqual([
    { label: 'Near me', bbox: [-1.55, 53.801, -1.55, 53.801], radiusMiles: 2 },
  ]);
});

it('does not offer the location once it is denied', async () => {
  jest.mocked(useLocationPermission).mockReturnValue('denied');
  await renderWithApp(PlacePickerScreen);

  expect(screen.getByText('Anywhere in the UK')).toBeOnTheScreen();
  expect(screen.queryByText('Use my location')).toBeNull();
});

it('stops sorting by distance when my place is unpinned', async () => {
  useSearchStore.setState({ myPlace: buildPlace(), sort: 'distance' });
  await renderWithApp(PlacePickerScreen, EDITING);
  await press('Change my place');
  await pressRow('Unpin my place');

  expect(useSearchStore.getState()).toMatchObject({
    myPlace: null,
    sort: 'newest',
  });
});
