import { LinnetError, throwIfAborted, waitForDelay } from '../../../errors';
import { createRequestLimits } from './requestLimits';
import {
  getPriority,
  getPriorityRank,
  type RequestAttempt,
  type RequestOptions,
  type StreamLease,
} from './RequestOptions';

const PLAYING_RANK = getPriorityRank({ priority: 'playing' });
const NEXT_RANK = getPriorityRank({ priority: 'next' });

interface Turn {
  options: RequestOptions;
  /** Aborted when the request is cancelled or preempted. */
  abortController: AbortController;
  start: () => void;
}

/** Decides when each request to one server runs. */
export interface RequestScheduler {
  /** Calls `attempt` when its turn comes, and again after a more urgent request preempted it. */
  scheduleRequest: <Result>(
    options: RequestOptions,
    attempt: RequestAttempt<Result>,
  ) => Promise<Result>;
  /** `onStarved` is called each time that the stream becomes starved, including now. */
  openStream: (onStarved?: () => void) => StreamLease;
  waitBetweenRequests: (signal: AbortSignal) => Promise<void>;
  reorderRequests: () => void;
  /** Preempts every running request. */
  restartRequests: () => void;
  /** Slows down if `error` is `server_busy`. A scheduled request's failure needs no call. */
  recordFailure: (error: unknown) => void;
  getStartDelayMs: () => number;
}

function sortByUrgency(turns: Iterable<Turn>): Turn[] {
  return [...turns].sort(
    (first, second) => getPriorityRank(first.options) - getPriorityRank(second.options),
  );
}

export function createRequestScheduler(): RequestScheduler {
  const limits = createRequestLimits();
  const waitingTurns = new Set<Turn>();
  const runningTurns = new Set<Turn>();
  const streams = new Set<{ isStarved: boolean }>();
  let startTimer: ReturnType<typeof setTimeout> | undefined;

  /** The playing song and the next one each get the whole link. Returns the last rank that may run. */
  function getMaxRank(): number {
    if ([...streams].some(({ isStarved }) => isStarved)) return PLAYING_RANK;
    const ranks = [...runningTurns, ...waitingTurns].map(({ options }) => getPriorityRank(options));
    return Math.min(...ranks.filter((rank) => rank <= NEXT_RANK));
  }

  function freeConnection({ options }: Turn): void {
    const leastUrgent = sortByUrgency(runningTurns).pop();
    if (leastUrgent && getPriorityRank(leastUrgent.options) > getPriorityRank(options))
      leastUrgent.abortController.abort();
  }

  function reorderRequests(): void {
    clearTimeout(startTimer);
    const maxRank = getMaxRank();
    const mayRun = ({ options }: Turn): boolean =>
      getPriority(options) === 'browsing' || getPriorityRank(options) <= maxRank;
    // A transfer is aborted rather than paused, because TCP would go on filling its receive window.
    for (const turn of runningTurns) if (!mayRun(turn)) turn.abortController.abort();

    for (const turn of sortByUrgency(waitingTurns).filter(mayRun)) {
      if (runningTurns.size >= Math.max(1, limits.getConcurrency() - streams.size)) {
        freeConnection(turn);
        return;
      }
      const delayMs = limits.getStartDelayMs();
      if (delayMs > 0) {
        startTimer = setTimeout(reorderRequests, delayMs);
        return;
      }
      limits.recordStart();
      waitingTurns.delete(turn);
      runningTurns.add(turn);
      turn.start();
    }
  }

  function recordFailure(error: unknown): void {
    if (error instanceof LinnetError && error.code === 'server_busy')
      limits.recordRefusal(runningTurns.size + streams.size, error.details.retryAfterMs);
  }

  async function scheduleRequest<Result>(
    options: RequestOptions,
    attempt: RequestAttempt<Result>,
  ): Promise<Result> {
    throwIfAborted(options.signal);
    const turn: Turn = { options, abortController: new AbortController(), start: () => undefined };
    const { signal } = turn.abortController;
    function cancelTurn(): void {
      turn.abortController.abort();
      turn.start();
    }
    options.signal?.addEventListener('abort', cancelTurn);
    try {
      await new Promise<void>((resolve) => {
        turn.start = resolve;
        waitingTurns.add(turn);
        reorderRequests();
      });
      throwIfAborted(signal);
      const result = await attempt(signal);
      limits.recordSuccess();
      return result;
    } catch (error) {
      recordFailure(error);
      if (!signal.aborted) throw error;
    } finally {
      options.signal?.removeEventListener('abort', cancelTurn);
      waitingTurns.delete(turn);
      runningTurns.delete(turn);
      reorderRequests();
    }
    return scheduleRequest(options, attempt);
  }

  async function waitBetweenRequests(signal: AbortSignal): Promise<void> {
    limits.recordSuccess();
    while (limits.getStartDelayMs() > 0) await waitForDelay(limits.getStartDelayMs(), signal);
    limits.recordStart();
  }

  function openStream(onStarved?: () => void): StreamLease {
    const stream = { isStarved: false };
    function setStarved(isStarved: boolean): void {
      if (isStarved === stream.isStarved) return;
      stream.isStarved = isStarved;
      reorderRequests();
      if (isStarved) onStarved?.();
    }
    streams.add(stream);
    setStarved(true);
    return {
      setStarved,
      close() {
        streams.delete(stream);
        reorderRequests();
      },
    };
  }

  return {
    scheduleRequest,
    waitBetweenRequests,
    openStream,
    reorderRequests,
    restartRequests: () => runningTurns.forEach(({ abortController }) => abortController.abort()),
    recordFailure,
    getStartDelayMs: limits.getStartDelayMs,
  };
}
