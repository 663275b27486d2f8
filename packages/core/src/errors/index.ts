export { createLinkedAbortController, throwIfAborted, waitUnlessAborted } from './cancellation';
export type { ErrorCode } from './errorCodes';
export { getErrorCode, LinnetError } from './LinnetError';
