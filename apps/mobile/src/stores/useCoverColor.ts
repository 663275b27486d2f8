import { useCore } from './useCore';
import { useCoreQuery } from './useCoreQuery';

/** Returns undefined while loading, and null when the cover is absent, unreadable or has no color. */
export function useCoverColor(artworkPath: string | null): string | null | undefined {
  const { covers } = useCore();
  const { data: color = null, isPending } = useCoreQuery({
    key: ['coverColor', artworkPath],
    topics: [],
    load: async () => (artworkPath === null ? null : covers.getColor(artworkPath)),
  });
  if (artworkPath === null) return null;
  return isPending ? undefined : color;
}
