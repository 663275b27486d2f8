import {
  getErrorCode,
  getFailureKind,
  LinnetError,
  throwIfAborted,
  waitForDelay,
  type ErrorCode,
} from '../../../errors';
import { getBackoffMs } from './requestLimits';
import { getPriority, type RequestAttempt, type RequestOptions } from './RequestOptions';
import type { RequestScheduler } from './requestScheduler';

/** A build without the media proxy would otherwise retry forever. */
const MAX_PROXY_FAILURES = 3;
/** With `getBackoffMs`, a screen waits about 6 s for a busy server. */
const MAX_BROWSING_ATTEMPTS: Partial<Record<ErrorCode, number>> = {
  server_busy: 7,
  connection_lost: 2,
};
const MAX_BROWSING_DELAY_MS = 15_000;

interface RetryDependencies {
  scheduler: RequestScheduler;
  /** Updates the server's status, and resolves with the error to report. */
  diagnoseFailure: (error: unknown) => Promise<unknown>;
  waitUntilReachable: (signal: AbortSignal) => Promise<void>;
}

/** The user is watching a `browsing` request, so an outage is reported instead of waited out. */
function shouldRetry(options: RequestOptions, code: ErrorCode, repeatCount: number): boolean {
  if (code === 'proxy_unavailable') return repeatCount < MAX_PROXY_FAILURES;
  if (getPriority(options) !== 'browsing') return getFailureKind(code) === 'transient';
  return repeatCount < (MAX_BROWSING_ATTEMPTS[code] ?? 1);
}

/** Schedules `attempt` until it succeeds, is cancelled, or fails in a way that waiting cannot fix. */
export async function retryRequest<Result>(
  { scheduler, diagnoseFailure, waitUntilReachable }: RetryDependencies,
  options: RequestOptions,
  attempt: RequestAttempt<Result>,
): Promise<Result> {
  const signal = options.signal ?? new AbortController().signal;
  let previousCode: ErrorCode | null = null;
  let repeatCount = 0;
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
    await waitForDelay(getBackoffMs(repeatCount), signal);
    if (!isBrowsing) await waitUntilReachable(signal);
  }
}
