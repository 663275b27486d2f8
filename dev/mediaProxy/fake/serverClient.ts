import { setMaxListeners } from 'node:events';
import { Agent } from 'node:http';
import { getErrorCode, LinnetError } from '@linnet/core/errors';
import type { ProxyServer } from '@linnet/core/platform';
import { openExchange, type UpstreamRequest, type UpstreamResponse } from './httpExchange';
import { createVerifyingAgent, type TrustPolicy } from './verifyingAgent';

const MAX_REDIRECTS = 5;
const REDIRECT_STATUSES = [301, 302, 303, 307, 308];
const FORWARDED_HEADERS = ['depth', 'content-type', 'range', 'if-range'];

export interface ServerClient {
  /** Follows redirects, and resolves when the final response's headers have arrived. */
  openResponse: (request: UpstreamRequest) => Promise<UpstreamResponse>;
  isOwnOrigin: (url: string) => boolean;
  /** Running transfers continue. */
  updateServer: (server: ProxyServer) => void;
  close: () => void;
}

export function createServerClient(
  initialServer: ProxyServer,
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

  function buildHeaders({ url, headers }: UpstreamRequest): Record<string, string> {
    const entries = Object.entries(headers).filter(([name]) =>
      FORWARDED_HEADERS.includes(name.toLowerCase()),
    );
    if (server.credentials && isOwnOrigin(url)) {
      const { username, password } = server.credentials;
      const encodedCredentials = Buffer.from(`${username}:${password}`).toString('base64');
      entries.push(['Authorization', `Basic ${encodedCredentials}`]);
    }
    return Object.fromEntries(entries);
  }

  async function sendOnce(request: UpstreamRequest): Promise<UpstreamResponse> {
    const url = Object.assign(new URL(request.url), { username: '', password: '' });
    try {
      return await openExchange(
        { ...request, url: url.href, headers: buildHeaders(request) },
        { agent: getAgent(url), timeoutMs: options.timeoutMs, signal: abortController.signal },
      );
    } catch (cause) {
      // Another origin's fingerprint must never be offered as this server's.
      if (isOwnOrigin(url.href) || getErrorCode(cause) !== 'certificate_untrusted') throw cause;
      throw new LinnetError('redirect_refused', 'the redirect target is not trusted', { cause });
    }
  }

  function isRedirectAllowed({ method, url }: UpstreamRequest, location: string): boolean {
    if (!URL.canParse(location, url)) return false;
    const target = new URL(location, url);
    if (method === 'PROPFIND') return isOwnOrigin(target.href);
    return ['https:', new URL(url).protocol].includes(target.protocol);
  }

  async function openResponse(
    request: UpstreamRequest,
    redirectCount = 0,
  ): Promise<UpstreamResponse> {
    const response = await sendOnce(request);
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
    return openResponse({ ...request, url }, redirectCount + 1);
  }

  return {
    openResponse,
    isOwnOrigin,
    updateServer(updatedServer) {
      server = updatedServer;
    },
    close() {
      const message = `server ${server.serverId} was unregistered`;
      abortController.abort(new LinnetError('proxy_unavailable', message));
      for (const agent of [httpAgent, ...httpsAgentsByPin.values()]) agent.destroy();
    },
  };
}
