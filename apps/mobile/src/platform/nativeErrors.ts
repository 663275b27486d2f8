import { LinnetError, type ErrorCode } from '@linnet/core/errors';

/** A native module's rejection can be a plain object instead of an `Error`. */
export function getErrorField(error: unknown, field: 'code' | 'message'): string {
  const value = (error as Partial<Record<string, unknown>> | null | undefined)?.[field];
  return typeof value === 'string' ? value : '';
}

/** Returns a rejection handler that keeps a code in `knownCodes`, and otherwise uses `defaultCode`. */
export function createErrorConverter(
  knownCodes: readonly ErrorCode[],
  defaultCode: ErrorCode,
): (cause: unknown) => never {
  return (cause) => {
    const code = knownCodes.find((knownCode) => knownCode === getErrorField(cause, 'code'));
    throw new LinnetError(code ?? defaultCode, getErrorField(cause, 'message'), { cause });
  };
}
