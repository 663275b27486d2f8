import * as v from 'valibot';
import { LinnetError } from '../../errors';
import { forEachInChunks, processInChunks, yieldToEventLoop } from '../../scheduling';
import {
  BACKUP_FORMAT,
  BACKUP_SCHEMA,
  BACKUP_VERSION,
  ENTRY_SCHEMA,
  PLAYLIST_SCHEMA,
  STATION_SCHEMA,
  TRACK_SCHEMA,
  type Backup,
} from './Backup';

/** `serializeBackup` writes the format first, so a file that was cut off still shows what it is. */
const BACKUP_START = new RegExp(`^\\s*\\{\\s*"format"\\s*:\\s*"${BACKUP_FORMAT}"`);
const BACKUP_END = /\]\s*\}\s*$/;
const END_LENGTH = 100;

const HEADER_SCHEMA = v.object({ format: v.literal(BACKUP_FORMAT), version: v.number() });
const LONG_LIST = v.custom<unknown[]>(Array.isArray);
/** The long lists are validated in chunks afterwards. */
const OUTLINE_SCHEMA = v.object({
  ...BACKUP_SCHEMA.entries,
  tracks: LONG_LIST,
  stations: LONG_LIST,
  playlists: v.array(v.object({ ...PLAYLIST_SCHEMA.entries, entries: LONG_LIST })),
});

type Schema<Value> = v.GenericSchema<unknown, Value>;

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

function parseValue<Value>(schema: Schema<Value>, input: unknown): Value {
  const result = v.safeParse(schema, input, { abortEarly: true });
  if (result.success) return result.output;
  const path = v.getDotPath(result.issues[0]) ?? 'a list element';
  throw new LinnetError('backup_invalid', `${path} has an invalid value`);
}

async function parseList<Value>(schema: Schema<Value>, inputs: unknown[]): Promise<Value[]> {
  const values: Value[] = [];
  await processInChunks(inputs, (chunk) => {
    values.push(...chunk.map((input) => parseValue(schema, input)));
  });
  return values;
}

function* listReferences(backup: Backup): Generator<Record<string, unknown>> {
  for (const { file } of backup.tracks) yield file;
  for (const album of backup.albums) for (const track of album.tracks) yield { track };
  for (const { entries } of backup.playlists) yield* entries;
  for (const { item } of backup.history) yield item;
  yield* backup.downloadRules;
}

function assertIndexes(backup: Backup): Promise<void> {
  const listLengths = Object.entries({
    source: backup.sources.length,
    track: backup.tracks.length,
    station: backup.stations.length,
    album: backup.albums.length,
    playlist: backup.playlists.length,
  });
  return forEachInChunks(listReferences(backup), (reference) => {
    for (const [field, length] of listLengths) {
      if (Number(reference[field]) >= length)
        throw new LinnetError('backup_invalid', `a ${field} index is not below ${length}`);
    }
  });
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
  const backup: Backup = {
    ...outline,
    tracks: await parseList(TRACK_SCHEMA, outline.tracks),
    stations: await parseList(STATION_SCHEMA, outline.stations),
    playlists: [],
  };
  for (const playlist of outline.playlists) {
    await yieldToEventLoop();
    const entries = await parseList(ENTRY_SCHEMA, playlist.entries);
    backup.playlists.push({ ...playlist, entries });
  }
  await assertIndexes(backup);
  return backup;
}
