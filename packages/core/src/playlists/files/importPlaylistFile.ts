import { v4 as createUuid } from 'uuid';
import type { Database } from '../../database';
import type { SqlStatement } from '../../platform';
import type { LegacyTagEncoding } from '../../text';
import { findUnusedName } from '../playlistNames';
import { buildPlaylistDeletion, buildPlaylistInsert } from '../playlistRepository';
import { createEntryResolver, type EntryResolver } from '../resolution/entryResolver';
import { readPlaylistFile, type PlaylistContent, type PlaylistFile } from './readPlaylistFile';
import { savePlaylistContent, type PlaylistReport } from './savePlaylistContent';
import { hasEqualPlaylist } from './storedContent';

/** A playlist stays hidden until it is complete, so an interrupted import shows no partial one. */
const INTERRUPTED_IMPORT_DELETION: SqlStatement = {
  sql: `DELETE FROM playlists WHERE isHidden
    AND NOT EXISTS (SELECT 1 FROM playlistFiles WHERE playlistId = playlists.id)`,
};

export interface ImportedPlaylist extends PlaylistReport {
  /** Kept so that the user can choose another language. */
  file: PlaylistFile;
}

/** The playlist `replacedId` is deleted once the new one is complete. */
function saveImportedPlaylist(
  database: Database,
  content: PlaylistContent,
  resolver: EntryResolver,
  replacedId: string | null,
): Promise<PlaylistReport> {
  return database.runExclusively(async (connection) => {
    const playlistId = createUuid();
    const name = await findUnusedName(connection, content.name, replacedId);
    await connection.executeBatch([
      INTERRUPTED_IMPORT_DELETION,
      buildPlaylistInsert(playlistId, name, { isHidden: true }),
    ]);
    const deletion = replacedId === null ? [] : buildPlaylistDeletion(replacedId);
    return savePlaylistContent(connection, playlistId, { ...content, name }, resolver, deletion);
  });
}

/** Saves a picked file as the user's own playlist. Resolves with null when an equal one exists. */
export async function importPlaylistFile(
  database: Database,
  file: PlaylistFile,
  encoding: LegacyTagEncoding,
  resolver: EntryResolver,
): Promise<ImportedPlaylist | null> {
  const content = await readPlaylistFile(file, encoding, resolver);
  if (await hasEqualPlaylist(database, content)) return null;
  return { ...(await saveImportedPlaylist(database, content, resolver, null)), file };
}

export async function reimportPlaylistFile(
  database: Database,
  { playlistId, file }: ImportedPlaylist,
  encoding: LegacyTagEncoding,
): Promise<ImportedPlaylist> {
  const resolver = await createEntryResolver(database);
  const content = await readPlaylistFile(file, encoding, resolver);
  return { ...(await saveImportedPlaylist(database, content, resolver, playlistId)), file };
}
