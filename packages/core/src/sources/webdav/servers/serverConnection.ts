import type { CoreContext } from '../../../context';
import {
  getErrorCode,
  LinnetError,
  throwIfAborted,
  waitForDelay,
  type ErrorCode,
} from '../../../errors';
import { assertPremium } from '../../../premium';
import { assertOnline } from './assertOnline';
import { verifyIdentity } from './probeServer';
import { selectEndpoint } from './selectEndpoint';
import { isCleartextUrl } from './serverAddress';
import { createServerAuthorization } from './serverAuthorization';
import type { StatusTracker } from './statusTracker';
import {
  FAILURE_STATUSES,
  SERVER_STATUS_ERRORS,
  type ServerEndpoint,
  type WebDavServer,
} from './WebDavServer';

/** After a failed request, the server counts as unreachable unless a probe passes within this time. */
const DIAGNOSIS_TIMEOUT_MS = 1000;

/** Chooses one server's endpoint, signs in there, and keeps the status current. */
export interface ServerConnection {
  getServer: () => WebDavServer;
  /** Resolves once the media proxy holds credentials that the server has accepted. */
  ensureAuthorized: () => Promise<void>;
  /** Probes every endpoint without credentials. The outcome is the status, so it never rejects. */
  checkStatus: () => Promise<void>;
  /** Updates the status after a request failed, and resolves with the error to report for it. */
  diagnoseFailure: (error: unknown) => Promise<unknown>;
  handleNetworkChange: () => Promise<void>;
  /** Stops the server's probes and transfers, because its settings are changing. */
  disconnectServer: () => Promise<void>;
}

