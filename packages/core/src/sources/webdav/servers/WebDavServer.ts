import type { ErrorCode } from '../../../errors';
import type { AuthScheme } from '../../../platform';

export type ServerStatus = 'ok' | 'auth_failed' | 'unreachable' | 'cert_changed';

/** One address of a server, with what identifies the server there. */
export interface ServerEndpoint {
  /** Ends with a slash, and contains no credentials. */
  baseUrl: string;
  pinnedFingerprint: string | null;
  /** The authentication realm at setup; null when the server asked for no credentials. */
  realm: string | null;
  authScheme: AuthScheme;
  /** False for an address from a backup, which gets no credentials until its connection test passes. */
  isVerified: boolean;
}

/** The inherited fields are those of the endpoint in use, or of the one whose certificate changed. */
export interface WebDavServer extends ServerEndpoint {
  id: string;
  name: string;
  /** In order of preference. */
  endpoints: ServerEndpoint[];
  username: string;
  /** The `SecretStore` key of the password. */
  passwordRef: string;
  status: ServerStatus;
  lastCheckedAt: string | null;
}

export const SERVER_STATUS_ERRORS: Record<ServerStatus, ErrorCode | null> = {
  ok: null,
  auth_failed: 'auth_failed',
  unreachable: 'server_unreachable',
  cert_changed: 'certificate_changed',
};

/** Any other failure, such as one file's 404 or a loopback error, says nothing about the server. */
export const FAILURE_STATUSES: Partial<Record<ErrorCode, ServerStatus>> = {
  auth_failed: 'auth_failed',
  server_unreachable: 'unreachable',
  certificate_changed: 'cert_changed',
  certificate_untrusted: 'cert_changed',
};
