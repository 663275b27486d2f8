import { FLAT_GAINS_DB, type EqualizerGains, type EqualizerPreset } from '../../settings';

export const MAX_PRESET_NAME_LENGTH = 24;

const BUILT_IN_GAINS_DB = {
  Flat: FLAT_GAINS_DB,
  'More bass': [6, 6, 4, 2, 0, 0, 0, 0, 0, 0],
  'Less bass': [-6, -6, -4, -2, 0, 0, 0, 0, 0, 0],
  'More treble': [0, 0, 0, 0, 0, 0, 1, 3, 5, 6],
  'Less treble': [0, 0, 0, 0, 0, 0, -1, -3, -5, -6],
  Rock: [4, 4, 2, 0, -2, -1, 1, 2, 3, 4],
  Pop: [-1, 0, 1, 2, 3, 3, 2, 1, 0, -1],
  Jazz: [3, 3, 2, 1, -1, -1, 0, 1, 2, 3],
  Classical: [2, 2, 1, 0, 0, 0, 0, 0, 1, 2],
  Electronic: [5, 5, 2, 0, -2, 0, 1, 2, 4, 5],
  Speech: [-8, -6, -3, 0, 1, 2, 3, 3, 0, -3],
  Loudness: [7, 6, 4, 1, 0, 0, 0, 0, 2, 4],
};

export const BUILT_IN_PRESETS: readonly EqualizerPreset[] = Object.entries(BUILT_IN_GAINS_DB).map(
  ([name, gainsDb]) => ({ name, gainsDb }),
);

/** Ignores letter case and surrounding spaces. */
export function findPresetByName(
  presets: readonly EqualizerPreset[],
  name: string,
): EqualizerPreset | undefined {
  return presets.find((preset) => preset.name.toLowerCase() === name.trim().toLowerCase());
}

/** Searches `savedPresets`, then the built-in ones. */
export function findPresetByGains(
  savedPresets: readonly EqualizerPreset[],
  gainsDb: EqualizerGains,
): EqualizerPreset | undefined {
  return [...savedPresets, ...BUILT_IN_PRESETS].find((preset) =>
    preset.gainsDb.every((gainDb, index) => gainDb === gainsDb[index]),
  );
}

/** Returns `presets`, followed by those of `otherPresets` that have another name. */
export function mergePresets(
  presets: readonly EqualizerPreset[],
  otherPresets: readonly EqualizerPreset[],
): EqualizerPreset[] {
  return [...presets, ...otherPresets.filter(({ name }) => !findPresetByName(presets, name))];
}

export function isPresetNameValid(name: string): boolean {
  const { length } = name.trim();
  return (
    length > 0 && length <= MAX_PRESET_NAME_LENGTH && !findPresetByName(BUILT_IN_PRESETS, name)
  );
}
