import type { SqlDatabase, SqlStatement } from '../platform';
import type { SourceLocation } from './LibrarySource';

/** The source keeps its name for as long as a missing track has a file in it. */
export function buildSourceRemoval(table: 'folders' | 'servers', sourceId: string): SqlStatement[] {
  return [
    `DELETE FROM ${table} WHERE id = ?`,
    'DELETE FROM libraryRoots WHERE sourceId = ?',
    'UPDATE sources SET isRemoved = 1 WHERE id = ?',
    'UPDATE files SET isAbsent = 1 WHERE sourceId = ?',
    'DELETE FROM sources WHERE id = ? AND NOT EXISTS (SELECT 1 FROM files WHERE sourceId = sources.id)',
  ].map((sql) => ({ sql, parameters: [sourceId] }));
}

/** Returns up to `limit` of the source's present files, chosen at random. */
export function selectSampleFiles(
  database: SqlDatabase,
  sourceId: string,
  limit: number,
): Promise<SourceLocation[]> {
  return database.query<SourceLocation>(
    'SELECT path, documentId FROM files WHERE sourceId = ? AND NOT isAbsent ORDER BY random() LIMIT ?',
    [sourceId, limit],
  );
}
