import { createTrackReference } from '@linnet/core/context';
import type { KeepableCollection } from '@linnet/core/transfers';
import { buildFlacFile } from '../builders/buildFlacFile';
import { listTracks } from './testCore';
import { createTransferLibrary } from './testDownloads';

export function buildAlbumFile(title: string, tags: Record<string, string> = {}) {
  const albumTags = { album: 'Tide', artist: 'Ana', genre: 'Folk', composer: 'Cy', ...tags };
  return buildFlacFile({ title, ...albumTags }, { audio: `audio of ${title}` });
}

/** A server with the album Tide (songs A and B) and the album Wren (song C). */
export async function createKeepLibrary() {
  const library = await createTransferLibrary({
    'Tide/A.flac': buildAlbumFile('A'),
    'Tide/B.flac': buildAlbumFile('B'),
    'Wren/C.flac': buildAlbumFile('C', {
      album: 'Wren',
      artist: 'Bo',
      genre: 'Jazz',
      composer: 'Di',
    }),
  });
  const { core } = library;
  const [trackA, , trackC] = await listTracks(core);

  /** Resolves once the rules and the transfers have caught up with the library. */
  async function listDownloaded() {
    await library.waitUntilIdle();
    return library.listTitlesWith('localCopyPath');
  }

  return {
    ...library,
    listDownloaded,
    tide: { type: 'album', id: trackA.albumId } as const,
    wren: { type: 'album', id: trackC.albumId } as const,
    itemA: createTrackReference(trackA.id),
    async keep(...collections: KeepableCollection[]) {
      await core.keepRules.keepCollections(collections);
      await library.waitUntilIdle();
    },
  };
}
