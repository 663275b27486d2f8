export {
  createAvailabilityStore,
  getFileUnavailability,
  getPlayableCopyPath,
  getSourceUnavailability,
  getStreamingError,
  getTrackUnavailability,
  getUnavailability,
  type Availability,
} from './availability';
export { selectFavoriteReferences, selectItems } from './itemRepository';
export { createItemService, type ItemService } from './itemService';
export {
  createStationItem,
  createTrackItem,
  isFavoriteItem,
  type ItemCounts,
  type LibraryItem,
} from './LibraryItem';
export { createPlayableList, loadAllItems, type PlayableList } from './playableLists';
