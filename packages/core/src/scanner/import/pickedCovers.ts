import type { Database } from '../../database';
import { FILES_WITH_TRACKS } from '../../library';
import type { PickedFile } from '../../platform';
import { findCover, findCoverNamedAfter, isImageFileName } from '../../sources';
import { refreshDerivedRows } from '../grouping/refreshDerivedRows';
import type { FileIdentity } from '../matching/FileIdentity';

export interface ImportedTrack {
  /** The new file, or the one that the library already had. */
  file: FileIdentity;
  albumTitle: string;
}

/** The title is not enough, because two albums can have the same one. */
async function areOfOneAlbum(
  database: Database,
  tracks: readonly ImportedTrack[],
): Promise<boolean> {
  await refreshDerivedRows(database);
  const albumIds = new Set<string>();
  for (const { file } of tracks) {
    const rows = await database.query<{ albumId: string }>(
      `SELECT albumId FROM ${FILES_WITH_TRACKS}
      WHERE files.sourceId = ? AND directoryPath = ? AND path = ?`,
      [file.sourceId, file.directoryPath, file.path],
    );
    for (const { albumId } of rows) albumIds.add(albumId);
    if (albumIds.size > 1) return false;
  }
  return true;
}

/**
 * Pairs the imported files of `tracks` with their covers among `pickedFiles`. A file named
 * "cover.jpg" does not say which of several albums it belongs to.
 */
export async function assignPickedCovers(
  database: Database,
  pickedFiles: readonly PickedFile[],
  tracks: readonly ImportedTrack[],
): Promise<{ file: FileIdentity; cover: PickedFile }[]> {
  const images = pickedFiles
    .filter(({ name }) => isImageFileName(name))
    .map((cover) => ({ cover, name: cover.name, size: cover.size ?? 0 }));
  if (images.length === 0) return [];

  const findImage = (await areOfOneAlbum(database, tracks)) ? findCover : findCoverNamedAfter;
  return tracks.flatMap(({ file, albumTitle }) => {
    const cover = findImage(images, albumTitle)?.cover;
    return cover && file.sourceType === 'imported' ? { file, cover } : [];
  });
}
