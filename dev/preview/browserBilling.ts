import { createFakeBilling, type FakeBilling, type FakeBillingState } from '../billing.fake';

const STORAGE_KEY = 'fakeBilling';

/** The fake store keeps its state across reloads. `?premium` starts with the purchase made. */
export function createBrowserBilling(): FakeBilling {
  const storedJson = localStorage.getItem(STORAGE_KEY) ?? '{}';
  const billing = createFakeBilling(JSON.parse(storedJson) as Partial<FakeBillingState>);
  billing.store.subscribe((state) => localStorage.setItem(STORAGE_KEY, JSON.stringify(state)));
  if (new URLSearchParams(location.search).has('premium')) {
    billing.store.setState({ premium: true });
  }
  return billing;
}
