import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { ErrorState } from './ErrorState';
import { SkeletonRows } from './SkeletonRows';

interface QueryViewProps<Data> {
  query: UseQueryResult<Data>;
  /** Shown during the first load. Defaults to list rows. */
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Renders the loading, error or loaded state of `query`. */
export function QueryView<Data>({
  query,
  skeleton = <SkeletonRows />,
  children,
}: QueryViewProps<Data>): ReactNode {
  if (query.isPending) return skeleton;
  if (query.isError)
    return (
      <ErrorState
        title="This couldn’t be loaded"
        error={query.error}
        onRetry={() => void query.refetch()}
      />
    );
  return children(query.data);
}
