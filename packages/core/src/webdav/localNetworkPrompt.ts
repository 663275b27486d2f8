import { getErrorCode } from '../errors/LinnetError';
import type { PlatformServices } from '../platform/PlatformServices';

/** How long after the failure the prompt may still appear. */
const PROMPT_DELAY_MS = 1000;

/**
 * iOS fails the app's first connection to a local address while it asks for the Local Network
 * permission. That prompt takes the foreground, so `connect` is repeated when the app regains it.
 */
export async function retryAfterLocalNetworkPrompt<Result>(
  { appLifecycle, deviceInfo }: Pick<PlatformServices, 'appLifecycle' | 'deviceInfo'>,
  connect: () => Promise<Result>,
): Promise<Result> {
  if (deviceInfo.operatingSystem !== 'ios') return connect();

  const prompt = { hasAppeared: false };
  let unsubscribe = (): void => undefined;
  const foregroundRegained = new Promise<void>((resolve) => {
    unsubscribe = appLifecycle.subscribe((isForeground) => {
      prompt.hasAppeared = true;
      if (isForeground) resolve();
    });
  });
  try {
    return await connect();
  } catch (error) {
    if (getErrorCode(error) !== 'server_unreachable') throw error;
    await new Promise<void>((resolve) => setTimeout(resolve, PROMPT_DELAY_MS));
    if (!prompt.hasAppeared) throw error;
    await foregroundRegained;
    return await connect();
  } finally {
    unsubscribe();
  }
}
