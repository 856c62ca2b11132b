import type { Bbox } from '@flatshare/contract';
import {
  and,
  desc,
  eq,
  isNull,
  ne,
  notExists,
  type SQL,
  sql,
} from 'drizzle-orm';
import { getDb } from '../index.ts';
import { isListedAfter, type ListPosition } from '../list-position.ts';
import { type ProfileRow, profileTable } from '../schema/accounts.ts';
import { type RoomWantedRow, roomWantedTable } from '../schema/contact.ts';
import { selectBlocksBetween } from './conversations.ts';

export type RoomWantedWithSeeker = { post: RoomWantedRow; seeker: ProfileRow };

function selectWithSeeker() {
  return getDb()
    .select({ post: roomWantedTable, seeker: profileTable })
    .from(roomWantedTable)
    .innerJoin(
      profileTable,
      and(
        eq(profileTable.id, roomWantedTable.userId),
        isNull(profileTable.deletionRequestedAt),
      ),
    );
}

function reaches([west, south, east, north]: Bbox): SQL {
  const edges = JSON.stringify({ west, south, east, north });
  return sql`jsonb_path_exists(${roomWantedTable.reach}, 'strict $[*] ? (@[0] <= $east && @[2] >= $west && @[1] <= $north && @[3] >= $south)', ${edges}::text::jsonb)`;
}

export async function dbFindRoomWantedOf(
  userId: string,
): Promise<RoomWantedWithSeeker | undefined> {
  const [row] = await selectWithSeeker().where(
    eq(roomWantedTable.userId, userId),
  );
  return row;
}

export async function dbFindRoomWantedAuthor(
  id: string,
): Promise<string | undefined> {
  const [row] = await selectWithSeeker().where(eq(roomWantedTable.id, id));
  return row?.seeker.id;
}

/** Leaves out the viewer's own, and those of anyone across a block. */
export function dbGetRoomsWanted({
  viewerId,
  bbox,
  after,
  limit,
}: {
  viewerId: string;
  bbox: Bbox | undefined;
  after: ListPosition | undefined;
  limit: number;
}): Promise<RoomWantedWithSeeker[]> {
  const { updatedAt: time, id, userId: seekerId } = roomWantedTable;
  return selectWithSeeker()
    .where(
      and(
        ne(seekerId, viewerId),
        bbox && reaches(bbox),
        notExists(selectBlocksBetween({ userId: viewerId, otherId: seekerId })),
        isListedAfter({ time, id, after }),
      ),
    )
    .orderBy(desc(time), desc(id))
    .limit(limit);
}

export async function dbUpsertRoomWanted(
  post: Omit<RoomWantedRow, 'id'>,
): Promise<void> {
  await getDb()
    .insert(roomWantedTable)
    .values(post)
    .onConflictDoUpdate({ target: roomWantedTable.userId, set: post });
}

export async function dbDeleteRoomWantedOf(userId: string): Promise<void> {
  await getDb()
    .delete(roomWantedTable)
    .where(eq(roomWantedTable.userId, userId));
}
