import { countListedTracks, type AlbumDetail, type TrackSummary } from '@linnet/core/library';
import { useRoute } from '@react-navigation/native';
import Disc3 from 'lucide-react-native/icons/disc-3';
import type { ReactNode } from 'react';
import { CollectionHero } from '../../components/collections/CollectionHero';
import { CollectionQueryView } from '../../components/collections/CollectionQueryView';
import { CollectionTitleBar } from '../../components/collections/CollectionTitleBar';
import { createAlbumCollection } from '../../components/collections/createAlbumCollection';
import { joinDetails } from '../../components/items/itemLabels';
import { PagedList } from '../../components/lists/PagedList';
import { useScrollOffset } from '../../hooks/useScrollOffset';
import { formatCount, formatTotalDuration } from '../../messages/formatValues';
import { openScreen } from '../../navigation/openScreen';
import type { RouteOf } from '../../navigation/routes';
import { useSelectionSource } from '../../stores/selectionStore';
import { useCore } from '../../stores/useCore';
import { useLocationFilterStore } from '../../stores/useLibraryTab';
import { usePagedCollection, type PagedCollection } from '../../stores/usePagedRows';
import { AlbumTrackRow } from './AlbumTrackRow';
import { createAlbumSections } from './createAlbumSections';
import { OnDeviceSummary } from './OnDeviceSummary';

function AlbumContent({
  detail: album,
  rows,
}: PagedCollection<AlbumDetail, TrackSummary>): ReactNode {
  const collection = createAlbumCollection(useCore(), album);
  const { scrollOffset, onScroll } = useScrollOffset();
  useSelectionSource(collection.list);

  const header = (
    <>
      <CollectionHero
        collection={collection}
        link={{
          label: album.albumArtist,
          onPress: () => openScreen('Artist', { artistKey: album.artistKey }),
        }}
        details={joinDetails([
          album.year,
          formatCount(album.trackCount, 'song'),
          album.durationMs > 0 && formatTotalDuration(album.durationMs),
          album.format,
        ])}
      />
      <OnDeviceSummary totals={album} />
    </>
  );
  return (
    <>
      <CollectionTitleBar collection={collection} scrollOffset={scrollOffset} />
      <PagedList
        rows={rows}
        header={header}
        sections={createAlbumSections(album)}
        onScroll={onScroll}
        renderRow={(track, index) => (
          <AlbumTrackRow album={album} list={collection.list} track={track} index={index} />
        )}
      />
    </>
  );
}

export function AlbumScreen(): ReactNode {
  const { albumId } = useRoute<RouteOf<'Album'>>().params;
  const { library } = useCore();
  const { isOnDeviceOnly } = useLocationFilterStore();
  const query = usePagedCollection({
    key: ['album', albumId, isOnDeviceOnly],
    topics: ['tracks'],
    loadDetail: () => library.getAlbum(albumId, isOnDeviceOnly),
    getRowCount: (album) => countListedTracks(album, isOnDeviceOnly),
    loadRows: (range) => library.listAlbumTracks(albumId, range, isOnDeviceOnly),
  });
  return (
    <CollectionQueryView
      query={query}
      getArtworkPath={({ detail }) => detail.artworkPath}
      kind="Album"
      icon={Disc3}
    >
      {(album) => <AlbumContent {...album} />}
    </CollectionQueryView>
  );
}
