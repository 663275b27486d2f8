import { LinnetError } from '@linnet/core/errors';
import type { Billing, Entitlement } from '@linnet/core/platform';
import { createStore, type StoreApi } from 'zustand/vanilla';

export const PURCHASE_OUTCOMES = ['approved', 'cancelled', 'pending', 'refused'] as const;

export interface FakeBillingState {
  /** Whether the store account owns the product. Clearing it is a refund. */
  premium: boolean;
  /** A purchase waits for payment. Clearing it without setting `premium` declines the purchase. */
  isPending: boolean;
  /** Makes every call reject with `store_unavailable`. */
  isOffline: boolean;
  /** The time that each response takes to arrive. */
  delayMs: number;
  /** Returns to 'approved' after one purchase. */
  nextPurchaseOutcome: (typeof PURCHASE_OUTCOMES)[number];
}

export interface FakeBilling extends Billing {
  store: StoreApi<FakeBillingState>;
}

/** The phone's dev entry point also uses this fake, so it must not depend on the DOM or Node. */
export function createFakeBilling(initialState: Partial<FakeBillingState> = {}): FakeBilling {
  const store = createStore<FakeBillingState>(() => ({
    premium: false,
    isPending: false,
    isOffline: false,
    delayMs: 0,
    nextPurchaseOutcome: 'approved',
    ...initialState,
  }));

  /** Resolves with the state at the time of the request, so a delayed response can be stale. */
  async function requestState(): Promise<FakeBillingState> {
    const state = store.getState();
    if (state.delayMs > 0) await new Promise<void>((resolve) => setTimeout(resolve, state.delayMs));
    if (state.isOffline) throw new LinnetError('store_unavailable', 'isOffline is true');
    return state;
  }

  async function getEntitlement(): Promise<Entitlement> {
    const { premium, isPending } = await requestState();
    if (isPending && !premium) throw new LinnetError('purchase_pending', 'isPending is true');
    return { premium };
  }

  return {
    store,
    getEntitlement,
    restore: getEntitlement,
    async getProduct() {
      await requestState();
      return '$9.99';
    },
    async buy() {
      const { nextPurchaseOutcome: outcome } = await requestState();
      store.setState({ nextPurchaseOutcome: 'approved' });
      if (outcome !== 'cancelled') store.setState({ isPending: outcome === 'pending' });
      if (outcome !== 'approved') {
        throw new LinnetError(`purchase_${outcome}`, `nextPurchaseOutcome is ${outcome}`);
      }
      store.setState({ premium: true });
      return { premium: true };
    },
  };
}
