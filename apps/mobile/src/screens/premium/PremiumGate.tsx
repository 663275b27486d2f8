import type { ReactNode } from 'react';
import { useSettings } from '../../stores/useSettings';
import { Paywall } from './Paywall';

interface PremiumGateProps {
  children: ReactNode;
}

/** Replaces `children` while locked, so a purchase continues to the screen that was asked for. */
export function PremiumGate({ children }: PremiumGateProps): ReactNode {
  const isPremium = useSettings((settings) => settings.premium);
  return isPremium ? children : <Paywall />;
}
