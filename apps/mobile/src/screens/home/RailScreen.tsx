import type { Album } from '@linnet/core/library';
import { useRoute } from '@react-navigation/native';
import Disc3 from 'lucide-react-native/icons/disc-3';
import type { ReactNode } from 'react';
import { AlbumCell } from '../../components/collections/AlbumCell';
import { FixedHeightGrid } from '../../components/lists/FixedHeightGrid';
import { SkeletonGrid } from '../../components/lists/PagedGrid';
import { useGridLayout } from '../../components/lists/useGridLayout';
import { EmptyState } from '../../components/ui/EmptyState';
import { QueryView } from '../../components/ui/QueryView';
import { Screen } from '../../components/ui/Screen';
import type { RouteOf } from '../../navigation/routes';
import { useCore } from '../../stores/useCore';
import { useCoreQuery } from '../../stores/useCoreQuery';
import { RAIL_TITLES } from './railTitles';
import { useHomeContentKey } from './useHomeContent';

/** All albums of one of Home's rails. */
export function RailScreen(): ReactNode {
  const { rail } = useRoute<RouteOf<'Rail'>>().params;
  const { home } = useCore();
  const { coverSize, rowHeight } = useGridLayout();
  const query = useCoreQuery({
    key: ['rail', rail, useHomeContentKey()],
    topics: ['tracks', 'history'],
    load: () => home.listRailAlbums(rail),
  });

  function renderAlbums(albums: Album[]): ReactNode {
    if (albums.length === 0)
      return (
        <EmptyState
          icon={Disc3}
          tone="neutral"
          title="No albums right now"
          message="This list holds only the albums that can play."
        />
      );
    return (
      <FixedHeightGrid
        cellCount={albums.length}
        rowHeight={rowHeight}
        renderCell={(index) => {
          const album = albums[index];
          return album && <AlbumCell album={album} size={coverSize} subtitle={album.albumArtist} />;
        }}
      />
    );
  }

  return (
    <Screen title={RAIL_TITLES[rail]}>
      <QueryView query={query} skeleton={<SkeletonGrid />}>
        {renderAlbums}
      </QueryView>
    </Screen>
  );
}
