import type { CoreContext } from '../../context';
import { LinnetError, throwIfAborted } from '../../errors';

const RECONNECT_DELAYS_MS = [2000, 4000, 8000];
const NETWORK_TIMEOUT_MS = 120_000;

/** Resolves after `timeoutMs`, or earlier when the listener passed to `subscribe` is called. */
export async function waitWithTimeout(
  timeoutMs: number,
  signal: AbortSignal,
  subscribe?: (listener: () => void) => () => void,
): Promise<void> {
  let timerId: ReturnType<typeof setTimeout> | undefined;
  let unsubscribe: (() => void) | undefined;
  await new Promise<void>((resolve) => {
    timerId = setTimeout(resolve, timeoutMs);
    unsubscribe = subscribe?.(resolve);
    signal.addEventListener('abort', () => resolve());
  });
  clearTimeout(timerId);
  unsubscribe?.();
  throwIfAborted(signal);
}

/**
 * Resolves when the attempt that follows `attemptCount` failed ones is due. Rejects with
 * `station_unreachable` when no attempt is left, and with `offline` when no network appears.
 */
export async function waitForReconnectAttempt(
  { network }: CoreContext,
  attemptCount: number,
  signal: AbortSignal,
): Promise<void> {
  const delayMs = RECONNECT_DELAYS_MS[attemptCount];
  if (delayMs === undefined) {
    throw new LinnetError('station_unreachable', `${attemptCount} reconnection attempts failed`);
  }
  await waitWithTimeout(delayMs, signal);
  if (network.getState().isConnected) return;
  await waitWithTimeout(NETWORK_TIMEOUT_MS, signal, (onConnect) =>
    network.subscribe(({ isConnected }) => {
      if (isConnected) onConnect();
    }),
  );
  if (!network.getState().isConnected) {
    throw new LinnetError('offline', `no network for ${NETWORK_TIMEOUT_MS} ms`);
  }
}
