import type { Core } from '@linnet/core';
import type { ItemReference } from '@linnet/core/context';
import { loadAllItems } from '@linnet/core/items';
import { createAlbumCollection } from './createAlbumCollection';

/** Resolves with the tracks of each album, in the order of `albumIds`. */
export async function loadAlbumItems(
  core: Core,
  albumIds: readonly string[],
): Promise<ItemReference[]> {
  const albums = await Promise.all(albumIds.map((albumId) => core.library.getAlbum(albumId)));
  const lists = albums.flatMap((album) => (album ? createAlbumCollection(core, album).list : []));
  return (await Promise.all(lists.map((list) => loadAllItems(list)))).flat();
}
