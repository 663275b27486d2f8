import { gzipSync } from 'node:zlib';

import { describe, expect, it } from 'vitest';
import { startOrigin } from './originServer';
import { connectOrigin, sendHalfBody, sendText, SERVER_ID, type StartProxy } from './proxyActions';

const sendNothing = () => undefined;

export function describeRequestContract(startProxy: StartProxy) {
  describe('sendRequest', () => {
    it('resolves with an error status and lowercase header names', async () => {
      const origin = await startOrigin((_request, response) =>
        response.status(401).set('WWW-Authenticate', 'Basic realm="NAS"').end(),
      );
      const { sendRequest } = await connectOrigin(startProxy(), origin);

      expect(await sendRequest()).toMatchObject({
        status: 401,
        headers: { 'www-authenticate': 'Basic realm="NAS"' },
      });
      expect(origin.requests).toHaveLength(1);
    });

    it.each([
      [
        { username: 'zoë', password: 'p:%40 密', scheme: 'basic' as const },
        'Basic em/DqzpwOiU0MCDlr4Y=',
      ],
      [null, undefined],
    ])('sends the credentials %j as %s', async (credentials, authorization) => {
      const origin = await startOrigin(sendText);
      const { sendRequest } = await connectOrigin(startProxy(), origin, { credentials });

      await sendRequest();

      expect(origin.requests[0].headers.authorization).toBe(authorization);
    });

    it.each(['C%23.flac', 'a%2520b.ogg', 'a+b.mp3', 'R&B.mp3', 'Cafe%CC%81.mp3', '[Live]/'])(
      'requests the path %s unchanged',
      async (path) => {
        const origin = await startOrigin(sendText);
        const { sendRequest } = await connectOrigin(startProxy(), origin);

        await sendRequest({ url: origin.url + path });

        expect(origin.requests[0].url).toBe(`/${path}`);
      },
    );

    it('drops a header that is not on the forwarded list', async () => {
      const origin = await startOrigin(sendText);
      const { sendRequest } = await connectOrigin(startProxy(), origin);

      await sendRequest({ headers: { Cookie: 'a=1' } });

      expect(origin.requests[0].headers.cookie).toBeUndefined();
    });

    it.each([
      [4, '0123', true],
      [10, '0123456789', false],
    ])('limits the body to maxBodyBytes %i', async (maxBodyBytes, text, isTruncated) => {
      const { sendRequest } = await connectOrigin(startProxy(), await startOrigin(sendText));

      expect(await sendRequest({ maxBodyBytes })).toMatchObject({
        body: new TextEncoder().encode(text),
        isTruncated,
      });
    });

    it.each([
      ['headers', sendNothing],
      ['body', sendHalfBody],
    ])('times out while waiting for the %s', async (_name, handleRequest) => {
      const origin = await startOrigin(handleRequest);
      const { sendRequest } = await connectOrigin(startProxy({ timeoutMs: 100 }), origin);

      await expect(sendRequest()).rejects.toMatchObject({ code: 'server_unreachable' });
    });

    it('reports a stopped server as unreachable', async () => {
      const origin = await startOrigin(sendText);
      const { sendRequest } = await connectOrigin(startProxy(), origin);
      await origin.close();

      await expect(sendRequest()).rejects.toMatchObject({ code: 'server_unreachable' });
    });

    it('reconnects after the server closes an idle connection', async () => {
      const origin = await startOrigin(sendText);
      const { sendRequest } = await connectOrigin(startProxy(), origin);
      await sendRequest();

      origin.closeConnections();

      expect(await sendRequest()).toMatchObject({ status: 200 });
    });

    it('decompresses a listing', async () => {
      const origin = await startOrigin((_request, response) =>
        response.status(207).set('Content-Encoding', 'gzip').end(gzipSync('<multistatus/>')),
      );
      const { sendRequest } = await connectOrigin(startProxy(), origin);

      const { body } = await sendRequest({ method: 'PROPFIND' });

      expect(new TextDecoder().decode(body)).toBe('<multistatus/>');
    });

    it('closes the connection of a cancelled request', async () => {
      const origin = await startOrigin(sendHalfBody);
      const { proxy, sendRequest } = await connectOrigin(startProxy(), origin);
      const outcome = sendRequest({ requestId: 'first' }).catch((error) => error);
      await expect.poll(() => origin.requests.length).toBe(1);

      await proxy.cancelRequest('first');

      expect(await outcome).toMatchObject({ code: 'proxy_unavailable' });
      await expect.poll(() => origin.requests[0].socket.destroyed).toBe(true);
    });

    it('sends nothing to the previous address of a server', async () => {
      const previousOrigin = await startOrigin(sendText);
      const { proxy, sendRequest } = await connectOrigin(startProxy(), previousOrigin);
      await connectOrigin(proxy, await startOrigin(sendText));

      await expect(sendRequest()).rejects.toMatchObject({ code: 'server_unreachable' });
      expect(previousOrigin.requests).toEqual([]);
    });

    it('aborts a request when its server is unregistered', async () => {
      const origin = await startOrigin(sendNothing);
      const { proxy, sendRequest } = await connectOrigin(startProxy(), origin);
      const outcome = sendRequest().catch((error) => error);
      await expect.poll(() => origin.requests.length).toBe(1);

      await proxy.unregisterServer(SERVER_ID);

      expect(await outcome).toMatchObject({ code: 'proxy_unavailable' });
    });
  });

  describe('redirects', () => {
    it('repeats a PROPFIND within the origin with its Depth, body and credentials', async () => {
      const origin = await startOrigin((request, response) =>
        request.url === '/' ? response.redirect(301, '/dav/') : response.status(207).end(),
      );
      const { sendRequest } = await connectOrigin(startProxy(), origin);

      await sendRequest({
        method: 'PROPFIND',
        headers: { Depth: '1', 'Content-Type': 'application/xml' },
        body: '<propfind/>',
      });

      const { method, url, headers, body } = origin.requests[1];
      expect({ method, url, headers, body }).toMatchObject({
        method: 'PROPFIND',
        url: '/dav/',
        headers: {
          depth: '1',
          'content-type': 'application/xml',
          authorization: expect.any(String),
        },
        body: '<propfind/>',
      });
    });

    it('follows a GET to another origin with Range and without Authorization', async () => {
      const target = await startOrigin(sendText);
      const origin = await startOrigin((_request, response) => response.redirect(target.url));
      const { sendRequest } = await connectOrigin(startProxy(), origin);

      await sendRequest({ headers: { Range: 'bytes=2-3' } });

      const { range, authorization } = target.requests[0].headers;
      expect({ range, authorization }).toEqual({ range: 'bytes=2-3', authorization: undefined });
    });

    it('keeps the escapes of a signed redirect URL', async () => {
      const path = '/Caf%C3%A9.mp3?signature=a%2Fb%2B%3D&expires=1';
      const origin = await startOrigin((request, response) =>
        request.url === '/' ? response.redirect(path) : response.end(),
      );
      const { sendRequest } = await connectOrigin(startProxy(), origin);

      await sendRequest();

      expect(origin.requests[1].url).toBe(path);
    });

    it('refuses to redirect a PROPFIND to another origin', async () => {
      const target = await startOrigin(sendText);
      const origin = await startOrigin((_request, response) => response.redirect(target.url));
      const { sendRequest } = await connectOrigin(startProxy(), origin);

      await expect(sendRequest({ method: 'PROPFIND' })).rejects.toMatchObject({
        code: 'redirect_refused',
      });
    });

    it('refuses a redirect to a file URL', async () => {
      const origin = await startOrigin((_request, response) => response.redirect(import.meta.url));
      const { sendRequest } = await connectOrigin(startProxy(), origin);

      await expect(sendRequest()).rejects.toMatchObject({ code: 'redirect_refused' });
    });

    it('stops after five redirects', async () => {
      const origin = await startOrigin((_request, response) => response.redirect('/'));
      const { sendRequest } = await connectOrigin(startProxy(), origin);

      await expect(sendRequest()).rejects.toMatchObject({ code: 'too_many_redirects' });
      expect(origin.requests).toHaveLength(6);
    });
  });
}
