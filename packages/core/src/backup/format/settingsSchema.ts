import * as v from 'valibot';
import { areEqualizerGainsValid, isPresetNameValid, MAX_LEVELING_PREAMP_DB } from '../../playback';
import {
  LEVELING_MODES,
  MAX_SPEED,
  MIN_SPEED,
  type EqualizerGains,
  type LibraryTab,
  type Settings,
} from '../../settings';
import { LEGACY_ENCODINGS } from '../../text';

/** Purchase state, and state that is true only of one phone at one time. */
type DeviceSettingKey =
  'premium' | 'premiumCheckedAt' | 'sleepEndsAt' | 'sleepEndOfTrack' | 'areDownloadsPaused';
type PortableSettings = Omit<Settings, DeviceSettingKey>;

const SPEED_SCHEMA = v.pipe(v.number(), v.minValue(MIN_SPEED), v.maxValue(MAX_SPEED));

function createTabSchema<Value>(
  schema: v.GenericSchema<Value>,
): v.GenericSchema<Record<LibraryTab, Value>> {
  return v.object({ songs: schema, albums: schema, artists: schema, playlists: schema });
}

const GAINS_SCHEMA = v.custom<EqualizerGains>(
  (value) => v.is(v.array(v.number()), value) && areEqualizerGainsValid(value),
);
const PRESET_SCHEMA = v.object({
  name: v.pipe(v.string(), v.check(isPresetNameValid)),
  gainsDb: GAINS_SCHEMA,
});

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
    musicSpeed: SPEED_SCHEMA,
    audiobookSpeed: SPEED_SCHEMA,
    legacyTagEncoding: v.picklist(LEGACY_ENCODINGS),
    sortOrders: createTabSchema(v.picklist(['title', 'artist', 'year', 'dateAdded', 'playCount'])),
    reversedSorts: createTabSchema(v.boolean()),
    showsAlbumArtistsOnly: v.boolean(),
    isEqualizerEnabled: v.boolean(),
    equalizerGainsDb: GAINS_SCHEMA,
    equalizerPresets: v.array(PRESET_SCHEMA),
    levelingMode: v.picklist(LEVELING_MODES),
    levelingPreampDb: v.pipe(
      v.number(),
      v.integer(),
      v.minValue(-MAX_LEVELING_PREAMP_DB),
      v.maxValue(MAX_LEVELING_PREAMP_DB),
    ),
  } satisfies { [Key in keyof PortableSettings]: v.GenericSchema<PortableSettings[Key]> }),
);

/** The parameter's type makes a new value of a setting a compile error too. */
export function pickPortableSettings(
  settings: v.InferInput<typeof SETTINGS_SCHEMA>,
): v.InferOutput<typeof SETTINGS_SCHEMA> {
  return v.parse(SETTINGS_SCHEMA, settings);
}
