import type { Criteria, MapPoint } from '@flatshare/contract';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import Constants from 'expo-constants';
import * as Location from 'expo-location';
import { Platform } from 'react-native';
import type { TestInstance } from 'test-renderer';
import type { LocationPermission } from '../../device/location';
import { showMark, useMarksStore } from '../../stores/marks';
import { useSearchStore } from '../../stores/search';
import { buildId } from '../../testing/account-builders';
import { buildAdCard } from '../../testing/search-builders';
import {
  buildPosition,
  setLocationPermission,
} from '../../testing/fake-location';
import { fakeMap } from '../../testing/fake-maps';
import { http } from '../../testing/http';
import { renderWithApp } from '../../testing/render-with-app';
import { SearchMap } from './search-map';

jest.mock('expo-location');
jest.mock('expo-constants', () => ({
  __esModule: true,
  default: { expoConfig: {} },
}));
jest.mock('react-native-maps', () => require('../../testing/fake-maps'));

const LEEDS: Criteria = {
  areas: [{ label: 'Leeds', bbox: [-1.6, 53.78, -1.5, 53.84], radiusMiles: 0 }],
};
const WEST: MapPoint = {
  lat: 53.82,
  lng: -1.58,
  count: 1,
  rentPcm: 650_00,
  id: buildId(1),
};
const EAST: MapPoint = {
  lat: 53.82,
  lng: -1.52,
  count: 1,
  rentPcm: 480_00,
  id: buildId(2),
};
const onOpenAd = jest.fn();

async function showMap({
  points = [WEST, EAST],
  criteria = LEEDS,
  permission = 'undetermined',
  answer,
}: {
  points?: MapPoint[];
  criteria?: Criteria;
  permission?: LocationPermission;
  answer?: LocationPermission;
} = {}): Promise<void> {
  setLocationPermission({ now: permission, answer });
  useSearchStore.setState({ criteria });
  http.onGet('ads/map').reply(200, { total: points.length, points });
  http
    .onGet('ads/cards')
    .reply(({ params }) => [200, { ads: [buildAdCard({ id: params.ids })] }]);
  http.onPut().reply(204);
  await renderWithApp(<SearchMap onOpenAd={onOpenAd} />);
  await fireEvent(screen.getByTestId('search-map'), 'layout', {
    nativeEvent: { layout: { width: 390, height: 600 } },
  });
}

function findButton(name: string | RegExp) {
  return screen.findByRole('button', { name });
}

async function press(name: string | RegExp): Promise<void> {
  await fireEvent.press(await findButton(name));
}

function panEast(): Promise<void> {
  return act(() =>
    fakeMap.moveTo({
      ...fakeMap.region,
      longitude: fakeMap.region.longitude + 0.01,
    }),
  );
}

function readCriteria(): Criteria {
  return useSearchStore.getState().criteria;
}

beforeEach(() => {
  jest.clearAllMocks();
  useMarksStore.setState(useMarksStore.getInitialState());
  useSearchStore.setState(useSearchStore.getInitialState());
});

describe('the native map', () => {
  it.each([true, false])(
    'is Google’s, but on iOS only with a key (key: %s)',
    async (hasIosMapsKey) => {
      Constants.expoConfig!.extra = { hasIosMapsKey };
      await showMap();
      const isGoogle = hasIosMapsKey || Platform.OS === 'android';
      expect(screen.getByTestId('map-surface').props.provider).toBe(
        isGoogle ? 'google' : undefined,
      );
    },
  );

  it('stops snapshotting a marker once it is laid out, and starts again when its look changes', async () => {
    await showMap();
    const [look] = (await findButton('£650 a month')).children;
    await fireEvent(look as TestInstance, 'layout');
    expect(await findButton('£650 a month')).toHaveProp(
      'tracksViewChanges',
      false,
    );
    await press('£650 a month');
    expect(await findButton('£650 a month')).toHaveProp(
      'tracksViewChanges',
      true,
    );
  });

  it('outlines the searched area and shows my place', async () => {
    useSearchStore.setState({
      myPlace: { label: 'The Infirmary', lat: 53.8, lng: -1.55 },
    });
    await showMap();
    expect(screen.getByTestId('map-outline').props.coordinates).toHaveLength(4);
    expect(screen.getByLabelText('My place: The Infirmary')).toBeOnTheScreen();
  });
});

