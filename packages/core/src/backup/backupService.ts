import pLimit from 'p-limit';
import type { PickedFile } from '../platform';
import type { ImportOptions } from '../radio';
import { readPickedFile } from '../sources';
import { decodeText } from '../text';
import {
  deleteWaitingTracks,
  listAwaitedSources,
  type AwaitedSource,
  type AwaitedSourceSummary,
} from './awaitedSources';
import type { BackupDependencies } from './BackupDependencies';
import { exportBackup } from './export/exportBackup';
import { MAX_BACKUP_BYTES, type Backup } from './format/Backup';
import { countContents, type BackupContents } from './format/countContents';
import { parseBackup } from './format/parseBackup';
import { serializeBackup } from './format/serializeBackup';
import { countFoundTracks } from './restore/matchTracks';
import { restoreBackup, type RestoreOptions } from './restore/restoreBackup';

const LAST_BACKUP_KEY = 'lastBackupAt';

export interface PreparedBackup {
  text: string;
  createdAt: string;
  contents: BackupContents;
}

export interface RestorePreview {
  backup: Backup;
  contents: BackupContents;
  /** The backup's tracks that are in the library, and those that will wait for their source. */
  foundTrackCount: number;
  waitingTrackCount: number;
}

/** Backups need no premium. Restored stations, servers and rules stay locked without it. */
export interface BackupService {
  prepareBackup: () => Promise<PreparedBackup>;
  /** Opens the system's save dialog. Resolves with false when the user cancels. */
  saveBackup: (backup: PreparedBackup, fileName: string) => Promise<boolean>;
  getLastBackupTime: () => Promise<string | null>;
  /** Changes nothing. Rejects with a `backup_*` code for a file that cannot be restored. */
  previewRestore: (file: PickedFile, options?: ImportOptions) => Promise<RestorePreview>;
  /** Resolves with the backup's servers, and with its folders that none of its tracks is in. */
  restoreBackup: (backup: Backup, options: RestoreOptions) => Promise<AwaitedSource[]>;
  /** Lists the sources that restored tracks wait for, and those of `otherSources` that are not connected. */
  listAwaitedSources: (otherSources?: readonly AwaitedSource[]) => Promise<AwaitedSourceSummary[]>;
  deleteWaitingTracks: (sourceId: string) => Promise<void>;
}

export function createBackupService(dependencies: BackupDependencies): BackupService {
  const { database, services } = dependencies;
  const runSerially = pLimit(1);

  return {
    async prepareBackup() {
      const backup = await exportBackup(dependencies);
      const text = await serializeBackup(backup);
      return { text, createdAt: backup.createdAt, contents: countContents(backup) };
    },
    async saveBackup({ text, createdAt }, name) {
      const isSaved = await services.documentPicker.saveTextFile({ name, text });
      if (isSaved) await services.keyValueStore.setItem(LAST_BACKUP_KEY, createdAt);
      return isSaved;
    },
    getLastBackupTime: () => services.keyValueStore.getItem(LAST_BACKUP_KEY),
    async previewRestore(file, options = {}) {
      const bytes = await readPickedFile(services.fileStorage, file, {
        maxBytes: MAX_BACKUP_BYTES,
        limitCode: 'backup_too_large',
      });
      const backup = await parseBackup(decodeText(bytes));
      const foundTrackCount = await countFoundTracks(database, backup.tracks, options);
      const waitingTrackCount = backup.tracks.length - foundTrackCount;
      return { backup, contents: countContents(backup), foundTrackCount, waitingTrackCount };
    },
    restoreBackup: (backup, options) => runSerially(restoreBackup, dependencies, backup, options),
    listAwaitedSources: (otherSources) => listAwaitedSources(dependencies, otherSources),
    deleteWaitingTracks: (sourceId) => deleteWaitingTracks(dependencies, sourceId),
  };
}
