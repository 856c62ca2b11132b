import type { Ad } from '@flatshare/contract';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { discardKeptPhoto } from '../device/photo-files';
import {
  editDraft,
  editDraftForm,
  eraseDraftsOf,
  listDraftsOf,
  putDraft,
  startDraftFromAd,
  useDraftActivityStore,
  useDraftsStore,
} from '../stores/drafts';
import { endSession } from '../stores/session';
import { buildId, buildProfile } from '../testing/account-builders';
import { type AdServer, startAdServer } from '../testing/ad-server';
import {
  buildDraft,
  buildOwnAd,
  buildPhoto,
  DRAFT_ID,
  OWNER_ID,
} from '../testing/draft-builders';
import { setOffline } from '../testing/http';
import {
  type Draft,
  type DraftPhoto,
  needsSync,
  rebaseDraft,
  withPhotoAt,
} from '../utils/draft';
import {
  commitDraft,
  deleteAdAndDraft,
  restartDraft,
  startDraftSync,
  SYNC_DELAY_MS,
  SYNC_RETRY_MS,
  syncDraft,
} from './draft-sync';
import { setCachedProfile } from './profile';

jest.mock('../device/photo-files', () => ({
  keepPhoto: jest.fn(),
  findKeptPhoto: async (id: string) => `file:///${id}.jpg`,
  discardKeptPhoto: jest.fn(),
  toPhotoForm: async () => new FormData(),
}));

const NEW_TITLE = 'Written on this phone';

function onPhone(...ids: string[]): DraftPhoto[] {
  return ids.map((id) => ({ id, isOnPhone: true, uploaded: null }));
}

function getDraft(): Draft {
  const [draft] = listDraftsOf(OWNER_ID);
  if (!draft) throw new Error('The draft is gone.');
  return draft;
}

function listServerPhotos(server: AdServer): string[] | undefined {
  return server.ads.get(DRAFT_ID)?.photos.map(({ id }) => id);
}

function openStoredAd(overrides: Partial<Ad> = {}): AdServer {
  const ad = buildOwnAd({ photos: [buildPhoto('old')], ...overrides });
  startDraftFromAd({ ad, ownerId: OWNER_ID });
  return startAdServer([ad]);
}

function loseAnswerTo(server: AdServer, lost: string): void {
  server.afterRequest = (request) => {
    if (request !== lost) return;
    server.afterRequest = () => undefined;
    throw new Error('Network Error');
  };
}

beforeEach(() => {
  jest.clearAllMocks();
  useDraftsStore.setState({ drafts: [] });
  useDraftActivityStore.setState({ syncs: {}, uploads: {} });
  setCachedProfile(buildProfile({ id: OWNER_ID }));
});

describe('syncing a draft', () => {
  it('checks the postcode, and sends only what is valid', async () => {
    const server = startAdServer();
    putDraft(
      buildDraft({
        form: { postcode: 'ls61an', rent: '65o' },
        photos: onPhone('a', 'b'),
      }),
    );
    expect(await syncDraft(DRAFT_ID)).toBe('done');
    expect(server.ads.get(DRAFT_ID)).toMatchObject({
      postcode: 'LS6 1AN',
      rent: null,
    });
    expect(listServerPhotos(server)).toEqual(['a', 'b']);
    expect(getDraft().form.rent).toBe('65o');
    expect(needsSync(getDraft())).toBe(false);
  });

  it.each(['post ad', 'post photos'])(
    'makes no duplicate or conflict when the answer to "%s" is lost',
    async (lost) => {
      const server = startAdServer();
      loseAnswerTo(server, lost);
      putDraft(buildDraft({ photos: onPhone('a') }));
      expect(await syncDraft(DRAFT_ID)).toMatchObject({ isTemporary: true });

      editDraftForm(DRAFT_ID, { title: NEW_TITLE });
      expect(await syncDraft(DRAFT_ID)).toBe('done');
      expect([...server.ads.values()]).toMatchObject([{ title: NEW_TITLE }]);
      expect(listServerPhotos(server)).toEqual(['a']);
    },
  );

  it('keeps what was typed while a request was in flight', async () => {
    const server = startAdServer();
    server.afterRequest = () => editDraftForm(DRAFT_ID, { title: NEW_TITLE });
    putDraft(buildDraft());
    await syncDraft(DRAFT_ID);
    expect(getDraft().form.title).toBe(NEW_TITLE);
    expect(server.ads.get(DRAFT_ID)?.title).toBe(NEW_TITLE);
  });

  it('uploads the other photos when one is refused, and will not publish', async () => {
    const server = startAdServer();
    server.refusePhoto = (id) =>
      id === 'a'
        ? [415, { code: 'bad_photo', message: 'Not a photo.' }]
        : undefined;
    putDraft(buildDraft({ photos: onPhone('a', 'b') }));
    expect(await commitDraft(DRAFT_ID)).toMatchObject({ isTemporary: false });
    expect(listServerPhotos(server)).toEqual(['b']);
    expect(server.ads.get(DRAFT_ID)?.status).toBe('draft');
    expect(useDraftActivityStore.getState().uploads.a).toMatchObject({
      failure: { message: 'Not a photo.' },
    });
  });

  it('sends a new cover', async () => {
    const server = openStoredAd({ photos: ['a', 'b'].map(buildPhoto) });
    editDraft(DRAFT_ID, (draft) =>
      withPhotoAt({ draft, photoId: 'b', position: 0 }),
    );
    await syncDraft(DRAFT_ID);
    expect(listServerPhotos(server)).toEqual(['b', 'a']);
  });

  it('leaves no ad behind when deleted during its first sync', async () => {
    const server = startAdServer();
    putDraft(buildDraft());
    await Promise.all([
      syncDraft(DRAFT_ID),
      deleteAdAndDraft(DRAFT_ID),
      syncDraft(DRAFT_ID),
    ]);
    expect(server.ads.size).toBe(0);
    expect(listDraftsOf(OWNER_ID)).toEqual([]);
  });
});

