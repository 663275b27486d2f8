import { TurboModuleRegistry, type TurboModule } from 'react-native';

/**
 * One non-consumable product on StoreKit 2 or Play Billing. A boolean result tells whether the user
 * owns it. Every function can reject with the `code` `store_unavailable`.
 */
export interface Spec extends TurboModule {
  getPrice(productId: string): Promise<string>;
  /** Also rejects with `purchase_cancelled`, `purchase_pending` or `purchase_refused`. */
  purchaseProduct(productId: string): Promise<boolean>;
  /** Can ask the user to sign in, so it may be called only from a Restore button. */
  restorePurchase(productId: string): Promise<boolean>;
  /** On Android, this and `restorePurchase` reject with `purchase_pending` until payment. */
  isProductOwned(productId: string): Promise<boolean>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('StoreBilling');
