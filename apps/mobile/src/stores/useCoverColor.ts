import { useMemo } from 'react';
import { createCoverGradient } from '../theme/coverColors';
import { getPlaceholderGradient } from '../theme/placeholderGradients';
import { useCore } from './useCore';
import { useCoreQuery } from './useCoreQuery';

/** Grey, so that a screen does not flash green before its color has loaded. */
const PENDING_COLOR = '#777777';

/** Returns null when the cover is absent, cannot be read, or has no color. */
export function useCoverColor(artworkPath: string | null): string | null {
  const { covers } = useCore();
  const { data: color = null, isPending } = useCoreQuery({
    key: ['coverColor', artworkPath],
    topics: [],
    load: async () => (artworkPath === null ? null : covers.getColor(artworkPath)),
  });
  if (artworkPath === null) return null;
  return isPending ? PENDING_COLOR : color;
}

/** Returns a background for white text. Without a cover color, `name` chooses the hue. */
export function useCoverGradient(artworkPath: string | null, name: string): [string, string] {
  const color = useCoverColor(artworkPath) ?? getPlaceholderGradient(name)[0];
  return useMemo(() => createCoverGradient(color), [color]);
}
