import { useEffect, useRef } from 'react';

/** Returns a function that creates a signal. Unmounting aborts the latest one. */
export function useAbortOnUnmount(): () => AbortSignal {
  const abortControllerRef = useRef<AbortController>(null);
  useEffect(() => () => abortControllerRef.current?.abort(), []);
  return () => {
    abortControllerRef.current = new AbortController();
    return abortControllerRef.current.signal;
  };
}
