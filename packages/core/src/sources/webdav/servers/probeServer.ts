import { v4 as createUuid } from 'uuid';
import { LinnetError } from '../../../errors';
import type { AuthScheme, MediaProxy, ProxyServer } from '../../../platform';
import { assertSuccessStatus, HTTP_UNAUTHORIZED, isTransientStatus } from '../protocol/httpStatus';
import { buildPropfindRequest, type SendRequest } from '../protocol/webDavClient';
import { sendCancellableRequest } from '../requests/sendCancellableRequest';
import { isCleartextUrl } from './serverAddress';
import type { ServerEndpoint } from './WebDavServer';

const MAX_PROBE_BYTES = 64_000;
const REALM_PARAMETER = /\brealm=(?:"((?:[^"\\]|\\.)*)"|([^\s,]*))/i;

export interface ProbeResult {
  /** The WWW-Authenticate header; '' when there is none. */
  challenge: string;
  /** Null when the server asked for no credentials. */
  realm: string | null;
}

/** Sends each request under a registration of its own, which leaves a saved server's unchanged. */
export function createUnsavedServerSender(
  mediaProxy: MediaProxy,
  server: Omit<ProxyServer, 'serverId'>,
  signal: AbortSignal,
): SendRequest {
  return async (request) => {
    const serverId = createUuid();
    await mediaProxy.registerServer({ ...server, serverId });
    try {
      return await sendCancellableRequest(mediaProxy, { ...request, serverId }, signal);
    } finally {
      await mediaProxy.unregisterServer(serverId);
    }
  };
}

/** Contacts the server without credentials. Resolves when it is reachable and trusted. */
export async function probeServer(
  mediaProxy: MediaProxy,
  { baseUrl, pinnedFingerprint }: Pick<ProxyServer, 'baseUrl' | 'pinnedFingerprint'>,
  signal: AbortSignal,
): Promise<ProbeResult> {
  const server = { baseUrl, pinnedFingerprint, credentials: null };
  const sendRequest = createUnsavedServerSender(mediaProxy, server, signal);
  const { status, headers } = await sendRequest({
    ...buildPropfindRequest(baseUrl, 0),
    maxBodyBytes: MAX_PROBE_BYTES,
  });
  if (isTransientStatus(status)) assertSuccessStatus(status, headers);
  const challenge = headers['www-authenticate'] ?? '';
  const [, quotedRealm, bareRealm] = REALM_PARAMETER.exec(challenge) ?? [];
  return {
    challenge,
    realm: status === HTTP_UNAUTHORIZED ? (quotedRealm ?? bareRealm ?? '') : null,
  };
}

export function isSchemeOffered(challenge: string, scheme: AuthScheme): boolean {
  return new RegExp(`(?:^|,)\\s*${scheme}\\b`, 'i').test(challenge);
}

/**
 * Rejects unless the saved server answers at `endpoint`. On another network, a private address
 * belongs to another device, which over http only its realm reveals.
 */
export async function verifyIdentity(
  mediaProxy: MediaProxy,
  endpoint: ServerEndpoint,
  signal: AbortSignal,
  onOtherRealm?: () => Promise<void>,
): Promise<void> {
  const { realm } = await probeServer(mediaProxy, endpoint, signal);
  if (!endpoint.isVerified)
    throw new LinnetError('certificate_untrusted', `${endpoint.baseUrl} has not been verified`);
  if (!isCleartextUrl(endpoint.baseUrl) || endpoint.realm === null || endpoint.realm === realm)
    return;
  await onOtherRealm?.();
  throw new LinnetError('server_unreachable', `the realm of ${endpoint.baseUrl} has changed`);
}

/** Over http, a server without a realm gets no credentials, because nothing identifies it. */
export function selectCredentials(
  { baseUrl, realm, authScheme }: ServerEndpoint,
  username: string,
  password: string,
): ProxyServer['credentials'] {
  const isAnonymous = username === '' && password === '';
  if (isAnonymous || (isCleartextUrl(baseUrl) && realm === null)) return null;
  return { username, password, scheme: authScheme };
}
