import type { LibraryItem } from '@linnet/core/items';
import type { ReactNode } from 'react';
import { Artwork } from '../Artwork';
import { StationArtwork } from './StationArtwork';

interface ItemArtworkProps {
  item: LibraryItem;
  size: number;
  borderRadius?: number;
}

export function ItemArtwork({ item, ...layout }: ItemArtworkProps): ReactNode {
  if (item.itemType === 'station') return <StationArtwork name={item.station.name} {...layout} />;
  return <Artwork artworkPath={item.track.artworkPath} name={item.track.albumTitle} {...layout} />;
}
