import { setMaxListeners } from 'node:events';
import { Agent } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { getErrorCode, LinnetError } from '@linnet/core/errors';
import type { ProxyServer } from '@linnet/core/platform';
import { buildDigestAuthorization, parseDigestHeader } from '../../webdav/digestAuthentication';
import { openExchange, type UpstreamRequest, type UpstreamResponse } from './httpExchange';
import { createVerifyingAgent, type TrustPolicy } from './verifyingAgent';

const MAX_REDIRECTS = 5;
const REDIRECT_STATUSES = [301, 302, 303, 307, 308];

interface ServerSettings extends ProxyServer {
  /** A complete Authorization header value, in place of `credentials`. */
  authorization?: string;
}

export interface ServerClient {
  /** Follows redirects, and resolves when the final response's headers have arrived. */
  openResponse: (request: UpstreamRequest, signal?: AbortSignal) => Promise<UpstreamResponse>;
  isOwnOrigin: (url: string) => boolean;
  /** Running transfers continue. */
  updateServer: (server: ProxyServer) => void;
  close: () => void;
}

function buildHeaders(
  { method, headers }: UpstreamRequest,
  authorization: string | undefined,
): Record<string, string> {
  const entries = Object.entries(headers);
  if (method === 'PROPFIND') entries.push(['Accept-Encoding', 'gzip']);
  if (authorization) entries.push(['Authorization', authorization]);
  return Object.fromEntries(entries);
}

export function createServerClient(
  initialServer: ServerSettings,
  options: Omit<TrustPolicy, 'pinnedFingerprint'>,
): ServerClient {
  let server = initialServer;
  const httpAgent = new Agent({ keepAlive: true });
  const httpsAgentsByPin = new Map<string | null, Agent>();
  const abortController = new AbortController();
  setMaxListeners(Infinity, abortController.signal);

  const isOwnOrigin = (url: string): boolean =>
    new URL(url).origin === new URL(server.baseUrl).origin;

  function getAgent(url: URL): Agent {
    if (url.protocol === 'http:') return httpAgent;
    const pinnedFingerprint = isOwnOrigin(url.href) ? server.pinnedFingerprint : null;
    const agent =
      httpsAgentsByPin.get(pinnedFingerprint) ??
      createVerifyingAgent({ ...options, pinnedFingerprint });
    httpsAgentsByPin.set(pinnedFingerprint, agent);
    return agent;
  }

  async function sendOnce(
    request: UpstreamRequest,
    signal: AbortSignal,
    authorization?: string,
  ): Promise<UpstreamResponse> {
    const url = Object.assign(new URL(request.url), { username: '', password: '' });
    try {
      return await openExchange(
        { ...request, url: url.href, headers: buildHeaders(request, authorization) },
        { agent: getAgent(url), timeoutMs: options.timeoutMs, signal },
      );
    } catch (cause) {
      // Another origin's fingerprint must never be offered as this server's.
      if (isOwnOrigin(url.href) || getErrorCode(cause) !== 'certificate_untrusted') throw cause;
      throw new LinnetError('redirect_refused', 'the redirect target is not trusted', { cause });
    }
  }

  async function sendWithCredentials(
    request: UpstreamRequest,
    signal: AbortSignal,
  ): Promise<UpstreamResponse> {
    if (!isOwnOrigin(request.url)) return sendOnce(request, signal);
    const { authorization, credentials } = server;
    if (authorization !== undefined) return sendOnce(request, signal, authorization);
    if (credentials?.scheme === 'basic') {
      const token = Buffer.from(`${credentials.username}:${credentials.password}`);
      return sendOnce(request, signal, `Basic ${token.toString('base64')}`);
    }
    const response = await sendOnce(request, signal);
    const challenge = parseDigestHeader(response.headers['www-authenticate']);
    if (!credentials || !challenge || response.status !== 401) return response;
    // Reading the body keeps the connection open for the answer.
    await buffer(response.body);
    return sendOnce(request, signal, buildDigestAuthorization(credentials, request, challenge));
  }

  function isRedirectAllowed({ method, url }: UpstreamRequest, location: string): boolean {
    if (!URL.canParse(location, url)) return false;
    const target = new URL(location, url);
    if (method === 'PROPFIND') return isOwnOrigin(target.href);
    return ['https:', new URL(url).protocol].includes(target.protocol);
  }

  async function followRedirects(
    request: UpstreamRequest,
    signal: AbortSignal,
    redirectCount = 0,
  ): Promise<UpstreamResponse> {
    const response = await sendWithCredentials(request, signal);
    const { location } = response.headers;
    if (!REDIRECT_STATUSES.includes(response.status) || location === undefined) return response;
    response.close();
    if (redirectCount === MAX_REDIRECTS) {
      throw new LinnetError('too_many_redirects', `more than ${MAX_REDIRECTS} redirects`);
    }
    if (!isRedirectAllowed(request, location)) {
      throw new LinnetError('redirect_refused', `the ${request.method} redirect is not allowed`);
    }
    const url = new URL(location, request.url).href;
    return followRedirects({ ...request, url }, signal, redirectCount + 1);
  }

  return {
    async openResponse(request, signal = abortController.signal) {
      if (!isOwnOrigin(request.url))
        throw new LinnetError('server_unreachable', 'the server has another address now');
      return followRedirects(request, AbortSignal.any([signal, abortController.signal]));
    },
    isOwnOrigin,
    updateServer(updatedServer) {
      server = updatedServer;
      for (const { freeSockets } of [httpAgent, ...httpsAgentsByPin.values()]) {
        for (const socket of Object.values(freeSockets).flat()) socket?.destroy();
      }
    },
    close() {
      const message = `server ${server.serverId} was unregistered`;
      abortController.abort(new LinnetError('proxy_unavailable', message));
      for (const agent of [httpAgent, ...httpsAgentsByPin.values()]) agent.destroy();
    },
  };
}
