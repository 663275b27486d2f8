export type PlaybackErrorCode =
  | 'playback_failed'
  | 'playback_stalled'
  | 'decode_failed'
  | 'proxy_unavailable'
  | 'sleep_duration_invalid';
