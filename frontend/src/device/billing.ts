import {
  PREMIUM_PRODUCT_IDS,
  type ProductId,
  type TestReceipt,
} from '@flatshare/contract';
import AsyncStorage from '@react-native-async-storage/async-storage';
import uuid from 'react-native-uuid';

/** `price` is written by the store, in the buyer's currency. */
export type Product = { id: ProductId; price: string };

/** An app store's billing. A receipt is opaque here: only the server judges it. */
export type Billing = {
  /** True when no money changes hands. */
  isTest: boolean;
  getProducts(): Promise<Product[]>;
  /** The receipt, or null if the buyer backed out. */
  purchase(id: ProductId): Promise<string | null>;
  /** The receipts that the buyer's store account holds, oldest first. */
  restore(): Promise<string[]>;
  /** Calls back with each new receipt, including a renewal that no screen asked for. */
  onUpdate(listener: (receipt: string) => void): () => void;
};

const TEST_PRICES: Record<ProductId, string> = {
  premium_week: '£4.99',
  premium_month: '£12.99',
};

// Stands in for the store account, so it outlives signing out of the app.
const RECEIPTS_KEY = 'test-store-receipts';

const listeners = new Set<(receipt: string) => void>();

/** The local version, which grants test receipts. A production server refuses them. */
export const billing: Billing = {
  isTest: true,

  async getProducts() {
    return PREMIUM_PRODUCT_IDS.map((id) => ({ id, price: TEST_PRICES[id] }));
  },

  async purchase(productId) {
    const receipt = JSON.stringify({
      store: 'test',
      transactionId: uuid.v4(),
      productId,
      purchasedAt: new Date().toISOString(),
    } satisfies TestReceipt);
    await AsyncStorage.setItem(
      RECEIPTS_KEY,
      JSON.stringify([...(await billing.restore()), receipt]),
    );
    for (const listener of listeners) listener(receipt);
    return receipt;
  },

  async restore() {
    return JSON.parse((await AsyncStorage.getItem(RECEIPTS_KEY)) ?? '[]');
  },

  onUpdate(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  },
};
