import { buildForEachChunk, buildInserts } from '../../database';
import type { SqlStatement } from '../../platform';
import type { FileWrite } from './planFileWrites';

/** Replaces the chapters of each written file. */
export function buildChapterStatements(writes: readonly FileWrite[]): SqlStatement[] {
  const fileIds = writes.map(({ fileId }) => fileId);
  const rows = writes.flatMap(({ fileId, file }) =>
    file.chapters.map((chapter) => ({ fileId, ...chapter })),
  );
  return [
    ...buildForEachChunk(fileIds, (ids) => `DELETE FROM chapters WHERE fileId IN (${ids})`),
    ...buildInserts('chapters', rows),
  ];
}
