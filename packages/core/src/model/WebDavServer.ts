export type ServerStatus = 'ok' | 'auth_failed' | 'unreachable' | 'cert_changed';

export interface WebDavServer {
  id: string;
  name: string;
  baseUrl: string;
  username: string;
  /** The `SecretStore` key of the password. */
  passwordRef: string;
  pinnedFingerprint: string | null;
  status: ServerStatus;
  lastCheckedAt: string | null;
}
