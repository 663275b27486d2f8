import type { LibraryService, TrackSummary } from '../library';
import { findContainingRoot, type ScannerService } from '../scanner';
import type { ServerService } from '../sources';
import type { DownloadService } from './downloadService';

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
