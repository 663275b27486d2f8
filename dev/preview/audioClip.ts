/** The part of an audio element's media that stands for the item. */
export interface AudioClip {
  startSeconds: number;
  /** Infinity at the end of the media. */
  endSeconds: number;
}

export const WHOLE_MEDIA: AudioClip = { startSeconds: 0, endSeconds: Infinity };

/** The fake proxy cannot decode, so it states a CUE track's range as a fragment: `#t=12.5,30`. */
export function splitClipUrl(clipUrl: string): { url: string; clip: AudioClip } {
  const [url = '', fragment] = clipUrl.split('#t=');
  const [startSeconds = 0, endSeconds = Infinity] = fragment?.split(',').map(Number) ?? [];
  return { url, clip: { startSeconds, endSeconds } };
}

/** Calls `onEnded` when `audio` plays past the end of the current clip. */
export function watchClipEnd(
  audio: HTMLAudioElement,
  getClip: () => AudioClip,
  onEnded: () => void,
): void {
  let timer: ReturnType<typeof setTimeout> | undefined;

  // `timeupdate` fires four times a second, so a timer finds the exact end.
  function checkPosition(): void {
    clearTimeout(timer);
    const remainingMs = ((getClip().endSeconds - audio.currentTime) / audio.playbackRate) * 1000;
    if (audio.paused || remainingMs === Infinity) return;
    if (remainingMs > 0) {
      timer = setTimeout(checkPosition, remainingMs);
      return;
    }
    audio.pause();
    onEnded();
  }

  audio.addEventListener('timeupdate', checkPosition);
}
