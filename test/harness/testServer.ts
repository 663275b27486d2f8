import { SOURCE_ROOT, type ServerDraft } from '@linnet/core/sources';
import { onTestFinished, vi } from 'vitest';
import { buildFlacFile } from '../builders/buildFlacFile';
import { startFakeWebDavServer } from '../webdav.fake';
import { createTestCore, type TestCoreOptions } from './testCore';
import type { FileTree } from './testDirectory';

export interface TestServerOptions extends TestCoreOptions {
  scheme?: 'http' | 'https';
}

export function createLocation(path: string) {
  return { path, documentId: null };
}

/** Returns "1.flac", "2.flac" and so on, each with its number as its title. */
export function buildNumberedFiles(fileCount: number): FileTree {
  const titles = Array.from({ length: fileCount }, (_, index) => `${index + 1}`);
  return Object.fromEntries(titles.map((title) => [`${title}.flac`, buildFlacFile({ title })]));
}

/** Returns setup options whose prompts are mock functions that give `answer`. */
export function createMockPrompts(answer: boolean) {
  return {
    prompts: {
      confirmCertificate: vi.fn(async () => answer),
      confirmCleartextPassword: vi.fn(async () => answer),
      confirmSavedPassword: vi.fn(async () => answer),
      confirmMissingFiles: vi.fn(async () => answer),
    },
  };
}

/** A premium core, and a fake server with `files` that has not been added yet. */
export async function createTestServer(
  files: FileTree = {},
  { scheme, ...options }: TestServerOptions = {},
) {
  const server = await startFakeWebDavServer(files, { scheme });
  const testCore = await createTestCore({ isPremium: true, ...options });
  // In the foreground, an unreachable server would be probed again after the test.
  onTestFinished(() => testCore.fakes.appLifecycle.setForeground(false));
  const { username, password } = server.account;
  const draft: ServerDraft = { name: 'Test NAS', url: server.url, username, password };
  return { ...testCore, server, draft };
}

/** Like `createTestServer`, with the server added and trusted, and the status checks started. */
export async function createConnectedServer(files?: FileTree, options?: TestServerOptions) {
  const testServer = await createTestServer(files, options);
  const { servers } = testServer.core;
  const { id: serverId } = await servers.addServer(testServer.draft, createMockPrompts(true));
  await servers.startStatusChecks();
  testServer.server.requests.length = 0;
  return {
    ...testServer,
    serverId,
    getServerStatus: () => servers.store.getState().servers[0].status,
  };
}

/** Like `createConnectedServer`, with the whole server added to the library. */
export async function createRemoteLibrary(files: FileTree, options?: TestServerOptions) {
  const connectedServer = await createConnectedServer(files, options);
  const { roots } = connectedServer.core;
  const scanResult = await roots.addServerDirectory(connectedServer.serverId, SOURCE_ROOT);
  const rootId = roots.store.getState().roots[0].id;
  connectedServer.server.requests.length = 0;
  return { ...connectedServer, scanResult, rootId, rescanRoot: () => roots.rescanRoot(rootId) };
}

/** Like `createConnectedServer`. `server` is the preferred address, and `awayServer` has the same files. */
export async function createServerWithTwoAddresses(files: FileTree, options?: TestServerOptions) {
  const connectedServer = await createConnectedServer(files, options);
  const { core, server, serverId } = connectedServer;
  const awayServer = await startFakeWebDavServer(files);
  const draft = { ...connectedServer.draft, fallbackUrls: [awayServer.url] };
  await core.servers.editServer(serverId, draft, createMockPrompts(true));
  await core.servers.checkStatus(serverId);
  server.requests.length = 0;
  awayServer.requests.length = 0;
  const getAddressInUse = () => core.servers.store.getState().servers[0].baseUrl;
  return { ...connectedServer, draft, awayServer, getAddressInUse };
}
