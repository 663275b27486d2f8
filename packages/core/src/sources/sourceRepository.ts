import type { SqlStatement } from '../platform';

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
