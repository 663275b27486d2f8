import http, { type Agent, type IncomingMessage } from 'node:http';
import https from 'node:https';
import { LinnetError } from '@linnet/core/errors';
import type { ProxyRequest } from '@linnet/core/platform';

export type UpstreamRequest = Pick<ProxyRequest, 'method' | 'url' | 'headers' | 'body'>;

export interface UpstreamResponse {
  url: string;
  status: number;
  headers: Record<string, string>;
  body: AsyncIterable<Buffer>;
  /** Drops the connection unless `body` was read to its end. */
  close: () => void;
}

interface ExchangeOptions {
  agent: Agent;
  timeoutMs: number;
  signal: AbortSignal;
}

/** Sends one request. The timeout runs only while waiting for the server, not for a slow reader. */
export async function openExchange(
  request: UpstreamRequest,
  options: ExchangeOptions,
): Promise<UpstreamResponse> {
  const { method, url, headers, body } = request;
  const { agent, timeoutMs, signal } = options;
  const transport = url.startsWith('https:') ? https : http;
  const outgoing = transport.request(url, { method, headers, agent, signal });
  let hasTimedOut = false;

  async function waitForServer<Result>(operation: Promise<Result>): Promise<Result> {
    let interrupt = (): void => undefined;
    const interruption = new Promise<never>((_resolve, reject) => {
      interrupt = () => reject(new Error(`aborted, or no data arrived for ${timeoutMs} ms`));
    });
    const timer = setTimeout(() => {
      hasTimedOut = true;
      interrupt();
    }, timeoutMs);
    signal.addEventListener('abort', interrupt);
    try {
      return await Promise.race([operation, interruption]);
    } catch (cause) {
      outgoing.destroy();
      signal.throwIfAborted();
      if (cause instanceof LinnetError) throw cause;
      throw new LinnetError('server_unreachable', `the ${method} transfer failed`, { cause });
    } finally {
      clearTimeout(timer);
      signal.removeEventListener('abort', interrupt);
    }
  }

  async function* readBody(incoming: IncomingMessage): AsyncGenerator<Buffer> {
    const chunks = incoming[Symbol.asyncIterator]() as AsyncIterator<Buffer>;
    for (;;) {
      const chunk = await waitForServer(chunks.next());
      if (chunk.done) return;
      yield chunk.value;
    }
  }

  const wasIdleConnectionClosed = (): boolean =>
    outgoing.reusedSocket && !hasTimedOut && !signal.aborted;

  try {
    const incoming = await waitForServer(
      new Promise<IncomingMessage>((resolve, reject) => {
        outgoing.on('response', resolve).on('error', reject);
        outgoing.end(body ?? undefined);
      }),
    );
    return {
      url,
      status: incoming.statusCode ?? 0,
      headers: Object.fromEntries(
        Object.entries(incoming.headers).map(([name, value]) => [name, String(value)]),
      ),
      body: readBody(incoming),
      close: () => incoming.destroy(),
    };
  } catch (error) {
    if (wasIdleConnectionClosed()) return openExchange(request, options);
    throw error;
  }
}
