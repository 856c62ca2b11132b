import '@shopify/flash-list/jestSetup';
import type { AdCard } from '@flatshare/contract';
import {
  fireEvent,
  screen,
  waitFor,
  within,
} from '@testing-library/react-native';
import * as cardContent from '../components/cards/card-content';
import { useRecentsStore } from '../stores/recents';
import { useSearchStore } from '../stores/search';
import { http } from '../testing/http';
import { renderWithApp } from '../testing/render-with-app';
import {
  buildAdCard,
  buildArea,
  resetSearchStores,
} from '../testing/search-builders';
import { SearchScreen } from './search';

jest.mock('../components/map/search-map', () => ({ SearchMap: () => null }));

const ads = [1, 2, 3].map((serial) => buildAdCard({ serial }));

function serve(found: AdCard[]): void {
  const total = found.length;
  http.onGet('ads').reply(200, { total, ads: found, nextCursor: null });
  http
    .onGet('ads/summary')
    .reply(200, { total, histogram: { stepPence: 25_00, counts: [] } });
  http.onGet('saved-searches').reply(200, { searches: [] });
}

function getLastListQuery(): unknown {
  return http.history.get.findLast(({ url }) => url === 'ads')?.params;
}

async function pressOnSecondCard(name: string): Promise<void> {
  const cards = await screen.findAllByTestId('ad-card');
  await fireEvent.press(within(cards[1]!).getByRole('button', { name }));
}

beforeEach(resetSearchStores);
afterEach(() => jest.restoreAllMocks());

it('opens the search in a link, and records only that one as recent', async () => {
  serve(ads);
  useSearchStore
    .getState()
    .setCriteria({ areas: [buildArea({ label: 'York' })] });
  const params = {
    areas: JSON.stringify([buildArea()]),
    rentMax: '70000',
    sort: 'price_asc',
  };
  await renderWithApp(SearchScreen, { params });

  expect(await screen.findByText('3 ads')).toBeOnTheScreen();
  expect(screen.getByText('Headingley, Leeds')).toBeOnTheScreen();
  expect(getLastListQuery()).toEqual(params);
  expect(useRecentsStore.getState().searches).toEqual([
    { criteria: { areas: [buildArea()], rentMax: 700_00 }, sort: 'price_asc' },
  ]);
});

it('falls back to newest when a link sorts by a place that this phone has not pinned', async () => {
  serve(ads);
  await renderWithApp(SearchScreen, { params: { sort: 'distance' } });

  await screen.findByText('3 ads');
  expect(getLastListQuery()).toEqual({ sort: 'newest' });
});

it('takes a removed chip out of the search and the route', async () => {
  serve(ads);
  const { getRoute } = await renderWithApp(SearchScreen, {
    params: { rentMax: '70000', noPets: 'true' },
  });
  await fireEvent.press(
    await screen.findByRole('button', { name: 'Remove Up to £700 pcm' }),
  );

  await waitFor(() =>
    expect(getLastListQuery()).toEqual({ noPets: 'true', sort: 'newest' }),
  );
  expect(getRoute()?.params).toEqual({
    noPets: 'true',
    sort: 'newest',
    view: 'list',
  });
});

it('redraws one heart, and no card, when an ad is saved', async () => {
  serve(ads);
  http.onPut().reply(204);
  const drawCard = jest.spyOn(cardContent, 'getFacts');
  await renderWithApp(SearchScreen);
  await screen.findAllByTestId('ad-card');
  expect(drawCard).toHaveBeenCalled();
  drawCard.mockClear();

  await pressOnSecondCard('Save');
  await waitFor(() => expect(http.history.put).toHaveLength(1));

  expect(
    screen.getAllByRole('button', { name: 'Remove from saved' }),
  ).toHaveLength(1);
  expect(drawCard).not.toHaveBeenCalled();
});

it('drops a hidden ad from the list and the total at once, and brings both back on a refusal', async () => {
  serve(ads);
  const refusal = Promise.withResolvers<[number]>();
  http.onPut().reply(() => refusal.promise);
  await renderWithApp(SearchScreen);
  await screen.findByText('3 ads');

  await pressOnSecondCard('Hide');
  expect(screen.getByText('2 ads')).toBeOnTheScreen();
  expect(screen.queryByText('Room number 2')).toBeNull();

  refusal.resolve([500]);
  expect(await screen.findByText('Room number 2')).toBeOnTheScreen();
  expect(screen.getByText('3 ads')).toBeOnTheScreen();
  expect(
    screen.getByText("We couldn't hide that ad. Try again."),
  ).toBeOnTheScreen();
});

it('offers a retry, and not an empty list, when the search fails', async () => {
  http.onGet('ads').replyOnce(500);
  serve(ads);
  await renderWithApp(SearchScreen);
  const retry = await screen.findByRole('button', { name: 'Try again' });
  expect(screen.queryByText('Nothing matches yet')).toBeNull();

  await fireEvent.press(retry);
  expect(await screen.findAllByTestId('ad-card')).toHaveLength(3);
});