describe('a stale copy', () => {
  const theirs = buildOwnAd({ version: 2, title: 'Written on another phone' });

  it('overwrites nothing until the owner chooses it', async () => {
    const server = openStoredAd();
    server.ads.set(DRAFT_ID, theirs);
    editDraftForm(DRAFT_ID, { title: NEW_TITLE });
    expect(await syncDraft(DRAFT_ID)).toBe('stopped');
    expect(server.writes).toEqual([]);

    editDraft(DRAFT_ID, (draft) =>
      rebaseDraft({ draft, ad: theirs, keep: 'mine' }),
    );
    await syncDraft(DRAFT_ID);
    expect(server.ads.get(DRAFT_ID)?.title).toBe(NEW_TITLE);
  });

  it('is held when the other edit lands between its read and its write', async () => {
    const server = openStoredAd();
    server.afterRequest = () => server.ads.set(DRAFT_ID, theirs);
    editDraftForm(DRAFT_ID, { title: NEW_TITLE });
    expect(await syncDraft(DRAFT_ID)).toBe('stopped');
    expect(getDraft().hold).toMatchObject({ kind: 'conflict' });
  });

  it('can start again after its ad was deleted elsewhere', async () => {
    const server = openStoredAd();
    server.ads.clear();
    editDraftForm(DRAFT_ID, { title: NEW_TITLE });
    await syncDraft(DRAFT_ID);
    expect(getDraft().hold).toEqual({ kind: 'gone' });

    const id = await restartDraft(getDraft());
    await syncDraft(id);
    expect([...server.ads.values()]).toMatchObject([{ id, title: NEW_TITLE }]);
  });

  it('sends nothing once its ad was published elsewhere', async () => {
    const server = openStoredAd();
    server.ads.set(DRAFT_ID, buildOwnAd({ status: 'live' }));
    editDraftForm(DRAFT_ID, { title: NEW_TITLE });
    await syncDraft(DRAFT_ID);
    expect(server.writes).toEqual([]);
  });
});

