export { runInBackground, type CoreContext, type CoreEvents } from './CoreContext';
export { getChangedTopics, type DataTopic } from './dataTopics';
export { createDiagnosticLog, formatLogEntries, type LogEntry } from './diagnosticLog';
export {
  createStationReference,
  createTrackReference,
  ITEM_REFERENCE_COLUMNS,
  JOIN_EXISTING_ITEM,
  type ItemReference,
  type ItemType,
} from './ItemReference';
