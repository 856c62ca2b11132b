import { and, eq, isNull } from 'drizzle-orm';
import { getDb, onlyRow } from '../index.ts';
import { type ProfileRow, profileTable } from '../schema/accounts.ts';

export type ProfileChanges = Partial<Omit<ProfileRow, 'id' | 'createdAt'>>;

function isActiveProfile(id: string) {
  return and(eq(profileTable.id, id), isNull(profileTable.deletionRequestedAt));
}

export async function dbFindOrCreateProfile({
  email,
  now,
}: {
  email: string;
  now: Date;
}): Promise<ProfileRow> {
  return onlyRow(
    await getDb()
      .insert(profileTable)
      .values({ authSubject: email, createdAt: now })
      .onConflictDoUpdate({
        target: profileTable.authSubject,
        set: { authSubject: email },
      })
      .returning(),
  );
}

/** Nothing for a person who has asked for deletion. */
export async function dbFindProfile(
  id: string,
): Promise<ProfileRow | undefined> {
  const [profile] = await getDb()
    .select()
    .from(profileTable)
    .where(isActiveProfile(id));
  return profile;
}

/** As `dbFindProfile`, and makes the person's other locking actions wait for this transaction. */
export async function dbLockProfile(
  id: string,
): Promise<ProfileRow | undefined> {
  const [profile] = await getDb()
    .select()
    .from(profileTable)
    .where(isActiveProfile(id))
    .for('no key update');
  return profile;
}

export async function dbUpdateProfile({
  id,
  changes,
}: {
  id: string;
  changes: ProfileChanges;
}): Promise<ProfileRow | undefined> {
  const [profile] = await getDb()
    .update(profileTable)
    .set(changes)
    .where(isActiveProfile(id))
    .returning();
  return profile;
}
