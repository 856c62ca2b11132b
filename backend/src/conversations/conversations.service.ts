import {
  isRunning,
  MAX_NEW_CONVERSATIONS_PER_DAY,
  type Message,
  type NewConversation,
  type OutgoingMessage,
  PUBLIC_AD_STATUSES,
} from '@flatshare/contract';
import { Injectable } from '@nestjs/common';
import { subHours } from 'date-fns';
import { notFound, notSignedIn } from '../api-error.ts';
import type { Viewer } from '../auth/viewer.ts';
import { Clock } from '../clock.ts';
import {
  type ContactedAd,
  dbCountConversationsStarted,
  dbFindContactedAd,
  dbFindConversationId,
  dbFindOwnConversation,
  dbInsertConversation,
  dbIsPairBlocked,
  dbLockOwnConversation,
  dbLockPair,
  dbSetPairBlocked,
  type OwnConversation,
} from '../db/functions/conversations.ts';
import {
  dbAppendMessage,
  dbFindSentMessage,
} from '../db/functions/messages.ts';
import { dbLockProfile } from '../db/functions/profiles.ts';
import { dbFindRoomWantedAuthor } from '../db/functions/room-wanted.ts';
import { inTransaction } from '../db/index.ts';
import { RateLimiter } from '../rate-limiter.ts';
import { RealtimeService } from '../realtime/realtime.service.ts';
import { toBlocker, toMessage } from './present-conversation.ts';
import { refusal } from './refusals.ts';

type Sending = OutgoingMessage & { senderId: string };
type Approach = { viewer: Viewer; ad: ContactedAd };

/** The viewer, or the author of the room wanted that the ad's owner is answering. */
async function findSeeker({
  viewer,
  ad,
  roomWantedId,
}: Approach & { roomWantedId: string | undefined }): Promise<string> {
  const isOwnAd = ad.ownerId === viewer.id;
  if (!roomWantedId) {
    if (isOwnAd) throw refusal('own_ad');
    return viewer.id;
  }
  const authorId = await dbFindRoomWantedAuthor(roomWantedId);
  if (!isOwnAd || !authorId) throw notFound();
  if (authorId === viewer.id) throw refusal('own_room_wanted');
  return authorId;
}

@Injectable()
export class ConversationsService {
  constructor(
    private readonly clock: Clock,
    private readonly limiter: RateLimiter,
    private readonly realtime: RealtimeService,
  ) {}

  /** Sends a message about an ad, opening the conversation if there is none. Returns its id. */
  async start({
    viewer,
    adId,
    roomWantedId,
    ...message
  }: NewConversation & { viewer: Viewer }): Promise<string> {
    await this.limiter.consume({ limit: 'messages', subject: viewer.id });
    return inTransaction(async () => {
      // One start at a time for each person, so that the daily count is exact.
      if (!(await dbLockProfile(viewer.id))) throw notSignedIn();
      const ad = await dbFindContactedAd(adId);
      if (!ad) throw notFound();
      const seekerId = await findSeeker({ viewer, ad, roomWantedId });
      await dbLockPair({ userId: seekerId, otherId: ad.ownerId });

      const conversationId =
        (await dbFindConversationId({ adId, seekerId })) ??
        (await this.open({ viewer, ad, adId, seekerId }));
      await this.append({ ...message, conversationId, senderId: viewer.id });
      return conversationId;
    });
  }

  /** Resolves once the message is stored. */
  async send(message: Sending): Promise<Message> {
    await this.limiter.consume({
      limit: 'messages',
      subject: message.senderId,
    });
    return inTransaction(() => this.append(message));
  }

  /** A block is of the person, so it covers every conversation between the two. */
  setBlocked({
    isBlocked,
    ...own
  }: OwnConversation & { isBlocked: boolean }): Promise<void> {
    return inTransaction(async () => {
      const conversation = await dbFindOwnConversation(own);
      if (!conversation) throw notFound();
      const { userId } = own;
      const { seekerId, advertiserId } = conversation;
      const otherId = seekerId === userId ? advertiserId : seekerId;
      if (!otherId) return;

      await dbLockPair({ userId, otherId });
      const changed = await dbSetPairBlocked({ userId, otherId, isBlocked });
      for (const row of changed)
        for (const viewerId of [userId, otherId])
          this.realtime.emit({
            userIds: [viewerId],
            event: 'conversation.blocked',
            payload: {
              conversationId: row.id,
              blockedBy: toBlocker({ conversation: row, viewerId }),
            },
          });
    });
  }

  private async open({
    viewer,
    ad,
    adId,
    seekerId,
  }: Approach & { adId: string; seekerId: string }): Promise<string> {
    const now = this.clock.now();
    const isSeeker = seekerId === viewer.id;
    if (isSeeker && !PUBLIC_AD_STATUSES.includes(ad.status)) throw notFound();
    if (ad.status !== 'live') throw refusal('ad_not_live');
    // Before early access, so that nobody pays only to find that they are blocked.
    if (await dbIsPairBlocked({ userId: seekerId, otherId: ad.ownerId }))
      throw refusal('blocked');

    const isEarly = isRunning({ until: ad.earlyAccessUntil, now });
    if (isSeeker && isEarly && !viewer.isPremium) throw refusal('early_access');
    const startedToday = await dbCountConversationsStarted({
      userId: viewer.id,
      since: subHours(now, 24),
    });
    if (startedToday >= MAX_NEW_CONVERSATIONS_PER_DAY)
      throw refusal('conversation_limit');

    return dbInsertConversation({
      adId,
      seekerId,
      advertiserId: ad.ownerId,
      startedBy: viewer.id,
      now,
    });
  }

  private async append(message: Sending): Promise<Message> {
    const { conversationId, senderId, clientId } = message;
    const conversation = await dbLockOwnConversation({
      conversationId,
      userId: senderId,
    });
    if (!conversation) throw notFound();

    // A retry of a stored message succeeds, even if a block came in between.
    const earlier =
      clientId && (await dbFindSentMessage({ senderId, clientId }));
    if (earlier && earlier.conversationId === conversation.id)
      return toMessage(earlier);
    if (conversation.blockedBy || !conversation.otherId)
      throw refusal('blocked');

    const row = await dbAppendMessage({ ...message, sentAt: this.clock.now() });
    if (!row) throw refusal('client_id_reused');
    const stored = toMessage(row);
    this.realtime.emit({
      userIds: [senderId, conversation.otherId],
      event: 'message.new',
      payload: stored,
    });
    return stored;
  }
}