describe('pins', () => {
  it('redraws only the pin that was saved', async () => {
    await showMap();
    await findButton('£480 a month');
    fakeMap.drawnMarkers = [];
    await act(() =>
      showMark({ adId: buildId(1), card: undefined, mark: 'saved' }),
    );
    expect(fakeMap.drawnMarkers).toEqual(['£650 a month, saved']);
  });

  it('opens ads at one point as a set, and hiding one leaves two, until undone', async () => {
    await showMap({
      points: [1, 2, 3].map((serial) => ({
        ...WEST,
        id: buildId(serial),
        rentPcm: serial * 300_00,
      })),
    });
    await press('3 ads from £300 a month');
    expect(screen.getByText('1 of 3 here')).toBeOnTheScreen();
    await press('Hide');
    expect(screen.getByText('1 of 2 here')).toBeOnTheScreen();
    await findButton('2 ads from £600 a month');
    await press('Undo');
    await findButton('3 ads from £300 a month');
  });

  it('zooms in on a cluster that can be parted', async () => {
    await showMap({ points: [WEST, { ...EAST, lng: -1.576 }] });
    await press('2 ads from £480 a month');
    await findButton('£650 a month');
    expect(screen.queryByLabelText('Close the card')).toBeNull();
  });

  it('pages through the list route where hundreds share a spot', async () => {
    await showMap({
      points: [{ ...WEST, id: undefined, count: 640 }],
      criteria: { type: 'room', bbox: [-1.5801, 53.8199, -1.5799, 53.8201] },
    });
    http
      .onGet('ads')
      .reply(200, { total: 640, ads: [buildAdCard()], nextCursor: null });
    http
      .onGet('ads/summary')
      .reply(200, { total: 640, histogram: { stepPence: 1, counts: [] } });
    await press('640 ads from £650 a month');
    await screen.findByText('1 of 640 here');
    const { params } = http.history.get.find(({ url }) => url === 'ads')!;
    expect(params).toMatchObject({ type: 'room', sort: 'price_asc' });
  });
});

describe('panning', () => {
  it('keeps a named area until asked, and then follows with the same filters', async () => {
    await showMap({ criteria: { ...LEEDS, rentMax: 700_00 } });
    await panEast();
    expect(readCriteria()).toEqual({ ...LEEDS, rentMax: 700_00 });
    await press('Search this area');
    const searched = readCriteria();
    expect(searched).toEqual({ bbox: expect.any(Array), rentMax: 700_00 });
    await panEast();
    expect(readCriteria().bbox![0]).toBeCloseTo(searched.bbox![0] + 0.01, 3);
    expect(screen.queryByText('Search this area')).toBeNull();
  });

  it('keeps the old pins while waiting, and drops a reply that a newer one overtook', async () => {
    await showMap();
    await findButton('£650 a month');
    const waiting: ((rentPcm: number) => void)[] = [];
    http.onGet('ads/map').reply(
      () =>
        new Promise((resolve) => {
          waiting.push((rentPcm) =>
            resolve([200, { total: 1, points: [{ ...WEST, rentPcm }] }]),
          );
        }),
    );
    for (const asked of [1, 2]) {
      await panEast();
      await waitFor(() => expect(waiting).toHaveLength(asked));
    }
    await findButton('£650 a month');
    await act(() => waiting[1]!(900_00));
    await findButton('£900 a month');
    await act(() => waiting[0]!(800_00));
    await expect(
      screen.findByText('£800', {}, { timeout: 100 }),
    ).rejects.toThrow();
  });

  it('recentres on a newly searched place', async () => {
    await showMap();
    await act(() =>
      useSearchStore.getState().setWhere({
        areas: [
          {
            label: 'Glasgow',
            bbox: [-4.25, 55.86, -4.25, 55.86],
            radiusMiles: 3,
          },
        ],
      }),
    );
    expect(fakeMap.region.latitude).toBeCloseTo(55.86, 2);
    expect(fakeMap.region.longitude).toBeCloseTo(-4.25, 2);
  });

  it('offers a retry after a failure', async () => {
    await showMap();
    http.onGet('ads/map').reply(503);
    await panEast();
    const retry = await findButton(/Try again/);
    http.onGet('ads/map').reply(200, { total: 1, points: [WEST] });
    await fireEvent.press(retry);
    await findButton('£650 a month');
  });
});

describe('Use my location', () => {
  it.each([
    ['undetermined', true],
    ['granted', true],
    ['denied', false],
    ['blocked', false],
  ] as const)(
    'when %s, is offered: %s, and opening never asks',
    async (permission, isOffered) => {
      await showMap({ permission });
      await findButton('£650 a month');
      expect(screen.queryByLabelText('Use my location') !== null).toBe(
        isOffered,
      );
      expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
    },
  );

  it('searches around the user', async () => {
    jest
      .mocked(Location.getCurrentPositionAsync)
      .mockResolvedValue(buildPosition({ lat: 51.45, lng: -2.59 }));
    await showMap({ answer: 'granted' });
    await press('Use my location');
    await screen.findByLabelText('Your location');
    expect(fakeMap.region.latitude).toBeCloseTo(51.45, 2);
    expect(readCriteria()).toEqual({ bbox: expect.any(Array) });
  });

  it('goes once refused, leaving the search alone', async () => {
    await showMap({ answer: 'denied' });
    await press('Use my location');
    await screen.findByText(/Location is off/);
    expect(screen.queryByLabelText('Use my location')).toBeNull();
    expect(readCriteria()).toEqual(LEEDS);
  });

  it('keeps the searched place when the user is abroad', async () => {
    jest
      .mocked(Location.getCurrentPositionAsync)
      .mockResolvedValue(buildPosition({ lat: 53.35, lng: -6.26 }));
    await showMap({ permission: 'granted' });
    await press('Use my location');
    await screen.findByText(/outside the UK/);
    expect(readCriteria()).toEqual(LEEDS);
    expect(fakeMap.region.longitude).toBeCloseTo(-1.55, 2);
  });
});
