import type { UseQueryResult } from '@tanstack/react-query';
import { useDeferredValue, type ReactNode } from 'react';
import { RemovedState, type RemovedStateProps } from '../RemovedState';
import { QueryView } from '../ui/QueryView';
import { Screen } from '../ui/Screen';
import { SkeletonRows } from '../ui/SkeletonRows';
import { SkeletonHero } from './CollectionHero';

interface CollectionQueryViewProps<Data> extends RemovedStateProps {
  /** Its data is null once the collection has left the library. */
  query: UseQueryResult<Data | null>;
  /** Has the layout of the screen's hero below the header. */
  heroSkeleton?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Renders a detail screen, or its loading, error or removed state below a plain header. */
export function CollectionQueryView<Data>({
  query,
  kind,
  icon,
  heroSkeleton = <SkeletonHero />,
  children,
}: CollectionQueryViewProps<Data>): ReactNode {
  const data = query.isSuccess ? query.data : null;
  // The content first renders in short slices. Later changes, such as a reorder, show at once.
  const showsContent = useDeferredValue(data !== null, false);
  if (showsContent && data !== null) return children(data);

  const skeleton = (
    <>
      {heroSkeleton}
      <SkeletonRows />
    </>
  );
  return (
    <Screen title={query.isPending || data !== null ? '' : kind}>
      <QueryView query={query} skeleton={skeleton}>
        {() => (data === null ? <RemovedState kind={kind} icon={icon} /> : skeleton)}
      </QueryView>
    </Screen>
  );
}
