import type { ErrorCode } from '../../../errors';

export type ServerStatus = 'ok' | 'auth_failed' | 'unreachable' | 'cert_changed';

export interface WebDavServer {
  id: string;
  name: string;
  /** Ends with a slash, and contains no credentials. */
  baseUrl: string;
  username: string;
  /** The `SecretStore` key of the password. */
  passwordRef: string;
  pinnedFingerprint: string | null;
  /** The authentication realm at setup; null when the server asked for no credentials. */
  realm: string | null;
  status: ServerStatus;
  lastCheckedAt: string | null;
}

export const SERVER_STATUS_ERRORS: Record<ServerStatus, ErrorCode | null> = {
  ok: null,
  auth_failed: 'auth_failed',
  unreachable: 'server_unreachable',
  cert_changed: 'certificate_changed',
};
