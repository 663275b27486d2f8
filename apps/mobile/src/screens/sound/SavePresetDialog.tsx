import {
  BUILT_IN_PRESETS,
  findPresetByName,
  isPresetNameValid,
  MAX_PRESET_NAME_LENGTH,
} from '@linnet/core/playback';
import type { EqualizerGains } from '@linnet/core/settings';
import { useState, type ReactNode } from 'react';
import { Dialog } from '../../components/ui/Dialog';
import { TextField } from '../../components/ui/TextField';
import { useOverlay } from '../../components/ui/useOverlay';
import { showErrorToast } from '../../stores/toasts';
import { useCore } from '../../stores/useCore';

interface SavePresetDialogProps {
  gainsDb: EqualizerGains;
}

export function SavePresetDialog({ gainsDb }: SavePresetDialogProps): ReactNode {
  const { playback, settings } = useCore();
  const { close } = useOverlay();
  const [name, setName] = useState('');
  // Read once, or the closing dialog would report the new preset as its own duplicate.
  const [savedPresets] = useState(settings.store.getState().equalizerPresets);
  const replacedPreset = findPresetByName(savedPresets, name);
  const isBuiltIn = findPresetByName(BUILT_IN_PRESETS, name) !== undefined;

  function savePreset(): void {
    if (!isPresetNameValid(name)) return;
    playback.saveEqualizerPreset({ name, gainsDb }).then(close, showErrorToast);
  }

  return (
    <Dialog
      title="Save preset"
      confirmButton={{ label: 'Save', isDisabled: !isPresetNameValid(name), onPress: savePreset }}
    >
      <TextField
        label="Preset name"
        placeholder="Car, earbuds, kitchen…"
        value={name}
        maxLength={MAX_PRESET_NAME_LENGTH}
        hint={replacedPreset && `This replaces your preset “${replacedPreset.name}”.`}
        errorMessage={isBuiltIn ? 'A built-in preset has this name. Choose another.' : null}
        onChangeText={setName}
        onSubmitEditing={savePreset}
        autoFocus
        enterKeyHint="done"
        submitBehavior="submit"
      />
    </Dialog>
  );
}
