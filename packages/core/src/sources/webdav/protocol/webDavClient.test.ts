import { describe, expect, it, vi } from 'vitest';
import {
  connectToServer,
  DIGITS,
  SERVED_FILES,
} from '../../../../../../test/harness/testConnection';
import {
  ignoreRange,
  replyWithStatus,
  startFakeWebDavServer,
} from '../../../../../../test/webdav.fake';
import { getErrorCode } from '../../../errors';

describe('WebDavClient', () => {
  it('reads a range with an exclusive end', async () => {
    const { source } = await connectToServer();

    expect(Buffer.from(await source.readRange(DIGITS, 2, 5)).toString()).toBe('234');
  });

  it('reads a whole file', async () => {
    const { client, server } = await connectToServer();

    expect(Buffer.from(await client.get(server.url + DIGITS.path)).toString()).toBe('0123456789');
  });

  it('cuts the range from a response with status 200', async () => {
    const { server, source } = await connectToServer();
    server.addFault({ method: 'GET' }, ignoreRange);

    expect(Buffer.from(await source.readRange(DIGITS, 2, 5)).toString()).toBe('234');
  });

  async function readEndOfLargeFileWithoutRange() {
    const { fakes, server, source } = await connectToServer();
    server.writeFile(DIGITS.path, Buffer.alloc(9_000_000));
    server.addFault({ method: 'GET' }, ignoreRange);
    const sendRequest = vi.spyOn(fakes.mediaProxy, 'sendRequest');

    const errorCode = await source.readRange(DIGITS, 8_999_000, 9_000_000).catch(getErrorCode);
    return { errorCode, response: sendRequest.mock.settledResults[0].value };
  }

  it('refuses the end of a large file when the server ignores Range', async () => {
    expect((await readEndOfLargeFileWithoutRange()).errorCode).toBe('tags_too_large');
  });

  it('does not download a large file to reach a range that the server ignores', async () => {
    expect((await readEndOfLargeFileWithoutRange()).response.body).toHaveLength(1000);
  });

  it.each([
    ['ends after the file', 5, 20],
    ['starts after the file', 15, 20],
  ])('rejects a range that %s', async (_description, start, end) => {
    const { source } = await connectToServer();

    await expect(source.readRange(DIGITS, start, end)).rejects.toMatchObject({
      code: 'file_io_failed',
    });
  });

  it('rejects a response that starts after the requested range', async () => {
    const { server, source } = await connectToServer();
    server.addFault({ method: 'GET' }, () => ({
      status: 206,
      headers: { 'Content-Range': 'bytes 4-6/10' },
      body: '456',
    }));

    await expect(source.readRange(DIGITS, 2, 5)).rejects.toMatchObject({ code: 'file_io_failed' });
  });

  it('limits a listing to 64 MB', async () => {
    const { fakes, browseServer } = await connectToServer();
    const sendRequest = vi.spyOn(fakes.mediaProxy, 'sendRequest');

    await browseServer();

    expect(sendRequest.mock.lastCall).toMatchObject([{ maxBodyBytes: 64_000_000 }]);
  });

  it('lists a directory that is redirected within the origin', async () => {
    const { server, source } = await connectToServer();
    server.addFault({ path: 'Alias' }, replyWithStatus(301, { Location: '/music/Tide/' }));

    expect(await source.listDirectory({ path: 'Alias', documentId: null })).toMatchObject([
      { path: 'Alias/01.flac' },
    ]);
  });

  async function readFromAnotherOrigin() {
    const { server, source } = await connectToServer({ scheme: 'http' });
    const storageServer = await startFakeWebDavServer(SERVED_FILES, { scheme: 'http' });
    storageServer.allowAnonymousAccess();
    server.addFault(
      { method: 'GET' },
      replyWithStatus(302, { Location: storageServer.url + DIGITS.path }),
    );

    await source.readRange(DIGITS, 2, 5);
    return storageServer.requests;
  }

  it('keeps Range in a GET that it follows to another origin', async () => {
    const requests = await readFromAnotherOrigin();

    expect(requests.map(({ headers }) => headers.range)).toEqual(['bytes=2-4']);
  });

  it('omits Authorization from a GET that it follows to another origin', async () => {
    const requests = await readFromAnotherOrigin();

    expect(requests.map(({ headers }) => headers.authorization)).toEqual([undefined]);
  });
});
