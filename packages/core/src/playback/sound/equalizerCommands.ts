import type { EqualizerGains, EqualizerPreset, SettingsService } from '../../settings';
import { areEqualizerGainsValid } from './equalizerCurve';
import { isPresetNameValid, mergePresets } from './equalizerPresets';

export interface EqualizerCommands {
  /** Also turns the equalizer on, because the user expects to hear the change. */
  setEqualizerGains: (gainsDb: EqualizerGains) => Promise<void>;
  /** Replaces a saved preset of the same name. */
  saveEqualizerPreset: (preset: EqualizerPreset) => Promise<void>;
  deleteEqualizerPreset: (name: string) => Promise<void>;
}

export function createEqualizerCommands({
  store,
  updateSettings,
}: SettingsService): EqualizerCommands {
  return {
    async setEqualizerGains(gainsDb) {
      if (!areEqualizerGainsValid(gainsDb))
        throw new RangeError(
          `gainsDb must be 10 values from -12 to 12, received ${gainsDb.join()}`,
        );
      await updateSettings({ isEqualizerEnabled: true, equalizerGainsDb: gainsDb });
    },
    async saveEqualizerPreset({ name, gainsDb }) {
      if (!isPresetNameValid(name))
        throw new RangeError(`name must not be blank, too long or built in, received "${name}"`);
      const preset = { name: name.trim(), gainsDb };
      await updateSettings({
        equalizerPresets: mergePresets([preset], store.getState().equalizerPresets),
      });
    },
    deleteEqualizerPreset: (name) =>
      updateSettings({
        equalizerPresets: store
          .getState()
          .equalizerPresets.filter((preset) => preset.name !== name),
      }),
  };
}
