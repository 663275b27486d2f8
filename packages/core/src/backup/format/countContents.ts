import type { Backup } from './Backup';

/** What a backup holds, in the terms that its screens show. */
export interface BackupContents {
  playlistCount: number;
  /** Tracks, albums, artists and stations. */
  favoriteCount: number;
  playCount: number;
  stationCount: number;
  serverCount: number;
  downloadRuleCount: number;
}

function countFavoriteElements(elements: readonly { isFavorite: boolean }[]): number {
  return elements.filter(({ isFavorite }) => isFavorite).length;
}

export function countContents(backup: Backup): BackupContents {
  const { tracks, albums, stations, favoriteArtists } = backup;
  return {
    playlistCount: backup.playlists.length,
    favoriteCount:
      countFavoriteElements(tracks) +
      countFavoriteElements(albums) +
      countFavoriteElements(stations) +
      favoriteArtists.length,
    playCount: tracks.reduce((sum, { playCount }) => sum + playCount, 0),
    stationCount: stations.length,
    serverCount: backup.sources.filter(({ server }) => server !== null).length,
    downloadRuleCount: backup.downloadRules.length,
  };
}
