import type { SettingsService } from '../settings';
import type { LegacyTagEncoding } from '../text';
import type { RootService } from './roots/rootService';
import type { ScannerService } from './scannerService';

/** Rereads the affected local tracks now. Remote tracks are reread later, on Wi-Fi. */
export async function changeTagEncoding(
  {
    settings,
    scanner,
    roots,
  }: { settings: SettingsService; scanner: ScannerService; roots: RootService },
  legacyTagEncoding: LegacyTagEncoding,
): Promise<void> {
  await settings.updateSettings({ legacyTagEncoding });
  await scanner.invalidateNonAsciiTags();
  await scanner.rescanImports();
  await roots.rescanFolders();
}
