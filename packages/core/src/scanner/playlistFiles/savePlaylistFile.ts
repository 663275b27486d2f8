import { v4 as createUuid } from 'uuid';
import { buildUpdate, buildUpserts } from '../../database';
import type { SqlDatabase, SqlStatement } from '../../platform';
import {
  buildPlaylistInsert,
  hasEqualPlaylist,
  keepKnownTracks,
  savePlaylistContent,
  type EntryResolver,
  type PlaylistContent,
  type PlaylistReport,
} from '../../playlists';
import { isAlbumList } from './albumLists';
import {
  buildAbsenceUpdate,
  buildFollowingPlaylistDeletion,
  selectPreviousFile,
} from './playlistFileRepository';

/** A new or changed file of a folder or server. */
export interface ScannedPlaylistFile {
  sourceId: string;
  path: string;
  signature: string;
  checksum: number | null;
  /** 'damaged' leaves an existing playlist as it is. 'noSongs' is an empty list, or one of streams. */
  content: PlaylistContent | 'damaged' | 'noSongs';
}

function buildRowUpsert(row: Record<string, string | number | null>): SqlStatement[] {
  return buildUpserts('playlistFiles', [row], ['id']);
}

/** Resolves with a report if the file is shown as a playlist. */
export async function savePlaylistFile(
  connection: SqlDatabase,
  { content, ...version }: ScannedPlaylistFile,
  resolver: EntryResolver,
): Promise<PlaylistReport | null> {
  const { sourceId, path, signature, checksum } = version;
  const previous = await selectPreviousFile(connection, sourceId, path, checksum);
  const row = { ...version, id: previous?.id ?? createUuid() };

  async function saveWithoutContent(...statements: SqlStatement[]): Promise<null> {
    await connection.executeBatch([
      ...buildRowUpsert(row),
      ...buildAbsenceUpdate(row.id, false),
      ...statements,
    ]);
    return null;
  }

  // After a file was deleted, other content at its path is a new playlist.
  const isNewFile = !previous || (previous.isAbsent === 1 && previous.checksum !== checksum);
  if (content === 'damaged' || (!isNewFile && !previous.isFollowed)) return saveWithoutContent();
  if (content === 'noSongs' || (await isAlbumList(connection, version, content.entries)))
    return saveWithoutContent(buildFollowingPlaylistDeletion(row.id));
  const existingId = previous?.isFollowed ? previous.playlistId : null;
  // This is an export that was saved into the library, or a copy of a file in another source.
  if (existingId === null && (await hasEqualPlaylist(connection, content)))
    return saveWithoutContent();

  const playlistId = existingId ?? createUuid();
  await connection.executeBatch([
    ...(existingId ? [] : [buildPlaylistInsert(playlistId, content.name, { isHidden: true })]),
    ...buildRowUpsert({ ...row, signature: '', isAbsent: 0, isFollowed: 1, playlistId }),
  ]);
  return savePlaylistContent(
    connection,
    playlistId,
    await keepKnownTracks(connection, playlistId, content),
    resolver,
    [buildUpdate('playlistFiles', row.id, { signature })],
  );
}
