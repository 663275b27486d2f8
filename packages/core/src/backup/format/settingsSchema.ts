import * as v from 'valibot';
import type { LibraryTab, Settings } from '../../settings';
import { LEGACY_ENCODINGS } from '../../text';

/** Purchase state, and state that is true only of one phone at one time. */
type DeviceSettingKey =
  'premium' | 'premiumCheckedAt' | 'sleepEndsAt' | 'sleepEndOfTrack' | 'areDownloadsPaused';
type PortableSettings = Omit<Settings, DeviceSettingKey>;

function createTabSchema<Value>(
  schema: v.GenericSchema<Value>,
): v.GenericSchema<Record<LibraryTab, Value>> {
  return v.object({ songs: schema, albums: schema, artists: schema, playlists: schema });
}

/**
 * A new setting does not compile until it is listed here or in `DeviceSettingKey`. Each is optional,
 * because an older backup lacks it. Parsing drops every other key.
 */
export const SETTINGS_SCHEMA = v.partial(
  v.object({
    theme: v.picklist(['system', 'light', 'dark']),
    protectOnCleanup: v.boolean(),
    cacheSizeBytes: v.pipe(v.number(), v.safeInteger(), v.minValue(0)),
    prefetchOnCellular: v.boolean(),
    repeat: v.picklist(['off', 'all', 'one']),
    shuffle: v.boolean(),
    legacyTagEncoding: v.picklist(LEGACY_ENCODINGS),
    sortOrders: createTabSchema(v.picklist(['title', 'artist', 'year', 'dateAdded', 'playCount'])),
    reversedSorts: createTabSchema(v.boolean()),
    showsAlbumArtistsOnly: v.boolean(),
  } satisfies { [Key in keyof PortableSettings]: v.GenericSchema<PortableSettings[Key]> }),
);

/** The parameter's type makes a new value of a setting a compile error too. */
export function pickPortableSettings(
  settings: v.InferInput<typeof SETTINGS_SCHEMA>,
): v.InferOutput<typeof SETTINGS_SCHEMA> {
  return v.parse(SETTINGS_SCHEMA, settings);
}
