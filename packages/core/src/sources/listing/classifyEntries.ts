import { isAudioFileName } from '../../tags';
import { getBaseName, getExtension, getFileName } from '../../text';

const SYSTEM_NAMES = new Set([
  '@eadir',
  '@recycle',
  '@recently-snapshot',
  '@transcode',
  '#recycle',
  '#snapshot',
  '$recycle.bin',
  'recycler',
  '__macosx',
  'lost+found',
  'lost.dir',
  'system volume information',
  'network trash folder',
  'thumbs.db',
  'ehthumbs.db',
  'desktop.ini',
  '.@__thumb',
  '.appledouble',
  '.documentrevisions-v100',
  '.fseventsd',
  '.git',
  '.recycle',
  '.snapshot',
  '.snapshots',
  '.spotlight-v100',
  '.stfolder',
  '.stversions',
  '.sync',
  '.temporaryitems',
  '.thumbnails',
  '.zfs',
]);
const SYSTEM_NAME_PREFIX = /^\.(?:_|trash|pending-|syncthing\.)/;

/** Files that accompany music. A scan does not report them as unsupported. */
const ACCOMPANYING_EXTENSIONS = new Set([
  'jpg',
  'jpeg',
  'png',
  'gif',
  'bmp',
  'webp',
  'tif',
  'tiff',
  'lrc',
  'txt',
  'cue',
  'log',
  'm3u',
  'm3u8',
  'pls',
  'nfo',
  'sfv',
  'md5',
  'ffp',
  'accurip',
  'wvc',
]);

/** Both lists are in order of preference. */
const LYRICS_EXTENSIONS = ['lrc', 'txt'];
const COVER_NAMES = ['cover', 'folder', 'front'].flatMap((baseName) =>
  ['jpg', 'jpeg', 'png'].map((extension) => `${baseName}.${extension}`),
);

/** Matches "CD1", "Disc 2" and "Disk 03 - Live". */
const DISC_DIRECTORY = /^(?:cd|dis[ck])[\s._-]*(\d{1,2})(?!\d)/i;

export interface TrackFiles<File> {
  audio: File;
  lyrics: File | null;
  cover: File | null;
}

/** A leading dot alone is not enough: "...And Justice for All" and ".38 Special" are music. */
export function isSystemName(name: string): boolean {
  const lowercaseName = name.toLowerCase();
  return SYSTEM_NAMES.has(lowercaseName) || SYSTEM_NAME_PREFIX.test(lowercaseName);
}

export function isUnsupportedFileName(name: string): boolean {
  return (
    !isAudioFileName(name) &&
    !name.startsWith('.') &&
    !ACCOMPANYING_EXTENSIONS.has(getExtension(name))
  );
}

/** Returns null unless `directoryPath` is a disc directory, which belongs to its parent's album. */
export function getDirectoryDiscNumber(directoryPath: string): number | null {
  const digits = DISC_DIRECTORY.exec(getFileName(directoryPath))?.[1];
  return digits ? Number(digits) : null;
}

/** The returned function finds the first of `names` among `files`, in any letter case. */
function createFileLookup<File extends { name: string }>(
  files: readonly File[],
): (names: string[]) => File | null {
  const getNameKey = (name: string): string => name.normalize('NFC').toLowerCase();
  const filesByName = new Map(files.map((file) => [getNameKey(file.name), file]));
  return (names) =>
    names.map((name) => filesByName.get(getNameKey(name))).find((file) => file !== undefined) ??
    null;
}

export function findCover<File extends { name: string }>(files: readonly File[]): File | null {
  return createFileLookup(files)(COVER_NAMES);
}

export function addFallbackCover<File>(
  trackFiles: readonly TrackFiles<File>[],
  fallbackCover: File | null,
): TrackFiles<File>[] {
  return trackFiles.map((files) => ({ ...files, cover: files.cover ?? fallbackCover }));
}

/** The returned function finds the lyrics and cover of an audio file among `files`. */
export function createSidecarLookup<File extends { name: string }>(
  files: readonly File[],
): (audio: File) => TrackFiles<File> {
  const findFirstFile = createFileLookup(files);
  const cover = findFirstFile(COVER_NAMES);
  return (audio) => {
    const baseName = getBaseName(audio.name);
    const lyrics = findFirstFile(LYRICS_EXTENSIONS.map((extension) => `${baseName}.${extension}`));
    return { audio, lyrics, cover };
  };
}

/** Returns each audio file of one directory with its lyrics and cover files. */
export function pairSidecars<File extends { name: string }>(
  files: readonly File[],
): TrackFiles<File>[] {
  return files.filter((file) => isAudioFileName(file.name)).map(createSidecarLookup(files));
}
