import type { Core } from '@linnet/core';
import type { PickedFile } from '@linnet/core/platform';
import { openScreen } from '../../navigation/openScreen';
import { showErrorToast } from '../../stores/toasts';

/** Opens the picker, and passes the chosen file to `onPick`. */
export function pickBackup({ services }: Core, onPick: (file: PickedFile) => void): void {
  services.documentPicker.pickFiles({ allowMultiple: false }).then(([file]) => {
    if (file) onPick(file);
  }, showErrorToast);
}

export function startRestore(core: Core): void {
  pickBackup(core, (file) => openScreen('Restore', file));
}
