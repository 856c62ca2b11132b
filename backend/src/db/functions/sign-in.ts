import { and, eq, gt, isNull, lt, lte, type SQL, sql } from 'drizzle-orm';
import type { PgColumn, SelectedFields } from 'drizzle-orm/pg-core';
import { batched } from '../batched.ts';
import { getDb, onlyRow, prepareOnce } from '../index.ts';
import {
  profileTable,
  sessionTable,
  signInCodeTable,
} from '../schema/accounts.ts';
import { unplanned } from '../unplanned.ts';
import { SEARCH_STATE_COLUMNS, type SearchState } from './search.ts';

/** A new code replaces the address's last one. */
export async function dbStoreSignInCode(code: {
  email: string;
  codeHash: string;
  expiresAt: Date;
}): Promise<void> {
  await getDb()
    .insert(signInCodeTable)
    .values(code)
    .onConflictDoUpdate({
      target: signInCodeTable.email,
      set: { ...code, attempts: 0 },
    });
}

/** Uses up one try and gives the hash to compare with, unless the code is spent or expired. */
export async function dbTakeSignInTry({
  email,
  maxTries,
  now,
}: {
  email: string;
  maxTries: number;
  now: Date;
}): Promise<string | undefined> {
  const [code] = await getDb()
    .update(signInCodeTable)
    .set({ attempts: sql`${signInCodeTable.attempts} + 1` })
    .where(
      and(
        eq(signInCodeTable.email, email),
        lt(signInCodeTable.attempts, maxTries),
        gt(signInCodeTable.expiresAt, now),
      ),
    )
    .returning({ codeHash: signInCodeTable.codeHash });
  return code?.codeHash;
}

export async function dbDeleteSignInCode(email: string): Promise<void> {
  await getDb().delete(signInCodeTable).where(eq(signInCodeTable.email, email));
}

export async function dbDeleteExpiredSignInCodes(now: Date): Promise<void> {
  await getDb()
    .delete(signInCodeTable)
    .where(lte(signInCodeTable.expiresAt, now));
}

export async function dbInsertSession({
  userId,
  now,
}: {
  userId: string;
  now: Date;
}): Promise<string> {
  return onlyRow(
    await getDb()
      .insert(sessionTable)
      .values({ userId, createdAt: now })
      .returning({ id: sessionTable.id }),
  ).id;
}

const SESSION_USER_COLUMNS = {
  sessionId: sessionTable.id,
  id: profileTable.id,
  premiumUntil: profileTable.premiumUntil,
};

export type SessionUser = {
  sessionId: string;
  id: string;
  premiumUntil: Date | null;
};

function createSessionLookup<User extends SessionUser>({
  name,
  columns,
}: {
  name: string;
  columns: Record<keyof User, PgColumn | SQL>;
}): (sessionId: string) => Promise<User | undefined> {
  const query = prepareOnce((db) =>
    db
      .select<SelectedFields>(columns)
      .from(sessionTable)
      .innerJoin(profileTable, eq(profileTable.id, sessionTable.userId))
      .where(
        and(
          sql`${sessionTable.id} = any(${unplanned('sessionIds', 'uuid[]')})`,
          isNull(profileTable.deletionRequestedAt),
        ),
      )
      .prepare(name),
  );
  return batched(async (sessionIds: readonly string[]) => {
    const users = (await query().execute({ sessionIds })) as User[];
    const usersBySession = new Map(users.map((user) => [user.sessionId, user]));
    return sessionIds.map((sessionId) => usersBySession.get(sessionId));
  });
}

export const dbFindSessionUser = createSessionLookup<SessionUser>({
  name: 'session_users',
  columns: SESSION_USER_COLUMNS,
});

export const dbFindSessionSearcher = createSessionLookup<
  SessionUser & SearchState
>({
  name: 'session_searchers',
  columns: { ...SESSION_USER_COLUMNS, ...SEARCH_STATE_COLUMNS },
});

export async function dbDeleteSession(sessionId: string): Promise<void> {
  await getDb().delete(sessionTable).where(eq(sessionTable.id, sessionId));
}

export async function dbDeleteSessionsOf(userId: string): Promise<void> {
  await getDb().delete(sessionTable).where(eq(sessionTable.userId, userId));
}

export async function dbDeleteSessionsStartedBy(cutoff: Date): Promise<void> {
  await getDb().delete(sessionTable).where(lte(sessionTable.createdAt, cutoff));
}
