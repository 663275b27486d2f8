export interface PlayerItem {
  entryId: number;
  url: string;
  title: string;
  artist: string;
  artworkUri: string | null;
  durationMs: number;
}

export type PlayerEvent =
  | { type: 'progress'; positionMs: number; bufferedMs: number }
  | { type: 'ended' }
  | { type: 'failed' };

export interface AudioPlayer {
  load: (item: PlayerItem) => Promise<void>;
  play: () => Promise<void>;
  pause: () => Promise<void>;
  seekTo: (positionMs: number) => Promise<void>;
  subscribe: (listener: (event: PlayerEvent) => void) => () => void;
}
