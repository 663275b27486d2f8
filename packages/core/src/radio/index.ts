export { createRadioService, type RadioService } from './radioService';
export type { Station, StationKind } from './Station';
export {
  createStationDraft,
  MAX_STATION_NAME_LENGTH,
  parseStationInput,
  removePassword,
  type StationInput,
} from './stationDraft';
export type {
  EncodedStationList,
  ImportOptions,
  ImportProgress,
  PreviewEntry,
  StationListPreview,
} from './stationPreview';
export { selectStations } from './stationRepository';
export { buildStationInserts } from './stationWrites';
export { parseStreamTitle } from './streamTitle';
