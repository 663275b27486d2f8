import type { TripAlbum } from '@linnet/core/transfers';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { Artwork } from '../../../components/Artwork';
import { joinDetails } from '../../../components/items/itemLabels';
import { IconButton } from '../../../components/ui/IconButton';
import { ListRow } from '../../../components/ui/ListRow';
import { openScreen } from '../../../navigation/openScreen';
import { sizes } from '../../../theme/tokens';

function describeReason({ reason, lastPlayedAt }: TripAlbum): string {
  if (reason === 'favorite') return 'Favorite';
  if (reason === 'new') return 'New';
  return lastPlayedAt === null ? 'Unplayed' : 'Rediscover';
}

interface ProposedAlbumRowProps {
  album: TripAlbum;
  onSwap: () => void;
  onRemove: () => void;
}

export function ProposedAlbumRow({ album, onSwap, onRemove }: ProposedAlbumRowProps): ReactNode {
  const { title, albumArtist, artworkPath } = album;
  return (
    <ListRow
      onPress={() => openScreen('Album', { albumId: album.id })}
      title={title}
      subtitle={joinDetails([describeReason(album), albumArtist])}
      leading={<Artwork artworkPath={artworkPath} name={title} size={sizes.rowArtwork} />}
      buttons={
        <>
          <IconButton
            icon={RefreshCw}
            size={18}
            color="accentText"
            label={`Swap ${title}`}
            onPress={onSwap}
          />
          <IconButton
            icon={X}
            size={20}
            color="textSecondary"
            label={`Remove ${title}`}
            onPress={onRemove}
          />
        </>
      }
    />
  );
}
