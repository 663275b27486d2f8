import { access } from 'node:fs/promises';
import { setTimeout as delay } from 'node:timers/promises';
import type { PlayerItem } from '@linnet/core/platform';

// ExoPlayer's default policy: three retries, after 0, 1 and 2 s.
const RETRY_DELAYS_MS = [0, 1000, 2000];
const FULL_BUFFER_POLL_MS = 50;

/** Reads an item's bytes without decoding them, and assumes a constant bit rate. */
export interface ItemBuffer {
  item: PlayerItem;
  durationMs: number;
  /** The position up to which audio has arrived. */
  bufferedMs: number;
  state: 'idle' | 'reading' | 'complete' | 'failed';
  /** Discards what was buffered, and reads from `positionMs` while `hasBufferSpace` returns true. */
  startReading: (positionMs: number, hasBufferSpace: () => boolean) => void;
  close: () => void;
}

/** `onChange` is called when audio arrives, and when the reading ends. */
export function createItemBuffer(item: PlayerItem, onChange: () => void): ItemBuffer {
  const durationMs = item.metadata.durationMs ?? 0;
  let abortController = new AbortController();
  let totalBytes = 0;

  async function requestBytes(range: string, signal: AbortSignal): Promise<Response> {
    const response = await fetch(item.url, { headers: { Range: `bytes=${range}` }, signal });
    if (!response.ok) throw new Error(`the proxy answered ${response.status}`);
    const { headers } = response;
    totalBytes = Number(
      headers.get('content-range')?.split('/')[1] ?? headers.get('content-length'),
    );
    return response;
  }

  async function readRemainingBytes(
    hasBufferSpace: () => boolean,
    signal: AbortSignal,
  ): Promise<void> {
    if (item.url.startsWith('file:')) return access(new URL(item.url));
    // A real player also reads the start of the file before it can seek.
    if (buffer.bufferedMs > 0 && totalBytes === 0)
      await (await requestBytes('0-1', signal)).body?.cancel();
    const startOffset = Math.floor((buffer.bufferedMs / durationMs) * totalBytes) || 0;
    const response = await requestBytes(`${startOffset}-`, signal);
    let offset = response.headers.has('content-range') ? startOffset : 0;
    for await (const chunk of response.body ?? []) {
      signal.throwIfAborted();
      offset += chunk.length;
      if (totalBytes > 0)
        buffer.bufferedMs = Math.max(buffer.bufferedMs, (offset / totalBytes) * durationMs);
      onChange();
      while (offset < totalBytes && !hasBufferSpace())
        await delay(FULL_BUFFER_POLL_MS, null, { signal });
    }
  }

  async function readWithRetries(
    hasBufferSpace: () => boolean,
    signal: AbortSignal,
    failureCount = 0,
  ): Promise<void> {
    const startMs = buffer.bufferedMs;
    try {
      await readRemainingBytes(hasBufferSpace, signal);
    } catch (error) {
      const retryIndex = buffer.bufferedMs > startMs ? 0 : failureCount;
      const delayMs = RETRY_DELAYS_MS[retryIndex];
      if (delayMs === undefined) throw error;
      await delay(delayMs, null, { signal });
      await readWithRetries(hasBufferSpace, signal, retryIndex + 1);
    }
  }

  async function fillBuffer(hasBufferSpace: () => boolean, signal: AbortSignal): Promise<void> {
    const [{ status }] = await Promise.allSettled([readWithRetries(hasBufferSpace, signal)]);
    if (signal.aborted) return;
    buffer.state = status === 'fulfilled' ? 'complete' : 'failed';
    if (buffer.state === 'complete') buffer.bufferedMs = durationMs;
    onChange();
  }

  const buffer: ItemBuffer = {
    item,
    durationMs,
    bufferedMs: 0,
    state: 'idle',
    startReading(positionMs, hasBufferSpace) {
      abortController.abort();
      abortController = new AbortController();
      buffer.bufferedMs = positionMs;
      buffer.state = 'reading';
      void fillBuffer(hasBufferSpace, abortController.signal);
    },
    close: () => abortController.abort(),
  };
  return buffer;
}