/** `restartRequests` is called when the running requests can be waiting on dead connections. */
export function createServerConnection(
  context: CoreContext,
  getServer: () => WebDavServer,
  statusTracker: StatusTracker,
  restartRequests: () => void,
): ServerConnection {
  const { log, services } = context;
  const authorization = createServerAuthorization(services, getServer, verifyEndpointInUse);
  let probeController = new AbortController();
  let latestProbe: Promise<void> | null = null;
  let isEndpointVerified = false;

  function assertUsable(): void {
    assertPremium(context);
    assertOnline(context);
    if (getServer().status === 'auth_failed')
      throw new LinnetError('auth_failed', 'the server has rejected its password');
  }

  /** Discards what began under earlier conditions, so that its late failure sets no status. */
  function resetConnection(): void {
    isEndpointVerified = false;
    latestProbe = null;
    probeController.abort();
    probeController = new AbortController();
    authorization.invalidateSignIn();
    restartRequests();
  }

  async function verifyEndpoint(endpoint: ServerEndpoint, signal: AbortSignal): Promise<void> {
    await verifyIdentity(services.mediaProxy, endpoint, signal, async () => {
      if (endpoint.baseUrl !== getServer().baseUrl) return;
      isEndpointVerified = false;
      await authorization.revokeCredentials();
    });
  }

  async function recordFailure(code: ErrorCode, endpoint?: ServerEndpoint): Promise<void> {
    if (code === 'server_busy') await statusTracker.recordRefusal();
    const status = FAILURE_STATUSES[code];
    if (status === undefined) return;
    isEndpointVerified = false;
    // A failed probe must not abort a stream that is still receiving bytes.
    if (status === 'unreachable') return statusTracker.saveStatus(status);
    await Promise.all([
      statusTracker.saveStatus(status, endpoint),
      authorization.revokeCredentials(),
    ]);
  }

  /** Rejects with the reason when no endpoint is usable. */
  async function probeEndpoints(): Promise<void> {
    assertUsable();
    const { signal } = probeController;
    const { endpoint, error } = await selectEndpoint(getServer().endpoints, (candidate) =>
      verifyEndpoint(candidate, signal),
    );
    throwIfAborted(signal);
    if (error !== null) {
      await recordFailure(getErrorCode(error), endpoint);
      throw convertToStatusError(error);
    }
    const isSwitch = endpoint.baseUrl !== getServer().baseUrl;
    if (isSwitch || getServer().status !== 'ok') resetConnection();
    isEndpointVerified = true;
    await Promise.all([
      isSwitch ? authorization.revokeCredentials() : null,
      statusTracker.saveStatus('ok', endpoint),
    ]);
  }

  function startProbe(): Promise<void> {
    const probe = probeEndpoints().finally(() => {
      if (latestProbe === probe) latestProbe = null;
    });
    latestProbe = probe;
    return probe;
  }

  async function checkStatus(): Promise<void> {
    await Promise.allSettled([startProbe()]);
  }

  /** A single trusted https endpoint needs no probe, because each connection checks its certificate. */
  async function verifyEndpointInUse(): Promise<void> {
    const { baseUrl, endpoints, isVerified, realm, status } = getServer();
    const isIdentifiedByRealm = isCleartextUrl(baseUrl) && realm !== null;
    const needsProbe =
      status !== 'ok' || endpoints.length > 1 || !isVerified || isIdentifiedByRealm;
    if (needsProbe && !isEndpointVerified) await (latestProbe ?? startProbe());
  }

  /** A request that a revocation aborted fails as `proxy_unavailable`. The status has the cause. */
  function convertToStatusError(cause: unknown): unknown {
    if (!(cause instanceof LinnetError)) return cause;
    const isServerFailure = cause.code in FAILURE_STATUSES;
    if (!isServerFailure && cause.code !== 'proxy_unavailable') return cause;
    const code =
      SERVER_STATUS_ERRORS[getServer().status] ??
      (isServerFailure ? 'connection_lost' : cause.code);
    if (code === cause.code) return cause;
    return new LinnetError(code, `status is ${getServer().status}`, { ...cause.details, cause });
  }

  /** One dropped connection does not mean that the server is down, and another endpoint may work. */
  async function confirmOutage(): Promise<void> {
    const timerController = new AbortController();
    const hasTimedOut = await Promise.race([
      checkStatus().then(() => false),
      waitForDelay(DIAGNOSIS_TIMEOUT_MS, timerController.signal).then(() => true),
    ]);
    timerController.abort();
    if (hasTimedOut) await recordFailure('server_unreachable');
  }

  async function diagnoseFailure(error: unknown): Promise<unknown> {
    const code = getErrorCode(error);
    const { endpoints, name, status } = getServer();
    const failureStatus = FAILURE_STATUSES[code];
    if (code !== 'offline') log.recordEvent(`A request to ${name} failed`, error);
    const needsProbe =
      failureStatus === 'unreachable' || (failureStatus === 'cert_changed' && endpoints.length > 1);
    if (!needsProbe) await recordFailure(code);
    else if (status === 'ok') await confirmOutage();
    return convertToStatusError(error);
  }

  async function ensureAuthorized(): Promise<void> {
    assertUsable();
    try {
      // During an outage, another device can have taken over the address.
      await verifyEndpointInUse();
      await authorization.ensureAuthorized();
    } catch (error) {
      if (getErrorCode(error) !== 'cancelled') throw error;
      await ensureAuthorized();
    }
  }

  async function disconnectServer(): Promise<void> {
    resetConnection();
    await authorization.revokeCredentials();
  }

  async function handleNetworkChange(): Promise<void> {
    const shouldRevoke = authorization.isRegistered() && isCleartextUrl(getServer().baseUrl);
    if (!shouldRevoke) {
      resetConnection();
      return checkStatus();
    }
    // Queued streams keep their proxy sources, so the credentials return once the realm matches.
    await disconnectServer();
    await checkStatus();
    if (getServer().status === 'ok') await ensureAuthorized();
  }

  return {
    getServer,
    ensureAuthorized,
    checkStatus,
    diagnoseFailure,
    handleNetworkChange,
    disconnectServer,
  };
}
