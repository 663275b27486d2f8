import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { EmptyState } from '../../components/ui/EmptyState';
import { getErrorMessage } from '../../messages/getErrorMessage';
import { useSettings } from '../../stores/useSettings';

interface PremiumGateProps {
  children: ReactNode;
}

/** Replaces `children` while locked, so a purchase continues to the screen that was asked for. */
export function PremiumGate({ children }: PremiumGateProps): ReactNode {
  const isPremium = useSettings((settings) => settings.premium);
  return isPremium ? (
    children
  ) : (
    <EmptyState icon={Lock} title="Linnet Premium" message={getErrorMessage('premium_required')} />
  );
}
