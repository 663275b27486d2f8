import type { ErrorCode } from '@linnet/core/errors';

export const PREMIUM_MESSAGES = {
  premium_required: 'Servers and radio are part of Linnet Premium.',
  store_unavailable: 'The store can’t be reached. Check that you’re online and signed in to it.',
  purchase_cancelled: 'Purchase cancelled. You weren’t charged.',
  purchase_pending: 'Your purchase is waiting for approval. Premium unlocks once it goes through.',
  purchase_refused: 'The store declined the purchase. You weren’t charged.',
  purchase_not_found: 'No purchase was found. Check that you’re using the account you bought with.',
} satisfies Partial<Record<ErrorCode, string>>;
