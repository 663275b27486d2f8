import type { ItemReference } from '../context';
import type { ItemCounts, LibraryItem } from '../items';

export const MAX_PLAYLIST_NAME_LENGTH = 100;

export interface Playlist {
  id: string;
  name: string;
  createdAt: string;
  updatedAt: string;
}

export interface PlaylistSummary extends Playlist, ItemCounts {
  /** Up to four distinct covers from the start of the playlist. */
  artworkPaths: string[];
}

export interface PlaylistEntryReference extends ItemReference {
  /** Identifies one occurrence, because an item can appear twice. */
  entryId: number;
}

export interface PlaylistItem extends PlaylistEntryReference {
  playlistId: string;
  /** Increases along the playlist. A removal leaves a gap. */
  position: number;
}

export type PlaylistEntry = LibraryItem & PlaylistEntryReference;
