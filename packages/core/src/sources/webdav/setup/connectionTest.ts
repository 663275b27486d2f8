import type { CoreContext } from '../../../context';
import { getErrorCode, LinnetError, waitForDelay } from '../../../errors';
import type { AuthScheme, MediaProxy } from '../../../platform';
import { getDisplayHost } from '../../../text';
import type { SourceLocation } from '../../LibrarySource';
import { createWebDavClient } from '../protocol/webDavClient';
import { getBackoffMs } from '../requests/requestLimits';
import { assertOnline } from '../servers/assertOnline';
import {
  createUnsavedServerSender,
  isSchemeOffered,
  probeServer,
  selectCredentials,
  type ProbeResult,
} from '../servers/probeServer';
import { isCleartextUrl, isSameOrigin } from '../servers/serverAddress';
import type { ServerEndpoint } from '../servers/WebDavServer';
import { hasExpectedFiles, resolveBaseDirectory, type DescribeResource } from './baseDirectory';
import { retryAfterLocalNetworkPrompt } from './localNetworkPrompt';

/** With `getBackoffMs`, this outlasts a limit of one request a second. */
const MAX_BUSY_ATTEMPTS = 5;

export interface CertificatePrompt {
  host: string;
  fingerprint: string;
  /** Set when the host had another certificate before. Its pin is null if the system trusted it. */
  previousTrust: Pick<ServerEndpoint, 'pinnedFingerprint'> | null;
}

/** Only an action that the user started is given these. An omitted prompt counts as declined. */
export interface ConnectionPrompts {
  confirmCertificate: (prompt: CertificatePrompt) => Promise<boolean>;
  confirmCleartextPassword: (host: string) => Promise<boolean>;
  /** The saved password is about to be sent to a new origin. */
  confirmSavedPassword?: (host: string) => Promise<boolean>;
  /** The server's tracks are not under a new `baseUrl`. */
  confirmMissingFiles?: (baseUrl: string) => Promise<boolean>;
}

export interface ConnectionTest {
  baseUrl: string;
  username: string;
  password: string;
  /** False when the user has just typed `password`. */
  isSavedPassword: boolean;
  /** Those of the server that is being edited. What the user confirmed for an origin still holds. */
  savedEndpoints: readonly ServerEndpoint[];
  /** Files of the library, of which at least half should exist under `baseUrl`. */
  expectedFiles: readonly SourceLocation[];
  prompts: ConnectionPrompts;
  /** Once it is aborted, the test shows no further prompt and sends no credentials. */
  signal: AbortSignal;
  /** Called before any credential is sent. */
  onCertificateTrusted: (pinnedFingerprint: string | null) => Promise<void>;
}

type TrustedProbe = ProbeResult & Pick<ServerEndpoint, 'pinnedFingerprint'>;

async function retryWhileBusy<Result>(
  sendRequest: () => Promise<Result>,
  signal: AbortSignal,
): Promise<Result> {
  for (let attemptCount = 1; ; attemptCount++) {
    try {
      return await sendRequest();
    } catch (error) {
      if (getErrorCode(error) !== 'server_busy' || attemptCount === MAX_BUSY_ATTEMPTS) throw error;
    }
    await waitForDelay(getBackoffMs(attemptCount), signal);
  }
}

function findSavedEndpoint({
  baseUrl,
  savedEndpoints,
}: ConnectionTest): ServerEndpoint | undefined {
  return savedEndpoints.find(
    (endpoint) => endpoint.isVerified && isSameOrigin(endpoint.baseUrl, baseUrl),
  );
}

/** Returns the fingerprint of a certificate failure, and rethrows any other `error`. */
function getPresentedFingerprint(error: unknown): string {
  if (error instanceof LinnetError && error.details.fingerprint) return error.details.fingerprint;
  throw error;
}

