import type { CollectionStatus, KeepableCollection } from '@linnet/core/transfers';
import { useCore } from '../../stores/useCore';
import { useDownloadQuery } from './useDownloadQuery';

/** Returns undefined while loading, and for a collection that is not kept and has no server song. */
export function useCollectionStatus(collection: KeepableCollection): CollectionStatus | undefined {
  const { keepRules } = useCore();
  const { data: status } = useDownloadQuery({
    key: ['collectionStatus', collection],
    topics: ['downloads', 'playlists'],
    load: () => keepRules.getStatus(collection),
  });
  return status && (status.isKept || status.trackCount > 0) ? status : undefined;
}
