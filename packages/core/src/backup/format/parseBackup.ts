import * as v from 'valibot';
import { LinnetError } from '../../errors';
import { processInChunks, yieldToEventLoop } from '../../scheduling';
import {
  BACKUP_FORMAT,
  BACKUP_SCHEMA,
  BACKUP_VERSION,
  STATION_SCHEMA,
  TRACK_SCHEMA,
  type Backup,
} from './Backup';

/** `serializeBackup` writes the format first, so a file that was cut off still shows what it is. */
const BACKUP_START = new RegExp(`^\\s*\\{\\s*"format"\\s*:\\s*"${BACKUP_FORMAT}"`);
const BACKUP_END = /\]\s*\}\s*$/;
const END_LENGTH = 100;

const HEADER_SCHEMA = v.object({ format: v.literal(BACKUP_FORMAT), version: v.number() });
/** The two long lists are validated in chunks afterwards. */
const OUTLINE_SCHEMA = v.object({
  ...BACKUP_SCHEMA.entries,
  tracks: v.array(v.unknown()),
  stations: v.array(v.unknown()),
});

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch (cause) {
    if (!BACKUP_START.test(text))
      throw new LinnetError('backup_unsupported', 'the file is not JSON', { cause });
    const code = BACKUP_END.test(text.slice(-END_LENGTH)) ? 'backup_invalid' : 'backup_truncated';
    throw new LinnetError(code, 'the backup is not valid JSON', { cause });
  }
}

function parseValue<Value>(schema: v.GenericSchema<unknown, Value>, input: unknown): Value {
  const result = v.safeParse(schema, input, { abortEarly: true });
  if (result.success) return result.output;
  const path = v.getDotPath(result.issues[0]) ?? 'a list element';
  throw new LinnetError('backup_invalid', `${path} has an invalid value`);
}

function assertIndexes(backup: Backup): void {
  const { sources, tracks, stations, albums, playlists, history, downloadRules } = backup;
  const listsByField = {
    source: sources,
    track: tracks,
    station: stations,
    album: albums,
    playlist: playlists,
  };
  const references: Record<string, unknown>[] = [
    tracks.map(({ file }) => file),
    albums.flatMap((album) => album.tracks.map((track) => ({ track }))),
    playlists.flatMap(({ entries }) => entries),
    history.map(({ item }) => item),
    downloadRules,
  ].flat();
  for (const [field, { length }] of Object.entries(listsByField)) {
    if (references.some((reference) => Number(reference[field]) >= length))
      throw new LinnetError('backup_invalid', `a ${field} index is not below ${length}`);
  }
}

/** Validates all of `text`, so that a restore cannot stop halfway on bad input. Rejects with `backup_*`. */
export async function parseBackup(text: string): Promise<Backup> {
  await yieldToEventLoop();
  const json = parseJson(text);
  if (!v.is(HEADER_SCHEMA, json))
    throw new LinnetError('backup_unsupported', `format is not ${BACKUP_FORMAT}`);
  if (json.version > BACKUP_VERSION)
    throw new LinnetError('backup_too_new', `version ${json.version} exceeds ${BACKUP_VERSION}`);

  await yieldToEventLoop();
  const outline = parseValue(OUTLINE_SCHEMA, json);
  const backup: Backup = { ...outline, tracks: [], stations: [] };
  await processInChunks(outline.tracks, (chunk) => {
    backup.tracks.push(...chunk.map((track) => parseValue(TRACK_SCHEMA, track)));
  });
  await processInChunks(outline.stations, (chunk) => {
    backup.stations.push(...chunk.map((station) => parseValue(STATION_SCHEMA, station)));
  });
  assertIndexes(backup);
  return backup;
}
