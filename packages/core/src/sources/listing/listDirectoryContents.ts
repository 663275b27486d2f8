import { forEachInChunks, mapInChunks } from '../../scheduling';
import { isAudioFileName } from '../../tags';
import type { LibrarySource, SourceEntry, SourceLocation } from '../LibrarySource';
import {
  createSidecarLookup,
  findCover,
  isSystemName,
  isUnsupportedFileName,
  type TrackFiles,
} from './classifyEntries';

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
  const directories: SourceEntry[] = [];
  const audioFiles: SourceEntry[] = [];
  const otherFiles: SourceEntry[] = [];
  await forEachInChunks(await source.listDirectory(directory), (entry) => {
    if (isSystemName(entry.name)) return;
    if (entry.isDirectory) directories.push(entry);
    else if (isAudioFileName(entry.name)) audioFiles.push(entry);
    else otherFiles.push(entry);
  });
  // Reading a sidecar that is an iCloud placeholder would download it.
  const sidecars = otherFiles.filter((file) => !file.isPlaceholder);
  return {
    directories,
    trackFiles: await mapInChunks(audioFiles, createSidecarLookup(sidecars)),
    cover: findCover(sidecars),
    unsupportedFiles: otherFiles.filter((file) => isUnsupportedFileName(file.name)),
  };
}
