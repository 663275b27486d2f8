export {
  createSettingsService,
  type LibraryTab,
  type RepeatMode,
  type Settings,
  type SettingsService,
  type SortOrder,
} from './settingsService';
export {
  FLAT_GAINS_DB,
  LEVELING_MODES,
  type EqualizerGains,
  type EqualizerPreset,
  type LevelingMode,
  type SoundSettings,
} from './soundSettings';
export { MAX_SPEED, MIN_SPEED, type SpeedSettings } from './speedSettings';
