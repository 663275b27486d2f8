import type { FileStorage } from '../../platform';
import {
  createImportedEntry,
  getStoragePath,
  type SourceLocation,
  type TrackFiles,
} from '../../sources';
import { getImageKey, isCueSheetName } from '../../tags';
import type { ScannedFile } from '../reading/ScannedFile';

/** An imported image keeps its sheet beside it, because every later read must divide it again. */
export function getStoredSheetPath(image: SourceLocation): string {
  return `${getStoragePath(image)}.cue`;
}

/** `size` is that of the file at `getStoredSheetPath`, if there is one. */
export function describeStoredSheet(
  image: SourceLocation,
  size: number | null,
): TrackFiles['cueSheets'] {
  if (size === null) return undefined;
  return {
    sheets: [createImportedEntry(`${image.path}.cue`, getStoredSheetPath(image), size)],
    imageKeys: new Set([getImageKey(image.path)]),
  };
}

/** Keeps the picked sheet that has divided `file`, if there is one. */
export async function storeUsedSheet(fileStorage: FileStorage, file: ScannedFile): Promise<void> {
  const sheet = file.usedSidecars.find(({ name }) => isCueSheetName(name));
  if (!sheet) return;
  const bytes = await fileStorage.readRange(getStoragePath(sheet), 0, sheet.size);
  await fileStorage.writeFile(getStoredSheetPath(file), bytes);
}
