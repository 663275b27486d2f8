import type { Billing, Entitlement } from '@linnet/core/platform';
import NativeStoreBilling from '@linnet/platform-modules/NativeStoreBilling';
import { createErrorConverter } from './nativeErrors';

/** The id in both App Store Connect and the Play Console. */
const PRODUCT_ID = 'app.linnet.player.premium';

const throwBillingError = createErrorConverter(
  ['purchase_cancelled', 'purchase_pending', 'purchase_refused'],
  'store_unavailable',
);

async function readEntitlement(pendingIsOwned: Promise<boolean>): Promise<Entitlement> {
  return { premium: await pendingIsOwned.catch(throwBillingError) };
}

export function createBillingAdapter(): Billing {
  return {
    getProduct: () => NativeStoreBilling.getPrice(PRODUCT_ID).catch(throwBillingError),
    buy: () => readEntitlement(NativeStoreBilling.purchaseProduct(PRODUCT_ID)),
    restore: () => readEntitlement(NativeStoreBilling.restorePurchase(PRODUCT_ID)),
    getEntitlement: () => readEntitlement(NativeStoreBilling.isProductOwned(PRODUCT_ID)),
  };
}
