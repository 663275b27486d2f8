import type { CoreContext } from '../CoreContext';

export interface PremiumService {
  /** Confirms the purchase state with the store. */
  startEntitlementChecks: () => Promise<void>;
}

export function createPremiumService({ services, settings }: CoreContext): PremiumService {
  return {
    async startEntitlementChecks() {
      const { premium } = await services.billing.getEntitlement();
      await settings.updateSettings({ premium, premiumCheckedAt: new Date().toISOString() });
    },
  };
}
