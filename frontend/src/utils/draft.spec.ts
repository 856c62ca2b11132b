import type { Ad } from '@flatshare/contract';
import {
  buildOwnAd,
  buildPhoto,
  DRAFT_ID,
  OWNER_ID,
  ROOM_FIELDS,
} from '../testing/draft-builders';
import type { AdForm } from './ad-form';
import {
  createBlankDraft,
  createDraftFromAd,
  type Draft,
  hasWorkOnlyOnPhone,
  needsSync,
  reconcileDraft,
  withoutPhoto,
  withPhotoAt,
} from './draft';

const MY_TITLE = 'Written on this phone';
const THEIR_TITLE = 'Written on another phone';

function withPhotos(...ids: string[]): Ad {
  return buildOwnAd({ photos: ids.map(buildPhoto) });
}

function open(form: Partial<AdForm> = {}, ad = withPhotos('a', 'b')): Draft {
  const draft = createDraftFromAd({ ad, ownerId: OWNER_ID, now: 0 });
  return { ...draft, form: { ...draft.form, ...form } };
}

function listPhotoIds(draft: Draft): string[] {
  return draft.photos.map((photo) => photo.id);
}

describe('what a draft has to sync', () => {
  it('is nothing for a blank draft or an untouched copy', () => {
    expect(
      needsSync(createBlankDraft({ id: DRAFT_ID, ownerId: OWNER_ID, now: 0 })),
    ).toBe(false);
    expect(needsSync(open())).toBe(false);
  });

  it('is a changed answer, an unchecked postcode or a new order of photos', () => {
    expect(needsSync(open({ title: MY_TITLE }))).toBe(true);
    expect(needsSync(open({ postcode: 'G12 8QQ' }))).toBe(true);
    expect(
      needsSync(withPhotoAt({ draft: open(), photoId: 'b', position: 0 })),
    ).toBe(true);
  });

  it('excludes half-typed text, which is still work to keep', () => {
    const draft = open({ title: 'Brig' }, buildOwnAd({ title: null }));
    expect(needsSync(draft)).toBe(false);
    expect(hasWorkOnlyOnPhone(draft)).toBe(true);
  });
});

describe("taking in the server's copy", () => {
  const editedElsewhere = buildOwnAd({ version: 2, title: THEIR_TITLE });

  it('adopts an edit from elsewhere when nothing changed here', () => {
    const draft = reconcileDraft({ draft: open(), ad: editedElsewhere });
    expect(draft).toMatchObject({ hold: null, form: { title: THEIR_TITLE } });
  });

  it('holds the draft when both sides changed', () => {
    const draft = reconcileDraft({
      draft: open({ title: MY_TITLE }),
      ad: editedElsewhere,
    });
    expect(draft).toMatchObject({
      hold: { kind: 'conflict' },
      form: { title: MY_TITLE },
      server: { version: 1 },
    });
  });

  it('sees no conflict in a new version with the same answers', () => {
    const ad = buildOwnAd({ version: 2, status: 'paused' });
    expect(
      reconcileDraft({ draft: open({ title: MY_TITLE }), ad }),
    ).toMatchObject({
      hold: null,
      form: { title: MY_TITLE },
      server: { version: 2, status: 'paused' },
    });
  });

  it('recognises its own unanswered write', () => {
    const unansweredFields = { ...ROOM_FIELDS, title: THEIR_TITLE };
    const draft = { ...open({ title: MY_TITLE }), unansweredFields };
    expect(reconcileDraft({ draft, ad: editedElsewhere })).toMatchObject({
      hold: null,
      form: { title: MY_TITLE },
    });
  });

  it('follows photos added, deleted and reordered elsewhere', () => {
    const draft = open({}, withPhotos('a', 'b', 'c'));
    const merged = reconcileDraft({ draft, ad: withPhotos('d', 'c', 'a') });
    expect(listPhotoIds(merged)).toEqual(['d', 'c', 'a']);
  });

  it('keeps an order and a deletion made here', () => {
    const moved = withPhotoAt({
      draft: open({}, withPhotos('a', 'b', 'c')),
      photoId: 'c',
      position: 0,
    });
    const draft = withoutPhoto({ draft: moved, photoId: 'b' });
    const merged = reconcileDraft({
      draft,
      ad: withPhotos('a', 'b', 'c', 'd'),
    });
    expect(listPhotoIds(merged)).toEqual(['c', 'a', 'd']);
    expect(merged.removedPhotoIds).toEqual(['b']);
  });
});
