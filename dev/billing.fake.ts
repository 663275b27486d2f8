import type { Billing } from '@linnet/core/platform/Billing';

export interface FakeBilling extends Billing {
  state: { premium: boolean };
}

export function createFakeBilling(state = { premium: false }): FakeBilling {
  return {
    state,
    getProduct: () => Promise.resolve('$9.99'),
    buy() {
      state.premium = true;
      return Promise.resolve({ premium: true });
    },
    restore: () => Promise.resolve({ premium: state.premium }),
    getEntitlement: () => Promise.resolve({ premium: state.premium }),
  };
}
