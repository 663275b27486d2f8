import { utf8fromString } from '@exodus/bytes/utf8.js';
import { LinnetError } from '../../errors';
import { processInChunks, yieldToEventLoop } from '../../scheduling';
import { MAX_BACKUP_BYTES, type Backup } from './Backup';

const MAX_BYTES_PER_CODE_UNIT = 3;

/** Resolves with consecutive parts of the text. */
async function serializeValue(value: unknown): Promise<string[]> {
  if (!Array.isArray(value) || value.length === 0) return [JSON.stringify(value)];
  const parts: string[] = [];
  await processInChunks(value, (chunk) => {
    const lines = chunk.map((element) => JSON.stringify(element));
    parts.push(parts.length === 0 ? '[\n' : ',\n', lines.join(',\n'));
  });
  return [...parts, '\n]'];
}

/** Encoding is slow, so it is left out for text that fits in any case. */
function isTooLarge(text: string): boolean {
  return (
    text.length * MAX_BYTES_PER_CODE_UNIT > MAX_BACKUP_BYTES &&
    utf8fromString(text).length > MAX_BACKUP_BYTES
  );
}

/** Writes one list element per line. Rejects a backup that would be too large to restore. */
export async function serializeBackup(backup: Backup): Promise<string> {
  const parts: string[] = [];
  for (const [key, value] of Object.entries(backup)) {
    parts.push(parts.length === 0 ? '{\n' : ',\n', `"${key}": `, ...(await serializeValue(value)));
    await yieldToEventLoop();
  }
  // The only copy of the whole text.
  const text = [...parts, '\n}\n'].join('');
  await yieldToEventLoop();
  if (isTooLarge(text))
    throw new LinnetError('backup_too_large', `the backup exceeds ${MAX_BACKUP_BYTES} bytes`);
  return text;
}
