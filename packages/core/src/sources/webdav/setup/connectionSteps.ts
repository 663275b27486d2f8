import type { ErrorCode } from '../../../errors';

export const CONNECTION_STEPS = ['connection', 'security', 'signIn', 'listing'] as const;
export type ConnectionStep = (typeof CONNECTION_STEPS)[number];

const FAILED_STEPS: Partial<Record<ErrorCode, ConnectionStep>> = {
  offline: 'connection',
  server_busy: 'connection',
  server_unreachable: 'connection',
  too_many_redirects: 'connection',
  auth_downgraded: 'security',
  certificate_untrusted: 'security',
  certificate_changed: 'security',
  cleartext_declined: 'security',
  new_origin_declined: 'security',
  redirect_refused: 'security',
  auth_failed: 'signIn',
  auth_unsupported: 'signIn',
  access_denied: 'listing',
  listing_invalid: 'listing',
  listing_too_large: 'listing',
  server_error: 'listing',
  server_files_not_found: 'listing',
  server_path_not_found: 'listing',
};

/** Returns the step at which a connection test fails with `code`; null for a failure outside it. */
export function getFailedStep(code: ErrorCode): ConnectionStep | null {
  return FAILED_STEPS[code] ?? null;
}
