import type { LibraryService, TrackSummary } from '../library';
import { findContainingRoot, type RootService, type ScannerService } from '../scanner';
import type { DownloadService } from './downloads/downloadService';

interface Services {
  downloads: DownloadService;
  library: LibraryService;
  roots: RootService;
  scanner: ScannerService;
}

/** Resolves with whether a remote track is in the library although no library root contains it. */
export async function isStandaloneTrack(
  { library, roots }: Services,
  { id, sourceType, isInLibrary }: TrackSummary,
): Promise<boolean> {
  if (sourceType !== 'webdav' || !isInLibrary) return false;
  const files = await library.listTrackFiles(id);
  return !files.some(({ sourceId, path }) =>
    findContainingRoot(roots.store.getState().roots, sourceId, path),
  );
}

/** Also deletes the track's download, in any state, unless other CUE tracks share it. */
export async function removeStandaloneTrack(
  { downloads, library, scanner }: Services,
  trackId: string,
): Promise<void> {
  const files = await library.listTrackFiles(trackId);
  const sharesDownload = files.some((file) => file.sourceType === 'webdav' && file.trackCount > 1);
  if (!sharesDownload) await downloads.deleteDownloads({ trackIds: [trackId] });
  await scanner.deleteTrackFiles([trackId], 'webdav');
}
