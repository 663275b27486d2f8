import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { EmptyState } from '../../components/ui/EmptyState';

export function NoMatchingStations(): ReactNode {
  return (
    <EmptyState
      icon={SearchX}
      tone="neutral"
      title="No stations found"
      message="Check the spelling, or search for part of a name or address."
    />
  );
}
