import type { PlayerItem, PlayerMetadata } from '@linnet/core/platform';
import { TrackType, type Track, type TrackMetadataBase } from 'react-native-track-player';

export const MS_PER_SECOND = 1000;

export function buildNativeMetadata({
  title,
  artist,
  album,
  artworkUri,
  durationMs,
}: PlayerMetadata): TrackMetadataBase {
  return {
    title,
    artist,
    album,
    isLiveStream: durationMs === null,
    ...(durationMs !== null && { duration: durationMs / MS_PER_SECOND }),
    // A null `artwork` crashes iOS, and an empty one crashes Android.
    ...(artworkUri !== null && { artwork: artworkUri }),
  };
}

export function buildNativeTrack({ loadId, url, headers, isHls, metadata }: PlayerItem): Track {
  return {
    ...buildNativeMetadata(metadata),
    loadId,
    url,
    ...(headers && { headers }),
    type: isHls ? TrackType.HLS : TrackType.Default,
  };
}

export function getLoadId(track: Track | undefined): number | null {
  return typeof track?.loadId === 'number' ? track.loadId : null;
}
