import type { SavedSearch } from '@flatshare/contract';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { recordView } from '../stores/recents';
import { useSearchStore } from '../stores/search';
import { buildId } from '../testing/account-builders';
import { http, setOffline } from '../testing/http';
import { renderWithApp } from '../testing/render-with-app';
import {
  buildAdCard,
  buildArea,
  resetSearchStores,
} from '../testing/search-builders';
import { HomeScreen } from './home';

const saved: SavedSearch = {
  id: buildId(1),
  placeLabel: 'Headingley, Leeds',
  criteria: { areas: [buildArea()], type: 'room' },
  notify: true,
  lastLookedAt: '2027-01-04T10:00:00.000Z',
  newCount: 3,
};

beforeEach(resetSearchStores);

it.each([
  ['seeker', ['Room wanted', 'Post an ad']],
  ['advertiser', ['Rooms wanted', 'Post an ad']],
] as const)(
  'starts empty, with the actions of a new %s',
  async (role, actions) => {
    http.onGet('saved-searches').reply(200, { searches: [] });
    await renderWithApp(HomeScreen, { profile: { role } });

    expect(
      await screen.findByText('Start by searching an area.'),
    ).toBeOnTheScreen();
    const offered = screen.getAllByText(/^(Post an ad|Rooms? wanted)$/);
    expect(offered.map(({ props }) => props.children)).toEqual(actions);
  },
);

it('opens a saved search with what is new since the last look', async () => {
  http.onGet('saved-searches').reply(200, { searches: [saved] });
  http.onPatch().reply(200, saved);
  const { getRoute } = await renderWithApp(HomeScreen);
  await fireEvent.press(await screen.findByText('3 new'));

  expect(getRoute()?.name).toBe('Search');
  expect(useSearchStore.getState()).toMatchObject({
    criteria: saved.criteria,
    newSince: saved.lastLookedAt,
  });
  await waitFor(() =>
    expect(http.history.patch[0]?.data).toBe('{"looked":true}'),
  );
});

it('puts the notify switch back when the change is refused', async () => {
  const refusal = Promise.withResolvers<[number]>();
  http.onGet('saved-searches').reply(200, { searches: [saved] });
  http.onPatch().reply(() => refusal.promise);
  await renderWithApp(HomeScreen);
  await fireEvent.press(await screen.findByRole('switch'));
  await waitFor(() => expect(screen.getByRole('switch')).not.toBeChecked());

  refusal.resolve([500]);
  await waitFor(() => expect(screen.getByRole('switch')).toBeChecked());
});

it('shows recently viewed ads offline', async () => {
  recordView(buildAdCard());
  setOffline(true);
  await renderWithApp(HomeScreen);

  expect(screen.getByText('Double room · Headingley')).toBeOnTheScreen();
});
