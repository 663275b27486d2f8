import { getParentPath } from '../../../text';
import type { SourceLocation } from '../../LibrarySource';
import { encodePath } from './hrefs';

// A remote location has a `documentId`, which is its encoded path, only where encoding `path`
// would not find it. See `DecodedSegment.isReversible`.

export function getEncodedPath({ path, documentId }: SourceLocation): string {
  return documentId ?? encodePath(path);
}

export function getParentLocation({ path, documentId }: SourceLocation): SourceLocation {
  const parentPath = getParentPath(path);
  const encodedPath = documentId && getParentPath(documentId);
  return {
    path: parentPath,
    documentId: encodedPath === encodePath(parentPath) ? null : encodedPath,
  };
}
