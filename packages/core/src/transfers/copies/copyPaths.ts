// Downloads and cached copies share a directory, so that a cached copy becomes a download without
// moving a file that may be playing.

import { DOWNLOADS_DIRECTORY } from '../../platform';

export function getPartialPath(copyId: string): string {
  return `${DOWNLOADS_DIRECTORY}/${copyId}.part`;
}

/** The copy keeps its `extension`, from which iOS infers the format. */
export function getLocalCopyPath(copyId: string, extension: string): string {
  return `${DOWNLOADS_DIRECTORY}/${copyId}.${extension}`;
}

export function getCopyId(fileName: string): string {
  return fileName.slice(0, fileName.indexOf('.'));
}
