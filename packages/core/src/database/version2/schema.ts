import { BACKUP_TABLES } from './backupTables';
import { COVER_TABLES } from './coverTables';
import { FILE_TABLES } from './fileTables';
import { HOME_TABLES } from './homeTables';
import { LIBRARY_INDEXES } from './libraryIndexes';
import { LIBRARY_TABLES } from './libraryTables';
import { LOCATION_TRIGGERS } from './locationTriggers';
import { PLAYBACK_TABLES } from './playbackTables';
import { PLAY_COUNT_TRIGGERS } from './playCountTriggers';
import { PLAYLIST_TABLES } from './playlistTables';
import { RECORDING_TABLES } from './recordingTables';
import { SOURCE_TABLES } from './sourceTables';
import { STALE_KEY_TABLES } from './staleKeyTables';
import { STATION_TABLES } from './stationTables';
import { TRANSFER_TABLES } from './transferTables';

export const VERSION_2_TABLES = [
  ...SOURCE_TABLES,
  ...LIBRARY_TABLES,
  ...FILE_TABLES,
  ...RECORDING_TABLES,
  ...TRANSFER_TABLES,
  ...STATION_TABLES,
  ...PLAYLIST_TABLES,
  ...PLAYBACK_TABLES,
  ...HOME_TABLES,
  ...COVER_TABLES,
  ...BACKUP_TABLES,
  ...STALE_KEY_TABLES,
];

/** A migration creates these after it has copied the rows, which is several times faster. */
export const VERSION_2_DERIVATIONS = [
  ...LIBRARY_INDEXES,
  ...LOCATION_TRIGGERS,
  ...PLAY_COUNT_TRIGGERS,
];
