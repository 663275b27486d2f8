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

export function buildNativeTrack({ loadId, url, isHls, metadata }: PlayerItem): Track {
  return {
    ...buildNativeMetadata(metadata),
    loadId,
    url,
    type: isHls ? TrackType.HLS : TrackType.Default,
  };
}

/**
 * Android 11 and 12 offer Next only while the native queue has a next track, so this silent one
 * follows a `track` that has no other. It shows the same metadata.
 */
export function buildPlaceholderTrack(track: Track, silenceUri: string): Track {
  const { title, artist, album, artwork } = track;
  const previousLoadId = getLoadId(track);
  return {
    title,
    artist,
    album,
    url: silenceUri,
    ...(artwork !== undefined && { artwork }),
    ...(previousLoadId !== null && { previousLoadId }),
  };
}

/** Returns the `loadId` of the item that has ended when the placeholder `track` becomes active. */
export function getPreviousLoadId(track: Track | undefined): number | null {
  return typeof track?.previousLoadId === 'number' ? track.previousLoadId : null;
}

export function getLoadId(track: Track | undefined): number | null {
  return typeof track?.loadId === 'number' ? track.loadId : null;
}
