/**
 * 'tracks' also covers albums, artists, genres and favorite tracks. 'membership' is a change that
 * can add a track to a collection or remove one, which a transfer cannot.
 */
export type DataTopic =
  | 'tracks'
  | 'playlists'
  | 'history'
  | 'downloads'
  | 'stations'
  | 'searches'
  | 'storage'
  | 'membership';

/** Includes the topics that a table changes through a trigger. Other tables have no reader. */
const TOPICS_BY_TABLE: Partial<Record<string, DataTopic[]>> = {
  albums: ['tracks', 'membership'],
  artists: ['tracks'],
  files: ['tracks', 'membership'],
  genres: ['tracks'],
  keepRules: ['downloads'],
  keptFiles: ['downloads'],
  localCopies: ['downloads', 'tracks'],
  playEvents: ['history'],
  playlistItems: ['playlists', 'membership'],
  playlists: ['playlists', 'membership'],
  recentSearches: ['searches'],
  stations: ['stations'],
  tracks: ['tracks', 'downloads', 'membership'],
  trackStats: ['history', 'membership'],
};

export function getChangedTopics(tables: ReadonlySet<string>): Set<DataTopic> {
  return new Set([...tables].flatMap((table) => TOPICS_BY_TABLE[table] ?? []));
}
