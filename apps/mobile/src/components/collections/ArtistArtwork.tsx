import type { ArtistProfile } from '@linnet/core/library';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { radius } from '../../theme/tokens';
import { Artwork } from '../Artwork';

interface ArtistArtworkProps {
  artist: ArtistProfile;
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
