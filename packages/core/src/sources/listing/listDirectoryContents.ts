import { recoverWith } from '../../errors';
import { isListFileName } from '../../listFiles';
import { forEachInChunks, mapInChunks } from '../../scheduling';
import { isAudioFileName } from '../../text';
import type { LibrarySource, SourceEntry, SourceLocation } from '../LibrarySource';
import { isSystemName, isUnsupportedFileName } from './classifyEntries';
import { createCueSheetLookup, type CueSheetFiles } from './cueSheetFiles';
import { isDiscDirectory } from './discLabels';
import {
  createLyricsLookup,
  findArtistImage,
  findFrontScan,
  findNamedCover,
  isArtworkDirectoryName,
  isImageFileName,
} from './sidecars';

export interface DirectoryImages {
  /** The images of each directory that can hold the cover, in order of preference. */
  coverGroups: SourceEntry[][];
  /** Undefined when it could be in a parent directory that was not listed. */
  artistImage: SourceEntry | null | undefined;
}

export const NO_IMAGES: DirectoryImages = { coverGroups: [], artistImage: null };

/** An audio file with the files that belong to it. */
export interface TrackFiles {
  directoryPath: string;
  audio: SourceEntry;
  lyrics: SourceEntry | null;
  /** Absent in a directory without a CUE sheet. */
  cueSheets?: CueSheetFiles<SourceEntry>;
  /** One object for all files of a directory. */
  images: DirectoryImages;
}

export interface DirectoryContents {
  directories: SourceEntry[];
  trackFiles: TrackFiles[];
  images: DirectoryImages;
  playlistFiles: SourceEntry[];
  unsupportedFiles: SourceEntry[];
}

/** Reading a sidecar that is an iCloud placeholder would download it. */
function isReadableSidecar({ name, isDirectory, isPlaceholder }: SourceEntry): boolean {
  return !isDirectory && !isPlaceholder && !isSystemName(name);
}

function selectImages(entries: readonly SourceEntry[]): SourceEntry[] {
  return entries.filter((entry) => isImageFileName(entry.name) && isReadableSidecar(entry));
}

/** A directory of scans that cannot be listed costs the cover, but not the tracks beside it. */
async function listFrontScans(
  source: LibrarySource,
  directories: readonly SourceEntry[],
): Promise<SourceEntry[]> {
  const listings = await Promise.all(
    directories
      .filter(({ name }) => isArtworkDirectoryName(name))
      .map((directory) => source.listDirectory(directory).catch(recoverWith([]))),
  );
  return listings.flatMap((entries) => findFrontScan(selectImages(entries)) ?? []);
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

  const ownImages = selectImages(otherFiles);
  const scans = findNamedCover(ownImages) ? [] : await listFrontScans(source, directories);
  const images = {
    coverGroups: [ownImages, scans.slice(0, 1)],
    artistImage: findArtistImage(ownImages),
  };
  const findLyrics = createLyricsLookup(otherFiles.filter(isReadableSidecar));
  const findCueSheets = createCueSheetLookup(audioFiles, otherFiles);
  return {
    directories,
    images,
    trackFiles: await mapInChunks(audioFiles, (audio) => ({
      directoryPath: directory.path,
      audio,
      lyrics: findLyrics(audio.name),
      cueSheets: findCueSheets(audio.name),
      images,
    })),
    playlistFiles: otherFiles.filter((file) => isListFileName(file.name)),
    unsupportedFiles: otherFiles.filter((file) => isUnsupportedFileName(file.name)),
  };
}

/**
 * Gives a disc its album directory's cover, and an album its parent directory's artist image.
 * `ancestorImages` starts with the parent's.
 */
export function inheritImages(
  trackFiles: readonly TrackFiles[],
  ancestorImages: readonly DirectoryImages[],
): TrackFiles[] {
  const [firstFiles] = trackFiles;
  if (!firstFiles) return [];

  const [parent = NO_IMAGES, grandparent = NO_IMAGES] = ancestorImages;
  const isDisc = isDiscDirectory(firstFiles.directoryPath);
  const albumImages = isDisc ? [firstFiles.images, parent] : [firstFiles.images];
  const images = {
    coverGroups: albumImages.flatMap(({ coverGroups }) => coverGroups),
    artistImage:
      [...albumImages, isDisc ? grandparent : parent].find(({ artistImage }) => artistImage)
        ?.artistImage ?? null,
  };
  return trackFiles.map((files) => ({ ...files, images }));
}

/** Lists the parent of a disc directory for its cover. Without that listing, the cover is absent. */
export async function addDiscCover(
  source: LibrarySource,
  trackFiles: readonly TrackFiles[],
): Promise<readonly TrackFiles[]> {
  const [firstFiles] = trackFiles;
  if (!firstFiles || !isDiscDirectory(firstFiles.directoryPath)) return trackFiles;

  const albumDirectory = source.getParentLocation(source.getParentLocation(firstFiles.audio));
  const contents = await listDirectoryContents(source, albumDirectory).catch(recoverWith(null));
  if (!contents) return trackFiles;

  const albumImages = contents.images;
  const images = {
    coverGroups: [...firstFiles.images.coverGroups, ...albumImages.coverGroups],
    artistImage: firstFiles.images.artistImage ?? albumImages.artistImage,
  };
  return trackFiles.map((files) => ({ ...files, images }));
}
