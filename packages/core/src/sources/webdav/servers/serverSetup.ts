import { v4 as createUuid } from 'uuid';
import type { CoreContext } from '../../../context';
import { LinnetError, throwIfAborted } from '../../../errors';
import { assertPremium } from '../../../premium';
import { getDisplayHost } from '../../../text';
import { testConnection, type ConnectionPrompts } from './connectionTest';
import { parseServerAddress } from './serverAddress';
import type { ServerConnection } from './serverConnection';
import {
  extractUrlCredentials,
  MAX_SERVER_NAME_LENGTH,
  validateServerDraft,
  type ServerDraft,
} from './serverDraft';
import type { ServerStore } from './serverStore';
import type { WebDavServer } from './WebDavServer';

interface SetupOptions {
  prompts: ConnectionPrompts;
  /** Aborting it during the connection test discards the draft. */
  signal?: AbortSignal;
}

/** Each function tests the connection first, and saves nothing when that test rejects. */
export interface ServerSetup {
  addServer: (draft: ServerDraft, options: SetupOptions) => Promise<WebDavServer>;
  /** Keeps the server's tracks. A change of only the name needs no connection. */
  editServer: (
    serverId: string,
    draft: ServerDraft,
    options: SetupOptions,
  ) => Promise<WebDavServer>;
  /** Tests the saved settings, which asks the user about a changed certificate. */
  reconnectServer: (serverId: string, options: SetupOptions) => Promise<WebDavServer>;
}

type ServerSettings = Pick<WebDavServer, 'name' | 'baseUrl' | 'username'> &
  Pick<ServerDraft, 'password'>;
type VerifiedFields = Omit<WebDavServer, 'id' | 'passwordRef'>;

function parseDraft(typedDraft: ServerDraft): ServerSettings {
  const draft = extractUrlCredentials(typedDraft);
  const baseUrl = parseServerAddress(draft.url)?.baseUrl ?? '';
  const errors = validateServerDraft(draft);
  const errorCode = errors.url ?? errors.username;
  // The message omits the values, because an invalid URL can contain a password.
  if (errorCode) throw new LinnetError(errorCode, 'draft.url or draft.username is invalid');
  return {
    name: draft.name.trim().slice(0, MAX_SERVER_NAME_LENGTH) || getDisplayHost(baseUrl),
    baseUrl,
    username: draft.username.trim(),
    password: draft.password,
  };
}

export function createServerSetup(
  context: CoreContext,
  serverStore: ServerStore,
  getConnection: (serverId: string) => ServerConnection,
): ServerSetup {
  const { secretStore } = context.services;

  /** Android's keychain rejects an empty secret. */
  function savePassword(passwordRef: string, password: string): Promise<void> {
    return password === ''
      ? secretStore.deleteSecret(passwordRef)
      : secretStore.setSecret(passwordRef, password);
  }

  function assertUnique(
    { baseUrl, username }: Pick<WebDavServer, 'baseUrl' | 'username'>,
    ownId?: string,
  ): void {
    const duplicate = serverStore.store
      .getState()
      .servers.find(
        (server) =>
          server.id !== ownId && server.baseUrl === baseUrl && server.username === username,
      );
    if (duplicate)
      throw new LinnetError(
        'server_already_added',
        `server ${duplicate.id} has baseUrl ${baseUrl}`,
      );
  }

  async function verifySettings(
    settings: ServerSettings,
    savedServer: WebDavServer | null,
    { prompts, signal }: SetupOptions,
  ): Promise<VerifiedFields> {
    assertPremium(context);
    assertUnique(settings, savedServer?.id);
    const { name, baseUrl, username } = settings;
    const password =
      settings.password ??
      (savedServer && (await secretStore.getSecret(savedServer.passwordRef))) ??
      '';
    const connection = await testConnection(context, {
      baseUrl,
      username,
      password,
      savedServer,
      prompts,
      signal,
    });
    throwIfAborted(signal);
    // A redirect can lead to the address of another saved server.
    assertUnique({ ...connection, username }, savedServer?.id);
    return { ...connection, name, username, status: 'ok', lastCheckedAt: new Date().toISOString() };
  }

  async function applySettings(
    savedServer: WebDavServer,
    settings: ServerSettings,
    options: SetupOptions,
  ): Promise<WebDavServer> {
    const fields = await verifySettings(settings, savedServer, options);
    // A new password gets a new key, so that no request combines it with the old address.
    const passwordRef = settings.password === null ? savedServer.passwordRef : createUuid();
    if (settings.password !== null) await savePassword(passwordRef, settings.password);
    await Promise.all([
      getConnection(savedServer.id).revokeCredentials(),
      serverStore.updateServer(savedServer.id, { ...fields, passwordRef }),
    ]);
    if (passwordRef !== savedServer.passwordRef)
      await secretStore.deleteSecret(savedServer.passwordRef);
    return serverStore.getServer(savedServer.id);
  }

  return {
    async addServer(draft, options) {
      const settings = parseDraft(draft);
      const fields = await verifySettings(settings, null, options);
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

    async editServer(serverId, draft, options) {
      const settings = parseDraft(draft);
      const savedServer = serverStore.getServer(serverId);
      const isUsernameRemoved = settings.username === '' && savedServer.username !== '';
      if (isUsernameRemoved) settings.password ??= '';
      const isRename =
        settings.name !== savedServer.name &&
        settings.baseUrl === savedServer.baseUrl &&
        settings.username === savedServer.username &&
        settings.password === null;
      if (!isRename) return applySettings(savedServer, settings, options);
      await serverStore.updateServer(serverId, { name: settings.name });
      return serverStore.getServer(serverId);
    },

    async reconnectServer(serverId, options) {
      const savedServer = serverStore.getServer(serverId);
      return applySettings(savedServer, { ...savedServer, password: null }, options);
    },
  };
}
