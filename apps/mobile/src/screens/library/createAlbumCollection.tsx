import type { Core } from '@linnet/core';
import type { AlbumDetail } from '@linnet/core/library';
import { Artwork } from '../../components/Artwork';
import type { Collection } from '../../components/collections/Collection';

export function createAlbumCollection({ library }: Core, album: AlbumDetail): Collection {
  return {
    list: {
      title: album.title,
      itemCount: album.trackCount,
      loadItems: (range) => library.listAlbumReferences(album.id, range),
    },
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
    extraActions: [],
  };
}
