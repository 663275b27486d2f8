import type { AwaitedSourceSummary } from '@linnet/core/backup';
import type { UseQueryResult } from '@tanstack/react-query';
import { useCore } from '../../stores/useCore';
import { useCoreQuery } from '../../stores/useCoreQuery';

export const LAST_BACKUP_QUERY_KEY = ['lastBackupTime'];

export function useLastBackupTime(): UseQueryResult<string | null> {
  const { backup } = useCore();
  return useCoreQuery({ key: LAST_BACKUP_QUERY_KEY, topics: [], load: backup.getLastBackupTime });
}

export function useAwaitedSources(): UseQueryResult<AwaitedSourceSummary[]> {
  const { backup } = useCore();
  return useCoreQuery({
    key: ['awaitedSources'],
    topics: ['tracks'],
    load: () => backup.listAwaitedSources(),
  });
}

export function countWaitingTracks(sources: readonly AwaitedSourceSummary[]): number {
  return sources.reduce((sum, { waitingTrackCount }) => sum + waitingTrackCount, 0);
}
