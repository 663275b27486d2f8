import { describe, expect, it } from 'vitest';

import { replyWithStatus, startFakeWebDavServer } from '../webdav.fake';
import { connectOrigin, fetchBytes, type StartProxy } from './proxyActions';

export function describeDigestContract(startProxy: StartProxy) {
  async function connectWithDigest() {
    const server = await startFakeWebDavServer({ 'a b.mp3': '0123456789' }, { scheme: 'http' });
    server.account.usesDigest = true;
    const credentials = { ...server.account, scheme: 'digest' as const };
    return { server, ...(await connectOrigin(startProxy(), server, { credentials })) };
  }

  describe('Digest authentication', () => {
    it('answers the challenge with the body of the request', async () => {
      const { server, sendRequest } = await connectWithDigest();

      const { status } = await sendRequest({ method: 'PROPFIND', body: '<propfind/>' });

      expect([status, server.requests[1].body]).toEqual([207, '<propfind/>']);
    });

    it('streams a range', async () => {
      const { registerSource } = await connectWithDigest();

      const bytes = await fetchBytes(await registerSource('a%20b.mp3'), { Range: 'bytes=7-' });

      expect(bytes.toString()).toBe('789');
    });

    it('sends a wrong password once', async () => {
      const { server, sendRequest } = await connectWithDigest();
      server.account.password = 'renewed';

      const { status } = await sendRequest();

      expect([status, server.countCredentialRequests()]).toEqual([401, 1]);
    });

    it('does not answer a Basic challenge', async () => {
      const { server, sendRequest } = await connectWithDigest();
      server.account.usesDigest = false;

      const { status } = await sendRequest();

      expect([status, server.countCredentialRequests()]).toEqual([401, 0]);
    });

    it('reports a refusal that precedes the challenge, with its Retry-After', async () => {
      const { proxy, server, registerSource } = await connectWithDigest();
      server.addFault({}, replyWithStatus(429, { 'Retry-After': '30' }));
      const sourceUrl = await registerSource('a%20b.mp3');

      await fetch(sourceUrl);

      expect(await proxy.getSourceFailure(sourceUrl)).toMatchObject({
        code: 'server_busy',
        retryAfter: '30',
      });
    });
  });
}
