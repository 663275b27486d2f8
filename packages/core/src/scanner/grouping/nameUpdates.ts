import { buildUpserts } from '../../database';
import type { SqlDatabase, SqlStatement } from '../../platform';
import { createSearchKey, createSortKey } from '../../text';

export const VARIOUS_ARTISTS_KEY = 'various artists';

const STORED_COLUMNS = 'column1 AS key, name AS storedName, sortKey AS storedSortKey';

interface NameRow {
  key: string;
  /** Null when no track has the key. */
  name: string | null;
  sortName?: string | null;
  storedName: string | null;
  storedSortKey: string | null;
}

export function createNameColumns(
  name: string,
  sortName: string | null = null,
): { name: string; sortKey: string; searchKey: string } {
  return {
    name,
    sortKey: createSortKey(sortName ?? name),
    searchKey: createSearchKey([name, sortName]),
  };
}

/** The ends of the index show whether there is one spelling, which saves counting the tracks. */
function buildSpellingSelect(rows: string): string {
  return `CASE WHEN (SELECT MIN(name) FROM ${rows}) = (SELECT MAX(name) FROM ${rows})
    THEN (SELECT MIN(name) FROM ${rows})
    ELSE (SELECT name FROM ${rows} GROUP BY name ORDER BY COUNT(*) DESC, MIN(trackId) LIMIT 1) END`;
}

function buildKeyTable(keys: readonly string[]): string {
  return `(VALUES ${keys.map(() => '(?)').join(', ')})`;
}

function buildArtistUpdate({
  key,
  name,
  sortName,
  storedName,
  storedSortKey,
}: NameRow): SqlStatement[] {
  if (name === null) {
    // Album grouping decides whether Various Artists exists.
    const sql = 'DELETE FROM artists WHERE artistKey = ? AND artistKey != ? AND NOT isFavorite';
    return [{ sql, parameters: [key, VARIOUS_ARTISTS_KEY] }];
  }
  const columns = createNameColumns(name, sortName);
  const { sortKey } = columns;
  const isUnchanged = name === storedName && sortKey === storedSortKey;
  // A sort tag on one track also orders the artist's other tracks and albums.
  const resortedTables =
    sortName || sortKey !== (storedSortKey ?? sortKey) ? ['tracks', 'albums'] : [];
  return [
    ...buildUpserts('artists', isUnchanged ? [] : [{ artistKey: key, ...columns }], ['artistKey']),
    ...resortedTables.map((table) => ({
      sql: `UPDATE ${table} SET artistSortKey = ? WHERE artistKey = ? AND artistSortKey != ?`,
      parameters: [sortKey, key, sortKey],
    })),
  ];
}

export async function buildArtistUpdates(
  database: SqlDatabase,
  artistKeys: string[],
): Promise<SqlStatement[]> {
  const credits = 'trackCredits WHERE trackCredits.artistKey = column1';
  // Artists are sorted by date added in the order of their insertion.
  const rows = await database.query<NameRow>(
    `SELECT ${STORED_COLUMNS}, ${buildSpellingSelect(credits)} AS name,
      (SELECT MAX(sortName) FROM ${credits} AND sortName IS NOT NULL) AS sortName
    FROM ${buildKeyTable(artistKeys)} LEFT JOIN artists ON artistKey = column1
    ORDER BY (SELECT rowid FROM tracks WHERE id = (SELECT trackId FROM ${credits}))`,
    artistKeys,
  );
  return rows.flatMap(buildArtistUpdate);
}

export async function buildGenreUpdates(
  database: SqlDatabase,
  genreKeys: string[],
): Promise<SqlStatement[]> {
  const rows = await database.query<NameRow>(
    `SELECT ${STORED_COLUMNS},
      ${buildSpellingSelect('trackGenres WHERE trackGenres.genreKey = column1')} AS name
    FROM ${buildKeyTable(genreKeys)} LEFT JOIN genres ON genreKey = column1`,
    genreKeys,
  );
  return rows
    .filter(({ name, storedName }) => name !== storedName)
    .flatMap(({ key, name }) =>
      name === null
        ? { sql: 'DELETE FROM genres WHERE genreKey = ?', parameters: [key] }
        : buildUpserts('genres', [{ genreKey: key, ...createNameColumns(name) }], ['genreKey']),
    );
}
