/** 'tracks' also covers albums, artists, genres and favorite tracks. */
export type DataTopic = 'tracks' | 'playlists' | 'history' | 'downloads' | 'stations';

/** Includes the topics that a table changes through a trigger. No screen reads the other tables. */
const TOPICS_BY_TABLE: Partial<Record<string, DataTopic[]>> = {
  albums: ['tracks'],
  artists: ['tracks'],
  downloads: ['downloads'],
  playEvents: ['history'],
  playlistItems: ['playlists'],
  playlists: ['playlists'],
  stations: ['stations'],
  tracks: ['tracks'],
};

export function getChangedTopics(tables: ReadonlySet<string>): Set<DataTopic> {
  return new Set([...tables].flatMap((table) => TOPICS_BY_TABLE[table] ?? []));
}
