import type { UseQueryResult } from '@tanstack/react-query';
import { useDeferredValue, type ReactNode } from 'react';
import { usePrefetchedCoverColor } from '../../stores/useCoverColor';
import { CoverTheme } from '../CoverTheme';
import { RemovedState, type RemovedStateProps } from '../RemovedState';
import { QueryView } from '../ui/QueryView';
import { Screen } from '../ui/Screen';
import { SkeletonRows } from '../ui/SkeletonRows';
import { SkeletonHero } from './CollectionHero';

interface CollectionQueryViewProps<Data> extends RemovedStateProps {
  /** Its data is null once the collection has left the library. */
  query: UseQueryResult<Data | null>;
  /** Returns the cover whose color the screen takes. */
  getArtworkPath: (data: Data) => string | null;
  /** Has the layout of the screen's hero below the header. */
  heroSkeleton?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Renders a detail screen, or its loading, error or removed state below a plain header. */
export function CollectionQueryView<Data>({
  query,
  getArtworkPath,
  kind,
  icon,
  heroSkeleton = <SkeletonHero />,
  children,
}: CollectionQueryViewProps<Data>): ReactNode {
  const data = query.isSuccess ? query.data : null;
  // Waiting for the color spares the content a first render in grey.
  const hasColor = usePrefetchedCoverColor(data === null ? undefined : getArtworkPath(data));
  // The content first renders in short slices. Later changes, such as a reorder, show at once.
  const showsContent = useDeferredValue(data !== null && hasColor, false);
  if (showsContent && data !== null)
    return <CoverTheme artworkPath={getArtworkPath(data)}>{children(data)}</CoverTheme>;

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
