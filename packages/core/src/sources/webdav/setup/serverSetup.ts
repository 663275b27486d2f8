import { v4 as createUuid } from 'uuid';
import type { CoreContext } from '../../../context';
import { LinnetError } from '../../../errors';
import type { ServerConnection } from '../servers/serverConnection';
import type { ServerStore } from '../servers/serverStore';
import type { ServerEndpoint, WebDavServer } from '../servers/WebDavServer';
import {
  createAddressVerifier,
  requireSameFiles,
  type SetupOptions,
  type SetupRequest,
} from './addressVerifier';
import { parseServerDraft, type ServerDraft, type ServerSettings } from './serverDraft';

/** Each function tests the connection first. When that test rejects, only a trusted pin is saved. */
export interface ServerSetup {
  addServer: (draft: ServerDraft, options: SetupOptions) => Promise<WebDavServer>;
  /** Keeps the server's tracks. Renaming, and removing or reordering addresses, need no connection. */
  editServer: (
    serverId: string,
    draft: ServerDraft,
    options: SetupOptions,
  ) => Promise<WebDavServer>;
  /** Tests the saved settings, which asks the user about a changed certificate. */
  reconnectServer: (serverId: string, options: SetupOptions) => Promise<WebDavServer>;
  /** Tests `draft.url` alone, for a new server or the one that is being edited. */
  testAddress: (
    serverId: string | null,
    draft: ServerDraft,
    options: SetupOptions,
  ) => Promise<void>;
}

type VerifiedFields = Omit<WebDavServer, 'id' | 'passwordRef'>;

/** Returns the draft that leaves `server` as it is. */
export function createServerDraft({ name, endpoints, username }: WebDavServer): ServerDraft {
  const [url = '', ...fallbackUrls] = endpoints.map(({ baseUrl }) => baseUrl);
  return { name, url, fallbackUrls, username, password: null };
}

/** A redirect can lead two addresses to one directory, which is then listed once. */
function listEndpoints(
  { settings, savedServer }: SetupRequest,
  verifiedEndpoints?: ReadonlyMap<string, ServerEndpoint>,
): ServerEndpoint[] {
  const endpoints = settings.baseUrls.flatMap(
    (url) =>
      verifiedEndpoints?.get(url) ??
      savedServer?.endpoints.find(({ baseUrl }) => baseUrl === url) ??
      [],
  );
  return [...new Map(endpoints.map((endpoint) => [endpoint.baseUrl, endpoint])).values()];
}

/** Saving without a change is how the user repeats the test. */
function needsConnectionTest(settings: ServerSettings, savedServer: WebDavServer): boolean {
  const savedUrls = savedServer.endpoints.map(({ baseUrl }) => baseUrl);
  const isUnchanged =
    settings.name === savedServer.name && settings.baseUrls.join() === savedUrls.join();
  const hasNewLogin = settings.password !== null || settings.username !== savedServer.username;
  return isUnchanged || hasNewLogin || settings.baseUrls.some((url) => !savedUrls.includes(url));
}

export function createServerSetup(
  context: CoreContext,
  serverStore: ServerStore,
  getConnection: (serverId: string) => ServerConnection,
): ServerSetup {
  const { secretStore } = context.services;
  const verifier = createAddressVerifier(context, serverStore, getConnection);

  /** Android's keychain rejects an empty secret. */
  function savePassword(passwordRef: string, password: string): Promise<void> {
    return password === ''
      ? secretStore.deleteSecret(passwordRef)
      : secretStore.setSecret(passwordRef, password);
  }

  function assertUnique(
    baseUrls: readonly string[],
    { settings, savedServer }: SetupRequest,
  ): void {
    const duplicate = serverStore
      .listServersAt(baseUrls, settings.username)
      .find(({ id }) => id !== savedServer?.id);
    if (duplicate)
      throw new LinnetError('server_already_added', `server ${duplicate.id} has one of baseUrls`);
  }

  async function verifySettings(request: SetupRequest): Promise<VerifiedFields> {
    const { name, baseUrls, username } = request.settings;
    assertUnique(baseUrls, request);
    const verifiedEndpoints = await verifier.verifyAddresses(request);
    const [endpointInUse] = verifiedEndpoints.values();
    if (!endpointInUse) throw new LinnetError('server_url_invalid', 'baseUrls is empty');
    const endpoints = listEndpoints(request, verifiedEndpoints);
    // A redirect can lead to the address of another saved server.
    assertUnique(
      endpoints.map(({ baseUrl }) => baseUrl),
      request,
    );
    const lastCheckedAt = new Date().toISOString();
    return { ...endpointInUse, endpoints, name, username, status: 'ok', lastCheckedAt };
  }

  async function saveUntestedEdit(savedServer: WebDavServer, request: SetupRequest): Promise<void> {
    const endpoints = listEndpoints(request);
    const keepsEndpoint = endpoints.some(({ baseUrl }) => baseUrl === savedServer.baseUrl);
    const changes = {
      ...(keepsEndpoint ? {} : endpoints[0]),
      endpoints,
      name: request.settings.name,
    };
    await Promise.all([
      keepsEndpoint ? null : getConnection(savedServer.id).disconnectServer(),
      serverStore.updateServer(savedServer.id, changes),
    ]);
  }

  async function saveTestedEdit(savedServer: WebDavServer, request: SetupRequest): Promise<void> {
    const { password } = request.settings;
    const fields = await verifySettings(request);
    // A new password gets a new key, so that no request combines it with the old address.
    const passwordRef = password === null ? savedServer.passwordRef : createUuid();
    if (password !== null) await savePassword(passwordRef, password);
    await Promise.all([
      getConnection(savedServer.id).disconnectServer(),
      serverStore.updateServer(savedServer.id, { ...fields, passwordRef }),
    ]);
    if (password !== null) await secretStore.deleteSecret(savedServer.passwordRef);
  }

  const editServer: ServerSetup['editServer'] = async (serverId, draft, options) => {
    const savedServer = serverStore.getServer(serverId);
    const settings = parseServerDraft(draft, savedServer);
    const saveEdit = needsConnectionTest(settings, savedServer) ? saveTestedEdit : saveUntestedEdit;
    await saveEdit(savedServer, { ...options, settings, savedServer });
    // The address that was tested need not be the preferred one.
    if (savedServer.endpoints.length > 1 || settings.baseUrls.length > 1)
      void getConnection(serverId).checkStatus();
    return serverStore.getServer(serverId);
  };

  return {
    editServer,

    async addServer(draft, options) {
      const settings = parseServerDraft(draft, null);
      const fields = await verifySettings({ ...options, settings, savedServer: null });
      const server = { ...fields, id: createUuid(), passwordRef: createUuid() };
      await savePassword(server.passwordRef, settings.password ?? '');
      try {
        await serverStore.addServer(server);
      } catch (error) {
        await secretStore.deleteSecret(server.passwordRef);
        throw error;
      }
      return server;
    },

    reconnectServer: async (serverId, options) =>
      editServer(serverId, createServerDraft(serverStore.getServer(serverId)), options),

    async testAddress(serverId, draft, options) {
      const savedServer = serverId === null ? null : serverStore.getServer(serverId);
      const settings = parseServerDraft({ ...draft, fallbackUrls: [] }, savedServer);
      await verifier.verifyAddress(settings.baseUrls[0] ?? '', {
        ...options,
        prompts: requireSameFiles(options.prompts),
        settings,
        savedServer,
      });
    },
  };
}
