import type { CoreContext } from '../context';
import type { RootService, ScannerService } from '../scanner';
import type { FolderService, ServerService } from '../sources';

export interface BackupDependencies extends CoreContext {
  folders: FolderService;
  roots: RootService;
  scanner: ScannerService;
  servers: ServerService;
}
