import type { CoreContext } from '../../context';
import { LinnetError } from '../../errors';
import { ARTWORK_DIRECTORY, TEMPORARY_DIRECTORY } from '../../platform';
import { computeContentHash, MAX_ARTWORK_BYTES } from '../../tags';
import { getBaseName, getFileName } from '../../text';
import { markKeyStale } from '../grouping/staleKeyRepository';

/** Sharp enough for a cover in the two-column grid. */
const THUMBNAIL_SIZE_PX = 420;
const PNG_FIRST_BYTE = 0x89;

export interface ArtworkStorage {
  /** Stores equal images once, and resolves with the `FileStorage` path. */
  saveArtwork: (bytes: Uint8Array) => Promise<string>;
}

export function getThumbnailPath(artworkPath: string): string {
  return `${ARTWORK_DIRECTORY}/${getBaseName(artworkPath)}-thumbnail.jpg`;
}

export function createArtworkStorage({
  database,
  services: { fileStorage },
}: CoreContext): ArtworkStorage {
  const pendingWrites = new Map<string, Promise<void>>();

  /** The image is moved to `artworkPath` last, so its presence proves that both files are whole. */
  async function writeArtwork(artworkPath: string, bytes: Uint8Array): Promise<void> {
    if ((await fileStorage.getFileSize(artworkPath)) !== null) return;
    // The image is an orphan if the job ends before a track refers to it.
    await markKeyStale(database, 'artwork', '');
    const temporaryPath = `${TEMPORARY_DIRECTORY}/${getFileName(artworkPath)}`;
    try {
      await fileStorage.writeFile(temporaryPath, bytes);
      await fileStorage.writeThumbnail(
        temporaryPath,
        getThumbnailPath(artworkPath),
        THUMBNAIL_SIZE_PX,
      );
      await fileStorage.moveFile(temporaryPath, artworkPath);
    } finally {
      await fileStorage.deleteFile(temporaryPath);
    }
  }

  async function saveArtwork(bytes: Uint8Array): Promise<string> {
    if (bytes.length > MAX_ARTWORK_BYTES) {
      throw new LinnetError(
        'artwork_too_large',
        `bytes.length ${bytes.length} exceeds ${MAX_ARTWORK_BYTES}`,
      );
    }
    const extension = bytes[0] === PNG_FIRST_BYTE ? 'png' : 'jpg';
    const artworkPath = `${ARTWORK_DIRECTORY}/${computeContentHash(bytes, bytes.length)}.${extension}`;
    let pendingWrite = pendingWrites.get(artworkPath);
    if (!pendingWrite) {
      pendingWrite = writeArtwork(artworkPath, bytes).finally(() =>
        pendingWrites.delete(artworkPath),
      );
      pendingWrites.set(artworkPath, pendingWrite);
    }
    await pendingWrite;
    return artworkPath;
  }

  return { saveArtwork };
}
