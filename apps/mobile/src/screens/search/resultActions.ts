import type { Core } from '@linnet/core';
import type { SearchResult } from '@linnet/core/home';
import type { LibraryItem } from '@linnet/core/items';
import { Keyboard } from 'react-native';
import type { Collection } from '../../components/collections/Collection';
import { openCollectionMenu } from '../../components/collections/CollectionMenu';
import { createAlbumCollection } from '../../components/collections/createAlbumCollection';
import { openScreen } from '../../navigation/openScreen';
import { showErrorToast } from '../../stores/toasts';
import { createCategoryCollection } from '../categories/createCategoryCollection';
import { playGenre } from '../categories/GenreCard';
import { createArtistCollection } from '../library/createArtistCollection';
import { createPlaylistCollection } from '../playlists/createPlaylistCollection';

/** A result that has its own screen. */
export type CollectionResult = Exclude<SearchResult, { item: LibraryItem }>;

/** Called when the user submits `searchText` or uses a result, which makes it a recent search. */
export function finishSearch({ search }: Core, searchText: string): void {
  Keyboard.dismiss();
  search.saveRecentSearch(searchText).catch(showErrorToast);
}

export function openResult({ section, id }: CollectionResult): void {
  if (section === 'artists') openScreen('Artist', { artistKey: id });
  else if (section === 'albums') openScreen('Album', { albumId: id });
  else if (section === 'playlists') openScreen('Playlist', { playlistId: id });
  else openScreen('Category', { kind: section, categoryKey: id });
}

/** Resolves with null when the result has left the library. */
async function loadCollection(core: Core, result: CollectionResult): Promise<Collection | null> {
  if (result.section === 'artists') {
    const artist = await core.library.getArtist(result.id);
    return artist && createArtistCollection(core, artist);
  }
  if (result.section === 'albums') {
    const album = await core.library.getAlbum(result.id);
    return album && createAlbumCollection(core, album);
  }
  return result.section === 'playlists'
    ? createPlaylistCollection(core, result.playlist)
    : createCategoryCollection(core, result.section, result.category);
}

export function openResultMenu(core: Core, result: CollectionResult): void {
  loadCollection(core, result).then((collection) => {
    if (collection) openCollectionMenu(core, collection);
  }, showErrorToast);
}

export function playResult(core: Core, result: CollectionResult): void {
  if (result.section === 'genres') {
    playGenre(core, result.category);
    return;
  }
  loadCollection(core, result).then((collection) => {
    if (collection) core.playback.playList(collection.list, { isShuffled: false });
  }, showErrorToast);
}

export function listResultItems(results: readonly SearchResult[]): LibraryItem[] {
  return results.flatMap((result) => ('item' in result ? result.item : []));
}
