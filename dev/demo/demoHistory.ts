import type { SqlDatabase, SqlStatement } from '@linnet/core/platform';

interface AlbumHistory {
  title: string;
  addedDaysAgo: number;
  plays?: { playCount: number; daysAgo: number };
}

/** In the order of their last play. */
const ALBUM_HISTORIES: AlbumHistory[] = [
  { title: 'Warm Front', addedDaysAgo: 1 },
  { title: 'Signal Bloom', addedDaysAgo: 3 },
  { title: 'Dune Letters', addedDaysAgo: 700, plays: { playCount: 2, daysAgo: 320 } },
  { title: '北方的春天', addedDaysAgo: 540, plays: { playCount: 4, daysAgo: 210 } },
  { title: 'Études for Small Rooms', addedDaysAgo: 480, plays: { playCount: 3, daysAgo: 150 } },
  { title: 'Night Ferry', addedDaysAgo: 400, plays: { playCount: 17, daysAgo: 21 } },
  { title: 'Understory', addedDaysAgo: 260, plays: { playCount: 14, daysAgo: 12 } },
  { title: 'Winter Symphony', addedDaysAgo: 9, plays: { playCount: 1, daysAgo: 6 } },
  { title: 'Velvet Room', addedDaysAgo: 30, plays: { playCount: 11, daysAgo: 4 } },
  { title: 'Uptown Local', addedDaysAgo: 45, plays: { playCount: 6, daysAgo: 3 } },
  { title: 'Paper Geometry', addedDaysAgo: 120, plays: { playCount: 8, daysAgo: 2 } },
  { title: 'Low Tide', addedDaysAgo: 90, plays: { playCount: 9, daysAgo: 1 } },
];

const FAVORITE_TITLES = ['Harbor Lights', 'Lantern', 'Wren', 'Arcs', 'Two for the Last Tram'];

const DAYS_AGO = "strftime('%Y-%m-%dT%H:%M:%fZ', 'now', -? || ' days')";

function buildAlbumStatements({ title, addedDaysAgo, plays }: AlbumHistory): SqlStatement[] {
  const additions = [
    {
      sql: `UPDATE albums SET addedAt = ${DAYS_AGO} WHERE title = ?`,
      parameters: [addedDaysAgo, title],
    },
    {
      sql: `UPDATE tracks SET addedAt = ${DAYS_AGO} WHERE albumTitle = ?`,
      parameters: [addedDaysAgo, title],
    },
  ];
  if (!plays) return additions;
  return [
    ...additions,
    {
      // The first tracks of an album are played most.
      sql: `INSERT INTO trackStats (trackId, playCount, lastPlayedAt)
        SELECT id, MAX(1, ? - trackNo), ${DAYS_AGO} FROM tracks WHERE albumTitle = ?
        ON CONFLICT DO NOTHING`,
      parameters: [plays.playCount, plays.daysAgo, title],
    },
    {
      sql: `INSERT INTO playEvents (trackId, playedAt)
        SELECT id, ${DAYS_AGO} FROM tracks WHERE albumTitle = ? ORDER BY trackNo`,
      parameters: [plays.daysAgo, title],
    },
  ];
}

/** Makes the scanned demo music look like a library that has been in use for two years. */
export function addDemoHistory(database: SqlDatabase): Promise<void> {
  return database.executeBatch([
    ...ALBUM_HISTORIES.flatMap(buildAlbumStatements),
    ...FAVORITE_TITLES.map((title) => ({
      sql: 'UPDATE tracks SET isFavorite = 1 WHERE title = ?',
      parameters: [title],
    })),
  ]);
}
