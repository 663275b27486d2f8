/** Twenty scan requests, three downloads, a prefetch and a listing. A refusal lowers it. */
const MAX_CONCURRENCY = 25;
/** One more connection is tried after this many consecutive successes per connection. */
const SUCCESSES_PER_CONNECTION = 20;
const FIRST_BACKOFF_MS = 100;
const MAX_BACKOFF_MS = 5000;
const MAX_RETRY_AFTER_MS = 600_000;
/** A refusal this long after the previous pause starts a new backoff. */
const BACKOFF_RESET_MS = 30_000;
const FIRST_INTERVAL_MS = 20;
const MAX_INTERVAL_MS = 2000;
const INTERVAL_GROWTH_FACTOR = 1.4;
const INTERVAL_DECAY_FACTOR = 0.98;

/** Doubles with `failureCount`, which starts at 1. */
export function getBackoffMs(failureCount: number): number {
  return Math.min(FIRST_BACKOFF_MS * 2 ** (failureCount - 1), MAX_BACKOFF_MS);
}

/** Learns how many requests a server accepts at once, and how quickly one may follow another. */
export interface RequestLimits {
  getConcurrency: () => number;
  /** Returns the time until the next request may start. */
  getStartDelayMs: () => number;
  recordStart: () => void;
  recordSuccess: () => void;
  /** `activeCount` is the number of open requests, including the one that gave `server_busy`. */
  recordRefusal: (activeCount: number, retryAfterMs?: number) => void;
}

export function createRequestLimits(): RequestLimits {
  let concurrency = MAX_CONCURRENCY;
  let intervalMs = 0;
  let lastStartMs = 0;
  let pauseEndMs = 0;
  let successCount = 0;
  let refusalCount = 0;

  return {
    getConcurrency: () => concurrency,

    getStartDelayMs() {
      const nowMs = Date.now();
      // After the clock was set back, both times would hold every request for the difference.
      if (nowMs < lastStartMs) {
        lastStartMs = 0;
        pauseEndMs = 0;
      }
      return Math.max(0, Math.max(pauseEndMs, lastStartMs + Math.floor(intervalMs)) - nowMs);
    },

    recordStart() {
      lastStartMs = Date.now();
    },

    recordSuccess() {
      refusalCount = 0;
      intervalMs *= INTERVAL_DECAY_FACTOR;
      if (++successCount < SUCCESSES_PER_CONNECTION * concurrency) return;
      successCount = 0;
      concurrency = Math.min(concurrency + 1, MAX_CONCURRENCY);
    },

    recordRefusal(activeCount, retryAfterMs = 0) {
      const nowMs = Date.now();
      successCount = 0;
      concurrency = Math.max(1, Math.min(concurrency, activeCount - 1));
      if (nowMs - pauseEndMs > BACKOFF_RESET_MS) refusalCount = 0;
      // Requests that were sent together and refused together count once.
      if (nowMs >= pauseEndMs) {
        // Consecutive refusals show an outage, which says nothing about the accepted rate.
        if (++refusalCount === 1) {
          const longerIntervalMs = Math.max(intervalMs * INTERVAL_GROWTH_FACTOR, FIRST_INTERVAL_MS);
          intervalMs = Math.min(longerIntervalMs, MAX_INTERVAL_MS);
        }
        pauseEndMs = nowMs + getBackoffMs(refusalCount);
      }
      pauseEndMs = Math.max(pauseEndMs, nowMs + Math.min(retryAfterMs, MAX_RETRY_AFTER_MS));
    },
  };
}
