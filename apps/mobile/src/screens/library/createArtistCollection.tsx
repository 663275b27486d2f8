import type { Core } from '@linnet/core';
import { countListedTracks, type ArtistDetail } from '@linnet/core/library';
import { ArtistArtwork } from '../../components/collections/ArtistArtwork';
import type { Collection } from '../../components/collections/Collection';
import { useLocationFilterStore } from '../../stores/useLibraryTab';
import { formatArtistCounts } from './formatArtistCounts';

/** Its list follows the On this phone filter. */
export function createArtistCollection({ library }: Core, artist: ArtistDetail): Collection {
  const { isOnDeviceOnly } = useLocationFilterStore.getState();
  return {
    list: {
      title: artist.name,
      itemCount: countListedTracks(artist, isOnDeviceOnly),
      loadItems: (range) => library.listArtistReferences(artist.artistKey, range, isOnDeviceOnly),
    },
    keepable: { type: 'artist', id: artist.artistKey },
    subtitle: formatArtistCounts(artist),
    backdropPath: artist.artworkPath,
    renderArtwork: (size) => <ArtistArtwork artist={artist} size={size} />,
    favorite: {
      isFavorite: artist.isFavorite,
      setFavorite: (isFavorite) => library.setArtistFavorite(artist.artistKey, isFavorite),
    },
    extraActions: [],
  };
}
