import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { getErrorCode, LinnetError } from '../../../errors';
import { createRequestScheduler } from './requestScheduler';
import { retryRequest } from './retryRequest';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

it('repeats a request after the media proxy was unavailable once', async () => {
  const dependencies = {
    scheduler: createRequestScheduler(),
    diagnoseFailure: async (error: unknown) => error,
    waitUntilReachable: vi.fn(),
    isServerWorking: vi.fn(),
  };
  const attempt = vi
    .fn()
    .mockRejectedValueOnce(new LinnetError('proxy_unavailable', 'the listener is closed'))
    .mockResolvedValue('done');

  const outcome = retryRequest(dependencies, { priority: 'download' }, attempt).catch(getErrorCode);
  await vi.runAllTimersAsync();

  expect(await outcome).toBe('done');
});
