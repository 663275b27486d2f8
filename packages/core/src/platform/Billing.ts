export interface Entitlement {
  premium: boolean;
}

/** The store's one-time premium product. Every function can reject with `store_unavailable`. */
export interface Billing {
  /** Resolves with the store's localized price, such as "$9.99". */
  getProduct: () => Promise<string>;
  /** Also rejects with `purchase_cancelled`, `purchase_pending` or `purchase_refused`. */
  buy: () => Promise<Entitlement>;
  /** Like `getEntitlement`, but can ask the user to sign in. */
  restore: () => Promise<Entitlement>;
  /** On Android, also rejects with `purchase_pending`. StoreKit cannot report that state. */
  getEntitlement: () => Promise<Entitlement>;
}
