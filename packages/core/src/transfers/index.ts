export { PREFETCH_TRACK_LIMIT, type CacheService } from './cache/cacheService';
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
export {
  getCollectionKey,
  type CollectionProgress,
  type KeepableCollection,
  type ListedKeepRule,
} from './keep/KeepRule';
export type { CollectionStatus } from './keep/keepService';
export { isStandaloneTrack, removeStandaloneTrack } from './standaloneTracks';
export {
  planTrip,
  removeTripAlbum,
  sumTripAlbums,
  swapTripAlbum,
  type TripAlbum,
  type TripPlan,
  type TripTarget,
} from './trip/planTrip';
export { TRIP, type Trip, type TripProposal } from './trip/tripService';
