import { utf8toString } from '@exodus/bytes/utf8.js';
import * as v from 'valibot';
import { LinnetError } from '../../errors';
import { yieldToEventLoop } from '../../scheduling';
import { decodeText } from '../../text';
import { BACKUP_FORMAT } from './Backup';

/** `serializeBackup` writes the format first, so a file that was cut off still shows what it is. */
const BACKUP_START = new RegExp(`^\\s*\\{\\s*"format"\\s*:\\s*"${BACKUP_FORMAT}"`);
const BACKUP_END = /\]\s*\}\s*$/;
const END_LENGTH = 100;

const LINE_FEED = 0x0a;
const BYTES_PER_STEP = 128 * 1024;
const TRACK_LIST_START = '"tracks": [';
const EMPTIED_BACKUP_SCHEMA = v.looseObject({ tracks: v.strictTuple([]) });

function parseWholeText(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch (cause) {
    if (!BACKUP_START.test(text))
      throw new LinnetError('backup_unsupported', 'the file is not JSON', { cause });
    const code = BACKUP_END.test(text.slice(-END_LENGTH)) ? 'backup_invalid' : 'backup_truncated';
    throw new LinnetError(code, 'the backup is not valid JSON', { cause });
  }
}

async function forEachLine(bytes: Uint8Array, visitLine: (line: string) => void): Promise<void> {
  let start = 0;
  while (start < bytes.length) {
    const lineFeedIndex = bytes.indexOf(LINE_FEED, start + BYTES_PER_STEP);
    const end = lineFeedIndex === -1 ? bytes.length : lineFeedIndex;
    utf8toString(bytes.subarray(start, end)).split('\n').forEach(visitLine);
    start = end + 1;
    await yieldToEventLoop();
  }
}

/** Rejects unless `bytes` are UTF-8 with one track per line, as `serializeBackup` writes them. */
async function parseByLines(bytes: Uint8Array): Promise<unknown> {
  const tracks: unknown[] = [];
  const otherLines: string[] = [];
  await forEachLine(bytes, (line) => {
    const isTrack = otherLines.at(-1) === TRACK_LIST_START && line.startsWith('{');
    if (isTrack) tracks.push(JSON.parse(line.endsWith(',') ? line.slice(0, -1) : line));
    else otherLines.push(line);
  });
  return { ...v.parse(EMPTIED_BACKUP_SCHEMA, JSON.parse(otherLines.join('\n'))), tracks };
}

/**
 * Parses a file in short steps. One that an editor has laid out or encoded differently, or that is
 * damaged, takes one long step. Rejects with `backup_*`.
 */
export function parseBackupJson(bytes: Uint8Array): Promise<unknown> {
  return parseByLines(bytes).catch(() => parseWholeText(decodeText(bytes)));
}
