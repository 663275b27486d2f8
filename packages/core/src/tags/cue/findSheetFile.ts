import { createNameKey, getBaseName, getExtension, isAudioFileName } from '../../text';
import type { CueFile, CueSheet } from './CueSheet';

export function isCueSheetName(name: string): boolean {
  return getExtension(name) === 'cue';
}

/** Equal for "Tide.wav" and "TIDE.flac", because an image is often converted after its rip. */
export function getImageKey(audioName: string): string {
  return createNameKey(getBaseName(audioName));
}

/** Returns the keys of the images that "Tide.cue" or "Tide.flac.cue" can be named after. */
export function listSheetImageKeys(sheetName: string): string[] {
  const baseName = getBaseName(sheetName);
  return [sheetName, ...(isAudioFileName(baseName) ? [baseName] : [])].map(getImageKey);
}

/**
 * Finds the part of `sheet` that describes the file `audioName`. `imageKeys` has the key of each
 * audio file beside the sheet. When the only file that a sheet names is not among them, the image
 * was renamed: it is then the sheet's namesake, or the only audio file.
 */
export function findSheetFile(
  { files }: CueSheet,
  sheetName: string,
  audioName: string,
  imageKeys: ReadonlySet<string>,
): CueFile | undefined {
  const imageKey = getImageKey(audioName);
  const namedFile =
    files.find(({ name }) => name === audioName) ??
    files.find(({ name }) => getImageKey(name) === imageKey);
  const [onlyFile, secondFile] = files;
  if (!onlyFile || secondFile || imageKeys.has(getImageKey(onlyFile.name))) return namedFile;
  const isRenamed = imageKeys.size === 1 || listSheetImageKeys(sheetName).includes(imageKey);
  return isRenamed ? onlyFile : undefined;
}
