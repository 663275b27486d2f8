import type { CoreContext } from '../../../context';
import { getErrorCode, LinnetError, throwIfAborted, type ErrorCode } from '../../../errors';
import type { MediaProxy, ProxyServer } from '../../../platform';
import { getDisplayHost } from '../../../text';
import { selectDirectoryMembers } from '../protocol/directoryMembers';
import { createWebDavClient } from '../protocol/webDavClient';
import { assertOnline } from './assertOnline';
import { retryAfterLocalNetworkPrompt } from './localNetworkPrompt';
import {
  createUnsavedServerSender,
  probeServer,
  selectCredentials,
  type ProbeResult,
} from './probeServer';
import { isCleartextUrl, isSameOrigin, parseServerAddress } from './serverAddress';
import type { WebDavServer } from './WebDavServer';

export const CONNECTION_STEPS = ['connection', 'security', 'signIn', 'listing'] as const;
export type ConnectionStep = (typeof CONNECTION_STEPS)[number];

const FAILED_STEPS: Partial<Record<ErrorCode, ConnectionStep>> = {
  offline: 'connection',
  server_unreachable: 'connection',
  too_many_redirects: 'connection',
  certificate_untrusted: 'security',
  certificate_changed: 'security',
  cleartext_declined: 'security',
  redirect_refused: 'security',
  auth_failed: 'signIn',
  auth_unsupported: 'signIn',
  access_denied: 'listing',
  listing_invalid: 'listing',
  listing_too_large: 'listing',
  server_busy: 'listing',
  server_error: 'listing',
  server_path_not_found: 'listing',
};

export interface CertificateQuestion {
  host: string;
  fingerprint: string;
  /** Set when the host had another certificate before. Its pin is null if the system trusted it. */
  previousTrust: Pick<WebDavServer, 'pinnedFingerprint'> | null;
}

/** Questions for the user. Only an action that the user started is given these. */
export interface ConnectionPrompts {
  confirmCertificate: (question: CertificateQuestion) => Promise<boolean>;
  confirmCleartextPassword: (host: string) => Promise<boolean>;
}

interface ConnectionTest {
  baseUrl: string;
  username: string;
  password: string;
  /** The server that is being edited. What the user confirmed for its origin still holds. */
  savedServer: WebDavServer | null;
  prompts: ConnectionPrompts;
  /** Once it is aborted, the test asks no further question and sends no credentials. */
  signal: AbortSignal | undefined;
}

type VerifiedConnection = Pick<WebDavServer, 'baseUrl' | 'pinnedFingerprint' | 'realm'>;

/** Returns the step at which a connection test fails with `code`; null for a failure outside it. */
export function getFailedStep(code: ErrorCode): ConnectionStep | null {
  return FAILED_STEPS[code] ?? null;
}

/** Returns the fingerprint of a certificate failure, and rethrows any other `error`. */
function getPresentedFingerprint(error: unknown): string {
  if (error instanceof LinnetError && error.details.fingerprint) return error.details.fingerprint;
  throw error;
}

/** Finds the pin under which the server is trusted, and sends no credentials. */
async function establishTrust(
  mediaProxy: MediaProxy,
  { baseUrl, savedServer, prompts, signal }: ConnectionTest,
): Promise<ProbeResult & Pick<WebDavServer, 'pinnedFingerprint'>> {
  const probeWithPin = async (
    pinnedFingerprint: string | null,
  ): ReturnType<typeof establishTrust> => ({
    ...(await probeServer(mediaProxy, { baseUrl, pinnedFingerprint })),
    pinnedFingerprint,
  });
  const savedPin = savedServer?.pinnedFingerprint ?? null;
  try {
    return await probeWithPin(savedPin);
  } catch (error) {
    throwIfAborted(signal);
    const fingerprint = getPresentedFingerprint(error);
    const previousTrust = savedServer && { pinnedFingerprint: savedPin };
    const host = getDisplayHost(baseUrl);
    if (!(await prompts.confirmCertificate({ host, fingerprint, previousTrust })))
      throw new LinnetError(
        'certificate_untrusted',
        `certificate ${fingerprint} of ${host} is not trusted`,
        { fingerprint },
      );
    if (savedPin === null) return probeWithPin(fingerprint);
    // A replacement that the system trusts is not pinned, so that its renewal shows no prompt.
    return probeWithPin(null).catch(() => probeWithPin(fingerprint));
  }
}

/** Resolves with the directory's URL, which differs from `baseUrl` after a redirect. */
async function listBaseDirectory(
  mediaProxy: MediaProxy,
  server: Omit<ProxyServer, 'serverId'>,
  challenge: string,
): Promise<string> {
  const { baseUrl } = server;
  const client = createWebDavClient(createUnsavedServerSender(mediaProxy, server));
  const listing = await client.propfind(baseUrl, 0).catch((cause: unknown) => {
    const code = getErrorCode(cause);
    if (code === 'file_not_found')
      throw new LinnetError('server_path_not_found', `${baseUrl} does not exist`, { cause });
    if (code === 'auth_failed' && challenge !== '' && !/(?:^|,)\s*Basic\b/i.test(challenge))
      throw new LinnetError('auth_unsupported', `${baseUrl} offers no Basic authentication`, {
        cause,
      });
    throw cause;
  });
  if (!isSameOrigin(listing.url, baseUrl))
    throw new LinnetError('redirect_refused', `${baseUrl} redirects to another origin`);
  // Throws unless the URL is a collection.
  selectDirectoryMembers(listing);
  return parseServerAddress(listing.url)?.baseUrl ?? baseUrl;
}

/** Runs `CONNECTION_STEPS` in order. `getFailedStep` names the step of a rejection. */
export async function testConnection(
  context: CoreContext,
  test: ConnectionTest,
): Promise<VerifiedConnection> {
  assertOnline(context);
  const { services } = context;
  const { baseUrl, username, password, prompts } = test;
  const savedServer =
    test.savedServer && isSameOrigin(test.savedServer.baseUrl, baseUrl) ? test.savedServer : null;

  const { pinnedFingerprint, realm, challenge } = await retryAfterLocalNetworkPrompt(services, () =>
    establishTrust(services.mediaProxy, { ...test, savedServer }),
  );
  throwIfAborted(test.signal);

  const credentials = selectCredentials({ baseUrl, realm, username }, password);
  const needsConfirmation = credentials && isCleartextUrl(baseUrl) && savedServer?.realm !== realm;
  if (needsConfirmation && !(await prompts.confirmCleartextPassword(getDisplayHost(baseUrl))))
    throw new LinnetError('cleartext_declined', `a password for ${baseUrl} was not approved`);

  const server = { baseUrl, pinnedFingerprint, credentials };
  return {
    baseUrl: await listBaseDirectory(services.mediaProxy, server, challenge),
    pinnedFingerprint,
    realm,
  };
}
