import { describe, expect, it } from 'vitest';
import { createSelfSignedCertificate, getFingerprint } from '../../dev/webdav/serverCertificate';
import { createCertificateAuthority, startOrigin } from './originServer';
import { connectOrigin, sendHalfBody, sendText, type StartProxy } from './proxyActions';

const certificate = await createSelfSignedCertificate();
const otherCertificate = await createSelfSignedCertificate();
const { trustAnchors, loopbackCertificate, otherHostCertificate } =
  await createCertificateAuthority();
const pinnedFingerprint = getFingerprint(certificate);
const otherFingerprint = getFingerprint(otherCertificate);

export function describeTrustContract(startProxy: StartProxy) {
  describe('certificates', () => {
    it.each([
      ['missing', null, 'certificate_untrusted'],
      ['wrong', otherFingerprint, 'certificate_changed'],
    ])('sends no request when the pin is %s', async (_name, pin, code) => {
      const origin = await startOrigin(sendText, certificate);
      const { sendRequest } = await connectOrigin(startProxy(), origin, { pinnedFingerprint: pin });

      await expect(sendRequest()).rejects.toMatchObject({
        code,
        details: { fingerprint: pinnedFingerprint },
      });
      expect(origin.requests).toHaveLength(0);
    });

    it('accepts the pinned certificate whatever host it names', async () => {
      const origin = await startOrigin(sendText, otherHostCertificate);
      const { sendRequest } = await connectOrigin(startProxy(), origin, {
        pinnedFingerprint: getFingerprint(otherHostCertificate),
      });

      expect(await sendRequest()).toMatchObject({ status: 200 });
    });

    it('accepts a CA-signed certificate without a pin', async () => {
      const origin = await startOrigin(sendText, loopbackCertificate);
      const { sendRequest } = await connectOrigin(startProxy({ trustAnchors }), origin);

      expect(await sendRequest()).toMatchObject({ status: 200 });
    });

    it('rejects a CA-signed certificate for another host', async () => {
      const origin = await startOrigin(sendText, otherHostCertificate);
      const { sendRequest } = await connectOrigin(startProxy({ trustAnchors }), origin);

      await expect(sendRequest()).rejects.toMatchObject({ code: 'certificate_untrusted' });
      expect(origin.requests).toHaveLength(0);
    });

    it('rejects a CA-signed certificate on a pinned server', async () => {
      const origin = await startOrigin(sendText, loopbackCertificate);
      const { sendRequest } = await connectOrigin(startProxy({ trustAnchors }), origin, {
        pinnedFingerprint,
      });

      await expect(sendRequest()).rejects.toMatchObject({ code: 'certificate_changed' });
    });

    it('does not reuse a connection after the pin changes', async () => {
      const origin = await startOrigin(sendText, certificate);
      const { proxy, sendRequest } = await connectOrigin(startProxy(), origin, {
        pinnedFingerprint,
      });
      await sendRequest();

      await connectOrigin(proxy, origin, { pinnedFingerprint: otherFingerprint });

      await expect(sendRequest()).rejects.toMatchObject({ code: 'certificate_changed' });
    });

    it('reuses a verified connection', async () => {
      const origin = await startOrigin(sendText, certificate);
      const { sendRequest } = await connectOrigin(startProxy(), origin, { pinnedFingerprint });

      await sendRequest();
      await sendRequest();

      expect(origin.countConnections()).toBe(1);
    });

    it('stops a stream when the certificate is replaced', async () => {
      const origin = await startOrigin(sendHalfBody, certificate);
      const { proxy, registerSource } = await connectOrigin(startProxy(), origin, {
        pinnedFingerprint,
      });
      const sourceUrl = await registerSource();
      const stream = await fetch(sourceUrl);

      origin.replaceCertificate(otherCertificate);
      await expect(stream.text()).rejects.toThrow();
      await fetch(sourceUrl, { headers: { Range: 'bytes=5-' } });

      expect(await proxy.getSourceFailure(sourceUrl)).toMatchObject({
        code: 'certificate_changed',
        fingerprint: otherFingerprint,
      });
      expect(origin.requests).toHaveLength(1);
    });

    it('refuses a redirect from https to http', async () => {
      const target = await startOrigin(sendText);
      const origin = await startOrigin(
        (_request, response) => response.redirect(target.url),
        certificate,
      );
      const { sendRequest } = await connectOrigin(startProxy(), origin, { pinnedFingerprint });

      await expect(sendRequest()).rejects.toMatchObject({ code: 'redirect_refused' });
      expect(target.requests).toHaveLength(0);
    });

    it('does not apply the pin to another origin', async () => {
      const target = await startOrigin(sendText, certificate);
      const origin = await startOrigin(
        (_request, response) => response.redirect(target.url),
        certificate,
      );
      const { sendRequest } = await connectOrigin(startProxy(), origin, { pinnedFingerprint });

      await expect(sendRequest()).rejects.toMatchObject({ code: 'redirect_refused' });
    });

    it('follows a redirect from a pinned server to a CA-signed one', async () => {
      const target = await startOrigin(sendText, loopbackCertificate);
      const origin = await startOrigin(
        (_request, response) => response.redirect(target.url),
        certificate,
      );
      const { sendRequest } = await connectOrigin(startProxy({ trustAnchors }), origin, {
        pinnedFingerprint,
      });

      expect(await sendRequest()).toMatchObject({ status: 200, finalUrl: target.url });
    });
  });
}
