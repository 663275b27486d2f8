export type { AwaitedSource, AwaitedSourceSummary } from './awaitedSources';
export {
  createBackupService,
  type BackupService,
  type PreparedBackup,
  type RestorePreview,
} from './backupService';
export type { BackupContents } from './format/countContents';
