import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';
import type { KeyValueStore, ReadonlyStore } from '../platform';
import type { LegacyTagEncoding } from '../text';
import { DEFAULT_SOUND_SETTINGS, type SoundSettings } from './soundSettings';
import { DEFAULT_SPEED_SETTINGS, type SpeedSettings } from './speedSettings';

export type RepeatMode = 'off' | 'all' | 'one';

export type LibraryTab = 'songs' | 'albums' | 'artists' | 'playlists';

export type SortOrder = 'title' | 'artist' | 'year' | 'dateAdded' | 'playCount';

export interface Settings extends SoundSettings, SpeedSettings {
  theme: 'system' | 'light' | 'dark';
  protectOnCleanup: boolean;
  areDownloadsPaused: boolean;
  /** 0 turns prefetch off. */
  cacheSizeBytes: number;
  prefetchOnCellular: boolean;
  premium: boolean;
  premiumCheckedAt: string | null;
  sleepEndsAt: string | null;
  sleepEndOfTrack: boolean;
  repeat: RepeatMode;
  shuffle: boolean;
  legacyTagEncoding: LegacyTagEncoding;
  sortOrders: Record<LibraryTab, SortOrder>;
  reversedSorts: Record<LibraryTab, boolean>;
  showsAlbumArtistsOnly: boolean;
}

export interface SettingsService {
  store: ReadonlyStore<Settings>;
  /** Updates `store` at once, and resolves when the settings are saved. */
  updateSettings: (changes: Partial<Settings>) => Promise<void>;
}

const STORAGE_KEY = 'settings';

const DEFAULT_SETTINGS: Settings = {
  ...DEFAULT_SOUND_SETTINGS,
  theme: 'system',
  protectOnCleanup: true,
  areDownloadsPaused: false,
  cacheSizeBytes: 2_000_000_000,
  prefetchOnCellular: true,
  premium: false,
  premiumCheckedAt: null,
  sleepEndsAt: null,
  sleepEndOfTrack: false,
  repeat: 'off',
  shuffle: false,
  legacyTagEncoding: 'windows-1252',
  sortOrders: { songs: 'title', albums: 'title', artists: 'title', playlists: 'title' },
  reversedSorts: { songs: false, albums: false, artists: false, playlists: false },
  showsAlbumArtistsOnly: false,
  ...DEFAULT_SPEED_SETTINGS,
};

/** Invalid `storedJson` gives the defaults, because it would otherwise fail every launch. */
function parseSettings(storedJson: string | null): Partial<Settings> {
  try {
    return JSON.parse(storedJson ?? '{}') as Partial<Settings>;
  } catch {
    return {};
  }
}

export async function createSettingsService(
  keyValueStore: KeyValueStore,
): Promise<SettingsService> {
  const storedSettings = parseSettings(await keyValueStore.getItem(STORAGE_KEY));
  const store = createStore<Settings>(() => ({ ...DEFAULT_SETTINGS, ...storedSettings }));
  const runSerially = pLimit(1);

  async function updateSettings(changes: Partial<Settings>): Promise<void> {
    store.setState(changes);
    await runSerially(() => keyValueStore.setItem(STORAGE_KEY, JSON.stringify(store.getState())));
  }

  return { store, updateSettings };
}
