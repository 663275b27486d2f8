/** A set of tracks that can be kept on the phone. An artist, composer or genre's `id` is its key. */
export type KeepableCollection =
  | { type: 'album' | 'artist' | 'composer' | 'genre' | 'playlist'; id: string }
  | { type: 'directory'; sourceId: string; path: string }
  | { type: 'favorites' | 'trip' };

/** Counts only a collection's server tracks, because the others need no download. */
export interface CollectionProgress {
  trackCount: number;
  downloadedCount: number;
  queuedCount: number;
  downloadedBytes: number;
  remainingBytes: number;
}

export interface KeepRule {
  id: number;
  collection: KeepableCollection;
}

export interface ListedKeepRule extends KeepRule, CollectionProgress {
  /** Empty for the favorites and the trip. */
  name: string;
  artworkPath: string | null;
}

export interface CollectionColumns {
  type: KeepableCollection['type'];
  collectionId: string;
  path: string;
}

export function getCollectionColumns(collection: KeepableCollection): CollectionColumns {
  const { type } = collection;
  if (type === 'directory')
    return { type, collectionId: collection.sourceId, path: collection.path };
  return { type, collectionId: 'id' in collection ? collection.id : '', path: '' };
}

export function parseCollection({
  type,
  collectionId,
  path,
}: CollectionColumns): KeepableCollection {
  if (type === 'directory') return { type, sourceId: collectionId, path };
  return type === 'favorites' || type === 'trip' ? { type } : { type, id: collectionId };
}

/** Equal collections have equal keys. */
export function getCollectionKey(collection: KeepableCollection): string {
  return Object.values(getCollectionColumns(collection)).join('/');
}
