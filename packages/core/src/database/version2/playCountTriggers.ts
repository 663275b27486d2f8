const COPY_PLAY_COUNT = `UPDATE tracks SET playSortKey = NEW.playCount
  WHERE id = NEW.trackId AND playSortKey != NEW.playCount;`;

function buildTotalUpdates(operator: '+' | '-', track: 'OLD' | 'NEW'): string {
  const assignment = `playCount = playCount ${operator} ${track}.playSortKey`;
  return `UPDATE albums SET ${assignment} WHERE id = ${track}.albumId;
    UPDATE artists SET ${assignment} WHERE artistKey = ${track}.artistKey;`;
}

/**
 * They copy `trackStats.playCount` to `tracks.playSortKey`, and keep its sum for each album and
 * each first artist, so that an index can order these lists by plays.
 */
export const PLAY_COUNT_TRIGGERS = [
  `CREATE TRIGGER copyFirstPlayCount AFTER INSERT ON trackStats BEGIN ${COPY_PLAY_COUNT} END`,
  `CREATE TRIGGER copyPlayCount AFTER UPDATE OF playCount ON trackStats
    BEGIN ${COPY_PLAY_COUNT} END`,
  `CREATE TRIGGER sumPlaysOfChangedTrack AFTER UPDATE OF playSortKey, albumId, artistKey ON tracks
    WHEN OLD.playSortKey + NEW.playSortKey > 0
    BEGIN ${buildTotalUpdates('-', 'OLD')} ${buildTotalUpdates('+', 'NEW')} END`,
  `CREATE TRIGGER subtractPlaysOfDeletedTrack AFTER DELETE ON tracks WHEN OLD.playSortKey > 0
    BEGIN ${buildTotalUpdates('-', 'OLD')} END`,
  // An artist is inserted after its tracks, and an album before they refer to it.
  `CREATE TRIGGER sumPlaysOfNewArtist AFTER INSERT ON artists BEGIN
    UPDATE artists SET playCount = (
      SELECT TOTAL(playSortKey) FROM tracks WHERE artistKey = NEW.artistKey AND playSortKey > 0
    ) WHERE artistKey = NEW.artistKey;
  END`,
  // Fires the triggers for the rows that a migration has copied.
  'UPDATE trackStats SET playCount = playCount',
];
