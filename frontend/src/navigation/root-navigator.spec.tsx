import { act, render, screen, waitFor } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import { Linking } from 'react-native';
import { AppFrame } from '../components/app-frame';
import { watchLinks } from '../device/opening-link';
import { beginSession, endSession } from '../stores/session';
import { buildId, buildProfile } from '../testing/account-builders';
import { http } from '../testing/http';
import { RootNavigator } from './root-navigator';
import { navigationRef } from './use-background-work';

jest.mock('react-native-maps', () => ({}));

watchLinks();
const openLink = jest.mocked(Linking.addEventListener).mock.calls[0]?.[1];

async function launchSignedOut(): Promise<void> {
  await endSession();
  http.onGet('profile').reply(200, buildProfile());
  await render(
    <AppFrame>
      <RootNavigator />
    </AppFrame>,
  );
  await screen.findByLabelText('E-mail address');
}

async function signInAndExpect(route: object): Promise<void> {
  await act(() => beginSession('token'));
  await waitFor(
    () =>
      expect(
        navigationRef.isReady() && navigationRef.getCurrentRoute(),
      ).toMatchObject(route),
    { timeout: 10_000 },
  );
}

it('loads the saved ads on signing in, so that they are there offline', async () => {
  await launchSignedOut();
  await signInAndExpect({ name: 'Home' });
  expect(http.history.get.map(({ url }) => url)).toEqual(
    expect.arrayContaining(['marks', 'marks/ads']),
  );
});

it('opens a link that came while signed out once signed in, and only that once', async () => {
  await launchSignedOut();
  openLink?.({ url: `flatshare://ads/${buildId(1)}` });
  await signInAndExpect({ name: 'Ad', params: { adId: buildId(1) } });
  expect(navigationRef.canGoBack()).toBe(true);
  await act(endSession);
  http.onGet('profile').reply(200, buildProfile());
  await signInAndExpect({ name: 'Home' });
});

it.each([
  ['conversation', { name: 'Thread', params: { conversationId: buildId(2) } }],
  ['own_ad', { name: 'MyAds' }],
])('opens the screen of a tapped %s notification', async (kind, route) => {
  await launchSignedOut();
  jest.mocked(Notifications.getLastNotificationResponse).mockReturnValueOnce({
    notification: { request: { content: { data: { kind, id: buildId(2) } } } },
  } as unknown as Notifications.NotificationResponse);
  await signInAndExpect(route);
});
