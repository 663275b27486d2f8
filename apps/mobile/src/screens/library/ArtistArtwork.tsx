import type { ArtistSummary } from '@linnet/core/library';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { Artwork } from '../../components/Artwork';
import { radius } from '../../theme/tokens';

interface ArtistArtworkProps {
  artist: ArtistSummary;
  size: number;
}

export function ArtistArtwork({ artist, size }: ArtistArtworkProps): ReactNode {
  return (
    <Artwork
      artworkPath={artist.artworkPath}
      name={artist.name}
      size={size}
      borderRadius={radius.pill}
      placeholderIcon={UserRound}
    />
  );
}
