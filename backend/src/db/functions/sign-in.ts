import { and, eq, gt, isNull, lt, lte, sql } from 'drizzle-orm';
import { batched } from '../batched.ts';
import { getDb, onlyRow, prepareOnce } from '../index.ts';
import {
  profileTable,
  sessionTable,
  signInCodeTable,
} from '../schema/accounts.ts';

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

const sessionUsersQuery = prepareOnce((db) =>
  db
    .select({
      sessionId: sessionTable.id,
      id: profileTable.id,
      premiumUntil: profileTable.premiumUntil,
    })
    .from(sessionTable)
    .innerJoin(profileTable, eq(profileTable.id, sessionTable.userId))
    .where(
      and(
        sql`${sessionTable.id} = any(${sql.placeholder('sessionIds')}::uuid[])`,
        isNull(profileTable.deletionRequestedAt),
      ),
    )
    .prepare('session_users'),
);

export const dbFindSessionUser = batched(
  async (sessionIds: readonly string[]) => {
    const users = await sessionUsersQuery().execute({ sessionIds });
    const usersBySession = new Map(users.map((user) => [user.sessionId, user]));
    return sessionIds.map((sessionId) => usersBySession.get(sessionId));
  },
);

export async function dbDeleteSession(sessionId: string): Promise<void> {
  await getDb().delete(sessionTable).where(eq(sessionTable.id, sessionId));
}

export async function dbDeleteSessionsOf(userId: string): Promise<void> {
  await getDb().delete(sessionTable).where(eq(sessionTable.userId, userId));
}

export async function dbDeleteSessionsStartedBy(cutoff: Date): Promise<void> {
  await getDb().delete(sessionTable).where(lte(sessionTable.createdAt, cutoff));
}
