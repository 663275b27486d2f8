import { createStore } from 'zustand/vanilla';
import type { KeyValueStore, ReadonlyStore } from '../platform';

const STORAGE_KEY = 'purchasePendingAt';
/** An Ask to Buy request expires after a day, and StoreKit reports neither that nor a refusal. */
const MAX_UNCONFIRMED_MS = 24 * 60 * 60 * 1000;

export interface PurchaseState {
  /** True while a purchase waits for approval or payment. */
  isPurchasePending: boolean;
}

interface PendingPurchase {
  store: ReadonlyStore<PurchaseState>;
  /** Sets `store` from the last saved report, unless that has expired. */
  loadState: () => Promise<void>;
  saveState: (isPurchasePending: boolean) => Promise<void>;
}

/** Remembers a pending purchase across launches, because StoreKit cannot be asked about one. */
export function createPendingPurchase(keyValueStore: KeyValueStore): PendingPurchase {
  const store = createStore<PurchaseState>(() => ({ isPurchasePending: false }));
  /** The time of the last report of a pending purchase: '' for none, and null until it is loaded. */
  let pendingAt: string | null = null;

  return {
    store,
    async loadState() {
      const storedPendingAt = await keyValueStore.getItem(STORAGE_KEY);
      pendingAt ??= storedPendingAt ?? '';
      const isPurchasePending =
        pendingAt !== '' && Date.now() - Date.parse(pendingAt) < MAX_UNCONFIRMED_MS;
      store.setState({ isPurchasePending });
    },
    async saveState(isPurchasePending) {
      if (!isPurchasePending && pendingAt === '') return;
      pendingAt = isPurchasePending ? new Date().toISOString() : '';
      store.setState({ isPurchasePending });
      await keyValueStore.setItem(STORAGE_KEY, pendingAt);
    },
  };
}
