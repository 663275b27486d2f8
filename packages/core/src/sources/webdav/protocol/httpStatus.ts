import { LinnetError, type ErrorCode } from '../../../errors';
import type { ProxyFailure } from '../../../platform';

export const HTTP_OK = 200;
export const HTTP_PARTIAL_CONTENT = 206;
const HTTP_MULTI_STATUS = 207;
export const HTTP_UNAUTHORIZED = 401;
export const HTTP_RANGE_NOT_SATISFIABLE = 416;

const SUCCESS_STATUSES = new Set([HTTP_OK, HTTP_PARTIAL_CONTENT, HTTP_MULTI_STATUS]);
const STATUS_ERRORS: Partial<Record<number, ErrorCode>> = {
  401: 'auth_failed',
  403: 'access_denied',
  404: 'file_not_found',
  408: 'server_busy',
  410: 'file_not_found',
  416: 'file_io_failed',
  429: 'server_busy',
  502: 'server_busy',
  503: 'server_busy',
  504: 'server_busy',
};

/** Retry-After is a number of seconds or an HTTP date. */
function parseRetryAfterMs(value: string | undefined = ''): number | undefined {
  const delayMs = /^\d+$/.test(value) ? Number(value) * 1000 : Date.parse(value) - Date.now();
  return delayMs >= 0 ? delayMs : undefined;
}

export function isTransientStatus(status: number): boolean {
  return STATUS_ERRORS[status] === 'server_busy';
}

export function assertSuccessStatus(
  status: number,
  headers: Record<string, string> = {},
  requestLine = 'the request',
): void {
  if (SUCCESS_STATUSES.has(status)) return;
  throw new LinnetError(
    STATUS_ERRORS[status] ?? 'server_error',
    `${requestLine} gave status ${status}`,
    { retryAfterMs: parseRetryAfterMs(headers['retry-after']) },
  );
}

/** Converts what the media proxy recorded for a failed stream or download. */
export function createProxyError(failure: ProxyFailure, cause?: unknown): LinnetError {
  return new LinnetError(failure.code, failure.message ?? 'the transfer failed', {
    cause,
    fingerprint: failure.fingerprint ?? undefined,
    retryAfterMs: parseRetryAfterMs(failure.retryAfter),
  });
}
