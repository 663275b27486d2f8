import { v4 as createUuid } from 'uuid';
import {
  buildInsert,
  buildPlaceholders,
  buildUpdate,
  queryInChunks,
  splitIntoChunks,
  type SqlRow,
} from '../../database';
import type { SqlDatabase, SqlStatement } from '../../platform';
import { buildArtistInsert, buildUnknownAlbumAssignment } from '../albums/albumGroupingRepository';
import type { ScannedTrack, TrackIdentity, TrackWrite } from '../reading/ScannedTrack';

const NON_ASCII_PATTERN = '*[^\t-~]*';

async function selectIdentities(
  database: SqlDatabase,
  condition: string,
  parameters: string[],
): Promise<TrackIdentity[]> {
  const rows = await database.query<SqlRow<TrackIdentity>>(
    `SELECT id, path, documentId, fileSize, modifiedAt, contentHash, sidecarSignature, tagKey,
       isAbsentFromSource, isInLibrary, isAbsentFromSource AND NOT missing AS isOnlyCopy
     FROM tracks WHERE ${condition}`,
    parameters,
  );
  return rows.map((row) => ({
    ...row,
    isAbsentFromSource: row.isAbsentFromSource === 1,
    isInLibrary: row.isInLibrary === 1,
    isOnlyCopy: row.isOnlyCopy === 1,
  }));
}

export function selectDirectoryTracks(
  database: SqlDatabase,
  sourceId: string,
  directoryPath: string,
): Promise<TrackIdentity[]> {
  return selectIdentities(database, 'sourceId = ? AND directoryPath = ?', [
    sourceId,
    directoryPath,
  ]);
}

export function selectImportedTracks(database: SqlDatabase): Promise<TrackIdentity[]> {
  return selectIdentities(database, 'sourceId IS NULL', []);
}

export function selectImportedTracksByHash(
  database: SqlDatabase,
  contentHash: string,
): Promise<TrackIdentity[]> {
  return selectIdentities(database, "contentHash = ? AND sourceType = 'imported'", [contentHash]);
}

export async function selectDirectoryPaths(
  database: SqlDatabase,
  sourceId: string,
): Promise<string[]> {
  const rows = await database.query<{ directoryPath: string }>(
    'SELECT DISTINCT directoryPath FROM tracks WHERE sourceId = ?',
    [sourceId],
  );
  return rows.map((row) => row.directoryPath);
}

/** Returns those of `contentHashes` that a track of the source already has. */
export async function selectKnownHashes(
  database: SqlDatabase,
  sourceId: string,
  contentHashes: string[],
): Promise<Set<string>> {
  if (contentHashes.length === 0) return new Set();
  const rows = await database.query<{ contentHash: string }>(
    `SELECT contentHash FROM tracks INDEXED BY tracksByContentHash
     WHERE contentHash IN (${buildPlaceholders(contentHashes)}) AND sourceId = ?`,
    [...contentHashes, sourceId],
  );
  return new Set(rows.map((row) => row.contentHash));
}

/** Maps each of `paths` that has a present track to that track's id. */
export async function selectTrackIdsByPath(
  database: SqlDatabase,
  sourceId: string,
  paths: readonly string[],
): Promise<Map<string, string>> {
  const rows = await queryInChunks<{ id: string; path: string }>(database, paths, (chunk) => ({
    sql: `SELECT id, path FROM tracks INDEXED BY tracksByPath
          WHERE path IN (${buildPlaceholders(chunk)}) AND sourceId = ? AND isAbsentFromSource = 0`,
    parameters: [...chunk, sourceId],
  }));
  return new Map(rows.map((row) => [row.path, row.id]));
}

/** Maps each of at most 999 `trackIds` that exists to its `sourceId`. */
export async function selectSourceIds(
  database: SqlDatabase,
  trackIds: string[],
): Promise<Map<string, string | null>> {
  if (trackIds.length === 0) return new Map();
  const rows = await database.query<{ id: string; sourceId: string | null }>(
    `SELECT id, sourceId FROM tracks WHERE id IN (${buildPlaceholders(trackIds)})`,
    trackIds,
  );
  return new Map(rows.map((row) => [row.id, row.sourceId]));
}

function buildLyricsInsert(
  trackId: string,
  { lyricsText, lyricsTimed }: Pick<ScannedTrack, 'lyricsText' | 'lyricsTimed'>,
): SqlStatement[] {
  return lyricsText === null
    ? []
    : [buildInsert('trackLyrics', { trackId, lyricsText, lyricsTimed })];
}

function buildTrackStatements({ trackId, track }: TrackWrite, addedAt: string): SqlStatement[] {
  const { lyricsText, lyricsTimed, isInLibrary, ...columns } = track;
  if (trackId === null) {
    const id = createUuid();
    return [
      buildInsert('tracks', { ...columns, id, isInLibrary, addedAt }),
      ...buildLyricsInsert(id, { lyricsText, lyricsTimed }),
    ];
  }
  return [
    buildUpdate('tracks', trackId, {
      ...columns,
      // Reading a file for streaming never unlists its track.
      ...(isInLibrary && { isInLibrary }),
      missing: false,
      isAbsentFromSource: false,
      albumId: null,
    }),
    { sql: 'DELETE FROM trackLyrics WHERE trackId = ?', parameters: [trackId] },
    ...buildLyricsInsert(trackId, { lyricsText, lyricsTimed }),
  ];
}

/** Leaves `albumId` null on each written track whose album `assignAlbums` must rebuild. */
export async function writeTracks(
  database: SqlDatabase,
  writes: readonly TrackWrite[],
): Promise<void> {
  const addedAt = new Date().toISOString();
  const artists = new Set(writes.map((write) => write.track.artist));
  await database.executeBatch([
    ...writes.flatMap((write) => buildTrackStatements(write, addedAt)),
    ...[...artists].map(buildArtistInsert),
    buildUnknownAlbumAssignment(addedAt),
  ]);
}

/** A track with a downloaded copy still plays, so it is never marked missing. */
export async function updateMissing(
  database: SqlDatabase,
  trackIds: readonly string[],
  missing: boolean,
): Promise<void> {
  await database.executeBatch(
    splitIntoChunks(trackIds).map((ids) => ({
      sql: `UPDATE tracks SET isAbsentFromSource = ?, missing = (? AND localCopyPath IS NULL)
            WHERE id IN (${buildPlaceholders(ids)})`,
      parameters: [Number(missing), Number(missing), ...ids],
    })),
  );
}

/** Makes the next scan reread every track whose tags contain a non-ASCII character. */
export async function invalidateNonAsciiTags(database: SqlDatabase): Promise<void> {
  await database.executeBatch([
    {
      sql: `UPDATE tracks SET sidecarSignature = NULL
            WHERE printf('%s%s%s%s%s%s', title, artist, albumTitle, albumArtist, genre, composer) GLOB ?
              OR id IN (SELECT trackId FROM trackLyrics WHERE lyricsText GLOB ?)`,
      parameters: [NON_ASCII_PATTERN, NON_ASCII_PATTERN],
    },
  ]);
}
