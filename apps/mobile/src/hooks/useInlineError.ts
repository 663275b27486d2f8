import type { ErrorCode } from '@linnet/core/errors';
import { useEffect } from 'react';
import { registerInlineError } from '../stores/toasts';

/** For a component that displays the error with `code`, so that no toast repeats it. */
export function useInlineError(code: ErrorCode): void {
  useEffect(() => registerInlineError(code), [code]);
}
