import { describe, expect, it, onTestFinished } from 'vitest';
import { createFakeMediaProxy } from '../../../../../../dev/mediaProxy/mediaProxy.fake';
import { startFakeWebDavServer } from '../../../../../../test/webdav.fake';
import { getErrorCode } from '../../../errors';
import { verifyIdentity } from './probeServer';

describe('verifyIdentity', () => {
  it.each([
    [true, 'accepted'],
    [false, 'certificate_untrusted'],
  ])('of a server that answers, with isVerified %s, gives %s', async (isVerified, expected) => {
    const server = await startFakeWebDavServer();
    const mediaProxy = createFakeMediaProxy();
    onTestFinished(mediaProxy.close);
    const endpoint = {
      baseUrl: server.url,
      pinnedFingerprint: server.getFingerprint(),
      realm: server.account.realm,
      authScheme: 'basic' as const,
      isVerified,
    };

    const verification = verifyIdentity(mediaProxy, endpoint, new AbortController().signal);

    expect(await verification.then(() => 'accepted', getErrorCode)).toBe(expected);
  });
});
