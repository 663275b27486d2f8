import type { Track } from '@linnet/core/library';
import type { UseQueryResult } from '@tanstack/react-query';
import { useCore } from '../../stores/useCore';
import { useCoreQuery } from '../../stores/useCoreQuery';

/** Loads the fields that a `TrackSummary` lacks, such as the lyrics and the sample rate. */
export function useTrack(trackId: string): UseQueryResult<Track | null> {
  const { library } = useCore();
  return useCoreQuery({
    key: ['playingTrack', trackId],
    topics: ['tracks'],
    load: () => library.getTrack(trackId),
  });
}
