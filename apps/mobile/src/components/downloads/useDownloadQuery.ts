import type { DownloadTotals } from '@linnet/core/transfers';
import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useCore } from '../../stores/useCore';
import { useCoreQuery, type CoreQuery } from '../../stores/useCoreQuery';

/** Beyond this many downloads, a query that reads them all takes tens of milliseconds. */
const MAX_CHEAP_DOWNLOAD_COUNT = 2000;

export function useDownloadTotals(): UseQueryResult<DownloadTotals> {
  const load = useCore().downloads.getTotals;
  return useCoreQuery({ key: ['downloadTotals'], topics: ['downloads'], load });
}

/** Like `useCoreQuery`, for a query whose cost grows with the number of downloads. */
export function useDownloadQuery<Data>({
  key,
  topics,
  load,
}: CoreQuery<Data>): UseQueryResult<Data> {
  const { activeCount = 0, doneCount = 0 } = useDownloadTotals().data ?? {};
  return useQuery({
    queryKey: key,
    queryFn: load,
    meta: { topics, isCostly: activeCount + doneCount > MAX_CHEAP_DOWNLOAD_COUNT },
    placeholderData: keepPreviousData,
  });
}
