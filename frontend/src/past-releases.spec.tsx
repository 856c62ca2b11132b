import {
  adCardSchema,
  adDetailSchema,
  adFieldsSchema,
  criteriaSchema,
  markedAdSchema,
  myAdSchema,
  outgoingMessageSchema,
  profileSchema,
  savedSearchSchema,
} from '@flatshare/contract';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { billing } from './device/billing';
import { adKeys } from './fetch/ads';
import { getCachedProfile } from './fetch/profile';
import { queryClient, restoreKeptQueries } from './fetch/query-client';
import { savedSearchKeys } from './fetch/saved-searches';
import { AdScreen } from './screens/ad';
import { AdEditorScreen } from './screens/ad-editor';
import { HomeScreen } from './screens/home';
import { MyAdsScreen } from './screens/my-ads';
import { SavedScreen } from './screens/saved';
import { useDraftsStore } from './stores/drafts';
import { useMarksStore } from './stores/marks';
import { useOutboxStore } from './stores/outbox';
import { useRecentsStore } from './stores/recents';
import { useSearchStore } from './stores/search';
import { setOffline } from './testing/http';
import release010 from './testing/releases/0.1.0.json';
import { renderWithApp } from './testing/render-with-app';
import { createBlankDraft } from './utils/draft';

jest.mock('./components/map/area-map', () => ({ AreaMap: () => null }));

const RELEASES = { '0.1.0': release010 };
const STORES = {
  drafts: useDraftsStore,
  marks: useMarksStore,
  outbox: useOutboxStore,
  recents: useRecentsStore,
  search: useSearchStore,
};

function expectAllToFit(
  items: unknown[] | undefined,
  schema: { parse(item: unknown): unknown },
): void {
  expect(items?.length).toBeGreaterThan(0);
  for (const item of items ?? []) schema.parse(item);
}

describe.each(Object.entries(RELEASES))(
  'what release %s stored',
  (_, stored) => {
    const savedAd = stored.marks.state.offlineSaved[0]!.ad;
    const draft = stored.drafts.state.drafts[0]!;

    function open(
      subject: Parameters<typeof renderWithApp>[0],
      params?: object,
    ) {
      return renderWithApp(subject, { params, profile: getCachedProfile() });
    }

    beforeEach(async () => {
      setOffline(true);
      for (const [key, value] of Object.entries(stored))
        await AsyncStorage.setItem(key, JSON.stringify(value));
      for (const store of Object.values(STORES))
        await store.persist.rehydrate();
      await restoreKeptQueries();
    });

    it('comes back whole', async () => {
      for (const name of Object.keys(STORES) as (keyof typeof STORES)[])
        expect(STORES[name].getState()).toMatchObject(stored[name].state);
      for (const query of stored['offline-queries'].clientState.queries)
        expect(queryClient.getQueryData(query.queryKey)).toEqual(
          query.state.data,
        );
      expect(await billing.restore()).toEqual(stored['test-store-receipts']);
    });

    it("has every field that today's code expects", () => {
      const { latestCards, offlineSaved } = useMarksStore.getState();
      const { ads, searches } = useRecentsStore.getState();
      const details = queryClient.getQueriesData({ queryKey: adKeys.details });
      expectAllToFit([...latestCards, ...ads], adCardSchema);
      expectAllToFit(offlineSaved, markedAdSchema);
      expectAllToFit(
        searches.map(({ criteria }) => criteria),
        criteriaSchema,
      );
      expectAllToFit(useOutboxStore.getState().messages, outgoingMessageSchema);
      expectAllToFit([getCachedProfile()], profileSchema);
      expectAllToFit(
        details.map(([, ad]) => ad),
        adDetailSchema,
      );
      expectAllToFit(queryClient.getQueryData(adKeys.mine), myAdSchema);
      expectAllToFit(
        queryClient.getQueryData(savedSearchKeys.all),
        savedSearchSchema,
      );

      const { drafts } = useDraftsStore.getState();
      const blank = createBlankDraft({ id: '', ownerId: '', now: 0 });
      expectAllToFit(
        drafts.map(({ server }) => server?.fields),
        adFieldsSchema,
      );
      for (const one of drafts) {
        expect(Object.keys(one).sort()).toEqual(Object.keys(blank).sort());
        expect(Object.keys(one.form).sort()).toEqual(
          Object.keys(blank.form).sort(),
        );
      }
    });

    it.each([
      ['Home', HomeScreen, undefined, /Hyde Park/],
      ['Saved', SavedScreen, undefined, savedAd.title],
      ['an ad', AdScreen, { adId: savedAd.id }, savedAd.title],
      ['My ads', MyAdsScreen, undefined, draft.form.title],
    ])('shows on %s, offline', async (_name, subject, params, text) => {
      await open(subject, params);
      expect(await screen.findAllByText(text)).not.toEqual([]);
    });

    it('opens its draft where the owner left it', async () => {
      await open(AdEditorScreen, { adId: draft.id });
      expect(
        await screen.findByDisplayValue(draft.form.title),
      ).toBeOnTheScreen();
    });
  },
);
