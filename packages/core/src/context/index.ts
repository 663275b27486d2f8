export { runInBackground, type CoreContext, type CoreEvents } from './CoreContext';
export { getChangedTopics, type DataTopic } from './dataTopics';
export {
  createStationReference,
  createTrackReference,
  type ItemReference,
  type ItemType,
} from './ItemReference';
