import type { ErrorCode } from './errorCodes';

interface ErrorDetails {
  cause?: unknown;
  /** The presented leaf certificate's SHA-256, for a certificate failure. */
  fingerprint?: string;
  /** The response's Retry-After, for `server_busy`. */
  retryAfterMs?: number;
}

/** `message` is for developers. The app maps `code` to the sentence that users see. */
export class LinnetError extends Error {
  override readonly name = 'LinnetError';
  readonly code: ErrorCode;
  readonly details: ErrorDetails;

  constructor(code: ErrorCode, message: string, details: ErrorDetails = {}) {
    super(message, { cause: details.cause });
    this.code = code;
    this.details = details;
  }
}

/**
 * Returns a rejection handler that gives `fallback` for a `LinnetError`. It rethrows any other
 * error, such as a `TypeError`, which is a defect instead of an expected failure.
 */
export function recoverWith<Fallback>(fallback: Fallback): (error: unknown) => Fallback {
  return (error) => {
    if (error instanceof LinnetError) return fallback;
    throw error;
  };
}

export function getErrorCode(error: unknown): ErrorCode {
  return error instanceof LinnetError ? error.code : 'unexpected';
}
