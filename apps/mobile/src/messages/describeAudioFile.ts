import { getExtension } from '@linnet/core/text';
import { formatBytes } from './formatValues';

/** Returns "FLAC · 31 MB". */
export function describeAudioFile(path: string, fileSize: number): string {
  return `${getExtension(path).toUpperCase()} · ${formatBytes(fileSize)}`;
}
