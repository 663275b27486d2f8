export { enableSecureDelete, migrateDatabase } from './migrateDatabase';
export {
  buildListSelect,
  countListRows,
  countListRowsBefore,
  reverseListIf,
  selectListRows,
  type OrderedList,
} from './orderedList';
export { queryColumn } from './queryColumn';
export {
  buildForEachChunk,
  buildInsert,
  buildInserts,
  buildPlaceholders,
  buildSearchCondition,
  buildUpdate,
  buildUpserts,
  splitIntoChunks,
  type ColumnValues,
  type SqlCondition,
  type SqlRow,
} from './sqlBuilders';
export { countRows, queryByValues, queryInChunks } from './sqlQueries';
export { IS_WAITING } from './version2/backupTables';
export { IS_LIBRARY_TRACK_ON_DEVICE } from './version2/homeTables';
export { buildTrackOrderIndex } from './version2/libraryIndexes';
export { createWriteQueue, type Database } from './writeQueue';