describe('publishing and saving', () => {
  it('publishes once on a double tap, then frees the photo files', async () => {
    const server = startAdServer();
    putDraft(buildDraft({ photos: onPhone('a') }));
    expect(
      await Promise.all([commitDraft(DRAFT_ID), commitDraft(DRAFT_ID)]),
    ).toEqual(['done', 'done']);
    expect(server.writes).toEqual(['post ad', 'post photos', 'put status']);
    expect(listDraftsOf(OWNER_ID)).toEqual([]);
    expect(discardKeptPhoto).toHaveBeenCalledWith('a');
  });

  it('stops at a postcode that turns out not to exist', async () => {
    const server = startAdServer();
    putDraft(
      buildDraft({ form: { postcode: 'ZZ9 9ZZ' }, photos: onPhone('a') }),
    );
    expect(await commitDraft(DRAFT_ID)).toBe('stopped');
    expect(server.writes).toEqual([]);
    expect(getDraft().lookup).toEqual({ typed: 'ZZ9 9ZZ', location: null });
  });

  it("keeps a live ad's edits private until they are saved", async () => {
    const server = openStoredAd({ status: 'live' });
    editDraftForm(DRAFT_ID, { title: NEW_TITLE });
    await syncDraft(DRAFT_ID);
    expect(server.writes).toEqual([]);
    await commitDraft(DRAFT_ID);
    expect(server.writes).toEqual(['patch ad']);
  });

  it.each([1, 12])('replaces all %i photos of a live ad', async (count) => {
    const oldIds = Array.from({ length: count }, (_, index) => `old${index}`);
    const newIds = oldIds.map((id) => id.replace('old', 'new'));
    const server = openStoredAd({
      status: 'live',
      photos: oldIds.map(buildPhoto),
    });
    editDraft(DRAFT_ID, (draft) => ({
      ...draft,
      photos: onPhone(...newIds),
      removedPhotoIds: oldIds,
    }));
    expect(await commitDraft(DRAFT_ID)).toBe('done');
    expect(listServerPhotos(server)).toEqual(newIds);
  });
});

describe('syncing in the background', () => {
  let stop: () => void;

  beforeEach(() => {
    jest.useFakeTimers();
    stop = startDraftSync(OWNER_ID);
  });

  afterEach(() => {
    stop();
    jest.useRealTimers();
  });

  it('waits while offline, syncs on reconnecting and then rests', async () => {
    const server = startAdServer();
    setOffline(true);
    putDraft(buildDraft());
    await jest.advanceTimersByTimeAsync(SYNC_RETRY_MS);
    expect(server.writes).toEqual([]);
    setOffline(false);
    await jest.advanceTimersByTimeAsync(SYNC_RETRY_MS * 3);
    expect(server.writes).toEqual(['post ad']);
  });

  it('tries again after a passing fault, but not at once', async () => {
    const server = startAdServer();
    server.refusePhoto = () => [503];
    putDraft(buildDraft({ photos: onPhone('a') }));
    await jest.advanceTimersByTimeAsync(SYNC_DELAY_MS * 5);
    expect(server.writes).toEqual(['post ad', 'post photos']);
    server.refusePhoto = () => undefined;
    await jest.advanceTimersByTimeAsync(SYNC_RETRY_MS);
    expect(listServerPhotos(server)).toEqual(['a']);
  });
});

describe('drafts on the phone', () => {
  it('survive a restart, half-typed text and photos included', async () => {
    const draft = buildDraft({ form: { rent: '65o' }, photos: onPhone('a') });
    putDraft(draft);
    const written = await AsyncStorage.getItem('drafts');
    useDraftsStore.setState({ drafts: [] });
    await AsyncStorage.setItem('drafts', written ?? '');
    await useDraftsStore.persist.rehydrate();
    expect(getDraft()).toEqual(draft);
  });

  it('outlive a sign-out only where the server lacks them', async () => {
    startDraftFromAd({ ad: buildOwnAd({ id: buildId(7) }), ownerId: OWNER_ID });
    putDraft(buildDraft({ photos: onPhone('a') }));
    await endSession();
    expect(listDraftsOf(OWNER_ID)).toMatchObject([{ id: DRAFT_ID }]);
    expect(discardKeptPhoto).not.toHaveBeenCalled();
  });

  it('are never shown to or sent as another account, even in mid-sync', async () => {
    const server = startAdServer();
    const stranger = buildProfile({ id: buildId(9) });
    server.afterRequest = () => setCachedProfile(stranger);
    putDraft(buildDraft({ photos: onPhone('a') }));
    expect(await syncDraft(DRAFT_ID)).toBe('stopped');
    expect(server.writes).toEqual(['post ad']);
    expect(listDraftsOf(stranger.id)).toEqual([]);
  });

  it('are erased with their photos on request', () => {
    putDraft(buildDraft({ photos: onPhone('a') }));
    eraseDraftsOf(OWNER_ID);
    expect(useDraftsStore.getState().drafts).toEqual([]);
    expect(discardKeptPhoto).toHaveBeenCalledWith('a');
  });
});
