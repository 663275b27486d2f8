import { getParentPath, isPathWithin } from '@linnet/core/text/filePaths';
import { onTestFinished, vi } from 'vitest';
import { startControllableServer } from '../dev/webdav/controllableServer';
import {
  createSelfSignedCertificate,
  getFingerprint,
  type ServerCertificate,
} from '../dev/webdav/serverCertificate';
import {
  buildChallenge,
  buildWebDavReply,
  type ServedEntry,
  type ServedTree,
  type ServerReply,
  type ServerRequest,
} from '../dev/webdav/webDavResponses';
import type { FileTree } from './testDirectory';

/** An omitted field matches every request. */
interface RequestFilter {
  method?: 'GET' | 'PROPFIND';
  path?: string;
}

/** Replaces the reply to `request`. `getReply` gives the normal reply to any request. */
export type Fault = (
  request: ServerRequest,
  getReply: (request: ServerRequest) => Promise<ServerReply>,
) => ServerReply | Promise<ServerReply>;

export const replyWithStatus =
  (status: number, headers?: Record<string, string>): Fault =>
  () => ({ status, headers, body: `Status ${status}` });

export const replyWithHtml: Fault = () => ({
  status: 200,
  headers: { 'Content-Type': 'text/html' },
  body: '<!DOCTYPE html><html><body><p>Sign in to Wi-Fi</p></body></html>',
});

/** Declares the whole length, then closes the connection. */
export const dropAfterBytes =
  (afterBytes: number): Fault =>
  async (request, getReply) => ({
    ...(await getReply(request)),
    interruption: { afterBytes, resumption: null },
  });

/** Sends the first half of the body as if it were complete. */
export const truncateBody: Fault = async (request, getReply) => {
  const { body = '', ...reply } = await getReply(request);
  return { ...reply, body: body.slice(0, body.length / 2) };
};

export const ignoreRange: Fault = (request, getReply) =>
  getReply({ ...request, headers: { ...request.headers, range: undefined } });

function matchesFilter(request: ServerRequest, filter: RequestFilter) {
  const { method = request.method, path = request.path } = filter;
  return method === request.method && path === request.path;
}

function createMemoryTree() {
  const files = new Map<string, { content: Uint8Array; modifiedAtMs: number }>();
  let clockMs = Date.UTC(2026, 0, 1);
  const getPathsWithin = (directoryPath: string) =>
    [...files.keys()].filter((path) => isPathWithin(path, directoryPath));

  function findEntry(path: string): ServedEntry | undefined {
    const file = files.get(path);
    if (file)
      return {
        path,
        isDirectory: false,
        size: file.content.length,
        modifiedAtMs: file.modifiedAtMs,
      };
    const isDirectory = path === '' || getPathsWithin(path).length > 0;
    return isDirectory ? { path, isDirectory, size: 0, modifiedAtMs: 0 } : undefined;
  }

  function getMemberPath(directoryPath: string, path: string): string {
    return getParentPath(path) === directoryPath
      ? path
      : getMemberPath(directoryPath, getParentPath(path));
  }

  const tree: ServedTree = {
    findEntry,
    listDirectory(directoryPath) {
      const memberPaths = getPathsWithin(directoryPath).map((path) =>
        getMemberPath(directoryPath, path),
      );
      return [...new Set(memberPaths)].flatMap((path) => findEntry(path) ?? []);
    },
    readRange: async (path, start, end) =>
      files.get(path)?.content.subarray(start, end) ?? new Uint8Array(),
  };

  return {
    tree,
    /** Each write gets a later modification time. */
    writeFile(path: string, content: Uint8Array | string) {
      clockMs += 1000;
      files.set(path, { content: Buffer.from(content), modifiedAtMs: clockMs });
    },
    deletePath: (path: string) =>
      getPathsWithin(path).forEach((filePath) => files.delete(filePath)),
    movePath(sourcePath: string, targetPath: string) {
      for (const [path, file] of [...files].filter(([path]) => isPathWithin(path, sourcePath))) {
        files.delete(path);
        files.set(targetPath + path.slice(sourcePath.length), file);
      }
    },
  };
}

/**
 * Serves `files` from memory on loopback until the test ends. It is a real server, so that a test
 * also covers the `WebDavClient`, the certificate pin, streams and downloads.
 */
export async function startFakeWebDavServer(
  files: FileTree = {},
  { scheme = 'https' }: { scheme?: 'http' | 'https' } = {},
) {
  const { tree, ...treeControls } = createMemoryTree();
  for (const [path, content] of Object.entries(files)) treeControls.writeFile(path, content);
  /** Changing a field takes effect with the next request. */
  const account = { realm: 'Test NAS', username: 'ana', password: 'pässword-7Kq' };
  const requests: ServerRequest[] = [];
  const faults = new Set<RequestFilter & { fault: Fault }>();
  const firstCertificate = await createSelfSignedCertificate();
  let certificate = firstCertificate;

  const getReply = async (request: ServerRequest) =>
    buildChallenge(account, request) ?? buildWebDavReply(tree, request);
  const { setCertificate, close, ...server } = await startControllableServer({
    certificate: scheme === 'https' ? certificate : null,
    async buildReply(request) {
      requests.push(request);
      const match = [...faults].find((filter) => matchesFilter(request, filter));
      return match ? match.fault(request, getReply) : getReply(request);
    },
  });
  onTestFinished(close);

  /** Applies `fault` to matching requests until the returned function is called. */
  function addFault(filter: RequestFilter, fault: Fault) {
    const entry = { ...filter, fault };
    faults.add(entry);
    return () => void faults.delete(entry);
  }

  return {
    ...server,
    ...treeControls,
    account,
    requests,
    addFault,
    getFingerprint: () => getFingerprint(certificate),
    countCredentialRequests: () => requests.filter(({ headers }) => headers.authorization).length,
    waitForRequest: (filter: RequestFilter) =>
      vi.waitUntil(() => requests.some((request) => matchesFilter(request, filter)), {
        timeout: 30_000,
      }),
    async replaceCertificate(replacement?: ServerCertificate) {
      certificate = replacement ?? (await createSelfSignedCertificate());
      setCertificate(certificate);
    },
    restoreCertificate() {
      certificate = firstCertificate;
      setCertificate(certificate);
    },
    allowAnonymousAccess: () => addFault({}, (request) => buildWebDavReply(tree, request)),
    /** Stalls matching replies after `afterBytes` of their body, until the returned function is called. */
    stallReplies(filter: RequestFilter, afterBytes = 0) {
      let resumeReplies: () => void;
      const resumption = new Promise<void>((resolve) => (resumeReplies = resolve));
      const removeFault = addFault(filter, async (request) => ({
        ...(await getReply(request)),
        interruption: { afterBytes, resumption },
      }));
      return () => {
        removeFault();
        resumeReplies();
      };
    },
  };
}
