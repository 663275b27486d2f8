import { createTrackItem } from '@linnet/core/items';
import type { AlbumDetail, TrackSummary } from '@linnet/core/library';
import { useRoute } from '@react-navigation/native';
import Disc3 from 'lucide-react-native/icons/disc-3';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { CollectionHero } from '../../components/collections/CollectionHero';
import { CollectionQueryView } from '../../components/collections/CollectionQueryView';
import { CollectionTitleBar } from '../../components/collections/CollectionTitleBar';
import { formatTrackNumber, joinDetails } from '../../components/items/itemLabels';
import { ListItemRow } from '../../components/items/ListItemRow';
import { PagedList } from '../../components/lists/PagedList';
import { Text } from '../../components/ui/Text';
import { formatCount, formatTotalDuration } from '../../messages/formatValues';
import { openScreen } from '../../navigation/openScreen';
import type { RouteOf } from '../../navigation/routes';
import { useSelectionSource } from '../../stores/selectionStore';
import { useCore } from '../../stores/useCore';
import { usePagedCollection, type PagedCollection } from '../../stores/usePagedRows';
import { spacing } from '../../theme/tokens';
import { createAlbumCollection } from './createAlbumCollection';

function AlbumContent({
  detail: album,
  rows,
}: PagedCollection<AlbumDetail, TrackSummary>): ReactNode {
  const collection = createAlbumCollection(useCore(), album);
  const scrollOffset = useSharedValue(0);
  useSelectionSource(collection.list);

  const hero = (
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
  );
  const discSections = album.discs.map(({ discNo, startIndex }) => ({
    title: `Disc ${discNo}`,
    startIndex,
  }));

  return (
    <>
      <CollectionTitleBar
        collection={collection}
        remoteCount={album.remoteCount}
        scrollOffset={scrollOffset}
      />
      <PagedList
        rows={rows}
        header={hero}
        sections={discSections.length > 1 ? discSections : []}
        onScroll={(event) => scrollOffset.set(event.nativeEvent.contentOffset.y)}
        renderRow={(track, index) => (
          <ListItemRow
            list={collection.list}
            index={index}
            item={createTrackItem(track)}
            subtitle={track.artist}
            leading={
              <Text color="textTertiary" isTabular isCentered style={styles.trackNumber}>
                {formatTrackNumber(track) ?? '–'}
              </Text>
            }
          />
        )}
      />
    </>
  );
}

export function AlbumScreen(): ReactNode {
  const { albumId } = useRoute<RouteOf<'Album'>>().params;
  const { library } = useCore();
  const query = usePagedCollection({
    key: ['album', albumId],
    topics: ['tracks'],
    loadDetail: () => library.getAlbum(albumId),
    getRowCount: (album) => album.trackCount,
    loadRows: (range) => library.listAlbumTracks(albumId, range),
  });
  return (
    <CollectionQueryView query={query} kind="Album" icon={Disc3}>
      {(album) => <AlbumContent {...album} />}
    </CollectionQueryView>
  );
}

const styles = StyleSheet.create({
  trackNumber: { minWidth: spacing.xl },
});
