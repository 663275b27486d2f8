import { getErrorCode, getFailureKind, throwIfAborted, waitUnlessAborted } from '../../../errors';
import type { PlatformServices } from '../../../platform';
import { createServerClient } from '../protocol/webDavClient';
import { selectCredentials } from './probeServer';
import type { WebDavServer } from './WebDavServer';

/** Decides when the media proxy holds one server's credentials. */
export interface ServerAuthorization {
  /** Resolves once the media proxy holds credentials that the server has accepted. */
  ensureAuthorized: () => Promise<void>;
  /** Abandons a running sign-in, and makes the next request sign in again. Transfers continue. */
  invalidateSignIn: () => void;
  /** Also withdraws the credentials from the media proxy, which stops the server's transfers. */
  revokeCredentials: () => Promise<void>;
  isRegistered: () => boolean;
}

/** `verifyEndpoint` resolves once the endpoint in use is known to be the right device. */
export function createServerAuthorization(
  { mediaProxy, secretStore }: PlatformServices,
  getServer: () => WebDavServer,
  verifyEndpoint: () => Promise<void>,
): ServerAuthorization {
  const serverId = getServer().id;
  let signInAttempt: Promise<void> | null = null;
  let abortController = new AbortController();
  let isRegistered = false;

  async function signIn(signal: AbortSignal): Promise<void> {
    const password = (await secretStore.getSecret(getServer().passwordRef)) ?? '';
    await waitUnlessAborted(verifyEndpoint(), signal);
    throwIfAborted(signal);
    const server = getServer();
    const { baseUrl, pinnedFingerprint } = server;
    const credentials = selectCredentials(server, server.username, password);
    isRegistered = true;
    await mediaProxy.registerServer({ serverId, baseUrl, pinnedFingerprint, credentials });
    // Every other request waits for this one, so a wrong password is sent only once.
    await createServerClient(mediaProxy, serverId, signal)
      .propfind(baseUrl, 0)
      .catch((error: unknown) => {
        if (getFailureKind(getErrorCode(error)) !== 'permanent') throw error;
      });
  }

  async function ensureAuthorized(): Promise<void> {
    const attempt = (signInAttempt ??= signIn(abortController.signal));
    try {
      await attempt;
    } catch (error) {
      if (signInAttempt === attempt) signInAttempt = null;
      throw error;
    }
  }

  function invalidateSignIn(): void {
    signInAttempt = null;
    abortController.abort();
    abortController = new AbortController();
  }

  async function revokeCredentials(): Promise<void> {
    invalidateSignIn();
    if (!isRegistered) return;
    isRegistered = false;
    await mediaProxy.unregisterServer(serverId);
  }

  return {
    ensureAuthorized,
    invalidateSignIn,
    revokeCredentials,
    isRegistered: () => isRegistered,
  };
}
