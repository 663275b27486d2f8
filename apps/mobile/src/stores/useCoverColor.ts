import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useCore } from './useCore';
import { useCoreQuery } from './useCoreQuery';

/** The first color of a cover is computed from its file, which a busy scan can delay. */
const PREFETCH_TIMEOUT_MS = 250;

function getQueryKey(artworkPath: string | null): unknown[] {
  return ['coverColor', artworkPath];
}

/** Returns undefined while loading, and null when the cover is absent, unreadable or has no color. */
export function useCoverColor(artworkPath: string | null): string | null | undefined {
  const { covers } = useCore();
  const { data: color = null, isPending } = useCoreQuery({
    key: getQueryKey(artworkPath),
    topics: [],
    load: async () => (artworkPath === null ? null : covers.getColor(artworkPath)),
  });
  if (artworkPath === null) return null;
  return isPending ? undefined : color;
}

/**
 * Loads a color ahead of `useCoverColor`. Returns true from the time the first load has ended or
 * timed out. `artworkPath` is undefined while it is unknown.
 */
export function usePrefetchedCoverColor(artworkPath: string | null | undefined): boolean {
  const { covers } = useCore();
  const queryClient = useQueryClient();
  const [isSettled, setIsSettled] = useState(false);
  if (artworkPath === null && !isSettled) setIsSettled(true);

  useEffect(() => {
    if (!artworkPath) return;
    const markSettled = (): void => setIsSettled(true);
    const timer = setTimeout(markSettled, PREFETCH_TIMEOUT_MS);
    queryClient
      .query({
        queryKey: getQueryKey(artworkPath),
        queryFn: () => covers.getColor(artworkPath),
      })
      .then(markSettled, markSettled);
    return () => clearTimeout(timer);
  }, [artworkPath, covers, queryClient]);

  return isSettled;
}
