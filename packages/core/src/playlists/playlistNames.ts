import { LinnetError } from '../errors';
import type { SqlDatabase } from '../platform';
import { createNameKey, createSortKey } from '../text';

export const MAX_PLAYLIST_NAME_LENGTH = 100;

/** Counts code points, so that a character outside the Basic Multilingual Plane counts once. */
export function parsePlaylistName(name: string): string {
  const trimmedName = name.trim();
  const characterCount = Array.from(trimmedName).length;
  if (characterCount === 0 || characterCount > MAX_PLAYLIST_NAME_LENGTH) {
    throw new LinnetError(
      'playlist_name_invalid',
      `name must have 1 to ${MAX_PLAYLIST_NAME_LENGTH} characters, received ${characterCount}`,
    );
  }
  return trimmedName;
}

/** Cuts `name` so that it is valid with `suffix` appended. */
export function truncatePlaylistName(name: string, suffix = ''): string {
  const codePoints = Array.from(name.slice(0, 2 * MAX_PLAYLIST_NAME_LENGTH));
  return (
    codePoints
      .slice(0, MAX_PLAYLIST_NAME_LENGTH - suffix.length)
      .join('')
      .trim() + suffix
  );
}

/** Resolves with whether a playlist other than `ownId` has `name`, ignoring case and spacing. */
export async function isNameInUse(
  database: SqlDatabase,
  name: string,
  ownId: string | null,
): Promise<boolean> {
  const rows = await database.query<{ id: string; name: string }>(
    'SELECT id, name FROM playlists WHERE sortKey = ? AND NOT isHidden',
    [createSortKey(name)],
  );
  return rows.some((row) => row.id !== ownId && createNameKey(row.name) === createNameKey(name));
}

/** Resolves with the first of "Mix", "Mix 2", "Mix 3" and so on that is not in use. */
export async function findUnusedName(
  database: SqlDatabase,
  name: string,
  ownId: string | null,
): Promise<string> {
  let candidate = name;
  for (let number = 2; await isNameInUse(database, candidate, ownId); number++)
    candidate = truncatePlaylistName(name, ` ${number}`);
  return candidate;
}
