export {
  createLinkedAbortController,
  throwIfAborted,
  waitForDelay,
  waitUnlessAborted,
} from './cancellation';
export type { ErrorCode } from './errorCodes';
export { getFailureKind } from './failureKinds';
export { getErrorCode, LinnetError, recoverWith } from './LinnetError';