/** Finds the pin under which the server is trusted, and sends no credentials. */
async function establishTrust(mediaProxy: MediaProxy, test: ConnectionTest): Promise<TrustedProbe> {
  const { baseUrl, prompts, signal } = test;
  const probeWithPin = async (pinnedFingerprint: string | null): Promise<TrustedProbe> => ({
    ...(await retryWhileBusy(
      () => probeServer(mediaProxy, { baseUrl, pinnedFingerprint }, signal),
      signal,
    )),
    pinnedFingerprint,
  });
  const savedEndpoint = findSavedEndpoint(test);
  const savedPin = savedEndpoint?.pinnedFingerprint ?? null;
  try {
    return await probeWithPin(savedPin);
  } catch (cause) {
    const fingerprint = getPresentedFingerprint(cause);
    const previousTrust = savedEndpoint ? { pinnedFingerprint: savedPin } : null;
    const host = getDisplayHost(baseUrl);
    if (!(await prompts.confirmCertificate({ host, fingerprint, previousTrust })))
      throw new LinnetError(
        'certificate_untrusted',
        `certificate ${fingerprint} of ${host} is not trusted`,
        { cause, fingerprint },
      );
    // A replacement that the system trusts is not pinned, so that its renewal shows no prompt.
    const probe = await (savedPin === null
      ? probeWithPin(fingerprint)
      : probeWithPin(null).catch(() => probeWithPin(fingerprint)));
    await test.onCertificateTrusted(probe.pinnedFingerprint);
    return probe;
  }
}

/** Digest costs a round trip per request, so it is preferred only where Basic exposes the password. */
function selectAuthScheme(
  { baseUrl, savedEndpoints }: ConnectionTest,
  challenge: string,
): AuthScheme {
  const isCleartext = isCleartextUrl(baseUrl);
  const offersBasic = challenge === '' || isSchemeOffered(challenge, 'basic');
  if (isSchemeOffered(challenge, 'digest') && (isCleartext || !offersBasic)) return 'digest';
  if (!offersBasic)
    throw new LinnetError('auth_unsupported', `${baseUrl} offers neither Basic nor Digest`);
  const requiresDigest = savedEndpoints.some(
    (endpoint) => isCleartextUrl(endpoint.baseUrl) && endpoint.authScheme === 'digest',
  );
  if (isCleartext && requiresDigest)
    throw new LinnetError('auth_downgraded', `${baseUrl} no longer offers Digest`);
  return 'basic';
}

async function confirmPasswordUse(test: ConnectionTest, { realm }: ServerEndpoint): Promise<void> {
  const { baseUrl, prompts } = test;
  const savedEndpoint = findSavedEndpoint(test);
  const host = getDisplayHost(baseUrl);
  if (isCleartextUrl(baseUrl)) {
    if (savedEndpoint?.realm !== realm && !(await prompts.confirmCleartextPassword(host)))
      throw new LinnetError('cleartext_declined', `a password for ${baseUrl} was not approved`);
  } else if (
    test.isSavedPassword &&
    !savedEndpoint &&
    !(await prompts.confirmSavedPassword?.(host))
  ) {
    throw new LinnetError('new_origin_declined', `the saved password was not approved for ${host}`);
  }
}

/** Runs `CONNECTION_STEPS` in order. `getFailedStep` names the step of a rejection. */
export async function testConnection(
  context: CoreContext,
  test: ConnectionTest,
): Promise<ServerEndpoint> {
  assertOnline(context);
  const { mediaProxy } = context.services;
  const { baseUrl, prompts, signal } = test;
  const { pinnedFingerprint, realm, challenge } = await retryAfterLocalNetworkPrompt(
    context.services,
    () => establishTrust(mediaProxy, test),
  );
  const endpoint = {
    baseUrl,
    pinnedFingerprint,
    realm,
    authScheme: selectAuthScheme(test, challenge),
    isVerified: true,
  };
  const credentials = selectCredentials(endpoint, test.username, test.password);
  if (credentials) await confirmPasswordUse(test, endpoint);

  const server = { baseUrl, pinnedFingerprint, credentials };
  const client = createWebDavClient(createUnsavedServerSender(mediaProxy, server, signal));
  const describeResource: DescribeResource = (url) =>
    retryWhileBusy(() => client.propfind(url, 0), signal);
  const directoryUrl = await resolveBaseDirectory(describeResource, baseUrl);
  const hasFiles = await hasExpectedFiles(describeResource, directoryUrl, test.expectedFiles);
  if (!hasFiles && !(await prompts.confirmMissingFiles?.(directoryUrl)))
    throw new LinnetError('server_files_not_found', `expectedFiles are not under ${directoryUrl}`);
  return { ...endpoint, baseUrl: directoryUrl };
}
