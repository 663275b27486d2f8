export type PremiumErrorCode =
  | 'premium_required'
  | 'store_unavailable'
  | 'purchase_cancelled'
  | 'purchase_pending'
  | 'purchase_refused'
  | 'purchase_not_found';
