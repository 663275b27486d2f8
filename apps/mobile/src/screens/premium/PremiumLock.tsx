import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { Mark } from '../../components/items/ItemMarks';

/** Marks a row that leads to the paywall. */
export function PremiumLock(): ReactNode {
  return <Mark label="Locked" icon={Lock} size={16} />;
}
