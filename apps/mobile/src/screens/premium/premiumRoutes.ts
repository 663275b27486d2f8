import type { StackRoute } from '../../navigation/routes';
import { PaywallScreen } from './PaywallScreen';

export const PREMIUM_ROUTES: StackRoute[] = [
  { name: 'Paywall', component: PaywallScreen, isFullScreen: true },
];
