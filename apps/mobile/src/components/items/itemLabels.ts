import type { LibraryItem } from '@linnet/core/model/LibraryItem';
import { getDisplayHost } from '@linnet/core/text/urls';

export function getItemTitle(item: LibraryItem): string {
  return item.itemType === 'track' ? item.track.title : item.station.name;
}

/** Returns the track's artist or the station's host. */
export function getItemSubtitle(item: LibraryItem): string {
  return item.itemType === 'track' ? item.track.artist : getDisplayHost(item.station.url);
}
