import type { PlayerItem } from '@linnet/core/platform';

export interface ListeningReport {
  /** Null when nothing was heard. */
  startDelayMs: number | null;
  /** Excludes the start delay. */
  silentMs: number;
  plays: { title: string; listenedMs: number }[];
}

export interface ListeningLog {
  /** Starts a new report, at the moment of a tap. */
  startReport: () => void;
  recordAudio: (item: PlayerItem, startMs: number, endMs: number) => void;
  /** Resolves with the position of the next audio. */
  waitForAudio: () => Promise<number>;
  getReport: () => ListeningReport;
}

export function createListeningLog(): ListeningLog {
  const audioListeners: ((positionMs: number) => void)[] = [];
  let plays: ListeningReport['plays'] = [];
  let tapTimeMs = 0;
  let firstAudioTimeMs: number | null = null;

  return {
    startReport() {
      plays = [];
      tapTimeMs = performance.now();
      firstAudioTimeMs = null;
    },
    recordAudio({ metadata: { title } }, startMs, endMs) {
      const listenedMs = endMs - startMs;
      firstAudioTimeMs ??= performance.now() - listenedMs;
      // A reload at the same position continues the play.
      const lastPlay = plays.at(-1);
      if (lastPlay?.title === title && startMs > 0) lastPlay.listenedMs += listenedMs;
      else plays.push({ title, listenedMs });
      for (const listener of audioListeners.splice(0)) listener(startMs);
    },
    waitForAudio: () => new Promise((resolve) => audioListeners.push(resolve)),
    getReport() {
      if (firstAudioTimeMs === null) return { startDelayMs: null, silentMs: 0, plays };
      const listenedMs = plays.reduce((sum, play) => sum + play.listenedMs, 0);
      return {
        startDelayMs: Math.round(firstAudioTimeMs - tapTimeMs),
        silentMs: Math.max(0, Math.round(performance.now() - firstAudioTimeMs - listenedMs)),
        plays: plays.map((play) => ({ ...play, listenedMs: Math.round(play.listenedMs) })),
      };
    },
  };
}
