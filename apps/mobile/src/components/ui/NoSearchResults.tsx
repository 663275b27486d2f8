import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { EmptyState } from './EmptyState';

interface NoSearchResultsProps {
  /** What was searched, in the plural: "songs" or "albums on this phone". */
  subject: string;
  searchText: string;
  /** Buttons. */
  children?: ReactNode;
}

export function NoSearchResults({
  subject,
  searchText,
  children,
}: NoSearchResultsProps): ReactNode {
  return (
    <EmptyState
      icon={SearchX}
      tone="neutral"
      title="No results"
      message={`No ${subject} match “${searchText.trim()}”. Check the spelling, or try fewer words.`}
    >
      {children}
    </EmptyState>
  );
}
