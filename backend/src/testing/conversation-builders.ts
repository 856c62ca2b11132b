import type { Conversation, RoomWantedInput } from '@flatshare/contract';
import type { NewAdRow } from '../db/schema/ads.ts';
import { insertLiveAds } from './ad-builders.ts';
import type { TestApp, TestUser } from './test-app.ts';

export async function insertAdOf(
  owner: TestUser,
  columns: Partial<NewAdRow> = {},
): Promise<string> {
  const [adId = ''] = await insertLiveAds({
    ownerId: owner.id,
    ads: [columns],
  });
  return adId;
}

/** Two new people, and the seeker's first message about the owner's ad. */
export async function startConversation(app: TestApp) {
  const owner = await app.signIn({ displayName: 'Owner' });
  const seeker = await app.signIn({ displayName: 'Seeker' });
  const adId = await insertAdOf(owner);
  const { body } = await seeker.post<Conversation>('/api/conversations', {
    adId,
    body: 'Is the room still free?',
  });
  const url = `/api/conversations/${body.id}`;
  return { owner, seeker, adId, conversationId: body.id, url };
}

/** Central Leeds. */
export function buildRoomWanted(
  overrides: Partial<RoomWantedInput> = {},
): RoomWantedInput {
  return {
    areas: [{ label: 'Leeds', bbox: [-1.6, 53.7, -1.5, 53.8], radiusMiles: 0 }],
    budgetPcm: 600_00,
    moveIn: '2027-09-01',
    stayMonths: 12,
    text: 'A tidy nurse looking for a quiet room.',
    ...overrides,
  };
}
