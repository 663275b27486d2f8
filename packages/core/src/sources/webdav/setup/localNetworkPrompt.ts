import { getErrorCode } from '../../../errors';
import type { PlatformServices } from '../../../platform';

/** Equals the connection timeout, so an absent server is reported no later than without a prompt. */
const PROMPT_TIMEOUT_MS = 15_000;

/**
 * iOS fails the app's first connection to a local address while it asks for the Local Network
 * permission. The app sees only its return to the foreground, after which `connect` is repeated.
 */
export async function retryAfterLocalNetworkPrompt<Result>(
  { appLifecycle, deviceInfo }: Pick<PlatformServices, 'appLifecycle' | 'deviceInfo'>,
  connect: () => Promise<Result>,
): Promise<Result> {
  if (deviceInfo.operatingSystem !== 'ios') return connect();

  let stopWaiting = (): void => undefined;
  const wasPromptAnswered = new Promise<boolean>((resolve) => {
    const timer = setTimeout(() => resolve(false), PROMPT_TIMEOUT_MS);
    const unsubscribe = appLifecycle.subscribe((isForeground) => {
      if (isForeground) resolve(true);
    });
    stopWaiting = () => {
      clearTimeout(timer);
      unsubscribe();
    };
  });
  try {
    return await connect();
  } catch (error) {
    if (getErrorCode(error) !== 'server_unreachable' || !(await wasPromptAnswered)) throw error;
    return await connect();
  } finally {
    stopWaiting();
  }
}
