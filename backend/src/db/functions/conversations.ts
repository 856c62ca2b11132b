import type { AdStatus } from '@flatshare/contract';
import {
  and,
  count,
  eq,
  gt,
  isNotNull,
  isNull,
  not,
  or,
  type SQL,
  sql,
  type SQLWrapper,
} from 'drizzle-orm';
import { getDb, onlyRow } from '../index.ts';
import { profileTable } from '../schema/accounts.ts';
import { adTable } from '../schema/ads.ts';
import { type ConversationRow, conversationTable } from '../schema/contact.ts';

type Pair = { userId: string; otherId: string };
export type OwnConversation = { conversationId: string; userId: string };
export type ContactedAd = {
  ownerId: string;
  status: AdStatus;
  earlyAccessUntil: Date | null;
};

const { seekerId, advertiserId, blockedBy } = conversationTable;

export function hasParticipant(userId: string): SQL | undefined {
  return or(eq(seekerId, userId), eq(advertiserId, userId));
}

export function isOwnConversation({
  conversationId,
  userId,
}: OwnConversation): SQL | undefined {
  return and(eq(conversationTable.id, conversationId), hasParticipant(userId));
}

/** Joins the profile of the other person, unless they have asked for deletion. */
export function isOtherPerson(userId: string): SQL | undefined {
  return and(
    eq(
      profileTable.id,
      sql`case when ${seekerId} = ${userId} then ${advertiserId} else ${seekerId} end`,
    ),
    isNull(profileTable.deletionRequestedAt),
  );
}

function isBetween({
  userId,
  otherId,
}: {
  userId: string;
  otherId: string | SQLWrapper;
}): SQL | undefined {
  return or(
    and(eq(seekerId, userId), eq(advertiserId, otherId)),
    and(eq(advertiserId, userId), eq(seekerId, otherId)),
  );
}

/** For `exists`: the conversations in which either of the two has blocked the other. */
export function selectBlocksBetween(pair: Parameters<typeof isBetween>[0]) {
  return getDb()
    .select({ id: conversationTable.id })
    .from(conversationTable)
    .where(and(isBetween(pair), isNotNull(blockedBy)));
}

export async function dbIsPairBlocked(pair: Pair): Promise<boolean> {
  return (await selectBlocksBetween(pair).limit(1)).length > 0;
}

/** Until the transaction ends, nothing else starts or blocks a conversation between these two. */
export async function dbLockPair({ userId, otherId }: Pair): Promise<void> {
  const name = `pair ${[userId, otherId].sort().join(' ')}`;
  await getDb().execute(
    sql`select pg_advisory_xact_lock(hashtextextended(${name}, 0))`,
  );
}

export async function dbFindContactedAd(
  adId: string,
): Promise<ContactedAd | undefined> {
  const [ad] = await getDb()
    .select({
      ownerId: adTable.ownerId,
      status: adTable.status,
      earlyAccessUntil: adTable.earlyAccessUntil,
    })
    .from(adTable)
    .where(eq(adTable.id, adId))
    .for('key share');
  return ad;
}

export async function dbFindConversationId(about: {
  adId: string;
  seekerId: string;
}): Promise<string | undefined> {
  const [conversation] = await getDb()
    .select({ id: conversationTable.id })
    .from(conversationTable)
    .where(
      and(eq(conversationTable.adId, about.adId), eq(seekerId, about.seekerId)),
    );
  return conversation?.id;
}

export async function dbFindOwnConversation(
  own: OwnConversation,
): Promise<ConversationRow | undefined> {
  const [conversation] = await getDb()
    .select()
    .from(conversationTable)
    .where(isOwnConversation(own));
  return conversation;
}

/** Holds the row, so that positions have no gaps and no message slips past a block. */
export async function dbLockOwnConversation(
  own: OwnConversation,
): Promise<
  { id: string; blockedBy: string | null; otherId: string | null } | undefined
> {
  const [conversation] = await getDb()
    .select({ id: conversationTable.id, blockedBy, otherId: profileTable.id })
    .from(conversationTable)
    .leftJoin(profileTable, isOtherPerson(own.userId))
    .where(isOwnConversation(own))
    .for('no key update', { of: conversationTable });
  return conversation;
}

export async function dbCountConversationsStarted({
  userId,
  since,
}: {
  userId: string;
  since: Date;
}): Promise<number> {
  return onlyRow(
    await getDb()
      .select({ started: count() })
      .from(conversationTable)
      .where(
        and(
          eq(conversationTable.startedBy, userId),
          gt(conversationTable.createdAt, since),
        ),
      ),
  ).started;
}

export async function dbInsertConversation({
  now,
  ...conversation
}: {
  adId: string;
  seekerId: string;
  advertiserId: string;
  startedBy: string;
  now: Date;
}): Promise<string> {
  return onlyRow(
    await getDb()
      .insert(conversationTable)
      .values({ ...conversation, createdAt: now, lastMessageAt: now })
      .returning({ id: conversationTable.id }),
  ).id;
}

/** Covers every conversation between the two, leaves the other's block standing, and gives those that changed. */
export function dbSetPairBlocked({
  isBlocked,
  ...pair
}: Pair & { isBlocked: boolean }): Promise<ConversationRow[]> {
  const { isBlockMutual } = conversationTable;
  const hasBlocked = sql`(${isBlockMutual} or ${blockedBy} is not distinct from ${pair.userId})`;
  const changes = isBlocked
    ? {
        blockedBy: sql`coalesce(${blockedBy}, ${pair.userId})`,
        isBlockMutual: isNotNull(blockedBy),
      }
    : {
        blockedBy: sql`case when ${isBlockMutual} then ${pair.otherId}::uuid end`,
        isBlockMutual: false,
      };
  return getDb()
    .update(conversationTable)
    .set(changes)
    .where(and(isBetween(pair), isBlocked ? not(hasBlocked) : hasBlocked))
    .returning();
}
