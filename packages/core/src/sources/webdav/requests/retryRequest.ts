import {
  getErrorCode,
  getFailureKind,
  LinnetError,
  throwIfAborted,
  waitForDelay,
  type ErrorCode,
} from '../../../errors';
import { getBackoffMs } from './requestLimits';
import {
  getPriority,
  type RequestAttempt,
  type RequestOptions,
  type RequestPriority,
} from './RequestOptions';
import type { RequestScheduler } from './requestScheduler';

/** A build without the media proxy would otherwise retry forever. */
const MAX_PROXY_FAILURES = 3;
/** With `getBackoffMs`, a screen waits about 6 s for a busy server. */
const MAX_BROWSING_ATTEMPTS: Partial<Record<ErrorCode, number>> = {
  server_busy: 7,
  connection_lost: 2,
};
const MAX_BROWSING_DELAY_MS = 15_000;
/** After this many equal failures, each attempt is preceded by `isServerWorking`. */
const REPEATS_BEFORE_SERVER_CHECK = 10;
/** With `getBackoffMs`, retries are exhausted after 90 s, which outlasts a NAS that wakes its disks. */
const MAX_ISOLATED_FAILURES = 15;
const BOUNDED_RETRY_PRIORITIES: readonly RequestPriority[] = ['next', 'prefetch', 'scan'];
/** A download that exhausts them keeps its partial file, but each refusal slows the server's other requests. */
const EXHAUSTED_DOWNLOAD_DELAY_MS = 5 * 60_000;

interface RetryDependencies {
  scheduler: RequestScheduler;
  /** Updates the server's status, and resolves with the error to report. */
  diagnoseFailure: (error: unknown) => Promise<unknown>;
  waitUntilReachable: (signal: AbortSignal) => Promise<void>;
  /** Resolves with whether another request with credentials succeeds now. */
  isServerWorking: (options: RequestOptions) => Promise<boolean>;
}

/** The user is watching a `browsing` request, so an outage is reported instead of waited out. */
function shouldRetry(options: RequestOptions, code: ErrorCode, repeatCount: number): boolean {
  if (code === 'proxy_unavailable') return repeatCount < MAX_PROXY_FAILURES;
  if (getPriority(options) !== 'browsing') return getFailureKind(code) === 'transient';
  return repeatCount < (MAX_BROWSING_ATTEMPTS[code] ?? 1);
}

/** A transfer that loses its connection can have received bytes, so its retries never run out. */
function canExhaustRetries(
  options: RequestOptions,
  code: ErrorCode | null,
  repeatCount: number,
): boolean {
  const hasNoProgress = code === 'server_busy' || getPriority(options) === 'scan';
  return hasNoProgress && repeatCount >= REPEATS_BEFORE_SERVER_CHECK;
}

/** Schedules `attempt` until it succeeds, is cancelled, or fails in a way that waiting cannot fix. */
export async function retryRequest<Result>(
  { scheduler, diagnoseFailure, waitUntilReachable, isServerWorking }: RetryDependencies,
  options: RequestOptions,
  attempt: RequestAttempt<Result>,
): Promise<Result> {
  const signal = options.signal ?? new AbortController().signal;
  let previousCode: ErrorCode | null = null;
  let repeatCount = 0;
  /** The consecutive attempts that started while the server answered other requests. */
  let isolatedCount = 0;
  for (;;) {
    const isBrowsing = getPriority(options) === 'browsing';
    if (isBrowsing && scheduler.getStartDelayMs() > MAX_BROWSING_DELAY_MS)
      throw new LinnetError('server_busy', `Retry-After exceeds ${MAX_BROWSING_DELAY_MS} ms`);
    try {
      return await scheduler.scheduleRequest(options, attempt);
    } catch (cause) {
      throwIfAborted(signal);
      const error = await diagnoseFailure(cause);
      const code = getErrorCode(error);
      repeatCount = code === previousCode ? repeatCount + 1 : 1;
      previousCode = code;
      if (!shouldRetry(options, code, repeatCount)) throw error;
    }
    const areRetriesExhausted =
      isolatedCount >= MAX_ISOLATED_FAILURES && repeatCount > isolatedCount;
    // The rest of a scan or of the prefetch window waits for this request.
    if (areRetriesExhausted && BOUNDED_RETRY_PRIORITIES.includes(getPriority(options)))
      throw new LinnetError('server_error', `only this request failed, ${repeatCount} times`);

    await waitForDelay(
      areRetriesExhausted ? EXHAUSTED_DOWNLOAD_DELAY_MS : getBackoffMs(repeatCount),
      signal,
    );
    if (!isBrowsing) await waitUntilReachable(signal);
    const isIsolated =
      canExhaustRetries(options, previousCode, repeatCount) && (await isServerWorking(options));
    isolatedCount = isIsolated ? isolatedCount + 1 : 0;
  }
}
