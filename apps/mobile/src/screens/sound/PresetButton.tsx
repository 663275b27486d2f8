import { BUILT_IN_PRESETS } from '@linnet/core/playback';
import type { EqualizerPreset } from '@linnet/core/settings';
import type { ReactNode } from 'react';
import { Button } from '../../components/ui/Button';
import { openOverlay } from '../../stores/overlayStore';
import { showErrorToast, showToast } from '../../stores/toasts';
import { useCore } from '../../stores/useCore';
import { useSettings } from '../../stores/useSettings';
import { SavePresetDialog } from './SavePresetDialog';
import { useEqualizerPreset } from './useEqualizerPreset';

/** Saves custom gains or deletes the selected saved preset. A built-in preset has no button. */
export function PresetButton(): ReactNode {
  const { playback } = useCore();
  const gainsDb = useSettings((settings) => settings.equalizerGainsDb);
  const preset = useEqualizerPreset();

  async function deletePreset(savedPreset: EqualizerPreset): Promise<void> {
    await playback.deleteEqualizerPreset(savedPreset.name);
    const restorePreset = (): void =>
      void playback.saveEqualizerPreset(savedPreset).catch(showErrorToast);
    showToast(`“${savedPreset.name}” deleted`, {
      action: { label: 'Undo', onPress: restorePreset },
    });
  }

  if (!preset) {
    return (
      <Button
        label="Save preset"
        variant="text"
        size="small"
        onPress={() => openOverlay(<SavePresetDialog gainsDb={gainsDb} />)}
      />
    );
  }
  if (BUILT_IN_PRESETS.includes(preset)) return null;
  return (
    <Button
      label="Delete preset"
      variant="text"
      size="small"
      onPress={() => void deletePreset(preset).catch(showErrorToast)}
    />
  );
}
