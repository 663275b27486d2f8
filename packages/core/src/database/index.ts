export { enlargePageCache } from './enlargePageCache';
export { migrateDatabase } from './migrateDatabase';
export {
  countListRows,
  countListRowsBefore,
  selectListRows,
  type OrderedList,
} from './orderedList';
export {
  buildInsert,
  buildPlaceholders,
  buildSearchCondition,
  buildUpdate,
  splitIntoChunks,
  type ColumnValues,
  type SqlCondition,
  type SqlRow,
} from './sqlBuilders';
export { countRows, queryInChunks } from './sqlQueries';
export { createWriteQueue, type Database } from './writeQueue';
