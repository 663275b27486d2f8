import type { CoreContext } from '../../context';
import {
  createLinkedAbortController,
  LinnetError,
  throwIfAborted,
  waitForDelay,
} from '../../errors';

const RECONNECT_DELAYS_MS = [2000, 4000, 8000];
const NETWORK_TIMEOUT_MS = 120_000;

/** Resolves when there is a network, or after `NETWORK_TIMEOUT_MS`. */
async function waitForNetwork({ network }: CoreContext, signal: AbortSignal): Promise<void> {
  const timeoutController = createLinkedAbortController(signal);
  const unsubscribe = network.subscribe(({ isConnected }) => {
    if (isConnected) timeoutController.abort();
  });
  await Promise.allSettled([waitForDelay(NETWORK_TIMEOUT_MS, timeoutController.signal)]);
  unsubscribe();
  throwIfAborted(signal);
}

/**
 * Resolves when the attempt that follows `attemptCount` failed ones is due. Rejects with
 * `station_unreachable` when no attempt is left, and with `offline` when no network appears.
 */
export async function waitForReconnectAttempt(
  context: CoreContext,
  attemptCount: number,
  signal: AbortSignal,
): Promise<void> {
  const delayMs = RECONNECT_DELAYS_MS[attemptCount];
  if (delayMs === undefined) {
    throw new LinnetError('station_unreachable', `${attemptCount} reconnection attempts failed`);
  }
  await waitForDelay(delayMs, signal);
  if (!context.network.getState().isConnected) await waitForNetwork(context, signal);
  if (!context.network.getState().isConnected) {
    throw new LinnetError('offline', `no network for ${NETWORK_TIMEOUT_MS} ms`);
  }
}
