import { createStationReference, createTrackReference, type ItemReference } from '../context';
import type { ItemCounts, LibraryItem } from '../items';
import type { ListEntry } from '../listFiles';
import type { SmartRules } from './smart/SmartRules';

export interface Playlist {
  id: string;
  name: string;
  createdAt: string;
  updatedAt: string;
}

export interface PlaylistSummary extends Playlist, ItemCounts {
  /** The entries whose song is not in the library. They are not part of `itemCount`. */
  unresolvedCount: number;
  /** Up to four distinct covers from the start of the playlist. */
  artworkPaths: string[];
  /** The path of the file that the playlist follows, within its source. */
  filePath: string | null;
  /** A playlist with rules has no entries of its own. */
  smartRules: SmartRules | null;
}

export interface PlaylistEntryReference extends ItemReference {
  /** Identifies one occurrence, because an item can appear twice. */
  entryId: number;
}

/** An entry of a playlist file that matches no track, or more than one. */
export interface UnresolvedEntry extends ListEntry {
  itemType: 'unresolved';
  entryId: number;
}

export type PlaylistEntry = (LibraryItem & PlaylistEntryReference) | UnresolvedEntry;

/** A row of `playlistItems`. */
export interface PlaylistItem {
  entryId: number;
  playlistId: string;
  /** Increases along the playlist. A removal leaves a gap. */
  position: number;
  trackId: string | null;
  stationId: string | null;
  entryLocation: string | null;
  entryTitle: string | null;
  entryDurationMs: number | null;
}

/** Returns null for an unresolved item. */
export function getItemReference({ trackId, stationId }: PlaylistItem): ItemReference | null {
  if (trackId !== null) return createTrackReference(trackId);
  return stationId === null ? null : createStationReference(stationId);
}

export function getListEntry(item: PlaylistItem): ListEntry {
  return {
    location: item.entryLocation ?? '',
    title: item.entryTitle ?? '',
    durationMs: item.entryDurationMs,
  };
}
