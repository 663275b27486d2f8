import type { SqlDatabase } from '../../platform';
import type { BackupDownloadRule, BackupPlaylistFile } from '../format/Backup';
import type { GetIndex } from './exportLists';

interface RuleRow {
  type: string;
  collectionId: string;
  path: string;
}

async function exportPlaylistRule(
  database: SqlDatabase,
  playlistId: string,
  getIndex: GetIndex,
): Promise<BackupDownloadRule> {
  const [followedFile] = await database.query<BackupPlaylistFile & { name: string }>(
    `SELECT name, path, COALESCE(checksum, 0) AS checksum
     FROM playlistFiles JOIN playlists ON playlists.id = playlistId WHERE playlistId = ? AND isFollowed`,
    [playlistId],
  );
  return followedFile
    ? { type: 'playlistFile', ...followedFile }
    : { type: 'playlist', playlist: getIndex(playlistId) };
}

/** Leaves out a trip, which was chosen to fit one phone, and a rule whose collection has just been deleted. */
export async function exportDownloadRules(
  database: SqlDatabase,
  getIndex: GetIndex,
): Promise<BackupDownloadRule[]> {
  const rows = await database.query<RuleRow>(
    `SELECT type, collectionId, path FROM keepRules WHERE CASE type
       WHEN 'album' THEN collectionId IN (SELECT id FROM albums)
       WHEN 'playlist' THEN collectionId IN (SELECT id FROM playlists WHERE NOT isHidden)
       WHEN 'directory' THEN collectionId IN (SELECT id FROM servers)
       ELSE 1 END
     ORDER BY id`,
  );
  const rules: BackupDownloadRule[] = [];
  for (const { type, collectionId, path } of rows) {
    switch (type) {
      case 'favorites':
        rules.push({ type });
        break;
      case 'artist':
      case 'composer':
      case 'genre':
        rules.push({ type, name: collectionId });
        break;
      case 'album':
        rules.push({ type, album: getIndex(collectionId) });
        break;
      case 'playlist':
        rules.push(await exportPlaylistRule(database, collectionId, getIndex));
        break;
      case 'directory':
        rules.push({ type, source: getIndex(collectionId), path });
    }
  }
  return rules;
}
