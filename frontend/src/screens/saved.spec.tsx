import '@shopify/flash-list/jestSetup';
import { fireEvent, screen } from '@testing-library/react-native';
import { useMarksStore } from '../stores/marks';
import { buildId } from '../testing/account-builders';
import { http, setOffline } from '../testing/http';
import { renderWithApp } from '../testing/render-with-app';
import { buildAdCard, resetSearchStores } from '../testing/search-builders';
import { SavedScreen } from './saved';

const ad = buildAdCard();

beforeEach(resetSearchStores);

it('labels a let ad, shows its note, and lets a removed one be cleared', async () => {
  const goneId = buildId(2);
  useMarksStore.setState({
    marks: { [ad.id]: 'saved', [goneId]: 'saved' },
    latestCards: [buildAdCard({ serial: 2 })],
  });
  http.onGet('marks/ads').reply(200, {
    items: [
      { adId: ad.id, ad: { ...ad, status: 'let' }, note: 'Viewing on Friday' },
      { adId: goneId, ad: null, note: '' },
    ],
    nextCursor: null,
  });
  http.onPut(`ads/${goneId}/mark`).reply(204);
  await renderWithApp(SavedScreen);

  expect(await screen.findByText('Viewing on Friday')).toBeOnTheScreen();
  expect(screen.getByText('Let')).toBeOnTheScreen();
  expect(screen.queryByText('Room number 2')).toBeNull();

  await fireEvent.press(screen.getByRole('button', { name: 'Remove' }));
  expect(screen.queryByText('This ad is no longer available.')).toBeNull();
});

it('shows kept ads offline, with their controls disabled', async () => {
  useMarksStore.setState({
    marks: { [ad.id]: 'saved' },
    offlineSaved: [{ adId: ad.id, ad, note: '' }],
  });
  setOffline(true);
  await renderWithApp(SavedScreen);

  expect(await screen.findByText(ad.title)).toBeOnTheScreen();
  expect(
    screen.getByRole('button', { name: 'Remove from saved' }),
  ).toBeDisabled();
});

it('unhides an ad without saving it', async () => {
  useMarksStore.setState({ marks: { [ad.id]: 'hidden' } });
  http
    .onGet('marks/ads')
    .reply(200, { items: [{ adId: ad.id, ad, note: '' }], nextCursor: null });
  http.onPut().reply(204);
  await renderWithApp(SavedScreen, { params: { tab: 'hidden' } });
  await fireEvent.press(await screen.findByRole('button', { name: 'Unhide' }));

  expect(await screen.findByText('No hidden ads')).toBeOnTheScreen();
  expect(useMarksStore.getState().marks).toEqual({});
});
