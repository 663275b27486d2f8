export type { StorageUsage } from './copies/storageUsage';
export { createTransferServices, type TransferServices } from './createTransferServices';
export type {
  DownloadScope,
  DownloadSection,
  DownloadSummary,
  DownloadTotals,
  ListedDownload,
} from './downloads/Download';
export { getWaitReason, type DownloadConditions, type WaitReason } from './downloads/waitReason';
export { isStandaloneTrack, removeStandaloneTrack } from './standaloneTracks';
