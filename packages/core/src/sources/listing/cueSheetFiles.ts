import { groupByKey } from '../../scheduling';
import { getImageKey, isCueSheetName, listSheetImageKeys } from '../../tags';

/** The sheet files that can describe one audio file. Only their content shows which does. */
export interface CueSheetFiles<File> {
  /** In order of preference. */
  sheets: File[];
  /** See `findSheetFile`. */
  imageKeys: ReadonlySet<string>;
}

/**
 * The returned function finds the possible sheets of one of `audioFiles` among `otherFiles`. In a
 * directory of many images, each with a sheet of its name, an image depends on no other's sheet.
 */
export function createCueSheetLookup<File extends { name: string }>(
  audioFiles: readonly { name: string }[],
  otherFiles: readonly File[],
): (audioName: string) => CueSheetFiles<File> | undefined {
  const sheets = otherFiles
    .filter(({ name }) => isCueSheetName(name))
    .sort((first, second) => Number(first.name > second.name) - Number(first.name < second.name));
  if (sheets.length === 0) return () => undefined;

  const imageKeys = new Set(audioFiles.map(({ name }) => getImageKey(name)));
  const sheetsByImageKey = groupByKey(
    sheets,
    ({ name }) => listSheetImageKeys(name).find((key) => imageKeys.has(key)) ?? null,
  );
  const otherSheets = sheetsByImageKey.get(null) ?? [];
  return (audioName) => {
    const namesakes = sheetsByImageKey.get(getImageKey(audioName));
    return { sheets: namesakes ? [...namesakes, ...otherSheets] : sheets, imageKeys };
  };
}
