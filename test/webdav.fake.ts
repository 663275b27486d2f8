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
  type ServerReply,
  type ServerRequest,
} from '../dev/webdav/webDavResponses';
import type { FileTree } from './harness/testDirectory';
import { createMemoryTree } from './memoryTree.fake';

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

/** Applies `fault` to the first `requestCount` requests only. */
export function limitFault(requestCount: number, fault: Fault): Fault {
  let remainingCount = requestCount;
  return (request, getReply) =>
    remainingCount-- > 0 ? fault(request, getReply) : getReply(request);
}

export const neverReply: Fault = () => new Promise(() => undefined);

export const ignoreRange: Fault = (request, getReply) =>
  getReply({ ...request, headers: { ...request.headers, range: undefined } });

function matchesFilter(request: ServerRequest, filter: RequestFilter) {
  const { method = request.method, path = request.path } = filter;
  return method === request.method && path === request.path;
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
  const account = {
    realm: 'Test NAS',
    username: 'ana',
    password: 'pässword-7Kq',
    usesDigest: false,
  };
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
