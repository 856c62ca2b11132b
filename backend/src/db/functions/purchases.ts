import { and, eq, lte } from 'drizzle-orm';
import { getDb, onlyRow } from '../index.ts';
import { profileTable, purchaseTable } from '../schema/accounts.ts';

type PurchaseRow = typeof purchaseTable.$inferSelect;

/** Gives the transaction's first record, which may be someone else's. */
export async function dbRecordPurchase(
  purchase: Omit<PurchaseRow, 'id'>,
): Promise<PurchaseRow> {
  return onlyRow(
    await getDb()
      .insert(purchaseTable)
      .values(purchase)
      .onConflictDoUpdate({
        target: purchaseTable.storeTransactionId,
        set: { storeTransactionId: purchase.storeTransactionId },
      })
      .returning(),
  );
}

export async function dbDeletePurchasesOf(userId: string): Promise<void> {
  await getDb().delete(purchaseTable).where(eq(purchaseTable.userId, userId));
}

export async function dbEndExpiredPlans(now: Date): Promise<void> {
  await getDb()
    .update(profileTable)
    .set({ plan: 'free' })
    .where(
      and(
        eq(profileTable.plan, 'premium'),
        lte(profileTable.premiumUntil, now),
      ),
    );
}
