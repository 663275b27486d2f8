import type { ErrorCode } from '@linnet/core/errors';

export const PLAYBACK_MESSAGES = {
  playback_failed: 'This song couldn’t be played.',
  playback_stalled: 'This song stopped loading. Check your connection and try again.',
  decode_failed: 'This file is damaged, so it can’t be played.',
  proxy_unavailable: 'Linnet’s audio engine didn’t start. Close the app and open it again.',
  sleep_duration_invalid: 'Enter a whole number from 1 to 180.',
} satisfies Partial<Record<ErrorCode, string>>;
