import type { KeepableCollection, ListedKeepRule } from '@linnet/core/transfers';
import type { LucideIcon } from 'lucide-react-native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Heart from 'lucide-react-native/icons/heart';
import Plane from 'lucide-react-native/icons/plane';
import type { ReactNode } from 'react';
import { Artwork } from '../../components/Artwork';
import { formatProgress } from '../../components/downloads/formatProgress';
import { KeepSheet } from '../../components/downloads/KeepSheet';
import { joinDetails } from '../../components/items/itemLabels';
import { IconButton } from '../../components/ui/IconButton';
import { IconTile } from '../../components/ui/IconTile';
import { ProgressBar } from '../../components/ui/ProgressBar';
import { Text } from '../../components/ui/Text';
import { openScreen } from '../../navigation/openScreen';
import { openOverlay } from '../../stores/overlayStore';
import { radius } from '../../theme/tokens';
import { CARD_ARTWORK_SIZE, DownloadCardFrame } from './DownloadCardFrame';

/** A type with an icon has no name or cover of its own. */
const COLLECTION_TYPES: Record<KeepableCollection['type'], { label: string; icon?: LucideIcon }> = {
  album: { label: 'Album' },
  artist: { label: 'Artist' },
  composer: { label: 'Composer' },
  genre: { label: 'Genre' },
  playlist: { label: 'Playlist' },
  directory: { label: 'Folder' },
  favorites: { label: 'Favorites', icon: Heart },
  trip: { label: 'Your trip', icon: Plane },
};

function openCollection(collection: KeepableCollection): void {
  switch (collection.type) {
    case 'album':
      openScreen('Album', { albumId: collection.id });
      break;
    case 'artist':
      openScreen('Artist', { artistKey: collection.id });
      break;
    case 'composer':
    case 'genre':
      openScreen('Category', { kind: `${collection.type}s`, categoryKey: collection.id });
      break;
    case 'directory':
      openScreen('Directory', { sourceId: collection.sourceId, path: collection.path });
      break;
    case 'playlist':
      openScreen('Playlist', { playlistId: collection.id });
      break;
    case 'favorites':
      openScreen('Favorites');
      break;
    case 'trip':
      openScreen('Trip');
      break;
  }
}

export function KeepRuleCard({ rule }: { rule: ListedKeepRule }): ReactNode {
  const { collection, artworkPath, downloadedCount, trackCount } = rule;
  const { label, icon } = COLLECTION_TYPES[collection.type];
  const name = icon ? label : rule.name;
  const isPerson = collection.type === 'artist' || collection.type === 'composer';
  return (
    <DownloadCardFrame
      title={name}
      artwork={
        icon ? (
          <IconTile icon={icon} size={CARD_ARTWORK_SIZE} />
        ) : (
          <Artwork
            artworkPath={artworkPath}
            name={name}
            size={CARD_ARTWORK_SIZE}
            borderRadius={isPerson ? radius.pill : radius.sm}
          />
        )
      }
      status={
        <>
          <Text variant="caption" color="textSecondary" isTabular>
            {joinDetails([!icon && label, formatProgress(rule)])}
          </Text>
          {downloadedCount < trackCount && (
            <ProgressBar
              label={`Download of ${name}`}
              value={downloadedCount}
              maxValue={trackCount}
              height={3}
            />
          )}
        </>
      }
      buttons={
        <IconButton
          icon={Ellipsis}
          size={20}
          color="textSecondary"
          label={`Options for ${name}`}
          onPress={() => openOverlay(<KeepSheet collection={collection} name={name} />)}
        />
      }
      onPress={() => openCollection(collection)}
    />
  );
}
