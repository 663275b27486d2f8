import type { LibraryItem } from '../../items';
import type { FileStorage, PlayerMetadata } from '../../platform';

/** A station shows its stream title above its name, as a track shows its title above its artist. */
export function buildPlayerMetadata(
  fileStorage: FileStorage,
  item: LibraryItem,
  streamTitle: string | null,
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
  const artworkUri = artworkPath === null ? null : fileStorage.getUri(artworkPath);
  return { title, artist, album: albumTitle, artworkUri, durationMs };
}
