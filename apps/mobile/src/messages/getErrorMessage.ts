import { getErrorCode, type ErrorCode } from '@linnet/core/errors';
import { BACKUP_MESSAGES } from './backupMessages';
import { DOWNLOAD_MESSAGES } from './downloadMessages';
import { LIBRARY_MESSAGES } from './libraryMessages';
import { PLAYBACK_MESSAGES } from './playbackMessages';
import { PLAYLIST_MESSAGES } from './playlistMessages';
import { PREMIUM_MESSAGES } from './premiumMessages';
import { RADIO_MESSAGES } from './radioMessages';
import { SERVER_MESSAGES } from './serverMessages';

const ERROR_MESSAGES: Record<ErrorCode, string> = {
  ...BACKUP_MESSAGES,
  ...DOWNLOAD_MESSAGES,
  ...LIBRARY_MESSAGES,
  ...PLAYBACK_MESSAGES,
  ...PLAYLIST_MESSAGES,
  ...PREMIUM_MESSAGES,
  ...RADIO_MESSAGES,
  ...SERVER_MESSAGES,
};

/** Returns the sentence that users see for `code`. */
export function getErrorMessage(code: ErrorCode): string {
  return ERROR_MESSAGES[code];
}

/** Like `getErrorMessage`, for a caught `error`. */
export function describeError(error: unknown): string {
  return getErrorMessage(getErrorCode(error));
}
