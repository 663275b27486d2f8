import type { DownloadService } from '../downloads/downloadService';
import type { LibraryService } from '../library/libraryService';
import type { TrackSummary } from '../model/Track';
import type { ScannerService } from '../scanner/scannerService';
import { findContainingRoot } from './scanRootService';
import type { ServerService } from './serverService';

interface Services {
  downloads: DownloadService;
  library: LibraryService;
  scanner: ScannerService;
  servers: ServerService;
}

/** Resolves with whether a remote track is in the library although no scan root contains it. */
export async function isStandaloneTrack(
  { library, servers }: Services,
  { id, sourceType, sourceId, isInLibrary }: TrackSummary,
): Promise<boolean> {
  if (sourceType !== 'webdav' || sourceId === null || !isInLibrary) return false;
  const track = await library.getTrack(id);
  const { roots } = servers.scanRoots.store.getState();
  return track !== null && !findContainingRoot(roots, sourceId, track.path);
}

/** Also deletes the track's download, in any state. */
export async function removeStandaloneTrack(
  { downloads, scanner }: Services,
  trackId: string,
): Promise<void> {
  await downloads.deleteDownloads({ trackIds: [trackId] });
  await scanner.deleteTracks([trackId]);
}
