import { useCore } from './useCore';
import { useCoreQuery } from './useCoreQuery';

export function useHasRemoteTracks(): boolean {
  const { library } = useCore();
  const query = useCoreQuery({
    key: ['hasRemoteTracks'],
    topics: ['tracks'],
    load: library.hasRemoteTracks,
  });
  return query.data ?? false;
}
