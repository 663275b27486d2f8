import type { ErrorCode } from '@linnet/core/errors';

export const PLAYLIST_MESSAGES = {
  playlist_file_empty: 'This playlist lists no songs.',
  playlist_file_unsupported: 'This file isn’t an M3U or PLS playlist.',
  playlist_file_is_streams: 'This file lists streams, not songs. Add stations in Radio.',
  playlist_file_too_large: 'This playlist is larger than 20 MB. Split it into smaller files.',
  playlist_file_too_long:
    'This playlist has more than 100,000 entries. Split it into smaller files.',
  smart_rules_invalid: 'These rules are incomplete. Check each one, then try again.',
} satisfies Partial<Record<ErrorCode, string>>;
