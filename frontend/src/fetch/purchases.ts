import type {
  ProductId,
  Profile,
  PurchaseAvailability,
} from '@flatshare/contract';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { billing, type Product } from '../device/billing';
import { api, toApiProblem } from './client';
import { getCachedProfile, setCachedProfile } from './profile';
import { queryClient } from './query-client';
import { searchKeys } from './search';

/** None when the server has no way to validate a receipt. */
export function useProducts(): UseQueryResult<Product[]> {
  return useQuery({
    queryKey: ['products'],
    queryFn: async () => {
      const { data } = await api.get<PurchaseAvailability>(
        'purchases/availability',
      );
      return data.isAvailable ? billing.getProducts() : [];
    },
  });
}

/** A purchase arrives both as a result and as an update. As a query, the two share one request. */
async function submitReceipt(receipt: string): Promise<void> {
  const profile = await queryClient.fetchQuery({
    queryKey: ['receipts', receipt],
    queryFn: async () =>
      (await api.post<Profile>('purchases', { receipt })).data,
    staleTime: 0,
    networkMode: 'always',
  });
  setCachedProfile(profile);
  // The plan decides which ads can be contacted now.
  void queryClient.invalidateQueries({ queryKey: searchKeys.all });
}

/** False if the buyer backed out. */
export async function buyProduct(id: ProductId): Promise<boolean> {
  const receipt = await billing.purchase(id);
  if (receipt) await submitReceipt(receipt);
  return receipt !== null;
}

/** Tells whether the account is premium afterwards. */
export async function restorePurchases(): Promise<boolean> {
  for (const receipt of await billing.restore()) {
    await submitReceipt(receipt).catch((error: unknown) => {
      // A receipt that serves another account must not stop the rest.
      if (toApiProblem(error).status !== 409) throw error;
    });
  }
  return getCachedProfile()?.plan === 'premium';
}

/** A receipt that fails to arrive stays with the store, where restoring finds it. */
export function watchPurchases(): () => void {
  return billing.onUpdate(
    (receipt) => void submitReceipt(receipt).catch(() => undefined),
  );
}
