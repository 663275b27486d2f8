import {
  findCover,
  isSystemName,
  isUnsupportedFileName,
  pairSidecars,
  type TrackFiles,
} from './classifyEntries';
import { isAudioFileName } from '../tags/audioFormats';
import type { LibrarySource, SourceEntry, SourceLocation } from './LibrarySource';

export interface DirectoryContents {
  directories: SourceEntry[];
  trackFiles: TrackFiles<SourceEntry>[];
  cover: SourceEntry | null;
  unsupportedFiles: SourceEntry[];
}

/** Lists `directory` without its system entries. */
export async function listDirectoryContents(
  source: LibrarySource,
  directory: SourceLocation,
): Promise<DirectoryContents> {
  const entries = (await source.listDirectory(directory)).filter(
    (entry) => !isSystemName(entry.name),
  );
  const files = entries.filter((entry) => !entry.isDirectory);
  // Reading a sidecar that is an iCloud placeholder would download it.
  const usableFiles = files.filter((file) => !file.isPlaceholder || isAudioFileName(file.name));
  return {
    directories: entries.filter((entry) => entry.isDirectory),
    trackFiles: pairSidecars(usableFiles),
    cover: findCover(usableFiles),
    unsupportedFiles: files.filter((file) => isUnsupportedFileName(file.name)),
  };
}
