import type { MyAd } from '@flatshare/contract';
import { addHours } from 'date-fns';
import { buildId } from '../../testing/account-builders';
import { buildDraft, buildOwnAd, OWNER_ID } from '../../testing/draft-builders';
import { createBlankDraft, createDraftFromAd } from '../../utils/draft';
import { getDaysUntilPause, listActions, listOwnAds } from './own-ads';

const NOW = new Date('2027-01-06T12:00:00Z');

function buildMyAd(overrides: Partial<MyAd>): MyAd {
  return { ...buildOwnAd(), views: 0, saves: 0, enquiries: 0, ...overrides };
}

describe('My ads', () => {
  it("lists each ad once, with the phone's own drafts first and blank ones left out", () => {
    const stored = buildMyAd({ id: buildId(3) });
    const ads = [
      buildMyAd({ id: buildId(1), status: 'let' }),
      buildMyAd({ id: buildId(2), status: 'live' }),
      stored,
    ];
    const drafts = [
      createDraftFromAd({ ad: stored, ownerId: OWNER_ID, now: 0 }),
      buildDraft({ id: buildId(4) }),
      createBlankDraft({ id: buildId(5), ownerId: OWNER_ID, now: 0 }),
    ];
    expect(listOwnAds({ ads, drafts }).map(({ id }) => id)).toEqual(
      [4, 3, 2, 1].map(buildId),
    );
  });

  it.each([
    ['draft', ['continue', 'delete']],
    [
      'live',
      [
        'edit',
        'pause',
        'share',
        'markLet',
        'confirm',
        'boost',
        'addRoom',
        'delete',
      ],
    ],
    ['paused', ['edit', 'resume', 'markLet', 'addRoom', 'delete']],
    ['let', ['relist', 'addRoom', 'delete']],
    ['removed', ['delete']],
  ] as const)('offers a %s room its own actions', (status, actions) => {
    const ad = buildMyAd({ status });
    expect(
      listActions({
        own: { id: ad.id, status, ad, draft: undefined },
        now: NOW,
      }),
    ).toEqual(actions);
  });

  it.each([
    [53 * 24, undefined],
    [53 * 24 + 1, 7],
    [60 * 24 - 1, 1],
  ])('warns of the pause %i hours after the last change: %s', (hours, days) => {
    const ad = buildMyAd({ status: 'live' });
    expect(getDaysUntilPause({ ad, now: addHours(ad.updatedAt, hours) })).toBe(
      days,
    );
  });
});
