import { findPresetByGains } from '@linnet/core/playback';
import type { EqualizerPreset } from '@linnet/core/settings';
import { useSettings } from '../../stores/useSettings';

/** Returns undefined while the gains match no preset. */
export function useEqualizerPreset(): EqualizerPreset | undefined {
  return useSettings((settings) =>
    findPresetByGains(settings.equalizerPresets, settings.equalizerGainsDb),
  );
}

export function useEqualizerLabel(): string {
  const isEnabled = useSettings((settings) => settings.isEqualizerEnabled);
  const presetName = useEqualizerPreset()?.name ?? 'Custom';
  return isEnabled ? presetName : 'Off';
}
