import type { LibraryItem } from '@linnet/core/items';
import Radio from 'lucide-react-native/icons/radio';
import type { ReactNode } from 'react';
import { Artwork } from '../Artwork';

interface ItemArtworkProps {
  item: LibraryItem;
  size: number;
  borderRadius?: number;
}

export function ItemArtwork({ item, ...layout }: ItemArtworkProps): ReactNode {
  if (item.itemType === 'station')
    return (
      <Artwork artworkPath={null} name={item.station.name} placeholderIcon={Radio} {...layout} />
    );
  return <Artwork artworkPath={item.track.artworkPath} name={item.track.albumTitle} {...layout} />;
}
