import { randomBytes } from 'node:crypto';
import { createServer } from 'node:http';
import { LinnetError } from '@linnet/core/errors';
import type { MediaProxy, ProxyFailure, ProxySource } from '@linnet/core/platform';
import express from 'express';
import { closeServer, listenOnLoopback, LOOPBACK_HOST } from '../node/loopbackServer';
import { formatEqualizerQuery } from './fake/equalizerQuery';
import { relayFileSource, relayRemoteSource, convertToProxyFailure } from './fake/relaySource';
import { sendBufferedRequest } from './fake/sendBufferedRequest';
import { createServerClient, type ServerClient } from './fake/serverClient';
import { createStationRelay, type StationRelay } from './fake/stationRelay';

const DEFAULT_TIMEOUT_MS = 15_000;
const TOKEN_BYTES = 16;
const STATION_PREFIX = /^\/\w+\/stations\/\d+(?=\/)/;

export interface ClosableMediaProxy extends MediaProxy {
  close: () => Promise<void>;
}

export interface MediaProxyOptions {
  /** Limits connecting and inactivity. */
  timeoutMs?: number;
  /** PEM certificates that replace the system's trust anchors. */
  trustAnchors?: string;
}

interface RegisteredSource extends ProxySource {
  failure: ProxyFailure | null;
}

/** The preview's player reads it, and plays only that part of the undecoded file. */
function formatClipFragment({ decoding }: ProxySource): string {
  if (!decoding?.sampleRange) return '';
  const { start, end, sampleRate } = decoding.sampleRange;
  return `#t=${start / sampleRate}${end === null ? '' : `,${end / sampleRate}`}`;
}

function getStationPrefix(path: string): string {
  return STATION_PREFIX.exec(path)?.[0] ?? '';
}

/** Relays bytes and checks certificates, but serves every source undecoded. Listens on first use. */
export function createFakeMediaProxy({
  timeoutMs = DEFAULT_TIMEOUT_MS,
  trustAnchors,
}: MediaProxyOptions = {}): ClosableMediaProxy {
  const token = randomBytes(TOKEN_BYTES).toString('hex');
  const clientsByServerId = new Map<string, ServerClient>();
  const sourcesByPath = new Map<string, RegisteredSource>();
  const stationsByPrefix = new Map<string, StationRelay>();
  const abortControllersByRequestId = new Map<string | undefined, AbortController>();
  const listener = createServer(express().use(serveStation, serveSource));
  let port: Promise<number> | undefined;
  let sourceCount = 0;
  let isClosed = false;

  function getClient(serverId: string): ServerClient {
    const client = clientsByServerId.get(serverId);
    if (!client) throw new LinnetError('proxy_unavailable', `server ${serverId} is not registered`);
    return client;
  }

  async function startListenerOnce(): Promise<string> {
    port ??= listenOnLoopback(listener.unref());
    return `http://${LOOPBACK_HOST}:${await port}`;
  }

  async function serveStation(
    request: express.Request,
    response: express.Response,
    next: express.NextFunction,
  ): Promise<void> {
    const station = stationsByPrefix.get(getStationPrefix(request.path));
    if (station) await station.handleRequest(request, response);
    else next();
  }

  async function serveSource(request: express.Request, response: express.Response): Promise<void> {
    const source = sourcesByPath.get(request.path);
    if (!source) {
      response.status(request.path.startsWith(`/${token}/`) ? 404 : 403).end();
      return;
    }
    source.failure = null;
    // The preview's equalizer can read the audio only with this header.
    if (source.decoding?.equalizerGainsDb) response.set('Access-Control-Allow-Origin', '*');
    try {
      if (source.serverId === null) await relayFileSource(source, response);
      else await relayRemoteSource(getClient(source.serverId), source, request, response);
    } catch (error) {
      // A player that disconnects is not a failure of the source.
      if (response.destroyed) return;
      source.failure = convertToProxyFailure(error);
      if (response.headersSent) response.destroy();
      else response.status(502).end();
    }
  }

  return {
    registerServer(server) {
      if (isClosed) return Promise.reject(new LinnetError('proxy_unavailable', 'isClosed is true'));
      const client = clientsByServerId.get(server.serverId);
      if (client) client.updateServer(server);
      else {
        const options = { timeoutMs, trustAnchors };
        clientsByServerId.set(server.serverId, createServerClient(server, options));
      }
      return Promise.resolve();
    },
    unregisterServer(serverId) {
      clientsByServerId.get(serverId)?.close();
      clientsByServerId.delete(serverId);
      return Promise.resolve();
    },
    async sendRequest(request) {
      const abortController = new AbortController();
      abortControllersByRequestId.set(request.requestId, abortController);
      try {
        return await sendBufferedRequest(
          getClient(request.serverId),
          request,
          abortController.signal,
        );
      } finally {
        abortControllersByRequestId.delete(request.requestId);
      }
    },

    cancelRequest(requestId) {
      const reason = new LinnetError('proxy_unavailable', 'the transfer was cancelled');
      abortControllersByRequestId.get(requestId)?.abort(reason);
      return Promise.resolve();
    },
    async registerSource(source) {
      const path = `/${token}/sources/${++sourceCount}.${source.extension}`;
      sourcesByPath.set(path, { ...source, failure: null });
      const suffix = formatEqualizerQuery(source) + formatClipFragment(source);
      return (await startListenerOnce()) + path + suffix;
    },
    async registerStation(station) {
      const prefix = `/${token}/stations/${++sourceCount}`;
      const relay = createStationRelay(station, prefix, { timeoutMs, trustAnchors });
      stationsByPrefix.set(prefix, relay);
      return (await startListenerOnce()) + relay.getLoopbackTarget(new URL(station.url));
    },
    unregisterSource(sourceUrl) {
      const { pathname } = new URL(sourceUrl);
      sourcesByPath.delete(pathname);
      stationsByPrefix.get(getStationPrefix(pathname))?.close();
      stationsByPrefix.delete(getStationPrefix(pathname));
      return Promise.resolve();
    },
    getSourceFailure: (sourceUrl) =>
      Promise.resolve(sourcesByPath.get(new URL(sourceUrl).pathname)?.failure ?? null),
    ensureListening: () => Promise.resolve({ wasRestarted: false }),
    async close() {
      isClosed = true;
      for (const client of clientsByServerId.values()) client.close();
      clientsByServerId.clear();
      for (const station of stationsByPrefix.values()) station.close();
      await port;
      if (listener.listening) await closeServer(listener);
    },
  };
}
