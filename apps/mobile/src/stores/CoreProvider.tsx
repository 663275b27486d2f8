import type { Core } from '@linnet/core';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';
import { subscribeToDataChanges } from './queryInvalidation';
import { showBackgroundErrorToast, showErrorToast } from './toasts';
import { CoreInstanceContext } from './useCore';

/** Bounds the rows in memory: a page that scrolled out of view is dropped after this time. */
const UNUSED_QUERY_LIFETIME_MS = 5000;

interface CoreProviderProps {
  core: Core;
  children: ReactNode;
}

function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        retry: false,
        staleTime: Infinity,
        gcTime: UNUSED_QUERY_LIFETIME_MS,
      },
      mutations: { networkMode: 'always', gcTime: 0, onError: showErrorToast },
    },
  });
}

export function CoreProvider({ core, children }: CoreProviderProps): ReactNode {
  const [queryClient] = useState(createQueryClient);
  useEffect(() => subscribeToDataChanges(core.events, queryClient), [core, queryClient]);
  useEffect(() => core.events.on('backgroundFailure', showBackgroundErrorToast), [core]);

  return (
    <CoreInstanceContext value={core}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </CoreInstanceContext>
  );
}
