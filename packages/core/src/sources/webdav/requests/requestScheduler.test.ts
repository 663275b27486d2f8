import pLimit from 'p-limit';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';

import { getErrorCode, LinnetError, waitForDelay } from '../../../errors';
import type { RequestOptions } from './RequestOptions';
import { createRequestScheduler } from './requestScheduler';
import { retryRequest } from './retryRequest';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

const createRefusal = (retryAfterMs?: number) =>
  new LinnetError('server_busy', 'status 503', { retryAfterMs });

function createTestScheduler({ isServerWorking = true } = {}) {
  const scheduler = createRequestScheduler();
  const dependencies = {
    scheduler,
    diagnoseFailure: async (error) => error,
    waitUntilReachable: vi.fn(),
    isServerWorking: async () => isServerWorking,
  };
  const runningNames = new Set<string>();
  const runRequest = (options: RequestOptions, attempt) =>
    retryRequest(dependencies, options, attempt).then(() => 'done', getErrorCode);

  /** Starts a transfer that needs one uninterrupted second. */
  const startTransfer = (name, options: RequestOptions = { priority: name }) =>
    runRequest(options, async (signal) => {
      runningNames.add(name);
      await waitForDelay(1000, signal).finally(() => runningNames.delete(name));
    });

  async function getRunningNames(elapsedMs = 0) {
    await vi.advanceTimersByTimeAsync(elapsedMs);
    return [...runningNames].sort();
  }

  return { ...scheduler, runRequest, startTransfer, getRunningNames };
}

describe('the order of requests', () => {
  it('lets prefetch, downloads and scans share the link', async () => {
    const { startTransfer, getRunningNames } = createTestScheduler();

    void Promise.all([startTransfer('scan'), startTransfer('download'), startTransfer('prefetch')]);

    expect(await getRunningNames()).toEqual(['download', 'prefetch', 'scan']);
  });

  describe.each([
    ['playing', 'next'],
    ['next', 'prefetch'],
    ['next', 'download'],
    ['next', 'scan'],
  ])('when %s starts during %s', (urgentPriority, otherPriority) => {
    async function startBothTransfers() {
      const scheduler = createTestScheduler();
      void scheduler.startTransfer(otherPriority);
      await scheduler.getRunningNames();
      void scheduler.startTransfer(urgentPriority);
      return scheduler;
    }

    it('gives the urgent one the whole link', async () => {
      const { getRunningNames } = await startBothTransfers();

      expect(await getRunningNames()).toEqual([urgentPriority]);
    });

    it('repeats the other one afterwards', async () => {
      const { getRunningNames } = await startBothTransfers();

      expect(await getRunningNames(1000)).toEqual([otherPriority]);
    });
  });

  it('holds everything but browsing while a stream is starved', async () => {
    const { startTransfer, openStream, getRunningNames } = createTestScheduler();
    void Promise.all([startTransfer('next'), startTransfer('browsing')]);
    await getRunningNames();

    openStream();

    expect(await getRunningNames()).toEqual(['browsing']);
  });

  it.each([
    ['has buffered enough', (stream) => stream.setStarved(false)],
    ['is closed', (stream) => stream.close()],
  ])('continues when the stream %s', async (_description, changeStream) => {
    const { startTransfer, openStream, getRunningNames } = createTestScheduler();
    const stream = openStream();
    void startTransfer('download');

    changeStream(stream);

    expect(await getRunningNames()).toEqual(['download']);
  });

  it("gives a download's connection to a listing when the server allows only one", async () => {
    const { startTransfer, recordFailure, getRunningNames } = createTestScheduler();
    recordFailure(createRefusal());
    void startTransfer('download');
    await getRunningNames(500);

    void startTransfer('browsing');

    expect(await getRunningNames()).toEqual(['browsing']);
  });

  it('follows a priority that changes', async () => {
    const { startTransfer, reorderRequests, getRunningNames } = createTestScheduler();
    const priority = vi.fn().mockReturnValue('prefetch');
    void Promise.all([startTransfer('download'), startTransfer('song', { priority })]);
    await getRunningNames();

    priority.mockReturnValue('next');
    reorderRequests();

    expect(await getRunningNames()).toEqual(['song']);
  });

  it('holds nothing after the clock is set back', async () => {
    const { startTransfer, getRunningNames } = createTestScheduler();
    void startTransfer('scan');
    vi.setSystemTime(Date.now() - 3_600_000);

    void startTransfer('download');

    expect(await getRunningNames()).toEqual(['download', 'scan']);
  });

  it('rejects a held request when it is cancelled', async () => {
    const { startTransfer, openStream } = createTestScheduler();
    const abortController = new AbortController();
    openStream();
    const outcome = startTransfer('scan', { priority: 'scan', signal: abortController.signal });

    abortController.abort();

    expect(await outcome).toBe('cancelled');
  });
});

