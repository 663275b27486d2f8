import type { Core } from '../createCore';
import type { LegacyTagEncoding } from '../text';

/** Rereads the affected local tracks now. Remote tracks are reread by their next rescan. */
export async function changeTagEncoding(
  { settings, scanner, folders }: Core,
  legacyTagEncoding: LegacyTagEncoding,
): Promise<void> {
  await settings.updateSettings({ legacyTagEncoding });
  await scanner.invalidateNonAsciiTags();
  await scanner.rescanImports();
  await folders.rescanAllFolders();
}
