export { assertPremium } from './assertPremium';
export { createPremiumService, type PremiumService } from './premiumService';
