import type { ErrorCode } from './errorCodes';

/**
 * - `transient`: the same work can succeed later, so it waits and is repeated.
 * - `needsUser`: all work on the source stops until the user acts.
 * - `permanent`: only this file, directory or input fails, and the remaining work continues.
 */
export type FailureKind = 'transient' | 'needsUser' | 'permanent';

const FAILURE_KINDS: Partial<Record<ErrorCode, FailureKind>> = {
  connection_lost: 'transient',
  offline: 'transient',
  playback_stalled: 'transient',
  proxy_unavailable: 'transient',
  server_busy: 'transient',
  server_unreachable: 'transient',
  // Icecast answers 404 while the source of a stream is disconnected.
  station_address_not_found: 'transient',
  station_unreachable: 'transient',
  transfer_interrupted: 'transient',

  access_denied: 'permanent',
  artwork_too_large: 'permanent',
  artwork_unreadable: 'permanent',
  audio_unreadable: 'permanent',
  cue_index_out_of_order: 'permanent',
  cue_index_past_end: 'permanent',
  cue_sheet_invalid: 'permanent',
  cue_sheet_too_large: 'permanent',
  decode_failed: 'permanent',
  directory_too_deep: 'permanent',
  file_copy_failed: 'permanent',
  file_io_failed: 'permanent',
  file_not_found: 'permanent',
  file_type_blocked: 'permanent',
  listing_invalid: 'permanent',
  listing_too_large: 'permanent',
  local_copy_missing: 'permanent',
  lyrics_too_large: 'permanent',
  playback_failed: 'permanent',
  playlist_file_empty: 'permanent',
  playlist_file_is_streams: 'permanent',
  playlist_file_too_large: 'permanent',
  playlist_file_too_long: 'permanent',
  playlist_file_unsupported: 'permanent',
  redirect_refused: 'permanent',
  server_error: 'permanent',
  tags_too_large: 'permanent',
  too_many_redirects: 'permanent',
};

/** An unlisted code needs the user, so an unforeseen failure is neither repeated nor skipped. */
export function getFailureKind(code: ErrorCode): FailureKind {
  return FAILURE_KINDS[code] ?? 'needsUser';
}
