import type { SearchResult } from '@linnet/core/home';
import type { ReactNode } from 'react';
import { Artwork } from '../../components/Artwork';
import { ArtistArtwork } from '../../components/collections/ArtistArtwork';
import { ItemArtwork } from '../../components/items/ItemArtwork';
import { PlaylistArtwork } from '../../components/playlists/PlaylistArtwork';
import { CategoryArtwork } from '../categories/CategoryArtwork';

interface ResultArtworkProps {
  result: SearchResult;
  size: number;
  borderRadius?: number;
}

export function ResultArtwork({ result, ...layout }: ResultArtworkProps): ReactNode {
  switch (result.section) {
    case 'artists':
      return <ArtistArtwork artist={result.artist} size={layout.size} />;
    case 'albums':
      return <Artwork artworkPath={result.album.artworkPath} name={result.name} {...layout} />;
    case 'genres':
    case 'composers':
      return <CategoryArtwork kind={result.section} category={result.category} {...layout} />;
    case 'playlists':
      return <PlaylistArtwork playlist={result.playlist} {...layout} />;
    default:
      return <ItemArtwork item={result.item} {...layout} />;
  }
}

export function getResultArtworkPath(result: SearchResult): string | null {
  switch (result.section) {
    case 'artists':
      return result.artist.artworkPath;
    case 'albums':
      return result.album.artworkPath;
    case 'genres':
    case 'composers':
      return result.category.artworkPath;
    case 'playlists':
      return result.playlist.artworkPaths[0] ?? null;
    default:
      return result.item.itemType === 'track' ? result.item.track.artworkPath : null;
  }
}
