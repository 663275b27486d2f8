import { createFakeBilling, type FakeBilling } from '../billing.fake';

/** `?premium` starts with the purchase made. */
export function createBrowserBilling(): FakeBilling {
  return createFakeBilling({ premium: new URLSearchParams(location.search).has('premium') });
}
