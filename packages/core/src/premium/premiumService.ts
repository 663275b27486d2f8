import { createStore } from 'zustand/vanilla';
import { runInBackground, type CoreContext } from '../context';
import { getErrorCode, LinnetError } from '../errors';
import type { ReadonlyStore } from '../platform';

const STORE_TIMEOUT_MS = 10_000;

interface PurchaseState {
  /** True from a purchase that needs approval or payment until premium is granted. */
  isPurchasePending: boolean;
}

/** Keeps `Settings.premium` in agreement with the app store. */
export interface PremiumService {
  store: ReadonlyStore<PurchaseState>;
  /** Confirms the purchase state now, and each time the app enters the foreground. */
  startEntitlementChecks: () => Promise<void>;
  /** Resolves with the localized price. Rejects with `store_unavailable`. */
  getPrice: () => Promise<string>;
  /** Resolves once premium is unlocked. Has no timeout, because the store waits for the user. */
  buyPremium: () => Promise<void>;
  /** Like `buyPremium`. Rejects with `purchase_not_found` when the account owns nothing. */
  restorePurchase: () => Promise<void>;
}

function rejectAfterTimeout<Result>(request: Promise<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timerId = setTimeout(() => {
      reject(new LinnetError('store_unavailable', `no response within ${STORE_TIMEOUT_MS} ms`));
    }, STORE_TIMEOUT_MS);
    request.finally(() => clearTimeout(timerId)).then(resolve, reject);
  });
}

export function createPremiumService(context: CoreContext): PremiumService {
  const { billing, appLifecycle } = context.services;
  const store = createStore<PurchaseState>(() => ({ isPurchasePending: false }));
  // A check is numbered when it starts and a purchase when it ends. Closing the store's payment
  // sheet triggers a check, whose stale response therefore cannot undo the purchase.
  let nextSequenceNumber = 1;
  let savedSequenceNumber = 0;

  async function saveEntitlement(premium: boolean, sequenceNumber: number): Promise<void> {
    if (sequenceNumber < savedSequenceNumber) return;
    savedSequenceNumber = sequenceNumber;
    if (premium) store.setState({ isPurchasePending: false });
    await context.settings.updateSettings({ premium, premiumCheckedAt: new Date().toISOString() });
  }

  /** An unavailable store is not a failure: the stored value stays in effect. */
  async function checkEntitlement(): Promise<void> {
    const sequenceNumber = nextSequenceNumber++;
    try {
      const { premium } = await rejectAfterTimeout(billing.getEntitlement());
      await saveEntitlement(premium, sequenceNumber);
    } catch (error) {
      if (getErrorCode(error) !== 'store_unavailable') throw error;
    }
  }

  async function buyPremium(): Promise<void> {
    try {
      const { premium } = await billing.buy();
      if (!premium) throw new LinnetError('purchase_refused', 'buy resolved with premium false');
    } catch (error) {
      if (getErrorCode(error) === 'purchase_pending') store.setState({ isPurchasePending: true });
      throw error;
    }
    await saveEntitlement(true, nextSequenceNumber++);
  }

  async function restorePurchase(): Promise<void> {
    const { premium } = await billing.restore();
    if (!premium)
      throw new LinnetError('purchase_not_found', 'restore resolved with premium false');
    await saveEntitlement(true, nextSequenceNumber++);
  }

  return {
    store,
    buyPremium,
    restorePurchase,
    getPrice: () => rejectAfterTimeout(billing.getProduct()),
    startEntitlementChecks() {
      appLifecycle.subscribe((isForeground) => {
        if (isForeground) runInBackground(context, checkEntitlement());
      });
      return checkEntitlement();
    },
  };
}
