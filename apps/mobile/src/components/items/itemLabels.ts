import type { ItemReference } from '@linnet/core/context';
import type { ItemCounts, LibraryItem } from '@linnet/core/items';
import { splitNumberedMovement, type TrackSummary } from '@linnet/core/library';
import { getDisplayHost } from '@linnet/core/text';
import { formatCount } from '../../messages/formatValues';

export const DETAIL_SEPARATOR = ' · ';
/** A shorter name of a work leaves its movement visible in a row. */
const MIN_LONG_WORK_LENGTH = 15;

export function getItemTitle(item: LibraryItem): string {
  return item.itemType === 'track' ? item.track.title : item.station.name;
}

/** Takes a long work's name out of `title`, where it would push the movement off a single line. */
export function splitRowTitle(title: string): { shortTitle: string; workTitle: string | null } {
  const work = splitNumberedMovement(title);
  return work && work.title.length >= MIN_LONG_WORK_LENGTH
    ? { shortTitle: work.movementTitle, workTitle: work.title }
    : { shortTitle: title, workTitle: null };
}

/** Returns the track's artist or the station's host. */
export function getItemSubtitle(item: LibraryItem): string {
  return item.itemType === 'track' ? item.track.artist : getDisplayHost(item.station.url);
}

/** Returns "7", or "B2" for a track on a record side. */
export function formatTrackNumber({ trackSide, trackNo }: TrackSummary): string | null {
  return trackNo === null ? null : `${trackSide ?? ''}${trackNo}`;
}

/** Joins the parts that are present: "2024 · 8 songs". */
export function joinDetails(parts: (string | number | null | false | undefined)[]): string {
  return parts.filter(Boolean).join(DETAIL_SEPARATOR);
}

/** Returns "8 songs", "1 station" or "8 songs · 1 station". */
export function formatItemCounts({ itemCount, stationCount }: ItemCounts): string {
  const trackCount = itemCount - stationCount;
  return joinDetails([
    (trackCount > 0 || stationCount === 0) && formatCount(trackCount, 'song'),
    stationCount > 0 && formatCount(stationCount, 'station'),
  ]);
}

/** Returns "8 songs", "1 station", or "9 items" for a mixed list. */
export function describeItems(items: readonly ItemReference[]): string {
  if (items.every((item) => item.itemType === 'track')) return formatCount(items.length, 'song');
  const hasOnlyStations = items.every((item) => item.itemType === 'station');
  return formatCount(items.length, hasOnlyStations ? 'station' : 'item');
}
