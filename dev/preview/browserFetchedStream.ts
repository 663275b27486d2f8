import type { PlayerItem } from '@linnet/core/platform';

function waitForEvent(target: EventTarget, type: string): Promise<unknown> {
  return new Promise((resolve) => target.addEventListener(type, resolve, { once: true }));
}

async function copyStream(
  mediaSource: MediaSource,
  { url, headers }: PlayerItem,
  signal: AbortSignal,
): Promise<void> {
  await waitForEvent(mediaSource, 'sourceopen');
  const response = await fetch(url, { headers, signal });
  if (!response.ok || !response.body) throw new Error(`the response status is ${response.status}`);
  const sourceBuffer = mediaSource.addSourceBuffer(response.headers.get('Content-Type') ?? '');
  const reader = response.body.getReader();
  for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
    sourceBuffer.appendBuffer(chunk.value);
    await waitForEvent(sourceBuffer, 'updateend');
  }
  mediaSource.endOfStream();
}

/**
 * Plays an MP3 or AAC stream that needs request headers, which `<audio>` cannot send. It needs a
 * server that allows CORS. Returns a function that closes the stream.
 */
export function openFetchedStream(
  audio: HTMLAudioElement,
  item: PlayerItem,
  onFailure: () => void,
): () => void {
  const abortController = new AbortController();
  const mediaSource = new MediaSource();
  audio.src = URL.createObjectURL(mediaSource);
  copyStream(mediaSource, item, abortController.signal).catch(() => {
    if (!abortController.signal.aborted) onFailure();
  });
  return () => abortController.abort();
}
