import type { Core } from '@linnet/core';
import { countListedTracks, type AlbumDetail } from '@linnet/core/library';
import { useLocationFilterStore } from '../../stores/useLibraryTab';
import { Artwork } from '../Artwork';
import type { Collection } from './Collection';

/** Its list follows the On this phone filter. */
export function createAlbumCollection({ library }: Core, album: AlbumDetail): Collection {
  const { isOnDeviceOnly } = useLocationFilterStore.getState();
  return {
    list: {
      title: album.title,
      itemCount: countListedTracks(album, isOnDeviceOnly),
      loadItems: (range) => library.listAlbumReferences(album.id, range, isOnDeviceOnly),
    },
    keepable: { type: 'album', id: album.id },
    subtitle: album.albumArtist,
    backdropPath: album.artworkPath,
    renderArtwork: (size, borderRadius) => (
      <Artwork
        artworkPath={album.artworkPath}
        name={album.title}
        size={size}
        borderRadius={borderRadius}
      />
    ),
    favorite: {
      isFavorite: album.isFavorite,
      setFavorite: (isFavorite) => library.setAlbumFavorite(album.id, isFavorite),
    },
    extraActions: [],
  };
}
