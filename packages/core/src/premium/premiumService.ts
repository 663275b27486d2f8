import { runInBackground, type CoreContext } from '../context';
import { getErrorCode, LinnetError, type ErrorCode } from '../errors';
import type { Entitlement, ReadonlyStore } from '../platform';
import { createPendingPurchase, type PurchaseState } from './pendingPurchase';

const STORE_TIMEOUT_MS = 10_000;

type Ownership = 'owned' | 'pending' | 'none';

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

async function readOwnership(request: Promise<Entitlement>): Promise<Ownership> {
  try {
    return (await request).premium ? 'owned' : 'none';
  } catch (error) {
    if (getErrorCode(error) === 'purchase_pending') return 'pending';
    if (getErrorCode(error) === 'purchase_refused') return 'none';
    throw error;
  }
}

export function createPremiumService(context: CoreContext): PremiumService {
  const { billing, appLifecycle, keyValueStore } = context.services;
  const pendingPurchase = createPendingPurchase(keyValueStore);
  // A check is numbered when it starts and a purchase when it ends. Closing the store's payment
  // sheet triggers a check, whose stale response therefore cannot undo the purchase.
  let nextSequenceNumber = 1;
  let savedSequenceNumber = 0;

  async function saveOwnership(ownership: Ownership, sequenceNumber: number): Promise<void> {
    if (sequenceNumber < savedSequenceNumber) return;
    savedSequenceNumber = sequenceNumber;
    await Promise.all([
      pendingPurchase.saveState(ownership === 'pending'),
      context.settings.updateSettings({
        premium: ownership === 'owned',
        premiumCheckedAt: new Date().toISOString(),
      }),
    ]);
  }

  /** An unavailable store is not a failure: the stored values stay in effect. */
  async function checkEntitlement(): Promise<void> {
    const sequenceNumber = nextSequenceNumber++;
    try {
      const [ownership] = await Promise.all([
        readOwnership(rejectAfterTimeout(billing.getEntitlement())),
        pendingPurchase.loadState(),
      ]);
      await saveOwnership(ownership, sequenceNumber);
    } catch (error) {
      if (getErrorCode(error) !== 'store_unavailable') throw error;
    }
  }

  /** Rejects with `notOwnedCode` or `purchase_pending`. Only a check can lock premium again. */
  async function unlockPremium(
    request: Promise<Entitlement>,
    notOwnedCode: ErrorCode,
  ): Promise<void> {
    const ownership = await readOwnership(request);
    if (ownership === 'none') {
      await pendingPurchase.saveState(false);
      throw new LinnetError(notOwnedCode, 'the store account does not own the product');
    }
    await saveOwnership(ownership, nextSequenceNumber++);
    if (ownership === 'pending')
      throw new LinnetError('purchase_pending', 'the purchase waits for approval or payment');
  }

  return {
    store: pendingPurchase.store,
    buyPremium: () => unlockPremium(billing.buy(), 'purchase_refused'),
    restorePurchase: () => unlockPremium(billing.restore(), 'purchase_not_found'),
    getPrice: () => rejectAfterTimeout(billing.getProduct()),
    startEntitlementChecks() {
      appLifecycle.subscribe((isForeground) => {
        if (isForeground) runInBackground(context, checkEntitlement());
      });
      return checkEntitlement();
    },
  };
}
