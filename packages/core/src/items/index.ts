export {
  createAvailabilityStore,
  getStreamingError,
  getTrackUnavailability,
  getUnavailability,
  type Availability,
  type TrackLocation,
} from './availability';
export { buildItemDeletion, LINK_TABLES, selectItems } from './itemRepository';
export { createItemService, type ItemService } from './itemService';
export {
  createStationItem,
  createTrackItem,
  isFavoriteItem,
  type ItemCounts,
  type LibraryItem,
} from './LibraryItem';
export { createPlayableList, loadAllItems, pinListItem, type PlayableList } from './playableLists';
