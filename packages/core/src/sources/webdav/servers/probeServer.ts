import { v4 as createUuid } from 'uuid';
import { LinnetError } from '../../../errors';
import type { MediaProxy, ProxyServer } from '../../../platform';
import { HTTP_UNAUTHORIZED } from '../protocol/httpStatus';
import { buildPropfindRequest, type SendRequest } from '../protocol/webDavClient';
import { isCleartextUrl } from './serverAddress';

/** What a reverse proxy answers while the server behind it is down. */
const GATEWAY_FAILURE_STATUSES = new Set([502, 503, 504]);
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
): SendRequest {
  return async (request) => {
    const serverId = createUuid();
    await mediaProxy.registerServer({ ...server, serverId });
    try {
      return await mediaProxy.sendRequest({ ...request, serverId });
    } finally {
      await mediaProxy.unregisterServer(serverId);
    }
  };
}

/** Contacts the server without credentials. Resolves when it is reachable and trusted. */
export async function probeServer(
  mediaProxy: MediaProxy,
  { baseUrl, pinnedFingerprint }: Pick<ProxyServer, 'baseUrl' | 'pinnedFingerprint'>,
): Promise<ProbeResult> {
  const sendRequest = createUnsavedServerSender(mediaProxy, {
    baseUrl,
    pinnedFingerprint,
    credentials: null,
  });
  const { status, headers } = await sendRequest({
    ...buildPropfindRequest(baseUrl, 0),
    maxBodyBytes: MAX_PROBE_BYTES,
  });
  if (GATEWAY_FAILURE_STATUSES.has(status))
    throw new LinnetError('server_unreachable', `probe of ${baseUrl} gave status ${status}`);

  const challenge = headers['www-authenticate'] ?? '';
  const [, quotedRealm, bareRealm] = REALM_PARAMETER.exec(challenge) ?? [];
  return {
    challenge,
    realm: status === HTTP_UNAUTHORIZED ? (quotedRealm ?? bareRealm ?? '') : null,
  };
}

/** Over http, a server without a realm gets no credentials, because nothing identifies it. */
export function selectCredentials(
  { baseUrl, realm, username }: { baseUrl: string; realm: string | null; username: string },
  password: string,
): ProxyServer['credentials'] {
  const isAnonymous = username === '' && password === '';
  return isAnonymous || (isCleartextUrl(baseUrl) && realm === null) ? null : { username, password };
}