describe('a failed request', () => {
  it.each([
    ['download', 'server_busy', 'done'],
    ['download', 'server_unreachable', 'done'],
    ['download', 'transfer_interrupted', 'done'],
    ['download', 'proxy_unavailable', 'proxy_unavailable'],
    ['download', 'auth_failed', 'auth_failed'],
    ['download', 'file_not_found', 'file_not_found'],
    ['browsing', 'server_busy', 'done'],
    ['browsing', 'server_unreachable', 'server_unreachable'],
  ] as const)('of priority %s with 3 s of %s ends as %s', async (priority, code, expected) => {
    const attempt = vi.fn().mockRejectedValue(new LinnetError(code, 'the attempt failed'));
    const outcome = createTestScheduler().runRequest({ priority }, attempt);
    await vi.advanceTimersByTimeAsync(3000);

    attempt.mockResolvedValue(undefined);
    await vi.runAllTimersAsync();

    expect(await outcome).toBe(expected);
  });

  it.each([
    ['scan', 60, 'server_busy', true, 'done'],
    ['scan', 120, 'server_busy', true, 'server_error'],
    ['scan', 120, 'connection_lost', true, 'server_error'],
    ['scan', 120, 'server_busy', false, 'done'],
    ['download', 120, 'server_busy', true, 'done'],
  ] as const)(
    'of priority %s with %i s of %s, while other requests succeed: %s, ends as %s',
    async (priority, seconds, code, isServerWorking, expected) => {
      const attempt = vi.fn().mockRejectedValue(new LinnetError(code, 'the attempt failed'));
      const outcome = createTestScheduler({ isServerWorking }).runRequest({ priority }, attempt);
      await vi.advanceTimersByTimeAsync(seconds * 1000);

      attempt.mockResolvedValue(undefined);
      await vi.runAllTimersAsync();

      expect(await outcome).toBe(expected);
    },
  );

  it.each([
    ['server_busy', 2],
    ['connection_lost', 120],
  ] as const)(
    'for a download that always gives %s is repeated %i times in 10 minutes',
    async (code, expectedCount) => {
      const attempt = vi.fn().mockRejectedValue(new LinnetError(code, 'the attempt failed'));
      void createTestScheduler().runRequest({ priority: 'download' }, attempt);
      await vi.advanceTimersByTimeAsync(120_000);
      attempt.mockClear();

      await vi.advanceTimersByTimeAsync(600_000);

      expect(attempt).toHaveBeenCalledTimes(expectedCount);
    },
  );

  it('delays every request by its Retry-After', async () => {
    const { startTransfer, recordFailure, getRunningNames } = createTestScheduler();
    recordFailure(createRefusal(30_000));

    void startTransfer('download');

    expect([await getRunningNames(29_999), await getRunningNames(1)]).toEqual([[], ['download']]);
  });

  it('makes browsing fail at once during a long Retry-After', async () => {
    const { startTransfer, recordFailure } = createTestScheduler();
    recordFailure(createRefusal(120_000));

    expect(await startTransfer('browsing')).toBe('server_busy');
  });
});

describe('900 requests of 20 ms, twelve at a time', () => {
  async function sendRequests(isRefused) {
    const { runRequest } = createTestScheduler();
    const server = { activeCount: 0, lastAcceptedMs: 0, refusalCount: 0 };
    async function sendRequest(signal) {
      if (isRefused(server)) {
        server.refusalCount++;
        throw createRefusal();
      }
      server.lastAcceptedMs = Date.now();
      server.activeCount++;
      await waitForDelay(20, signal).finally(() => server.activeCount--);
    }
    const startMs = Date.now();
    const outcomes = pLimit(12).map(Array(900), () =>
      runRequest({ priority: 'scan' }, sendRequest),
    );
    await vi.runAllTimersAsync();
    return { ...server, outcomes: new Set(await outcomes), elapsedMs: Date.now() - startMs };
  }

  it('keep twelve connections busy on a server that keeps up', async () => {
    const { elapsedMs } = await sendRequests(() => false);

    expect(elapsedMs).toBe((900 * 20) / 12);
  });

  describe.each([
    ['10 requests a second', 90_000, (server) => Date.now() - server.lastAcceptedMs < 100],
    ['2 connections', 9000, (server) => server.activeCount >= 2],
  ])('on a server that allows %s', (_description, minElapsedMs, isRefused) => {
    it('all succeed', async () => {
      expect((await sendRequests(isRefused)).outcomes).toEqual(new Set(['done']));
    });

    it('take less than 1.6 times the shortest possible time', async () => {
      expect((await sendRequests(isRefused)).elapsedMs).toBeLessThan(1.6 * minElapsedMs);
    });

    it('cause fewer than 90 refusals', async () => {
      expect((await sendRequests(isRefused)).refusalCount).toBeLessThan(90);
    });
  });
});

describe('an attempt with two requests', () => {
  it('completes on a server that allows 10 requests a second', async () => {
    const { runRequest, waitBetweenRequests } = createTestScheduler();
    async function sendTwoRequests(signal) {
      const firstRequestMs = Date.now();
      await waitBetweenRequests(signal);
      if (Date.now() - firstRequestMs < 100) throw createRefusal();
    }

    const outcome = runRequest({ priority: 'download' }, sendTwoRequests);
    await vi.runAllTimersAsync();

    expect(await outcome).toBe('done');
  });
});
