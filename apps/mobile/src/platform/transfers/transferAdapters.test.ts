import { fakeDisk } from '../../../../../test/libraryFakes/blobUtil.fake';
import {
  OPERATING_SYSTEMS,
  setOperatingSystem,
} from '../../../../../test/libraryFakes/nativeBridge';
import '../../../../../test/libraryFakes/platformModules.fake';

import { once } from 'node:events';
import { createServer } from 'node:http';
import { DeviceEventEmitter } from 'react-native';
import {
  closeServer,
  listenOnLoopback,
  LOOPBACK_HOST,
} from '../../../../../dev/node/loopbackServer';
import { createFileStorageAdapter } from '../files/fileStorageAdapter';
import { createFileDownloaderAdapter, INACTIVITY_TIMEOUT_MS } from './fileDownloaderAdapter';
import { createStreamProbeAdapter } from './streamProbeAdapter';

const PATH = 'downloads/a.part';
const LATIN1_BODY = Buffer.from('Café', 'latin1');

const HANDLERS_BY_PATH = {
  '/file': (_request, response) => response.setHeader('ETag', '"v1"').end(LATIN1_BODY),
  '/echo-range': (request, response) => response.writeHead(206).end(request.headers.range),
  '/absent': (_request, response) => response.writeHead(404).end('not found'),
  '/redirect': (_request, response) => response.writeHead(302, { Location: '/file' }).end(),
  '/stalled': (_request, response) => response.writeHead(200, { 'Content-Length': 9 }).write('abc'),
  '/dropped': (_request, response) => response.write('abc', () => response.destroy()),
  '/live'(_request, response) {
    response.writeHead(200, { 'Content-Type': 'audio/mpeg' });
    const timer = setInterval(() => response.write(Buffer.alloc(100, 0xff)), 1);
    response.on('close', () => clearInterval(timer));
  },
};

const server = createServer((request, response) =>
  HANDLERS_BY_PATH[request.url](request, response),
);
const storage = createFileStorageAdapter();
let origin;

beforeAll(async () => {
  origin = `http://${LOOPBACK_HOST}:${await listenOnLoopback(server)}`;
});
afterAll(() => closeServer(server));
afterEach(() => jest.useRealTimers());

function downloadFile(urlPath, overrides = {}) {
  return createFileDownloaderAdapter(storage).downloadFile({
    url: origin + urlPath,
    headers: {},
    path: PATH,
    signal: new AbortController().signal,
    onProgress() {},
    ...overrides,
  });
}

function downloadAndCancel() {
  const abortController = new AbortController();
  return downloadFile('/stalled', {
    signal: abortController.signal,
    onProgress: () => abortController.abort(),
  });
}

function requestStream(urlPath, maxBodyBytes, timeoutMs = 30_000) {
  return createStreamProbeAdapter(storage).requestStream(origin + urlPath, {
    maxBodyBytes,
    timeoutMs,
  });
}

describe.each(OPERATING_SYSTEMS)('createFileDownloaderAdapter on %s', (operatingSystem) => {
  beforeEach(() => setOperatingSystem(operatingSystem));

  it('resolves with the status and lowercase header names', async () => {
    expect(await downloadFile('/file')).toMatchObject({ status: 200, headers: { etag: '"v1"' } });
  });

  it('resolves for an error status', async () => {
    expect(await downloadFile('/absent')).toMatchObject({ status: 404 });
  });

  it('appends the response to a ranged request', async () => {
    await storage.writeFile(PATH, new TextEncoder().encode('old '));

    await downloadFile('/echo-range', { headers: { Range: 'bytes=4-' } });

    expect(new TextDecoder().decode(await storage.readRange(PATH, 0, 99))).toBe('old bytes=4-');
  });

  it('reports the received bytes', async () => {
    const onProgress = jest.fn();

    await downloadFile('/file', { onProgress });

    expect(onProgress).toHaveBeenLastCalledWith(4);
  });

  it('rejects with cancelled when the signal aborts', async () => {
    await expect(downloadAndCancel()).rejects.toMatchObject({ code: 'cancelled' });
  });

  it('leaves the partial file of a cancelled download', async () => {
    await Promise.allSettled([downloadAndCancel()]);

    expect(await storage.getFileSize(PATH)).toBe(3);
  });

  it('rejects with cancelled when the signal is already aborted', async () => {
    await expect(downloadFile('/file', { signal: AbortSignal.abort() })).rejects.toMatchObject({
      code: 'cancelled',
    });
  });

  it('rejects a dropped connection with transfer_interrupted', async () => {
    await expect(downloadFile('/dropped')).rejects.toMatchObject({ code: 'transfer_interrupted' });
  });

  it('rejects with transfer_interrupted after the inactivity timeout', async () => {
    jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] });

    const pendingDownload = downloadFile('/stalled', {
      onProgress: () => jest.advanceTimersByTime(INACTIVITY_TIMEOUT_MS),
    });

    await expect(pendingDownload).rejects.toMatchObject({ code: 'transfer_interrupted' });
  });

  it('rejects a failure on a full disk with storage_full', async () => {
    fakeDisk.isFull = true;

    await expect(downloadFile('/dropped')).rejects.toMatchObject({ code: 'storage_full' });
  });

  it('leaves no progress listener', async () => {
    await downloadFile('/file');

    expect(DeviceEventEmitter.listenerCount('ReactNativeBlobUtilProgress')).toBe(0);
  });
});

describe.each(OPERATING_SYSTEMS)('createStreamProbeAdapter on %s', (operatingSystem) => {
  beforeEach(() => setOperatingSystem(operatingSystem));

  it('resolves with the headers of an endless stream', async () => {
    expect(await requestStream('/live', 0)).toMatchObject({
      status: 200,
      contentType: 'audio/mpeg',
    });
  });

  it.each([0, 250])('returns %i bytes of an endless stream', async (maxBodyBytes) => {
    expect((await requestStream('/live', maxBodyBytes)).body).toHaveLength(maxBodyBytes);
  });

  it('closes the connection to an endless stream', async () => {
    const pendingClose = once(server, 'request').then(([, response]) => once(response, 'close'));

    await requestStream('/live', 250);

    await expect(pendingClose).resolves.toEqual([]);
  });

  it('returns a short body that is not UTF-8 unchanged', async () => {
    expect([...(await requestStream('/file', 250)).body]).toEqual([...LATIN1_BODY]);
  });

  it('reports the URL after a redirect', async () => {
    expect(await requestStream('/redirect', 0)).toMatchObject({ finalUrl: `${origin}/file` });
  });

  it('deletes its temporary file', async () => {
    await requestStream('/live', 250);

    expect(await storage.listFiles('temporary')).toEqual([]);
  });

  it.each(['/dropped', '/stalled'])('rejects %s with station_unreachable', async (urlPath) => {
    await expect(requestStream(urlPath, 250, 50)).rejects.toMatchObject({
      code: 'station_unreachable',
    });
  });
});
