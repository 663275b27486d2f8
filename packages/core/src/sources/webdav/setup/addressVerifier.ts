import type { CoreContext } from '../../../context';
import { getErrorCode, throwIfAborted, type ErrorCode } from '../../../errors';
import { assertPremium } from '../../../premium';
import { selectSampleFiles } from '../../sourceRepository';
import { verifyIdentity } from '../servers/probeServer';
import { selectEndpoint } from '../servers/selectEndpoint';
import { isSameOrigin } from '../servers/serverAddress';
import type { ServerConnection } from '../servers/serverConnection';
import type { ServerStore } from '../servers/serverStore';
import type { ServerEndpoint, WebDavServer } from '../servers/WebDavServer';
import { testConnection, type ConnectionPrompts, type ConnectionTest } from './connectionTest';
import type { ServerSettings } from './serverDraft';

const EXPECTED_FILE_COUNT = 5;

export interface SetupOptions {
  prompts: ConnectionPrompts;
  /** Aborting it during the connection test discards the draft. */
  signal?: AbortSignal;
  /** Called when the test of an address ends. `errorCode` is null when it passed. */
  onAddressTested?: (baseUrl: string, errorCode: ErrorCode | null) => void;
}

export interface SetupRequest extends SetupOptions {
  settings: ServerSettings;
  /** The server that is being edited. */
  savedServer: WebDavServer | null;
}

export interface AddressVerifier {
  verifyAddress: (baseUrl: string, request: SetupRequest) => Promise<ServerEndpoint>;
  /**
   * Tests the new addresses in order, or else one saved address, because no network need reach all
   * of them. Stops at the first failure, so a wrong password is sent once.
   */
  verifyAddresses: (request: SetupRequest) => Promise<Map<string, ServerEndpoint>>;
}

/** If two addresses led to different files, a scan at either would mark the other's as missing. */
export function requireSameFiles(prompts: ConnectionPrompts): ConnectionPrompts {
  return { ...prompts, confirmMissingFiles: undefined };
}

export function createAddressVerifier(
  context: CoreContext,
  serverStore: ServerStore,
  getConnection: (serverId: string) => ServerConnection,
): AddressVerifier {
  const { database, log, services } = context;

  /** The user's trust holds even if the sign-in that follows fails or is cancelled. */
  async function savePin(
    serverId: string,
    baseUrl: string,
    pinnedFingerprint: string | null,
  ): Promise<void> {
    const server = serverStore.getServer(serverId);
    const getPin = (endpoint: ServerEndpoint): string | null =>
      isSameOrigin(endpoint.baseUrl, baseUrl) ? pinnedFingerprint : endpoint.pinnedFingerprint;
    if (!server.endpoints.some((endpoint) => isSameOrigin(endpoint.baseUrl, baseUrl))) return;
    await Promise.all([
      getConnection(serverId).disconnectServer(),
      serverStore.updateServer(serverId, {
        pinnedFingerprint: getPin(server),
        endpoints: server.endpoints.map((endpoint) => ({
          ...endpoint,
          pinnedFingerprint: getPin(endpoint),
        })),
      }),
    ]);
  }

  async function buildTest(baseUrl: string, request: SetupRequest): Promise<ConnectionTest> {
    const { settings, savedServer, prompts, signal = new AbortController().signal } = request;
    const savedEndpoints = savedServer?.endpoints ?? [];
    const isNewAddress = !savedEndpoints.some((endpoint) => endpoint.baseUrl === baseUrl);
    const savedPassword =
      savedServer && settings.password === null
        ? await services.secretStore.getSecret(savedServer.passwordRef)
        : null;
    return {
      baseUrl,
      username: settings.username,
      password: settings.password ?? savedPassword ?? '',
      isSavedPassword: savedPassword !== null,
      savedEndpoints,
      expectedFiles:
        savedServer && isNewAddress
          ? await selectSampleFiles(database, savedServer.id, EXPECTED_FILE_COUNT)
          : [],
      prompts: settings.baseUrls.length > 1 ? requireSameFiles(prompts) : prompts,
      signal,
      async onCertificateTrusted(pinnedFingerprint) {
        if (savedServer) await savePin(savedServer.id, baseUrl, pinnedFingerprint);
      },
    };
  }

  async function verifyAddress(baseUrl: string, request: SetupRequest): Promise<ServerEndpoint> {
    const { settings, savedServer, onAddressTested } = request;
    assertPremium(context);
    try {
      const endpoint = await testConnection(context, await buildTest(baseUrl, request));
      onAddressTested?.(baseUrl, null);
      return endpoint;
    } catch (error) {
      const code = getErrorCode(error);
      log.recordEvent(`The connection test of ${baseUrl} failed`, error);
      onAddressTested?.(baseUrl, code);
      const usesSavedSettings =
        settings.password === null &&
        settings.username === savedServer?.username &&
        savedServer.endpoints.some((endpoint) => endpoint.baseUrl === baseUrl);
      if (usesSavedSettings && code === 'auth_failed')
        await getConnection(savedServer.id).diagnoseFailure(error);
      throw error;
    }
  }

  async function selectUrlsToTest({
    settings,
    savedServer,
    signal,
  }: SetupRequest): Promise<string[]> {
    const keptEndpoints = settings.baseUrls.flatMap(
      (baseUrl) => savedServer?.endpoints.find((endpoint) => endpoint.baseUrl === baseUrl) ?? [],
    );
    const newUrls = settings.baseUrls.filter(
      (baseUrl) => !keptEndpoints.some((endpoint) => endpoint.baseUrl === baseUrl),
    );
    if (newUrls.length > 0) return newUrls;
    if (keptEndpoints.length === 1) return settings.baseUrls;
    const { endpoint } = await selectEndpoint(keptEndpoints, (candidate) =>
      verifyIdentity(services.mediaProxy, candidate, signal ?? new AbortController().signal).catch(
        (error: unknown) => {
          // An address from a backup needs the test as soon as it answers.
          if (candidate.isVerified || getErrorCode(error) !== 'certificate_untrusted') throw error;
        },
      ),
    );
    return [endpoint.baseUrl];
  }

  async function verifyAddresses(request: SetupRequest): Promise<Map<string, ServerEndpoint>> {
    assertPremium(context);
    const endpointsByUrl = new Map<string, ServerEndpoint>();
    for (const baseUrl of await selectUrlsToTest(request))
      endpointsByUrl.set(baseUrl, await verifyAddress(baseUrl, request));
    throwIfAborted(request.signal);
    return endpointsByUrl;
  }

  return { verifyAddress, verifyAddresses };
}
