import { createMediaProxyClient } from '@linnet/media-proxy/mediaProxyClient';
import express from 'express';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { closeSync, existsSync, openSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { Agent, get, type IncomingMessage } from 'node:http';
import { connect } from 'node:net';
import { buffer } from 'node:stream/consumers';
import { setTimeout } from 'node:timers/promises';
import { describe, expect, it, onTestFinished } from 'vitest';
import type { MediaProxyOptions } from '../../dev/mediaProxy/mediaProxy.fake';
import { generateSample } from '../../dev/sampleAudio/generateSample';
import { createTestDirectory } from '../harness/testDirectory';
import { startOrigin } from '../mediaProxy/originServer';
import { connectOrigin, fetchBytes, sendHalfBody, sendText } from '../mediaProxy/proxyActions';
import {
  fetchPcm,
  openLocalAudio,
  openRemoteAudio,
  readAfterSeeks,
  SAMPLE_SECONDS,
} from './decodedAudio';
import { startNativeProxy } from './startNativeProxy';

// Larger than the socket buffers of both connections, so a paused reader stops the transfer.
const LARGE_CONTENT = randomBytes(48 * 1024 * 1024);

/** Resolves after the headers, and reads no body until the test does. */
async function openPausedStream(url: string): Promise<IncomingMessage> {
  const [response] = await once(get(url, { agent: false }), 'response');
  onTestFinished(() => void response.destroy());
  return response;
}

async function registerLargeFile(options?: MediaProxyOptions) {
  const directory = await createTestDirectory({ 'song.mp3': LARGE_CONTENT });
  const origin = await startOrigin(express.static(directory.rootPath));
  const proxy = startNativeProxy(options);
  const { sendRequest, registerSource } = await connectOrigin(proxy, origin);
  return { directory, origin, proxy, sendRequest, sourceUrl: await registerSource() };
}

describe('a paused reader', () => {
  it("continues after the inactivity timeout and cpp-httplib's 5 s write timeout", async () => {
    const { sourceUrl } = await registerLargeFile({ timeoutMs: 5000 });
    const stream = await openPausedStream(sourceUrl);

    await setTimeout(12_000);

    expect((await buffer(stream)).equals(LARGE_CONTENT)).toBe(true);
  });

  it('continues after the server has closed the connection', async () => {
    const { origin, sourceUrl } = await registerLargeFile();
    const stream = await openPausedStream(sourceUrl);
    await once(stream, 'readable');

    origin.closeConnections();

    expect((await buffer(stream)).equals(LARGE_CONTENT)).toBe(true);
  });

  it('continues after the connection was dropped silently', async () => {
    const size = LARGE_CONTENT.length;
    // The first response stalls before its last byte.
    const origin = await startOrigin((request, response) =>
      request.headers.range
        ? response
            .writeHead(206, { 'Content-Range': `bytes ${size - 1}-${size - 1}/${size}` })
            .end(LARGE_CONTENT.subarray(-1))
        : response.writeHead(200, { 'Content-Length': size }).write(LARGE_CONTENT.subarray(0, -1)),
    );
    const { registerSource } = await connectOrigin(startNativeProxy({ timeoutMs: 2000 }), origin);
    const stream = await openPausedStream(await registerSource());

    await setTimeout(6000);

    expect((await buffer(stream)).equals(LARGE_CONTENT)).toBe(true);
  });

  it('fails instead of joining two versions of a file', async () => {
    const { directory, origin, sourceUrl } = await registerLargeFile();
    const stream = await openPausedStream(sourceUrl);

    await directory.writeFile('song.mp3', Buffer.alloc(LARGE_CONTENT.length));
    origin.closeConnections();

    await expect(buffer(stream)).rejects.toThrow();
  });

  it('reports server_unreachable after the server has stopped', async () => {
    const { origin, proxy, sourceUrl } = await registerLargeFile();
    const stream = await openPausedStream(sourceUrl);

    await origin.close();

    await expect(buffer(stream)).rejects.toThrow();
    expect(await proxy.getSourceFailure(sourceUrl)).toMatchObject({ code: 'server_unreachable' });
  });
});

describe('a reader that disconnects', () => {
  it('ends the request to the server without a failure', async () => {
    const origin = await startOrigin(sendHalfBody);
    const { proxy, registerSource } = await connectOrigin(startNativeProxy(), origin);
    const sourceUrl = await registerSource();

    (await openPausedStream(sourceUrl)).destroy();
    await once(origin.requests[0].res, 'close');

    expect(await proxy.getSourceFailure(sourceUrl)).toBeNull();
  });

  it('does not cancel a later request that uses its decoder', async () => {
    const { sourceUrl } = await openLocalAudio(await generateSample('dsd.dsf', 30));
    const agent = new Agent({ keepAlive: true });
    const [probe] = await once(
      get(sourceUrl, { agent, headers: { Range: 'bytes=0-1' } }),
      'response',
    );
    await buffer(probe);
    const stream = await openPausedStream(sourceUrl);

    agent.destroy();

    expect((await buffer(stream)).length).toBe(Number(stream.headers['content-length']));
  });

  it('leaves the decoder correct for the next request', async () => {
    const path = await generateSample('384k.wv', SAMPLE_SECONDS);
    const { sourceUrl } = await openRemoteAudio(path);

    (await openPausedStream(sourceUrl)).destroy();

    expect(await readAfterSeeks(sourceUrl, path, [8, 3])).toMatchObject({ maxErrorMs: 0 });
  });
});

describe('shutdown', () => {
  it('succeeds while a paused reader blocks a write', async () => {
    const { proxy, sourceUrl } = await registerLargeFile();
    await openPausedStream(sourceUrl);
    // A complete second transfer takes longer than filling the first one's buffers.
    await fetchBytes(sourceUrl);

    await expect(proxy.close()).resolves.toBeUndefined();
  });

  it('succeeds while a remote file is being decoded', async () => {
    const { proxy, sourceUrl } = await openRemoteAudio(
      await generateSample('dsd.dsf', SAMPLE_SECONDS),
    );
    await openPausedStream(sourceUrl);

    await expect(proxy.close()).resolves.toBeUndefined();
  });

  it('rejects a request that is waiting for its server', async () => {
    const { proxy, sendRequest } = await connectOrigin(
      startNativeProxy(),
      await startOrigin(sendHalfBody),
    );
    const outcome = sendRequest().catch((error) => error);

    await proxy.close();

    expect(await outcome).toMatchObject({ code: 'proxy_unavailable' });
  });
});

it('streams while a scan and three downloads use the same server', async () => {
  const { origin, sendRequest, sourceUrl } = await registerLargeFile();
  const readHead = () =>
    sendRequest({ url: `${origin.url}song.mp3`, headers: { Range: 'bytes=0-65535' } });
  await Promise.all(Array.from({ length: 3 }, () => openPausedStream(sourceUrl)));

  const [streamedBytes, ...heads] = await Promise.all([
    fetchBytes(sourceUrl),
    ...Array.from({ length: 24 }, readHead),
  ]);

  expect(streamedBytes.equals(LARGE_CONTENT)).toBe(true);
  expect(heads.map(({ status }) => status)).toEqual(Array(24).fill(206));
});

it('joins consecutive ranges exactly in a format whose seeks are inexact', async () => {
  const { sourceUrl } = await openLocalAudio(await generateSample('wma.wma', SAMPLE_SECONDS));
  const wholePcm = await fetchPcm(sourceUrl);

  const ranges = [await fetchPcm(sourceUrl, 0, 1_000_001), await fetchPcm(sourceUrl, 1_000_001)];

  expect(Buffer.concat(ranges).equals(wholePcm)).toBe(true);
});

describe('a server that ignores Range', () => {
  it('still gives the player the range that it requested', async () => {
    const { registerSource } = await connectOrigin(startNativeProxy(), await startOrigin(sendText));

    const response = await fetch(await registerSource(), { headers: { Range: 'bytes=3-5' } });

    expect([response.status, await response.text()]).toEqual([206, '345']);
  });

  it('still allows exact seeks in decoded audio', async () => {
    const path = await generateSample('tta.tta', SAMPLE_SECONDS);
    const origin = await startOrigin(async (_request, response) =>
      response.end(await readFile(path)),
    );
    const { registerSource } = await connectOrigin(startNativeProxy(), origin);

    const sourceUrl = await registerSource('song.tta', { durationMs: 0 });

    expect(await readAfterSeeks(sourceUrl, path, [10, 2])).toMatchObject({ maxErrorMs: 0 });
  });
});

it('reports server_error for a range other than the requested one', async () => {
  const origin = await startOrigin((_request, response) =>
    response.status(206).set('Content-Range', 'bytes 8-9/10').end('89'),
  );
  const { proxy, registerSource } = await connectOrigin(startNativeProxy(), origin);
  const sourceUrl = await registerSource();

  await expect(fetchBytes(sourceUrl, { Range: 'bytes=0-1' })).rejects.toThrow();

  expect(await proxy.getSourceFailure(sourceUrl)).toMatchObject({ code: 'server_error' });
});

it('serves the same URL again after the OS has closed the listener', async () => {
  const { proxy, sourceUrl } = await openLocalAudio(
    await generateSample('tta.tta', SAMPLE_SECONDS),
  );
  await proxy.proxyProcess.runCommand('simulateSuspension', '{}');

  expect(await proxy.ensureListening()).toEqual({ wasRestarted: true });
  expect((await fetch(sourceUrl, { method: 'HEAD' })).status).toBe(200);
});

it('registers a source while the probe of the listener waits', async () => {
  const { proxy, sourceUrl } = await openLocalAudio(
    await generateSample('tta.tta', SAMPLE_SECONDS),
  );
  const { hostname, port } = new URL(sourceUrl);
  // Idle connections occupy every thread of the listener.
  const sockets = Array.from({ length: 40 }, () => connect(Number(port), hostname));
  onTestFinished(() => sockets.forEach((socket) => socket.destroy()));
  await Promise.all(sockets.map((socket) => once(socket, 'connect')));
  const probe = proxy.ensureListening();
  await proxy.getSourceFailure(sourceUrl);
  const source = { uri: 'file:///a.mp3', serverId: null, extension: 'mp3', decoding: null };

  await proxy.registerSource(source);

  // A probe that has ended has also restarted the listener, which closes its connections.
  expect(sockets.filter(({ readableEnded, closed }) => readableEnded || closed)).toEqual([]);
  await probe;
});

describe('a content URI', () => {
  const INHERITED_DESCRIPTOR = 3;

  async function registerContentUri() {
    const directory = await createTestDirectory({ 'song.mp3': '0123456789' });
    const descriptor = openSync(directory.resolvePath('song.mp3'), 'r');
    const { proxyProcess } = startNativeProxy({ inheritedDescriptors: [descriptor] });
    closeSync(descriptor);
    const proxy = createMediaProxyClient({
      runCommand: proxyProcess.runCommand,
      openFileDescriptor: async () => INHERITED_DESCRIPTOR,
    });
    const sourceUrl = await proxy.registerSource({
      uri: 'content://documents/1',
      serverId: null,
      extension: 'mp3',
      decoding: null,
    });
    return {
      proxy,
      sourceUrl,
      descriptorPath: `/proc/${proxyProcess.processId}/fd/${INHERITED_DESCRIPTOR}`,
    };
  }

  it('is served from its descriptor', async () => {
    const { sourceUrl } = await registerContentUri();

    expect(String(await fetchBytes(sourceUrl, { Range: 'bytes=7-' }))).toBe('789');
  });

  it('has its descriptor closed when it is unregistered', async () => {
    const { proxy, sourceUrl, descriptorPath } = await registerContentUri();
    expect(existsSync(descriptorPath)).toBe(true);

    await proxy.unregisterSource(sourceUrl);

    expect(existsSync(descriptorPath)).toBe(false);
  });
});
