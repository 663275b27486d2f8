import type { Core } from '@linnet/core';
import { showErrorToast, showToast } from '../../stores/toasts';

/** Saves the M3U8 text that `exportText` gives through the system's dialog. */
export function exportAsM3u(
  { services }: Core,
  name: string,
  exportText: () => Promise<string>,
): void {
  async function saveFile(): Promise<void> {
    const text = await exportText();
    if (await services.documentPicker.saveTextFile({ name: `${name}.m3u8`, text }))
      showToast('Exported. Other players can open it from the top of your music folder.');
  }
  saveFile().catch(showErrorToast);
}
