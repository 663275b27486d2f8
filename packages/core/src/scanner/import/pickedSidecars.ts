import type { FileStorage, PickedFile } from '../../platform';
import { groupByKey } from '../../scheduling';
import {
  createCueSheetLookup,
  createLyricsLookup,
  getStoragePath,
  IMPORTED_SOURCE_ID,
  isImageFileName,
  isLyricsFileName,
  isSystemName,
  NO_IMAGES,
  type CueSheetFiles,
  type TrackFiles,
} from '../../sources';
import { getImageKey, isCueSheetName, listSheetImageKeys } from '../../tags';
import { selectFileVersions } from '../jobs/fileRepository';
import type { ScanJob } from '../jobs/ScanJob';
import type { ScannedFile } from '../reading/ScannedFile';
import { omitDeletedTracks } from './omitDeletedTracks';
import type { PickedCopies } from './pickedCopies';
import { createImportedFiles, type ImportedLocation } from './rescanImports';
import { getStoredSheetPath, storeUsedSheet } from './storedSheets';

type TextSidecars = Pick<TrackFiles, 'lyrics' | 'cueSheets'>;

/** Gives the lyrics, covers and CUE sheets of one import to audio files. */
interface PickedSidecars {
  /** The names of the sidecars that have supplied a value. */
  usedNames: ReadonlySet<string>;
  /** Copies the lyrics and the sheets that can belong to the picked file `audioName`. */
  copyTextSidecars: (audioName: string) => Promise<TextSidecars>;
  /** Saves the tracks of one file, and keeps its sheet. */
  saveTracks: (tracks: readonly ScannedFile[]) => Promise<void>;
  /** Reads a stored import again with `sidecars`, and saves it if it used one of them. */
  attachSidecars: (location: ImportedLocation, sidecars: Partial<TrackFiles>) => Promise<void>;
  attachCover: (location: ImportedLocation, cover: PickedFile) => Promise<void>;
  /** Lyrics and sheets that came without their audio go to the only earlier import of that name. */
  attachToEarlierImports: () => Promise<void>;
}

export function isPickedSidecar({ name }: PickedFile): boolean {
  return (
    !isSystemName(name) && (isLyricsFileName(name) || isImageFileName(name) || isCueSheetName(name))
  );
}

export function createPickedSidecars(
  job: ScanJob,
  fileStorage: FileStorage,
  copies: PickedCopies,
  { audioFiles, sidecarFiles }: Record<'audioFiles' | 'sidecarFiles', readonly PickedFile[]>,
): PickedSidecars {
  const usedNames = new Set<string>();
  const findLyrics = createLyricsLookup(sidecarFiles);
  const findCueSheets = createCueSheetLookup(audioFiles, sidecarFiles);
  const sheetFiles = sidecarFiles.filter(({ name }) => isCueSheetName(name));
  const sheetsByImageKey = new Map(
    sheetFiles.flatMap((sheet) =>
      listSheetImageKeys(sheet.name).map((key) => [key, sheet] as const),
    ),
  );
  const findSameNameSheet = (audioName: string): PickedFile | null =>
    sheetsByImageKey.get(getImageKey(audioName)) ?? null;

  async function copySheets(
    picked: CueSheetFiles<PickedFile> | undefined,
  ): Promise<TrackFiles['cueSheets']> {
    if (!picked) return undefined;
    const sheets = [];
    for (const sheet of picked.sheets) sheets.push(await copies.getCopy(sheet));
    return { ...picked, sheets: sheets.filter((sheet) => sheet !== null) };
  }

  async function saveTracks(tracks: readonly ScannedFile[]): Promise<void> {
    const [file] = tracks;
    if (!file) return;
    await storeUsedSheet(fileStorage, file);
    await job.saveFiles(tracks);
    for (const { name } of file.usedSidecars) usedNames.add(name);
  }

  const attachSidecars: PickedSidecars['attachSidecars'] = async (location, sidecars) => {
    const sheetPath = getStoredSheetPath(location);
    const stored = createImportedFiles(location, await fileStorage.getFileSize(sheetPath));
    // The stored sheet stays in use unless a picked one fits.
    const cueSheets = sidecars.cueSheets
      ? {
          ...sidecars.cueSheets,
          sheets: [...sidecars.cueSheets.sheets, ...(stored.cueSheets?.sheets ?? [])],
        }
      : stored.cueSheets;
    const tracks = (await job.readFile({ ...stored, ...sidecars, cueSheets })).map((track) => ({
      ...track,
      usedSidecars: track.usedSidecars.filter((sidecar) => getStoragePath(sidecar) !== sheetPath),
    }));
    const pickedSidecars = tracks.flatMap(({ usedSidecars }) => usedSidecars);
    if (pickedSidecars.length === 0) return;
    const hasPickedSheet = pickedSidecars.some(({ name }) => isCueSheetName(name));
    await saveTracks(hasPickedSheet ? tracks : await omitDeletedTracks(job.database, tracks));
  };

  async function pairWithEarlierImports(
    findSidecar: (audioName: string) => PickedFile | null,
  ): Promise<{ file: ImportedLocation; sidecar: PickedFile }[]> {
    const pairedSidecars = new Set(audioFiles.map(({ name }) => findSidecar(name)));
    const storedFiles = await selectFileVersions(job.database, IMPORTED_SOURCE_ID);
    const presentFiles = storedFiles.filter(({ isAbsent }) => !isAbsent);
    return [...groupByKey(presentFiles, ({ path }) => findSidecar(path))].flatMap(
      ([sidecar, [file, otherFile]]) =>
        sidecar && file && !otherFile && !pairedSidecars.has(sidecar) ? { file, sidecar } : [],
    );
  }

  return {
    usedNames,
    saveTracks,
    attachSidecars,
    copyTextSidecars: async (audioName) => ({
      lyrics: await copies.getCopy(findLyrics(audioName)),
      cueSheets: await copySheets(findCueSheets(audioName)),
    }),
    async attachCover(location, cover) {
      const copy = await copies.getCopy(cover);
      if (copy) await attachSidecars(location, { images: { ...NO_IMAGES, coverGroups: [[copy]] } });
    },
    async attachToEarlierImports() {
      if (sidecarFiles.length === 0) return;
      for (const { file, sidecar } of await pairWithEarlierImports(findLyrics))
        await attachSidecars(file, { lyrics: await copies.getCopy(sidecar) });
      if (sheetFiles.length === 0) return;
      for (const { file, sidecar } of await pairWithEarlierImports(findSameNameSheet)) {
        if (usedNames.has(sidecar.name)) continue;
        const imageKeys = new Set([getImageKey(file.path)]);
        await attachSidecars(file, {
          cueSheets: await copySheets({ sheets: [sidecar], imageKeys }),
        });
      }
    },
  };
}
