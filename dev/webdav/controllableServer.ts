import {
  createServer as createHttpServer,
  type IncomingMessage,
  type ServerResponse,
} from 'node:http';
import { createServer as createHttpsServer, Server as HttpsServer } from 'node:https';
import type { Socket } from 'node:net';
import { text } from 'node:stream/consumers';
import { setTimeout } from 'node:timers/promises';
import { closeServer, listenOnLoopback, LOOPBACK_HOST } from '../node/loopbackServer';
import type { ServerCertificate } from './serverCertificate';
import { BASE_PATH, getServedPath, type ServerReply, type ServerRequest } from './webDavResponses';

const THROTTLED_CHUNKS_PER_SECOND = 20;

interface ControllableServerOptions {
  /** Null serves plain http. */
  certificate: ServerCertificate | null;
  port?: number;
  buildReply: (request: ServerRequest) => Promise<ServerReply>;
}

export interface ControllableServer {
  url: string;
  /** Drops every connection, as the restart of a real server does. */
  setCertificate: (certificate: ServerCertificate) => void;
  setReachable: (isReachable: boolean) => void;
  /** Limits each response. Null removes the limit. */
  setBytesPerSecond: (bytesPerSecond: number | null) => void;
  close: () => Promise<void>;
}

/** Starts a loopback server whose network conditions can be changed while it runs. */
export async function startControllableServer({
  certificate,
  port,
  buildReply,
}: ControllableServerOptions): Promise<ControllableServer> {
  const sockets = new Set<Socket>();
  let isReachable = true;
  let bytesPerSecond: number | null = null;

  async function writeBytes(response: ServerResponse, bytes: Uint8Array): Promise<void> {
    let offset = 0;
    while (offset < bytes.length && !response.destroyed) {
      const chunkLength = Math.ceil((bytesPerSecond ?? Infinity) / THROTTLED_CHUNKS_PER_SECOND);
      const chunk = bytes.subarray(offset, offset + chunkLength);
      offset += chunk.length;
      await new Promise((resolve) => response.write(chunk, resolve));
      if (offset < bytes.length) await setTimeout(1000 / THROTTLED_CHUNKS_PER_SECOND);
    }
  }

  async function handleRequest(request: IncomingMessage, response: ServerResponse): Promise<void> {
    const { method = '', url = '', headers } = request;
    const reply = await buildReply({
      method,
      url,
      headers,
      path: getServedPath(url),
      body: await text(request),
    });
    const body = typeof reply.body === 'object' ? reply.body : Buffer.from(reply.body ?? '');
    const { afterBytes, resumption } = reply.interruption ?? {
      afterBytes: 0,
      resumption: Promise.resolve(),
    };

    response.writeHead(reply.status, { 'Content-Length': body.length, ...reply.headers });
    await writeBytes(response, body.subarray(0, afterBytes));
    // A shorter body is complete by now, and its connection may carry the next request.
    if (body.length >= afterBytes) {
      if (resumption === null) response.destroy();
      await resumption;
    }
    await writeBytes(response, body.subarray(afterBytes));
    response.end();
  }

  function dropConnections(): void {
    for (const socket of sockets) socket.destroy();
  }

  const server = certificate ? createHttpsServer(certificate) : createHttpServer();
  // Closing an idle connection could race with a client that reuses it.
  server.keepAliveTimeout = 0;
  server.on('request', (request: IncomingMessage, response: ServerResponse) => {
    handleRequest(request, response).catch(() => response.destroy());
  });
  server.on('connection', (socket: Socket) => {
    sockets.add(socket);
    socket.on('close', () => sockets.delete(socket));
    if (!isReachable) socket.destroy();
  });
  const boundPort = await listenOnLoopback(server, port);

  return {
    url: `${certificate ? 'https' : 'http'}://${LOOPBACK_HOST}:${boundPort}${BASE_PATH}`,
    setCertificate(newCertificate) {
      if (server instanceof HttpsServer) server.setSecureContext(newCertificate);
      dropConnections();
    },
    setReachable(value) {
      isReachable = value;
      if (!isReachable) dropConnections();
    },
    setBytesPerSecond(value) {
      bytesPerSecond = value;
    },
    close() {
      dropConnections();
      return closeServer(server);
    },
  };
}
