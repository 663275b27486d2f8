import type { Core } from '@linnet/core';
import { createTrackReference } from '@linnet/core/context';
import type { SqlDatabase } from '@linnet/core/platform';
import { findTrack } from './testCore';
import { createTestDirectory } from './testDirectory';

interface Phone {
  core: Core;
  database: SqlDatabase;
}

export async function createBackupText({ core }: Phone) {
  return (await core.backup.prepareBackup()).text;
}

export async function previewBackupText({ core }: Phone, content: string | Uint8Array) {
  const directory = await createTestDirectory({ 'backup.json': content });
  return core.backup.previewRestore(directory.pickFile('backup.json'));
}

export async function restoreBackupText(
  phone: Phone,
  content: string | Uint8Array,
  { includesSettings = true } = {},
) {
  const { backup } = await previewBackupText(phone, content);
  return phone.core.backup.restoreBackup(backup, { includesSettings });
}

export async function transferBackup(oldPhone: Phone, newPhone: Phone) {
  return restoreBackupText(newPhone, await createBackupText(oldPhone));
}

export async function findTrackReference({ core }: Phone, title: string) {
  return createTrackReference((await findTrack(core, title)).id);
}

/** Reads what a backup must carry, with titles and names in place of ids. */
export async function readUserData({ database }: Phone) {
  const itemName =
    "COALESCE(CASE WHEN missing THEN 'missing ' ELSE '' END || title, stations.name)";
  const items =
    'LEFT JOIN tracks ON tracks.id = trackId LEFT JOIN stations ON stations.id = stationId';
  const selectValues = async (sql: string) =>
    (await database.query<object>(sql)).map((row) => Object.values(row).join(' | '));
  return {
    playlists: await selectValues(
      'SELECT name FROM playlists WHERE NOT isHidden ORDER BY name, id',
    ),
    entries: await selectValues(
      `SELECT playlists.name, COALESCE(${itemName}, entryLocation) FROM playlistItems
       JOIN playlists ON playlists.id = playlistId ${items} ORDER BY playlists.name, playlistId, position`,
    ),
    favorites: await selectValues(
      'SELECT title FROM tracks WHERE isFavorite AND NOT missing ORDER BY title',
    ),
    favoriteAlbums: await selectValues('SELECT title FROM albums WHERE isFavorite ORDER BY title'),
    favoriteArtists: await selectValues('SELECT name FROM artists WHERE isFavorite ORDER BY name'),
    stats: await selectValues(
      `SELECT title, playCount, lastPlayedAt, resumePositionMs FROM trackStats
       JOIN tracks ON tracks.id = trackId WHERE NOT missing ORDER BY title`,
    ),
    history: await selectValues(
      `SELECT ${itemName}, playedAt FROM playEvents ${items} ORDER BY playEvents.id`,
    ),
    stations: await selectValues(
      'SELECT name, url, kind, isFavorite FROM stations ORDER BY urlKey',
    ),
  };
}

/** Returns every row of every table. */
export async function dumpDatabase({ database }: Phone) {
  const tables = await database.query<{ name: string }>(
    "SELECT name FROM sqlite_master WHERE type = 'table'",
  );
  const entries = await Promise.all(
    tables.map(async ({ name }) => [name, await database.query(`SELECT * FROM ${name}`)]),
  );
  return Object.fromEntries(entries);
}
