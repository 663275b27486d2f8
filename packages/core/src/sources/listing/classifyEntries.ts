import { getExtension, isAudioFileName } from '../../text';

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
