import { LinnetError, type ErrorCode } from '../../../errors';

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
  410: 'file_not_found',
  416: 'file_io_failed',
};

export function assertSuccessStatus(status: number): void {
  if (!SUCCESS_STATUSES.has(status))
    throw new LinnetError(
      STATUS_ERRORS[status] ?? 'server_error',
      `the server gave status ${status}`,
    );
}
