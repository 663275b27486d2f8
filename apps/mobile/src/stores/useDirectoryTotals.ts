import type { DirectoryTotals } from '@linnet/core/library';
import { useCore } from './useCore';
import { useCoreQuery } from './useCoreQuery';

/** Returns undefined during the first load. */
export function useDirectoryTotals(
  sourceId: string,
  directoryPath: string,
): DirectoryTotals | undefined {
  const { library } = useCore();
  return useCoreQuery({
    key: ['directoryTotals', sourceId, directoryPath],
    topics: ['tracks'],
    load: () => library.getDirectoryTotals(sourceId, directoryPath),
  }).data;
}
