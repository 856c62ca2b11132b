import type { AdDetail, Profile } from '@flatshare/contract';
import { fireEvent, screen } from '@testing-library/react-native';
import { adKeys } from '../fetch/ads';
import { queryClient } from '../fetch/query-client';
import { useRecentsStore } from '../stores/recents';
import { buildId, buildProfile } from '../testing/account-builders';
import { buildOwnAd, buildPhoto, DRAFT_ID } from '../testing/draft-builders';
import { http, setOffline } from '../testing/http';
import { renderWithApp } from '../testing/render-with-app';
import { AdScreen } from './ad';

jest.mock('../components/map/area-map', () => ({ AreaMap: () => null }));

const params = { adId: DRAFT_ID };
const EARLY = { earlyAccessUntil: '2099-01-01T00:00:00.000Z' };

function buildDetail(overrides: Partial<AdDetail> = {}): AdDetail {
  return {
    ...buildOwnAd({
      status: 'live',
      publishedAt: '2027-01-01T12:00:00.000Z',
      photos: [buildPhoto(buildId(2))],
    }),
    isOwn: false,
    advertiser: buildProfile(),
    stations: [],
    otherRooms: [],
    note: '',
    conversationId: null,
    ...overrides,
  };
}

async function openAd(
  overrides: Partial<AdDetail>,
  profile?: Partial<Profile>,
): ReturnType<typeof renderWithApp> {
  http.onGet(`ads/${DRAFT_ID}`).reply(200, buildDetail(overrides));
  const app = await renderWithApp(AdScreen, { params, profile });
  await screen.findByText('The people');
  return app;
}

describe('the ad screen', () => {
  it('adds up the cost to move in, and records the view', async () => {
    await openAd({ deposit: 700_00 });
    expect(screen.getByText('£1,350')).toBeOnTheScreen();
    expect(useRecentsStore.getState().ads).toMatchObject([{ id: DRAFT_ID }]);
  });

  it.each([
    ['free', EARLY, 'Upgrade'],
    ['premium', EARLY, 'Thread'],
    ['free', { earlyAccessUntil: '2020-01-01T00:00:00.000Z' }, 'Thread'],
  ] as const)('takes a %s user with %j to %s', async (plan, ad, route) => {
    const { getRoute } = await openAd(ad, { plan });
    await fireEvent.press(screen.getByRole('button', { name: 'Message' }));
    expect(getRoute()?.name).toBe(route);
  });

  it('closes a let ad to new contact', async () => {
    await openAd({ status: 'let' });
    expect(
      screen.getByRole('button', { name: 'Closed to contact' }),
    ).toBeDisabled();
  });

  it('opens an existing conversation whatever the status', async () => {
    const conversationId = buildId(3);
    const { getRoute } = await openAd({
      ...EARLY,
      status: 'paused',
      conversationId,
    });
    await fireEvent.press(
      screen.getByRole('button', { name: 'Open conversation' }),
    );
    expect(getRoute()).toMatchObject({
      name: 'Thread',
      params: { conversationId },
    });
  });

  it.each([
    ['agent', 'Preferred shortest stay'],
    ['live_in_owner', 'Shortest stay'],
  ] as const)(
    "labels an English %s's stay as %s",
    async (advertiserType, label) => {
      await openAd({ advertiserType });
      expect(screen.getByText(label)).toBeOnTheScreen();
    },
  );

  it('shows the kept copy offline, with Message disabled', async () => {
    queryClient.setQueryData([...adKeys.details, DRAFT_ID], buildDetail());
    setOffline(true);
    await renderWithApp(AdScreen, { params });
    expect(screen.getByRole('button', { name: 'Message' })).toBeDisabled();
  });

  it('drops the kept copy of an ad that was taken down', async () => {
    queryClient.setQueryData([...adKeys.details, DRAFT_ID], buildDetail());
    await renderWithApp(AdScreen, { params });
    expect(
      await screen.findByText('This ad is no longer here'),
    ).toBeOnTheScreen();
  });
});
