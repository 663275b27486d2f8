/** 'tracks' also covers albums, artists, genres and favorite tracks. */
export type DataTopic = 'tracks' | 'playlists' | 'history' | 'downloads' | 'stations';

/** Includes the topics that a table changes through a trigger. Other tables have no reader. */
const TOPICS_BY_TABLE: Partial<Record<string, DataTopic[]>> = {
  albums: ['tracks'],
  artists: ['tracks'],
  files: ['tracks'],
  genres: ['tracks'],
  localCopies: ['downloads', 'tracks'],
  playEvents: ['history'],
  playlistItems: ['playlists'],
  playlists: ['playlists'],
  stations: ['stations'],
  tracks: ['tracks', 'downloads'],
  trackStats: ['history'],
};

export function getChangedTopics(tables: ReadonlySet<string>): Set<DataTopic> {
  return new Set([...tables].flatMap((table) => TOPICS_BY_TABLE[table] ?? []));
}
