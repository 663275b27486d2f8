import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';
import type { LibraryTab, SortOrder } from '../model/ListQuery';
import type { ReadonlyStore } from '../model/ReadonlyStore';
import type { KeyValueStore } from '../platform/KeyValueStore';

export type RepeatMode = 'off' | 'all' | 'one';

/** The WHATWG label of the encoding for tag text that is declared as Latin-1. */
export type LegacyTagEncoding =
  'windows-1252' | 'windows-1251' | 'gbk' | 'big5' | 'shift_jis' | 'euc-kr';

export interface Settings {
  theme: 'system' | 'light' | 'dark';
  protectOnCleanup: boolean;
  premium: boolean;
  premiumCheckedAt: string | null;
  sleepEndsAt: string | null;
  sleepEndOfTrack: boolean;
  repeat: RepeatMode;
  shuffle: boolean;
  legacyTagEncoding: LegacyTagEncoding;
  sortOrders: Record<LibraryTab, SortOrder>;
}

export interface SettingsService {
  store: ReadonlyStore<Settings>;
  /** Updates `store` at once, and resolves when the settings are saved. */
  updateSettings: (changes: Partial<Settings>) => Promise<void>;
}

const STORAGE_KEY = 'settings';

const DEFAULT_SETTINGS: Settings = {
  theme: 'system',
  protectOnCleanup: true,
  premium: false,
  premiumCheckedAt: null,
  sleepEndsAt: null,
  sleepEndOfTrack: false,
  repeat: 'off',
  shuffle: false,
  legacyTagEncoding: 'windows-1252',
  sortOrders: { songs: 'title', albums: 'title', artists: 'title', playlists: 'title' },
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
