import type { SqlRow } from '../../database';
import { UNKNOWN_ALBUM, UNKNOWN_ARTIST } from '../../library';
import type { SqlDatabase } from '../../platform';
import { selectAllPages } from '../../playlists';
import { getBaseName } from '../../text';
import type { BackupTrack } from '../format/Backup';

export const IS_EXPORTED_ALBUM = `albums.isFavorite
  OR albums.id IN (SELECT collectionId FROM keepRules WHERE type = 'album')`;
/** A playlist that follows a file returns with that file. */
export const IS_EXPORTED_PLAYLIST = `NOT isHidden AND NOT EXISTS (
  SELECT 1 FROM playlistFiles WHERE playlistFiles.playlistId = playlists.id AND isFollowed)`;

/** A scan finds every other track again, as it was. */
const HAS_USER_DATA = `tracks.isFavorite OR trackStats.trackId IS NOT NULL
  OR tracks.id IN (SELECT trackId FROM playEvents)
  OR albumId IN (SELECT id FROM albums WHERE ${IS_EXPORTED_ALBUM})
  OR EXISTS (SELECT 1 FROM playlistItems CROSS JOIN playlists ON playlists.id = playlistId
    WHERE playlistItems.trackId = tracks.id AND ${IS_EXPORTED_PLAYLIST})`;

export interface ExportedTrackRow extends SqlRow<
  Omit<BackupTrack, 'tags' | 'file'> &
    BackupTrack['tags'] &
    Omit<BackupTrack['file'], 'source' | 'startSample'>
> {
  rowId: number;
  id: string;
  albumId: string | null;
  sourceId: string;
  hasTagKey: number;
  startSample: number | null;
}

/** A track that waits for a restored server counts as that server's. */
export function selectExportedTracks(database: SqlDatabase): Promise<ExportedTrackRow[]> {
  return selectAllPages<ExportedTrackRow>(({ limit }, lastRow) =>
    database.query(
      `SELECT tracks.rowid AS rowId, tracks.id, albumId, title, artist, albumTitle, albumArtist, year,
        tracks.discNo, tracks.trackNo, tracks.durationMs, tagKey IS NOT NULL AS hasTagKey,
        COALESCE(serverId, files.sourceId) AS sourceId, path, files.fileSize, modifiedAt, contentHash,
        audioKey, startSample, isFavorite, COALESCE(playCount, 0) AS playCount,
        lastPlayedAt, resumePositionMs
       FROM tracks CROSS JOIN files ON files.id = tracks.fileId
         CROSS JOIN trackFiles ON trackFiles.trackId = tracks.id AND trackFiles.fileId = files.id
         LEFT JOIN trackStats ON trackStats.trackId = tracks.id
         LEFT JOIN awaitedSources ON awaitedSources.id = files.sourceId
       WHERE tracks.rowid > ? AND (${HAS_USER_DATA}) ORDER BY tracks.rowid LIMIT ?`,
      [lastRow?.rowId ?? 0, limit],
    ),
  );
}

/** Fallback values are not tags, so they are exported as null. */
export function createBackupTrack(row: ExportedTrackRow, source: number): BackupTrack {
  const { title, artist, albumTitle, albumArtist, year, discNo, trackNo } = row;
  const { path, fileSize, modifiedAt, contentHash, audioKey } = row;
  const startSample = row.startSample ?? undefined;
  const hasFallbackTitle = !row.hasTagKey && title === getBaseName(path).normalize('NFC');
  return {
    tags: {
      title: hasFallbackTitle ? null : title,
      artist: artist === UNKNOWN_ARTIST ? null : artist,
      albumTitle: albumTitle === UNKNOWN_ALBUM ? null : albumTitle,
      albumArtist,
      year,
      discNo,
      trackNo,
    },
    durationMs: row.durationMs,
    file: { source, path, fileSize, modifiedAt, contentHash, audioKey, startSample },
    isFavorite: row.isFavorite === 1,
    playCount: row.playCount,
    lastPlayedAt: row.lastPlayedAt,
    resumePositionMs: row.resumePositionMs,
  };
}
