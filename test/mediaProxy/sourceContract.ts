import express from 'express';
import { describe, expect, it } from 'vitest';
import { createTestDirectory } from '../harness/testDirectory';
import { startOrigin } from './originServer';
import {
  connectOrigin,
  registerFile,
  sendHalfBody,
  SERVER_ID,
  type StartProxy,
} from './proxyActions';

const CONTENT = '0123456789';

export function describeSourceContract(startProxy: StartProxy) {
  async function registerLocalSource(fileName = 'song.mp3') {
    const directory = await createTestDirectory({ [fileName]: CONTENT });
    const proxy = startProxy();
    return {
      proxy,
      directory,
      sourceUrl: await registerFile(proxy, directory.resolvePath(fileName)),
    };
  }

  async function registerRemoteSource() {
    const directory = await createTestDirectory({ 'song.mp3': CONTENT });
    const origin = await startOrigin(express.static(directory.rootPath));
    const { proxy, registerSource } = await connectOrigin(startProxy(), origin);
    return { proxy, directory, origin, sourceUrl: await registerSource() };
  }

  describe.each([
    ['a local source', registerLocalSource],
    ['a remote source', registerRemoteSource],
  ])('%s', (_name, registerSource) => {
    it('has a URL with only a token, a number and the extension', async () => {
      const { sourceUrl } = await registerSource();

      expect(sourceUrl).toMatch(/^http:\/\/127\.0\.0\.1:\d+\/[0-9a-f]{32}\/sources\/\d+\.mp3$/);
    });

    it('serves the whole file with an audio content type', async () => {
      const response = await fetch((await registerSource()).sourceUrl);

      expect(response.headers.get('content-type')).toBe('audio/mpeg');
      expect(await response.text()).toBe(CONTENT);
    });

    it.each([
      ['bytes=0-1', 'bytes 0-1/10', '01'],
      ['bytes=7-', 'bytes 7-9/10', '789'],
      ['bytes=-2', 'bytes 8-9/10', '89'],
      ['bytes=8-99', 'bytes 8-9/10', '89'],
    ])('answers %s with 206', async (range, contentRange, text) => {
      const response = await fetch((await registerSource()).sourceUrl, { headers: { range } });

      expect(response.status).toBe(206);
      expect(response.headers.get('content-range')).toBe(contentRange);
      expect(await response.text()).toBe(text);
    });

    it('answers a range after the end with 416', async () => {
      const { sourceUrl } = await registerSource();

      expect((await fetch(sourceUrl, { headers: { Range: 'bytes=10-' } })).status).toBe(416);
    });

    it('reports a deleted file', async () => {
      const { proxy, directory, sourceUrl } = await registerSource();
      await directory.deletePath('song.mp3');

      expect((await fetch(sourceUrl)).status).toBe(502);
      expect(await proxy.getSourceFailure(sourceUrl)).toMatchObject({ code: 'file_not_found' });
    });

    it('clears the failure when the next request succeeds', async () => {
      const { proxy, directory, sourceUrl } = await registerSource();
      await directory.deletePath('song.mp3');
      await fetch(sourceUrl);
      await directory.writeFile('song.mp3', CONTENT);

      await fetch(sourceUrl);

      expect(await proxy.getSourceFailure(sourceUrl)).toBeNull();
    });
  });

  describe('sources', () => {
    it.each([
      ['without the token', ''],
      ['with a wrong token', `/${'0'.repeat(32)}`],
    ])('refuses a request %s', async (_name, token) => {
      const { sourceUrl } = await registerLocalSource();

      expect((await fetch(sourceUrl.replace(/\/[0-9a-f]{32}/, token))).status).toBe(403);
    });

    it('does not serve an unregistered source', async () => {
      const { proxy, sourceUrl } = await registerLocalSource();

      await proxy.unregisterSource(sourceUrl);

      expect((await fetch(sourceUrl)).status).toBe(404);
    });

    it('opens a file whose name needs percent-encoding', async () => {
      const { sourceUrl } = await registerLocalSource('No #1 100% 春.mp3');

      expect(await (await fetch(sourceUrl)).text()).toBe(CONTENT);
    });

    it('resumes a download whose If-Range matches', async () => {
      const { sourceUrl } = await registerRemoteSource();
      const etag = (await fetch(sourceUrl)).headers.get('etag');

      const response = await fetch(sourceUrl, { headers: { Range: 'bytes=7-', 'If-Range': etag } });

      expect([response.status, await response.text()]).toEqual([206, '789']);
    });

    it('sends the whole file when If-Range does not match', async () => {
      const { sourceUrl } = await registerRemoteSource();

      const response = await fetch(sourceUrl, {
        headers: { Range: 'bytes=7-', 'If-Range': '"old"' },
      });

      expect([response.status, await response.text()]).toEqual([200, CONTENT]);
    });

    it('relays a chunked response', async () => {
      const origin = await startOrigin((_request, response) =>
        response.write('01', () => response.end('23')),
      );
      const { registerSource } = await connectOrigin(startProxy(), origin);

      expect(await (await fetch(await registerSource())).text()).toBe('0123');
    });

    it.each([
      [401, 'auth_failed'],
      [403, 'access_denied'],
      [429, 'server_busy'],
      [500, 'server_error'],
      [503, 'server_busy'],
    ])('reports status %i as %s and withholds the error page', async (status, code) => {
      const origin = await startOrigin((_request, response) => response.sendStatus(status));
      const { proxy, registerSource } = await connectOrigin(startProxy(), origin);
      const sourceUrl = await registerSource();

      const response = await fetch(sourceUrl);

      expect([response.status, await response.text()]).toEqual([502, '']);
      expect(await proxy.getSourceFailure(sourceUrl)).toMatchObject({ code, fingerprint: null });
    });

    it('aborts a stream when its server is unregistered', async () => {
      const { proxy, registerSource } = await connectOrigin(
        startProxy(),
        await startOrigin(sendHalfBody),
      );
      const stream = await fetch(await registerSource());

      await proxy.unregisterServer(SERVER_ID);

      await expect(stream.text()).rejects.toThrow();
    });

    it('serves a source again after its server is registered again', async () => {
      const { proxy, origin, sourceUrl } = await registerRemoteSource();
      await proxy.unregisterServer(SERVER_ID);

      await connectOrigin(proxy, origin);

      expect(await (await fetch(sourceUrl)).text()).toBe(CONTENT);
    });

    it('does not restart a working listener', async () => {
      const { proxy } = await registerLocalSource();

      expect(await proxy.ensureListening()).toEqual({ wasRestarted: false });
    });
  });
}
