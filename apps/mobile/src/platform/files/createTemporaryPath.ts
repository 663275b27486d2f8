import { TEMPORARY_DIRECTORY } from '@linnet/core/platform';

let nextFileNumber = 1;

/** A counter makes the path unique, because the directory is emptied at each launch. */
export function createTemporaryPath(prefix: string): string {
  return `${TEMPORARY_DIRECTORY}/${prefix}-${nextFileNumber++}`;
}
