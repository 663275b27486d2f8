import type { ReactNode } from 'react';
import { ArtistArtwork } from '../../components/collections/ArtistArtwork';
import { DownloadMark } from '../../components/downloads/DownloadMark';
import { PagedList } from '../../components/lists/PagedList';
import { ListRow } from '../../components/ui/ListRow';
import { SkeletonRows } from '../../components/ui/SkeletonRows';
import { openScreen } from '../../navigation/openScreen';
import { useCore } from '../../stores/useCore';
import { useLibraryTab } from '../../stores/useLibraryTab';
import { sizes } from '../../theme/tokens';
import { formatArtistCounts } from './formatArtistCounts';
import { LibraryTabScreen } from './LibraryTabScreen';

export function ArtistsScreen(): ReactNode {
  const { library } = useCore();
  const artists = useLibraryTab({
    tab: 'artists',
    topics: ['tracks'],
    countRows: library.countArtists,
    loadRows: library.listArtists,
  });

  return (
    <LibraryTabScreen title="Artists" state={artists} skeleton={<SkeletonRows isRound />}>
      {(listProps) => (
        <PagedList
          {...listProps}
          renderRow={(artist) => (
            <ListRow
              title={artist.name}
              subtitle={formatArtistCounts(artist)}
              leading={<ArtistArtwork artist={artist} size={sizes.rowArtwork} />}
              trailing={<DownloadMark collection={{ type: 'artist', id: artist.artistKey }} />}
              onPress={() => openScreen('Artist', { artistKey: artist.artistKey })}
            />
          )}
        />
      )}
    </LibraryTabScreen>
  );
}
