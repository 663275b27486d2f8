import { createTrackReference } from '@linnet/core/context';
import { createPlayableList, createTrackItem, type LibraryItem } from '@linnet/core/items';
import { countListedTracks, type ArtistDetail, type TrackSummary } from '@linnet/core/library';
import { useRoute } from '@react-navigation/native';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { AlbumRail } from '../../components/collections/AlbumRail';
import { CollectionButtons } from '../../components/collections/CollectionButtons';
import { CollectionQueryView } from '../../components/collections/CollectionQueryView';
import { CollectionTitleBar } from '../../components/collections/CollectionTitleBar';
import { SectionTitle } from '../../components/collections/SectionTitle';
import { joinDetails } from '../../components/items/itemLabels';
import { ListItemRow } from '../../components/items/ListItemRow';
import { PagedList } from '../../components/lists/PagedList';
import { SkeletonRow } from '../../components/ui/SkeletonRows';
import { useScrollOffset } from '../../hooks/useScrollOffset';
import { formatTotalDuration } from '../../messages/formatValues';
import type { RouteOf } from '../../navigation/routes';
import { useSelectionSource } from '../../stores/selectionStore';
import { useCore } from '../../stores/useCore';
import { useLocationFilterStore } from '../../stores/useLibraryTab';
import { usePagedCollection, type PagedCollection } from '../../stores/usePagedRows';
import { ArtistHero, useArtistHeroLayout } from './ArtistHero';
import { createArtistCollection } from './createArtistCollection';
import { OnDeviceSummary } from './OnDeviceSummary';
import { SkeletonArtistHero } from './SkeletonArtistHero';

/** Names the track's artist only where it is not just `artist`. */
function formatSubtitle(track: TrackSummary, artist: ArtistDetail): string {
  return joinDetails([track.artist !== artist.name && track.artist, track.albumTitle]);
}

function MostPlayedRows({ artist }: { artist: ArtistDetail }): ReactNode {
  const tracks = artist.mostPlayedTracks;
  if (tracks.length === 0) return null;
  const list = createPlayableList(
    artist.name,
    tracks.map(({ id }) => createTrackReference(id)),
  );
  return (
    <>
      <SectionTitle title="Most played" />
      {tracks.map((track, index) => (
        <ListItemRow
          key={track.id}
          list={list}
          index={index}
          item={createTrackItem(track)}
          subtitle={formatSubtitle(track, artist)}
        />
      ))}
    </>
  );
}

function ArtistContent({
  detail: artist,
  rows,
}: PagedCollection<ArtistDetail, LibraryItem | null>): ReactNode {
  const collection = createArtistCollection(useCore(), artist);
  const { scrollOffset, onScroll } = useScrollOffset();
  const { fadeOffset } = useArtistHeroLayout();
  useSelectionSource(collection.list);

  function renderRow(item: LibraryItem | null, index: number): ReactNode {
    if (item?.itemType !== 'track') return <SkeletonRow />;
    const subtitle = formatSubtitle(item.track, artist);
    return <ListItemRow list={collection.list} index={index} item={item} subtitle={subtitle} />;
  }

  const details = joinDetails([
    collection.subtitle,
    artist.durationMs > 0 && formatTotalDuration(artist.durationMs),
  ]);
  const header = (
    <>
      <ArtistHero artist={artist} details={details} scrollOffset={scrollOffset} />
      <CollectionButtons list={collection.list} />
      <OnDeviceSummary totals={artist} />
      <MostPlayedRows artist={artist} />
      <AlbumRail
        title="Albums"
        albums={artist.albums}
        getSubtitle={(album) => album.year?.toString()}
      />
      <AlbumRail title="Appears on" albums={artist.guestAlbums} />
      {rows.rowCount > 0 && <SectionTitle title="Songs" />}
    </>
  );
  return (
    <>
      <CollectionTitleBar
        collection={collection}
        scrollOffset={scrollOffset}
        fadeOffset={fadeOffset}
      />
      <PagedList rows={rows} header={header} renderRow={renderRow} onScroll={onScroll} />
    </>
  );
}

export function ArtistScreen(): ReactNode {
  const { artistKey } = useRoute<RouteOf<'Artist'>>().params;
  const { items, library } = useCore();
  const { isOnDeviceOnly } = useLocationFilterStore();
  const query = usePagedCollection({
    key: ['artist', artistKey, isOnDeviceOnly],
    // Without 'history', so that a play does not move the rows while the user looks at them.
    topics: ['tracks'],
    loadDetail: () => library.getArtist(artistKey, isOnDeviceOnly),
    getRowCount: (artist) => countListedTracks(artist, isOnDeviceOnly),
    loadRows: (range) =>
      library.listArtistReferences(artistKey, range, isOnDeviceOnly).then(items.getItems),
  });
  return (
    <CollectionQueryView
      query={query}
      getArtworkPath={({ detail }) => detail.artworkPath}
      kind="Artist"
      icon={UserRound}
      heroSkeleton={<SkeletonArtistHero />}
    >
      {(artist) => <ArtistContent {...artist} />}
    </CollectionQueryView>
  );
}
