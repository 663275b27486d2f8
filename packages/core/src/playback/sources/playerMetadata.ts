import type { LibraryItem } from '../../items';
import type { PlatformServices, PlayerMetadata } from '../../platform';
import { getThumbnailPath } from '../../scanner';

/** What the lock screen is made from. */
export interface LockScreenContent {
  item: LibraryItem;
  streamTitle: string | null;
  /** Replaces the artist. */
  waitLabel: string | null;
}

/** Android copies the bitmap to the system with each update of its notification. */
function getArtworkUri({ deviceInfo, fileStorage }: PlatformServices, artworkPath: string): string {
  const isAndroid = deviceInfo.operatingSystem === 'android';
  return fileStorage.getUri(isAndroid ? getThumbnailPath(artworkPath) : artworkPath);
}

/** A station shows its stream title above its name, as a track shows its title above its artist. */
export function buildPlayerMetadata(
  services: PlatformServices,
  { item, streamTitle, waitLabel }: LockScreenContent,
): PlayerMetadata {
  if (item.itemType === 'station') {
    const { name } = item.station;
    return {
      title: streamTitle ?? name,
      artist: streamTitle === null ? '' : name,
      album: '',
      artworkUri: null,
      durationMs: null,
    };
  }
  const { title, artist, albumTitle, artworkPath, durationMs } = item.track;
  return {
    title,
    artist: waitLabel ?? artist,
    album: albumTitle,
    artworkUri: artworkPath === null ? null : getArtworkUri(services, artworkPath),
    // A timeline would show the silence of the wait as progress of the song.
    durationMs: waitLabel === null ? durationMs : null,
  };
}
