import { useNavigation } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { QueryView } from '../ui/QueryView';
import { Screen } from '../ui/Screen';
import { SkeletonRows } from '../ui/SkeletonRows';
import { SkeletonHero } from './CollectionHero';

interface CollectionQueryViewProps<Data> {
  /** Its data is null once the collection has left the library. */
  query: UseQueryResult<Data | null>;
  kind: 'Album' | 'Artist' | 'Playlist';
  icon: LucideIcon;
  children: (data: Data) => ReactNode;
}

/** Renders a detail screen, or its loading, error or removed state below a plain header. */
export function CollectionQueryView<Data>({
  query,
  kind,
  icon,
  children,
}: CollectionQueryViewProps<Data>): ReactNode {
  const navigation = useNavigation();
  if (query.isSuccess && query.data !== null) return children(query.data);

  const skeleton = (
    <>
      <SkeletonHero />
      <SkeletonRows />
    </>
  );
  return (
    <Screen title={query.isPending ? '' : kind}>
      <QueryView query={query} skeleton={skeleton}>
        {() => (
          <EmptyState
            icon={icon}
            title={`${kind} removed`}
            message={`This ${kind.toLowerCase()} is no longer in your library.`}
          >
            <Button label="Go back" variant="filled" onPress={() => navigation.goBack()} />
          </EmptyState>
        )}
      </QueryView>
    </Screen>
  );
}
