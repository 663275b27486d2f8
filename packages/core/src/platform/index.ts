export type { AppLifecycle } from './AppLifecycle';
export type {
  AudioPlayer,
  JumpIntervalsMs,
  PlayerEvent,
  PlayerItem,
  PlayerItemEvent,
  PlayerMetadata,
  PlayerSystemEvent,
} from './AudioPlayer';
export type { BackgroundTasks } from './BackgroundTasks';
export type { Billing, Entitlement } from './Billing';
export type { DirectoryAccess } from './DirectoryAccess';
export type { DocumentPicker, PickedDirectory, PickedFile } from './DocumentPicker';
export type { DownloadRequest, DownloadResponse, FileDownloader } from './FileDownloader';
export {
  ARTWORK_DIRECTORY,
  DOWNLOADS_DIRECTORY,
  IMPORTS_DIRECTORY,
  TEMPORARY_DIRECTORY,
  type FileStorage,
  type StoredFile,
} from './FileStorage';
export type { KeyValueStore } from './KeyValueStore';
export type {
  AuthScheme,
  MediaProxy,
  ProxyDecoding,
  ProxyFailure,
  ProxyFailureCode,
  ProxyRequest,
  ProxyResponse,
  ProxyServer,
  ProxySource,
  ProxyStation,
} from './MediaProxy';
export type { NetworkMonitor, NetworkState } from './NetworkMonitor';
export type { DeviceInfo, PlatformServices } from './PlatformServices';
export type { ReadonlyStore } from './ReadonlyStore';
export type { SecretStore } from './SecretStore';
export type { PageRange, SqlDatabase, SqlStatement, SqlValue } from './SqlDatabase';
export type { StreamProbe, StreamResponse } from './StreamProbe';
export type {
  FileProbe,
  PropfindResult,
  WebDavClient,
  WebDavProperties,
  WebDavResource,
} from './WebDavClient';
