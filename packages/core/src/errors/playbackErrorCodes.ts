export type PlaybackErrorCode = 'playback_failed' | 'decode_failed' | 'proxy_unavailable';
