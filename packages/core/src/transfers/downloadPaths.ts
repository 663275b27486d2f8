import { DOWNLOADS_DIRECTORY } from '../platform';

export function getPartialPath(downloadId: string): string {
  return `${DOWNLOADS_DIRECTORY}/${downloadId}.part`;
}

/** The copy keeps its `extension`, from which iOS infers the format. */
export function getLocalCopyPath(downloadId: string, extension: string): string {
  return `${DOWNLOADS_DIRECTORY}/${downloadId}.${extension}`;
}
