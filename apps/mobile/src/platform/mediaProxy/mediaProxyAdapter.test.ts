import { loadNativeMediaProxy } from '@linnet/media-proxy/NativeMediaProxy';
import NativeDirectoryAccess from '@linnet/platform-modules/NativeDirectoryAccess';
import { createMediaProxyAdapter } from './mediaProxyAdapter';

jest.mock('@linnet/media-proxy/NativeMediaProxy');
jest.mock('@linnet/platform-modules/NativeDirectoryAccess', () => ({
  openFileDescriptor: jest.fn(),
}));

const CONTENT_SOURCE = {
  uri: 'content://documents/1',
  serverId: null,
  extension: 'ape',
  decoding: { durationMs: 1000 },
};
const REQUEST = {
  serverId: 'server-1',
  method: 'GET',
  url: 'https://nas.test/a.mp3',
  headers: {},
  body: null,
  maxBodyBytes: 10,
};

function linkModule(reply, body = new ArrayBuffer(0)) {
  const runCommand = jest.fn().mockResolvedValue({ json: JSON.stringify(reply), body });
  loadNativeMediaProxy.mockReturnValue({ runCommand });
  return { getSentArguments: () => JSON.parse(runCommand.mock.calls[0][1]) };
}

beforeEach(() => {
  loadNativeMediaProxy.mockReset().mockReturnValue(null);
  NativeDirectoryAccess.openFileDescriptor.mockReset().mockResolvedValue(42);
});

it('does not load the module before the first call', () => {
  createMediaProxyAdapter();

  expect(loadNativeMediaProxy).not.toHaveBeenCalled();
});

it('rejects with proxy_unavailable when the module is not linked', async () => {
  await expect(createMediaProxyAdapter().sendRequest(REQUEST)).rejects.toMatchObject({
    code: 'proxy_unavailable',
  });
});

it('opens no descriptor when the module is not linked', async () => {
  await expect(createMediaProxyAdapter().registerSource(CONTENT_SOURCE)).rejects.toThrow();

  expect(NativeDirectoryAccess.openFileDescriptor).not.toHaveBeenCalled();
});

it.each([
  ['content://documents/1', { descriptor: 42 }],
  ['file:///Music/No%20%231.ape', { path: '/Music/No #1.ape' }],
])('passes %s as %j', async (uri, location) => {
  const { getSentArguments } = linkModule({ result: 'http://127.0.0.1/1.wav' });

  await createMediaProxyAdapter().registerSource({ ...CONTENT_SOURCE, uri });

  expect(getSentArguments().location).toEqual(location);
});

it('keeps the code of a descriptor that cannot be opened', async () => {
  linkModule({ result: null });
  NativeDirectoryAccess.openFileDescriptor.mockRejectedValue(
    Object.assign(new Error('permission denied'), { code: 'folder_access_revoked' }),
  );

  await expect(createMediaProxyAdapter().registerSource(CONTENT_SOURCE)).rejects.toMatchObject({
    name: 'LinnetError',
    code: 'folder_access_revoked',
  });
});

it('returns the response body as bytes', async () => {
  linkModule({ result: { status: 206 } }, Uint8Array.of(0, 255).buffer);

  const response = await createMediaProxyAdapter().sendRequest(REQUEST);

  expect(response).toEqual({ status: 206, body: Uint8Array.of(0, 255) });
});

it('rejects with the code and fingerprint of a certificate failure', async () => {
  linkModule({ error: { code: 'certificate_changed', message: 'not trusted', fingerprint: 'ab' } });

  await expect(createMediaProxyAdapter().sendRequest(REQUEST)).rejects.toMatchObject({
    code: 'certificate_changed',
    details: { fingerprint: 'ab' },
  });
});
