import type { ErrorCode } from '@linnet/core/errors';

/** A browser sends this type to another origin only after a CORS preflight, which is refused. */
export const CALL_CONTENT_TYPE = 'application/msgpack';

export interface CallResult {
  value?: unknown;
  error?: { code: ErrorCode; message: string; fingerprint: string | undefined };
}
