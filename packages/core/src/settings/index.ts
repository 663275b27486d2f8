export {
  createSettingsService,
  type LibraryTab,
  type RepeatMode,
  type Settings,
  type SettingsService,
  type SortOrder,
} from './settingsService';
