/** In dB, for the ten octaves from 31 Hz to 16 kHz. */
export type EqualizerGains = readonly number[];

export interface EqualizerPreset {
  name: string;
  gainsDb: EqualizerGains;
}

export const LEVELING_MODES = ['off', 'track', 'album', 'automatic'] as const;

export type LevelingMode = (typeof LEVELING_MODES)[number];

export interface SoundSettings {
  isEqualizerEnabled: boolean;
  equalizerGainsDb: EqualizerGains;
  /** The user's own, newest first. */
  equalizerPresets: EqualizerPreset[];
  levelingMode: LevelingMode;
  levelingPreampDb: number;
}

export const FLAT_GAINS_DB: EqualizerGains = [0, 0, 0, 0, 0, 0, 0, 0, 0, 0];

export const DEFAULT_SOUND_SETTINGS: SoundSettings = {
  isEqualizerEnabled: false,
  equalizerGainsDb: FLAT_GAINS_DB,
  equalizerPresets: [],
  levelingMode: 'automatic',
  levelingPreampDb: 0,
};
