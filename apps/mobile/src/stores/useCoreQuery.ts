import type { DataTopic } from '@linnet/core/context';
import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';

export interface CoreQuery<Data> {
  /** Must contain every value that `load` depends on. */
  key: readonly unknown[];
  /** The query reloads when core reports a change to one of these. */
  topics: DataTopic[];
  load: () => Promise<Data>;
  /** Defers loading and reloading until it is false again. */
  isPaused?: boolean;
}

/** When `key` changes, the previous data stays on screen until the new data has loaded. */
export function useCoreQuery<Data>({
  key,
  topics,
  load,
  isPaused,
}: CoreQuery<Data>): UseQueryResult<Data> {
  return useQuery({
    queryKey: key,
    queryFn: load,
    enabled: !isPaused,
    meta: { topics },
    placeholderData: keepPreviousData,
  });
}
