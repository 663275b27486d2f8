export type { DownloadState, DownloadTotals, ListedDownload } from './Download';
export { createDownloadService, type DownloadService } from './downloadService';
export { isStandaloneTrack, removeStandaloneTrack } from './standaloneTracks';
export { getWaitReason, type WaitReason } from './waitReason';
